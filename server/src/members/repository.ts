import { and, eq, ne } from "drizzle-orm";
import type { Executor } from "../database/connection";
import type { LockedTrip } from "../live/tripTransaction";
import { type MembershipRow, memberships } from "./models";

type MembershipFields = Partial<Omit<MembershipRow, "id" | "tripId" | "userId" | "stamp">>;

export async function findMembership(
  executor: Executor,
  tripId: string,
  userId: string,
): Promise<MembershipRow | undefined> {
  const [row] = await executor
    .select()
    .from(memberships)
    .where(and(eq(memberships.tripId, tripId), eq(memberships.userId, userId)));
  return row;
}

/** Returns, in lock order, the trips in which `userId` has a membership of any status. */
export async function findMembershipTripIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .select({ tripId: memberships.tripId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.tripId);
  return rows.map(row => row.tripId);
}

/** Returns the users who opened the invite and have not answered it. */
export async function findInvitedUserIds(
  executor: Executor,
  tripId: string,
  inviteId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.tripId, tripId),
        eq(memberships.inviteId, inviteId),
        eq(memberships.status, "invited"),
      ),
    );
  return rows.map(row => row.userId);
}

/** Returns the longest-joined member other than the organizer. */
export async function findSuccessorId(
  executor: Executor,
  tripId: string,
): Promise<string | undefined> {
  const [row] = await executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.tripId, tripId),
        eq(memberships.status, "joined"),
        ne(memberships.role, "organizer"),
      ),
    )
    .orderBy(memberships.joinedAt, memberships.stamp)
    .limit(1);
  return row?.userId;
}

export async function countMembers(
  executor: Executor,
  tripId: string,
  status: MembershipRow["status"],
): Promise<number> {
  return executor.$count(
    memberships,
    and(eq(memberships.tripId, tripId), eq(memberships.status, status)),
  );
}

export async function countJoinedTrips(executor: Executor, userId: string): Promise<number> {
  return executor.$count(
    memberships,
    and(eq(memberships.userId, userId), eq(memberships.status, "joined")),
  );
}

/** Creates the user's membership, or updates the existing one. */
export async function saveMembership(
  trip: LockedTrip,
  userId: string,
  fields: MembershipFields & Pick<MembershipRow, "role" | "status">,
): Promise<void> {
  const stampedFields = { ...fields, stamp: trip.takeStamp() };
  await trip.tx
    .insert(memberships)
    .values({ tripId: trip.tripId, userId, ...stampedFields })
    .onConflictDoUpdate({ target: [memberships.tripId, memberships.userId], set: stampedFields });
}

export async function updateMembership(
  trip: LockedTrip,
  userId: string,
  fields: MembershipFields,
): Promise<void> {
  await trip.tx
    .update(memberships)
    .set({ ...fields, stamp: trip.takeStamp() })
    .where(and(eq(memberships.tripId, trip.tripId), eq(memberships.userId, userId)));
}
