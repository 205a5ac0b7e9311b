// What the table reader and the checklist reader produce, before any value is interpreted.
import { type ApiError, createLimitError } from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { DecimalMark, WeightUnit } from "@trailmuster/contract/weight";

export interface WeightCell {
  text: string;
  /** The unit that the column's header names. */
  unit?: WeightUnit;
  /** The weight is that of all of the row's pieces. */
  isTotal: boolean;
}

export interface ItemRow {
  /** The 1-based line on which the row starts. */
  line: number;
  name: string;
  category: string;
  quantity: string;
  weight?: WeightCell;
  note: string;
  everyoneBrings?: boolean;
  /** Why the values may have been misread. */
  warning?: string;
  /** The decimal mark that the list's numbers use, if they show one. */
  decimalMark?: DecimalMark;
}

interface SkippedRow {
  line: number;
  reason: string;
}

export type ListRow = ItemRow | SkippedRow;

export interface ParsedList {
  rows: ListRow[];
  ignoredColumns?: string[];
}

/** Bounds the work of a reader. Titles, headings and skipped rows come on top of the items. */
export const MAX_ROW_COUNT = 2 * COUNT_LIMITS.gearListRows;

const EXCERPT_LENGTH = 40;

/** Shortens `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const start = codePoints.slice(0, maxLength - 1).join("");
  return `${start.trimEnd()}…`;
}

export function quoteExcerpt(text: string): string {
  return `“${truncateText(text, EXCERPT_LENGTH)}”`;
}

export function createRowLimitError(): ApiError {
  return createLimitError("This list has more than 1,000 rows. Split it and import each part.");
}
