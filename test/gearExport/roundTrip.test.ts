import { type GearFields, gearFieldsSchema, newGearItemSchema } from "@trailmuster/contract/gear";
import { buildGearItem } from "@trailmuster/contract/gearRules";
import { previewGearList } from "@trailmuster/server/gearLists/service";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { buildGearCsv } from "@/screens/gear/gearCsv";

function exportItems(items: GearFields[], assigneeName = "Maya") {
  const origin = { id: "item", tripId: "trip", createdBy: "maya", createdAt: "" };
  const gear = items.map(fields => ({
    ...buildGearItem({ ...fields, ...origin }),
    assigneeId: "maya",
  }));
  return buildGearCsv(gear, [{ id: "maya", displayName: assigneeName }]);
}

function parseRows(csv: string) {
  return Papa.parse<string[]>(csv, { delimiter: "," }).data.slice(1);
}

const token = fc.oneof(
  fc.constantFrom(..."\n\t,;|\"' =+-@#*:", "Total", "Item Name", "```", "sep=,", " x2", "0"),
  fc.string({ unit: "grapheme", maxLength: 1 }),
);
const text = fc.array(token, { maxLength: 6 }).map(tokens => tokens.join(""));
const itemLists = fc.array(
  fc
    .record({
      name: text.filter(name => name.trim() !== ""),
      category: text,
      note: text,
      quantity: fc.integer({ min: 1, max: 99 }),
      weightGrams: fc.oneof(
        fc.constant(null),
        fc.double({ min: 0, max: 1_000_000, noNaN: true }),
        fc.nat(999_999).map(milligrams => milligrams / 1000),
      ),
      everyoneBrings: fc.boolean(),
    })
    .map(fields => gearFieldsSchema.parse(fields)),
  { minLength: 1 },
);

test("export then import changes nothing", () => {
  const pot = newGearItemSchema.parse({ name: 'Pot, 2L "big"', quantity: 2, weightGrams: 150 });
  fc.assert(
    fc.property(itemLists, items => {
      const preview = previewGearList(Buffer.from(exportItems(items)));
      expect(preview).toMatchObject({ items, skipped: [], altered: [], needsUnit: false });
    }),
    { seed: 1, numRuns: 1000, examples: [[[pot]]] },
  );
});

test("no cell runs as a formula", () => {
  fc.assert(
    fc.property(itemLists, items => {
      const cells = parseRows(exportItems(items, "=1+1")).flat();
      expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test("an unknown weight has the number and unit that LighterPack requires", () => {
  const [row] = parseRows(exportItems([newGearItemSchema.parse({ name: "Map" })]));
  expect(row?.slice(0, 10)).toEqual(["Map", "Other", "", "1", "0", "gram", "", "", "", ""]);
});
