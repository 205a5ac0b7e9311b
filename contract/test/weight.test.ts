import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatTotalWeight, formatWeight, parseWeight } from "../src/weight";

describe("parseWeight", () => {
  test.each([
    ["1.5 kg", 1500],
    ["1,5 kg", 1500],
    ["1,500 kg", 1500],
    ["1. kg", 1000],
    [".5KG", 500],
    [" 150 grams ", 150],
    ["1,500 g", 1500],
    ["1.500 g", 1500],
    ["1 500 g", 1500],
    ["1'500 g", 1500],
    ["1,500.5 g", 1500.5],
    ["1.500,5 g", 1500.5],
    ["1.5E+03 g", 1500],
    ["2 lb 3 oz", 992.233],
    ["2lbs. 3oz.", 992.233],
    ["1 kg 250 g", 1250],
    ["2lb,3oz", 992.233],
    ["2 lbs., 3 oz", 992.233],
    ["1/2 lb", 226.796],
    ["1 1/2 lb", 680.389],
    ["1-1/2 lb", 680.389],
    ["1½ lb", 680.389],
    ["2 lb 3 1/2 oz", 1006.408],
  ])("reads %j as %d g", (text, expectedGrams) => {
    expect(parseWeight(text)).toBeCloseTo(expectedGrams);
  });

  test("applies the default unit to a number that stands alone", () => {
    expect(parseWeight("16", "oz")).toBeCloseTo(453.59);
  });

  test("prefers the typed unit to the default unit", () => {
    expect(parseWeight("16 g", "oz")).toBe(16);
  });

  test.each([
    [".", 28.35],
    [",", 28_350],
  ] as const)("reads an ambiguous number by the decimal mark %j", (decimalMark, expectedGrams) => {
    expect(parseWeight("28.350", "g", decimalMark)).toBe(expectedGrams);
  });

  test.each([
    "",
    "kg",
    "-5 g",
    "heavy",
    "5 stone",
    "1.2.3 kg",
    "2 lb 3",
    "110/230 g",
    "11/2 lb",
    "2-3 lb",
    "2 3 kg",
    "5-6 kg",
  ])("rejects %j", text => {
    expect(parseWeight(text, "g")).toBeUndefined();
  });
});

describe("formatWeight", () => {
  test.each([
    [620, "metric", "620 g"],
    [999.99, "metric", "1 kg"],
    [1250, "metric", "1.25 kg"],
    [1, "us", "0.04 oz"],
    [73.7, "us", "2.6 oz"],
    [453, "us", "1 lb"],
    [1417.5, "us", "3 lb 2 oz"],
    [905, "us", "2 lb"],
  ] as const)("shows %d g in %s units as %s", (grams, unitSystem, expected) => {
    expect(formatWeight(grams, unitSystem)).toBe(expected);
  });

  test("gives text that parses back to within 5% of the weight", () => {
    const grams = fc.double({ min: 5, max: 1_000_000, noNaN: true });
    fc.assert(
      fc.property(grams, fc.constantFrom("us", "metric"), (original, unitSystem) => {
        const parsed = parseWeight(formatWeight(original, unitSystem)) ?? 0;
        expect(Math.abs(parsed / original - 1)).toBeLessThan(0.05);
      }),
      { seed: 1 },
    );
  });
});

test("a total has no floating-point tail", () => {
  expect(formatTotalWeight((0.1 + 0.2) * 1000, "metric")).toBe("0.3 kg");
});
