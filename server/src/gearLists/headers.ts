import { parseWeightUnit, type WeightUnit } from "@trailmuster/contract/weight";

/** The headers of each kind of column, most specific first. */
const HEADERS = {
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
  /** A quantity, unless the values are row numbers or not numbers. */
  number: ["number", "num", "no", "nr", "#", "need", "needed", "required"],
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
  broughtBy: [
    "brought by",
    "who",
    "assigned to",
    "assigned",
    "assignee",
    "bringer",
    "carried by",
    "carrier",
    "provided by",
    "responsible",
    "person responsible",
    "owner",
    "person",
  ],
  everyoneBrings: ["everyone brings"],
};
type ListedKind = keyof typeof HEADERS;
/** An unrelated column is known to be neither a field nor a person. */
export type HeaderKind = ListedKind | "weight" | "pieceWeight" | "totalWeight" | "unrelated";

export interface HeaderMatch {
  kind: HeaderKind;
  /** Of two columns of one kind, that with the lower rank is read. */
  rank: number;
}

const EXACT_MATCHES = new Map(
  (Object.keys(HEADERS) as ListedKind[]).flatMap(kind =>
    HEADERS[kind].map((header, rank): [string, HeaderMatch] => [header, { kind, rank }]),
  ),
);
const PATTERN_RANK = 100;
const MAX_HEADER_LENGTH = 80;

// These match a header's words, in lower case and joined by spaces.
const FILLER_WORD = / (s|needed|required)\b|^(needed|required) /g;
/** "Total qty", "Quantity (pcs)" or "No. of items". */
const QUALIFIED_QUANTITY =
  /^(\w+ )?(qty|quantity)( \w+){0,2}$|^(no|number|#) of (items|pieces)$|^amount \w+$/;
const WHO_QUESTION = /^who\b.* (bring|carr|has|have|tak|pack)/;
const WEIGHT_WORD = /\b(weights?|wt|wgt|mass)\b/;
const TOTAL_WORD = /\b(total|subtotal|sum)\b/;
const PIECE_WORD = /\b(each|ea|unit|item|piece|single)\b/;
const UNRELATED_WORD =
  /%|\b(price|cost|value|paid|owes?|usd|eur|gbp|id|sku|url|link|year|date|size|priority|rating|k?cal(ories)?|worn|consumable|have|got|own(ed)?|buy|bought|pack(ed)?|check(ed)?|done|status|optional|essential|shared|personal|spring|summer|autumn|fall|winter)\b/;

/** Splits "Weight (oz)", "weight_oz" and "weightOz" alike. */
function splitHeader(header: string): string[] {
  if (header.length > MAX_HEADER_LENGTH) return [];
  const spacedHeader = header.normalize("NFKC").replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2");
  return spacedHeader.toLowerCase().match(/\p{L}+|\d+|[#%]/gu) ?? [];
}

export function findHeaderUnit(header: string): WeightUnit | undefined {
  return splitHeader(header).map(parseWeightUnit).find(Boolean);
}

function matchPattern(words: string[]): HeaderKind | undefined {
  const text = words.join(" ");
  const otherWords = words.filter(word => !TOTAL_WORD.test(word) && !PIECE_WORD.test(word));
  const isOnlyUnit = parseWeightUnit(otherWords.join(" ")) !== undefined;
  if ((isOnlyUnit || WEIGHT_WORD.test(text)) && !words.includes("%")) {
    if (TOTAL_WORD.test(text)) return "totalWeight";
    return PIECE_WORD.test(text) ? "pieceWeight" : "weight";
  }
  if (QUALIFIED_QUANTITY.test(text)) return "quantity";
  if (WHO_QUESTION.test(text)) return "broughtBy";
  return UNRELATED_WORD.test(text) ? "unrelated" : undefined;
}

export function matchHeader(header: string): HeaderMatch | undefined {
  const words = splitHeader(header);
  const exactMatch = EXACT_MATCHES.get(words.join(" ").replace(FILLER_WORD, ""));
  if (exactMatch) return exactMatch;
  const kind = matchPattern(words);
  return kind && { kind, rank: PATTERN_RANK };
}

/** Returns the kinds of field that `cells` name. */
export function matchHeaderKinds(cells: string[]): Set<HeaderKind> {
  const kinds = cells.flatMap(cell => (cell && matchHeader(cell)?.kind) || []);
  return new Set(kinds.filter(kind => kind !== "unrelated"));
}
