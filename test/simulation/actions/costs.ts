import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { buildLedger, sumCosts } from "@trailmuster/contract/ledger";
import { defineRecordAction, pickItem, pickMemberId } from "../support/actionInput";

const DATE = "2099-08-02";

function buildSplit({ view, choice }) {
  const parts = view.members
    .filter(({ status }) => status === "joined")
    .map(({ id }, index) => ({ memberId: id, value: pickItem([1, 1, 0.5, 2], choice + index) }));
  return { mode: "shares", parts };
}

const addExpenseAction = {
  type: "expense.add",
  build: input => ({
    currency: input.view.trip.currency,
    expense: {
      id: randomUUID(),
      title: input.text,
      amount: pickItem([61240, 1999, 100, -1001, 7], input.choice),
      paidBy: pickMemberId(input),
      date: DATE,
      split: buildSplit(input),
    },
  }),
};

export const changeActions = [
  addExpenseAction,
  addExpenseAction,
  defineRecordAction("expense.edit", "expenses", ({ id, title, paidBy }, input) => ({
    expenseId: id,
    currency: input.view.trip.currency,
    patch: pickItem(
      [
        { title: input.text, seen: { title } },
        { amount: input.choice + 1 },
        { split: buildSplit(input) },
        { amount: 500, split: { mode: "amounts", parts: [{ memberId: paidBy, value: 500 }] } },
      ],
      input.choice,
    ),
  })),
  defineRecordAction("expense.delete", "expenses", ({ id }) => ({ expenseId: id })),
  {
    type: "payment.add",
    // Every device records the same amount, so that some payments are duplicates.
    build(input) {
      const [fromId, toId] = [input.view.actor.memberId, pickMemberId(input)].sort();
      const payment = { id: randomUUID(), fromId, toId, amount: 5000, date: DATE, note: "" };
      return fromId === toId ? undefined : { payment, currency: input.view.trip.currency };
    },
  },
  defineRecordAction("payment.edit", "payments", ({ id }, { view, text, choice }) => ({
    paymentId: id,
    currency: view.trip.currency,
    patch: { amount: choice + 1, note: text },
  })),
  defineRecordAction("payment.delete", "payments", ({ id }) => ({ paymentId: id })),
  { type: "currency.set", build: ({ choice }) => ({ currency: pickItem(["USD", "JPY"], choice) }) },
];

export function assertTripInvariants({ expenses, payments, members }) {
  const { balances } = buildLedger(sumCosts([...expenses, ...payments]), members);
  assert.equal(
    balances.reduce((sum, { amount }) => sum + amount, 0),
    0,
    "The balances do not sum to zero",
  );
}
