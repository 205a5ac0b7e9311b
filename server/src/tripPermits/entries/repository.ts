import { BLANK_ENTRY } from "@trailmuster/contract/lotteryEntries";
import { and, eq, isNull, not } from "drizzle-orm";
import type { Executor } from "../../database/connection";
import type { LockedTrip } from "../../tripCore/tripTransaction";
import { entries, type LotteryEntryRow } from "./models";

type EntryFilter = Partial<Pick<LotteryEntryRow, "permitId" | "memberId">>;

const isUnassignedApplication = and(
  isNull(entries.windowId),
  eq(entries.status, "applied"),
  not(entries.deleted),
);

/** Ignores tombstones. */
export async function findEntries(
  executor: Executor,
  tripId: string,
  { permitId, memberId }: EntryFilter = {},
): Promise<LotteryEntryRow[]> {
  return executor
    .select()
    .from(entries)
    .where(
      and(
        eq(entries.tripId, tripId),
        permitId ? eq(entries.permitId, permitId) : undefined,
        memberId ? eq(entries.memberId, memberId) : undefined,
        not(entries.deleted),
      ),
    )
    .orderBy(entries.stamp);
}

/** May return a tombstone. */
export async function findEntry(
  executor: Executor,
  { tripId, permitId, userId }: Pick<LotteryEntryRow, "tripId" | "permitId" | "userId">,
): Promise<LotteryEntryRow | undefined> {
  const [row] = await executor
    .select()
    .from(entries)
    .where(
      and(eq(entries.tripId, tripId), eq(entries.permitId, permitId), eq(entries.userId, userId)),
    );
  return row;
}

export async function findPermitIdsAwaitingWindows(executor: Executor): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ permitId: entries.permitId })
    .from(entries)
    .where(isUnassignedApplication);
  return rows.map(row => row.permitId);
}

export function findUnassignedApplications(
  executor: Executor,
  permitId: string,
): Promise<LotteryEntryRow[]> {
  return executor
    .select()
    .from(entries)
    .where(and(eq(entries.permitId, permitId), isUnassignedApplication));
}

export async function upsertEntry(
  trip: LockedTrip,
  fields: Omit<LotteryEntryRow, "tripId" | "stamp">,
): Promise<LotteryEntryRow> {
  const row = { ...fields, tripId: trip.tripId, stamp: trip.takeStamp() };
  await trip.tx
    .insert(entries)
    .values(row)
    .onConflictDoUpdate({ target: [entries.tripId, entries.permitId, entries.userId], set: row });
  return row;
}

export async function markEntryDeleted(trip: LockedTrip, row: LotteryEntryRow): Promise<void> {
  await upsertEntry(trip, { ...row, ...BLANK_ENTRY, deleted: true });
}

export async function markEntriesDeleted(trip: LockedTrip, filter: EntryFilter): Promise<void> {
  for (const row of await findEntries(trip.tx, trip.tripId, filter)) {
    await markEntryDeleted(trip, row);
  }
}
