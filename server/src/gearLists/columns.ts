// Proposes a field for each column of a table: by its header, and failing that by its values.
import type { ColumnField } from "@trailmuster/contract/gearLists";
import {
  normalizeDigits,
  parseWeight,
  parseWeightUnit,
  type WeightUnit,
} from "@trailmuster/contract/weight";
import { findHeaderUnit, type HeaderKind, type HeaderMatch, matchHeader } from "./headers";
import { isAmount, isNumber, type TableRecord } from "./records";
import { EMPTY_VALUE, isTrueForMost } from "./rows";

const LIGHTERPACK_FIELDS: ColumnField[] = [
  "name",
  "category",
  "note",
  "quantity",
  "weight",
  "unit",
];
const PERSON_NAME = /^[\p{Lu}\p{Lo}][\p{L}\p{M}'’.-]*( [\p{Lu}&][\p{L}\p{M}'’.-]*){0,2}$/u;
const PERSON_MARK = /^([xX×✓✔✅☑]\uFE0F?|\d{1,2}([.,]0+)?)$/u;
const MIN_NUMBERED_ROW_COUNT = 3;
/** A column of names has nearly as many distinct values as any other column. */
const MIN_NAME_VARIETY = 0.7;

export interface Column {
  index: number;
  header: string;
  match?: HeaderMatch;
  /** The unit of weight that the header names. */
  unit?: WeightUnit;
  /** The cells that are not empty. */
  values: string[];
  field: ColumnField | null;
  /** True if `field` was inferred from the values, or if it is null although they are numbers. */
  isGuess: boolean;
}

export function createColumns(header: string[], records: TableRecord[], count: number): Column[] {
  return Array.from({ length: count }, (_, index) => {
    const title = header[index] ?? "";
    return {
      index,
      header: title,
      match: matchHeader(title),
      unit: findHeaderUnit(title),
      values: records
        .map(({ cells }) => cells[index] ?? "")
        .filter(cell => !EMPTY_VALUE.test(cell)),
      field: null,
      isGuess: false,
    };
  });
}

export function findColumn(columns: Column[], ...fields: ColumnField[]): Column | undefined {
  return columns.find(({ field }) => field !== null && fields.includes(field));
}

export function readCell(cells: string[], columns: Column[], field: ColumnField): string {
  return cells[findColumn(columns, field)?.index ?? -1] ?? "";
}

function isNumeric({ values }: Column): boolean {
  return isTrueForMost(values, isAmount);
}

/** Row numbers may have gaps, and may restart in each section. */
function hasRowNumbers({ values, index }: Column): boolean {
  const numbers = values.map(value => Number(normalizeDigits(value))).filter(Number.isFinite);
  const steps = numbers.slice(1).map((number, index) => number - (numbers[index] ?? 0));
  const isCounting =
    numbers.length >= MIN_NUMBERED_ROW_COUNT && isTrueForMost(steps, step => step === 1);
  if (index > 0) return isCounting && steps.every(step => step > 0);
  return isCounting || steps.every(step => step > 0);
}

function assignField(columns: Column[], field: ColumnField, isGuess = false): void {
  for (const column of columns) Object.assign(column, { field, isGuess });
}

function assignByHeader(columns: Column[]): void {
  const filterByKind = (kind: HeaderKind): Column[] =>
    columns.filter(column => column.match?.kind === kind && !column.field);
  /** Takes every column with the best header, because tables may stand side by side. */
  function assignBest(candidates: Column[], field: ColumnField, isGuess = false): void {
    const [best] = candidates.toSorted((a, b) => (a.match?.rank ?? 0) - (b.match?.rank ?? 0));
    if (findColumn(columns, field)) return;
    assignField(
      candidates.filter(({ header }) => header === best?.header),
      field,
      isGuess,
    );
  }

  const isItemNumber = (column: Column): boolean =>
    /^item$/i.test(column.header) && isNumeric(column);
  assignBest(
    filterByKind("name").filter(column => !isItemNumber(column)),
    "name",
  );
  assignBest(
    filterByKind("note").filter(({ header }) => /desc/i.test(header)),
    "name",
  );

  const isMoney = ({ values }: Column): boolean =>
    isTrueForMost(values, value => /\p{Sc}/u.test(value));
  assignBest(
    filterByKind("quantity").filter(column => !isMoney(column)),
    "quantity",
  );
  assignBest(filterByKind("unit").filter(isNumeric), "quantity");
  const countColumns = filterByKind("number").filter(
    column => isNumeric(column) && !hasRowNumbers(column),
  );
  assignBest(
    countColumns.filter(({ index }) => index > 0),
    "quantity",
  );
  // In the first column, the numbers may be identifiers.
  assignBest(countColumns, "quantity", true);

  for (const field of ["category", "unit", "broughtBy", "everyoneBrings"] as const) {
    assignBest(filterByKind(field), field);
  }
  const pieceColumns = filterByKind("pieceWeight");
  assignField(filterByKind("weight"), pieceColumns.length > 0 ? "totalWeight" : "weight");
  assignField(pieceColumns, "weight");
  assignField(filterByKind("totalWeight"), "totalWeight");
  assignField(filterByKind("note"), "note");
}

function isInLighterPackOrder({ cells }: TableRecord): boolean {
  const [name = "", category = "", note = "", quantity = "", weight = "", unit = ""] = cells;
  return (
    /\p{L}/u.test(name) &&
    !isAmount(category) &&
    (unit === "" ? !isAmount(note) : parseWeightUnit(unit) !== undefined) &&
    (quantity === "" || isNumber(normalizeDigits(quantity))) &&
    (weight === "" || isAmount(weight))
  );
}

function assignLighterPackOrder(columns: Column[]): void {
  // Units of weight in the sixth column confirm the order.
  const isGuess = !columns[LIGHTERPACK_FIELDS.indexOf("unit")]?.values.length;
  for (const [index, field] of LIGHTERPACK_FIELDS.entries()) {
    assignField(columns.slice(index, index + 1), field, isGuess);
  }
}

function assignNameByValues(columns: Column[]): void {
  const isText = (value: string): boolean => /\p{L}/u.test(value) && !isAmount(value);
  const countDistinct = ({ values }: Column): number => new Set(values).size;
  const candidates = columns.filter(({ field, values }) => !field && isTrueForMost(values, isText));
  const minCount = MIN_NAME_VARIETY * Math.max(...candidates.map(countDistinct));
  const column = candidates.find(candidate => countDistinct(candidate) >= minCount);
  if (column) assignField([column], "name", true);
}

function assignOthersByValues(columns: Column[]): void {
  const listUnknown = (): Column[] => columns.filter(({ field, match }) => !field && !match);
  if (!findColumn(columns, "weight", "totalWeight")) {
    const weightColumns = listUnknown().filter(({ values }) =>
      isTrueForMost(values, value => parseWeight(value) !== undefined),
    );
    assignField(weightColumns.slice(0, 1), "weight", true);
  }
  // In a language whose headers are unknown, any of them looks like a person's name.
  if (!findColumn(columns, "name")?.isGuess && !findColumn(columns, "broughtBy")) {
    const people = listUnknown().filter(
      ({ header, values }) =>
        PERSON_NAME.test(header) &&
        !/^total/i.test(header) &&
        values.every(value => PERSON_MARK.test(normalizeDigits(value))),
    );
    const hasMarks = people.some(({ values }) => values.length > 0);
    if (people.length > 1 && hasMarks) assignField(people, "person", true);
  }
  for (const column of listUnknown()) column.isGuess = isNumeric(column);
}

/** Sets the `field` of `columns`. */
export function proposeFields(columns: Column[], records: TableRecord[]): void {
  const hasHeader = columns.some(({ header }) => header !== "");
  if (!hasHeader && isTrueForMost(records, isInLighterPackOrder)) {
    assignLighterPackOrder(columns);
    return;
  }
  assignByHeader(columns);
  if (!findColumn(columns, "name")) assignNameByValues(columns);
  assignOthersByValues(columns);
}
