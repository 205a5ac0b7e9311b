import { expect, test } from "vitest";
import { PreviewBudget } from "../../src/gearLists/previewBudget";

const LARGEST_FILE = new Uint8Array(1024 * 1024);

function createBudget(userIds: string[], file = LARGEST_FILE) {
  const budget = new PreviewBudget();
  for (const userId of userIds) budget.reserveFor(userId, file);
  return budget;
}

test.each([
  ["large list", LARGEST_FILE],
  ["workbook of any size", Uint8Array.of(0x50, 0x4b, 3, 4)],
])("a user's third %s in flight gets 429", (_label, file) => {
  expect(() => createBudget(["ada", "ada", "ada"], file)).toThrow(
    expect.objectContaining({ status: 429 }),
  );
});

test("one user's lists leave room for another's", () => {
  expect(() => createBudget(["ada", "ada", "bo"])).not.toThrow();
});

test("the ninth large list in flight gets 503", () => {
  expect(() => createBudget([..."abcdefghi"])).toThrow(expect.objectContaining({ status: 503 }));
});

test("a finished preview frees its part of the budget", () => {
  const budget = createBudget(["ada"]);
  const releaseBudget = budget.reserveFor("ada", LARGEST_FILE);
  releaseBudget();
  expect(() => budget.reserveFor("ada", LARGEST_FILE)).not.toThrow();
});
