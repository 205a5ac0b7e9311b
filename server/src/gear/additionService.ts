import { randomUUID } from "node:crypto";
import { ApiError, createIdConflictError } from "@trailmuster/contract/errors";
import { type GearItem, getDuplicateKey, type NewGearBatch } from "@trailmuster/contract/gear";
import { assertCanAddItems, buildGearItem } from "@trailmuster/contract/gearRules";
import { formatInteger } from "@trailmuster/contract/text";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { admitGuest } from "../members/service";
import type { TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip } from "../tripCore/writeTrip";
import { appendGearActivity } from "./activity";
import { toGearItem, toGearItemRow } from "./models";
import { findGearItems, findGearList } from "./repository";
import { assertAssigneesJoined, insertWithinLimit } from "./storedItems";

type IdentifiedBatch = Omit<NewGearBatch, "items"> & {
  items: (NewGearBatch["items"][number] & { id: string })[];
};

/** Call it after inserting `items`. */
async function assertNoDuplicates(
  { tx, tripId }: TripWrite,
  items: IdentifiedBatch["items"],
): Promise<void> {
  const itemIds = new Set(items.map(({ id }) => id));
  const earlierRows = (await findGearList(tx, tripId)).filter(({ id }) => !itemIds.has(id));
  const earlierKeys = new Set(earlierRows.map(getDuplicateKey));
  const [first, ...others] = items.filter(
    item => !item.isRepeat && earlierKeys.has(getDuplicateKey(item)),
  );
  if (!first) return;
  const subject = `${first.name} ${others.length > 0 ? `and ${formatInteger(others.length)} more were` : "was"}`;
  const message = `${subject} added to the trip in the meantime, so your list wasn't added.`;
  throw new ApiError(409, "possible_duplicate", message);
}

/** Returns the stored items of a batch whose ids all exist, if the actor added them. */
async function loadRepeatedBatch(
  write: TripWrite,
  { items }: IdentifiedBatch,
): Promise<GearItem[]> {
  const rows = await findGearItems(
    write.tx,
    write.tripId,
    items.map(({ id }) => id),
  );
  const ownRows = rows.filter(row => row.createdBy === write.actor.memberId);
  if (ownRows.length < items.length) throw createIdConflictError();
  write.discardStamps();
  return ownRows.map(toGearItem);
}

async function insertBatch(write: TripWrite, batch: IdentifiedBatch): Promise<GearItem[]> {
  const { tripId, actor } = write;
  const { items, guests = [] } = batch;
  const rows = items.map(({ isRepeat, ...fields }) => {
    const stamp = write.takeStamp();
    const origin = { tripId, createdBy: actor.memberId, createdAt: toInstant(stamp) };
    return toGearItemRow(buildGearItem({ ...fields, ...origin }), stamp, origin.createdAt);
  });
  const insertedCount = await insertWithinLimit(write, rows);
  if (insertedCount === 0) return loadRepeatedBatch(write, batch);
  if (insertedCount < rows.length) throw createIdConflictError();

  assertCanAddItems(actor, items, guests);
  if (batch.rejectDuplicates) await assertNoDuplicates(write, items);
  for (const guest of guests) await admitGuest(write, guest);
  await assertAssigneesJoined(write, items);
  const addedItems = rows.map(toGearItem);
  await appendGearActivity(write, "gear.assigned", addedItems);
  return addedItems;
}

export function addGearItems(
  context: AppContext,
  caller: Caller,
  tripId: string,
  batch: NewGearBatch,
): Promise<Stamped<GearItem[]>> {
  const items = batch.items.map(item => ({ ...item, id: item.id ?? randomUUID() }));
  return writeTrip(context, caller, tripId, {
    recordIds: items.map(item => item.id),
    apply: write => insertBatch(write, { ...batch, items }),
    replay: async ({ tx }, firstIds) => (await findGearItems(tx, tripId, firstIds)).map(toGearItem),
  });
}
