import type { Member } from "@trailmuster/contract/members";
import { formatMemberList } from "@/core/nameList";
import type { TripView } from "@/sync/views";

/** Returns the members with `memberIds`, in that order. */
export function findMembers(members: readonly Member[], memberIds: readonly string[]): Member[] {
  return memberIds.flatMap(memberId => members.find(({ id }) => id === memberId) ?? []);
}

/** "You and Gus", to start a line. The reader comes first. */
export function formatCrew(
  people: readonly Member[],
  view: Pick<TripView, "members" | "actor">,
): string {
  const isReader = ({ id }: Member): boolean => id === view.actor.memberId;
  const sorted = [...people].sort((a, b) => Number(isReader(b)) - Number(isReader(a)));
  const text = formatMemberList(sorted, view);
  return people.some(isReader) ? text.replace("you", "You") : text;
}
