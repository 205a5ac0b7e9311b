import { DAY_MS } from "@trailmuster/contract/durations";
import {
  getInviteStatus,
  INVITE_VALIDITY_DAYS,
  type InviteSummary,
} from "@trailmuster/contract/invites";
import type { Member } from "@trailmuster/contract/members";
import { getJoinedMembers } from "@/core/members";

export type CrewStatus = "organizer" | "joined" | "invited" | "declined";

export interface CrewRow {
  key: string;
  name: string;
  status: CrewStatus;
  /** Null for a named invite that nobody has opened. */
  member: Member | null;
}

function buildMemberRow(member: Member, status: CrewStatus): CrewRow {
  return { key: member.id, name: member.displayName, status, member };
}

/** Invites with the same name are for one person, who was sent another code. */
function haveSameRecipient(first: InviteSummary, second: InviteSummary): boolean {
  if (first.id === second.id) return true;
  return first.label !== "" && first.label.toLowerCase() === second.label.toLowerCase();
}

function isCreatedAfterJoining(invite: InviteSummary, member: Member): boolean {
  if (member.status !== "joined" || member.joinedAt === null) return false;
  const createdAtMs = Date.parse(invite.expiresAt) - INVITE_VALIDITY_DAYS * DAY_MS;
  return createdAtMs > Date.parse(member.joinedAt);
}

/** Lists each person once: those who joined, then the invited, then those who declined. */
export function buildCrewList(
  members: readonly Member[],
  invites: readonly InviteSummary[],
  nowMs: number,
): CrewRow[] {
  const invitesById = new Map(invites.map(invite => [invite.id, invite]));
  const activeInvites = invites.filter(invite => getInviteStatus(invite, nowMs) === "active");

  function isInviteFor(invite: InviteSummary, member: Member): boolean {
    const openedInvite = member.inviteId && invitesById.get(member.inviteId);
    if (!openedInvite) return false;
    return haveSameRecipient(invite, openedInvite) && !isCreatedAfterJoining(invite, member);
  }

  const joinedMembers = getJoinedMembers(members);
  const invitedMembers = members
    .filter(member => member.status === "invited" || member.status === "declined")
    .filter(member => activeInvites.some(invite => isInviteFor(invite, member)));
  const declinedMembers = members.filter(
    member => member.status === "declined" && !invitedMembers.includes(member),
  );
  const knownRecipients = [...joinedMembers, ...invitedMembers];
  const unopenedInvites = activeInvites
    .filter(invite => invite.label !== "")
    .filter(invite => !knownRecipients.some(member => isInviteFor(invite, member)))
    .filter((invite, _, all) => invite === all.find(other => haveSameRecipient(invite, other)));

  return [
    ...joinedMembers.map(member =>
      buildMemberRow(member, member.role === "organizer" ? "organizer" : "joined"),
    ),
    ...invitedMembers.map(member => buildMemberRow(member, "invited")),
    ...unopenedInvites.map(
      ({ id, label }): CrewRow => ({ key: id, name: label, status: "invited", member: null }),
    ),
    ...declinedMembers.map(member => buildMemberRow(member, "declined")),
  ];
}
