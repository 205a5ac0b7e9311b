import { and, eq, not } from "drizzle-orm";
import type { Executor } from "../database/connection";
import type { OpenItemList } from "../tripCore/kind";
import { type GearItemRow, gearItems } from "./models";

function listUnpackedIds(item: GearItemRow, goingIds: string[]): string[] {
  if (item.everyoneBrings) return goingIds.filter(id => !item.packedBy.includes(id));
  return item.assigneeId === null || item.packed ? [] : [item.assigneeId];
}

export async function listUnpackedItems(
  executor: Executor,
  tripId: string,
  goingIds: string[],
): Promise<OpenItemList> {
  const rows = await executor
    .select()
    .from(gearItems)
    .where(and(eq(gearItems.tripId, tripId), not(gearItems.deleted)))
    .orderBy(gearItems.createdStamp, gearItems.id);
  return {
    heading: "To pack",
    path: `/app/trips/${tripId}/gear`,
    items: rows.map(row => ({
      text: row.quantity > 1 ? `${row.name} × ${row.quantity}` : row.name,
      memberIds: listUnpackedIds(row, goingIds),
    })),
  };
}
