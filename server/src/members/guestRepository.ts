import type { NewGuest } from "@trailmuster/contract/members";
import { and, eq, isNotNull, ne, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { type MembershipRow, memberships } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { findMemberships } from "./repository";

/** Includes the guests who have left. */
export function findHostedGuests(
  executor: Executor,
  tripId: string,
  hostId: string,
): Promise<MembershipRow[]> {
  return findMemberships(executor, tripId, eq(memberships.hostId, hostId));
}

/** Includes the guests who have left. */
export async function countGuests(executor: Executor, tripId: string): Promise<number> {
  return executor.$count(
    memberships,
    and(eq(memberships.tripId, tripId), isNotNull(memberships.hostId)),
  );
}

/** Returns false if `guest.id` is a guest's id in another trip. */
export async function insertGuest(
  trip: LockedTrip,
  hostId: string,
  { id, displayName, paysOwnWay }: NewGuest,
): Promise<boolean> {
  const stamp = trip.takeStamp();
  const { rowCount } = await trip.tx
    .insert(memberships)
    .values({
      id,
      tripId: trip.tripId,
      stamp,
      role: "member",
      status: "joined",
      joinedAt: toInstant(stamp),
      hostId,
      guestName: displayName,
      paysOwnWay,
    })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Recomputes the `guestIds` column. Call it after a guest or the organizer changes. */
export async function refreshGuestIds({ tx, tripId }: LockedTrip): Promise<void> {
  const guests = alias(memberships, "guests");
  const guestsQuery = tx
    .select({ id: guests.id })
    .from(guests)
    .where(
      and(
        eq(guests.tripId, tripId),
        eq(guests.status, "joined"),
        isNotNull(guests.hostId),
        or(eq(guests.hostId, memberships.id), eq(memberships.role, "organizer")),
      ),
    )
    .orderBy(guests.id);
  const guestIds = sql`array${guestsQuery}`;
  await tx
    .update(memberships)
    .set({ guestIds })
    .where(and(eq(memberships.tripId, tripId), ne(memberships.guestIds, guestIds)));
}
