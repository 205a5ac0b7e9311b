import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { GearItem } from "@trailmuster/contract/gear";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FLOATING_BUTTON_INSET } from "@/components/controls/FloatingButton";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { ListCell } from "@/components/lists/ListCell";
import { Text } from "@/components/text/Text";
import { countPacked } from "@/core/gearProgress";
import { sizes, spacing } from "@/core/theme";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useTripField } from "@/hooks/useTrips";
import { getCategoryKey } from "./categories";
import {
  buildChecklistRows,
  type ChecklistRow,
  filterGear,
  type GearFilter,
} from "./checklistRows";
import { GearMenu } from "./GearMenu";
import { GearRow } from "./GearRow";
import { GearSummary } from "./GearSummary";
import { SectionToggle } from "./SectionToggle";
import type { GearScope } from "./useGearScope";
import { useKeySet } from "./useKeySet";

const FILTER_OPTIONS = [
  { value: "all", label: "All" },
  { value: "mine", label: "Mine" },
  { value: "unclaimed", label: "Unclaimed" },
] as const;

// FlashList's default on phones. Its web default is double, which slows the first paint.
const DRAW_DISTANCE = 250;

export type AddedItem = Pick<GearItem, "id" | "category">;

interface GearChecklistProps {
  scope: GearScope;
  gear: GearItem[];
  /** The item that this user added last, which the list reveals. */
  addedItem: AddedItem | undefined;
  onOpenItem(itemId: string): void;
}

export function GearChecklist({
  scope,
  gear,
  addedItem,
  onOpenItem,
}: GearChecklistProps): ReactNode {
  const listRef = useRef<FlashListRef<ChecklistRow>>(null);
  const revealedItemRef = useRef<AddedItem>(undefined);
  const pendingIds = useTripField(scope.tripId, "pendingIds");
  const refreshControl = useRefreshControl();
  const [filter, setFilter] = useState<GearFilter>("all");
  const [collapsedKeys, setCollapsed] = useKeySet<string>();

  const visibleGear = filterGear(gear, filter, scope.actor.memberId);
  const packerIds = filter === "mine" ? [scope.actor.memberId] : scope.crew.map(({ id }) => id);
  const rows = buildChecklistRows(visibleGear, packerIds, collapsedKeys);
  const addedIndex = rows.findIndex(row => row.key === addedItem?.id);

  useEffect(() => {
    if (!addedItem || addedItem === revealedItemRef.current) return;
    if (addedIndex < 0) {
      setFilter("all");
      setCollapsed([getCategoryKey(addedItem.category)], false);
      return;
    }
    revealedItemRef.current = addedItem;
    listRef.current?.scrollToIndex({ index: addedIndex, viewPosition: 0.5, animated: true });
  }, [addedItem, addedIndex, setCollapsed]);

  function renderRow({ item: row }: { item: ChecklistRow }): ReactElement {
    if (row.type === "item") {
      return (
        <GearRow
          scope={scope}
          item={row.item}
          isFirst={row.isFirst}
          isLast={row.isLast}
          isPending={pendingIds?.has(row.key) ?? false}
          onOpen={onOpenItem}
        />
      );
    }
    return (
      <SectionToggle
        sectionKey={row.key}
        title={row.title}
        count={`${row.progress.packedCount}/${row.progress.totalCount}`}
        isCollapsed={row.isCollapsed}
        onCollapse={setCollapsed}
      />
    );
  }

  return (
    <View style={styles.column}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        drawDistance={DRAW_DISTANCE}
        // Anchoring to a row would scroll the filter away when its rows change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <GearSummary scope={scope} gear={gear} progress={countPacked(visibleGear, packerIds)} />
            <View style={styles.toolbar}>
              <View style={styles.filter}>
                <SegmentedControl
                  label="Show"
                  options={FILTER_OPTIONS}
                  value={filter}
                  onChange={setFilter}
                />
              </View>
              <GearMenu scope={scope} gear={gear} />
            </View>
          </View>
        }
        ListEmptyComponent={
          <Text color="quiet" style={styles.emptyMessage}>
            {filter === "mine"
              ? "You aren't bringing anything yet. See what's left under Unclaimed."
              : "Everything is claimed."}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: sizes.contentWidth, alignSelf: "center" },
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_INSET },
  header: { gap: spacing.md, paddingTop: spacing.lg },
  toolbar: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  filter: { flex: 1 },
  emptyMessage: { padding: spacing.xxl, textAlign: "center" },
});
