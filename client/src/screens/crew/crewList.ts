import { getInviteStatus, type InviteSummary } from "@trailmuster/contract/invites";
import {
  DELETED_ACCOUNT_NAME,
  getGoingMembers,
  isGuest,
  type Member,
} from "@trailmuster/contract/members";
import { formatHeadcount } from "@trailmuster/contract/tripPreview";
import { joinDetails } from "@/core/joinDetails";
import {
  createNameAllocator,
  getJoinedMembers,
  getMemberNames,
  listHostsWithGuests,
} from "@/core/members";

export type CrewStatus =
  "organizer" | "joined" | "maybe" | "invited" | "expired" | "declined" | "left";

export interface CrewRow {
  key: string;
  /** No other row has it. */
  name: string;
  status: CrewStatus;
  /** Such as "Guest of Sam · Invite sent". It may be empty. */
  subtitle: string;
  /** Null for a named invite that nobody has opened. */
  member: Member | null;
  /** The invite that awaits this person's answer, or that they declined. */
  invite: InviteSummary | null;
}

const OUTSIDER_ORDER: CrewStatus[] = ["invited", "expired", "declined", "left"];

const GUEST_INVITE_NOTES: Record<InviteSummary["status"], string> = {
  active: "Invite sent",
  expired: "Invite expired",
  used: "Invite declined",
  revoked: "",
};

/** "8 going, 2 maybe". */
export function formatCrewHeadcount(members: readonly Member[]): string {
  const goingCount = getGoingMembers(members).length;
  return formatHeadcount({ goingCount, maybeCount: getJoinedMembers(members).length - goingCount });
}

/** True for someone who left by choice and could still come back by the group link. */
function canReturn(member: Member): boolean {
  const hasAccount = member.userId !== null && member.displayName !== DELETED_ACCOUNT_NAME;
  return member.hasDeparted && hasAccount && !member.isRemoved;
}

/**
 * Lists each person once, by status, with guests after their host. An invite is tied to a person
 * only by its id, because two people can share a name.
 */
export function buildCrewList(
  members: readonly Member[],
  invites: readonly InviteSummary[],
  nowMs: number,
): CrewRow[] {
  const names = getMemberNames(members);
  const invitesById = new Map(invites.map(invite => [invite.id, invite]));

  function getWaitingStatus(invite: InviteSummary): CrewStatus {
    return getInviteStatus(invite, nowMs) === "active" ? "invited" : "expired";
  }

  function buildRow(member: Member, status: CrewStatus, invite: InviteSummary | null): CrewRow {
    const name = names.get(member.id) ?? member.displayName;
    return { key: member.id, name, status, subtitle: "", member, invite };
  }

  function buildJoinedRow(member: Member): CrewRow {
    const invite = isGuest(member)
      ? invites
          .filter(({ guestId, status }) => guestId === member.id && status !== "revoked")
          .at(-1)
      : undefined;
    const isOrganizer = member.role === "organizer";
    const status = member.rsvp === "maybe" ? "maybe" : "joined";
    const notes = [
      isOrganizer && status === "maybe" && "Maybe",
      isGuest(member) && `Guest of ${names.get(member.hostId)}`,
      invite && GUEST_INVITE_NOTES[getInviteStatus(invite, nowMs)],
    ];
    const row = buildRow(member, isOrganizer ? "organizer" : status, invite ?? null);
    return { ...row, subtitle: joinDetails(notes) };
  }

  function buildOutsiderRows(member: Member): CrewRow[] {
    const invite = invitesById.get(member.inviteId ?? "") ?? null;
    if (member.status === "invited" && invite)
      return [buildRow(member, getWaitingStatus(invite), invite)];
    if (member.status === "declined") return [buildRow(member, "declined", invite)];
    return member.status === "left" && canReturn(member) ? [buildRow(member, "left", null)] : [];
  }

  const joinedRows = listHostsWithGuests(members).map(buildJoinedRow);
  const outsiderRows = members.flatMap(buildOutsiderRows);
  const allocateName = createNameAllocator([...joinedRows, ...outsiderRows].map(row => row.name));
  const unopenedRows = invites
    .filter(({ status, label, guestId }) => status === "active" && label !== "" && guestId === null)
    .filter(invite => !outsiderRows.some(row => row.invite === invite))
    .map((invite): CrewRow => {
      const status = getWaitingStatus(invite);
      return {
        key: invite.id,
        name: allocateName(invite.label),
        status,
        subtitle: "",
        member: null,
        invite,
      };
    });

  const sortedRows = [...outsiderRows, ...unopenedRows].sort(
    (first, second) => OUTSIDER_ORDER.indexOf(first.status) - OUTSIDER_ORDER.indexOf(second.status),
  );
  return [...joinedRows, ...sortedRows];
}
