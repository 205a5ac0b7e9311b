import type { Member, MemberDetails } from "@trailmuster/contract/members";
import { and, desc, eq, getTableColumns, isNotNull, ne, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery, type PreparedQuery } from "../database/preparedQuery";
import { type MembershipRow, memberships } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type MemberRow, memberLookups, toMember } from "./models";

type MembershipFields = Partial<Omit<MembershipRow, "id" | "tripId" | "stamp">>;

function defineMembersQuery(name: string, condition?: SQL): PreparedQuery<MemberRow[]> {
  return definePreparedQuery(executor =>
    executor
      .select({ ...getTableColumns(memberships), ...memberLookups })
      .from(memberships)
      .where(and(eq(memberships.tripId, sql.placeholder("tripId")), condition))
      .orderBy(memberships.joinedAt, memberships.stamp)
      .prepare(name),
  );
}

const findMemberQuery = defineMembersQuery(
  "find_member",
  eq(memberships.id, sql.placeholder("memberId")),
);
const findCurrentMembersQuery = defineMembersQuery(
  "find_current_members",
  ne(memberships.status, "left"),
);

const findAllMembersQuery = defineMembersQuery("find_all_members");

export async function findMember(
  executor: Executor,
  tripId: string,
  memberId: string,
): Promise<Member | undefined> {
  const [row] = await findMemberQuery(executor).execute({ tripId, memberId });
  return row && toMember(row);
}

/** Returns everyone who has not left, in the order of joining. */
export async function findCurrentMembers(executor: Executor, tripId: string): Promise<Member[]> {
  const rows = await findCurrentMembersQuery(executor).execute({ tripId });
  return rows.map(toMember);
}

/** Includes those who have left, whom records still name. */
export async function findAllMembers(executor: Executor, tripId: string): Promise<Member[]> {
  const rows = await findAllMembersQuery(executor).execute({ tripId });
  return rows.map(toMember);
}

/** Returns the trip's memberships that match `condition`, in the order of joining. */
export function findMemberships(
  executor: Executor,
  tripId: string,
  condition: SQL | undefined,
): Promise<MembershipRow[]> {
  return executor
    .select()
    .from(memberships)
    .where(and(eq(memberships.tripId, tripId), condition))
    .orderBy(memberships.joinedAt, memberships.stamp);
}

export async function findMembership(
  executor: Executor,
  tripId: string,
  memberId: string,
): Promise<MembershipRow | undefined> {
  const [row] = await findMemberships(executor, tripId, eq(memberships.id, memberId));
  return row;
}

/** `personId` is a user id or a member id. No member has another account's id, so both are exact. */
export async function findPersonMembership(
  executor: Executor,
  tripId: string,
  personId: string,
): Promise<MembershipRow | undefined> {
  const isPerson = or(eq(memberships.userId, personId), eq(memberships.id, personId));
  const rows = await findMemberships(executor, tripId, isPerson);
  // Taking over a guest can leave a tombstone whose member id is the user id.
  return rows.find(row => row.userId === personId) ?? rows[0];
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

/** Returns the people who opened the invite and have not answered it, or who declined it. */
export function findInvitees(
  executor: Executor,
  tripId: string,
  inviteId: string,
  status: "invited" | "declined" = "invited",
): Promise<MembershipRow[]> {
  const isInvitee = and(eq(memberships.inviteId, inviteId), eq(memberships.status, status));
  return findMemberships(executor, tripId, isInvitee);
}

/** Returns the details of the user's most recently joined membership that has any. */
export async function findLatestDetails(
  executor: Executor,
  userId: string,
): Promise<MemberDetails | undefined> {
  const { phone, foodNeeds, emergencyContact, payTo } = memberships;
  const columns = { phone, foodNeeds, emergencyContact, payTo };
  const hasDetails = or(...Object.values(columns).map(column => ne(column, "")));
  const [details] = await executor
    .select(columns)
    .from(memberships)
    .where(and(eq(memberships.userId, userId), hasDetails))
    .orderBy(desc(memberships.joinedAt))
    .limit(1);
  return details;
}

/** Returns the longest-joined member with an account, other than the organizer. */
export async function findSuccessorId(
  executor: Executor,
  tripId: string,
): Promise<string | undefined> {
  const isEligible = and(
    eq(memberships.status, "joined"),
    ne(memberships.role, "organizer"),
    isNotNull(memberships.userId),
  );
  const [row] = await findMemberships(executor, tripId, isEligible);
  return row?.id;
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

export async function countGoingMembers(executor: Executor, tripId: string): Promise<number> {
  const isGoing = and(eq(memberships.status, "joined"), eq(memberships.rsvp, "going"));
  return executor.$count(memberships, and(eq(memberships.tripId, tripId), isGoing));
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
    .values({ id: userId, tripId: trip.tripId, userId, ...stampedFields })
    .onConflictDoUpdate({ target: [memberships.tripId, memberships.userId], set: stampedFields });
}

export async function updateMembership(
  trip: LockedTrip,
  memberId: string,
  fields: MembershipFields,
): Promise<void> {
  await trip.tx
    .update(memberships)
    .set({ ...fields, stamp: trip.takeStamp() })
    .where(and(eq(memberships.tripId, trip.tripId), eq(memberships.id, memberId)));
}
