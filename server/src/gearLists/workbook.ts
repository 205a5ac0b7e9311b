import { ApiError, createInvalidInputError, createLimitError } from "@trailmuster/contract/errors";
import { removeUnstorableCharacters } from "@trailmuster/contract/text";
import { type Unzipped, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import type { TableRecord } from "./records";
import { MAX_LINE_LENGTH, MAX_ROW_COUNT } from "./rows";

const MAX_UNPACKED_BYTES = 16 * 1024 * 1024;
/** Leaves room for LibreOffice, which often writes an empty row number 1,048,576. */
const MAX_GRID_SIZE = 2_500_000;
/** The cost of a row in the XML, or of one that the parser pads, in cells. */
const ROW_COST = 25;
const MAX_TEXT_LENGTH = 4 * 1024 * 1024;
/** Excel displays 15 significant digits. The rest are floating-point error. */
const NUMBER_PRECISION = 15;
/** The `r` attribute of a row or a cell. The last group matches if the element is empty. */
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)([^"']*)(?=([^<>]{0,200}\/>)?)/g;

export interface Sheet {
  name: string;
  records: TableRecord[];
}

function createSizeError(): ApiError {
  return createLimitError(
    "This workbook is too large once unpacked. Save the sheet you need as “CSV UTF-8”, or paste its rows instead.",
  );
}

/** fflate truncates an entry at its declared size, so a false size cannot exceed the limit. */
function unpackXmlFiles(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      if (byteCount > MAX_UNPACKED_BYTES) throw createSizeError();
      return true;
    },
  });
}

/** Converts "A" to 1 and "AA" to 27. */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + Number.parseInt(letter, 36) - 9, 0);
}

/** Counts the rows and cells that the parser allocates: it fills every gap before a value. */
function measureGrid(file: Uint8Array): number {
  const xml = new TextDecoder().decode(file);
  if (!xml.includes("sheetData")) return 0;
  let rowCount = 0;
  let valueRowCount = 0;
  let valueColumnCount = 0;
  for (const [, letters, digits, emptyElementEnd] of xml.matchAll(ADDRESS_ATTRIBUTE)) {
    rowCount = Math.max(rowCount, Number(digits) || 0);
    if (!letters || emptyElementEnd) continue;
    valueRowCount = rowCount;
    valueColumnCount = Math.max(valueColumnCount, parseColumnNumber(letters));
  }
  let rowElementCount = 0;
  for (const _match of xml.matchAll(/[<:]row[\s/>]/g)) rowElementCount++;
  const rowCost = Math.max(rowElementCount, valueRowCount) * ROW_COST;
  return rowCount + rowCost + valueRowCount * valueColumnCount;
}

function formatCell(value: unknown): string {
  if (typeof value === "number") return String(Number(value.toPrecision(NUMBER_PRECISION)));
  if (value instanceof Date) return value.toISOString().replace(/T.*/, "");
  // XML escapes can encode NUL and unpaired surrogates, which cannot be stored.
  return removeUnstorableCharacters(String(value ?? "")).trim();
}

async function parseSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const files = unpackXmlFiles(bytes);
  const gridSize = Object.values(files).reduce((sum, file) => sum + measureGrid(file), 0);
  if (gridSize > MAX_GRID_SIZE) throw createSizeError();
  // The parser takes only an archive and has no limits, so it gets one of the checked files.
  const workbook = await readXlsxFile(zipSync(files, { level: 0 }).buffer);

  // Any number of cells can refer to one shared string, so the file's size does not bound them.
  let textLength = 0;
  return workbook.map(({ sheet: name, data }) => {
    const records: TableRecord[] = [];
    for (const [index, values] of data.entries()) {
      const cells = values.map(formatCell);
      const rowLength = cells.reduce((sum, cell) => sum + cell.length, 0);
      textLength += rowLength;
      if (rowLength > MAX_LINE_LENGTH || textLength > MAX_TEXT_LENGTH) throw createSizeError();
      if (rowLength > 0) records.push({ line: index + 1, cells });
      if (records.length > MAX_ROW_COUNT) break;
    }
    return { name, records };
  });
}

/** Returns the sheets that hold values, each with at most `MAX_ROW_COUNT + 1` records. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return (await parseSheets(bytes)).filter(sheet => sheet.records.length > 0);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createInvalidInputError(
      "This file isn't an .xlsx workbook, or is damaged. Save it as “CSV UTF-8”, or paste its rows instead.",
    );
  }
}
