import { ApiError, createLimitError, createNotFoundError } from "@trailmuster/contract/errors";
import { GEAR_LIMIT_MESSAGE, type GearItem } from "@trailmuster/contract/gear";
import type { GearRuleContext } from "@trailmuster/contract/gearRules";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { findCurrentMembers, findMember } from "../members/repository";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { type GearItemRow, toGearItem, toGearItemRow } from "./models";
import { findGearItem, findGearItems, insertGearItems, updateGearItems } from "./repository";

type StoredItem = GearRuleContext & Pick<GearItemRow, "claimedAt">;

export function createItemNotFoundError(): ApiError {
  return createNotFoundError("That item isn't on the list.");
}

/** Also loads a tombstone, which the rules refuse to change. */
export async function loadItem(
  { tx, tripId, actor }: TripWrite,
  itemId: string,
): Promise<StoredItem> {
  const row = await findGearItem(tx, tripId, itemId);
  if (!row) throw createItemNotFoundError();
  const assignee = row.assigneeId ? await findMember(tx, tripId, row.assigneeId) : undefined;
  const assigneeName = assignee?.displayName ?? null;
  return { item: toGearItem(row), actor, assigneeName, claimedAt: row.claimedAt };
}

/** Returns, by id, those of `references` that the trip has or once had. */
export async function loadItems(
  { tx, tripId, actor }: TripWrite,
  references: readonly { id: string }[],
): Promise<Map<string, GearRuleContext>> {
  const rows = await findGearItems(
    tx,
    tripId,
    references.map(({ id }) => id),
  );
  const members = await findCurrentMembers(tx, tripId);
  return new Map(
    rows.map(row => {
      const assigneeName = members.find(({ id }) => id === row.assigneeId)?.displayName ?? null;
      return [row.id, { item: toGearItem(row), actor, assigneeName }];
    }),
  );
}

/** Returns the `items` with their new stamps. */
export async function saveItems(
  trip: LockedTrip,
  items: readonly GearItem[],
  claimedAt: string | null = null,
): Promise<GearItem[]> {
  const rows = items.map(item => toGearItemRow(item, trip.takeStamp(), claimedAt));
  await updateGearItems(trip.tx, rows);
  return rows.map(toGearItem);
}

export async function saveItem(
  trip: LockedTrip,
  item: GearItem,
  claimedAt: string | null = null,
): Promise<GearItem> {
  const [saved = item] = await saveItems(trip, [item], claimedAt);
  return saved;
}

/** Returns the number of rows whose id was new. Throws 413 past the trip's item limit. */
export async function insertWithinLimit(
  { tx, tripId }: LockedTrip,
  rows: GearItemRow[],
): Promise<number> {
  const { insertedCount, earlierCount } = await insertGearItems(tx, tripId, rows);
  if (insertedCount > 0 && earlierCount + insertedCount > COUNT_LIMITS.gearItemsPerTrip) {
    throw createLimitError(GEAR_LIMIT_MESSAGE);
  }
  return insertedCount;
}

export async function assertAssigneesJoined(
  { tx, tripId, actor }: TripWrite,
  items: readonly { assigneeId?: string | null }[],
): Promise<void> {
  const assigneeIds = items.flatMap(({ assigneeId }) => assigneeId ?? []);
  if (assigneeIds.every(id => id === actor.memberId)) return;
  const members = await findCurrentMembers(tx, tripId);
  const joinedIds = new Set(members.flatMap(({ id, status }) => (status === "joined" ? id : [])));
  if (!assigneeIds.every(id => joinedIds.has(id))) {
    throw new ApiError(409, "assignee_not_joined", "That person isn't on this trip.");
  }
}
