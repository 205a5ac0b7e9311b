import { and, eq, not } from "drizzle-orm";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type DateOptionRow, type DateVoteRow, dateOptions, dateVotes } from "./models";

type VoteFilter = Partial<Pick<DateVoteRow, "optionId" | "memberId">>;

/** May return a tombstone. */
export async function findDateOption(
  { tx, tripId }: LockedTrip,
  optionId: string,
): Promise<DateOptionRow | undefined> {
  const [row] = await tx
    .select()
    .from(dateOptions)
    .where(and(eq(dateOptions.tripId, tripId), eq(dateOptions.id, optionId)));
  return row;
}

export async function countDateOptions({ tx, tripId }: LockedTrip): Promise<number> {
  return tx.$count(dateOptions, and(eq(dateOptions.tripId, tripId), not(dateOptions.deleted)));
}

/** Returns false if `fields.id` already exists. */
export async function insertDateOption(
  trip: LockedTrip,
  fields: Omit<DateOptionRow, "tripId" | "stamp" | "deleted">,
): Promise<boolean> {
  const { rowCount } = await trip.tx
    .insert(dateOptions)
    .values({ ...fields, tripId: trip.tripId, stamp: trip.takeStamp(), deleted: false })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function updateDateOption(
  trip: LockedTrip,
  optionId: string,
  fields: Partial<Pick<DateOptionRow, "startDate" | "endDate" | "deleted">>,
): Promise<void> {
  await trip.tx
    .update(dateOptions)
    .set({ ...fields, stamp: trip.takeStamp() })
    .where(and(eq(dateOptions.tripId, trip.tripId), eq(dateOptions.id, optionId)));
}

export async function upsertDateVote(
  trip: LockedTrip,
  fields: Omit<DateVoteRow, "tripId" | "stamp">,
): Promise<void> {
  const row = { ...fields, tripId: trip.tripId, stamp: trip.takeStamp() };
  await trip.tx
    .insert(dateVotes)
    .values(row)
    .onConflictDoUpdate({
      target: [dateVotes.tripId, dateVotes.optionId, dateVotes.memberId],
      set: row,
    });
}

/** Returns the member id of each vote that it deleted. */
export async function markVotesDeleted(
  trip: LockedTrip,
  { optionId, memberId }: VoteFilter,
): Promise<string[]> {
  const rows = await trip.tx
    .select()
    .from(dateVotes)
    .where(
      and(
        eq(dateVotes.tripId, trip.tripId),
        optionId ? eq(dateVotes.optionId, optionId) : undefined,
        memberId ? eq(dateVotes.memberId, memberId) : undefined,
        not(dateVotes.deleted),
      ),
    );
  for (const row of rows) await upsertDateVote(trip, { ...row, answer: "no", deleted: true });
  return rows.map(row => row.memberId);
}
