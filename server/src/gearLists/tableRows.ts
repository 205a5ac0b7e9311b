// Reads the records of a table whose columns are settled.
import { parseWeight } from "@trailmuster/contract/weight";
import { assignBringers } from "./bringers";
import { type Column, findColumn, readCell } from "./columns";
import { parseQuantity } from "./quantities";
import { skipRecord, type Table, type TableRecord } from "./records";
import { appendRows, type ItemRow, type ListRow, quoteExcerpt, type SkippedRow } from "./rows";
import { readTableItem } from "./tableItem";
import { findSectionTitles, hasSparseCategories, isTotalRow } from "./tableSections";
import type { WeightFormat } from "./weightCells";

const SUM_TOLERANCE = 0.001;

function findSkippedRow(
  record: TableRecord,
  columns: Column[],
  readItem: (record: TableRecord) => ItemRow,
): SkippedRow | undefined {
  const nameIndex = findColumn(columns, "name")?.index;
  if (nameIndex === undefined) return skipRecord(record, "is in a table with no Item column.");
  const struckName = record.styledCells?.[nameIndex]?.struckPrefix;
  if (struckName) {
    const reason = `${quoteExcerpt(struckName)} is struck out.`;
    return { line: record.line, reason, itemRow: { ...readItem(record), name: struckName } };
  }
  if (!record.cells[nameIndex]) return skipRecord(record, "has no item name.");
  if (!isTotalRow(record, columns)) return undefined;
  return { ...skipRecord(record, "is a total, not an item."), itemRow: readItem(record) };
}

/** The result is for comparison with other rows: a number without a unit counts as grams. */
function estimateRowWeight(row: ItemRow): number {
  if (!row.weight) return 0;
  const grams = parseWeight(row.weight.text, row.weight.unit ?? "g", row.decimalMark) ?? 0;
  return row.weight.isTotal ? grams : grams * (parseQuantity(row).count ?? 1);
}

/** Detects totals by their value, whatever their label, and adds a warning to each. */
function flagPossibleTotals(rows: ListRow[]): void {
  let sum = 0;
  let termCount = 0;
  for (const row of rows) {
    const grams = "reason" in row ? 0 : estimateRowWeight(row);
    const isSum = termCount > 1 && Math.abs(grams - sum) < sum * SUM_TOLERANCE;
    const isTotal = isSum && "name" in row && row.quantity === "";
    if (isTotal)
      row.warnings.push("This weighs as much as the rows above it. Untick it if it's a total.");
    if (isTotal || "reason" in row) {
      sum = 0;
      termCount = 0;
    } else if (grams > 0) {
      sum += grams;
      termCount++;
    }
  }
}

function findShapeWarnings(record: TableRecord, table: Table): string[] {
  if (table.mayStartWithHeader && record === table.records[0]) {
    return ["This first row was read as an item, but may be a header."];
  }
  const hasExtraCells = table.header && record.cells.findLastIndex(Boolean) >= table.header.length;
  return hasExtraCells ? ["This row has more cells than the header, so check its values."] : [];
}

function readRecords(table: Table, columns: Column[], format: WeightFormat): ListRow[] {
  const titles = findSectionTitles(table.records, columns);
  const carriesCategories = hasSparseCategories(table.records, columns);
  const rows: ListRow[] = [];
  let category = table.title;

  function readItem(record: TableRecord): ItemRow {
    const row = readTableItem(record, columns, format);
    row.category ||= category;
    return row;
  }

  for (const record of table.records) {
    const title = titles.get(record);
    if (carriesCategories) category = readCell(record.cells, columns, "category") || category;
    const skippedRow = findSkippedRow(record, columns, readItem);
    if (title) {
      category = title.text;
      if (title.isGuess) rows.push(skipRecord(record, "was read as a category."));
    } else if (skippedRow) {
      rows.push(skippedRow);
    } else {
      const row = readItem(record);
      row.warnings.push(...findShapeWarnings(record, table));
      appendRows(rows, assignBringers(row, record.cells, columns));
    }
  }
  flagPossibleTotals(rows);
  return rows;
}

/** Each column of names belongs to a list of its own. Returns the first column index of each. */
function findListStarts(columns: Column[]): number[] {
  const findIndexes = (field: Column["field"] | undefined): number[] =>
    columns.filter(column => column.field === field).map(({ index }) => index);
  const nameIndexes = findIndexes("name");
  // In "Qty, Item, Qty, Item" the lists start at the quantities.
  const leadingIndexes = findIndexes(columns.find(({ field }) => field)?.field);
  const starts = leadingIndexes.length === nameIndexes.length ? leadingIndexes : nameIndexes;
  return [0, ...starts.slice(1)];
}

export function readTableRows(table: Table, columns: Column[], format: WeightFormat): ListRow[] {
  const starts = findListStarts(columns);
  if (starts.length === 1) return readRecords(table, columns, format);

  const rows: ListRow[] = [];
  for (const [listIndex, start] of starts.entries()) {
    const end = starts[listIndex + 1];
    const listColumns = columns.slice(start, end).map((column, index) => ({ ...column, index }));
    const records = table.records
      .map(({ line, cells, styledCells }) => ({
        line,
        cells: cells.slice(start, end),
        styledCells: styledCells?.slice(start, end),
      }))
      .filter(({ cells }) => cells.some(Boolean));
    // Lists that stand side by side are often headed by their categories.
    const nameColumn = findColumn(listColumns, "name");
    const title = (!nameColumn?.match && nameColumn?.header) || table.title;
    appendRows(rows, readRecords({ title, records }, listColumns, format));
  }
  return rows;
}
