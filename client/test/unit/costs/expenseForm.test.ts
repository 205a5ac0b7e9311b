import { expect, test } from "vitest";
import {
  buildExpenseEdit,
  buildExpenseFormValues,
  createExpenseFormSchema,
} from "@/screens/costs/editor/expenseForm";
import {
  ANA,
  BEN,
  buildExpense,
  buildMember,
  buildSplit,
  buildView,
  CASS,
  IVY,
  MEMBERS,
} from "./costView";

const TODAY = "2027-07-03";
const schema = createExpenseFormSchema("USD");

function fillNewForm(view, fields = {}) {
  return {
    ...buildExpenseFormValues(view, undefined, TODAY),
    title: "Beer",
    amount: "19.99",
    ...fields,
  };
}

function fillAmounts(amount, amountTexts) {
  const values = fillNewForm(buildView(), { amount, mode: "amounts" });
  return {
    ...values,
    people: values.people.map((person, index) => ({ ...person, amountText: amountTexts[index] })),
  };
}

function editExpense(view, expense, fields) {
  const values = schema.parse({ ...buildExpenseFormValues(view, expense, TODAY), ...fields });
  return buildExpenseEdit(view, expense, values);
}

test("the usual expense is paid by the user today, for everyone going", () => {
  const members = [...MEMBERS, buildMember(IVY, "Ivy", { rsvp: "maybe" })];
  expect(schema.parse(fillNewForm(buildView({ members })))).toEqual({
    title: "Beer",
    amount: 1999,
    paidBy: ANA,
    date: TODAY,
    split: buildSplit("shares", { [ANA]: 1, [BEN]: 1, [CASS]: 1 }),
  });
});

test("the last shares outlast a later equal split", () => {
  const split = buildSplit("shares", { [ANA]: 2, [BEN]: 1, [CASS]: 0.5 });
  const expenses = [
    buildExpense({ split }),
    buildExpense({ createdAt: "2027-07-05T10:00:00.000Z" }),
  ];
  expect(schema.parse(fillNewForm(buildView({ expenses }), { mode: "shares" })).split).toEqual(
    split,
  );
});

test("a refund's parts need no minus sign", () => {
  expect(schema.parse(fillAmounts("-10", ["4", "", "-6"])).split).toEqual(
    buildSplit("amounts", { [ANA]: -400, [CASS]: -600 }),
  );
});

test.each([
  [["4", "", "5,50"], ["mode"], "The parts add up to $9.50, but the amount is $10.00."],
  [["10", "five", ""], ["people", 1], "Enter an amount, such as 12.50."],
  [["15", "-5", ""], ["mode"], "A part can be negative only in a refund."],
])("the parts %j are refused", (amountTexts, path, message) => {
  expect(schema.safeParse(fillAmounts("10", amountTexts)).error.issues).toMatchObject([
    { path, message },
  ]);
});

test.each([
  buildSplit("shares", { [IVY]: 1, [ANA]: 1 }),
  buildSplit("shares", { [IVY]: 0.5, [ANA]: 1 }),
  buildSplit("amounts", { [IVY]: 999, [ANA]: 1000 }),
])("saving an unedited $mode split with someone who left changes nothing", split => {
  const expense = buildExpense({ amount: 1999, split });
  const members = [...MEMBERS, buildMember(IVY, "Ivy", { status: "left", hasDeparted: true })];
  expect(editExpense(buildView({ members, expenses: [expense] }), expense, {})).toBeNull();
});

test("a split by amounts is sent with its amount, which a friend may have changed", () => {
  const original = buildExpense({ title: "Beer", amount: 1000, date: TODAY });
  const view = buildView({ expenses: [{ ...original, amount: 1200 }] });

  const { patch } = editExpense(view, original, fillAmounts("10", ["4", "6", ""]));

  expect(patch).toEqual({ amount: 1000, split: buildSplit("amounts", { [ANA]: 400, [BEN]: 600 }) });
});

test("an edit of an expense that was deleted meanwhile is refused", () => {
  expect(() => editExpense(buildView(), buildExpense(), { title: "Food" })).toThrow(
    "That expense was deleted.",
  );
});
