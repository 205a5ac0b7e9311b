// Decides whether text is a table of delimited cells, and splits it into records.
import { findKnownHeader } from "./grid";
import { matchHeaderKinds } from "./headers";
import { parseStyledCell } from "./inlineMarkdown";
import { createStyledRecord, hasBullet } from "./markdown";
import {
  DELIMITERS,
  type Delimiter,
  hasSeveralValues,
  isAmount,
  isNumber,
  parseRecords,
  type TableRecord,
} from "./records";
import {
  createColumnLimitError,
  createRowLimitError,
  isTrueForMost,
  MAX_MARKDOWN_CELL_COUNT,
  MAX_ROW_COUNT,
} from "./rows";

const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_RECORD_COUNT = 30;
/** A rule under the header, a code fence, or Excel's separator hint. */
const MARKUP_ROW = /^([-:]+|```\w*|sep=.?)$/;

interface Sample {
  delimiter: Delimiter;
  records: TableRecord[];
}

export interface DelimitedLayout {
  delimiter: Delimiter;
  /** The line of a header that names the items' column. */
  headerLine?: number;
}

function isChecklistLine({ cells: [firstCell = "", ...otherCells] }: TableRecord): boolean {
  return hasBullet(firstCell) && !otherCells.some(isNumber) && otherCells.length < 2;
}

function findHeaderLayouts({
  delimiter,
  records,
}: Sample): (DelimitedLayout & { score: number })[] {
  const header = isTrueForMost(records, isChecklistLine) ? undefined : findKnownHeader(records);
  if (!header) return [];
  return [{ delimiter, headerLine: header.line, score: matchHeaderKinds(header.cells).size }];
}

/** Tells a table from lines of text that contain commas, such as "Tent, with poles". */
function hasTableShape({ delimiter, records }: Sample, lines: string[]): boolean {
  const isPunctuation = delimiter === "," || delimiter === ";";
  const tightDelimiter = new RegExp(`[^\\d\\s][${delimiter}](?! |$)|\\d[${delimiter}][^\\d ]`);
  return isTrueForMost(records, record => {
    const text = lines[record.line - 1]?.trim() ?? "";
    if (hasBullet(text)) return false;
    if (!isPunctuation) return hasSeveralValues(record);
    const [, ...spacedCells] = text.split(`${delimiter} `);
    const hasAmounts = spacedCells.length > 1 && spacedCells.some(isAmount);
    return hasAmounts || tightDelimiter.test(text);
  });
}

/** Returns undefined if `lines` are not a table. */
export function detectDelimitedLayout(lines: string[]): DelimitedLayout | undefined {
  const text = lines.join("\n").slice(0, SAMPLE_LENGTH);
  const samples = DELIMITERS.map(delimiter => ({
    delimiter,
    records: parseRecords(text, delimiter, SAMPLE_RECORD_COUNT),
  }));
  const [bestLayout] = samples
    .flatMap(findHeaderLayouts)
    .sort((first, second) => second.score - first.score);
  return bestLayout ?? samples.find(sample => hasTableShape(sample, lines));
}

export function readDelimitedRecords(lines: string[], delimiter: Delimiter): TableRecord[] {
  const hasBorders = delimiter === "|" && lines.every(line => /^\s*\||^[^|]*$/.test(line));
  const text = (hasBorders ? lines.map(line => line.replace("|", "")) : lines).join("\n");
  const allRecords = parseRecords(text, delimiter, MAX_ROW_COUNT + 1);
  if (allRecords.length > MAX_ROW_COUNT) throw createRowLimitError();
  const records = allRecords.filter(({ cells }) => !MARKUP_ROW.test(cells.join("")));
  if (!hasBorders) return records;
  const cellCount = records.reduce((sum, { cells }) => sum + cells.length, 0);
  if (cellCount > MAX_MARKDOWN_CELL_COUNT) throw createColumnLimitError();
  // A Markdown table whose rule is missing or malformed.
  return records.map(({ line, cells }) =>
    createStyledRecord(
      line,
      cells.map(cell => parseStyledCell(cell)),
    ),
  );
}
