import { ApiError, createIdConflictError } from "@trailmuster/contract/errors";
import type { GearBatchClaim, GearClaim, GearItem, GearUnclaim } from "@trailmuster/contract/gear";
import {
  applyGearClaim,
  applyGearReassignment,
  applyGearUnclaim,
  applyMemberDeparture,
  joinUnclaimedPart,
} from "@trailmuster/contract/gearRules";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { copyTextAuthors } from "../textEdits/service";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip } from "../tripCore/writeTrip";
import { appendGearActivity } from "./activity";
import { toGearItem, toGearItemRow } from "./models";
import { findGearItem, findGearParts, findMemberGear } from "./repository";
import {
  assertAssigneesJoined,
  createItemNotFoundError,
  insertWithinLimit,
  loadItem,
  loadItems,
  saveItem,
  saveItems,
} from "./storedItems";

/** Returns the item that `split` created, if this claim is a repeat. */
async function findEarlierSplit(
  { tx, tripId }: TripWrite,
  original: GearItem,
  { split }: GearClaim,
): Promise<GearItem | undefined> {
  const row = split && (await findGearItem(tx, tripId, split.id));
  if (!row) return undefined;
  const item = toGearItem(row);
  // Stamps are unique in a trip, so only the splits of an item share its `createdAt`.
  if (item.id === original.id || item.createdAt !== original.createdAt)
    throw createIdConflictError();
  return item;
}

async function saveSplit(
  write: TripWrite,
  claimed: GearItem,
  remainder: GearItem,
  claimedAt: string,
): Promise<GearItem> {
  await saveItem(write, remainder);
  const row = toGearItemRow(claimed, write.takeStamp(), claimedAt);
  const insertedCount = await insertWithinLimit(write, [row]);
  if (insertedCount === 0) throw createIdConflictError();
  await copyTextAuthors(write, remainder.id, claimed.id);
  return toGearItem(row);
}

async function saveClaim(write: TripWrite, itemId: string, claim: GearClaim): Promise<GearItem> {
  const stored = await loadItem(write, itemId);
  const earlierSplit = await findEarlierSplit(write, stored.item, claim);
  if (earlierSplit) return earlierSplit;

  const { claimed, remainder } = applyGearClaim(stored, claim);
  if (claimed === stored.item) return claimed;
  await assertAssigneesJoined(write, [claimed]);
  const saved = remainder
    ? await saveSplit(write, claimed, remainder, claim.claimedAt)
    : await saveItem(write, claimed, claim.claimedAt);
  await appendGearActivity(write, "gear.assigned", [saved]);
  return saved;
}

export function claimGearItem(
  context: AppContext,
  caller: Caller,
  tripId: string,
  itemId: string,
  claim: GearClaim,
): Promise<Stamped<GearItem>> {
  return writeTrip(context, caller, tripId, {
    apply: write => saveClaim(write, itemId, claim),
    async replay(write) {
      const { item } = await loadItem(write, itemId);
      return (await findEarlierSplit(write, item, claim)) ?? item;
    },
  });
}

/** Adds the item's name to a refusal, because a batch has many. */
const applyNamedReassignment: typeof applyGearReassignment = (stored, claim) => {
  try {
    return applyGearReassignment(stored, claim);
  } catch (error) {
    if (!(error instanceof ApiError) || error.message.includes(stored.item.name)) throw error;
    throw new ApiError(error.status, error.code, `${stored.item.name}: ${error.message}`);
  }
};

export async function claimGearItems(
  write: TripWrite,
  { items, assigneeId, claimedAt }: GearBatchClaim,
): Promise<void> {
  const storedById = await loadItems(write, items);
  const changes = items.flatMap(({ id, ...expectations }) => {
    const stored = storedById.get(id);
    if (!stored) throw createItemNotFoundError();
    const after = applyNamedReassignment(stored, { assigneeId, ...expectations });
    return after === stored.item ? [] : { before: stored.item, after };
  });
  await assertAssigneesJoined(write, [{ assigneeId }]);
  const savedItems = await saveItems(
    write,
    changes.map(({ after }) => after),
    claimedAt,
  );
  await appendGearActivity(
    write,
    "gear.unassigned",
    changes.map(({ before }) => before),
  );
  await appendGearActivity(write, "gear.assigned", savedItems);
}

/** Returns the item that now holds the pieces of `part`. */
async function saveUnclaimedPart(trip: LockedTrip, part: GearItem): Promise<GearItem> {
  const rows = await findGearParts(trip.tx, trip.tripId, Date.parse(part.createdAt));
  const savedItems = await saveItems(trip, joinUnclaimedPart(part, rows.map(toGearItem)));
  return savedItems.at(-1) ?? part;
}

export function unclaimGearItem(
  context: AppContext,
  caller: Caller,
  tripId: string,
  itemId: string,
  unclaim: GearUnclaim,
): Promise<Stamped<GearItem>> {
  return writeTrip(context, caller, tripId, {
    async apply(write) {
      const stored = await loadItem(write, itemId);
      const unclaimed = applyGearUnclaim(stored, unclaim);
      if (unclaimed === stored.item) return unclaimed;
      const saved = await saveUnclaimedPart(write, unclaimed);
      await appendGearActivity(write, "gear.unassigned", [stored.item]);
      return saved;
    },
    replay: async write => (await loadItem(write, itemId)).item,
  });
}

export async function releaseMemberGear(trip: LockedTrip, memberId: string): Promise<void> {
  for (const row of await findMemberGear(trip.tx, trip.tripId, memberId)) {
    await saveUnclaimedPart(trip, applyMemberDeparture(toGearItem(row), memberId));
  }
}
