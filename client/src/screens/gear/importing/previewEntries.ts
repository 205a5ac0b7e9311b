import { type GearFields, getDuplicateKey } from "@trailmuster/contract/gear";
import type { GearListItem, GearListPreview } from "@trailmuster/contract/gearLists";
import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import { countCharacters } from "@trailmuster/contract/text";

const FULL_NOTE_WARNING =
  "The note is too long to also hold a name. If this item is not assigned, the note's end is cut off.";

/** Only a list that was read from a file has lines, bringers, and skipped and altered rows. */
export interface PreviewList extends Partial<Pick<GearListPreview, "skipped" | "altered">> {
  items: (GearFields & Partial<GearListItem>)[];
}

/** What the user did to one entry. */
export interface EntryChoice {
  isSelected?: boolean;
  /** True if the entry was displayed as a duplicate when `isSelected` was set. */
  wasDuplicate?: boolean;
  fixedFields?: Partial<GearFields>;
}

export interface PreviewEntry {
  /** Stays the same when the file is read again with other options. */
  key: string;
  /** Includes the user's fixes. */
  item: GearFields;
  /** A name as the file has it. */
  broughtBy: string | null;
  /** What the reader guessed or changed, or why it skipped the row. */
  warning?: string;
  /** The reader left the row out, so it starts unselected. */
  isSkipped: boolean;
  isFixed: boolean;
  /** The trip already has an item of this name and category. */
  isDuplicate: boolean;
  isSelected: boolean;
}

/** The result can exceed `TEXT_LIMITS.gearNote`. */
export function addBringerToNote(note: string, name: string | null): string {
  return name === null ? note : `Brought by ${name}\n${note}`.trim();
}

interface SourceRow {
  item: PreviewList["items"][number];
  reason: string | undefined;
  isSkipped: boolean;
}

function listSourceRows({ items, altered = [], skipped = [] }: PreviewList): SourceRow[] {
  const reasons = new Map(altered.map(({ itemIndex, reason }) => [itemIndex, reason]));
  return [
    ...items.map((item, index) => ({ item, reason: reasons.get(index), isSkipped: false })),
    ...skipped.flatMap(({ item, line, reason }) =>
      item ? { item, reason: `Line ${line}: ${reason}`, isSkipped: true } : [],
    ),
  ];
}

export function buildEntries(
  list: PreviewList,
  gear: readonly GearFields[],
  choices: ReadonlyMap<string, EntryChoice>,
): PreviewEntry[] {
  const existingKeys = new Set(gear.map(getDuplicateKey));
  const itemCountsByLine = new Map<number, number>();
  return listSourceRows(list).map(({ item: listedItem, reason, isSkipped }) => {
    const { line = 0, broughtBy = null, ...fields } = listedItem;
    const indexInLine = itemCountsByLine.get(line) ?? 0;
    itemCountsByLine.set(line, indexInLine + 1);
    const key = `${line}.${indexInLine}`;
    const { isSelected = !isSkipped, wasDuplicate = false, fixedFields } = choices.get(key) ?? {};
    const item = { ...fields, ...fixedFields };
    const isDuplicate = existingKeys.has(getDuplicateKey(item));
    const isNoteFull =
      countCharacters(addBringerToNote(item.note, broughtBy)) > TEXT_LIMITS.gearNote;
    const entryWarnings = [reason, isNoteFull && FULL_NOTE_WARNING];
    return {
      key,
      item,
      broughtBy: item.everyoneBrings ? null : broughtBy,
      warning: entryWarnings.filter(Boolean).join(" ") || undefined,
      isSkipped,
      isFixed: fixedFields !== undefined,
      isDuplicate,
      isSelected: isSelected && (wasDuplicate || !isDuplicate),
    };
  });
}
