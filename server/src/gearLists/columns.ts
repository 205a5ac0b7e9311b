import { parseWeightUnit, type WeightUnit } from "@trailmuster/contract/weight";

/** The headers of each field, most specific first. */
const FIELD_HEADERS = {
  name: [
    "item name",
    "gear item",
    "gear name",
    "item",
    "items",
    "gear",
    "equipment",
    "name",
    "product",
    "product name",
    "article",
    "what",
    "thing",
    "title",
  ],
  category: [
    "category",
    "item category",
    "gear category",
    "categories",
    "cat",
    "group",
    "section",
    "type",
    "system",
  ],
  quantity: ["quantity", "qty", "qnty", "count", "how many", "amount", "pcs", "pieces"],
  /** Either a quantity or a row number. */
  number: ["number", "num", "no", "#"],
  note: [
    "desc",
    "description",
    "item description",
    "brand",
    "model",
    "details",
    "note",
    "notes",
    "comment",
    "comments",
    "remarks",
  ],
  unit: ["weight unit", "weight units", "unit", "units", "uom"],
  everyoneBrings: ["everyone brings"],
};
type Field = keyof typeof FIELD_HEADERS;

/** Matches headers such as "Total qty", "Quantity (pcs)" and "No. of items". */
const QUALIFIED_QUANTITY = /^(\w+ )?(qty|quantity)( \w+)?$|^(no|number|#) of (items|pieces)$/;
const FILLER_WORDS = ["s", "needed", "required"];
const WEIGHT_WORDS = ["weight", "weights", "wt", "wgt", "mass"];
const TOTAL_WORDS = ["total", "subtotal", "sum"];

interface WeightColumn {
  index: number;
  unit?: WeightUnit;
  isTotal: boolean;
}

/** The indexes of the columns that may hold each field, best first. */
export type Columns = Record<Field, number[]> & { weight: WeightColumn[] };

export const LIGHTERPACK_COLUMNS: Columns = {
  name: [0],
  category: [1],
  note: [2],
  quantity: [3],
  number: [],
  weight: [{ index: 4, isTotal: false }],
  unit: [5],
  everyoneBrings: [],
};

/** Splits "Weight (oz)", "weight_oz" and "weightOz" alike. */
function splitHeader(header: string): string[] {
  const spacedHeader = header.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2").toLowerCase();
  return (spacedHeader.match(/\p{L}+|\d+|[#%]/gu) ?? []).filter(
    word => !FILLER_WORDS.includes(word),
  );
}

function matchWeightColumn(words: string[], index: number): WeightColumn[] {
  const unit = words.map(parseWeightUnit).find(Boolean);
  const isTotal = words.some(word => TOTAL_WORDS.includes(word));
  const isOnlyUnit = unit !== undefined && words.length === (isTotal ? 2 : 1);
  const isWeight = isOnlyUnit || words.some(word => WEIGHT_WORDS.includes(word));
  const isOtherField = words.includes("%") || FIELD_HEADERS.unit.includes(words.join(" "));
  return isWeight && !isOtherField ? [{ index, unit, isTotal }] : [];
}

/** Returns undefined if no header names the item. */
export function matchColumns(headerCells: string[]): Columns | undefined {
  const headerWords = headerCells.map(splitHeader);
  const headers = headerWords.map(words => words.join(" "));
  const findIndexes = (field: Field): number[] =>
    FIELD_HEADERS[field].map(header => headers.indexOf(header)).filter(index => index >= 0);

  const noteIndexes = findIndexes("note");
  const descriptionIndex = noteIndexes.find(index => headers[index]?.includes("desc"));
  const [nameIndex = descriptionIndex] = findIndexes("name");
  if (nameIndex === undefined) return undefined;

  const qualifiedQuantityIndexes = headers.flatMap((header, index) =>
    QUALIFIED_QUANTITY.test(header) ? [index] : [],
  );
  const weightColumns = headerWords.flatMap(matchWeightColumn);
  const pieceColumns = weightColumns.filter(column => !column.isTotal);
  return {
    name: [nameIndex],
    category: findIndexes("category"),
    quantity: [...findIndexes("quantity"), ...qualifiedQuantityIndexes],
    number: findIndexes("number"),
    note: noteIndexes.filter(index => index !== nameIndex),
    weight: pieceColumns.length > 0 ? pieceColumns : weightColumns,
    unit: findIndexes("unit"),
    everyoneBrings: findIndexes("everyoneBrings"),
  };
}

export function countMatchedFields(columns: Columns): number {
  return Object.values(columns).filter(indexes => indexes.length > 0).length;
}
