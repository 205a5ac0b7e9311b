import type { UnitSystem } from "./profiles";

export const WEIGHT_UNITS = ["g", "kg", "oz", "lb"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const GRAMS_PER_UNIT: Record<WeightUnit, number> = {
  g: 1,
  kg: 1000,
  oz: 28.349523125,
  lb: 453.59237,
};
export const OUNCES_PER_POUND = 16;

const UNIT_NAMES: Record<WeightUnit, RegExp> = {
  g: /^(g|gr|gms?|grams?|gramm(es?)?)\.?$/i,
  kg: /^(kgs?|kilos?|kilograms?|kilogramm(es?)?)\.?$/i,
  oz: /^(ozs?|ounces?)\.?$/i,
  lb: /^(lbs?|pounds?)\.?$/i,
};

export function parseWeightUnit(text: string): WeightUnit | undefined {
  return WEIGHT_UNITS.find(unit => UNIT_NAMES[unit].test(text));
}

export type DecimalMark = "." | ",";

/** Matches "1,250" and "1.250", whose mark may be a decimal mark or a thousands separator. */
export const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER = /^(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** Parses a non-negative number. An ambiguous one is a decimal unless `decimalMark` differs. */
export function parseNumber(text: string, decimalMark?: DecimalMark): number | undefined {
  const isDecimal = decimalMark === undefined || text.includes(decimalMark);
  if (PLAIN_NUMBER.test(text) && (isDecimal || !AMBIGUOUS_NUMBER.test(text))) {
    return Number(text.replace(",", "."));
  }
  const separator = GROUPED_NUMBER.exec(text)?.[1];
  return separator ? Number(text.replaceAll(separator, "").replace(",", ".")) : undefined;
}

/** Converts full-width digits to ASCII, and "1½" to "1 1/2". */
export function normalizeDigits(text: string): string {
  return text
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, " ")
    .normalize("NFKC")
    .replaceAll("⁄", "/");
}

// Other denominators are more likely two alternatives, as in "110/230 g".
const FRACTION = /^(?:(\d+)[\s-])?(\d+)\/([2348]|16)$/;

function parseFraction(text: string): number | undefined {
  const [, whole = "0", numerator, denominator] = FRACTION.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(whole) + fraction : undefined;
}

function convertToGrams(
  numberText: string,
  unit: WeightUnit | undefined,
  decimalMark: DecimalMark | undefined,
): number | undefined {
  // Gear is not weighed to the milligram, so "1,250 g" has a thousands separator.
  if (unit === "g" && !decimalMark && AMBIGUOUS_NUMBER.test(numberText)) {
    return Number(numberText.replace(/[.,]/, ""));
  }
  const amount = parseNumber(numberText, decimalMark) ?? parseFraction(numberText);
  return amount === undefined || !unit ? undefined : amount * GRAMS_PER_UNIT[unit];
}

const MAX_WEIGHT_TEXT_LENGTH = 60;
// A number, then the name of its unit if there is one. A comma after a unit separates two parts.
const WEIGHT_PART =
  /([\d.,](?:[\d.,'’]|[\s/-]\d)*(?:e[+-]?\d+)?)\s*(?:([a-z]+\.?)\s*(?:,(?=\s*\d))?)?\s*/gi;

/**
 * Converts text such as "1,5 kg", "1 1/2 lb" or "2 lb 3 oz" to grams. `defaultUnit` applies to a
 * number that stands alone. Returns undefined if `text` is not a weight or has no known unit.
 */
export function parseWeight(
  text: string,
  defaultUnit?: WeightUnit,
  decimalMark?: DecimalMark,
): number | undefined {
  if (text.length > MAX_WEIGHT_TEXT_LENGTH) return undefined;
  const normalizedText = normalizeDigits(text);
  if (normalizedText.replace(WEIGHT_PART, "").trim() !== "") return undefined;
  let totalGrams: number | undefined;
  for (const [, numberText = "", unitName] of normalizedText.matchAll(WEIGHT_PART)) {
    if (!unitName && totalGrams !== undefined) return undefined;
    const unit = unitName ? parseWeightUnit(unitName) : defaultUnit;
    const grams = convertToGrams(numberText, unit, decimalMark);
    if (grams === undefined) return undefined;
    totalGrams = (totalGrams ?? 0) + grams;
  }
  return totalGrams;
}

function convertFromGrams(grams: number, unit: WeightUnit, decimalCount: number): number {
  return Number((grams / GRAMS_PER_UNIT[unit]).toFixed(decimalCount));
}

/** Formats an item's weight: "620 g", "1.25 kg", "2.6 oz" or "3 lb 2 oz". */
export function formatWeight(grams: number, unitSystem: UnitSystem): string {
  if (unitSystem === "metric") {
    const roundedGrams = convertFromGrams(grams, "g", 1);
    if (roundedGrams < GRAMS_PER_UNIT.kg) return `${roundedGrams} g`;
    return `${convertFromGrams(grams, "kg", 2)} kg`;
  }
  const ounces = convertFromGrams(grams, "oz", grams < GRAMS_PER_UNIT.oz ? 2 : 1);
  if (ounces < OUNCES_PER_POUND) return `${ounces} oz`;
  const wholeOunces = convertFromGrams(grams, "oz", 0);
  const pounds = Math.floor(wholeOunces / OUNCES_PER_POUND);
  const remainingOunces = wholeOunces % OUNCES_PER_POUND;
  return remainingOunces === 0 ? `${pounds} lb` : `${pounds} lb ${remainingOunces} oz`;
}

/** Formats a sum of weights in one unit, so that sums compare at a glance: "0.3 kg", "7.9 lb". */
export function formatTotalWeight(grams: number, unitSystem: UnitSystem): string {
  const unit = unitSystem === "metric" ? "kg" : "lb";
  return `${convertFromGrams(grams, unit, grams < GRAMS_PER_UNIT[unit] ? 2 : 1)} ${unit}`;
}
