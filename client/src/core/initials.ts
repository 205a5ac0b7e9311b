import type { Member } from "@trailmuster/contract/members";
import { compareJoiningOrder } from "./members";

export function getInitial(name: string): string {
  const [initial = "?"] = name;
  return initial.toUpperCase();
}

/** Lists what can follow the initial, best first: the last name's initial, then the other letters. */
function listSuffixes(name: string): string[] {
  const lastNames = name.split(/\s+/).slice(1).slice(-1);
  const laterLetters = name.toLowerCase().match(/\p{L}/gu)?.slice(1) ?? [];
  return [...lastNames.map(getInitial), ...laterLetters];
}

/** Returns a different mark for each joined member, by id: "M", or "Da" and "Dv" for Dana and Dave. */
export function assignInitials(members: readonly Member[]): Map<string, string> {
  const joinedMembers = members
    .filter(({ status }) => status === "joined")
    .sort(compareJoiningOrder);
  const initials = joinedMembers.map(member => getInitial(member.displayName));
  const marks = new Map<string, string>();
  const takenMarks = new Set<string>();
  for (const [index, { id, displayName }] of joinedMembers.entries()) {
    const initial = getInitial(displayName);
    const isShared = initials.indexOf(initial) !== initials.lastIndexOf(initial);
    const numbers = joinedMembers.map((_, offset) => index + 1 + offset);
    const suffixes = isShared ? [...listSuffixes(displayName), ...numbers] : [];
    const mark = initial + (suffixes.find(suffix => !takenMarks.has(initial + suffix)) ?? "");
    takenMarks.add(mark);
    marks.set(id, mark);
  }
  return marks;
}
