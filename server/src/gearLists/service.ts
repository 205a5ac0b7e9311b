import { isUtf8 } from "node:buffer";
import {
  type ApiError,
  createInvalidInputError,
  createLimitError,
} from "@trailmuster/contract/errors";
import type { GearListOptions, GearListPreview } from "@trailmuster/contract/gearLists";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { hasVisibleCharacter } from "@trailmuster/contract/text";
import type { WeightUnit } from "@trailmuster/contract/weight";
import { readChecklist } from "./checklist";
import { detectDelimitedLayout, readDelimitedRecords } from "./delimitedText";
import { isZipArchive } from "./fileType";
import { findKnownHeader, splitGrid } from "./grid";
import { matchHeaderKinds } from "./headers";
import { buildItem, isUnitMissing } from "./items";
import { isTableRule, type MarkdownDocument, parseMarkdown } from "./markdown";
import { parseQuantity } from "./quantities";
import type { TableRecord } from "./records";
import {
  createRowLimitError,
  type ItemRow,
  MAX_LINE_LENGTH,
  MAX_ROW_COUNT,
  quoteExcerpt,
  type SkippedRow,
} from "./rows";
import { readTables, type TableContent } from "./tables";
import type { NumberSource } from "./weightCells";
import { readWorkbook, type Sheet } from "./workbook";

// Blank lines count too, because spreadsheets can save tens of thousands of empty rows.
const MAX_LINE_COUNT = 100_000;

type ParsedList = TableContent & Pick<GearListPreview, "hasHeader">;

function createEmptyListError(): ApiError {
  return createInvalidInputError("This list has no items. Put each item on a line of its own.");
}

function decodeLines(bytes: Uint8Array): string[] {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createInvalidInputError(
      "This file isn't UTF-8 text. Save it as “CSV UTF-8”, or paste its rows instead.",
    );
  }
  const lines = new TextDecoder().decode(bytes).split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw createRowLimitError();
  const longLineIndex = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) {
    throw createLimitError(
      `Line ${longLineIndex + 1} is longer than 10,000 characters. Put each item on a line of its own.`,
    );
  }
  return lines;
}

function readGrid(
  records: TableRecord[],
  numberSource: NumberSource,
  options: GearListOptions,
): ParsedList {
  const { tables, skipped } = splitGrid(records, options.hasHeader);
  const content = readTables(tables, { numberSource, fields: options.columns });
  const hasHeader = tables[0]?.header !== undefined;
  return { ...content, rows: [...skipped, ...content.rows], hasHeader };
}

function readDocument({ lines, tables }: MarkdownDocument, options: GearListOptions): ParsedList {
  const content = readTables(tables, {
    numberSource: "otherText",
    fields: options.columns,
    bulletCount: lines.filter(({ kind }) => kind === "bullet").length,
  });
  const hasTableItems = content.rows.some(row => "name" in row);
  const rows = [...content.rows, ...readChecklist(lines, hasTableItems)];
  return { ...content, rows, hasHeader: null };
}

function readText(lines: string[], options: GearListOptions): ParsedList {
  const layout = detectDelimitedLayout(lines);
  if (!layout) return readDocument(parseMarkdown(lines), options);
  const { delimiter, headerLine } = layout;
  // A cell of a spreadsheet may itself contain a Markdown table.
  const isSpreadsheet = headerLine === 1 && delimiter !== "|" && lines[0]?.includes(delimiter);
  const document = !isSpreadsheet && lines.some(isTableRule) ? parseMarkdown(lines) : undefined;
  if (document?.tables.length) return readDocument(document, options);
  const numberSource = delimiter === "," ? "commaSeparated" : "otherText";
  return readGrid(readDelimitedRecords(lines, delimiter), numberSource, options);
}

function addSkippedRow(
  preview: GearListPreview,
  { line, reason, itemRow }: SkippedRow,
  unit: WeightUnit | undefined,
): void {
  if (!itemRow || !hasVisibleCharacter(itemRow.name)) {
    preview.skipped.push({ line, reason });
    return;
  }
  const quantity = parseQuantity(itemRow).count === 0 ? "" : itemRow.quantity;
  preview.skipped.push({ line, reason, item: buildItem({ ...itemRow, quantity }, unit).item });
}

function addItemRow(preview: GearListPreview, row: ItemRow, unit: WeightUnit | undefined): void {
  const { line } = row;
  if (!hasVisibleCharacter(row.name)) {
    addSkippedRow(preview, { line, reason: "This line has no item name." }, unit);
  } else if (parseQuantity(row).count === 0) {
    const reason = `${quoteExcerpt(row.name)} has quantity 0.`;
    addSkippedRow(preview, { line, reason, itemRow: row }, unit);
  } else {
    const { item, alterations } = buildItem(row, unit);
    const itemIndex = preview.items.length;
    preview.items.push(item);
    if (alterations.length > 0)
      preview.altered.push({ line, itemIndex, reason: alterations.join(" ") });
    if (!unit && isUnitMissing(row)) preview.needsUnit = true;
  }
}

function buildPreview(
  { rows, ...layout }: ParsedList,
  unit: WeightUnit | undefined,
): GearListPreview {
  const preview: GearListPreview = {
    items: [],
    skipped: [],
    altered: [],
    ...layout,
    sheets: [],
    sheet: null,
    needsUnit: false,
  };
  for (const row of rows.toSorted((first, second) => first.line - second.line)) {
    if ("reason" in row) addSkippedRow(preview, row, unit);
    else addItemRow(preview, row, unit);
  }
  if (preview.items.length > COUNT_LIMITS.gearListRows) throw createRowLimitError();
  return preview;
}

/** Previews a list that is UTF-8 text. */
export function previewGearList(bytes: Uint8Array, options: GearListOptions = {}): GearListPreview {
  const list = readText(decodeLines(bytes), options);
  if (list.rows.length === 0) throw createEmptyListError();
  return buildPreview(list, options.unit);
}

/** Prefers the first sheet whose header names the most fields, and otherwise the longest. */
function findLikeliestSheet(sheets: Sheet[]): Sheet | undefined {
  const scores = sheets.map(({ records }) => {
    if (records.length > MAX_ROW_COUNT) return 0;
    const fieldCount = matchHeaderKinds(findKnownHeader(records)?.cells ?? []).size;
    return fieldCount || records.length / MAX_ROW_COUNT;
  });
  return sheets[scores.indexOf(Math.max(...scores))];
}

async function previewWorkbook(
  bytes: Uint8Array,
  options: GearListOptions,
): Promise<GearListPreview> {
  const sheets = await readWorkbook(bytes);
  if (sheets.length === 0) throw createEmptyListError();
  const sheet = options.sheet
    ? sheets.find(({ name }) => name === options.sheet)
    : findLikeliestSheet(sheets);
  if (!sheet) throw createInvalidInputError("This workbook has no such sheet, or it is empty.");
  if (sheet.records.length > MAX_ROW_COUNT) throw createRowLimitError();
  const preview = buildPreview(readGrid(sheet.records, "workbook", options), options.unit);
  return { ...preview, sheets: sheets.map(({ name }) => name), sheet: sheet.name };
}

/** Blocks its thread while it parses, so the server calls it through `PreviewPool`. */
export async function previewFile(
  bytes: Uint8Array,
  options: GearListOptions = {},
): Promise<GearListPreview> {
  return isZipArchive(bytes) ? previewWorkbook(bytes, options) : previewGearList(bytes, options);
}
