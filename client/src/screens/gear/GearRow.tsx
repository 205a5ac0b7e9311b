import selectedIcon from "@iconify-icons/mdi/check-circle";
import unselectedIcon from "@iconify-icons/mdi/circle-outline";
import { type GearItem, isUnclaimed } from "@trailmuster/contract/gear";
import { memo, type ReactNode, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Checkbox } from "@/components/controls/Checkbox";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/images/Icon";
import { CardSegment } from "@/components/layout/Card";
import { isPacked } from "@/core/gearProgress";
import { sizes, spacing } from "@/core/theme";
import type { ListLayout } from "@/hooks/useListLayout";
import { useRowRecord } from "@/hooks/useRowRecord";
import { useTheme } from "@/hooks/useTheme";
import { GearListCells } from "./GearListCells";
import { ACTION_COLUMN_WIDTH, GearTableCells } from "./GearTableCells";
import type { ItemTask } from "./ItemDetailsDialog";
import type { GearScope } from "./useGearScope";

interface RowProps {
  scope: GearScope;
  item: GearItem;
  layout: ListLayout;
  isFirst: boolean;
  isLast: boolean;
  isPending: boolean;
}

export const GearRow = memo(function GearRow({
  layout,
  isFirst,
  isLast,
  onOpen,
  ...cellProps
}: RowProps & { onOpen(item: GearItem, task?: ItemTask): void }): ReactNode {
  const [item, changeItem] = useRowRecord("gear", cellProps.item);
  const { actor, actions } = cellProps.scope;
  const contentRef = useRef<View>(null);
  const Cells = layout === "table" ? GearTableCells : GearListCells;
  const canClaim = isUnclaimed(item);

  // A claim removes the Claim button, and the keyboard focus would go with it.
  function focusContent(): void {
    if (Platform.OS === "web") contentRef.current?.focus();
  }

  function claimItem(): void {
    if (item.quantity > 1) {
      // Not deferred, because the dialog returns the focus to the element that had it on opening.
      focusContent();
      onOpen(item, "bringSome");
    } else {
      setTimeout(focusContent);
      changeItem(() => actions.claimItem(item));
    }
  }

  return (
    <CardSegment
      role="group"
      aria-label={item.name}
      isFirst={isFirst}
      isLast={isLast}
      style={styles.row}
    >
      <Checkbox
        label={`Packed: ${item.name}`}
        checked={isPacked(item, [actor.memberId])}
        onChange={packed => changeItem(() => actions.setPacked(item, packed, actor.memberId))}
      />
      <Touchable
        ref={contentRef}
        onPress={() => onOpen(item)}
        style={[styles.content, layout === "table" && !canClaim && styles.emptyActionColumn]}
      >
        <Cells {...cellProps} item={item} />
      </Touchable>
      {canClaim && (
        <Button
          label="Claim"
          aria-label={`Claim ${item.name}`}
          variant={layout === "table" ? "text" : "outlined"}
          compact
          onPress={claimItem}
          style={claimButtonStyles[layout]}
        />
      )}
    </CardSegment>
  );
});

export const SelectableGearRow = memo(function SelectableGearRow({
  layout,
  isFirst,
  isLast,
  isSelected,
  onSelect,
  ...cellProps
}: RowProps & {
  isSelected: boolean;
  onSelect(itemIds: string[], isSelected: boolean): void;
}): ReactNode {
  const { item } = cellProps;
  const { colors } = useTheme();
  const Cells = layout === "table" ? GearTableCells : GearListCells;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onSelect([item.id], !isSelected)}
        style={[styles.content, layout === "table" && styles.emptyActionColumn]}
      >
        <View style={styles.selectionMark}>
          <Icon icon={isSelected ? selectedIcon : unselectedIcon} color={colors.accent} />
        </View>
        <Cells {...cellProps} />
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    outlineOffset: -2,
  },
  emptyActionColumn: { paddingRight: ACTION_COLUMN_WIDTH + spacing.xs },
  selectionMark: {
    width: sizes.touchTarget - spacing.xs,
    alignItems: "center",
    paddingLeft: spacing.xs,
  },
});

const claimButtonStyles = StyleSheet.create({
  list: {},
  stacked: { flexGrow: 1, flexBasis: "90%", marginLeft: spacing.sm, marginBottom: spacing.md },
  table: { width: ACTION_COLUMN_WIDTH, paddingHorizontal: 0, outlineOffset: -2 },
});
