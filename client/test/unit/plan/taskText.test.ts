import { expect, test } from "vitest";
import { findActor } from "@/core/members";
import { formatOwner } from "@/screens/plan/tasks/taskText";
import { buildMember } from "../support/crewRecords";

const members = [
  buildMember("Maya"),
  buildMember("Ivy", { userId: null, hostId: "Maya" }),
  buildMember("Jonas"),
];
const scope = {
  members,
  actor: findActor(members, "Maya"),
  ownIds: ["Maya", "Ivy"],
  goingIds: ["Maya", "Ivy", "Jonas"],
};

test.each([
  [[], "Everyone · 0 of 3 done"],
  [["Maya"], "Everyone · 1 of 3 done · Still to do for Ivy"],
  [["Maya", "Ivy"], "Everyone · 2 of 3 done"],
])("a host reads an Everyone task that is done by %j as %j", (doneBy, expected) => {
  expect(formatOwner({ everyone: true, assigneeId: null, doneBy }, scope)).toBe(expected);
});
