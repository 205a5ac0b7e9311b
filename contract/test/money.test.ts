import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseAmount } from "../src/amountParser";
import { MAX_AMOUNT } from "../src/costs";
import { CURRENCY_NAMES } from "../src/currencies";
import { formatDecimal, formatMoney } from "../src/money";

test.each([
  [1999, "USD", "$19.99"],
  [-5, "USD", "-$0.05"],
  [186240, "EUR", "€1,862.40"],
  [1200, "JPY", "¥1,200"],
  [1200, "KWD", "KWD\u00A01.200"],
])("%i in %s is displayed as %s", (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

describe("parseAmount", () => {
  test.each([
    ["12.5", "USD", 1250],
    ["12,50", "USD", 1250],
    ["$1,200", "USD", 120000],
    ["1.200,50", "USD", 120050],
    ["19.99", "USD", 1999],
    [" 12. ", "USD", 1200],
    [".5", "USD", 50],
    ["0,500", "USD", 50],
    ["1.200.000", "USD", 120000000],
    ["us$ 8", "USD", 800],
    ["$8 USD", "USD", 800],
    ["-$8", "USD", -800],
    ["$−8", "USD", -800],
    ["１２．５", "USD", 1250],
    ["$8", "CAD", 800],
    ["1\u202F200,50 €", "EUR", 120050],
    ["1'200.50", "CHF", 120050],
    ["1,20,000", "INR", 12000000],
    ["1,200", "JPY", 1200],
    ["1.200", "JPY", 1200],
    ["12.00", "JPY", 12],
    ["1.200", "KWD", 1200],
    ["1,200.5", "KWD", 1200500],
  ])("reads %j in %s as %i", (text, currency, amount) => {
    expect(parseAmount(text, currency)).toEqual({ isValid: true, amount });
  });

  test.each([
    ["1.200", "USD", [120, 120000]],
    ["12.345", "USD", [1234500]],
    ["-1,200", "KWD", [-1200, -1200000]],
  ])("asks about %j in %s", (text, currency, candidates) => {
    expect(parseAmount(text, currency)).toMatchObject({ isValid: false, candidates });
  });

  test.each([
    ["", "USD", "Enter an amount"],
    ["12 50", "USD", "Enter an amount"],
    ["1,2,3", "USD", "Enter an amount"],
    ["1e3", "USD", "Enter an amount"],
    ["12k", "USD", "Enter an amount"],
    ["10+2", "USD", "Enter an amount"],
    ["12-", "USD", "Enter an amount"],
    ["--12", "USD", "Enter an amount"],
    ["€12", "USD", "in USD"],
    ["12 cad", "USD", "in USD"],
    ["0.125", "USD", "at most 2 decimals"],
    ["12.5", "JPY", "no decimals"],
  ])("refuses %j in %s", (text, currency, message) => {
    expect(parseAmount(text, currency)).toEqual({
      isValid: false,
      message: expect.stringContaining(message),
      candidates: [],
    });
  });

  test("reads back every amount that the app formats", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
        fc.integer({ min: 0, max: 10 }),
        fc.constantFrom(...Object.keys(CURRENCY_NAMES)),
        fc.constantFrom(formatMoney, formatDecimal),
        (largeAmount, droppedDigitCount, currency, format) => {
          const amount = Math.floor(largeAmount / 10 ** droppedDigitCount);
          expect(parseAmount(format(amount, currency), currency)).toEqual({
            isValid: true,
            amount,
          });
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});
