import { describe, expect, test } from "vitest";
import { previewLines } from "./previewLines";

const HEADER = "Item Name,Category,desc,qty,weight,unit";
const ROWS = ['Zelt für 2,Shelter,"fly, inner",1,1.25,kilogram', "Stake,Shelter,,8,10,gram"];
const CSV = [HEADER, ...ROWS].join("\n");
const EXPECTED_ITEMS = [
  { name: "Zelt für 2", category: "Shelter", note: "fly, inner", quantity: 1, weightGrams: 1250 },
  { name: "Stake", category: "Shelter", note: "", quantity: 8, weightGrams: 10 },
];

describe("the same table saved another way", () => {
  test.each([
    ["LighterPack's export", CSV],
    ["no header", ROWS.join("\n")],
    ["a BOM and CRLF", `\uFEFF${CSV.replaceAll("\n", "\r\n")}\r\n`],
    ["bare CR", CSV.replaceAll("\n", "\r")],
    ["title and blank rows", `Gear,2031,,,,\n,,,,,\n\n${CSV.replaceAll("\n", "\n\n")}`],
    ["a title but no header", `Summer list\n${ROWS.join("\n")}`],
    ["a total and a footer", `${CSV}\nTotal,,,9,1330,gram\n\nSaved in May`],
    ["a repeated header", [HEADER, ROWS[0], HEADER, ROWS[1]].join("\n")],
    ["a separator hint", `sep=,\n${CSV}`],
    ["a code fence", `\`\`\`csv\n${CSV}\n\`\`\``],
    [
      "spaces after commas",
      `Item, Group, Notes, Count, Weight\nZelt für 2, Shelter, "fly, inner", 1, 1.25 kg\nStake, Shelter, , 8, 10 g`,
    ],
    [
      "semicolons and decimal commas",
      "ITEM;GROUP;NOTES;COUNT;WEIGHT (KG)\nZelt für 2;Shelter;fly, inner;1;1,250\nStake;Shelter;;8,00;0,01",
    ],
    [
      "tabs and other column order",
      "weight_g\tnumber\tcomment\tcategory\tname\n1,250\t\tfly, inner\tShelter\tZelt für 2\n１０\t８\t\tShelter\tStake",
    ],
    [
      "total weights",
      'Item,Type,Note,Qty,Total weight (g)\nZelt für 2,Shelter,"fly, inner",1,1250\nStake,Shelter,,8,80',
    ],
    [
      "a category row",
      'Category,Item,Note,Qty,Grams\nShelter,,,,\n,Zelt für 2,"fly, inner",1,1250\n,Stake,,8,10',
    ],
    [
      "Markdown",
      "## Shelter\n| Item | Note | Qty | Weight |\n|---|:--|--:|---|\n| Zelt für 2 | fly, inner | 1 | 1.25 kg |\n| Stake | | 8 | 10 g |",
    ],
  ])("%s", (_label, text) => {
    expect(previewLines(text).items).toMatchObject(EXPECTED_ITEMS);
  });
});

test("a quote that starts a cell does not extend over the next rows", () => {
  const { items } = previewLines(
    HEADER,
    '"Tall" mug,Kitchen,"steel, 4"" wide",1,90,gram',
    '9" stake,Shelter,,4,12,gram',
  );
  expect(items).toMatchObject([
    { name: '"Tall" mug', note: 'steel, 4" wide' },
    { name: '9" stake' },
  ]);
});

test("line numbers count blank lines and line breaks in cells", () => {
  const { skipped } = previewLines(
    HEADER,
    'Tent,Shelter,"two\nlines",1,900,gram',
    "",
    ",Shelter,,1,5,gram",
  );
  expect(skipped).toMatchObject([{ line: 5, reason: "“Shelter, 1, 5, gram” has no item name." }]);
});

test("rows with the same name stay separate", () => {
  expect(previewLines("Item,Note", "Dinner,Chili", "Dinner,Pasta").items).toHaveLength(2);
});

test("a last row with only a name is an item", () => {
  expect(previewLines("Item,Qty", "Tent,2", "Stove").items).toHaveLength(2);
});

test("a category named Gear is not a header", () => {
  expect(previewLines("Tent,Gear,,1,900,g").items).toMatchObject([
    { name: "Tent", category: "Gear" },
  ]);
});

test("a single column keeps its commas", () => {
  expect(previewLines("Item", "Pot, 2L").items).toMatchObject([{ name: "Pot, 2L" }]);
});

test.each(["Quantity (pcs)", "Total qty", "No. of items"])("%j is a quantity header", header => {
  expect(previewLines(`Item,${header}`, "Stake,8").items).toMatchObject([{ quantity: 8 }]);
});

test("a column with values but an unknown header is reported", () => {
  expect(previewLines("Colour,What,Price", "Red,Tent,")).toMatchObject({
    items: [{ name: "Tent" }],
    ignoredColumns: ["Colour"],
  });
});

test("row numbers are not quantities", () => {
  const { items } = previewLines("#,Item", "1,Tent", "2,Stove", "3,Pot");
  expect(items.map(item => item.quantity)).toEqual([1, 1, 1]);
});

test("a row with more cells than the header is reported", () => {
  expect(previewLines("Item,Weight (oz)", "Tent,44,6").altered).toMatchObject([
    { line: 2, reason: expect.stringContaining("more cells than the header") },
  ]);
});

test.each([
  ["under a row of units", ["Item,Weight (g)", ",g", "SHELTER,", "Tent,900"]],
  ["beside a filled-down note", ["Item,Qty,Remarks", "SHELTER,,checked", "Tent,1,checked"]],
  ["beside a checkbox", ["Item,Qty,Packed", "SHELTER,,FALSE", "Tent,1,TRUE"]],
])("a heading %s is a category", (_label, lines) => {
  expect(previewLines(...lines).items).toMatchObject([{ name: "Tent", category: "Shelter" }]);
});

test("a name in capitals with a note of its own is an item", () => {
  const { items } = previewLines("Item,Note", "GOPRO,Borrowed", "Tent,Green", "Pot,Large");

  expect(items.map(item => item.name)).toEqual(["GOPRO", "Tent", "Pot"]);
});

test("a cell of invisible characters counts as empty", () => {
  const { items } = previewLines("Item,Category,Who", "\u200B,Kitchen,Ada", "Pot,\u200B,\u200B");

  expect(items).toMatchObject([{ name: "Pot", category: "Other", broughtBy: null }]);
});
