import type { DecimalMark } from "@trailmuster/contract/weight";
import { parseHeading } from "./checklist";
import type { Columns } from "./columns";
import { parseRecords, type TableRecord } from "./records";
import {
  createRowLimitError,
  type ItemRow,
  type ListRow,
  MAX_ROW_COUNT,
  quoteExcerpt,
} from "./rows";
import type { TableLayout } from "./tableLayout";
import { detectDecimalMark, readWeightCell } from "./weightCells";

const TOTAL_LABEL =
  /^((grand |sub-?)?totals?|sum|(total |base |pack |worn )+weight)( \(\w+\))?:?$| (sub-?)?total:?$/i;
const AFFIRMATIVE = /^(yes|y|true|x|1)$/i;
/** The row under a Markdown table's header. */
const SEPARATOR_CELL = /^(:?-+:?)?$/;
const MIN_NUMBERED_ROW_COUNT = 3;

/** A column headed "Number" or "#" that counts 1, 2, 3… holds row numbers, not quantities. */
function isRowNumberColumn(records: TableRecord[], columnIndex: number): boolean {
  const values = records.map(({ cells }) => Number(cells[columnIndex])).filter(Boolean);
  return (
    values.length >= MIN_NUMBERED_ROW_COUNT && values.every((value, index) => value === index + 1)
  );
}

function readItemRow(
  { line, cells }: TableRecord,
  columns: Columns,
  decimalMark: DecimalMark | undefined,
): ItemRow {
  const readCell = ([index = -1]: number[]): string => cells[index] ?? "";
  return {
    line,
    name: readCell(columns.name),
    category: readCell(columns.category),
    quantity: readCell(columns.quantity),
    weight: readWeightCell(cells, columns),
    note: columns.note.flatMap(index => cells[index] || []).join("\n"),
    everyoneBrings: AFFIRMATIVE.test(readCell(columns.everyoneBrings)),
    decimalMark,
  };
}

function findSkipReason(
  record: TableRecord,
  row: ItemRow,
  header: TableRecord | undefined,
): string | undefined {
  const excerpt = quoteExcerpt(record.cells.filter(Boolean).join(", "));
  if (header && record.line < header.line) return `${excerpt} is above the header row.`;
  if (header?.cells.join() === record.cells.join()) return "The header row is repeated here.";
  if (row.name === "") return `${excerpt} has no item name.`;
  const isTotal = TOTAL_LABEL.test(row.name) && (row.category === "" || row.quantity === "");
  return isTotal ? `${excerpt} is a total, not an item.` : undefined;
}

/** A row with a single cell, which is a category or a heading, titles the rows below it. */
function readSectionTitle({ cells }: TableRecord, row: ItemRow): string | undefined {
  const [text = "", ...otherCells] = cells.filter(Boolean);
  if (otherCells.length > 0) return undefined;
  return parseHeading(text) ?? (row.category || undefined);
}

export function readTable(text: string, layout: TableLayout): ListRow[] {
  const { delimiter, header } = layout;
  const allRecords = parseRecords(text, delimiter, MAX_ROW_COUNT + 1);
  if (allRecords.length > MAX_ROW_COUNT) throw createRowLimitError();
  const records = allRecords.filter(
    ({ line, cells }) => line !== header?.line && !cells.every(cell => SEPARATOR_CELL.test(cell)),
  );
  const countColumns = layout.columns.number.filter(index => !isRowNumberColumn(records, index));
  const columns = { ...layout.columns, quantity: [...layout.columns.quantity, ...countColumns] };
  const decimalMark = detectDecimalMark(records, columns, delimiter);

  const rows: ListRow[] = [];
  let sectionTitle = "";
  for (const record of records) {
    const row = readItemRow(record, columns, decimalMark);
    // In Markdown, a section's heading precedes the header of its table.
    const isInBody = record.line > (header?.line ?? 0) || delimiter === "|";
    const title = isInBody ? readSectionTitle(record, row) : undefined;
    const reason = findSkipReason(record, row, header);
    if (title !== undefined) sectionTitle = title;
    else if (reason) rows.push({ line: record.line, reason });
    else rows.push({ ...row, category: row.category || sectionTitle });
  }
  return rows;
}
