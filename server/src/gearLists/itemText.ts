// Reads the count and the weight that are written inside an item's text.
import { parseWeight } from "@trailmuster/contract/weight";
import type { StyledText } from "./inlineMarkdown";
import { startsWithMeasure } from "./quantities";
import { type ItemRow, quoteExcerpt } from "./rows";

/** The first group of each is the count. None matches a size, such as "Tarp 8 x 10". */
const EXPLICIT_COUNTS = [
  /(?:(?:^| )x|(?<!\d)×)(\d+)(?=$|[,;:]| [^\d'"])/i,
  /(?<![\d'"]|\d ?(?:ft|in|c?m))(?:^| )[x×] (\d+)(?=$|[,;:]| [-–—(])/i,
  / (\d+)[x×](?=$|[,;:]| \D)/i,
  /\((?:[x×]|qty:?) ?(\d+)\)/i,
  /\((\d+) ?[x×](?: ?=)?\)/i,
  /\((\d)\)(?=$|[,;:]| [-–—(])/,
  /^(\d{1,3}) ?[x×] (?=\p{L})/iu,
];
const COUNT = String.raw`[1-9]\d{0,2}(?:(?: ?[-–] ?| to | or )\d{1,3}|\+)?`;
const COUNT_NOUN = String.raw` ?(?:[x×]|pcs?\.?|pieces?|pairs?|prs?\.?|sets?)`;
/** The first group of each starts with a number that is probably the count. */
const PROBABLE_COUNTS = [
  String.raw`\((${COUNT}(?:${COUNT_NOUN})?(?: each| per \p{L}+)?)\)`,
  `(?:^|[:,] | [-–—] )(${COUNT}(?:${COUNT_NOUN})?)$`,
  ` (${COUNT}${COUNT_NOUN})$`,
  String.raw`^(${COUNT} ?[x×]) (?=[\d.,]+[ -]?(?:m?l|m|gal|lit|p|man)\p{L}*\b)`,
  String.raw`^(${COUNT}(?:${COUNT_NOUN})?) (?:of )?(?![x×] |to |or )(?=\p{L})`,
].map(source => new RegExp(source, "iu"));
/** A whole number that stands alone, and is not a year or part of a size or a rating. */
const LONE_NUMBER =
  /(?<=^|[ (])(?<!\d ?[x×] |spf |size )(?!(?:19|20)\d\d\b)\d{1,4}(?=$|[ )]|, )(?! ?[x×] ?\d)/gi;

const FRACTION = String.raw`(?:\d{1,3}[ -])?\d/\d|\d{0,3}[¼½¾]`;
/** "1 200" is one number after a separator, but two in "Hubba 2 900 g". */
const SPACED_THOUSANDS = String.raw`(?<=[-–—:,(] ?)\d{1,2} \d{3}`;
const NUMBER = String.raw`(?:${FRACTION}|${SPACED_THOUSANDS}|\.?\d[\d.,]{0,9})`;
const LARGE_PART = String.raw`${NUMBER} ?(?:kgs?|kilos?|lbs?|pounds?)(?!\p{L})\.?`;
const SMALL_PART = String.raw`${NUMBER} ?(?:g|gr|grams?|oz|ounces?)(?!\p{L})\.?`;
const POUNDS_AND_OUNCES = String.raw`${NUMBER} ?(?:lbs?|pounds?)\.?,? ?${NUMBER} ?(?:oz|ounces?)\b\.?`;
/** The groups are the weight, and the word that says how many pieces it covers. */
const WEIGHT = new RegExp(
  String.raw`(?<![\p{L}\d.,/])(?:[~≈] ?)?(${POUNDS_AND_OUNCES}|${LARGE_PART}|${SMALL_PART})(?: (each|ea|total)\b)?`,
  "giu",
);
/** Beside one of these words, ounces are usually a volume. */
const CONTAINER = /bottle|nalgene|mug|cup|flask|thermos|jug|bladder|tumbler/i;

type ItemFields = Pick<ItemRow, "name" | "quantity" | "weight" | "note" | "warnings">;
type TextField = "name" | "note";
const TEXT_FIELDS: TextField[] = ["name", "note"];

function splitAround(match: RegExpExecArray): [before: string, after: string] {
  return [match.input.slice(0, match.index), match.input.slice(match.index + match[0].length)];
}

function trimSeparators(text: string): string {
  return text.replace(/^[-–—:,; ]+|(?<![-–—:,; ])[-–—:,; ]+$/g, "");
}

/** Removes `match` from its input, with the brackets and separators that it leaves empty. */
function removeMatch(match: RegExpExecArray): string {
  const text = splitAround(match)
    .join(" ")
    .replace(/\s+/g, " ")
    .replace(/\([,; ]+/g, "(")
    .replace(/[,;]? \)/g, ")")
    .replace(/ ?(\(\)|\[ \])| (?=[,;:])/g, "");
  return trimSeparators(text);
}

function findWeights(text: string): RegExpExecArray[] {
  return [...text.matchAll(WEIGHT)].filter(match => parseWeight(match[1] ?? "") !== undefined);
}

function extractWeight(fields: ItemFields): ItemFields {
  const matches = TEXT_FIELDS.flatMap(field =>
    findWeights(fields[field]).map(match => {
      const [before, after] = splitAround(match);
      const isSetApart = /(^|[-–—:,;=([] ?)$/.test(before) && /^ ?($|[-–—,;()\]])/.test(after);
      const isRangeOrRate = /\d[-–]$/.test(before) || /^(\/| per )/.test(after);
      return { field, match, isSetApart, isRangeOrRate };
    }),
  );
  const best = matches.find(({ isSetApart }) => isSetApart) ?? matches[0];
  if (!best) return fields;

  const { field, match, isSetApart, isRangeOrRate } = best;
  const [, text = "", qualifier = ""] = match;
  const addWarning = (warning: string): string[] => [...fields.warnings, warning];
  const rest = removeMatch(match);
  const isVolume = /^\d+ ?(oz|ounce)/i.test(text) && CONTAINER.test(fields.name);
  if (isVolume || isRangeOrRate || (field === "note" ? !isSetApart : rest === "")) {
    return { ...fields, warnings: addWarning(`${quoteExcerpt(text)} wasn't read as the weight.`) };
  }
  const isGuess = !isSetApart || matches.length > 1;
  return {
    ...fields,
    [field]: rest,
    weight: { text, isTotal: /total/i.test(qualifier) || /= ?$/.test(splitAround(match)[0]) },
    warnings: isGuess
      ? addWarning(`${quoteExcerpt(text)} was read as the weight.`)
      : fields.warnings,
  };
}

function findCount(text: string, patterns: RegExp[]): RegExpExecArray | undefined {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    if (!match) continue;
    const isMeasure = /\d ?$/.test(match[0]) && startsWithMeasure(splitAround(match)[1]);
    if (!isMeasure) return match;
  }
  return undefined;
}

function extractCountFrom(fields: ItemFields, field: TextField): ItemFields | undefined {
  const explicitMatch = findCount(fields[field], EXPLICIT_COUNTS);
  const match = explicitMatch ?? findCount(fields[field], PROBABLE_COUNTS);
  if (!match) return undefined;
  const [, countText = ""] = match;
  const quantity = String(Number.parseInt(countText, 10));
  const result = { ...fields, [field]: removeMatch(match), quantity };
  if (result.name === "") return undefined;
  if (explicitMatch) return result;
  const warning = `The quantity ${quantity} was guessed from ${quoteExcerpt(fields[field])}.`;
  return {
    ...result,
    note: countText === quantity ? result.note : `Quantity: ${countText}\n${result.note}`.trim(),
    warnings: [...fields.warnings, warning],
  };
}

function reportLoneNumber(fields: ItemFields): ItemFields {
  const match = [...fields.name.matchAll(LONE_NUMBER)].find(
    match => !startsWithMeasure(splitAround(match)[1]),
  );
  if (!match) return fields;
  const warning = `“${match[0]}” wasn't read as the quantity, and stays in the name.`;
  return { ...fields, warnings: [...fields.warnings, warning] };
}

function extractCount(fields: ItemFields): ItemFields {
  return (
    extractCountFrom(fields, "name") ?? extractCountFrom(fields, "note") ?? reportLoneNumber(fields)
  );
}

/** "Chairs x3 (12 kg)" may also mean 12 kg in all. */
function reportPieceWeight(fields: ItemFields, text: string): ItemFields {
  const { weight, quantity } = fields;
  const hasSeveralPieces = Number.parseFloat(quantity) > 1;
  if (!weight || weight.isTotal || !hasSeveralPieces || /\b(each|ea)\b/i.test(text)) return fields;
  const warning = `${quoteExcerpt(weight.text)} was counted for each piece, not for all ${quantity}.`;
  return { ...fields, warnings: [...fields.warnings, warning] };
}

/**
 * Reads a bullet, a line or a name cell. A leading bold span is the name, and what follows it the
 * note. A value that is in `cellValues` is not looked for in the text.
 */
export function parseItemText(
  { text, boldPrefix }: StyledText,
  cellValues: Pick<ItemRow, "quantity" | "weight"> = { quantity: "" },
): ItemFields {
  const name = boldPrefix ? trimSeparators(boldPrefix) : text;
  const note = boldPrefix ? trimSeparators(text.slice(boldPrefix.length)) : "";
  const textFields: ItemFields = { name, note, warnings: [], ...cellValues };
  if (!/[\d¼½¾]/.test(text)) return textFields;
  const fields = textFields.weight ? textFields : extractWeight(textFields);
  const countedFields = fields.quantity ? fields : extractCount(fields);
  return cellValues.weight ? countedFields : reportPieceWeight(countedFields, text);
}
