import type { GearItem } from "@trailmuster/contract/gear";
import { countPacked, type GearProgress } from "@/core/gearProgress";
import { groupByCategory } from "./categories";

export type GearFilter = "all" | "mine" | "unclaimed";

export type ChecklistRow = { key: string } & (
  | { type: "category"; title: string; progress: GearProgress; isCollapsed: boolean }
  | { type: "item"; item: GearItem; isFirst: boolean; isLast: boolean }
);

export function isUnclaimed(item: GearItem): boolean {
  return item.assigneeId === null && !item.everyoneBrings;
}

export function filterGear(gear: GearItem[], filter: GearFilter, memberId: string): GearItem[] {
  if (filter === "all") return gear;
  if (filter === "unclaimed") return gear.filter(isUnclaimed);
  return gear.filter(item => item.everyoneBrings || item.assigneeId === memberId);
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
