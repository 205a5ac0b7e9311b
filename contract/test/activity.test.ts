import { expect, test } from "vitest";
import { isAddressedTo } from "../src/activity";

const REMOVAL = { actorId: "maya", action: { type: "member.removed", memberId: "ivy" } };

test.each([
  ["the affected member", ["ivy"], true],
  ["the host of the affected guest", ["jonas", "ivy"], true],
  ["another member", ["theo"], false],
  ["the actor, even for their own guest", ["maya", "ivy"], false],
])("isAddressedTo for %s (%j) is %s", (_name, memberIds, expected) => {
  expect(isAddressedTo(REMOVAL, memberIds)).toBe(expected);
});

test("replaced text is addressed to its editor too", () => {
  const action = { type: "text.replaced", authorId: "jonas", editorId: "maya" };

  expect(isAddressedTo({ actorId: "maya", action }, ["maya"])).toBe(true);
});
