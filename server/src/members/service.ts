import type { ActivityAction } from "@trailmuster/contract/activity";
import { createIdConflictError } from "@trailmuster/contract/errors";
import { applyMemberPatch, createMemberNotFoundError } from "@trailmuster/contract/memberRules";
import {
  isGuest,
  type Member,
  type MemberPatch,
  type NewGuest,
} from "@trailmuster/contract/members";
import { appendActivity } from "../activity/repository";
import { findProfile } from "../profiles/repository";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { assertBelowGuestLimit, assertBelowMemberLimit } from "./admission";
import { insertGuest, refreshGuestIds } from "./guestRepository";
import { findMember, updateMembership } from "./repository";

/** Also loads a member who is not joined. */
export async function requireMember({ tx, tripId }: LockedTrip, memberId: string): Promise<Member> {
  const member = await findMember(tx, tripId, memberId);
  if (!member) throw createMemberNotFoundError();
  return member;
}

/** Adds a guest of the actor. */
export async function admitGuest(write: TripWrite, guest: NewGuest): Promise<void> {
  const hostId = write.actor.memberId;
  const existingMember = await findMember(write.tx, write.tripId, guest.id);
  if (existingMember?.hostId === hostId) return;
  if (existingMember || (await findProfile(write.tx, guest.id))) throw createIdConflictError();
  await assertBelowMemberLimit(write);
  await assertBelowGuestLimit(write);
  if (!(await insertGuest(write, hostId, guest))) throw createIdConflictError();
  await refreshGuestIds(write);
  await appendActivity(write, hostId, { type: "guest.added", memberId: guest.id, hostId });
}

/** A member's details are left out: they are erased on departure, and the activity is not. */
function listEditActions(before: Member, after: Member): ActivityAction[] {
  const actions: ActivityAction[] = [];
  const { id: memberId, hostId, rsvp, paysOwnWay } = after;
  if (rsvp !== before.rsvp) actions.push({ type: "member.rsvpChanged", memberId, hostId, rsvp });
  if (!isGuest(after)) return actions;
  const guest = { memberId, hostId: after.hostId };
  if (after.displayName !== before.displayName) actions.push({ type: "guest.renamed", ...guest });
  if (paysOwnWay !== before.paysOwnWay) {
    actions.push({ type: "guest.settlementChanged", ...guest, paysOwnWay });
  }
  return actions;
}

export async function saveMemberPatch(
  write: TripWrite,
  memberId: string,
  patch: MemberPatch,
): Promise<void> {
  const member = await requireMember(write, memberId);
  const editedMember = applyMemberPatch(write.actor, member, patch);
  const { displayName: guestName, ...fields } = patch;
  await updateMembership(write, memberId, { ...fields, guestName });
  for (const action of listEditActions(member, editedMember)) {
    await appendActivity(write, write.actor.memberId, action);
  }
}
