import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import {
  createForbiddenError,
  createLimitError,
  createNotFoundError,
} from "@trailmuster/contract/errors";
import { INVITE_VALIDITY_DAYS, type Invite } from "@trailmuster/contract/invites";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { findInvitees, findMember, updateMembership } from "../members/repository";
import { requireTripAccess } from "../tripCore/access";
import type { MembershipRow } from "../tripCore/models";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip, writeTripWithoutResult } from "../tripCore/writeTrip";
import { generateInviteCode } from "./codes";
import { createEndedInviteError } from "./errors";
import { type InviteRow, toInvite } from "./models";
import {
  countOpenInvites,
  findInvites,
  findInvitesByIds,
  findInvitesNaming,
  findUnusedInvitesCreatedBy,
  insertInvite,
  updateInvite,
} from "./repository";

const REVOKED_FIELDS = { status: "revoked", label: "" } as const;

export async function listInvites(
  { db, clock }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<Invite[]> {
  await requireTripAccess(db, tripId, caller.userId);
  const rows = await findInvites(db, tripId);
  return rows.map(row => toInvite(row, clock.now()));
}

async function insertInviteWithUniqueCode(
  write: TripWrite,
  fields: Pick<InviteRow, "id" | "label" | "expiresAt">,
): Promise<InviteRow> {
  const stamp = write.takeStamp();
  const row: InviteRow = {
    ...fields,
    tripId: write.tripId,
    code: generateInviteCode(),
    createdBy: write.actor.memberId,
    createdStamp: stamp,
    stamp,
    status: "active",
    usedBy: null,
    guestId: null,
    recipientId: null,
    firstCreatedBy: null,
  };
  while (!(await insertInvite(write.tx, row))) row.code = generateInviteCode();
  return row;
}

/** Creates one invite for each of `labels`, or none. */
export function createInvites(
  context: AppContext,
  caller: Caller,
  tripId: string,
  labels: string[],
): Promise<Stamped<Invite[]>> {
  const nowMs = context.clock.now();
  const expiresAt = toInstant(nowMs + INVITE_VALIDITY_DAYS * DAY_MS);
  const newInvites = labels.map(label => ({ id: randomUUID(), label, expiresAt }));
  return writeTrip(context, caller, tripId, {
    recordIds: newInvites.map(invite => invite.id),
    async apply(write) {
      const openCount = await countOpenInvites(write.tx, tripId, toInstant(nowMs));
      if (openCount + labels.length > COUNT_LIMITS.openInvitesPerTrip) {
        throw createLimitError(
          `A trip can have at most ${COUNT_LIMITS.openInvitesPerTrip} open invites. Revoke some first.`,
        );
      }
      const rows: InviteRow[] = [];
      for (const fields of newInvites) rows.push(await insertInviteWithUniqueCode(write, fields));
      return rows.map(row => toInvite(row, nowMs));
    },
    async replay({ tx }, inviteIds) {
      const rows = await findInvitesByIds(tx, tripId, inviteIds);
      return rows.map(row => toInvite(row, nowMs));
    },
  });
}

/** Spends or revokes an invite. Users who only opened it are no longer listed as invited. */
export async function endInvite(
  trip: LockedTrip,
  inviteId: string,
  fields: { status: "used"; usedBy: string } | typeof REVOKED_FIELDS,
): Promise<void> {
  await updateInvite(trip, inviteId, fields);
  for (const invitee of await findInvitees(trip.tx, trip.tripId, inviteId)) {
    await updateMembership(trip, invitee.id, { status: "left" });
  }
}

export function revokeInvite(
  context: AppContext,
  caller: Caller,
  tripId: string,
  inviteId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    const [invite] = await findInvitesByIds(write.tx, tripId, [inviteId]);
    if (!invite) throw createNotFoundError("That invite couldn't be found.");
    if (!isOwnerOrOrganizer(write.actor, invite.createdBy)) {
      throw createForbiddenError(
        "Only the organizer or the person who made this invite can revoke it.",
      );
    }
    if (invite.status === "used") throw createEndedInviteError("used");
    if (invite.status === "active") await endInvite(write, inviteId, REVOKED_FIELDS);
  });
}

export async function revokeInvitesCreatedBy(trip: LockedTrip, memberId: string): Promise<void> {
  for (const invite of await findUnusedInvitesCreatedBy(trip.tx, trip.tripId, memberId)) {
    await endInvite(trip, invite.id, REVOKED_FIELDS);
  }
}

export async function eraseInviteLabels(trip: LockedTrip, { id }: MembershipRow): Promise<void> {
  const member = await findMember(trip.tx, trip.tripId, id);
  for (const invite of member ? await findInvitesNaming(trip.tx, member) : []) {
    await updateInvite(trip, invite.id, { label: "" });
  }
}
