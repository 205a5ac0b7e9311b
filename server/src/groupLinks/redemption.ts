// What the holder of a group link does with it: see the trip, and join.
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { ApiError, createForbiddenError, createNotFoundError } from "@trailmuster/contract/errors";
import { type JoinPreview, parseGroupLinkToken } from "@trailmuster/contract/groupLinks";
import { findNamesakeGuest } from "@trailmuster/contract/memberRules";
import type { Rsvp } from "@trailmuster/contract/members";
import type { TripPreview } from "@trailmuster/contract/tripPreview";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { limitFailures, type RateLimit } from "../core/rateLimit";
import { registerRequest } from "../idempotency/service";
import { admitUser } from "../invites/admission";
import { loadTripPreview } from "../invites/tripPreview";
import { findCurrentMembers, findPersonMembership } from "../members/repository";
import { saveMemberPatch } from "../members/service";
import { findProfile } from "../profiles/repository";
import { lockAccount } from "../profiles/writeAccount";
import type { MembershipRow } from "../tripCore/models";
import { runTripTransaction } from "../tripCore/tripTransaction";
import type { Stamped } from "../tripCore/writeTrip";
import type { GroupLinkRow } from "./models";
import { findLinkByToken } from "./repository";

const GUESS_LIMIT: RateLimit = {
  name: "link_guesses",
  maxCount: 20,
  windowMs: 10 * MINUTE_MS,
  message: "Too many unknown links.",
};

type ActiveLink = GroupLinkRow & { tripId: string };

function createEndedLinkError(message: string): ApiError {
  return new ApiError(410, "link_ended", message);
}

function createDeletedTripError(): ApiError {
  return createEndedLinkError("This trip was deleted.");
}

function requireActiveLink(link: GroupLinkRow | undefined, nowMs: number): ActiveLink {
  if (!link) throw createNotFoundError("That link wasn't found. Check that you have all of it.");
  if (link.tripId === null) throw createDeletedTripError();
  if (link.isRevoked) {
    throw createEndedLinkError("This link was turned off. Ask someone on the trip for a new one.");
  }
  if (Date.parse(link.expiresAt) <= nowMs) {
    throw createEndedLinkError("This link has expired. Ask someone on the trip for a new one.");
  }
  return { ...link, tripId: link.tripId };
}

/** An unknown `tokenText` counts against `guesser`: a network, or a user id. */
async function loadActiveLink(
  context: AppContext,
  guesser: string,
  tokenText: string,
): Promise<ActiveLink> {
  const token = parseGroupLinkToken(tokenText);
  const link = await limitFailures(context, GUESS_LIMIT, guesser, async () =>
    token === undefined ? undefined : findLinkByToken(context.db, token),
  );
  return requireActiveLink(link, context.clock.now());
}

function assertNotRemoved(membership: MembershipRow | undefined): void {
  if (membership && membership.status !== "joined" && membership.removedStamp > 0) {
    throw createForbiddenError(
      "The organizer removed you from this trip, so you'd need an invite of your own to come back.",
    );
  }
}

export async function previewLink(
  context: AppContext,
  network: string,
  tokenText: string,
): Promise<{ token: string; preview: TripPreview }> {
  const { token, tripId } = await loadActiveLink(context, network, tokenText);
  return { token, preview: await loadTripPreview(context.db, tripId) };
}

/** Changes nothing. It names a host only to someone who could take over that host's guest. */
export async function previewJoining(
  context: AppContext,
  { userId }: Caller,
  tokenText: string,
): Promise<JoinPreview> {
  const { db } = context;
  const { tripId } = await loadActiveLink(context, userId, tokenText);
  const preview = await loadTripPreview(db, tripId);
  const membership = await findPersonMembership(db, tripId, userId);
  if (membership?.status === "joined") return { ...preview, tripId };
  assertNotRemoved(membership);
  if (membership?.hasDeparted) return preview;

  const members = await findCurrentMembers(db, tripId);
  const profile = await findProfile(db, userId);
  const guest = profile && findNamesakeGuest(members, profile.displayName);
  const host = members.find(({ id }) => id === guest?.hostId);
  return { ...preview, guestHostName: host?.displayName };
}

/** For a caller who has already joined, it changes only their `rsvp`. */
export async function joinByLink(
  context: AppContext,
  caller: Caller,
  tokenText: string,
  rsvp: Rsvp,
): Promise<Stamped<{ tripId: string }>> {
  const { token, tripId } = await loadActiveLink(context, caller.userId, tokenText);
  return runTripTransaction(context, tripId, async ({ tx, lockTrip }) => {
    const profile = await lockAccount(tx, caller.userId);
    const trip = await lockTrip(tripId);
    if (!trip) throw createDeletedTripError();
    const { isRepeat } = await registerRequest(context, tx, caller);
    if (!isRepeat) {
      // Read again, because the organizer may have ended the link before the lock was granted.
      requireActiveLink(await findLinkByToken(tx, token), trip.nowMs);
      const membership = await findPersonMembership(tx, tripId, profile.id);
      assertNotRemoved(membership);
      if (membership?.status !== "joined") {
        await admitUser({ trip, profile, membership }, { rsvp, invite: null });
      } else if (membership.rsvp !== rsvp) {
        const actor = { ...membership, memberId: membership.id };
        await saveMemberPatch({ ...trip, actor }, membership.id, { rsvp });
      }
    }
    return { result: { tripId }, stamp: trip.getLatestStamp() };
  });
}
