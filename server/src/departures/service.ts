import { ApiError, createForbiddenError } from "@trailmuster/contract/errors";
import { assertManagesGuest, createMemberNotFoundError } from "@trailmuster/contract/memberRules";
import { isGuest, type RemovalOptions } from "@trailmuster/contract/members";
import { appendActivity } from "../activity/repository";
import type { Caller } from "../core/caller";
import { SERVER_KINDS } from "../feed/kinds";
import { replaceActiveLink } from "../groupLinks/service";
import { revokeInvitesCreatedBy } from "../invites/ending";
import { refreshGuestIds } from "../members/guestRepository";
import {
  findCurrentMembers,
  findMembership,
  findPersonMembership,
  findSuccessorId,
  updateMembership,
} from "../members/repository";
import { requireMember } from "../members/service";
import { announceAccountChange } from "../profiles/accountChannel";
import { assertOrganizer } from "../tripCore/access";
import type { MembershipRow } from "../tripCore/models";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { replaceTripWithTombstone, updateTrip } from "../trips/repository";
import { endGuestMembership, endMembership } from "./endMembership";
import { storeDeletionNotices } from "./notices";

async function replaceOrganizer(
  trip: LockedTrip,
  organizerId: string,
  successorId: string,
): Promise<void> {
  await updateMembership(trip, successorId, { role: "organizer" });
  await updateTrip(trip, { organizerId: successorId });
  await updateMembership(trip, organizerId, { role: "member" });
  await refreshGuestIds(trip);
  await appendActivity(trip, organizerId, { type: "organizer.changed", memberId: successorId });
}

async function leaveTrip(write: TripWrite, member: MembershipRow): Promise<void> {
  if (write.actor.role === "organizer") {
    throw createForbiddenError("The organizer can't leave. Hand the trip over or delete it.");
  }
  await endMembership(write, { member, cause: "left", actorId: member.id });
}

async function removeOtherMember(
  write: TripWrite,
  member: MembershipRow | undefined,
): Promise<void> {
  assertOrganizer(write.actor, "Only the organizer can remove a member.");
  if (!member) throw createMemberNotFoundError();
  if (member.status === "left") await revokeInvitesCreatedBy(write, member.id);
  else await endMembership(write, { member, cause: "removed", actorId: write.actor.memberId });
  // Clearing a declined row is tidying up, and does not bar the person.
  if (member.status === "declined") return;
  await updateMembership(write, member.id, { removedStamp: write.getLatestStamp() });
}

/** Unlike `removeMember`, it refuses a guest whom an account has taken over since the request. */
export async function removeGuest(write: TripWrite, guestId: string): Promise<void> {
  assertManagesGuest(write.actor, await requireMember(write, guestId));
  const guest = await findMembership(write.tx, write.tripId, guestId);
  if (guest?.status === "joined" && isGuest(guest)) {
    await endGuestMembership(write, guest, write.actor.memberId);
  }
}

export async function removeMember(
  write: TripWrite,
  personId: string,
  { replaceLink, expectedStatus }: RemovalOptions,
): Promise<void> {
  const member = await findPersonMembership(write.tx, write.tripId, personId);
  if (member && expectedStatus && member.status !== expectedStatus) {
    throw new ApiError(409, "status_changed", "Their answer has changed, so nothing was done.");
  }
  if (member?.id === write.actor.memberId) return leaveTrip(write, member);
  if (member && isGuest(member)) return removeGuest(write, member.id);
  await removeOtherMember(write, member);
  if (replaceLink) await replaceActiveLink(write);
}

export async function transferTrip(write: TripWrite, personId: string): Promise<void> {
  assertOrganizer(write.actor, "Only the organizer can hand this trip over.");
  const successor = await findPersonMembership(write.tx, write.tripId, personId);
  if (successor?.status !== "joined") throw createMemberNotFoundError();
  if (successor.userId === null) {
    throw createForbiddenError("Only someone with an account can organize a trip.");
  }
  if (successor.role === "member")
    await replaceOrganizer(write, write.actor.memberId, successor.id);
}

export async function deleteTrip(write: TripWrite, caller: Caller): Promise<void> {
  assertOrganizer(write.actor, "Only the organizer can delete this trip.");
  const members = await findCurrentMembers(write.tx, write.tripId);
  const userIds = members.flatMap(member => member.userId ?? []);
  await announceAccountChange(write.tx, userIds, caller);
  await storeDeletionNotices(write);
  await replaceTripWithTombstone(write);
}

/** Applies the deletion of `member`'s account to one trip. Call it before deleting the profile. */
export async function eraseMember(trip: LockedTrip, member: MembershipRow): Promise<void> {
  if (member.role === "organizer") {
    const successorId = await findSuccessorId(trip.tx, trip.tripId);
    if (!successorId) return replaceTripWithTombstone(trip);
    await replaceOrganizer(trip, member.id, successorId);
  }
  for (const { onAccountDeletion } of Object.values(SERVER_KINDS)) {
    if (onAccountDeletion !== "keep") await onAccountDeletion(trip, member);
  }
  await endMembership(trip, { member, cause: "accountDeleted", actorId: member.id });
}
