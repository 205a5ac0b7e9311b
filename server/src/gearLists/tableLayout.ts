import { createInvalidInputError } from "@trailmuster/contract/errors";
import { parseNumber, parseWeight, parseWeightUnit } from "@trailmuster/contract/weight";
import { hasBullet } from "./checklist";
import { type Columns, countMatchedFields, LIGHTERPACK_COLUMNS, matchColumns } from "./columns";
import { DELIMITERS, type Delimiter, parseRecords, type TableRecord } from "./records";

const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_RECORD_COUNT = 30;

export interface TableLayout {
  delimiter: Delimiter;
  columns: Columns;
  header?: TableRecord;
}

interface Sample {
  delimiter: Delimiter;
  records: TableRecord[];
}

function isNumber(cell: string): boolean {
  return parseNumber(cell) !== undefined;
}

function isTrueForMost(
  records: TableRecord[],
  predicate: (record: TableRecord) => boolean,
): boolean {
  return records.filter(predicate).length > records.length / 2;
}

function isChecklistLine({ cells: [firstCell = "", ...otherCells] }: TableRecord): boolean {
  return hasBullet(firstCell) && !otherCells.some(isNumber) && otherCells.length < 2;
}

/** Decides on a first row in which only the name's header is recognized. */
function isSparseHeader(cells: string[]): boolean {
  // "Gear" may also be the title of a plain list, or a category in LighterPack's order.
  return !/^(gear|equipment)$/i.test(cells[1] || (cells[0] ?? ""));
}

function findHeaderLayouts({ delimiter, records }: Sample): TableLayout[] {
  if (isTrueForMost(records, isChecklistLine)) return [];
  return records.flatMap((header, index) => {
    const columns = header.cells.some(isNumber) ? undefined : matchColumns(header.cells);
    if (!columns) return [];
    const isHeader =
      countMatchedFields(columns) > 1 || (index === 0 && isSparseHeader(header.cells));
    return isHeader ? [{ delimiter, columns, header }] : [];
  });
}

/** Tells a table from lines of text that contain commas, such as "Tent, with poles". */
function isTable({ delimiter, records }: Sample, lines: string[]): boolean {
  const tightDelimiter = new RegExp(`[^\\d\\s][${delimiter}](?! |$)|\\d[${delimiter}][^\\d ]`);
  return isTrueForMost(records, ({ line, cells }) => {
    const text = lines[line - 1]?.trim() ?? "";
    const hasValues = cells.length > 3 && cells.slice(1).some(isNumber);
    return !hasBullet(text) && (hasValues || tightDelimiter.test(text));
  });
}

function isInLighterPackOrder({ cells }: TableRecord): boolean {
  const [, category = "", note = "", quantity = "", weight = "", unit = ""] = cells;
  const isAmount = (cell: string): boolean => parseWeight(cell, "g") !== undefined;
  return (
    !isAmount(category) &&
    (unit === "" ? !isAmount(note) : parseWeightUnit(unit) !== undefined) &&
    (quantity === "" || isNumber(quantity)) &&
    (weight === "" || isAmount(weight))
  );
}

/** Returns undefined if `lines` are not a table. Throws 400 for a table with unknown columns. */
export function detectTableLayout(lines: string[]): TableLayout | undefined {
  const text = lines.join("\n").slice(0, SAMPLE_LENGTH);
  const samples = DELIMITERS.map(delimiter => ({
    delimiter,
    records: parseRecords(text, delimiter, SAMPLE_RECORD_COUNT),
  }));
  const [bestLayout] = samples
    .flatMap(findHeaderLayouts)
    .sort(
      (first, second) => countMatchedFields(second.columns) - countMatchedFields(first.columns),
    );
  if (bestLayout) return bestLayout;

  const table = samples.find(sample => isTable(sample, lines));
  if (!table) return undefined;
  if (isTrueForMost(table.records, isInLighterPackOrder)) {
    return { delimiter: table.delimiter, columns: LIGHTERPACK_COLUMNS };
  }
  throw createInvalidInputError(
    "This table has no header row that says what its columns are. Add one, such as Item, Category, Quantity, Weight.",
  );
}
