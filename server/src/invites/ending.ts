// How invites end, and what a member's departure does to them.
import { findInvitees, findMember, updateMembership } from "../members/repository";
import { announceAccountChange } from "../profiles/accountChannel";
import { requireTrip } from "../tripCore/access";
import type { Departure } from "../tripCore/kind";
import type { MembershipRow } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";
import type { InviteRow } from "./models";
import {
  findInvitesNaming,
  findUnusedGuestInvites,
  findUnusedInvitations,
  findUnusedInvitesCreatedBy,
  updateInvite,
} from "./repository";

const REVOKED_FIELDS = { status: "revoked", label: "" } as const;

/** Spends or revokes an invite. Users who only opened it are no longer listed as invited. */
export async function endInvite(
  trip: LockedTrip,
  invite: InviteRow,
  fields: { status: "used"; usedBy: string | null } | typeof REVOKED_FIELDS,
): Promise<void> {
  await updateInvite(trip, invite.id, fields);
  for (const invitee of await findInvitees(trip.tx, trip.tripId, invite.id)) {
    await updateMembership(trip, invitee.id, { status: "left" });
  }
  if (invite.recipientId !== null) await announceAccountChange(trip.tx, [invite.recipientId]);
}

export async function revokeInvites(trip: LockedTrip, invites: InviteRow[]): Promise<void> {
  for (const invite of invites) await endInvite(trip, invite, REVOKED_FIELDS);
}

/** Includes the invites that passed to the organizer when the member left. */
export async function revokeInvitesCreatedBy(trip: LockedTrip, memberId: string): Promise<void> {
  await revokeInvites(trip, await findUnusedInvitesCreatedBy(trip.tx, trip.tripId, memberId));
}

async function passInvitesToOrganizer(trip: LockedTrip, memberId: string): Promise<void> {
  const invites = await findUnusedInvitesCreatedBy(trip.tx, trip.tripId, memberId);
  for (const invite of invites.filter(({ createdBy }) => createdBy === memberId)) {
    const { organizerId } = await requireTrip(trip.tx, trip.tripId);
    const firstCreatedBy = invite.firstCreatedBy ?? memberId;
    await updateInvite(trip, invite.id, { createdBy: organizerId, firstCreatedBy });
  }
}

export async function releaseMemberInvites(
  trip: LockedTrip,
  { member, cause }: Departure,
): Promise<void> {
  const { tx, tripId } = trip;
  if (member.userId === null) {
    return revokeInvites(trip, await findUnusedGuestInvites(tx, tripId, member.id));
  }
  await revokeInvites(trip, await findUnusedInvitations(tx, tripId, member.userId));
  // With its label, the code that they opened would list them again.
  if (member.status === "invited" && member.inviteId !== null) {
    await updateInvite(trip, member.inviteId, { label: "" });
  }
  if (cause === "removed") await revokeInvitesCreatedBy(trip, member.id);
  else await passInvitesToOrganizer(trip, member.id);
}

export async function eraseInviteLabels(trip: LockedTrip, { id }: MembershipRow): Promise<void> {
  const member = await findMember(trip.tx, trip.tripId, id);
  for (const invite of member ? await findInvitesNaming(trip.tx, member) : []) {
    await updateInvite(trip, invite.id, { label: "" });
  }
}
