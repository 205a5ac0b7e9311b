import { type GearItem, getCategoryKey } from "@trailmuster/contract/gear";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import {
  runAfterListUpdate,
  VirtualList,
  type VirtualListHandle,
} from "@/components/lists/VirtualList";
import { Text } from "@/components/text/Text";
import { countPacked } from "@/core/gearProgress";
import { spacing } from "@/core/theme";
import type { ListLayout } from "@/hooks/useListLayout";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useTripField } from "@/hooks/useTrips";
import { buildChecklistRows, type ChecklistRow, filterGear } from "./checklistRows";
import { GearRow, SelectableGearRow } from "./GearRow";
import { GearSummary } from "./GearSummary";
import { GearTableHeader } from "./GearTableCells";
import { GearToolbar } from "./GearToolbar";
import type { ItemTask } from "./ItemDetailsDialog";
import { SectionToggle } from "./SectionToggle";
import { SelectionBar } from "./SelectionBar";
import { useGearFilter } from "./useGearFilter";
import type { GearScope } from "./useGearScope";
import { useKeySet } from "./useKeySet";

const MAX_WIDTH = 960;

export type AddedItem = Pick<GearItem, "id" | "category">;
export type GearMode = "viewing" | "adding" | "selecting";

interface GearChecklistProps {
  scope: GearScope;
  gear: GearItem[];
  /** The item that this user added last, which the list reveals. */
  addedItem: AddedItem | undefined;
  layout: ListLayout;
  mode: GearMode;
  onChangeMode(mode: GearMode): void;
  onOpenItem(item: GearItem, task?: ItemTask): void;
}

const getRowKey = (row: ChecklistRow): string => row.key;
const getRowType = (row: ChecklistRow): string => row.type;

export function GearChecklist({
  scope,
  gear,
  addedItem,
  layout,
  mode,
  onChangeMode,
  onOpenItem,
}: GearChecklistProps): ReactNode {
  const { actor, ownIds, goingIds } = scope;
  const isSelecting = mode === "selecting";
  const listRef = useRef<VirtualListHandle>(null);
  const revealedItemRef = useRef<AddedItem>(undefined);
  const gearRef = useRef(gear);
  const pendingIds = useTripField(scope.tripId, "pendingIds");
  const refreshControl = useRefreshControl();
  const [filter, setFilter] = useGearFilter();
  const [collapsedKeys, setCollapsed] = useKeySet<string>();
  const [selectedIds, setSelected] = useKeySet<string>();

  const visibleGear = filterGear(gear, filter, ownIds);
  const packerIds =
    filter === "mine"
      ? ownIds.filter(id => id === actor.memberId || goingIds.includes(id))
      : goingIds;
  const rows = buildChecklistRows(visibleGear, packerIds, collapsedKeys);
  const addedIndex = rows.findIndex(row => row.key === addedItem?.id);

  useEffect(() => {
    gearRef.current = gear;
  }, [gear]);

  useEffect(() => {
    if (!addedItem || addedItem === revealedItemRef.current) return;
    if (addedIndex < 0) {
      setFilter("all");
      setCollapsed([getCategoryKey(addedItem.category)], false);
      return;
    }
    revealedItemRef.current = addedItem;
    runAfterListUpdate(() =>
      listRef.current?.scrollToIndex({ index: addedIndex, viewPosition: 0.5, animated: true }),
    );
  }, [addedItem, addedIndex, setCollapsed, setFilter]);

  function endSelection(): void {
    setSelected([...selectedIds], false);
    onChangeMode("viewing");
  }

  function renderRow(row: ChecklistRow): ReactElement {
    if (row.type === "category") {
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
    const { item, isFirst, isLast } = row;
    const props = {
      scope,
      item,
      layout,
      isFirst,
      isLast,
      isPending: pendingIds?.has(item.id) ?? false,
    };
    return isSelecting ? (
      <SelectableGearRow {...props} isSelected={selectedIds.has(item.id)} onSelect={setSelected} />
    ) : (
      <GearRow {...props} onOpen={onOpenItem} />
    );
  }

  return (
    <>
      <View style={styles.column}>
        <VirtualList
          ref={listRef}
          rows={rows}
          renderRow={renderRow}
          getRowKey={getRowKey}
          getRowType={getRowType}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              <GearSummary
                scope={scope}
                gear={gear}
                layout={layout}
                progress={countPacked(visibleGear, packerIds)}
              />
              <GearToolbar
                scope={scope}
                gearRef={gearRef}
                filter={filter}
                onChangeFilter={setFilter}
                hasAddButton={layout === "table"}
                onChangeMode={onChangeMode}
              />
              {layout === "table" && rows.length > 0 && <GearTableHeader />}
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
      {isSelecting && (
        <SelectionBar
          scope={scope}
          gear={visibleGear}
          selectedIds={selectedIds}
          onSelect={setSelected}
          onClose={endSelection}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTH, alignSelf: "center" },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.lg },
  emptyMessage: { padding: spacing.xxl, textAlign: "center" },
});
