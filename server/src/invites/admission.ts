// The effects of an answer to an invite or to the group link.

import { createForbiddenError } from "@trailmuster/contract/errors";
import { isGuest, normalizeName, type Rsvp } from "@trailmuster/contract/members";
import { appendActivity } from "../activity/repository";
import { findGuestBalance } from "../costs/service";
import { toInstant } from "../database/columns";
import { assertBelowMemberLimit, assertBelowTripLimit } from "../members/admission";
import { refreshGuestIds } from "../members/guestRepository";
import { findMembership, saveMembership, updateMembership } from "../members/repository";
import { announceAccountChange } from "../profiles/accountChannel";
import type { ProfileRow } from "../profiles/models";
import type { MembershipRow } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { endInvite, revokeInvites } from "./ending";
import { createEndedInviteError } from "./errors";
import type { InviteRow } from "./models";
import {
  findInvite,
  findUnusedGuestInvites,
  findUnusedInvitations,
  updateInvite,
} from "./repository";

/** A user who has not joined `trip`. Their account and the trip are locked. */
export interface Applicant {
  trip: LockedTrip;
  profile: ProfileRow;
  membership: MembershipRow | undefined;
}

/** Chat counts what precedes `joinedAt` as read, and the trip's clock can run ahead of the time. */
function getJoinedAt(trip: LockedTrip): string {
  return toInstant(Math.max(trip.nowMs, trip.getLatestStamp()));
}

/**
 * If the applicant had opened another code that is labelled for them, it loses the label, so that
 * the crew does not list them twice. The code still works.
 */
async function unlabelSpareInvite(
  { trip, profile, membership }: Applicant,
  answeredInvite: InviteRow | null,
): Promise<void> {
  const openedInviteId = membership?.status === "invited" && membership.inviteId;
  if (!openedInviteId || openedInviteId === answeredInvite?.id) return;
  const openedInvite = await findInvite(trip.tx, trip.tripId, openedInviteId);
  const ownNames = [profile.displayName, answeredInvite?.label ?? ""].map(normalizeName);
  if (openedInvite?.label && ownNames.includes(normalizeName(openedInvite.label))) {
    await updateInvite(trip, openedInvite.id, { label: "" });
  }
}

/** Spends `invite`, and ends the invitations that only the applicant could have answered. */
async function settleInvites(
  applicant: Applicant,
  invite: InviteRow | null,
  memberId: string,
): Promise<void> {
  const { trip, profile } = applicant;
  if (invite) await endInvite(trip, invite, { status: "used", usedBy: memberId });
  await revokeInvites(trip, await findUnusedInvitations(trip.tx, trip.tripId, profile.id));
  await unlabelSpareInvite(applicant, invite);
  await announceAccountChange(trip.tx, [profile.id]);
}

/** `invite` is null for the group link. */
export async function admitUser(
  applicant: Applicant,
  { rsvp, invite }: { rsvp: Rsvp; invite: InviteRow | null },
): Promise<void> {
  const { trip, profile, membership } = applicant;
  const memberId = membership?.id ?? profile.id;
  await assertBelowMemberLimit(trip);
  await assertBelowTripLimit(trip.tx, profile.id);
  await saveMembership(trip, profile.id, {
    role: "member",
    status: "joined",
    rsvp,
    inviteId: invite?.id ?? null,
    joinedAt: getJoinedAt(trip),
    removedStamp: 0,
  });
  await settleInvites(applicant, invite, memberId);
  await appendActivity(trip, memberId, { type: "member.joined", memberId, rsvp });
}

export async function recordDecline(applicant: Applicant, invite: InviteRow): Promise<void> {
  const { trip, profile, membership } = applicant;
  // A guest keeps their one row in the crew, which shows that the invite was spent.
  if (invite.guestId !== null) return endInvite(trip, invite, { status: "used", usedBy: null });
  await saveMembership(trip, profile.id, {
    role: "member",
    status: "declined",
    inviteId: invite.id,
  });
  await settleInvites(applicant, invite, membership?.id ?? profile.id);
}

/** A former member has a history of their own, and two histories are never merged. */
export function assertCanTakeOverGuest({ membership }: Applicant): void {
  if (membership?.hasDeparted) {
    throw createForbiddenError(
      "You've been on this trip before, so you can't take a guest's place. Ask for an invite of your own.",
    );
  }
}

/** The guest's member id stays, so every record that names the guest now names the applicant. */
export async function takeOverGuest(
  applicant: Applicant,
  invite: InviteRow,
  guestId: string,
): Promise<void> {
  const { trip, profile, membership } = applicant;
  const guest = await findMembership(trip.tx, trip.tripId, guestId);
  if (guest?.status !== "joined" || !isGuest(guest)) throw createEndedInviteError("revoked");
  assertCanTakeOverGuest(applicant);
  await assertBelowTripLimit(trip.tx, profile.id);
  // An account has one membership in a trip, so one that never joined becomes a bare tombstone.
  if (membership) await updateMembership(trip, membership.id, { status: "left", userId: null });
  await updateMembership(trip, guestId, {
    userId: profile.id,
    hostId: null,
    guestName: null,
    paysOwnWay: false,
    inviteId: invite.id,
    joinedAt: getJoinedAt(trip),
  });
  await refreshGuestIds(trip);
  await settleInvites(applicant, invite, guestId);
  await revokeInvites(trip, await findUnusedGuestInvites(trip.tx, trip.tripId, guestId));
  await appendActivity(trip, guestId, {
    type: "guest.takenOver",
    memberId: guestId,
    hostId: guest.hostId,
    balance: guest.paysOwnWay ? undefined : await findGuestBalance(trip, guestId),
  });
}
