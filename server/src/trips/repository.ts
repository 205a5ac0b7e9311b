import type { TripFields } from "@trailmuster/contract/trips";
import { and, eq, getTableColumns, ne, not, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database, Executor } from "../database/connection";
import { defineListQuery } from "../database/listQuery";
import { definePreparedQuery } from "../database/preparedQuery";
import type { InviteRow } from "../invites/models";
import type { LockedTrip } from "../live/tripTransaction";
import { type MemberRow, memberships } from "../members/models";
import type { TripPermitRow } from "../tripPermits/models";
import { deletedTrips, type TripRow, trips } from "./models";

interface TripDetailRow extends TripRow {
  memberships: (MemberRow & { invite: Pick<InviteRow, "status" | "expiresAt"> | null })[];
  tripPermits: Pick<TripPermitRow, "permitId" | "addedBy">[];
}

const findJoinedTripsQuery = defineListQuery("find_joined_trips", executor => {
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
    .orderBy(trips.startDate, trips.createdStamp);
});

const findTripDetailQuery = definePreparedQuery(executor =>
  executor.query.trips
    .findFirst({
      where: eq(trips.id, sql.placeholder("tripId")),
      with: {
        memberships: {
          where: membership => ne(membership.status, "left"),
          orderBy: membership => [membership.joinedAt, membership.stamp],
          with: {
            profile: { columns: { displayName: true, avatarUrl: true } },
            invite: { columns: { status: true, expiresAt: true } },
          },
        },
        tripPermits: {
          columns: { permitId: true, addedBy: true },
          where: link => not(link.deleted),
        },
      },
    })
    .prepare("find_trip_detail"),
);

export function findJoinedTrips(
  db: Database,
  userId: string,
): Promise<(TripRow & { memberCount: number })[]> {
  return findJoinedTripsQuery(db, { userId });
}

export function findTripDetail(
  executor: Executor,
  tripId: string,
): Promise<TripDetailRow | undefined> {
  return findTripDetailQuery(executor).execute({ tripId });
}

export async function findTrip(executor: Executor, tripId: string): Promise<TripRow | undefined> {
  const [row] = await executor.select().from(trips).where(eq(trips.id, tripId));
  return row;
}

/** Returns false if `row.id` already exists. */
export async function insertTrip(tx: Executor, row: TripRow): Promise<boolean> {
  const { rowCount } = await tx.insert(trips).values(row).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateTrip(
  trip: LockedTrip,
  fields: TripFields | Pick<TripRow, "organizerId">,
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
