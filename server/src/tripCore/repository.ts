import type { Actor } from "@trailmuster/contract/members";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { deletedTrips, memberships, newsChecks, type TripRow, trips } from "./models";

export interface TripAccess {
  actor: Actor;
  latestStamp: number;
}

function selectAccess(executor: Executor) {
  return executor
    .select({
      actor: { memberId: memberships.id, role: memberships.role, guestIds: memberships.guestIds },
      latestStamp: trips.latestStamp,
    })
    .from(trips)
    .innerJoin(memberships, eq(memberships.tripId, trips.id))
    .where(
      and(
        eq(trips.id, sql.placeholder("tripId")),
        eq(memberships.userId, sql.placeholder("userId")),
        eq(memberships.status, "joined"),
      ),
    );
}

const findAccessQuery = definePreparedQuery(executor =>
  selectAccess(executor).prepare("find_trip_access"),
);

// Locking the membership too makes PostgreSQL re-read it after waiting for the trip's lock.
const lockAccessQuery = definePreparedQuery(executor =>
  selectAccess(executor).for("no key update").prepare("lock_trip_access"),
);

export async function findTripAccess(
  executor: Executor,
  tripId: string,
  userId: string,
): Promise<TripAccess | undefined> {
  const [access] = await findAccessQuery(executor).execute({ tripId, userId });
  return access;
}

export async function lockTripAccess(
  tx: Executor,
  tripId: string,
  userId: string,
): Promise<TripAccess | undefined> {
  const [access] = await lockAccessQuery(tx).execute({ tripId, userId });
  return access;
}

export async function lockTripRow(
  tx: Executor,
  tripId: string,
): Promise<{ latestStamp: number } | undefined> {
  const [row] = await tx
    .select({ latestStamp: trips.latestStamp })
    .from(trips)
    .where(eq(trips.id, tripId))
    .for("no key update");
  return row;
}

export async function findTrip(executor: Executor, tripId: string): Promise<TripRow | undefined> {
  const [row] = await executor.select().from(trips).where(eq(trips.id, tripId));
  return row;
}

export async function isTripDeleted(executor: Executor, tripId: string): Promise<boolean> {
  return (await executor.$count(deletedTrips, eq(deletedTrips.id, tripId))) > 0;
}

/** Moves the trip's news check to `dueAt`, if it has one that is later. */
export async function advanceNewsCheck(
  executor: Executor,
  tripId: string,
  dueAt: string,
): Promise<void> {
  await executor
    .update(newsChecks)
    .set({ dueAt })
    .where(and(eq(newsChecks.tripId, tripId), gt(newsChecks.dueAt, dueAt)));
}
