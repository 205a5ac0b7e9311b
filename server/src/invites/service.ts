import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import {
  createForbiddenError,
  createLimitError,
  createNotFoundError,
} from "@trailmuster/contract/errors";
import {
  canManageInvite,
  INVITE_VALIDITY_DAYS,
  type Invite,
  type NewInvite,
} from "@trailmuster/contract/invites";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { assertManagesGuest, createMemberNotFoundError } from "@trailmuster/contract/memberRules";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { findInvitees, updateMembership } from "../members/repository";
import { requireMember } from "../members/service";
import { requireTripAccess } from "../tripCore/access";
import type { TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip } from "../tripCore/writeTrip";
import { generateInviteCode } from "./codes";
import { revokeInvites } from "./ending";
import { createEndedInviteError } from "./errors";
import { type InviteRow, toInvite } from "./models";
import {
  countOpenInvites,
  findInvite,
  findInvites,
  findInvitesByIds,
  insertInvite,
} from "./repository";

type InviteFields = Pick<InviteRow, "id" | "label" | "guestId" | "recipientId">;

/** A guest's invite hands over their place and history, so only those who manage it get its code. */
export async function listInvites(
  { db, clock }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<Invite[]> {
  const { actor } = await requireTripAccess(db, tripId, caller.userId);
  const rows = await findInvites(db, tripId);
  return rows
    .filter(row => row.guestId === null || canManageInvite(actor, row))
    .map(row => toInvite(row, clock.now()));
}

export async function insertInviteWithUniqueCode(
  write: TripWrite,
  fields: InviteFields,
): Promise<InviteRow> {
  const stamp = write.takeStamp();
  const row: InviteRow = {
    ...fields,
    tripId: write.tripId,
    code: generateInviteCode(),
    createdBy: write.actor.memberId,
    firstCreatedBy: null,
    createdStamp: stamp,
    stamp,
    expiresAt: toInstant(write.nowMs + INVITE_VALIDITY_DAYS * DAY_MS),
    status: "active",
    usedBy: null,
  };
  while (!(await insertInvite(write.tx, row))) row.code = generateInviteCode();
  return row;
}

/** Call it after inserting: the refusal rolls the transaction back. */
export async function assertWithinOpenInviteLimit({ tx, tripId, nowMs }: TripWrite): Promise<void> {
  if ((await countOpenInvites(tx, tripId, toInstant(nowMs))) > COUNT_LIMITS.openInvitesPerTrip) {
    throw createLimitError(
      `A trip can have at most ${COUNT_LIMITS.openInvitesPerTrip} pending invites. Revoke some first.`,
    );
  }
}

/** `writeTrip` for a change that answers with the new invites `inviteIds`. */
function writeInvites(
  context: AppContext,
  caller: Caller,
  tripId: string,
  inviteIds: string[],
  insertRows: (write: TripWrite) => Promise<void>,
): Promise<Stamped<Invite[]>> {
  async function loadInvites({ tx, nowMs }: TripWrite, ids: string[]): Promise<Invite[]> {
    return (await findInvitesByIds(tx, tripId, ids)).map(row => toInvite(row, nowMs));
  }
  return writeTrip(context, caller, tripId, {
    recordIds: inviteIds,
    async apply(write) {
      await insertRows(write);
      await assertWithinOpenInviteLimit(write);
      return loadInvites(write, inviteIds);
    },
    replay: loadInvites,
  });
}

async function assertCanInviteGuest(write: TripWrite, guestId: string): Promise<void> {
  const guest = await requireMember(write, guestId);
  if (guest.status !== "joined") throw createMemberNotFoundError();
  assertManagesGuest(write.actor, guest);
}

/** Creates all of `newInvites`, or none. */
export function createInvites(
  context: AppContext,
  caller: Caller,
  tripId: string,
  newInvites: NewInvite[],
): Promise<Stamped<Invite[]>> {
  const invites = newInvites.map(invite => ({ ...invite, id: randomUUID(), recipientId: null }));
  const inviteIds = invites.map(invite => invite.id);
  return writeInvites(context, caller, tripId, inviteIds, async write => {
    for (const fields of invites) {
      if (fields.guestId !== null) await assertCanInviteGuest(write, fields.guestId);
      await insertInviteWithUniqueCode(write, fields);
    }
  });
}

async function requireManagedInvite(
  { tx, tripId, actor }: TripWrite,
  inviteId: string,
): Promise<InviteRow> {
  const invite = await findInvite(tx, tripId, inviteId);
  if (!invite) throw createNotFoundError("That invite couldn't be found.");
  if (!canManageInvite(actor, invite)) {
    throw createForbiddenError(
      "Only the organizer or the person who made this invite can revoke or replace it.",
    );
  }
  return invite;
}

/** Replaces an open, expired or declined invite. The person keeps their one row in the crew. */
export function resendInvite(
  context: AppContext,
  caller: Caller,
  tripId: string,
  inviteId: string,
): Promise<Stamped<Invite[]>> {
  const id = randomUUID();
  return writeInvites(context, caller, tripId, [id], async write => {
    const invite = await requireManagedInvite(write, inviteId);
    if (invite.status === "revoked") throw createEndedInviteError("revoked");
    const isUsed = invite.status === "used";
    const invitees = await findInvitees(
      write.tx,
      tripId,
      inviteId,
      isUsed ? "declined" : "invited",
    );
    if (isUsed && invitees.length === 0) throw createEndedInviteError("used");

    const { label, guestId } = invite;
    // Whoever declined an invitation is not shown it again, so its replacement is a plain code.
    const recipientId = isUsed ? null : invite.recipientId;
    await insertInviteWithUniqueCode(write, { id, label, guestId, recipientId });
    for (const invitee of invitees) {
      await updateMembership(write, invitee.id, { status: "invited", inviteId: id });
    }
    if (!isUsed) await revokeInvites(write, [invite]);
  });
}

export async function revokeInvite(write: TripWrite, inviteId: string): Promise<void> {
  const invite = await requireManagedInvite(write, inviteId);
  if (invite.status === "used") throw createEndedInviteError("used");
  if (invite.status === "active") await revokeInvites(write, [invite]);
}
