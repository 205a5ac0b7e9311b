// ISO 4217 codes. They are listed here, not read from Intl, so that every engine agrees on them.
import * as z from "zod";

export const DEFAULT_CURRENCY = "USD";

/** The currencies that a trip can have: the most likely first, then by name. */
export const CURRENCY_NAMES: Readonly<Record<string, string>> = {
  USD: "US dollar",
  CAD: "Canadian dollar",
  EUR: "Euro",
  GBP: "British pound",
  ARS: "Argentine peso",
  AUD: "Australian dollar",
  BHD: "Bahraini dinar",
  BOB: "Bolivian boliviano",
  BRL: "Brazilian real",
  CLP: "Chilean peso",
  CNY: "Chinese yuan",
  COP: "Colombian peso",
  CRC: "Costa Rican colón",
  CZK: "Czech koruna",
  DKK: "Danish krone",
  GEL: "Georgian lari",
  HKD: "Hong Kong dollar",
  HUF: "Hungarian forint",
  ISK: "Icelandic króna",
  INR: "Indian rupee",
  IDR: "Indonesian rupiah",
  ILS: "Israeli shekel",
  JPY: "Japanese yen",
  JOD: "Jordanian dinar",
  KES: "Kenyan shilling",
  KWD: "Kuwaiti dinar",
  MYR: "Malaysian ringgit",
  MXN: "Mexican peso",
  MAD: "Moroccan dirham",
  NPR: "Nepalese rupee",
  NZD: "New Zealand dollar",
  NOK: "Norwegian krone",
  OMR: "Omani rial",
  PKR: "Pakistani rupee",
  PEN: "Peruvian sol",
  PHP: "Philippine peso",
  PLN: "Polish zloty",
  RON: "Romanian leu",
  SGD: "Singapore dollar",
  ZAR: "South African rand",
  KRW: "South Korean won",
  SEK: "Swedish krona",
  CHF: "Swiss franc",
  TWD: "Taiwan dollar",
  TZS: "Tanzanian shilling",
  THB: "Thai baht",
  TND: "Tunisian dinar",
  TRY: "Turkish lira",
  AED: "UAE dirham",
  VND: "Vietnamese dong",
};

// Both lists include codes that are not offered, so that a later release can offer them.
const ZERO_DECIMAL_CODES = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(
  " ",
);
const THREE_DECIMAL_CODES = "BHD IQD JOD KWD LYD OMR TND".split(" ");

const SYMBOLS: Readonly<Record<string, string>> = {
  USD: "$",
  ARS: "AR$",
  AUD: "A$",
  BRL: "R$",
  CAD: "CA$",
  CLP: "CL$",
  CNY: "CN¥",
  COP: "CO$",
  EUR: "€",
  GBP: "£",
  HKD: "HK$",
  INR: "₹",
  JPY: "¥",
  KRW: "₩",
  MXN: "MX$",
  NZD: "NZ$",
  SGD: "S$",
  TWD: "NT$",
};

const CURRENCY_MESSAGE = "Choose a currency by its code, such as USD.";

export const currencySchema = z
  .string(CURRENCY_MESSAGE)
  .toUpperCase()
  .refine(code => Object.keys(CURRENCY_NAMES).includes(code), CURRENCY_MESSAGE);

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CODES.includes(currency)) return 0;
  return THREE_DECIMAL_CODES.includes(currency) ? 3 : 2;
}

/** Returns what precedes an amount: a symbol, or the code and a no-break space. */
export function getCurrencyPrefix(currency: string): string {
  return SYMBOLS[currency] ?? `${currency}\u00A0`;
}
