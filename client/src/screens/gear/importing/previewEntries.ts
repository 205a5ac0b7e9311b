import type { GearFields } from "@trailmuster/contract/gear";
import type { GearListItem, GearListPreview } from "@trailmuster/contract/gearLists";
import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import { countCharacters } from "@trailmuster/contract/text";
import { getCategoryKey } from "../categories";

/** Only a list that was read from a file has lines, bringers, and skipped and altered rows. */
export interface PreviewList extends Partial<Pick<GearListPreview, "skipped" | "altered">> {
  items: (GearFields & Partial<GearListItem>)[];
}

/** What the user did to one entry. */
export interface EntryChoice {
  isSelected?: boolean;
  fixedFields?: Partial<GearFields>;
}

export interface PreviewEntry {
  /** Stays the same when the file is read again with other options. */
  key: string;
  /** Includes the user's fixes. */
  item: GearFields;
  /** A name as the file has it. */
  broughtBy: string | null;
  /** What the reader guessed or changed. */
  warning?: string;
  isFixed: boolean;
  /** The trip already has an item of this name and category. */
  isDuplicate: boolean;
  isSelected: boolean;
}

function getItemKey({ category, name }: GearFields): string {
  return `${getCategoryKey(category)}\n${name.toLowerCase()}`;
}

export function buildEntries(
  { items, altered = [] }: PreviewList,
  gear: readonly GearFields[],
  choices: ReadonlyMap<string, EntryChoice>,
): PreviewEntry[] {
  const existingKeys = new Set(gear.map(getItemKey));
  const warnings = new Map(altered.map(({ itemIndex, reason }) => [itemIndex, reason]));
  const itemCountsByLine = new Map<number, number>();
  return items.map(({ line = 0, broughtBy = null, ...fields }, itemIndex) => {
    const indexInLine = itemCountsByLine.get(line) ?? 0;
    itemCountsByLine.set(line, indexInLine + 1);
    const key = `${line}.${indexInLine}`;
    const { isSelected, fixedFields } = choices.get(key) ?? {};
    const item = { ...fields, ...fixedFields };
    const isDuplicate = existingKeys.has(getItemKey(item));
    return {
      key,
      item,
      broughtBy: item.everyoneBrings ? null : broughtBy,
      warning: warnings.get(itemIndex),
      isFixed: fixedFields !== undefined,
      isDuplicate,
      isSelected: isSelected ?? !isDuplicate,
    };
  });
}

/** Returns the fields to add. The bringer's name goes into the note, unless the note is full. */
export function toGearFields({ item, broughtBy }: PreviewEntry): GearFields {
  if (!broughtBy) return item;
  const note = `Brought by ${broughtBy}\n${item.note}`.trim();
  return countCharacters(note) > TEXT_LIMITS.gearNote ? item : { ...item, note };
}
