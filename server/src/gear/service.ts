import {
  GEAR_TEXT_LABELS,
  type GearBatchDeletion,
  type GearItem,
  type GearPatch,
} from "@trailmuster/contract/gear";
import {
  applyGearDeletion,
  applyGearPatch,
  type GearRuleContext,
} from "@trailmuster/contract/gearRules";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { recordTextEdit } from "../textEdits/service";
import { requireTripAccess } from "../tripCore/access";
import type { TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip } from "../tripCore/writeTrip";
import { appendGearActivity } from "./activity";
import { toGearItem } from "./models";
import { findGearList } from "./repository";
import { loadItem, loadItems, saveItem, saveItems } from "./storedItems";

export async function listGear(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<GearItem[]> {
  await requireTripAccess(db, tripId, caller.userId);
  const rows = await findGearList(db, tripId);
  return rows.map(toGearItem);
}

function recordItemTextEdit(write: TripWrite, stored: GearItem, patch: GearPatch): Promise<void> {
  const recordName = patch.name ?? stored.name;
  return recordTextEdit(write, { labels: GEAR_TEXT_LABELS, stored, patch, recordName });
}

export function editGearItem(
  context: AppContext,
  caller: Caller,
  tripId: string,
  itemId: string,
  patch: GearPatch,
): Promise<Stamped<GearItem>> {
  return writeTrip(context, caller, tripId, {
    async apply(write) {
      const stored = await loadItem(write, itemId);
      const edited = await saveItem(write, applyGearPatch(stored, patch), stored.claimedAt);
      await recordItemTextEdit(write, stored.item, patch);
      if (edited.everyoneBrings !== stored.item.everyoneBrings) {
        await appendGearActivity(write, "gear.unassigned", [stored.item]);
      } else if (edited.quantity !== stored.item.quantity) {
        await appendGearActivity(write, "gear.recounted", [
          { ...edited, packedBy: stored.item.packedBy },
        ]);
      }
      return edited;
    },
    replay: async write => (await loadItem(write, itemId)).item,
  });
}

async function saveDeletions(write: TripWrite, storedItems: GearRuleContext[]): Promise<void> {
  const listed = storedItems.filter(({ item }) => !item.deleted);
  await saveItems(write, listed.map(applyGearDeletion));
  await appendGearActivity(
    write,
    "gear.deleted",
    listed.map(({ item }) => item),
  );
}

export async function deleteGearItem(write: TripWrite, itemId: string): Promise<void> {
  await saveDeletions(write, [await loadItem(write, itemId)]);
}

/** Ignores the items that are not on the list. */
export async function deleteGearItems(
  write: TripWrite,
  { items }: GearBatchDeletion,
): Promise<void> {
  const storedById = await loadItems(write, items);
  await saveDeletions(write, [...storedById.values()]);
  for (const { id, seen } of items) {
    const item = storedById.get(id)?.item;
    const hasUnseenNote = item && item.note !== (seen?.note ?? item.note);
    if (hasUnseenNote) await recordItemTextEdit(write, item, { note: "", seen });
  }
}
