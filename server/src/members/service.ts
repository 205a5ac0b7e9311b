import { createForbiddenError, createNotFoundError } from "@trailmuster/contract/errors";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { releaseMemberGear } from "../gear/service";
import { revokeInvitesCreatedBy } from "../invites/service";
import { assertOrganizer } from "../live/access";
import type { LockedTrip, TripWrite } from "../live/tripTransaction";
import { type Stamped, writeTripWithoutResult } from "../live/writeTrip";
import { markEntriesDeleted } from "../lotteryEntries/repository";
import { updateTrip } from "../trips/repository";
import { findMembership, updateMembership } from "./repository";

const NOT_A_MEMBER_MESSAGE = "That person isn't a member of this trip.";

/** The effects that leaving, removal and account deletion share. */
export async function endMembership(trip: LockedTrip, userId: string): Promise<void> {
  await releaseMemberGear(trip, userId);
  await revokeInvitesCreatedBy(trip, userId);
  await markEntriesDeleted(trip, { userId });
  await updateMembership(trip, userId, { status: "left", joinedAt: null });
}

export async function replaceOrganizer(
  trip: LockedTrip,
  organizerId: string,
  successorId: string,
): Promise<void> {
  await updateMembership(trip, successorId, { role: "organizer" });
  await updateTrip(trip, { organizerId: successorId });
  await updateMembership(trip, organizerId, { role: "member" });
}

async function leaveTrip(write: TripWrite): Promise<void> {
  if (write.actor.role === "organizer") {
    throw createForbiddenError("The organizer can't leave. Hand the trip over or delete it.");
  }
  await endMembership(write, write.actor.userId);
}

async function removeOtherMember(write: TripWrite, userId: string): Promise<void> {
  assertOrganizer(write.actor, "Only the organizer can remove a member.");
  const membership = await findMembership(write.tx, write.tripId, userId);
  if (!membership) throw createNotFoundError(NOT_A_MEMBER_MESSAGE);
  if (membership.status !== "left") await endMembership(write, userId);
  await updateMembership(write, userId, { removedStamp: write.getLatestStamp() });
}

export function removeMember(
  context: AppContext,
  caller: Caller,
  tripId: string,
  userId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, write =>
    userId === caller.userId ? leaveTrip(write) : removeOtherMember(write, userId),
  );
}

export function transferTrip(
  context: AppContext,
  caller: Caller,
  tripId: string,
  successorId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    assertOrganizer(write.actor, "Only the organizer can hand this trip over.");
    const successor = await findMembership(write.tx, tripId, successorId);
    if (successor?.status !== "joined") throw createNotFoundError(NOT_A_MEMBER_MESSAGE);
    if (successorId !== caller.userId) await replaceOrganizer(write, caller.userId, successorId);
  });
}
