import { type GearItem, isUnclaimed } from "@trailmuster/contract/gear";
import { countPacked, type GearProgress } from "@/core/gearProgress";
import { groupByCategory } from "./categories";

export type GearFilter = "all" | "mine" | "unclaimed";

export type ChecklistRow = { key: string } & (
  | { type: "category"; title: string; progress: GearProgress; isCollapsed: boolean }
  | { type: "item"; item: GearItem; isFirst: boolean; isLast: boolean }
);

/** `ownIds` are the members whose items count as "mine". */
export function filterGear(
  gear: GearItem[],
  filter: GearFilter,
  ownIds: readonly string[],
): GearItem[] {
  if (filter === "all") return gear;
  if (filter === "unclaimed") return gear.filter(isUnclaimed);
  return gear.filter(item => item.everyoneBrings || ownIds.some(id => id === item.assigneeId));
}

/** `packerIds` are the members whose ticks make an "everyone brings" item count as packed. */
export function buildChecklistRows(
  gear: readonly GearItem[],
  packerIds: readonly string[],
  collapsedKeys: ReadonlySet<string>,
): ChecklistRow[] {
  return groupByCategory(gear).flatMap(({ key, title, items }): ChecklistRow[] => {
    const isCollapsed = collapsedKeys.has(key);
    const itemRows = (isCollapsed ? [] : items).map(
      (item, index): ChecklistRow => ({
        type: "item",
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      }),
    );
    const progress = countPacked(items, packerIds);
    return [{ type: "category", key, title, progress, isCollapsed }, ...itemRows];
  });
}
