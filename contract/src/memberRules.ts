// State transitions of a member. The server persists their result and the device displays it
// optimistically. Each throws an ApiError when the transition is not allowed.
import { type ApiError, createForbiddenError, createNotFoundError } from "./errors";
import {
  type Actor,
  canActFor,
  EMPTY_MEMBER_DETAILS,
  isGuest,
  MEMBER_DETAIL_FIELDS,
  type Member,
  type MemberPatch,
  memberSchema,
  type NewGuest,
  normalizeName,
} from "./members";

/** What ends with a membership. */
export const DEPARTED_FIELDS = { status: "left", joinedAt: null, ...EMPTY_MEMBER_DETAILS } as const;

export function createMemberNotFoundError(): ApiError {
  return createNotFoundError("That person isn't a member of this trip.");
}

export function buildGuest(
  fields: NewGuest & { tripId: string; hostId: string; joinedAt: string },
): Member {
  return memberSchema.parse({
    ...fields,
    userId: null,
    role: "member",
    status: "joined",
    inviteId: null,
    avatarUrl: null,
  });
}

/** Guards what only a guest's host or the organizer does: renaming, inviting and removing them. */
export function assertManagesGuest(actor: Actor, member: Member): void {
  if (!isGuest(member)) {
    throw createForbiddenError(`${member.displayName} has an account, and isn't a guest.`);
  }
  if (actor.role !== "organizer" && member.hostId !== actor.memberId) {
    throw createForbiddenError(
      `Only the organizer or the person who brings ${member.displayName} can do that.`,
    );
  }
}

export function applyMemberPatch(actor: Actor, member: Member, patch: MemberPatch): Member {
  if (member.status !== "joined") throw createMemberNotFoundError();
  const editsGuestFields = patch.displayName !== undefined || patch.paysOwnWay !== undefined;
  if (isGuest(member) || editsGuestFields) assertManagesGuest(actor, member);
  if (!canActFor(actor, member.id)) {
    throw createForbiddenError(`Only ${member.displayName} can change that.`);
  }

  const isAnotherHostsGuest = isGuest(member) && member.hostId !== actor.memberId;
  if (isAnotherHostsGuest && MEMBER_DETAIL_FIELDS.some(field => patch[field] !== undefined)) {
    throw createForbiddenError(
      `Only the person who brings ${member.displayName} can change their details.`,
    );
  }
  // Clearing `paysOwnWay` adds the guest's balance to the host's, so it needs the host's consent.
  if (isAnotherHostsGuest && member.paysOwnWay && patch.paysOwnWay === false) {
    throw createForbiddenError(
      `Only the person who brings ${member.displayName} can take on their costs.`,
    );
  }
  return { ...member, ...patch };
}

/** Returns a joined guest who may be the person called `displayName`: "Sam" matches "Sam Lee". */
export function findNamesakeGuest(
  members: readonly Member[],
  displayName: string,
): Member | undefined {
  const name = `${normalizeName(displayName)} `;
  return members.find(member => {
    const guestName = `${normalizeName(member.displayName)} `;
    const hasMatchingName = name.startsWith(guestName) || guestName.startsWith(name);
    return member.status === "joined" && isGuest(member) && hasMatchingName;
  });
}
