import { expect, test } from "vitest";
import { buildPlanItemChanges, planItemFormSchema } from "@/screens/plan/editor/planItemForm";

const TRIP = { id: "trip", planOffsetDays: 7 };
const VALUES = { date: "2027-07-08", kind: "dinner", title: "", time: "", note: "", memberIds: [] };
const FIELDS = { ...VALUES, title: "Curry", time: null };
const ITEM = { ...FIELDS, id: "curry" };

test("a dinner needs no title, and its time no PM", () => {
  expect(planItemFormSchema.parse({ ...VALUES, time: "6:30" })).toMatchObject({
    title: "Dinner",
    time: "18:30",
  });
});

test("a camp needs a title", () => {
  const { error } = planItemFormSchema.safeParse({ ...VALUES, kind: "camp" });

  expect(error?.issues).toMatchObject([{ path: ["title"] }]);
});

test("an edit leaves alone what a friend changed while the form was open", () => {
  const editor = { original: ITEM, current: { ...ITEM, title: "Chili", memberIds: ["gus"] } };

  const changes = buildPlanItemChanges(TRIP, editor, {
    ...FIELDS,
    note: "Mild",
    memberIds: ["fran"],
  });

  expect(changes).toEqual([
    expect.objectContaining({ patch: { note: "Mild", seen: { note: "" }, planOffsetDays: 7 } }),
    expect.objectContaining({ memberId: "fran", isAssigned: true }),
  ]);
});

test("an item that was deleted while the form was open is added again", () => {
  const changes = buildPlanItemChanges(TRIP, { original: ITEM, newId: "new" }, FIELDS);

  expect(changes).toMatchObject([{ type: "planItem.add", item: { id: "new", title: "Curry" } }]);
});
