import type { InvitePreview } from "@trailmuster/contract/invites";
import type { Member } from "@trailmuster/contract/members";
import { and, eq, gt, inArray, ne, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { profiles } from "../profiles/models";
import { memberships, trips } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type InviteRow, invites } from "./models";

/** Returns the trip's invites that match `condition`, oldest first. */
export async function findInvites(
  executor: Executor,
  tripId: string,
  condition?: SQL,
): Promise<InviteRow[]> {
  return executor
    .select()
    .from(invites)
    .where(and(eq(invites.tripId, tripId), condition))
    .orderBy(invites.createdStamp);
}

export function findInvitesByIds(
  executor: Executor,
  tripId: string,
  inviteIds: string[],
): Promise<InviteRow[]> {
  return findInvites(executor, tripId, inArray(invites.id, inviteIds));
}

export function findUnusedInvitesCreatedBy(
  executor: Executor,
  tripId: string,
  memberId: string,
): Promise<InviteRow[]> {
  const condition = and(eq(invites.createdBy, memberId), eq(invites.status, "active"));
  return findInvites(executor, tripId, condition);
}

/** Returns the labelled invites that the member used or opened, or that carry their name. */
export function findInvitesNaming(
  executor: Executor,
  { id, tripId, inviteId, displayName }: Member,
): Promise<InviteRow[]> {
  const namesMember = or(
    eq(invites.usedBy, id),
    inviteId ? eq(invites.id, inviteId) : undefined,
    sql`lower(${invites.label}) = lower(${displayName})`,
  );
  return findInvites(executor, tripId, and(ne(invites.label, ""), namesMember));
}

export async function findInviteByCode(
  executor: Executor,
  code: string,
): Promise<InviteRow | undefined> {
  const [row] = await executor.select().from(invites).where(eq(invites.code, code));
  return row;
}

export async function findInvitePreview(
  executor: Executor,
  tripId: string,
): Promise<InvitePreview | undefined> {
  const [preview] = await executor
    .select({ tripName: trips.name, organizerName: profiles.displayName })
    .from(trips)
    .innerJoin(
      memberships,
      and(eq(memberships.tripId, trips.id), eq(memberships.id, trips.organizerId)),
    )
    .innerJoin(profiles, eq(profiles.id, memberships.userId))
    .where(eq(trips.id, tripId));
  return preview;
}

export async function countOpenInvites(
  executor: Executor,
  tripId: string,
  now: string,
): Promise<number> {
  return executor.$count(
    invites,
    and(eq(invites.tripId, tripId), eq(invites.status, "active"), gt(invites.expiresAt, now)),
  );
}

/** Returns false if `row.code` already exists. */
export async function insertInvite(tx: Executor, row: InviteRow): Promise<boolean> {
  const { rowCount } = await tx
    .insert(invites)
    .values(row)
    .onConflictDoNothing({ target: invites.code });
  return rowCount === 1;
}

export async function updateInvite(
  trip: LockedTrip,
  inviteId: string,
  fields: Partial<Pick<InviteRow, "label" | "status" | "usedBy">>,
): Promise<void> {
  await trip.tx
    .update(invites)
    .set({ ...fields, stamp: trip.takeStamp() })
    .where(eq(invites.id, inviteId));
}
