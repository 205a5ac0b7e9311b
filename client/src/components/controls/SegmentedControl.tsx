import type { ReactNode } from "react";
import { View } from "react-native";
import { radii, sizes } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { Text } from "../text/Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="small" weight="semibold" color={isSelected ? "accent" : "quiet"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  // The border forms the inset, so that the whole 44-point height is pressable.
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderWidth: 3,
    borderColor: colors.track,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.thumb },
}));
