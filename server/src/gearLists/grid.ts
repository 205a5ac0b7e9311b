// Finds the tables in the records of a sheet or of delimited text.
import { matchHeader, matchHeaderKinds } from "./headers";
import {
  hasSeveralValues,
  isAmount,
  isNumber,
  skipRecord,
  type Table,
  type TableRecord,
} from "./records";
import { isTrueForMost, type SkippedRow } from "./rows";

const HEADER_SEARCH_LENGTH = 30;
/** These are also the titles of lists, the names of categories, or labels above a table. */
const AMBIGUOUS_NAME_HEADER = /^(gear|equipment)$|:$/i;

export interface Grid {
  tables: Table[];
  skipped: SkippedRow[];
}

/** True if `cells` name the items' column and another field. */
function isFullHeader({ cells }: TableRecord): boolean {
  if (cells.some(isNumber)) return false;
  const kinds = matchHeaderKinds(cells);
  return kinds.has("name") && kinds.size > 1;
}

/** Stricter than `isFullHeader`, which accepts an item such as "Tent, Gear, Group". */
function startsAnotherTable(record: TableRecord): boolean {
  return isFullHeader(record) && matchHeader(record.cells.find(Boolean) ?? "") !== undefined;
}

function hasNameHeader({ cells }: TableRecord): boolean {
  return cells.some((cell, index) => {
    const isFirstOfSeveral = index === 0 && Boolean(cells[1]);
    const isClear = isFirstOfSeveral || !AMBIGUOUS_NAME_HEADER.test(cell);
    return cell !== "" && isClear && matchHeader(cell)?.kind === "name";
  });
}

/** Titles precede a table, and have one value. */
function findFirstRow(records: TableRecord[]): TableRecord | undefined {
  return records.slice(0, HEADER_SEARCH_LENGTH).find(hasSeveralValues) ?? records[0];
}

/** Returns the first header that names the items' column. */
export function findKnownHeader(records: TableRecord[]): TableRecord | undefined {
  const candidates = records.slice(0, HEADER_SEARCH_LENGTH);
  return (
    candidates.find(isFullHeader) ??
    [findFirstRow(records), records[0]].find(record => record && hasNameHeader(record)) ??
    candidates.find(record => hasSeveralValues(record) && /^items?$/i.test(record.cells[0] ?? ""))
  );
}

/** In any language, a header has text above a column of numbers. */
function resemblesHeader({ cells }: TableRecord, nextRecords: TableRecord[]): boolean {
  if (cells.some(isAmount)) return false;
  const kinds = matchHeaderKinds(cells);
  if (kinds.has("quantity") || kinds.has("broughtBy") || kinds.has("note")) return true;
  return cells.some((cell, index) => {
    const values = cell ? nextRecords.flatMap(record => record.cells[index] || []) : [];
    return isTrueForMost(values, isAmount);
  });
}

/** A footer follows a blank row and has one value, in a table whose items all have several. */
function countFooterRecords(records: TableRecord[]): number {
  const footerIndex = records.findIndex(record => !hasSeveralValues(record));
  const lastItem = records[footerIndex - 1];
  const footer = records.slice(footerIndex);
  const hasFooter =
    lastItem &&
    footer.every(record => record.line > lastItem.line + 1 && !hasSeveralValues(record));
  return hasFooter ? footer.length : 0;
}

/** Removes and returns the last of `records` if it is one value under a blank row. */
function takeTitle(records: TableRecord[]): string {
  const last = records.at(-1);
  const previousLine = records.at(-2)?.line ?? Number.NEGATIVE_INFINITY;
  if (!last || hasSeveralValues(last) || last.line === previousLine + 1) return "";
  records.pop();
  return last.cells.join("");
}

/** Adds `records` to `firstTable`, and starts another table at each header among them. */
function splitAtHeaders(firstTable: Table, records: TableRecord[]): Grid {
  const tables = [firstTable];
  const skipped: SkippedRow[] = [];
  let table = firstTable;
  for (const record of records) {
    const isRepeat = table.header?.every((cell, index) => cell === (record.cells[index] ?? ""));
    if (isRepeat) skipped.push({ line: record.line, reason: "The header row is repeated here." });
    if (isRepeat || startsAnotherTable(record)) {
      const title = table.records.length > 1 ? takeTitle(table.records) : "";
      table = { title, header: record.cells, records: [] };
      tables.push(table);
    } else {
      table.records.push(record);
    }
  }
  const footer = table.records.splice(table.records.length - countFooterRecords(table.records));
  skipped.push(...footer.map(record => skipRecord(record, "is below the table.")));
  return { tables, skipped };
}

/** `hasHeader` overrides the detection of the first table's header. */
export function splitGrid(records: TableRecord[], hasHeader?: boolean): Grid {
  const knownHeader = findKnownHeader(records);
  const firstRow = (hasHeader === false ? undefined : knownHeader) ?? findFirstRow(records);
  if (!firstRow) return { tables: [], skipped: [] };
  const recordsAbove = records.filter(({ line }) => line < firstRow.line);
  const recordsBelow = records.filter(({ line }) => line > firstRow.line);
  const isHeader =
    hasHeader ??
    (knownHeader !== undefined ||
      resemblesHeader(firstRow, recordsBelow.slice(0, HEADER_SEARCH_LENGTH)));
  const mayStartWithHeader = hasHeader === undefined && !firstRow.cells.some(isAmount);
  const firstTable: Table = isHeader
    ? { title: "", header: firstRow.cells, records: [] }
    : { title: "", records: [firstRow], mayStartWithHeader };

  const { tables, skipped } = splitAtHeaders(firstTable, recordsBelow);
  // Above the only table, a title is that of the list and not a category.
  if (tables.some(({ title }) => title)) firstTable.title = takeTitle(recordsAbove);
  skipped.push(...recordsAbove.map(record => skipRecord(record, "is above the table.")));
  return { tables, skipped };
}
