import { getCurrencyPrefix, getDecimalCount } from "./currencies";
import { formatDecimal, formatMoney } from "./money";

export type ParsedAmount =
  | { isValid: true; amount: number }
  /** `candidates` are the amounts that ambiguous text could mean. */
  | { isValid: false; message: string; candidates: number[] };

const AMOUNT_PATTERN = /^([^\d.,]*)([.,]?\d(?:[\d.,'’ ]*\d)?[.,]?)(\D*)$/;
export const MINUS_SIGN = /[-−–]/;
const CURRENCY_LABEL = /^([A-Z]{3}|[A-Z]*\p{Sc})$/u;
// A group of two digits is the Indian style, as in 1,20,000.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;
const DIGITS = /^\d*$/;

interface DecimalDigits {
  whole: string;
  fraction: string;
}

function buildFailure(message: string, candidates: number[] = []): ParsedAmount {
  return { isValid: false, message, candidates };
}

/** Returns undefined unless `numberText` is well formed with `decimalMark` as its decimal mark. */
function splitDecimal(numberText: string, decimalMark: "." | ","): DecimalDigits | undefined {
  const [whole = "", fraction = "", ...rest] = numberText.split(decimalMark);
  const isWholeValid = DIGITS.test(whole) || GROUPED_INTEGER.test(whole);
  if (rest.length > 0 || !isWholeValid || !DIGITS.test(fraction)) return undefined;
  return { whole: whole.replace(/\D/g, ""), fraction };
}

/** Returns no element if the number has a fraction of the smallest unit. */
function toAmounts({ whole, fraction }: DecimalDigits, decimalCount: number): number[] {
  if (Number(fraction.slice(decimalCount)) > 0) return [];
  return [Number(whole + fraction.slice(0, decimalCount).padEnd(decimalCount, "0"))];
}

/** Returns two elements only for one mark before three digits, unless the currency rules one out. */
function listInterpretations(numberText: string, decimalCount: number): DecimalDigits[] {
  const withPoint = splitDecimal(numberText, ".");
  const withComma = splitDecimal(numberText, ",");
  if (!withPoint || !withComma) return [withPoint, withComma].flatMap(digits => digits ?? []);
  if (withPoint.fraction) {
    if (decimalCount === 0) return [withComma];
    return decimalCount === 3 ? [withPoint] : [withPoint, withComma];
  }
  return withComma.fraction && decimalCount === 3 ? [withComma, withPoint] : [withPoint];
}

function isCurrencyLabel(label: string, currency: string): boolean {
  const prefix = getCurrencyPrefix(currency);
  const symbol = prefix.slice(-1);
  const countryCode = currency.slice(0, 2);
  return ["", symbol, prefix, countryCode + symbol].includes(label.replace(currency, ""));
}

/** Reads an amount as people type it: "12.5", "12,50", "$1,200", "1.200,50" or "-8 USD". */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const formatMessage = `Enter an amount, such as ${formatDecimal(1250, currency)}.`;
  const [, prefix = "", numberText, suffix = ""] =
    AMOUNT_PATTERN.exec(text.normalize("NFKC")) ?? [];
  if (!numberText) return buildFailure(formatMessage);

  const label = (prefix.replace(MINUS_SIGN, "") + suffix).replace(/\s/g, "").toUpperCase();
  if (!isCurrencyLabel(label, currency)) {
    const isOtherCurrency = CURRENCY_LABEL.test(label);
    return buildFailure(
      isOtherCurrency ? `Enter the amount in ${currency}, as a number.` : formatMessage,
    );
  }

  const decimalCount = getDecimalCount(currency);
  const interpretations = listInterpretations(numberText, decimalCount);
  if (interpretations.length === 0) return buildFailure(formatMessage);

  const candidates = interpretations
    .flatMap(digits => toAmounts(digits, decimalCount))
    .map(amount => (MINUS_SIGN.test(prefix) ? 0 - amount : amount));
  const [amount] = candidates;
  const precisionMessage =
    decimalCount === 0 ? `${currency} has no decimals.` : `Use at most ${decimalCount} decimals.`;
  if (amount === undefined) return buildFailure(precisionMessage);
  if (interpretations.length === 1) return { isValid: true, amount };

  const choices = candidates.map(candidate => formatMoney(candidate, currency)).join(" or ");
  const question = `Did you mean ${choices}?`;
  return buildFailure(
    candidates.length > 1 ? question : `${precisionMessage} ${question}`,
    candidates,
  );
}
