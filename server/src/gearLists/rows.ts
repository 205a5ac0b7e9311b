// What the table reader and the checklist reader produce, before any value is interpreted.
import { type ApiError, createLimitError } from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { truncateText } from "@trailmuster/contract/text";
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
  broughtBy?: string;
  /** The pieces that a total weight covers, if the row is one person's part of them. */
  totalPieceCount?: number;
  /** Each guess that was made, and each number that was not read. */
  warnings: string[];
  /** The decimal mark that the list's numbers use, if they show one. */
  decimalMark?: DecimalMark;
}

export interface SkippedRow {
  line: number;
  reason: string;
  /** The row read as an item, for a user who includes it after all. */
  itemRow?: ItemRow;
}

export type ListRow = ItemRow | SkippedRow;

/** What spreadsheets hold in place of a missing value. */
export const EMPTY_VALUE = /^([-–—?]|n\/?a)?$/i;

/** Bounds the work of a reader. Titles, headings and skipped rows come on top of the items. */
export const MAX_ROW_COUNT = 2 * COUNT_LIMITS.gearListRows;

/** Applies to the sum over all tables of a list. */
export const MAX_COLUMN_COUNT = 500;

/** Each cell of a Markdown table is parsed on its own. */
export const MAX_MARKDOWN_CELL_COUNT = 60_000;

/** Bounds the work of the patterns and parsers that are not linear in the length of a line. */
export const MAX_LINE_LENGTH = 10_000;

const EXCERPT_LENGTH = 40;

export function quoteExcerpt(text: string): string {
  return `“${truncateText(text, EXCERPT_LENGTH).replace(/\s+/g, " ")}”`;
}

export function isTrueForMost<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): boolean {
  return values.filter(predicate).length > values.length / 2;
}

export function createColumnLimitError(): ApiError {
  return createLimitError("This list has too many columns. Remove those you don't need.");
}

export function createRowLimitError(): ApiError {
  return createLimitError("This list has more than 1,000 rows. Split it and import each part.");
}

/** Throws 413 past `MAX_ROW_COUNT`. One record of a table can give a row for each column. */
export function appendRows(rows: ListRow[], newRows: ListRow[]): void {
  rows.push(...newRows);
  if (rows.length > MAX_ROW_COUNT) throw createRowLimitError();
}
