import { expect, test } from "vitest";
import { getDefaultName } from "@/screens/plan/editor/vehicleForm";

const members = [
  { id: "dana", displayName: "Dana", hostId: null },
  { id: "lily", displayName: "Lily", hostId: "dana" },
];

test.each([
  ["dana", "Dana's boat"],
  ["lily", "Guest's boat"],
])("a vehicle's default name shows a member's name, and no guest's: %s", (driverId, expected) => {
  expect(getDefaultName({ members }, { kind: "boat", driverId })).toBe(expected);
});
