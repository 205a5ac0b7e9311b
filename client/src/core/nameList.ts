import type { Actor, Member } from "@trailmuster/contract/members";
import { joinTerms } from "@trailmuster/contract/text";
import { getMemberNames } from "./members";

const MAX_NAME_COUNT = 4;

/** "Ben", "Ben and Cass", or "Ben, Cass, Gus and 2 others". */
export function formatNameList(names: readonly string[]): string {
  const shownCount = MAX_NAME_COUNT - 1;
  const items =
    names.length > MAX_NAME_COUNT
      ? [...names.slice(0, shownCount), `${names.length - shownCount} others`]
      : names;
  return joinTerms(items);
}

/** Lists `people` by their distinct names, with the reader as "you". */
export function formatMemberList(
  people: readonly Member[],
  { members, actor }: { members: readonly Member[]; actor: Actor },
): string {
  const names = getMemberNames(members);
  return formatNameList(
    people.map(({ id, displayName }) =>
      id === actor.memberId ? "you" : (names.get(id) ?? displayName),
    ),
  );
}
