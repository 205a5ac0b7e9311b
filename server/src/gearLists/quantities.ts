import { AMBIGUOUS_NUMBER, parseNumber, parseWeightUnit } from "@trailmuster/contract/weight";
import { EMPTY_VALUE, type ItemRow } from "./rows";

/** After one of these words a number is a size or a rating: "2 person tent", "550 cord". */
const MEASURE_WORD =
  /^([mcd]?l|lit(er|re)|gal(lon)?|qt|quart|pint|fl|[mck]?m|met(er|re)|ft|foot|feet|in|inch(es)?|yd|yard|mile|p|person|people|man|season|burner|degree|deg|[fcvwd]|volt|watt|mah|gb|lumen|fill|spf|hour|hr|day|night|week|cord|paracord)s?$/i;
const PIECE_MARK = /^[x×] ?| ?([x×]|pcs?\.?|pieces?|units?|ea\.?)$/i;
/** "2 pairs", "3 per boat" or "4+". */
const COUNT_WITH_WORDS = /^(\d+) ?([\p{L}(+/]\D*)$/u;

interface Quantity {
  /** Undefined if the text holds no count of pieces, as in "a few" and "500 g". */
  count?: number;
  /** False if the text says more than `count`, or could mean another number. */
  isExact: boolean;
}

/** True if `text`, which follows a number, makes that number something other than a count. */
export function startsWithMeasure(text: string): boolean {
  const word = /^\p{L}+/u.exec(text.trimStart())?.[0] ?? "";
  return MEASURE_WORD.test(word) || parseWeightUnit(word) !== undefined;
}

export function parseQuantity({
  quantity,
  decimalMark,
}: Pick<ItemRow, "quantity" | "decimalMark">): Quantity {
  if (EMPTY_VALUE.test(quantity)) return { count: 1, isExact: true };
  const count = parseNumber(quantity.replace(PIECE_MARK, ""), decimalMark);
  if (count !== undefined) {
    return { count, isExact: decimalMark !== undefined || !AMBIGUOUS_NUMBER.test(quantity) };
  }
  const [, digits, words = ""] = COUNT_WITH_WORDS.exec(quantity) ?? [];
  return {
    count: digits && !startsWithMeasure(words) ? Number(digits) : undefined,
    isExact: false,
  };
}
