import type { Actor } from "@trailmuster/contract/members";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery, matchAnyId } from "../database/preparedQuery";
import { deletedTrips, memberships, newsChecks, type TripRow, trips } from "./models";

export interface TripAccess {
  actor: Actor;
  latestStamp: number;
}

export interface LockedAccess extends TripAccess {
  tripId: string;
  userId: string | null;
}

function selectAccess(executor: Executor, userFilter: SQL) {
  return executor
    .select({
      tripId: trips.id,
      userId: memberships.userId,
      actor: { memberId: memberships.id, role: memberships.role, guestIds: memberships.guestIds },
      latestStamp: trips.latestStamp,
    })
    .from(trips)
    .innerJoin(memberships, eq(memberships.tripId, trips.id))
    .where(
      and(eq(trips.id, sql.placeholder("tripId")), userFilter, eq(memberships.status, "joined")),
    );
}

const isOneUser = eq(memberships.userId, sql.placeholder("userId"));

const findAccessQuery = definePreparedQuery(executor =>
  selectAccess(executor, isOneUser).prepare("find_trip_access"),
);

// Locking the membership too makes PostgreSQL re-read it after waiting for the trip's lock.
const lockAccessQuery = definePreparedQuery(executor =>
  selectAccess(executor, isOneUser).for("no key update").prepare("lock_trip_access"),
);

// Its plan scans the whole crew, so a lone write does not use it.
const lockAccessesQuery = definePreparedQuery(executor =>
  selectAccess(executor, matchAnyId(memberships.userId, "userIds"))
    .for("no key update")
    .prepare("lock_trip_accesses"),
);

export async function findTripAccess(
  executor: Executor,
  tripId: string,
  userId: string,
): Promise<TripAccess | undefined> {
  const [access] = await findAccessQuery(executor).execute({ tripId, userId });
  return access;
}

/** Returns a row for each of `userIds` who has joined the trip. */
export function lockTripAccesses(
  tx: Executor,
  tripId: string,
  userIds: string[],
): Promise<LockedAccess[]> {
  return userIds.length === 1
    ? lockAccessQuery(tx).execute({ tripId, userId: userIds[0] })
    : lockAccessesQuery(tx).execute({ tripId, userIds });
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
