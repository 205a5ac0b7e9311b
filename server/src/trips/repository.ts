import type { TripFields } from "@trailmuster/contract/trips";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { deletedTrips, memberships, type TripRow, trips } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";

const findJoinedTripsQuery = definePreparedQuery(executor => {
  const own = alias(memberships, "own");
  const memberCount = executor.$count(
    memberships,
    and(eq(memberships.tripId, trips.id), eq(memberships.status, "joined")),
  );
  return executor
    .select({ ...getTableColumns(trips), memberCount: sql<number>`${memberCount}::int` })
    .from(own)
    .innerJoin(trips, eq(trips.id, own.tripId))
    .where(and(eq(own.userId, sql.placeholder("userId")), eq(own.status, "joined")))
    .orderBy(trips.startDate, trips.createdStamp)
    .prepare("find_joined_trips");
});

export function findJoinedTrips(
  executor: Executor,
  userId: string,
): Promise<(TripRow & { memberCount: number })[]> {
  return findJoinedTripsQuery(executor).execute({ userId });
}

/** Returns false if `row.id` already exists. */
export async function insertTrip(tx: Executor, row: TripRow): Promise<boolean> {
  const { rowCount } = await tx.insert(trips).values(row).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateTrip(
  trip: LockedTrip,
  fields: Partial<TripFields & Pick<TripRow, "organizerId" | "chosenPermitId">>,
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
  await trip.tx.delete(trips).where(eq(trips.id, trip.tripId));
  await trip.tx.insert(deletedTrips).values({ id: trip.tripId });
}
