// What the crew does with a trip's link. `redemption.ts` has what its holders do.
import { randomBytes, randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { createNotFoundError } from "@trailmuster/contract/errors";
import {
  GROUP_LINK_TOKEN_BYTES,
  GROUP_LINK_VALIDITY_DAYS,
  type GroupLink,
} from "@trailmuster/contract/groupLinks";
import { lt } from "drizzle-orm";
import { appendActivity } from "../activity/repository";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { deleteInBatches } from "../database/deleteInBatches";
import { ENDED_INVITE_RETENTION_MS } from "../invites/deletedTrips";
import { assertOrganizer, requireTripAccess } from "../tripCore/access";
import type { TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip } from "../tripCore/writeTrip";
import { type GroupLinkRow, groupLinks } from "./models";
import { findActiveLink, findLinkById, insertLink, revokeActiveLink } from "./repository";

const ORGANIZER_ONLY_MESSAGE = "Only the organizer can change the group link.";

function requireGroupLink({ settings }: AppContext, row: GroupLinkRow | undefined): GroupLink {
  if (!row) throw createNotFoundError("This trip's group link is off.");
  const { token, expiresAt } = row;
  return { token, url: `${settings.PUBLIC_URL}/g/${token}`, expiresAt };
}

export async function getGroupLink(
  context: AppContext,
  caller: Caller,
  tripId: string,
): Promise<GroupLink> {
  const { db, clock } = context;
  await requireTripAccess(db, tripId, caller.userId);
  return requireGroupLink(context, await findActiveLink(db, tripId, toInstant(clock.now())));
}

async function createLink(write: TripWrite, id: string): Promise<GroupLinkRow> {
  const { tx, tripId, actor, nowMs } = write;
  const change = (await revokeActiveLink(tx, tripId, toInstant(nowMs))) ? "replaced" : "created";
  const token = randomBytes(GROUP_LINK_TOKEN_BYTES).toString("hex");
  const expiresAt = toInstant(nowMs + GROUP_LINK_VALIDITY_DAYS * DAY_MS);
  const row = { id, token, tripId, expiresAt, isRevoked: false };
  await insertLink(tx, row);
  await appendActivity(write, actor.memberId, { type: "groupLink.changed", change });
  return row;
}

export function putGroupLink(
  context: AppContext,
  caller: Caller,
  tripId: string,
): Promise<Stamped<GroupLink>> {
  const id = randomUUID();
  return writeTrip(context, caller, tripId, {
    recordIds: [id],
    async apply(write) {
      assertOrganizer(write.actor, ORGANIZER_ONLY_MESSAGE);
      return requireGroupLink(context, await createLink(write, id));
    },
    replay: async ({ tx }, [firstId = id]) =>
      requireGroupLink(context, await findLinkById(tx, firstId)),
  });
}

/** A link that is off stays off. */
export async function replaceActiveLink(write: TripWrite): Promise<void> {
  if (await findActiveLink(write.tx, write.tripId, toInstant(write.nowMs))) {
    await createLink(write, randomUUID());
  }
}

export async function revokeGroupLink(write: TripWrite): Promise<void> {
  const { tx, actor } = write;
  assertOrganizer(actor, ORGANIZER_ONLY_MESSAGE);
  if (await revokeActiveLink(tx, write.tripId, toInstant(write.nowMs))) {
    await appendActivity(write, actor.memberId, { type: "groupLink.changed", change: "revoked" });
  }
}

export function deleteOldGroupLinks({ db, clock }: AppContext): Promise<void> {
  const cutoff = toInstant(clock.now() - ENDED_INVITE_RETENTION_MS);
  return deleteInBatches(db, groupLinks, lt(groupLinks.expiresAt, cutoff));
}
