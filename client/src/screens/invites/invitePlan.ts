import { canManageInvite, type InviteSummary } from "@trailmuster/contract/invites";
import { type Actor, normalizeName } from "@trailmuster/contract/members";
import type { CrewRow } from "../crew/crewList";

export interface InvitePlan {
  /** The typed names that already have an invite, which sending again would replace. */
  repeats: { name: string; invite: InviteSummary }[];
  newNames: string[];
}

/** Matches each invite that `actor` can replace to at most one of `names`. */
export function planInvites(
  names: string[],
  crewRows: readonly CrewRow[],
  actor: Actor,
): InvitePlan {
  const plan: InvitePlan = { repeats: [], newNames: [] };

  function isRepeatOf(name: string, { invite, member }: CrewRow): boolean {
    if (!invite || invite.guestId !== null || !canManageInvite(actor, invite)) return false;
    if (plan.repeats.some(repeat => repeat.invite === invite)) return false;
    return [invite.label, member?.displayName ?? ""]
      .map(normalizeName)
      .includes(normalizeName(name));
  }

  for (const name of names) {
    const invite = crewRows.find(row => isRepeatOf(name, row))?.invite;
    if (invite) plan.repeats.push({ name, invite });
    else plan.newNames.push(name);
  }
  return plan;
}
