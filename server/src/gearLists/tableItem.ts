// Reads the values of one record of a table.
import { formatColumnName } from "@trailmuster/contract/gearLists";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import {
  normalizeDigits,
  parseNumber,
  parseWeight,
  parseWeightUnit,
} from "@trailmuster/contract/weight";
import { type Column, findColumn, readCell } from "./columns";
import { parseItemText } from "./itemText";
import { parseQuantity } from "./quantities";
import { isAmount, isNumber, type TableRecord } from "./records";
import { EMPTY_VALUE, type ItemRow, quoteExcerpt } from "./rows";
import { chooseWeight, listWeightCells, type WeightFormat } from "./weightCells";

const MAX_COLUMN_WARNING_COUNT = 3;

/** Tells "500, g" of rice from a count that is followed by the unit of the weight's column. */
function isUnitOfQuantity(
  unitName: string,
  count: number,
  cells: string[],
  columns: Column[],
): boolean {
  const weightColumn = findColumn(columns, "weight", "totalWeight");
  if (!weightColumn) return true;
  const quantityIndex = findColumn(columns, "quantity")?.index ?? 0;
  if (columns[quantityIndex + 1]?.field !== "unit") return false;
  const hasOwnUnit = weightColumn.unit ?? parseWeight(cells[weightColumn.index] ?? "");
  return Boolean(hasOwnUnit) || !parseWeightUnit(unitName) || count > COUNT_LIMITS.gearQuantity;
}

/** Gives the row's unit to either its quantity or its weight. */
function readQuantity(
  cells: string[],
  columns: Column[],
): { quantity: string; weightUnitName?: string } {
  const quantity = normalizeDigits(readCell(cells, columns, "quantity"));
  const unitName = readCell(cells, columns, "unit").normalize("NFKC").replace(EMPTY_VALUE, "");
  const count = parseNumber(quantity);
  if (count && unitName && isUnitOfQuantity(unitName, count, cells, columns)) {
    return { quantity: `${quantity} ${unitName}` };
  }
  const headerUnit = count && findColumn(columns, "quantity")?.unit;
  return {
    quantity: headerUnit ? `${quantity} ${headerUnit}` : quantity,
    weightUnitName: unitName,
  };
}

/** Lists the numbers that are in a column whose field is a guess. */
function describeGuessedCells(cells: string[], columns: Column[]): string[] {
  return columns
    .filter(({ isGuess }) => isGuess)
    .flatMap(({ index, header, field }) => {
      const cell = cells[index] ?? "";
      const describeCell = (outcome: string): string =>
        `${quoteExcerpt(cell)} under ${quoteExcerpt(formatColumnName(header, index))} ${outcome}.`;
      if (field === null) return isAmount(cell) ? describeCell("wasn't read") : [];
      const isRead = field === "weight" || (field === "quantity" && cell !== "1");
      return isRead && isNumber(cell) ? describeCell(`was read as the ${field}`) : [];
    })
    .slice(0, MAX_COLUMN_WARNING_COUNT);
}

export function readTableItem(
  { line, cells, styledCells }: TableRecord,
  columns: Column[],
  format: WeightFormat,
): ItemRow {
  const { decimalMark } = format;
  const { quantity, weightUnitName } = readQuantity(cells, columns);
  const columnWeights = listWeightCells(cells, columns, weightUnitName);
  // A quantity such as "500 g" is the weight of the whole row.
  const isWeighedOut = !isNumber(quantity) && parseWeight(quantity) !== undefined;
  const weightCells = isWeighedOut
    ? [{ text: quantity, isTotal: false }, ...columnWeights]
    : columnWeights;

  const nameIndex = findColumn(columns, "name")?.index ?? 0;
  const nameText = styledCells?.[nameIndex] ?? { text: cells[nameIndex] ?? "" };
  const fields = parseItemText(nameText, { quantity, weight: weightCells[0] });
  const pieceCount = parseQuantity({ quantity: fields.quantity, decimalMark }).count ?? 1;
  const { weight = fields.weight, warning } = chooseWeight(weightCells, pieceCount, format);
  const noteCells = columns.map(({ field, index }) => field === "note" && cells[index]);
  return {
    line,
    name: fields.name,
    category: readCell(cells, columns, "category"),
    quantity: fields.quantity,
    weight,
    note: [fields.note, ...noteCells].filter(Boolean).join("\n"),
    warnings: fields.warnings.concat(warning ?? [], describeGuessedCells(cells, columns)),
    decimalMark,
  };
}
