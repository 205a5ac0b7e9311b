import type { DecimalMark } from "@trailmuster/contract/weight";
import { parseHeading } from "./checklist";
import { parseRecords, type TableRecord } from "./records";
import {
  createRowLimitError,
  type ItemRow,
  type ListRow,
  MAX_ROW_COUNT,
  type ParsedList,
  quoteExcerpt,
} from "./rows";
import type { TableLayout } from "./tableLayout";
import { detectDecimalMark, readWeightCell } from "./weightCells";

const TOTAL_LABEL =
  /^((grand |sub-?)?totals?|sum|(total |base |pack |worn )+weight)( \(\w+\))?:?$| (sub-?)?total:?$/i;
const AFFIRMATIVE = /^(yes|y|true|x|1)$/i;
/** The row under a Markdown table's header, a code fence, or Excel's separator hint. */
const MARKUP_ROW = /^([-:]+|```\w*|sep=.?)$/;
const MIN_NUMBERED_ROW_COUNT = 3;

/** A column headed "Number" or "#" that counts 1, 2, 3… holds row numbers, not quantities. */
function isRowNumberColumn(records: TableRecord[], columnIndex: number): boolean {
  const values = records.map(({ cells }) => Number(cells[columnIndex])).filter(Boolean);
  return (
    values.length >= MIN_NUMBERED_ROW_COUNT && values.every((value, index) => value === index + 1)
  );
}

interface Table extends TableLayout {
  decimalMark: DecimalMark | undefined;
  /** The lines outside this range hold titles and footers. */
  firstLine: number;
  lastLine: number;
}

function hasSeveralValues({ cells }: TableRecord): boolean {
  return cells.filter(Boolean).length > 1;
}

/** A footer follows a blank row and has one value, in a table whose items all have several. */
function findLastLine(records: TableRecord[]): number {
  const footerIndex = records.findIndex(record => !hasSeveralValues(record));
  const lastItem = records[footerIndex - 1];
  const footer = records.slice(footerIndex);
  const hasFooter =
    lastItem &&
    footer.every(record => record.line > lastItem.line + 1 && !hasSeveralValues(record));
  return hasFooter ? lastItem.line : Number.POSITIVE_INFINITY;
}

function inspectTable(layout: TableLayout, records: TableRecord[]): Table {
  const firstLine = (layout.header ?? records.find(hasSeveralValues))?.line ?? 1;
  const body = records.filter(({ line }) => line >= firstLine);
  const countColumns = layout.columns.number.filter(index => !isRowNumberColumn(body, index));
  const columns = { ...layout.columns, quantity: [...layout.columns.quantity, ...countColumns] };
  const decimalMark = detectDecimalMark(body, columns, layout.delimiter);
  return { ...layout, columns, decimalMark, firstLine, lastLine: findLastLine(body) };
}

function readItemRow(
  { line, cells }: TableRecord,
  { columns, header, decimalMark }: Table,
): ItemRow {
  const readCell = ([index = -1]: number[]): string => cells[index] ?? "";
  const hasExtraCells = header && cells.slice(header.cells.length).some(Boolean);
  return {
    line,
    name: readCell(columns.name),
    category: readCell(columns.category),
    quantity: readCell(columns.quantity).normalize("NFKC"),
    weight: readWeightCell(cells, columns),
    note: columns.note.flatMap(index => cells[index] || []).join("\n"),
    everyoneBrings: AFFIRMATIVE.test(readCell(columns.everyoneBrings)),
    warning: hasExtraCells
      ? "This row has more cells than the header, so check its values."
      : undefined,
    decimalMark,
  };
}

function findSkipReason(
  { line, cells }: TableRecord,
  row: ItemRow,
  table: Table,
): string | undefined {
  const describeRow = (text: string): string =>
    `${quoteExcerpt(cells.filter(Boolean).join(", "))} ${text}`;
  if (line < table.firstLine) return describeRow("is above the table.");
  if (line > table.lastLine) return describeRow("is below the table.");
  if (table.header?.cells.join() === cells.join()) return "The header row is repeated here.";
  if (row.name === "") return describeRow("has no item name.");
  const isTotal = TOTAL_LABEL.test(row.name) && (row.category === "" || row.quantity === "");
  return isTotal ? describeRow("is a total, not an item.") : undefined;
}

/** A row whose only value is a heading or a category titles the rows below it. */
function readSectionTitle(record: TableRecord, row: ItemRow, table: Table): string | undefined {
  // Above the table such a row is the list's title, but in Markdown it is the table's.
  const isListTitle = record.line < table.firstLine && table.delimiter !== "|";
  if (isListTitle || hasSeveralValues(record)) return undefined;
  return parseHeading(record.cells.join("")) ?? (row.category || undefined);
}

function findIgnoredColumns(records: TableRecord[], { header, columns }: Table): string[] {
  const { weight, ...otherColumns } = columns;
  const readIndexes = new Set([
    ...Object.values(otherColumns).flat(),
    ...weight.map(({ index }) => index),
  ]);
  return (header?.cells ?? []).filter(
    (title, index) =>
      title !== "" && !readIndexes.has(index) && records.some(({ cells }) => cells[index]),
  );
}

export function readTable(text: string, layout: TableLayout): ParsedList {
  const allRecords = parseRecords(text, layout.delimiter, MAX_ROW_COUNT + 1);
  if (allRecords.length > MAX_ROW_COUNT) throw createRowLimitError();
  const records = allRecords.filter(
    ({ line, cells }) => line !== layout.header?.line && !MARKUP_ROW.test(cells.join("")),
  );
  const table = inspectTable(layout, records);

  const rows: ListRow[] = [];
  let sectionTitle = "";
  for (const record of records) {
    const row = readItemRow(record, table);
    const title = readSectionTitle(record, row, table);
    const reason = findSkipReason(record, row, table);
    if (title !== undefined) sectionTitle = title;
    else if (reason) rows.push({ line: record.line, reason });
    else rows.push({ ...row, category: row.category || sectionTitle });
  }
  return { rows, ignoredColumns: findIgnoredColumns(records, table) };
}
