import { describe, expect, test } from "vitest";
import { previewLines } from "./previewLines";

describe("an item's text", () => {
  test.each([
    ["- [x] Stove", "Stove", 1, ""],
    ["-Stove", "Stove", 1, ""],
    ["3. Stove", "Stove", 1, ""],
    ["☐ Stove", "Stove", 1, ""],
    ["- Stakes x4", "Stakes", 4, ""],
    ["- Stakes × 4", "Stakes", 4, ""],
    ["- Stakes (4)", "Stakes", 4, ""],
    ["4x Stakes", "Stakes", 4, ""],
    ["- 750 ml pot", "750 ml pot", 1, ""],
    ["- Tarp 8 x 10", "Tarp 8 x 10", 1, ""],
    ["- Tent (2 person)", "Tent (2 person)", 1, ""],
    ["- [Stove](https://example.com/a_(b)) x2", "Stove", 2, ""],
    ["- [ ] ~~Pillow~~", "Pillow", 1, ""],
    ["* **Mugs (2)**---any *light* kind", "Mugs", 2, "any light kind"],
    ["* **Mugs** x2", "Mugs", 2, ""],
    ["* **Liners (2-4 pairs)**", "Liners", 2, "Quantity: 2-4 pairs"],
    ["- Mug x3 (titanium)", "Mug (titanium)", 3, ""],
    ["- Locks 2x with keys", "Locks with keys", 2, ""],
    ["<li><b>Poles</b> x4</li>", "Poles", 4, ""],
    ["- 2 person tent", "2 person tent", 1, ""],
    ["- 2 x 1L bottles", "1L bottles", 2, "Quantity: 2 x"],
    ["- Pegs ~~x4~~ x6", "Pegs", 6, ""],
    ["- <b>Pot &amp; lid</b><br>`steel`", "Pot & lid", 1, "steel"],
    ["- Tent\n  the green one", "Tent", 1, "the green one"],
    ["Pot, 1,5 L", "Pot, 1,5 L", 1, ""],
  ])("%j", (line, name, quantity, note) => {
    expect(previewLines(line, line).items[0]).toMatchObject({ name, quantity, note });
  });
});

describe("a weight in an item's text", () => {
  test.each([
    ["- Stakes (8x = 80 g)", 8, 10],
    ["- Stakes x8 (80 g total)", 8, 10],
    ["- Stakes (8, 10 g each)", 8, 10],
    ["- **Stakes**: 1,2 kg", 1, 1200],
    ["- Stakes – 1 200 g", 1, 1200],
  ])("%j", (line, quantity, weightGrams) => {
    expect(previewLines(line)).toMatchObject({
      items: [{ name: "Stakes", quantity, weightGrams }],
      altered: [],
    });
  });

  test.each(["- 32 oz bottle", "- Rice 100 g/day", "- Tent 2-3 kg"])(
    "%j is listed as unread",
    line => {
      expect(previewLines(line)).toMatchObject({
        items: [{ quantity: 1, weightGrams: null }],
        altered: [{ reason: expect.stringContaining("wasn't read as the weight") }],
      });
    },
  );
});

test.each([
  ["- Rope (60)", "The quantity 60 was guessed from “Rope (60)”."],
  ["- Stakes x8 (10 g)", "“10 g” was counted for each piece, not for all 8."],
  ["- Nails (1000)", "“1000” wasn't read as the quantity, and stays in the name."],
  ["- Pegs 8", "“8” wasn't read as the quantity, and stays in the name."],
])("the number in %j is listed", (line, reason) => {
  expect(previewLines(line).altered).toMatchObject([{ reason }]);
});

test("what the list says not to bring is skipped", () => {
  expect(previewLines("## Do not bring", "- Glass")).toMatchObject({
    items: [],
    skipped: [{ reason: "“Glass” is under “Do not bring”." }],
  });
});

test("a section of short lines without bullets is items", () => {
  expect(
    previewLines("# Camp", "- Tarp", "# Clothes", "Hat", "Gloves", "Boots").items,
  ).toHaveLength(4);
});

test("a sentence above bullets is not their category", () => {
  expect(previewLines("Here is what we need.", "- Tarp").items).toMatchObject([
    { category: "Other" },
  ]);
});

test("bullets beside a table are items too", () => {
  const { items } = previewLines("| Item |", "|---|", "| Tarp |", "", "- Mug");
  expect(items.map(item => item.name)).toEqual(["Tarp", "Mug"]);
});

describe("categories", () => {
  test.each([
    ["the nearest Markdown heading", "# Trip\n## Kitchen\n- Stove\n- Pot"],
    ["an underlined heading", "Kitchen\n-------\n* Stove\n\n* Pot"],
    ["a bold line", "**Kitchen**\n- Stove\n- Pot"],
    ["a line that ends in a colon", "Kitchen:\nStove\nPot"],
    ["a plain line above bullets", "Kitchen\n\t• Stove\n\t• Pot"],
    ["a heading after front matter", "---\ntitle: List\n---\n# Kitchen\n- Stove\n- Pot"],
  ])("come from %s", (_label, text) => {
    expect(previewLines(text)).toMatchObject({
      items: [
        { name: "Stove", category: "Kitchen" },
        { name: "Pot", category: "Kitchen" },
      ],
      skipped: [],
    });
  });
});

test("prose in Markdown is listed as skipped", () => {
  const { skipped } = previewLines("# Camp", "Please do **not** bring glass.", "- Chair");
  expect(skipped).toMatchObject([
    { line: 2, reason: "“Please do **not** bring glass.” isn't a list item." },
  ]);
});

test("plain lines with commas are not a table", () => {
  const lines = ["Tent, with poles", "Salt, pepper, oil", "Pot, 2L"];
  expect(previewLines(...lines).items.map(item => item.name)).toEqual(lines);
});

test("a bullet that resembles a header is an item", () => {
  const { items } = previewLines("Items", "- Tent", "- Gear, notes");
  expect(items.map(item => item.name)).toEqual(["Tent", "Gear, notes"]);
});

test("one bullet among plain lines loses none of them", () => {
  expect(previewLines("Tent", "Stove", "- Fuel").items).toHaveLength(3);
});
