import { readFileSync } from "node:fs";
import { gearListQuerySchema } from "@trailmuster/contract/gearLists";
import { expect, test } from "vitest";
import { previewFile } from "../../src/gearLists/service";

/** `path` is a file's name, optionally followed by a query string. */
function previewSample(path: string) {
  const url = new URL(`./samples/${path}`, import.meta.url);
  return previewFile(
    readFileSync(url),
    gearListQuerySchema.parse(Object.fromEntries(url.searchParams)),
  );
}

function matchItem(name: string, quantity: number, grams: number) {
  return { name, quantity, weightGrams: expect.closeTo(grams, 0) };
}

test.each([
  ["amount-as-quantity.csv", [matchItem("Rice", 1, 500), matchItem("Bars", 4, 50)]],
  [
    "category-first-no-header.csv?columns=category,name,weight&unit=g",
    [matchItem("Kettle", 1, 210), matchItem("Strap", 3, 90)],
  ],
  [
    "column-per-person.csv",
    [
      { name: "Oar", quantity: 2, broughtBy: "Ada" },
      { name: "Oar", quantity: 1, broughtBy: "Bo" },
      { name: "Kettle", quantity: 1, broughtBy: "Cy" },
    ],
  ],
  [
    "counts-in-names.md",
    [
      { name: "towels", quantity: 2 },
      { name: "socks", quantity: 3 },
      { name: "dry bags", quantity: 2 },
      { name: "Slings", quantity: 6 },
      { name: "550 cord", quantity: 1 },
    ],
  ],
  ["each-and-total.csv", [matchItem("Stakes", 8, 10)]],
  [
    "item-who-title.csv",
    [
      { name: "Kettle", broughtBy: "Ada" },
      { name: "Bailer", broughtBy: "Bo" },
    ],
  ],
  ["markup-in-cells.md", [matchItem("Kettle", 1, 210), matchItem("Tarp", 1, 850)]],
  [
    "nested-and-steps.md",
    [
      { name: "Tarp", category: "Shelter" },
      { name: "Pegs", category: "Shelter" },
    ],
  ],
  [
    "norwegian-header.csv?columns=name,category,quantity,weight",
    [matchItem("Øks", 1, 900), matchItem("Åre", 2, 1250)],
  ],
  ["one-weight-two-units.csv", [matchItem("Pad", 1, 439), matchItem("Tent", 1, 1361)]],
  ["row-numbers.tsv", Array(4).fill({ quantity: 1 })],
  [
    "second-table.md",
    [
      { name: "Kettle", broughtBy: "Ada" },
      { name: "Oar", quantity: 2 },
    ],
  ],
  [
    "subtotals.csv",
    [
      { name: "Tent", category: "Shelter", weightGrams: 1000 },
      { name: "Pot", category: "Kitchen", weightGrams: 300 },
    ],
  ],
  [
    "table-plus-bullet.md?columns=name,category,quantity",
    [
      { name: "テント", quantity: 2 },
      { name: "水筒", quantity: 3 },
    ],
  ],
  [
    "tables-under-headings.md",
    [
      { name: "Kettle", category: "Kitchen" },
      { name: "Ladle", category: "Kitchen" },
      { name: "Bailer", category: "Boat" },
    ],
  ],
  [
    "weight-in-bullet.md",
    [matchItem("Peg", 4, 12), matchItem("Tarp", 1, 850), matchItem("Quilt", 1, 567)],
  ],
  [
    "who-brings.csv",
    [
      { name: "Kettle", broughtBy: "Ada" },
      { name: "Oar", quantity: 2, broughtBy: "Bo" },
      { name: "Mug", everyoneBrings: true, broughtBy: null },
    ],
  ],
  ["workbook.xlsx", [matchItem("Kettle", 1, 210), matchItem("Oar", 2, 900)]],
])("reads %s", async (path, expectedItems) => {
  expect((await previewSample(path)).items).toMatchObject(expectedItems);
});

test("each count that is guessed from a name is listed", async () => {
  const { altered } = await previewSample("counts-in-names.md");
  expect(altered.map(({ itemIndex }) => itemIndex)).toEqual([0, 1, 2, 3]);
});

test("the rows of a table that holds no gear are listed as skipped", async () => {
  expect((await previewSample("second-table.md")).skipped).toMatchObject([
    { line: 17 },
    { line: 18 },
  ]);
});

test("chosen fields continue into the next table's columns", async () => {
  const { items } = await previewSample("second-table.md?columns=,,,name,,,quantity");
  expect(items).toMatchObject([{ name: "Boat", quantity: 2 }]);
});
