import { and, eq, not } from "drizzle-orm";
import type { Executor } from "../../database/connection";
import type { LockedTrip } from "../../tripCore/tripTransaction";
import { entries, type LotteryEntryRow } from "./models";

type EntryFilter = Partial<Pick<LotteryEntryRow, "permitId" | "memberId">>;

const TOMBSTONE_FIELDS = {
  status: "applied",
  note: "",
  acceptBy: null,
  windowOpensAt: null,
  deleted: true,
} as const;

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

export async function markEntriesDeleted(trip: LockedTrip, filter: EntryFilter): Promise<void> {
  for (const row of await findEntries(trip.tx, trip.tripId, filter)) {
    await upsertEntry(trip, { ...row, ...TOMBSTONE_FIELDS });
  }
}
