import { findSentMessageIds, markMessagesDeleted } from "../chat/repository";
import { findInvitesNaming, updateInvite } from "../invites/repository";
import type { LockedTrip, TripTransaction } from "../live/tripTransaction";
import { replaceTripWithTombstone } from "../trips/repository";
import type { MembershipRow } from "./models";
import {
  findMembership,
  findMembershipTripIds,
  findSuccessorId,
  updateMembership,
} from "./repository";
import { endMembership, replaceOrganizer } from "./service";

/** Requires `lockAccount`. Includes trips that the user has left, whose chat shows their name. */
async function lockUserTrips(
  { tx, lockTrip }: TripTransaction,
  userId: string,
): Promise<LockedTrip[]> {
  const trips: LockedTrip[] = [];
  for (const tripId of await findMembershipTripIds(tx, userId)) {
    const trip = await lockTrip(tripId);
    if (trip) trips.push(trip);
  }
  return trips;
}

/** Sends the user's new display name or avatar to every crew as a `member.changed` event. */
export async function restampMemberships(
  transaction: TripTransaction,
  userId: string,
): Promise<void> {
  for (const trip of await lockUserTrips(transaction, userId)) {
    await updateMembership(trip, userId, {});
  }
}

async function eraseMember(
  trip: LockedTrip,
  membership: MembershipRow,
  displayName: string,
): Promise<void> {
  const { tx, tripId } = trip;
  const { userId } = membership;
  if (membership.role === "organizer") {
    const successorId = await findSuccessorId(tx, tripId);
    if (!successorId) return replaceTripWithTombstone(trip);
    await replaceOrganizer(trip, userId, successorId);
  }
  await markMessagesDeleted(trip, await findSentMessageIds(tx, tripId, userId));
  for (const invite of await findInvitesNaming(tx, membership, displayName)) {
    await updateInvite(trip, invite.id, { label: "" });
  }
  await endMembership(trip, userId);
}

/** Applies an account's deletion to its trips. Call it before deleting the profile. */
export async function removeUserFromTrips(
  transaction: TripTransaction,
  userId: string,
  displayName: string,
): Promise<void> {
  for (const trip of await lockUserTrips(transaction, userId)) {
    // Read under the trip's lock, because a transfer may have changed the role.
    const membership = await findMembership(trip.tx, trip.tripId, userId);
    if (membership) await eraseMember(trip, membership, displayName);
  }
}
