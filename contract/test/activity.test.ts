import { expect, test } from "vitest";
import { describeAction, isAddressedTo } from "../src/activity";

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

/** Describes Theo's `action` to Maya. */
function describeToMaya(action, options = {}) {
  const getName = (memberId: string) => (memberId === "Maya" ? "you" : memberId);
  const context = { actorName: "Theo", getName, nowMs: 0 };
  return describeAction(action, context, { ownIds: ["Maya"], ...options });
}

const COST = { costId: "groceries", currency: "USD", authorId: "Theo" };
const GROCERIES = {
  title: "Groceries",
  amount: 9600,
  paidBy: "Theo",
  date: "2027-01-09",
  split: { mode: "shares", parts: ["Maya", "Theo"].map(memberId => ({ memberId, value: 1 })) },
};

test("a new expense gives the reader's part", () => {
  expect(describeToMaya({ type: "expense.added", ...COST, after: GROCERIES })).toBe(
    "Theo added Groceries, $96.00 (your part is $48.00)",
  );
});

test.each([
  [
    110,
    "Theo changed Groceries: the amount from $96.00 to $80.00 (your part went from $48.00 to $40.00)",
  ],
  [72, "Theo changed Groceries (your part went from $48.00 to $40.00)"],
  [40, "Theo changed Groceries"],
  [20, "Theo changed Grocer…"],
])("an edit with maxLength %i reads %j", (maxLength, expected) => {
  const after = { ...GROCERIES, amount: 8000 };
  const action = { type: "expense.edited", ...COST, before: GROCERIES, after };

  expect(describeToMaya(action, { maxLength })).toBe(expected);
});

test("a shortened payment edit names the payment", () => {
  const before = { fromId: "Theo", toId: "Maya", amount: 2400, date: "2027-01-09", note: "" };
  const action = { type: "payment.edited", ...COST, before, after: { ...before, amount: 2000 } };

  expect(describeToMaya(action, { maxLength: 72 })).toBe(
    "Theo changed a payment that Theo made to you",
  );
});

test.each([
  ["Theo", "Maya", "Theo recorded a payment of $24.00 to you"],
  ["Maya", "Theo", "Theo recorded a payment of $24.00 from you"],
  ["Priya", "Maya", "Theo recorded that Priya paid you $24.00"],
])("a payment from %s to %s names its author once", (fromId, toId, expected) => {
  const after = { fromId, toId, amount: 2400 };

  expect(describeToMaya({ type: "payment.added", ...COST, after })).toBe(expected);
});

test.each([
  ["maybe", "Theo joined as a maybe"],
  ["going", "Theo joined"],
  [undefined, "Theo joined"],
])("joining with the answer %s reads %j", (rsvp, expected) => {
  expect(describeToMaya({ type: "member.joined", memberId: "Theo", rsvp })).toBe(expected);
});
