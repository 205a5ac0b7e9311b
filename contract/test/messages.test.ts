import fc from "fast-check";
import { expect, test } from "vitest";
import { applyReaction, buildQuote, REACTIONS } from "../src/messages";

test("a long quote is cut between code points", () => {
  const { text } = buildQuote({ senderId: "maya", state: "sent", text: "🌲".repeat(161) });

  expect(text).toBe(`${"🌲".repeat(160)}…`);
});

test("a member has a reaction exactly if their last change added it", () => {
  const change = fc.record({
    reaction: fc.constantFrom(...REACTIONS.slice(0, 2)),
    memberId: fc.constantFrom("maya", "jonas"),
    isAdded: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(change), changes => {
      const lastChanges = new Map(
        changes.map(({ reaction, memberId, isAdded }) => [reaction + memberId, isAdded]),
      );
      const expectedPairs = [...lastChanges.keys()].filter(pair => lastChanges.get(pair));

      const pairs = Object.entries(changes.reduce(applyReaction, {})).flatMap(
        ([reaction, memberIds]) => memberIds.map(memberId => reaction + memberId),
      );

      expect(pairs.sort()).toEqual(expectedPairs.sort());
    }),
    { seed: 1 },
  );
});
