import { createForbiddenError, createNotFoundError } from "@trailmuster/contract/errors";
import { appendActivity } from "../activity/repository";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { SERVER_KINDS } from "../feed/kinds";
import { findPersonMembership, findSuccessorId, updateMembership } from "../members/repository";
import { assertOrganizer } from "../tripCore/access";
import type { Departure } from "../tripCore/kind";
import type { MembershipRow } from "../tripCore/models";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTripWithoutResult } from "../tripCore/writeTrip";
import { replaceTripWithTombstone, updateTrip } from "../trips/repository";

const NOT_A_MEMBER_MESSAGE = "That person isn't a member of this trip.";

/** The effects that leaving, removal and account deletion share. */
async function endMembership(trip: LockedTrip, departure: Departure): Promise<void> {
  const { member, cause, actorId } = departure;
  for (const { onDeparture } of Object.values(SERVER_KINDS)) {
    if (onDeparture !== "keep") await onDeparture(trip, departure);
  }
  await updateMembership(trip, member.id, { status: "left", joinedAt: null });
  if (member.status !== "joined") return;
  const type = cause === "removed" ? "member.removed" : "member.left";
  await appendActivity(trip, actorId, { type, memberId: member.id });
}

async function replaceOrganizer(
  trip: LockedTrip,
  organizerId: string,
  successorId: string,
): Promise<void> {
  await updateMembership(trip, successorId, { role: "organizer" });
  await updateTrip(trip, { organizerId: successorId });
  await updateMembership(trip, organizerId, { role: "member" });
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
  if (!member) throw createNotFoundError(NOT_A_MEMBER_MESSAGE);
  if (member.status !== "left") {
    await endMembership(write, { member, cause: "removed", actorId: write.actor.memberId });
  }
  await updateMembership(write, member.id, { removedStamp: write.getLatestStamp() });
}

export function removeMember(
  context: AppContext,
  caller: Caller,
  tripId: string,
  personId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    const member = await findPersonMembership(write.tx, tripId, personId);
    if (member?.id === write.actor.memberId) await leaveTrip(write, member);
    else await removeOtherMember(write, member);
  });
}

export function transferTrip(
  context: AppContext,
  caller: Caller,
  tripId: string,
  personId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    assertOrganizer(write.actor, "Only the organizer can hand this trip over.");
    const successor = await findPersonMembership(write.tx, tripId, personId);
    if (successor?.status !== "joined") throw createNotFoundError(NOT_A_MEMBER_MESSAGE);
    if (successor.userId === null) {
      throw createForbiddenError("Only someone with an account can organize a trip.");
    }
    if (successor.role === "member")
      await replaceOrganizer(write, write.actor.memberId, successor.id);
  });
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
