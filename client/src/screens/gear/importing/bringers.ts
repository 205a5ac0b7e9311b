import type { GearFields } from "@trailmuster/contract/gear";
import { type Member, type NewGuest, normalizeName } from "@trailmuster/contract/members";
import type { GearScope } from "../useGearScope";
import { addBringerToNote, type PreviewEntry } from "./previewEntries";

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
    const note = assigneeId ? item.note : (addBringerToNote(item.note, broughtBy) ?? item.note);
    return { ...item, id: createId(), note, assigneeId, isRepeat: isDuplicate || undefined };
  });
  return { items, guests };
}
