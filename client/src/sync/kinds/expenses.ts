import icon from "@iconify-icons/mdi/receipt-text-outline";
import {
  applyExpenseDeletion,
  applyExpensePatch,
  buildExpense,
} from "@trailmuster/contract/costRules";
import {
  expensePatchSchema,
  listCostMemberIds,
  newExpenseSchema,
} from "@trailmuster/contract/costs";
import { formatMoney } from "@trailmuster/contract/money";
import * as z from "zod";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord, updateRecord } from "../trips/collections";
import { buildRuleContext, COST_SET_ID, costKeys, formatTypedAmount } from "./costChanges";

export const collection: Collection<"expenses"> = { name: "expenses", ...costKeys };

interface ExpenseChange {
  tripId: string;
  expenseId: string;
}

const expenseSubject = {
  icon,
  getSubjectName: ({ expenseId }, { view }) =>
    view?.expenses.find(({ id }) => id === expenseId)?.title,
} satisfies Partial<ChangeDefinition<ExpenseChange>>;

function getExpenseUrl({ tripId, expenseId }: ExpenseChange): string {
  return `/trips/${tripId}/expenses/${expenseId}`;
}

export const changes = [
  defineTripChange({
    type: "expense.add",
    fields: { expense: newExpenseSchema, currency: z.string() },
    icon,
    buildRequest: ({ tripId, expense, currency }) => ({
      method: "POST",
      url: `/trips/${tripId}/expenses`,
      data: { ...expense, currency },
    }),
    apply(snapshot, { expense, currency }, context) {
      if (snapshot.expenses.some(({ id }) => id === expense.id)) return snapshot;
      const ruleContext = buildRuleContext(snapshot, context);
      const added = buildExpense(ruleContext, { ...expense, currency }, context.changedAt);
      return putRecord(snapshot, collection, added);
    },
    getSubjectIds: ({ expense }) => [expense.id],
    getCreatedIds: ({ expense }) => [expense.id],
    getRequiredIds: ({ expense }) => listCostMemberIds(expense),
    describe: ({ expense, currency }) =>
      `Add ${expense.title}, ${formatMoney(expense.amount, currency)}`,
    listTypedText: ({ expense, currency }) => [
      expense.title,
      formatMoney(expense.amount, currency),
    ],
  }),

  defineTripChange({
    type: "expense.edit",
    fields: { expenseId: z.string(), patch: expensePatchSchema, currency: z.string() },
    ...expenseSubject,
    buildRequest: ({ patch, currency, ...change }) => ({
      method: "PATCH",
      url: getExpenseUrl(change),
      data: { ...patch, currency },
    }),
    apply: (snapshot, { expenseId, patch, currency }, context) =>
      updateRecord(snapshot, collection, expenseId, expense =>
        applyExpensePatch(buildRuleContext(snapshot, context), expense, { ...patch, currency }),
      ),
    getSubjectIds: ({ expenseId }) => [expenseId],
    getRequiredIds: ({ patch: { paidBy, split } }) => [
      paidBy,
      ...(split?.parts ?? []).map(part => part.memberId),
    ],
    describe: (_change, title) => `Edit ${title}`,
    listTypedText: ({ patch, currency }) => [
      patch.title,
      formatTypedAmount(patch.amount, currency),
    ],
  }),

  defineTripChange({
    type: "expense.delete",
    fields: { expenseId: z.string() },
    ...expenseSubject,
    buildRequest: change => ({ method: "DELETE", url: getExpenseUrl(change) }),
    apply: (snapshot, { expenseId }, context) =>
      updateRecord(snapshot, collection, expenseId, expense =>
        applyExpenseDeletion(buildRuleContext(snapshot, context), expense),
      ),
    getSubjectIds: ({ expenseId }) => [expenseId, COST_SET_ID],
    describe: (_change, title) => `Delete ${title}`,
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "currency.set",
    fields: { currency: z.string() },
    icon,
    buildRequest: ({ tripId, currency }) => ({
      method: "PATCH",
      url: `/trips/${tripId}`,
      data: { currency },
    }),
    apply(snapshot, { currency }) {
      const hasCosts = snapshot.expenses.length > 0 || snapshot.payments.length > 0;
      return hasCosts ? snapshot : { ...snapshot, trip: { ...snapshot.trip, currency } };
    },
    getSubjectIds: () => [COST_SET_ID],
    describe: ({ currency }) => `Change the currency to ${currency}`,
    listTypedText: () => [],
  }),
];
