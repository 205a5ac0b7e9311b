import type { Activity } from "@trailmuster/contract/activity";
import { formatDaySeparator } from "@/screens/chat/messageLayout";

export interface ActivityItem {
  activity: Activity;
  isNew: boolean;
}

/** Returns `newRows` and then the others, each newest first, without a later release's actions. */
export function orderActivity(
  rows: readonly Activity[],
  newRows: readonly Activity[],
): ActivityItem[] {
  const newIds = new Set(newRows.map(row => row.id));
  const otherRows = rows.filter(row => row.action && !newIds.has(row.id));
  return [...otherRows, ...newRows]
    .reverse()
    .map(activity => ({ activity, isNew: newIds.has(activity.id) }));
}

export function getSectionTitle(item: ActivityItem | undefined, nowMs: number): string | undefined {
  if (!item) return undefined;
  return item.isNew ? "New for you" : formatDaySeparator(item.activity.createdAt, nowMs);
}
