import { type GearItem, newGearItemSchema } from "@trailmuster/contract/gear";
import { buildGearItem } from "@trailmuster/contract/gearRules";
import { TRIP_TYPES } from "@trailmuster/contract/trips";
import { expect, test } from "vitest";
import { countPacked } from "@/core/gearProgress";
import { groupByCategory, suggestCategories } from "@/screens/gear/categories";
import { buildChecklistRows, filterGear } from "@/screens/gear/checklistRows";
import { sumWeightByAssignee } from "@/screens/gear/gearWeight";
import { buildEntries } from "@/screens/gear/importing/previewEntries";
import { buildStarterItems } from "@/screens/gear/starterLists/starterLists";

function buildItem(name: string, fields: Partial<GearItem> = {}) {
  const origin = { id: name, tripId: "trip", createdBy: "ana", createdAt: "" };
  return { ...buildGearItem({ ...newGearItemSchema.parse({ name }), ...origin }), ...fields };
}

const gear = [
  buildItem("Map"),
  buildItem("Stove", { category: "kitchen", assigneeId: "ana", packed: true, weightGrams: 100 }),
  buildItem("Helmet", {
    category: "Boats",
    everyoneBrings: true,
    packedBy: ["ana"],
    weightGrams: 400,
  }),
  buildItem("Fuel", { category: "KITCHEN", assigneeId: "ben", quantity: 3, weightGrams: 200 }),
  buildItem("Pump", { category: "Boats", weightGrams: 900 }),
];

test('categories group regardless of case, with "Other" last', () => {
  expect(groupByCategory(gear).map(({ title, items }) => [title, items.length])).toEqual([
    ["kitchen", 2],
    ["Boats", 2],
    ["Other", 1],
  ]);
});

test("suggestions start with the trip's categories and repeat none", () => {
  expect(suggestCategories(gear)).toEqual([
    "kitchen",
    "Boats",
    "Shelter",
    "Sleep",
    "Food",
    "Water",
    "Clothing",
    "Safety",
  ]);
});

test.each([
  ["mine", ["Stove", "Helmet"]],
  ["unclaimed", ["Map", "Pump"]],
] as const)("the %s filter shows %j", (filter, expectedNames) => {
  expect(filterGear(gear, filter, ["ana"]).map(item => item.name)).toEqual(expectedNames);
});

test.each([
  [["ana", "ben"], 1],
  [["ana"], 2],
])('an "everyone brings" item needs the ticks of %j', (userIds, packedCount) => {
  expect(countPacked(gear, userIds)).toEqual({ packedCount, totalCount: 5 });
});

test("a collapsed category keeps its header and hides its items", () => {
  const rows = buildChecklistRows(gear, ["ana"], new Set(["kitchen"]));
  expect(rows.map(row => row.key)).toEqual(["kitchen", "boats", "Helmet", "Pump", "other", "Map"]);
});

test("shares multiply by quantity and leave out personal gear", () => {
  expect([...sumWeightByAssignee(gear)]).toEqual([
    ["ana", 100],
    ["ben", 600],
    [null, 900],
  ]);
});

test("an imported item is a duplicate only within its category", () => {
  const items = [
    buildItem("Stove", { category: "Spares" }),
    buildItem("stove", { category: "Kitchen" }),
  ];
  const entries = buildEntries({ items }, gear, new Map());
  expect(entries.map(entry => entry.isDuplicate)).toEqual([false, true]);
});

test.each(TRIP_TYPES)("the %s starter list is valid and repeats no item", tripType => {
  const names = buildStarterItems(tripType).map(item => item.name);
  expect(names).toEqual([...new Set(names)]);
});
