import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { createForbiddenError } from "@trailmuster/contract/errors";
import type { EarlierCrew, Invitation } from "@trailmuster/contract/invitations";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { consumeLimit, type RateLimit } from "../core/rateLimit";
import { toInstant } from "../database/columns";
import { registerRequest } from "../idempotency/service";
import { assertWithinOpenInviteLimit, insertInviteWithUniqueCode } from "../invites/service";
import { loadTripPreview } from "../invites/tripPreview";
import { saveMembership } from "../members/repository";
import { type ComposedNotice, storeNotices } from "../notices/service";
import { announceAccountChange } from "../profiles/accountChannel";
import { buildAccessError, requireTrip, requireTripAccess } from "../tripCore/access";
import { runTripTransaction, type TripWrite } from "../tripCore/tripTransaction";
import type { Stamped } from "../tripCore/writeTrip";
import {
  findBlockerIds,
  findIneligibleUserIds,
  findOpenInvitations,
  findRecentCompanions,
  lockCompanionIds,
} from "./repository";

const MAX_EARLIER_TRIP_COUNT = 20;
const MAX_LISTED_INVITATION_COUNT = 10;

const SENDER_LIMIT: RateLimit = {
  name: "crew_invitations",
  maxCount: COUNT_LIMITS.crewInvitationsPerDay,
  windowMs: DAY_MS,
  message: `You can invite at most ${COUNT_LIMITS.crewInvitationsPerDay} people from earlier trips in a day.`,
};

export async function listEarlierCrews(
  { db }: AppContext,
  { userId }: Caller,
  tripId: string,
): Promise<EarlierCrew[]> {
  await requireTripAccess(db, tripId, userId);
  const ineligibleIds = await findIneligibleUserIds(db, tripId);
  const companions = await findRecentCompanions(
    db,
    { userId, excludedTripId: tripId },
    MAX_EARLIER_TRIP_COUNT,
  );
  const crewsByTripId = new Map<string, EarlierCrew>();
  for (const { tripId, tripName, ...person } of companions) {
    if (ineligibleIds.has(person.userId)) continue;
    const crew = crewsByTripId.get(tripId) ?? { tripId, tripName, people: [] };
    crew.people.push(person);
    crewsByTripId.set(tripId, crew);
  }
  return [...crewsByTripId.values()];
}

async function createInvitations(write: TripWrite, recipientIds: string[]): Promise<void> {
  const { name: tripName } = await requireTrip(write.tx, write.tripId);
  const notices: ComposedNotice[] = [];
  for (const recipientId of recipientIds) {
    const inviteId = randomUUID();
    const { code } = await insertInviteWithUniqueCode(write, {
      id: inviteId,
      label: "",
      guestId: null,
      recipientId,
    });
    await saveMembership(write, recipientId, { role: "member", status: "invited", inviteId });
    notices.push({
      userId: recipientId,
      kind: "invitation",
      // Revoking and inviting again sends no second mail.
      key: `invitation/${write.tripId}`,
      title: `You are invited to ${tripName}`,
      lines: ["Someone from one of your earlier trips wants you along."],
      path: `/join/${code}`,
    });
  }
  await assertWithinOpenInviteLimit(write);
  await storeNotices(write, notices);
  await announceAccountChange(write.tx, recipientIds);
}

/** Skips whoever the crew already lists, was removed or blocks the caller. The answer tells none of it. */
export async function sendInvitations(
  context: AppContext,
  caller: Caller,
  tripId: string,
  userIds: string[],
): Promise<Stamped<undefined>> {
  const { userId } = caller;
  await requireTripAccess(context.db, tripId, userId);
  // Counting only the new people lets a request whose reply was lost be repeated at the limit.
  const listedIds = await findIneligibleUserIds(context.db, tripId);
  const newIds = [...new Set(userIds)].filter(id => !listedIds.has(id));
  if (newIds.length > 0) await consumeLimit(context, SENDER_LIMIT, userId, newIds.length);

  // Not `writeTrip`, because accounts are locked before the trip.
  return runTripTransaction(context, tripId, async ({ tx, lockTripAsMember }) => {
    const companionIds = await lockCompanionIds(tx, { userId, excludedTripId: tripId }, newIds);
    const write = await lockTripAsMember(tripId, userId);
    if (!write) throw await buildAccessError(tx, tripId);
    const { isRepeat } = await registerRequest(context, tx, caller);
    if (!isRepeat) {
      if (companionIds.length < newIds.length) {
        throw createForbiddenError(
          "Someone you chose is no longer on a trip with you, so nobody was invited.",
        );
      }
      const blockerIds = await findBlockerIds(tx, newIds, userId);
      const ineligibleIds = await findIneligibleUserIds(tx, tripId);
      const recipientIds = newIds.filter(id => !blockerIds.has(id) && !ineligibleIds.has(id));
      await createInvitations(write, recipientIds);
    }
    return { result: undefined, stamp: write.getLatestStamp() };
  });
}

export async function listInvitations(
  { db, clock }: AppContext,
  { userId }: Caller,
): Promise<Invitation[]> {
  const filter = { userId, now: toInstant(clock.now()), maxCount: MAX_LISTED_INVITATION_COUNT };
  const invitations: Invitation[] = [];
  for (const { tripId, ...invitation } of await findOpenInvitations(db, filter)) {
    invitations.push({ ...invitation, ...(await loadTripPreview(db, tripId)) });
  }
  return invitations;
}
