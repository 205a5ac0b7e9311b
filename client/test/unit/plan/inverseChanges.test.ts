import { expect, test } from "vitest";
import { buildInverseChange } from "@/screens/plan/editor/inverseChanges";

const VIEW = {
  trip: { planOffsetDays: 2 },
  actor: { memberId: "ana" },
  planItems: [{ id: "dinner", date: "2027-07-08", title: "Curry", note: "", memberIds: ["ana"] }],
  tasks: [
    { id: "fuel", title: "Fuel", assigneeId: "ana", everyone: false, done: false, doneBy: [] },
    { id: "maps", title: "Maps", assigneeId: null, everyone: true, done: false, doneBy: ["ben"] },
  ],
  vehicles: [{ id: "van", name: "Van", plate: "", seats: 4, driverId: "ana", riderIds: ["ben"] }],
};

test.each([
  {
    change: { type: "planItem.edit", itemId: "dinner", patch: { title: "Chili" } },
    expectedPatch: { title: "Curry", seen: { title: "Chili" }, planOffsetDays: 2 },
  },
  {
    change: { type: "task.edit", taskId: "fuel", patch: { everyone: true } },
    expectedPatch: { everyone: false, assigneeId: "ana" },
  },
  {
    change: { type: "vehicle.edit", vehicleId: "van", patch: { seats: 2 } },
    expectedPatch: { seats: 4 },
  },
])("the inverse of $change.type restores only what it changed", ({ change, expectedPatch }) => {
  expect(buildInverseChange(VIEW, change)).toEqual({ ...change, patch: expectedPatch });
});

test("the inverse of removing a cook assigns them again", () => {
  const change = { type: "planItem.assign", itemId: "dinner", memberId: "ana", isAssigned: false };

  expect(buildInverseChange(VIEW, change)).toEqual({ ...change, isAssigned: true });
});

test.each([
  ["clears ticks", { type: "task.edit", taskId: "maps", patch: { assigneeId: "ana" } }],
  ["unseats a rider", { type: "vehicle.edit", vehicleId: "van", patch: { seats: 1 } }],
  ["changes the driver", { type: "vehicle.edit", vehicleId: "van", patch: { driverId: "cy" } }],
])("an edit that %s has no inverse", (_label, change) => {
  expect(buildInverseChange(VIEW, change)).toBeUndefined();
});
