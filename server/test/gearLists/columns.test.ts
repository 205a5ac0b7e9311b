import { describe, expect, test } from "vitest";
import { previewGearList } from "../../src/gearLists/service";
import { previewLines } from "./previewLines";

test("each column has its header, its field and its first values", () => {
  expect(previewLines("Item,Price", "Tent,90", "Pot,", "Mug,4", "Map,7").columns).toMatchObject([
    { header: "Item", field: "name", samples: ["Tent", "Pot", "Mug"], isGuess: false },
    { header: "Price", field: null, samples: ["90", "4", "7"], isGuess: false },
  ]);
});

test.each([
  ["Tent,2,900\nStove,1,80", "“900” under “Column 3” wasn't read."],
  ["Ding;Anzahl;Gewicht\nZelt;2;900", "“900” under “Gewicht” wasn't read."],
  ["Ding;Anzahl\nZelt;x2", "“x2” under “Anzahl” wasn't read."],
  ["#,Item\n4,Oar\n2,Bailer", "“4” under “#” was read as the quantity."],
  ["Item,Qty,Grams,Total grams\nPeg,8,10,120", "The total weight, “120”, doesn't match"],
  ["Item,lb,oz\nPad,1,15", "1 lb and 15 oz were added up."],
  ["Item,Grams\nTent,900\nPot,100\nYhteensä,1000", "Untick it if it's a total."],
  ["Ting,Hvem\nØks,Ada", "may be a header"],
])("a guess in %j is listed", (text, reason) => {
  expect(previewLines(text).altered[0]?.reason).toContain(reason);
});

test("the first row can be declared a header", () => {
  const options = { hasHeader: true, columns: ["name" as const, "broughtBy" as const] };
  expect(previewGearList(Buffer.from("Ting,Hvem\nØks,Ada"), options)).toMatchObject({
    items: [{ name: "Øks", broughtBy: "Ada" }],
    altered: [],
  });
});

test("a second table in a spreadsheet is read by its own header", () => {
  expect(
    previewLines("Camp", "Item,Qty", "Tarp,2", "", "Boat", "Who,Item", "Bo,Oar").items,
  ).toMatchObject([
    { name: "Tarp", category: "Camp", quantity: 2 },
    { name: "Oar", category: "Boat", broughtBy: "Bo" },
  ]);
});

test("lists that stand side by side are both read", () => {
  expect(previewLines("Qty,Item,,Qty,Item", "2,Tarp,,4,Oar").items).toMatchObject([
    { name: "Tarp", quantity: 2 },
    { name: "Oar", quantity: 4 },
  ]);
});

test("a merged category cell applies to the rows beside it", () => {
  const { items } = previewLines("Category,Item", "Camp,Tarp", ",Pegs", "Boat,Oar");
  expect(items.map(item => item.category)).toEqual(["Camp", "Camp", "Boat"]);
});

describe("who brings it", () => {
  test.each(["TBD", "?", "nobody"])("%j is no name", name => {
    expect(previewLines("Item,Who's bringing it?", `Tarp,${name}`)).toMatchObject({
      columns: [{ field: "name" }, { field: "broughtBy" }],
      items: [{ broughtBy: null }],
    });
  });

  test("pieces that no person's column takes stay on the list, with their part of the weight", () => {
    expect(previewLines("Item,Qty,Total grams,Ada,Bo", "Oar,4,3600,2,1").items).toMatchObject([
      { quantity: 2, weightGrams: 900, broughtBy: "Ada" },
      { quantity: 1, weightGrams: 900, broughtBy: "Bo" },
      { quantity: 1, weightGrams: 900, broughtBy: null },
    ]);
  });

  test("people's columns are found under a row of group titles, and with decimal counts", () => {
    expect(previewLines("Details,Crew,", "Item,Ada,Bo", "Oar,2.0,").items).toMatchObject([
      { name: "Oar", quantity: 2, broughtBy: "Ada" },
    ]);
  });

  test("a single mark takes the whole quantity", () => {
    expect(previewLines("Item,Qty,Ada,Bo", "Oar,4,,x").items).toMatchObject([
      { quantity: 4, broughtBy: "Bo" },
    ]);
  });
});
