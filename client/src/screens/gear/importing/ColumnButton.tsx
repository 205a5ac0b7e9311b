import chevronDownIcon from "@iconify-icons/mdi/chevron-down";
import type { GearListColumn } from "@trailmuster/contract/gearLists";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { radii, spacing, type TintName } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { ColumnDialog } from "./ColumnDialog";
import { type ColumnChoice, findChoice } from "./columnChoices";

interface ColumnButtonProps {
  name: string;
  column: GearListColumn;
  disabled: boolean;
  onChoose(choice: ColumnChoice): void;
}

function getTint({ field, isGuess }: GearListColumn): TintName {
  if (isGuess) return "amber";
  return field ? "blue" : "neutral";
}

/** Shows a column's name, first values and field, and opens the choice of field. */
export function ColumnButton({ name, column, disabled, onChoose }: ColumnButtonProps): ReactNode {
  const styles = useStyles();
  const { background, foreground: color } = useTheme().tints[getTint(column)];
  const isTextLarge = useIsTextLarge();
  const [isOpen, setIsOpen] = useState(false);
  const fieldLabel = `${findChoice(column.field)?.label}${column.isGuess ? "?" : ""}`;
  return (
    <>
      <Touchable
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[styles.column, isTextLarge && styles.fullWidth]}
      >
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {joinDetails(column.samples)}
        </Text>
        <View style={[styles.field, { backgroundColor: background }]}>
          <Text variant="caption" weight="semibold" style={[styles.fieldLabel, { color }]}>
            {fieldLabel}
          </Text>
          <Icon icon={chevronDownIcon} size={16} color={color} />
        </View>
      </Touchable>
      {isOpen && (
        <ColumnDialog
          name={name}
          column={column}
          onChoose={onChoose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    flexGrow: 1,
    flexBasis: 140,
    gap: 2,
    padding: spacing.md,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
    outlineOffset: -2,
  },
  fullWidth: { flexBasis: "100%" },
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
  fieldLabel: { flex: 1 },
}));
