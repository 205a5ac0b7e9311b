import type { GearFields } from "@trailmuster/contract/gear";
import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import { type Member, type NewGuest, normalizeName } from "@trailmuster/contract/members";
import { truncateText } from "@trailmuster/contract/text";
import type { GearScope } from "../useGearScope";
import { addBringerToNote, type PreviewEntry, type PreviewList } from "./previewEntries";

const TRAILING_PARENTHESES = /^(.+) \(([^()]+)\)$/;

export type BringerChoice = { type: "member"; memberId: string } | { type: "guest" | "nobody" };

/** A person whom the list names. */
export interface Bringer {
  key: string;
  /** As the list first spells it. */
  name: string;
  itemCount: number;
  /** The only member that the name fits, even if the actor may not assign gear to them. */
  matchedId: string | undefined;
  choice: BringerChoice;
}

/** What a preview adds to the trip. */
export interface GearList {
  items: (GearFields & { id: string; assigneeId?: string; isRepeat?: boolean })[];
  guests: NewGuest[];
}

/** A whole name wins. Otherwise one name must be the other's first words: "Sam" and "Sam Lee". */
function matchMember(key: string, crew: readonly Member[]): Member | undefined {
  const exactMatches = crew.filter(member => normalizeName(member.displayName) === key);
  const partialMatches = crew.filter(member => {
    const name = normalizeName(member.displayName);
    const isOnePerson = !/[,&+/]| and /.test(key);
    return name.startsWith(`${key} `) || (isOnePerson && key.startsWith(`${name} `));
  });
  const matches = exactMatches.length > 0 ? exactMatches : partialMatches;
  return matches.length === 1 ? matches[0] : undefined;
}

/** Reads "Towels (Ana)" in a file. Only the crew's names tell it apart from "Tent (green)". */
export function extractInlineBringers(list: PreviewList, crew: readonly Member[]): PreviewList {
  const crewNames = new Set(
    crew
      .map(member => normalizeName(member.displayName))
      .flatMap(name => [name, name.split(" ")[0]]),
  );
  const items = list.items.map(item => {
    if (item.broughtBy !== null || item.everyoneBrings) return item;
    const [, name, broughtBy = ""] = TRAILING_PARENTHESES.exec(item.name) ?? [];
    return name && crewNames.has(normalizeName(broughtBy)) ? { ...item, name, broughtBy } : item;
  });
  return { ...list, items };
}

export function listBringers(
  entries: readonly PreviewEntry[],
  { crew, assignees }: Pick<GearScope, "crew" | "assignees">,
  choices: ReadonlyMap<string, BringerChoice>,
): Bringer[] {
  function buildBringer(key: string, name: string): Bringer {
    const matchedId = matchMember(key, crew)?.id;
    const memberId = assignees.find(({ id }) => id === matchedId)?.id;
    const choice =
      choices.get(key) ?? (memberId ? { type: "member", memberId } : { type: "nobody" });
    return { key, name, itemCount: 0, matchedId, choice };
  }

  const bringers = new Map<string, Bringer>();
  for (const name of entries.flatMap(({ broughtBy }) => broughtBy ?? [])) {
    const key = normalizeName(name);
    const bringer = bringers.get(key) ?? buildBringer(key, name);
    bringers.set(key, { ...bringer, itemCount: bringer.itemCount + 1 });
  }
  return [...bringers.values()];
}

/** An entry whose bringer gets no assignment keeps the name in its note. */
export function buildGearList(
  entries: readonly PreviewEntry[],
  bringers: readonly Bringer[],
  createId: () => string,
): GearList {
  const guests: NewGuest[] = [];
  const assigneeIds = new Map<string, string>();
  for (const { key, name, choice } of bringers) {
    if (choice.type === "nobody") continue;
    const id = choice.type === "member" ? choice.memberId : createId();
    if (choice.type === "guest") guests.push({ id, displayName: name, paysOwnWay: false });
    assigneeIds.set(key, id);
  }
  const items = entries.map(({ item, broughtBy, isDuplicate }) => {
    const assigneeId = assigneeIds.get(normalizeName(broughtBy ?? ""));
    const note = assigneeId
      ? item.note
      : truncateText(addBringerToNote(item.note, broughtBy), TEXT_LIMITS.gearNote);
    return { ...item, id: createId(), note, assigneeId, isRepeat: isDuplicate || undefined };
  });
  return { items, guests };
}
