import {
  AMBIGUOUS_NUMBER,
  type DecimalMark,
  GRAMS_PER_UNIT,
  parseNumber,
  parseWeight,
} from "@trailmuster/contract/weight";
import type { Columns } from "./columns";
import type { Delimiter, TableRecord } from "./records";
import type { WeightCell } from "./rows";

export function findNumbers(text: string): string[] {
  return text.match(/\d+(?:[.,]\d+)*/g) ?? [];
}

/** Returns the decimal mark of the table's weights, or undefined if they show none or both. */
export function detectDecimalMark(
  records: TableRecord[],
  columns: Columns,
  delimiter: Delimiter,
): DecimalMark | undefined {
  const numbers = records.flatMap(({ cells }) =>
    findNumbers(readWeightCell(cells, columns)?.text ?? ""),
  );
  const hasDecimals = (pattern: RegExp): boolean =>
    numbers.some(number => pattern.test(number) && !AMBIGUOUS_NUMBER.test(number));
  const hasComma = hasDecimals(/,\d+$/);
  const hasPoint = hasDecimals(/\.\d+$/);
  if (hasComma) return hasPoint ? undefined : ",";
  // Spreadsheets separate cells with commas only in locales that have a decimal point.
  const isPointImplied = delimiter === "," && numbers.some(number => number.includes("."));
  return hasPoint || isPointImplied ? "." : undefined;
}

/** Joins a weight that is split over a pounds column and an ounces column. */
function joinPoundsAndOunces(weightCells: WeightCell[]): WeightCell | undefined {
  const pounds = weightCells.find(cell => cell.unit === "lb");
  const ounces = weightCells.find(cell => cell.unit === "oz");
  if (!pounds || !ounces || !/^\d+$/.test(pounds.text)) return undefined;
  const ounceGrams = parseWeight(`${ounces.text} oz`);
  if (ounceGrams === undefined || ounceGrams >= GRAMS_PER_UNIT.lb) return undefined;
  return { ...pounds, text: `${pounds.text} lb ${ounces.text} oz` };
}

/** Of several weight columns, prefers a small unit, whose values are the least rounded. */
export function readWeightCell(cells: string[], columns: Columns): WeightCell | undefined {
  const unitName = columns.unit.map(index => cells[index]?.normalize("NFKC")).find(Boolean);
  const weightCells = columns.weight.flatMap(({ index, unit, isTotal }) => {
    const text = cells[index]?.normalize("NFKC");
    if (!text) return [];
    const takesRowUnit = unitName && !unit && parseNumber(text) !== undefined;
    return [{ text: takesRowUnit ? `${text} ${unitName}` : text, unit, isTotal }];
  });
  return (
    joinPoundsAndOunces(weightCells) ??
    weightCells.find(({ unit }) => unit !== "kg" && unit !== "lb") ??
    weightCells[0]
  );
}
