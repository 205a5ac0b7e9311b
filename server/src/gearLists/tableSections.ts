// Finds the rows of a table that are not items: the titles of its sections, and its totals.
import { type Column, findColumn, readCell } from "./columns";
import { parseInformalHeading } from "./markdown";
import { hasSeveralValues, isAmount, type TableRecord } from "./records";
import { EMPTY_VALUE, isTrueForMost } from "./rows";

const TOTAL_WORD = /^(grand |sub[- ]?)?totals?\b|\s(sub-?)?totals?( weight)?( \(\w+\))?:?$/i;
const TOTAL_LABEL =
  /^(sum|summe|summa|gesamt|totalt|totale|totaal|итого|合計|小計|合计|((base|pack|worn|consumable) )+weight)( \(\w+\))?:?$/i;

export interface SectionTitle {
  text: string;
  /** True if the row could also be an item that has only a name. */
  isGuess: boolean;
}

export function isTotalRow({ cells }: TableRecord, columns: Column[]): boolean {
  const name = readCell(cells, columns, "name");
  if (!TOTAL_WORD.test(name) && !TOTAL_LABEL.test(name)) return false;
  return (
    readCell(cells, columns, "category") === "" ||
    EMPTY_VALUE.test(readCell(cells, columns, "quantity"))
  );
}

/** True if only the first row of each group names its category, as when the cells are merged. */
export function hasSparseCategories(records: TableRecord[], columns: Column[]): boolean {
  if (findColumn(columns, "category", "name")?.field !== "category") return false;
  const cells = records.map(record => readCell(record.cells, columns, "category"));
  const categories = cells.filter(Boolean);
  return cells[0] !== "" && new Set(categories).size === categories.length;
}

/** Four letters exclude most abbreviations, such as "GPS" and "PFD". */
function isUpperCase(text: string): boolean {
  return /\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text);
}

function formatTitle(text: string): string {
  if (!isUpperCase(text)) return text;
  return text.toLowerCase().replace(/\p{L}/u, letter => letter.toUpperCase());
}

/** Ignores the cells that a spreadsheet fills down a whole column, such as checkboxes. */
function hasItemValues(record: TableRecord, next: TableRecord, columns: Column[]): boolean {
  return columns.some(({ index, field }) => {
    const cell = record.cells[index];
    if (!cell || field === "name") return false;
    if (field === null) return isAmount(cell);
    return field !== "note" || cell !== next.cells[index];
  });
}

/** Returns the rows that have only a name, and stand out from the items by style or position. */
function findNameTitles(records: TableRecord[], columns: Column[]): TableRecord[] {
  const nameIndex = findColumn(columns, "name")?.index ?? 0;
  const isEmphasized = ({ cells, styledCells }: TableRecord): boolean =>
    isUpperCase(cells[nameIndex] ?? "") || Boolean(styledCells?.[nameIndex]?.boldPrefix);
  const fullRecords = records.filter(hasSeveralValues);
  const isEmphasisRare = !isTrueForMost(
    fullRecords.length > 0 ? fullRecords : records,
    isEmphasized,
  );
  const hasTitleStyle = (record: TableRecord): boolean => isEmphasisRare && isEmphasized(record);

  const titles = records.filter((record, index) => {
    const previous = records[index - 1];
    const next = records[index + 1];
    if (!next || !record.cells[nameIndex]) return false;
    if (hasTitleStyle(record)) return !hasItemValues(record, next, columns);
    const followsBreak =
      !previous || previous.line < record.line - 1 || isTotalRow(previous, columns);
    return !hasSeveralValues(record) && followsBreak && next.line === record.line + 1;
  });
  // A table that has sections starts with one.
  const [firstTitle] = titles;
  if (!firstTitle || firstTitle !== records.find(({ cells }) => cells[nameIndex])) return [];
  if (hasTitleStyle(firstTitle)) return titles.filter(hasTitleStyle);
  return titles.length > 1 ? titles : [];
}

/** Reads a row whose only value is a heading, is a category, or precedes the names' column. */
function readExplicitTitle(record: TableRecord, columns: Column[]): string | undefined {
  if (hasSeveralValues(record)) return undefined;
  const index = record.cells.findIndex(Boolean);
  const text = record.cells[index] ?? "";
  const field = columns[index]?.field;
  const precedesNames = index < (findColumn(columns, "name")?.index ?? 0) && /\p{L}{2}/u.test(text);
  const isTitle =
    field === "category" ||
    (precedesNames && field !== "broughtBy" && !/^(true|false)$/i.test(text));
  return parseInformalHeading(text) ?? (isTitle ? text : undefined);
}

export function findSectionTitles(
  records: TableRecord[],
  columns: Column[],
): Map<TableRecord, SectionTitle> {
  const nameIndex = findColumn(columns, "name")?.index ?? 0;
  const titles = new Map<TableRecord, SectionTitle>();
  for (const record of findNameTitles(records, columns)) {
    titles.set(record, { text: formatTitle(record.cells[nameIndex] ?? ""), isGuess: true });
  }
  for (const record of records) {
    const text = readExplicitTitle(record, columns);
    if (text) titles.set(record, { text, isGuess: false });
  }
  return titles;
}
