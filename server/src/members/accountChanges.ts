import type { MembershipRow } from "../tripCore/models";
import type { LockedTrip, TripTransaction } from "../tripCore/tripTransaction";
import { findHostedGuests } from "./guestRepository";
import { findMembershipTripIds, findPersonMembership, updateMembership } from "./repository";

/** Requires `lockAccount`. Includes trips that the user has left, whose chat shows their name. */
export async function forEachMembership(
  { tx, lockTrip }: TripTransaction,
  userId: string,
  visit: (trip: LockedTrip, member: MembershipRow) => Promise<void>,
): Promise<void> {
  for (const tripId of await findMembershipTripIds(tx, userId)) {
    const trip = await lockTrip(tripId);
    // Read under the trip's lock, because a transfer may have changed the role.
    const member = await findPersonMembership(tx, tripId, userId);
    if (trip && member) await visit(trip, member);
  }
}

/** Sends the user's new display name or avatar to every crew as a `member.changed` event. */
export function restampMemberships(transaction: TripTransaction, userId: string): Promise<void> {
  return forEachMembership(transaction, userId, (trip, { id }) => updateMembership(trip, id, {}));
}

/** A guest who pays their own way keeps their name, because they have a balance of their own. */
export async function eraseGuestNames(trip: LockedTrip, host: MembershipRow): Promise<void> {
  for (const guest of await findHostedGuests(trip.tx, trip.tripId, host.id)) {
    if (!guest.paysOwnWay) await updateMembership(trip, guest.id, { guestName: null });
  }
}
