// What the recipient of an invite does with its code: check, open, accept or decline.

import { MINUTE_MS } from "@trailmuster/contract/durations";
import {
  createForbiddenError,
  createNotFoundError,
  createTripAccessError,
} from "@trailmuster/contract/errors";
import { getInviteStatus, type InvitePreview } from "@trailmuster/contract/invites";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { limitFailures, type RateLimit } from "../core/rateLimit";
import { registerRequest } from "../idempotency/service";
import { countMembers, findPersonMembership, saveMembership } from "../members/repository";
import { requireMember } from "../members/service";
import { lockAccount } from "../profiles/writeAccount";
import { runTripTransaction } from "../tripCore/tripTransaction";
import type { Stamped } from "../tripCore/writeTrip";
import {
  type Applicant,
  admitUser,
  assertCanTakeOverGuest,
  recordDecline,
  takeOverGuest,
} from "./admission";
import { isWellFormedInviteCode } from "./codes";
import { isDeletedTripCode } from "./deletedTrips";
import { createEndedInviteError } from "./errors";
import type { InviteRow } from "./models";
import { findInviteByCode } from "./repository";
import { loadTripPreview } from "./tripPreview";

const GUESS_LIMIT: RateLimit = {
  name: "invite_guesses",
  maxCount: 20,
  windowMs: 10 * MINUTE_MS,
  message: "Too many unknown codes.",
};

/** An unknown `code` counts against `guesser`: a network, or a user id. */
async function requireInvite(
  context: AppContext,
  guesser: string,
  code: string,
): Promise<InviteRow> {
  const { db } = context;
  const isWellFormed = isWellFormedInviteCode(code);
  const invite = await limitFailures(context, GUESS_LIMIT, guesser, async () =>
    isWellFormed ? findInviteByCode(db, code) : undefined,
  );
  if (invite) return invite;
  if (isWellFormed && (await isDeletedTripCode(db, code)))
    throw createTripAccessError("trip_deleted");
  throw createNotFoundError("That invite code wasn't found. Check it and try again.");
}

/** Runs `work` with the user's account and the invite's trip locked. */
async function runWithInvite<Result>(
  context: AppContext,
  userId: string,
  code: string,
  work: (applicant: Applicant, invite: InviteRow) => Promise<Result>,
): Promise<Result> {
  const { tripId } = await requireInvite(context, userId, code);
  return runTripTransaction(context, tripId, async ({ tx, lockTrip }) => {
    const profile = await lockAccount(tx, userId);
    const trip = await lockTrip(tripId);
    // Read again, because another user may have spent the code before the lock was granted.
    const invite = await findInviteByCode(tx, code);
    if (!trip || !invite) throw createTripAccessError("trip_deleted");
    const membership = await findPersonMembership(tx, tripId, userId);
    return work({ trip, profile, membership }, invite);
  });
}

function assertInviteActive(invite: InviteRow, nowMs: number): void {
  const status = getInviteStatus(invite, nowMs);
  if (status !== "active") throw createEndedInviteError(status);
}

function assertInviteUsable({ trip, profile, membership }: Applicant, invite: InviteRow): void {
  assertInviteActive(invite, trip.nowMs);
  if (membership && invite.createdStamp < membership.removedStamp) {
    throw createEndedInviteError("revoked");
  }
  if (invite.recipientId !== null && invite.recipientId !== profile.id) {
    throw createForbiddenError("This invite was sent to another account.");
  }
}

/** Throws if the code has ended. It needs no session, so it reveals nothing of the trip. */
export async function checkInvite(
  context: AppContext,
  network: string,
  code: string,
): Promise<void> {
  assertInviteActive(await requireInvite(context, network, code), context.clock.now());
}

async function markInvited(
  { trip, profile, membership }: Applicant,
  inviteId: string,
): Promise<void> {
  if (membership?.status === "invited" && membership.inviteId === inviteId) return;
  // Anyone can open a code that was posted in public, so the list of invited users is bounded.
  if ((await countMembers(trip.tx, trip.tripId, "invited")) >= COUNT_LIMITS.membersPerTrip) return;
  await saveMembership(trip, profile.id, { role: "member", status: "invited", inviteId });
}

/** Lists the caller as invited, unless the crew lists them as a guest. It does not spend the code. */
export function openInvite(
  context: AppContext,
  caller: Caller,
  code: string,
): Promise<InvitePreview> {
  return runWithInvite(context, caller.userId, code, async (applicant, invite) => {
    const { trip, membership } = applicant;
    const { tripName, organizerName } = await loadTripPreview(trip.tx, trip.tripId);
    const preview = { tripName, organizerName };
    if (membership?.status === "joined") return { ...preview, tripId: trip.tripId };
    assertInviteUsable(applicant, invite);
    if (invite.guestId === null) {
      await markInvited(applicant, invite.id);
      return preview;
    }
    assertCanTakeOverGuest(applicant);
    return { ...preview, guestName: (await requireMember(trip, invite.guestId)).displayName };
  });
}

/** A caller who has already joined spends nothing and stays joined, whatever the answer. */
export function answerInvite(
  context: AppContext,
  caller: Caller,
  code: string,
  answer: "joined" | "declined",
): Promise<Stamped<{ tripId: string }>> {
  return runWithInvite(context, caller.userId, code, async (applicant, invite) => {
    const { trip, membership } = applicant;
    const { isRepeat } = await registerRequest(context, trip.tx, caller);
    if (!isRepeat && membership?.status !== "joined") {
      assertInviteUsable(applicant, invite);
      if (answer === "declined") await recordDecline(applicant, invite);
      else if (invite.guestId !== null) await takeOverGuest(applicant, invite, invite.guestId);
      else await admitUser(applicant, { rsvp: "going", invite });
    }
    return { result: { tripId: trip.tripId }, stamp: trip.getLatestStamp() };
  });
}
