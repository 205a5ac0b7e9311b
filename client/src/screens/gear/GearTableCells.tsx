import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Avatar } from "@/components/images/Avatar";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import type { GearCellsProps } from "./GearListCells";
import { formatBringer, formatGuestReminder, formatItemWeight } from "./itemLabels";

export const ACTION_COLUMN_WIDTH = 52;

export function GearTableHeader(): ReactNode {
  const textProps = { variant: "caption", weight: "semibold", color: "quiet" } as const;
  return (
    <View aria-hidden style={styles.header}>
      <Text {...textProps} style={styles.name}>
        Item
      </Text>
      <Text {...textProps} style={styles.quantity}>
        Qty
      </Text>
      <Text {...textProps} style={styles.weight}>
        Weight
      </Text>
      <Text {...textProps} style={styles.bringer}>
        Brought by
      </Text>
    </View>
  );
}

/** An item's row on a wide screen, between its controls. */
export function GearTableCells({ scope, item, isPending }: GearCellsProps): ReactNode {
  const assignee = scope.crew.find(member => member.id === item.assigneeId);
  const reminder = formatGuestReminder(item, scope);
  return (
    <>
      <View style={styles.name}>
        <Text variant="small" weight="medium">
          {item.name}
        </Text>
        {(reminder || item.note) !== "" && (
          <Text variant="caption" color={reminder ? "warning" : "quiet"} numberOfLines={1}>
            {reminder || item.note}
          </Text>
        )}
        {isPending && <PendingMark />}
      </View>
      <Text variant="small" style={styles.quantity}>
        {item.quantity}
      </Text>
      <Text variant="caption" color="quiet" style={styles.weight}>
        {formatItemWeight(item, scope.unitSystem)}
      </Text>
      <View style={styles.bringer}>
        {assignee && <Avatar person={assignee} size={24} />}
        <Text variant="caption" color={assignee ? "text" : "quiet"} style={styles.name}>
          {formatBringer(item, scope)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding matches a row's border, checkbox and action column.
  header: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingLeft: 1 + sizes.touchTarget + 2 * spacing.xs,
    paddingRight: 1 + ACTION_COLUMN_WIDTH + spacing.xs + spacing.md,
    marginBottom: -spacing.md,
    pointerEvents: "none",
  },
  name: { flex: 1 },
  quantity: { width: 28, textAlign: "right" },
  weight: { width: 88, textAlign: "right" },
  bringer: {
    width: 148,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: spacing.md,
  },
});
