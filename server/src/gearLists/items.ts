import {
  MAX_WEIGHT_GRAMS,
  normalizeWeight,
  replaceBlankCategory,
} from "@trailmuster/contract/gear";
import type { GearListItem } from "@trailmuster/contract/gearLists";
import { COUNT_LIMITS, TEXT_LIMITS } from "@trailmuster/contract/limits";
import { hasVisibleCharacter, truncateText } from "@trailmuster/contract/text";
import {
  AMBIGUOUS_NUMBER,
  formatWeight,
  parseNumber,
  parseWeight,
  type WeightUnit,
} from "@trailmuster/contract/weight";
import { parseQuantity } from "./quantities";
import { EMPTY_VALUE, type ItemRow, quoteExcerpt } from "./rows";
import { findNumbers } from "./weightCells";

const MAX_BRINGER_LENGTH = 100;

interface FieldResult<Value> {
  value: Value;
  /** Tells the user how `value` differs from the list. */
  alteration?: string;
  /** The original text, which is kept in the item's note. */
  original?: string;
}

function readText(label: string, text: string, maxLength: number): FieldResult<string> {
  const value = truncateText(text, maxLength);
  return value === text
    ? { value }
    : { value, alteration: `The ${label} was shortened.`, original: text };
}

function readQuantity(row: ItemRow): FieldResult<number> {
  const { count, isExact } = parseQuantity(row);
  const isValid = count && Number.isInteger(count) && count <= COUNT_LIMITS.gearQuantity;
  if (isValid && isExact) return { value: count };
  const value = isValid ? count : 1;
  return {
    value,
    alteration: `Quantity ${quoteExcerpt(row.quantity)} became ${value}, and is kept in the note.`,
    original: `Quantity: ${row.quantity}`,
  };
}

export function isUnitMissing({ weight }: ItemRow): boolean {
  return weight !== undefined && !weight.unit && Boolean(parseNumber(weight.text));
}

function readWeight(
  row: ItemRow,
  quantity: number,
  defaultUnit: WeightUnit | undefined,
): FieldResult<number | null> {
  const { weight, decimalMark } = row;
  if (!weight || EMPTY_VALUE.test(weight.text)) return { value: null };
  const unit = weight.unit ?? defaultUnit;
  if (!unit && parseNumber(weight.text) !== undefined) return { value: null };

  const excerpt = quoteExcerpt(weight.text);
  const listedCount = parseQuantity(row).count ?? 1;
  const weighedCount = weight.isTotal ? (row.totalPieceCount ?? listedCount) : 1;
  // Keeps the row's total weight when `quantity` differs from the listed one.
  const scale = listedCount / weighedCount / quantity;
  const grams = (parseWeight(weight.text, unit, decimalMark) ?? Number.NaN) * scale;
  if (Number.isNaN(grams) || grams > MAX_WEIGHT_GRAMS) {
    const cause = Number.isNaN(grams) ? "couldn't be read" : "comes to over 1,000 kg";
    return {
      value: null,
      alteration: `Weight ${excerpt} ${cause}, and is kept in the note.`,
      original: `Weight: ${weight.text}`,
    };
  }
  const isAmbiguous =
    !decimalMark && findNumbers(weight.text).some(number => AMBIGUOUS_NUMBER.test(number));
  const alteration = `Weight ${excerpt} was read as ${formatWeight(grams / scale, "metric")}.`;
  return { value: normalizeWeight(grams), alteration: isAmbiguous ? alteration : undefined };
}

/** Converts `row` to valid fields, and describes each value that had to change. */
export function buildItem(
  row: ItemRow,
  defaultUnit: WeightUnit | undefined,
): { item: GearListItem; alterations: string[] } {
  const name = readText("name", row.name, TEXT_LIMITS.gearName);
  const category = readText("category", row.category, TEXT_LIMITS.gearCategory);
  const quantity = readQuantity(row);
  const weight = readWeight(row, quantity.value, defaultUnit);
  const noteParts = [name.original, quantity.original, weight.original, row.note];
  const note = readText("note", noteParts.filter(Boolean).join("\n"), TEXT_LIMITS.gearNote);
  const broughtBy = truncateText(row.broughtBy ?? "", MAX_BRINGER_LENGTH);
  const fieldAlterations = [name, category, quantity, weight, note].map(field => field.alteration);
  return {
    item: {
      name: name.value,
      category: replaceBlankCategory(category.value),
      quantity: quantity.value,
      weightGrams: weight.value,
      note: note.value,
      everyoneBrings: row.everyoneBrings ?? false,
      broughtBy: hasVisibleCharacter(broughtBy) ? broughtBy : null,
      line: row.line,
    },
    alterations: [...row.warnings, ...fieldAlterations].filter(text => text !== undefined),
  };
}
