// Reads one weight from a row's weight columns.
import {
  AMBIGUOUS_NUMBER,
  type DecimalMark,
  GRAMS_PER_UNIT,
  normalizeDigits,
  OUNCES_PER_POUND,
  parseNumber,
  parseWeight,
} from "@trailmuster/contract/weight";
import type { Column } from "./columns";
import { isNumber, type TableRecord } from "./records";
import { EMPTY_VALUE, isTrueForMost, quoteExcerpt, type WeightCell } from "./rows";

/** Two weights within this ratio of each other, beyond their rounding, are the same weight. */
const WEIGHT_TOLERANCE = 0.05;

/** Where the cells come from, which tells how their numbers are written. */
export type NumberSource = "workbook" | "commaSeparated" | "otherText";

export interface WeightFormat {
  /** Undefined if the weights show no decimal mark, or both. */
  decimalMark: DecimalMark | undefined;
  /** How a column of pounds relates to a column of ounces. */
  pounds: "added" | "converted" | "probablyAdded" | "probablyConverted";
}

export function findNumbers(text: string): string[] {
  return text.match(/\d+(?:[.,]\d+)*/g) ?? [];
}

/** `unitName` is the row's own unit, for the numbers whose header names none. */
export function listWeightCells(cells: string[], columns: Column[], unitName = ""): WeightCell[] {
  const weightCells: WeightCell[] = [];
  for (const { index, field, unit } of columns) {
    if (field !== "weight" && field !== "totalWeight") continue;
    const text = normalizeDigits(cells[index] ?? "").replace(/^[~≈] ?| (each|ea\.?)$/gi, "");
    if (EMPTY_VALUE.test(text)) continue;
    const takesRowUnit = unitName && !unit && isNumber(text);
    const isTotal = field === "totalWeight";
    weightCells.push({ text: takesRowUnit ? `${text} ${unitName}` : text, unit, isTotal });
  }
  return weightCells;
}

function detectDecimalMark(cells: WeightCell[], source: NumberSource): DecimalMark | undefined {
  if (source === "workbook") return ".";
  const numbers = cells.flatMap(({ text }) => findNumbers(text));
  const hasDecimals = (pattern: RegExp): boolean =>
    numbers.some(number => pattern.test(number) && !AMBIGUOUS_NUMBER.test(number));
  const hasComma = hasDecimals(/,\d+$/);
  const hasPoint = hasDecimals(/\.\d+$/);
  if (hasComma) return hasPoint ? undefined : ",";
  // Spreadsheets separate cells with commas only in locales that have a decimal point.
  const isPointImplied = source === "commaSeparated" && numbers.some(text => text.includes("."));
  return hasPoint || isPointImplied ? "." : undefined;
}

interface PoundsAndOunces {
  pounds: number;
  ounces: number;
}

/** Returns the weights of one piece or, if there are none, the totals. */
function selectPrimaryCells(cells: WeightCell[]): WeightCell[] {
  return cells.every(cell => cell.isTotal) ? cells : cells.filter(cell => !cell.isTotal);
}

function findPoundsAndOunces(cells: WeightCell[]): PoundsAndOunces | undefined {
  const [pounds, ounces] = (["lb", "oz"] as const).map(unit =>
    parseNumber(cells.find(cell => cell.unit === unit)?.text ?? ""),
  );
  return pounds && ounces ? { pounds, ounces } : undefined;
}

function canBeAdded({ pounds, ounces }: PoundsAndOunces): boolean {
  return Number.isInteger(pounds) && ounces < OUNCES_PER_POUND;
}

function relatePoundsToOunces(rows: WeightCell[][], columns: Column[]): WeightFormat["pounds"] {
  const pairs = rows.flatMap(cells => findPoundsAndOunces(selectPrimaryCells(cells)) ?? []);
  const canBeConverted = ({ pounds, ounces }: PoundsAndOunces): boolean =>
    Math.abs(ounces / OUNCES_PER_POUND - pounds) <= 0.5;
  const decisivePairs = pairs.filter(pair => canBeAdded(pair) !== canBeConverted(pair));
  if (decisivePairs.length > 0) {
    return isTrueForMost(decisivePairs, canBeAdded) ? "added" : "converted";
  }
  const firstUnit = columns.find(({ unit }) => unit === "lb" || unit === "oz")?.unit;
  return firstUnit === "lb" ? "probablyAdded" : "probablyConverted";
}

export function inspectWeights(
  records: TableRecord[],
  columns: Column[],
  source: NumberSource,
): WeightFormat {
  const rows = records.map(({ cells }) => listWeightCells(cells, columns));
  return {
    decimalMark: detectDecimalMark(rows.flat(), source),
    pounds: relatePoundsToOunces(
      rows.filter(cells => cells.length > 1),
      columns,
    ),
  };
}

/** Returns half of the last digit's value, in grams. */
function getRoundingError({ text, unit = "g" }: WeightCell): number {
  const decimalCount = /[.,](\d+)/.exec(text)?.[1]?.length ?? 0;
  return GRAMS_PER_UNIT[unit] / 10 ** decimalCount / 2;
}

function isSameWeight(
  cells: [WeightCell, WeightCell],
  pieceCount: number,
  format: WeightFormat,
): boolean {
  const getScale = (cell: WeightCell): number => (cell.isTotal ? 1 : pieceCount);
  const [first = 0, second = 0] = cells.map(
    cell => (parseWeight(cell.text, cell.unit ?? "g", format.decimalMark) ?? 0) * getScale(cell),
  );
  const roundingError = cells.reduce(
    (sum, cell) => sum + getRoundingError(cell) * getScale(cell),
    0,
  );
  return Math.abs(first - second) <= roundingError + first * WEIGHT_TOLERANCE;
}

/** Returns the row's weight, and a warning if that took a guess or left a different one unread. */
export function chooseWeight(
  allCells: WeightCell[],
  pieceCount: number,
  format: WeightFormat,
): { weight?: WeightCell; warning?: string } {
  const cells = allCells.filter(({ text }) => parseNumber(text) !== 0);
  const primaryCells = selectPrimaryCells(cells);
  // The values of a small unit are the least rounded.
  const weight = primaryCells.find(({ unit }) => unit !== "kg" && unit !== "lb") ?? primaryCells[0];
  if (!weight || cells.length === 1) return { weight: weight ?? allCells[0] };

  const pair = findPoundsAndOunces(primaryCells);
  if (pair && canBeAdded(pair) && format.pounds !== "converted") {
    const [pounds, ounces] = [`${pair.pounds} lb`, `${pair.ounces} oz`];
    if (format.pounds === "probablyConverted") {
      return { weight, warning: `${pounds} was read as ${ounces} rounded, and wasn't added.` };
    }
    const ouncesText = primaryCells.find(({ unit }) => unit === "oz")?.text;
    return {
      weight: { ...weight, text: `${pounds} ${ouncesText} oz` },
      warning: format.pounds === "added" ? undefined : `${pounds} and ${ounces} were added up.`,
    };
  }
  const other = cells.find(cell => !isSameWeight([weight, cell], pieceCount, format));
  const label = other?.isTotal ? "total weight" : "other weight";
  return {
    weight,
    warning: other && `The ${label}, ${quoteExcerpt(other.text)}, doesn't match and wasn't read.`,
  };
}
