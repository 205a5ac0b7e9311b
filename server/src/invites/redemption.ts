// What the recipient of an invite does with its code: open, accept or decline.

import { MINUTE_MS } from "@trailmuster/contract/durations";
import { createNotFoundError } from "@trailmuster/contract/errors";
import { getInviteStatus, type InvitePreview } from "@trailmuster/contract/invites";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { appendActivity } from "../activity/repository";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { limitFailures, type RateLimit } from "../core/rateLimit";
import { toInstant } from "../database/columns";
import { registerRequest } from "../idempotency/service";
import { assertBelowMemberLimit, assertBelowTripLimit } from "../members/admission";
import { countMembers, findPersonMembership, saveMembership } from "../members/repository";
import { lockAccount } from "../profiles/writeAccount";
import type { MembershipRow } from "../tripCore/models";
import {
  type LockedTrip,
  runTripTransaction,
  type TripTransaction,
} from "../tripCore/tripTransaction";
import type { Stamped } from "../tripCore/writeTrip";
import { isWellFormedInviteCode } from "./codes";
import { createEndedInviteError } from "./errors";
import type { InviteRow } from "./models";
import { findInviteByCode, findInvitePreview } from "./repository";
import { endInvite } from "./service";

const UNKNOWN_CODE_MESSAGE = "That invite code wasn't found. Check it and try again.";

const GUESS_LIMIT: RateLimit = {
  name: "invite_guesses",
  maxCount: 20,
  windowMs: 10 * MINUTE_MS,
  message: "Too many unknown codes.",
};

type InviteAnswer = "joined" | "declined";

interface LockedInvite {
  trip: LockedTrip;
  invite: InviteRow;
  /** The recipient. */
  userId: string;
  membership: MembershipRow | undefined;
}

/** Returns the id of the code's trip. An unknown code counts against `GUESS_LIMIT`. */
function findTripIdByCode(
  context: AppContext,
  userId: string,
  code: string,
): Promise<string | undefined> {
  return limitFailures(context, GUESS_LIMIT, userId, async () =>
    isWellFormedInviteCode(code) ? (await findInviteByCode(context.db, code))?.tripId : undefined,
  );
}

async function lockInvite(
  { tx, lockTrip }: TripTransaction,
  userId: string,
  tripId: string,
  code: string,
): Promise<LockedInvite | undefined> {
  await lockAccount(tx, userId);
  const trip = await lockTrip(tripId);
  // Read again, because another user may have spent the code before the lock was granted.
  const invite = await findInviteByCode(tx, code);
  if (!trip || !invite) return undefined;
  return { trip, invite, userId, membership: await findPersonMembership(tx, tripId, userId) };
}

function assertInviteUsable({ invite, membership }: LockedInvite, nowMs: number): void {
  const status = getInviteStatus(invite, nowMs);
  if (status !== "active") throw createEndedInviteError(status);
  if (membership && invite.createdStamp < membership.removedStamp) {
    throw createEndedInviteError("revoked");
  }
}

async function markInvited({ trip, invite, userId, membership }: LockedInvite): Promise<void> {
  if (membership?.status === "invited" && membership.inviteId === invite.id) return;
  // Anyone can open a code that was posted in public, so the list of invited users is bounded.
  if ((await countMembers(trip.tx, trip.tripId, "invited")) >= COUNT_LIMITS.membersPerTrip) return;
  await saveMembership(trip, userId, { role: "member", status: "invited", inviteId: invite.id });
}

/** Lists the caller as invited, without spending the code. */
export async function openInvite(
  context: AppContext,
  { userId }: Caller,
  code: string,
): Promise<InvitePreview> {
  const tripId = await findTripIdByCode(context, userId, code);
  if (!tripId) throw createNotFoundError(UNKNOWN_CODE_MESSAGE);
  return runTripTransaction(context, tripId, async transaction => {
    const locked = await lockInvite(transaction, userId, tripId, code);
    const preview = await findInvitePreview(transaction.tx, tripId);
    if (!locked || !preview) throw createNotFoundError(UNKNOWN_CODE_MESSAGE);
    if (locked.membership?.status === "joined") return { ...preview, tripId };
    assertInviteUsable(locked, context.clock.now());
    await markInvited(locked);
    return preview;
  });
}

async function spendInvite(
  locked: LockedInvite,
  answer: InviteAnswer,
  nowMs: number,
): Promise<void> {
  const { trip, invite, userId, membership } = locked;
  const memberId = membership?.id ?? userId;
  assertInviteUsable(locked, nowMs);
  if (answer === "joined") {
    await assertBelowMemberLimit(trip);
    await assertBelowTripLimit(trip.tx, userId);
  }
  await saveMembership(trip, userId, {
    role: "member",
    status: answer,
    inviteId: invite.id,
    joinedAt: answer === "joined" ? toInstant(nowMs) : null,
  });
  await endInvite(trip, invite.id, { status: "used", usedBy: memberId });
  if (answer === "joined")
    await appendActivity(trip, memberId, { type: "member.joined", memberId });
}

/** A caller who has already joined spends nothing and stays joined, whatever the answer. */
export async function answerInvite(
  context: AppContext,
  caller: Caller,
  code: string,
  answer: InviteAnswer,
): Promise<Stamped<{ tripId: string }>> {
  const tripId = await findTripIdByCode(context, caller.userId, code);
  if (!tripId) throw createNotFoundError(UNKNOWN_CODE_MESSAGE);
  return runTripTransaction(context, tripId, async transaction => {
    const locked = await lockInvite(transaction, caller.userId, tripId, code);
    if (!locked) throw createNotFoundError(UNKNOWN_CODE_MESSAGE);
    const { isRepeat } = await registerRequest(context, transaction.tx, caller);
    if (!isRepeat && locked.membership?.status !== "joined") {
      await spendInvite(locked, answer, context.clock.now());
    }
    return { result: { tripId }, stamp: locked.trip.getLatestStamp() };
  });
}
