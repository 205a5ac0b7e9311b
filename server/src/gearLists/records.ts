import { FORMULA_CELL } from "@trailmuster/contract/gearLists";
import Papa from "papaparse";

export const DELIMITERS = ["\t", ";", ",", "|"] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export interface TableRecord {
  /** The 1-based line on which the record starts. */
  line: number;
  cells: string[];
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
