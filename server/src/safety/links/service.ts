import { randomBytes } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { ApiError, createNotFoundError } from "@trailmuster/contract/errors";
import { SAFETY_LINK_VALIDITY_DAYS, type SafetyLink } from "@trailmuster/contract/safety";
import type { Caller } from "../../core/caller";
import type { AppContext } from "../../core/context";
import { toInstant } from "../../database/columns";
import { announceAccountChange } from "../../profiles/accountChannel";
import { requireTrip, requireTripAccess } from "../../tripCore/access";
import type { TripRow } from "../../tripCore/models";
import type { LockedTrip, TripWrite } from "../../tripCore/tripTransaction";
import { type Stamped, writeTrip, writeTripWithoutResult } from "../../tripCore/writeTrip";
import {
  deleteLink,
  deleteTripLinks,
  findLinkedTrip,
  findLinkToken,
  insertLink,
} from "./repository";

export const SAFETY_PAGE_PATH = "/s";

const TOKEN_BYTES = 16;
const TOKEN_FORMAT = /^[0-9a-f]+$/;

/** The days are counted from the end of the trip's last day, in UTC. */
function areLinksExpired({ endDate }: Pick<TripRow, "endDate">, nowMs: number): boolean {
  return nowMs >= Date.parse(endDate) + (1 + SAFETY_LINK_VALIDITY_DAYS) * DAY_MS;
}

async function requireOwnLink(
  { settings }: AppContext,
  { tx, tripId, actor, nowMs }: Pick<TripWrite, "tx" | "tripId" | "actor" | "nowMs">,
): Promise<SafetyLink> {
  if (areLinksExpired(await requireTrip(tx, tripId), nowMs)) {
    const message = `Links to the page end ${SAFETY_LINK_VALIDITY_DAYS} days after the trip.`;
    throw new ApiError(410, "link_ended", message);
  }
  const token = await findLinkToken(tx, { tripId, memberId: actor.memberId });
  if (!token) throw createNotFoundError("Your link to this trip's page is off.");
  return { url: `${settings.PUBLIC_URL}${SAFETY_PAGE_PATH}/${token}` };
}

export async function getOwnLink(
  context: AppContext,
  caller: Caller,
  tripId: string,
): Promise<SafetyLink> {
  const { db, clock } = context;
  const { actor } = await requireTripAccess(db, tripId, caller.userId);
  return requireOwnLink(context, { tx: db, tripId, actor, nowMs: clock.now() });
}

/** A link that exists is kept, because someone at home may be relying on it. */
export function putOwnLink(
  context: AppContext,
  caller: Caller,
  tripId: string,
): Promise<Stamped<SafetyLink>> {
  return writeTrip(context, caller, tripId, {
    async apply(write) {
      const { memberId } = write.actor;
      const token = randomBytes(TOKEN_BYTES).toString("hex");
      await insertLink(write.tx, { tripId, memberId, token, createdAt: toInstant(write.nowMs) });
      await announceAccountChange(write.tx, [caller.userId]);
      return requireOwnLink(context, write);
    },
    replay: write => requireOwnLink(context, write),
  });
}

export function revokeOwnLink(
  context: AppContext,
  caller: Caller,
  tripId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async ({ tx, actor }) => {
    await deleteLink(tx, { tripId, memberId: actor.memberId });
    await announceAccountChange(tx, [caller.userId]);
  });
}

/** A link that has ended and one that never existed get the same error. */
export async function requireLinkedTrip(
  { db, clock }: AppContext,
  token: string,
): Promise<TripRow> {
  const trip = TOKEN_FORMAT.test(token) ? await findLinkedTrip(db, token) : undefined;
  if (!trip || areLinksExpired(trip, clock.now())) {
    throw createNotFoundError(
      "This link was turned off, has ended or is incomplete. Ask someone on the trip for a new one.",
    );
  }
  return trip;
}

/** Call it when a trip's end date changes, so that new dates revive no expired link. */
export async function deleteLinksIfExpired(trip: LockedTrip, previous: TripRow): Promise<void> {
  if (areLinksExpired(previous, trip.nowMs)) await deleteTripLinks(trip.tx, trip.tripId);
}
