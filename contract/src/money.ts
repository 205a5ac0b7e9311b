// An amount is an integer count of the currency's smallest unit, and is never divided as a float.
import { getCurrencyPrefix, getDecimalCount } from "./currencies";
import { formatInteger } from "./text";

function splitDigits(amount: number, currency: string): { whole: string; fraction: string } {
  const decimalCount = getDecimalCount(currency);
  const digits = String(Math.abs(amount)).padStart(decimalCount + 1, "0");
  const pointIndex = digits.length - decimalCount;
  const fraction = decimalCount > 0 ? `.${digits.slice(pointIndex)}` : "";
  return { whole: digits.slice(0, pointIndex), fraction };
}

/** Formats -120050 cents as "-1200.50", for a form field or a spreadsheet. */
export function formatDecimal(amount: number, currency: string): string {
  const { whole, fraction } = splitDigits(amount, currency);
  return `${amount < 0 ? "-" : ""}${whole}${fraction}`;
}

/** Formats -120050 cents as "-$1,200.50". */
export function formatMoney(amount: number, currency: string): string {
  const { whole, fraction } = splitDigits(amount, currency);
  const sign = amount < 0 ? "-" : "";
  return `${sign}${getCurrencyPrefix(currency)}${formatInteger(Number(whole))}${fraction}`;
}

/** Formats a change to a balance, with "+" before a positive `amount`. */
export function formatSignedMoney(amount: number, currency: string): string {
  return `${amount > 0 ? "+" : ""}${formatMoney(amount, currency)}`;
}
