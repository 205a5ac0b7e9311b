import { newGearItemSchema } from "@trailmuster/contract/gear";
import { buildGearItem } from "@trailmuster/contract/gearRules";
import type { Member } from "@trailmuster/contract/members";
import { expect, test } from "vitest";
import {
  buildGearList,
  extractInlineBringers,
  listBringers,
} from "@/screens/gear/importing/bringers";
import { buildEntries } from "@/screens/gear/importing/previewEntries";
import { buildCopiedItems } from "@/screens/gear/importing/tripCopy";

const stove = newGearItemSchema.parse({ name: "Stove" });
const crew = ["Maya Ito", "Sam Lee", "Sam Park", "Ben"].map(name => ({
  id: name,
  displayName: name,
})) as Member[];

function buildList(names: string[], { assignees = crew, choices = new Map() } = {}) {
  const entries = buildEntries(
    { items: names.map(broughtBy => ({ ...stove, broughtBy })) },
    [],
    new Map(),
  );
  return buildGearList(entries, listBringers(entries, { crew, assignees }, choices), () =>
    crypto.randomUUID(),
  );
}

test.each([
  ["MAYA", "Maya Ito"],
  ["sam  lee", "Sam Lee"],
  ["Ben Okafor", "Ben"],
  ["Sam", undefined],
  ["May", undefined],
  ["Maya Cruz", undefined],
  ["Ben and Maya", undefined],
])("the name %s is matched to %s", (name, expectedId) => {
  expect(buildList([name]).items[0]?.assigneeId).toBe(expectedId);
});

test("a name that the importer may not assign to stays in the note", () => {
  expect(buildList(["Maya", "Ben"], { assignees: crew.slice(3) }).items).toMatchObject([
    { assigneeId: undefined, note: "Brought by Maya" },
    { assigneeId: "Ben", note: "" },
  ]);
});

test("two spellings of a name make one guest", () => {
  const { items, guests } = buildList(["Ivy", "IVY"], {
    choices: new Map([["ivy", { type: "guest" }]]),
  });

  expect(guests).toMatchObject([{ displayName: "Ivy" }]);
  expect(items.map(item => item.assigneeId)).toEqual([guests[0]?.id, guests[0]?.id]);
});

test("a note with no room for the name is a row to check", () => {
  const items = [{ ...stove, note: "x".repeat(1000), broughtBy: "Ivy" }];

  expect(buildEntries({ items }, [], new Map())[0]?.warning).toContain("too long");
});

test("a full note is shortened to keep the name", () => {
  const items = [{ ...stove, note: "x".repeat(1000), broughtBy: "Ivy" }];

  const list = buildGearList(buildEntries({ items }, [], new Map()), [], () => "id");

  expect(list.items[0]?.note).toBe(`${"Brought by Ivy\n".padEnd(999, "x")}…`);
});

test.each([
  ["Towels (maya)", { name: "Towels", broughtBy: "maya" }],
  ["Tent (2P) (Sam Lee)", { name: "Tent (2P)", broughtBy: "Sam Lee" }],
  ["Tent (green)", { name: "Tent (green)", broughtBy: null }],
  ["Tent (Ben has one)", { name: "Tent (Ben has one)", broughtBy: null }],
])("the file's item %j is read as %j", (name, expected) => {
  const list = { items: [{ ...stove, name, broughtBy: null }] };

  expect(extractInlineBringers(list, crew).items).toMatchObject([expected]);
});

test.each([false, true])(
  "a duplicate stays selected only if it was one when selected: %s",
  wasDuplicate => {
    const choices = new Map([["0.0", { isSelected: true, wasDuplicate }]]);

    expect(buildEntries({ items: [stove] }, [stove], choices)[0]?.isSelected).toBe(wasDuplicate);
  },
);

test("a copy joins the equal parts of a split item", () => {
  const item = buildGearItem({
    ...stove,
    id: "first",
    tripId: "trip",
    createdBy: "ana",
    createdAt: "1",
  });
  const gear = [
    item,
    { ...item, id: "part", quantity: 3, assigneeId: "ana" },
    { ...item, id: "edited", note: "Leaks" },
    { ...item, id: "namesake", createdAt: "2" },
  ];

  expect(buildCopiedItems(gear).map(({ quantity }) => quantity)).toEqual([4, 1, 1]);
});

const LIST_WITH_SKIPPED_ROW = {
  items: [],
  skipped: [{ line: 2, reason: "“Stove” has quantity 0.", item: { ...stove, line: 2 } }],
};

test("a skipped row starts unselected, with its reason", () => {
  expect(buildEntries(LIST_WITH_SKIPPED_ROW, [], new Map())).toMatchObject([
    { isSelected: false, warning: "Line 2: “Stove” has quantity 0." },
  ]);
});

test("a skipped row can be selected", () => {
  const [{ key }] = buildEntries(LIST_WITH_SKIPPED_ROW, [], new Map());
  const choices = new Map([[key, { isSelected: true }]]);

  expect(buildEntries(LIST_WITH_SKIPPED_ROW, [], choices)).toMatchObject([
    { isSelected: true, item: stove },
  ]);
});
