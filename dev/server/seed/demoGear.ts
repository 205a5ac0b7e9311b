import type { GearFields, GearItem } from "@trailmuster/contract/gear";
import type { DemoName } from "./demoUsers";
import type { SeededTrip } from "./seededTrip";

/** Items by category. */
export type DemoGear = Record<
  string,
  (Partial<GearFields> & { assignee?: DemoName; packedBy?: DemoName[] })[]
>;

export async function addGear(
  { crew, organizer, path }: SeededTrip,
  gear: DemoGear,
): Promise<void> {
  for (const [category, items] of Object.entries(gear)) {
    for (const { assignee, packedBy = [], ...fields } of items) {
      const { data: item } = await crew[organizer].post<GearItem>(`${path}/gear`, {
        ...fields,
        category,
      });
      const itemPath = `${path}/gear/${item.id}`;
      if (assignee) await crew[assignee].post(`${itemPath}/claim`, { claimedAt: item.createdAt });
      for (const name of packedBy) await crew[name].patch(itemPath, { packed: true });
    }
  }
}
