import type { CostRuleContext } from "@trailmuster/contract/costRules";
import { type Cost, compareCosts } from "@trailmuster/contract/costs";
import type { Party } from "@trailmuster/contract/ledger";
import { getSettlingMemberId, isGuest, type Member } from "@trailmuster/contract/members";
import type { Trip } from "@trailmuster/contract/trips";
import { createNameGetter, getMemberNames, listHostsWithGuests } from "@/core/members";
import type { TripView } from "@/sync/views";

/** What the parts of the cost screens share. */
export interface CostScope extends CostRuleContext {
  trip: Trip;
  names: ReadonlyMap<string, string>;
  /** The user and the guests who settle through them. */
  ownParty: Party;
  /** Returns "you" for the user. */
  getName(memberId: string): string;
}

export function buildCostScope({
  trip,
  actor,
  members,
}: Pick<TripView, "trip" | "actor" | "members">): CostScope {
  const { memberId } = actor;
  const names = getMemberNames(members);
  const guests = members.filter(
    member => isGuest(member) && getSettlingMemberId(member) === memberId,
  );
  return {
    trip,
    actor,
    members,
    names,
    ownParty: { memberId, guestIds: guests.map(guest => guest.id) },
    getName: createNameGetter(members, memberId),
  };
}

/** Returns the joined members, each guest after their host, then those of `keptIds` who have left. */
export function listFormMembers(members: readonly Member[], keptIds: readonly string[]): Member[] {
  const departedMembers = members.filter(
    ({ id, status }) => status !== "joined" && keptIds.includes(id),
  );
  return [...listHostsWithGuests(members), ...departedMembers];
}

export function listCostsNewestFirst({
  expenses,
  payments,
}: Pick<TripView, "expenses" | "payments">): Cost[] {
  return [...expenses, ...payments].sort(compareCosts).reverse();
}
