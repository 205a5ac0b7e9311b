// The effects that leaving, removal and account deletion share.

import { DEPARTED_FIELDS } from "@trailmuster/contract/memberRules";
import { appendActivity } from "../activity/repository";
import { SERVER_KINDS } from "../feed/kinds";
import { findHostedGuests, refreshGuestIds } from "../members/guestRepository";
import { updateMembership } from "../members/repository";
import { announceAccountChange } from "../profiles/accountChannel";
import { requireTrip } from "../tripCore/access";
import type { Departure } from "../tripCore/kind";
import type { MembershipRow } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { storeDepartureNotices } from "./notices";

async function applyDeparture(trip: LockedTrip, departure: Departure): Promise<void> {
  const { member } = departure;
  for (const { onDeparture } of Object.values(SERVER_KINDS)) {
    if (onDeparture !== "keep") await onDeparture(trip, departure);
  }
  const hasDeparted = member.hasDeparted || member.status === "joined";
  await updateMembership(trip, member.id, { ...DEPARTED_FIELDS, hasDeparted });
  if (member.userId !== null) await announceAccountChange(trip.tx, [member.userId]);
}

/** Neither branch changes a guest's `getSettlingMemberId`, so no balance moves. */
async function releaseGuests(
  trip: LockedTrip,
  { member: host, cause, actorId }: Departure,
): Promise<void> {
  const guests = await findHostedGuests(trip.tx, trip.tripId, host.id);
  for (const guest of guests.filter(({ status }) => status === "joined")) {
    const memberId = guest.id;
    if (guest.paysOwnWay) {
      const { organizerId: hostId } = await requireTrip(trip.tx, trip.tripId);
      await updateMembership(trip, memberId, { hostId });
      await appendActivity(trip, actorId, { type: "guest.hostChanged", memberId, hostId });
    } else {
      const guestCause = cause === "removed" ? "removed" : "left";
      await applyDeparture(trip, { member: guest, cause: guestCause, actorId });
      await appendActivity(trip, actorId, {
        type: "guest.leftWithHost",
        memberId,
        hostId: host.id,
      });
    }
  }
  if (guests.length > 0) await refreshGuestIds(trip);
}

export async function endMembership(trip: LockedTrip, departure: Departure): Promise<void> {
  const { member, cause, actorId } = departure;
  if (member.status === "joined") await storeDepartureNotices(trip, departure);
  await applyDeparture(trip, departure);
  if (member.status !== "joined") return;
  const type = cause === "removed" ? "member.removed" : "member.left";
  await appendActivity(trip, actorId, { type, memberId: member.id });
  await releaseGuests(trip, departure);
}

export async function endGuestMembership(
  trip: LockedTrip,
  guest: MembershipRow & { hostId: string },
  actorId: string,
): Promise<void> {
  const departure: Departure = { member: guest, cause: "removed", actorId };
  await storeDepartureNotices(trip, departure);
  await applyDeparture(trip, departure);
  await refreshGuestIds(trip);
  await appendActivity(trip, actorId, {
    type: "guest.removed",
    memberId: guest.id,
    hostId: guest.hostId,
  });
}
