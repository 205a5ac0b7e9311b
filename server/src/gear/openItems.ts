import { formatItemTitle } from "@trailmuster/contract/gear";
import type { Executor } from "../database/connection";
import type { OpenItemList } from "../tripCore/kind";
import type { GearItemRow } from "./models";
import { findGearList } from "./repository";

function listUnpackedIds(item: GearItemRow, goingIds: string[]): string[] {
  if (item.everyoneBrings) return goingIds.filter(id => !item.packedBy.includes(id));
  return item.assigneeId === null || item.packed ? [] : [item.assigneeId];
}

export async function listUnpackedItems(
  executor: Executor,
  tripId: string,
  goingIds: string[],
): Promise<OpenItemList> {
  const rows = await findGearList(executor, tripId);
  return {
    heading: "To pack",
    path: `/app/trips/${tripId}/gear`,
    items: rows.map(row => ({
      text: formatItemTitle(row),
      memberIds: listUnpackedIds(row, goingIds),
    })),
  };
}
