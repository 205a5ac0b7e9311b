import { expect, test } from "vitest";
import { describeMembership } from "@/screens/costs/costRowText";
import { ANA, BEN, buildMember, buildView } from "./costView";

test.each([
  [{ rsvp: "going" }, ""],
  [{ rsvp: "maybe" }, "Maybe"],
  [{ rsvp: "maybe", hostId: ANA }, "Maybe · Your guest"],
])("a member with %j has the caption %j", (fields, expected) => {
  const scope = buildView({ members: [buildMember(BEN, "Ben", fields)] });

  expect(describeMembership(scope, BEN)).toBe(expected);
});
