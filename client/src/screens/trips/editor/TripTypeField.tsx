import { TRIP_TYPES } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { FieldLabel } from "@/components/forms/FieldLabel";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { radii, sizes, spacing } from "@/core/theme";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { createStyles, useTheme } from "@/hooks/useTheme";
import type { TripFormControl } from "./tripForm";

export function TripTypeField({ control }: { control: TripFormControl }): ReactNode {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { field } = useController({ control, name: "type" });
  return (
    <View style={styles.field}>
      <FieldLabel text="Type" />
      <View role="radiogroup" aria-label="Type" style={styles.options}>
        {TRIP_TYPES.map(type => {
          const { label, icon, tint } = TRIP_TYPE_DETAILS[type];
          const isSelected = type === field.value;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(type)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon
                icon={icon}
                size={20}
                color={isSelected ? colors.onAccent : tints[tint].foreground}
              />
              <Text variant="small" weight="medium" color={isSelected ? "onAccent" : "text"}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
