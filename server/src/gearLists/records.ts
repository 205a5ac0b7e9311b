import { FORMULA_CELL } from "@trailmuster/contract/gearLists";
import { parseNumber, parseWeight } from "@trailmuster/contract/weight";
import Papa from "papaparse";
import type { StyledText } from "./inlineMarkdown";
import { quoteExcerpt, type SkippedRow } from "./rows";

export const DELIMITERS = ["\t", ";", ",", "|"] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export interface TableRecord {
  /** The 1-based line on which the record starts. */
  line: number;
  cells: string[];
  /** The same cells with their emphasis, if the source is Markdown. */
  styledCells?: StyledText[];
}

export interface Table {
  /** The category of the rows that have none. */
  title: string;
  header?: string[];
  records: TableRecord[];
  /** True if nothing shows whether the first record is a header. */
  mayStartWithHeader?: boolean;
}

export function hasSeveralValues({ cells }: TableRecord): boolean {
  return cells.findIndex(Boolean) !== cells.findLastIndex(Boolean);
}

export function isNumber(cell: string): boolean {
  return parseNumber(cell) !== undefined;
}

/** True for a number, alone or as in "x2" and "20 g". */
export function isAmount(cell: string): boolean {
  return parseWeight(cell.replace(/^[x×]|[x×]$/i, ""), "g") !== undefined;
}

/** `predicate` completes a sentence whose subject is the record's text. */
export function skipRecord({ line, cells }: TableRecord, predicate: string): SkippedRow {
  const values = cells.filter(Boolean);
  const [name = "", ...otherValues] = values;
  return {
    line,
    reason: `${quoteExcerpt(values.join(", "))} ${predicate}`,
    itemRow: { line, name, category: "", quantity: "", note: otherValues.join(", "), warnings: [] },
  };
}

/**
 * Quotes each cell that only starts with a quote, such as `"Big" pot`, which would otherwise
 * extend over the following rows. LighterPack's older exports contain such cells.
 */
function repairQuotes(text: string, delimiter: Delimiter): string {
  const cellStart = `(?<=^|[${delimiter}\\n]) *`;
  const quotedCell = `("[^"]*(?:""[^"]*)*") *(?=[${delimiter}\\n]|$)`;
  const bareCell = `"[^${delimiter}\\n]*`;
  const pattern = new RegExp(`${cellStart}(?:${quotedCell}|${bareCell})`, "g");
  return text.replace(pattern, (cell, quoted: string | undefined) => {
    if (quoted === undefined) return `"${cell.replaceAll('"', '""')}"`;
    // Papa Parse may scan the remaining text for each quoted cell, and blank rows have no limit.
    return /^"\s*"$/.test(quoted) ? "" : quoted;
  });
}

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_CELL.test(cell) ? cell.slice(1) : cell;
}

/** Returns the first `maxCount` records of `text` that are not blank, with trimmed cells. */
export function parseRecords(text: string, delimiter: Delimiter, maxCount: number): TableRecord[] {
  const records: TableRecord[] = [];
  let line = 1;
  Papa.parse<string[]>(repairQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    step({ data }, parser) {
      const content = data.join("");
      if (content.trim() !== "") {
        records.push({ line, cells: data.map(cell => unescapeFormula(cell.trim())) });
      }
      line += content.split("\n").length;
      if (records.length === maxCount) parser.abort();
    },
  });
  return records;
}
