import { expect, test } from "vitest";
import { previewLines } from "./previewLines";

test.each([
  [
    "a row with quantity 0",
    ["Category,Item,Qty,Weight,Who", "Kitchen,Dutch oven,0,5 kg,Fran"],
    { name: "Dutch oven", category: "Kitchen", quantity: 1, weightGrams: 5000, broughtBy: "Fran" },
  ],
  [
    "a struck-out bullet",
    ["# Camp", "- Chair", "- ~~Hammock~~"],
    { name: "Hammock", category: "Camp" },
  ],
  [
    "a struck-out table row",
    ["| Item | Qty |", "| --- | --- |", "| Chair | 1 |", "| ~~Hammock~~ | 2 |"],
    { name: "Hammock", quantity: 2 },
  ],
  ["a line above the table", ["Spare oar", "Item,Qty", "Chair,1", "Tarp,2"], { name: "Spare oar" }],
])("%s is skipped with the item that it would be", (_name, lines, item) => {
  expect(previewLines(...lines).skipped).toMatchObject([{ item }]);
});

test("a repeated header is skipped without an item", () => {
  expect(previewLines("Item,Qty", "Chair,1", "Item,Qty", "Tarp,2").skipped).toEqual([
    { line: 3, reason: "The header row is repeated here." },
  ]);
});
