import { randomUUID } from "node:crypto";
import {
  createIdConflictError,
  createLimitError,
  createNotFoundError,
} from "@trailmuster/contract/errors";
import {
  GEAR_LIMIT_MESSAGE,
  GEAR_TEXT_LABELS,
  type GearItem,
  type GearPatch,
  type NewGearItem,
} from "@trailmuster/contract/gear";
import {
  applyGearDeletion,
  applyGearPatch,
  applyMemberDeparture,
  buildGearItem,
  type GearRuleContext,
} from "@trailmuster/contract/gearRules";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { findMember } from "../members/repository";
import { recordTextEdit } from "../textEdits/service";
import { requireTripAccess } from "../tripCore/access";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip, writeTripWithoutResult } from "../tripCore/writeTrip";
import { type GearItemRow, toGearItem, toGearItemRow } from "./models";
import {
  findGearItem,
  findGearItems,
  findGearList,
  findMemberGear,
  insertGearItems,
  updateGearItem,
} from "./repository";

type StoredItem = GearRuleContext & Pick<GearItemRow, "claimedAt">;

/** Also loads a tombstone, which the rules refuse to change. */
export async function loadItem(
  { tx, tripId, actor }: TripWrite,
  itemId: string,
): Promise<StoredItem> {
  const row = await findGearItem(tx, tripId, itemId);
  if (!row) throw createNotFoundError("That item isn't on the list.");
  const assignee = row.assigneeId ? await findMember(tx, tripId, row.assigneeId) : undefined;
  const assigneeName = assignee?.displayName ?? null;
  return { item: toGearItem(row), actor, assigneeName, claimedAt: row.claimedAt };
}

export async function saveItem(
  trip: LockedTrip,
  item: GearItem,
  claimedAt: string | null = null,
): Promise<GearItem> {
  const row = toGearItemRow(item, trip.takeStamp(), claimedAt);
  await updateGearItem(trip.tx, row);
  return toGearItem(row);
}

/** Returns the number of rows whose id was new. Throws 413 past the trip's item limit. */
export async function insertWithinLimit(trip: LockedTrip, rows: GearItemRow[]): Promise<number> {
  const { insertedCount, previousCount } = await insertGearItems(trip.tx, trip.tripId, rows);
  if (previousCount + insertedCount > COUNT_LIMITS.gearItemsPerTrip) {
    throw createLimitError(GEAR_LIMIT_MESSAGE);
  }
  return insertedCount;
}

export async function listGear(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<GearItem[]> {
  await requireTripAccess(db, tripId, caller.userId);
  const rows = await findGearList(db, tripId);
  return rows.map(toGearItem);
}

export function addGearItems(
  context: AppContext,
  caller: Caller,
  tripId: string,
  newItems: NewGearItem[],
): Promise<Stamped<GearItem[]>> {
  const items = newItems.map(item => ({ ...item, id: item.id ?? randomUUID() }));
  const itemIds = items.map(item => item.id);
  return writeTrip(context, caller, tripId, {
    recordIds: itemIds,
    async apply(write) {
      const rows = items.map(fields => {
        const stamp = write.takeStamp();
        const origin = { tripId, createdBy: write.actor.memberId, createdAt: toInstant(stamp) };
        return toGearItemRow(buildGearItem({ ...fields, ...origin }), stamp, null);
      });
      const insertedCount = await insertWithinLimit(write, rows);
      if (insertedCount === rows.length) return rows.map(toGearItem);

      const storedRows = await findGearItems(write.tx, tripId, itemIds);
      const ownRows = storedRows.filter(row => row.createdBy === write.actor.memberId);
      const isRepeat = insertedCount === 0 && ownRows.length === rows.length;
      if (!isRepeat) throw createIdConflictError();
      write.discardStamps();
      return ownRows.map(toGearItem);
    },
    replay: async ({ tx }, firstIds) => (await findGearItems(tx, tripId, firstIds)).map(toGearItem),
  });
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
      const edited = applyGearPatch(stored, patch);
      await recordTextEdit(write, {
        labels: GEAR_TEXT_LABELS,
        stored: stored.item,
        patch,
        recordName: edited.name,
      });
      return saveItem(write, edited, stored.claimedAt);
    },
    replay: async write => (await loadItem(write, itemId)).item,
  });
}

export function deleteGearItem(
  context: AppContext,
  caller: Caller,
  tripId: string,
  itemId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    const stored = await loadItem(write, itemId);
    if (!stored.item.deleted) await saveItem(write, applyGearDeletion(stored));
  });
}

export async function releaseMemberGear(trip: LockedTrip, memberId: string): Promise<void> {
  for (const row of await findMemberGear(trip.tx, trip.tripId, memberId)) {
    await saveItem(trip, applyMemberDeparture(toGearItem(row), memberId));
  }
}
