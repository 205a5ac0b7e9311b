import type { ReadMark } from "@trailmuster/contract/readMarks";
import type { TripFields } from "@trailmuster/contract/trips";
import { and, count, eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { archiveInviteCodes } from "../invites/deletedTrips";
import { isMembershipReadMark, readMarks } from "../readMarks/models";
import { deletedTrips, memberships, type TripRow, trips } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";

const findJoinedTripsQuery = definePreparedQuery(executor => {
  const crew = alias(memberships, "crew");
  const memberCount = executor
    .select({ count: count() })
    .from(crew)
    .where(and(eq(crew.tripId, trips.id), eq(crew.status, "joined"), eq(crew.rsvp, "going")));
  return executor
    .select({
      ...getTableColumns(trips),
      memberCount: sql<number>`${memberCount}::int`,
      readMark: { stamp: readMarks.chatStamp, activityStamp: readMarks.activityStamp },
    })
    .from(memberships)
    .innerJoin(trips, eq(trips.id, memberships.tripId))
    .leftJoin(readMarks, isMembershipReadMark)
    .where(and(eq(memberships.userId, sql.placeholder("userId")), eq(memberships.status, "joined")))
    .orderBy(trips.startDate, trips.createdStamp)
    .prepare("find_joined_trips");
});

export function findJoinedTrips(
  executor: Executor,
  userId: string,
): Promise<(TripRow & { memberCount: number; readMark: ReadMark | null })[]> {
  return findJoinedTripsQuery(executor).execute({ userId });
}

/** Returns false if `row.id` already exists. */
export async function insertTrip(tx: Executor, row: TripRow): Promise<boolean> {
  const { rowCount } = await tx.insert(trips).values(row).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateTrip(
  trip: LockedTrip,
  fields: Partial<
    TripFields & Pick<TripRow, "organizerId" | "chosenPermitId" | "currency" | "planOffsetDays">
  >,
): Promise<void> {
  await trip.tx
    .update(trips)
    .set({ ...fields, stamp: trip.takeStamp() })
    .where(eq(trips.id, trip.tripId));
}

/** The trip's other records are deleted by cascade. */
export async function replaceTripWithTombstone(trip: LockedTrip): Promise<void> {
  // Only a trip that took a stamp is announced, and the announcement closes its sockets.
  trip.takeStamp();
  await archiveInviteCodes(trip);
  await trip.tx.delete(trips).where(eq(trips.id, trip.tripId));
  await trip.tx.insert(deletedTrips).values({ id: trip.tripId });
}
