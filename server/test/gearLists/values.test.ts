import { describe, expect, test } from "vitest";
import { previewLines } from "./previewLines";

function listWeights(...lines: string[]) {
  return previewLines(...lines).items.map(item => item.weightGrams);
}

describe("quantities", () => {
  test("0 skips the row", () => {
    expect(previewLines("Item,Qty", "Crampons,0")).toMatchObject({
      items: [],
      skipped: [{ line: 2, reason: "“Crampons” has quantity 0." }],
    });
  });

  test.each([
    ["2.25", 2250],
    ["120", 120_000],
    ["a few", 1000],
  ])("%j becomes 1 and keeps the row's total weight", (quantity, weightGrams) => {
    expect(previewLines("Item,Qty,Weight (kg)", `Water,${quantity},1`)).toMatchObject({
      items: [{ quantity: 1, weightGrams, note: `Quantity: ${quantity}` }],
      altered: [{ line: 2, itemIndex: 0 }],
    });
  });
});

describe("weights", () => {
  test("blank and zero are unknown, and need no unit", () => {
    expect(previewLines("Item,Weight", "Salt,", "Pepper,0")).toMatchObject({
      items: [{ weightGrams: null }, { weightGrams: null }],
      altered: [],
      needsUnit: false,
    });
  });

  test("units vary by row", () => {
    expect(listWeights("Item,Weight,Unit", "Pot,1,pound", "Lid,1,OZ", "Mug,1,g")).toEqual([
      453.59237, 28.349523125, 1,
    ]);
  });

  test("a conversion leaves no floating-point tail", () => {
    expect(listWeights("Item,Qty,Weight", "Pot,1,1.1 kg", "Salt,0.1,3 g")).toEqual([1100, 0.3]);
  });

  test("a pounds column and an ounces column add up", () => {
    expect(listWeights("Item,lbs,oz", "Tent,2,3")).toEqual([expect.closeTo(992.23)]);
  });

  test("a column that converts another is not added to it", () => {
    expect(listWeights("Item,lbs,oz", "Tent,2,32")).toEqual([expect.closeTo(907.18)]);
  });

  test.each([
    ["7,5", 1250],
    ["7.5", 1.25],
  ])("%j in another row decides what 1.250 g means", (otherWeight, expectedGrams) => {
    expect(listWeights("Item;Grams", "Tent;1.250", `Stake;${otherWeight}`)).toEqual([
      expectedGrams,
      7.5,
    ]);
  });

  test("an ambiguous number with no other row to decide it is reported", () => {
    expect(previewLines("Item;Grams", "Tent;1.250").altered).toMatchObject([
      { reason: "Weight “1.250” was read as 1.25 kg." },
    ]);
  });

  test.each(["heavy", "#DIV/0!", "3 stone", "-4 g", "2000 kg"])(
    "%j is reported and kept in the note",
    weight => {
      expect(previewLines("Item,Weight", `Raft,${weight}`)).toMatchObject({
        items: [{ weightGrams: null, note: `Weight: ${weight}` }],
        altered: [{ line: 2 }],
      });
    },
  );
});

test("a long name is shortened by code points and kept in the note", () => {
  const name = "🔥".repeat(61);
  expect(previewLines(name)).toMatchObject({
    items: [{ name: `${"🔥".repeat(59)}…`, note: name }],
    altered: [{ reason: "The name was shortened." }],
  });
});
