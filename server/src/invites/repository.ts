import type { Member } from "@trailmuster/contract/members";
import { and, eq, gt, inArray, ne, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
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

export async function findInvite(
  executor: Executor,
  tripId: string,
  inviteId: string,
): Promise<InviteRow | undefined> {
  const [row] = await findInvitesByIds(executor, tripId, [inviteId]);
  return row;
}

/** Includes expired invites, because expiry is never written. */
function findUnusedInvites(
  executor: Executor,
  tripId: string,
  condition?: SQL,
): Promise<InviteRow[]> {
  return findInvites(executor, tripId, and(eq(invites.status, "active"), condition));
}

export function findUnusedInvitesCreatedBy(
  executor: Executor,
  tripId: string,
  memberId: string,
): Promise<InviteRow[]> {
  const isCreator = or(eq(invites.createdBy, memberId), eq(invites.firstCreatedBy, memberId));
  return findUnusedInvites(executor, tripId, isCreator);
}

export function findUnusedGuestInvites(
  executor: Executor,
  tripId: string,
  guestId: string,
): Promise<InviteRow[]> {
  return findUnusedInvites(executor, tripId, eq(invites.guestId, guestId));
}

export function findUnusedInvitations(
  executor: Executor,
  tripId: string,
  recipientId: string,
): Promise<InviteRow[]> {
  return findUnusedInvites(executor, tripId, eq(invites.recipientId, recipientId));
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
  fields: Partial<Pick<InviteRow, "label" | "status" | "usedBy" | "createdBy" | "firstCreatedBy">>,
): Promise<void> {
  await trip.tx
    .update(invites)
    .set({ ...fields, stamp: trip.takeStamp() })
    .where(eq(invites.id, inviteId));
}
