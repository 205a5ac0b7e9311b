import { ApiError, createIdConflictError } from "@trailmuster/contract/errors";
import type { GearClaim, GearItem, GearUnclaim } from "@trailmuster/contract/gear";
import { applyGearClaim, applyGearUnclaim } from "@trailmuster/contract/gearRules";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { findMembership } from "../members/repository";
import type { TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip } from "../tripCore/writeTrip";
import { toGearItem, toGearItemRow } from "./models";
import { findGearItem } from "./repository";
import { insertWithinLimit, loadItem, saveItem } from "./service";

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

async function assertAssigneeJoined(
  { tx, tripId }: TripWrite,
  { assigneeId }: GearClaim,
): Promise<void> {
  if (assigneeId && (await findMembership(tx, tripId, assigneeId))?.status !== "joined") {
    throw new ApiError(409, "assignee_not_joined", "That person isn't on this trip.");
  }
}

async function saveClaim(write: TripWrite, itemId: string, claim: GearClaim): Promise<GearItem> {
  const stored = await loadItem(write, itemId);
  const earlierSplit = await findEarlierSplit(write, stored.item, claim);
  if (earlierSplit) return earlierSplit;

  const { claimed, remainder } = applyGearClaim(stored, claim);
  if (claimed === stored.item) return claimed;
  await assertAssigneeJoined(write, claim);
  if (!remainder) return saveItem(write, claimed, claim.claimedAt);

  await saveItem(write, remainder);
  const row = toGearItemRow(claimed, write.takeStamp(), claim.claimedAt);
  const insertedCount = await insertWithinLimit(write, [row]);
  if (insertedCount === 0) throw createIdConflictError();
  return toGearItem(row);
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
      return unclaimed === stored.item ? unclaimed : saveItem(write, unclaimed);
    },
    replay: async write => (await loadItem(write, itemId)).item,
  });
}
