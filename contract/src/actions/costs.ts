import * as z from "zod";
import {
  type ExpenseValues,
  expenseValuesSchema,
  listCostMemberIds,
  type PaymentValues,
  paymentValuesSchema,
  type Split,
} from "../costs";
import { describeSplitMode, formatPeopleCount } from "../costText";
import { formatDay } from "../dates";
import { computePartsById, isSameSplit, listPartChanges } from "../expenseParts";
import { formatMoney } from "../money";
import { type ActionTextContext, defineAction } from "./definition";

/** A trip whose costs are all deleted can take another currency, so each row keeps its own. */
const costFields = { costId: z.string(), currency: z.string(), authorId: z.string() };

/** Each value as a sentence shows it, by the name that the sentence gives its field. */
type ValueTexts = Record<string, string>;

function formatExpenseValues(
  { title, amount, paidBy, date }: ExpenseValues,
  currency: string,
  { getName, nowMs }: ActionTextContext,
): ValueTexts {
  return {
    title: `“${title}”`,
    amount: formatMoney(amount, currency),
    payer: getName(paidBy),
    date: formatDay(date, nowMs),
  };
}

function formatPaymentValues(
  { fromId, toId, amount, date, note }: PaymentValues,
  currency: string,
  { getName, nowMs }: ActionTextContext,
): ValueTexts {
  return {
    amount: formatMoney(amount, currency),
    payer: getName(fromId),
    receiver: getName(toId),
    date: formatDay(date, nowMs),
    note: note ? `“${note}”` : "nothing",
  };
}

function listValueChanges(before: ValueTexts, after: ValueTexts): string[] {
  return Object.keys(before)
    .filter(field => before[field] !== after[field])
    .map(field => `the ${field} from ${before[field]} to ${after[field]}`);
}

function describeSplit(split: Split): string {
  return `${formatPeopleCount(split)} ${describeSplitMode(split)}`;
}

function describeSplitChange(before: Split, after: Split): string {
  const [beforeText, afterText] = [before, after].map(describeSplit);
  return beforeText === afterText ? "the split" : `the split from ${beforeText} to ${afterText}`;
}

function describePayment(
  { fromId, toId, amount }: PaymentValues,
  currency: string,
  { getName }: ActionTextContext,
): string {
  return `${getName(fromId)} paid ${getName(toId)} ${formatMoney(amount, currency)}`;
}

function summarizePaymentEdit(
  { fromId, toId }: PaymentValues,
  { actorName, getName }: ActionTextContext,
): string {
  return `${actorName} changed a payment that ${getName(fromId)} made to ${getName(toId)}`;
}

/** A new expense has no `before`, and a deleted one no `after`. */
interface ExpenseChange {
  costId: string;
  currency: string;
  before?: ExpenseValues;
  after?: ExpenseValues;
}

function describePartChange(
  { costId, currency, before, after }: ExpenseChange,
  memberId: string,
  { getName }: ActionTextContext,
): string | undefined {
  const [beforeText, afterText] = [before, after].map(values => {
    const amount = values && computePartsById({ ...values, id: costId }).get(memberId);
    return formatMoney(amount ?? 0, currency);
  });
  if (beforeText === afterText) return undefined;
  const name = getName(memberId);
  const subject = name === "you" ? "your part" : `${name}'s part`;
  return before
    ? `${subject} went from ${beforeText} to ${afterText}`
    : `${subject} is ${afterText}`;
}

export const costActions = [
  defineAction({
    type: "expense.added",
    fields: { ...costFields, after: expenseValuesSchema },
    describe({ after: { title, amount }, currency }, { actorName }) {
      const amountText = formatMoney(Math.abs(amount), currency);
      return `${actorName} added ${title}, ${amount < 0 ? `a refund of ${amountText}` : amountText}`;
    },
    describeEffect: describePartChange,
    listAffectedIds: ({ after }) => [...new Set(listCostMemberIds(after))],
  }),

  defineAction({
    type: "expense.edited",
    fields: { ...costFields, before: expenseValuesSchema, after: expenseValuesSchema },
    describe({ before, after, currency }, context) {
      const changes = listValueChanges(
        formatExpenseValues(before, currency, context),
        formatExpenseValues(after, currency, context),
      );
      if (!isSameSplit(before.split, after.split)) {
        changes.push(describeSplitChange(before.split, after.split));
      }
      return `${context.actorName} changed ${after.title}: ${changes.join(", ")}`;
    },
    summarize: ({ after }, { actorName }) => `${actorName} changed ${after.title}`,
    describeEffect: describePartChange,
    listAffectedIds({ costId, authorId, before, after }) {
      const chargedIds = listPartChanges(costId, before, after).map(change => change.memberId);
      return [...new Set([authorId, before.paidBy, after.paidBy, ...chargedIds])];
    },
  }),

  defineAction({
    type: "expense.deleted",
    fields: { ...costFields, before: expenseValuesSchema },
    describe({ before, currency }, context) {
      const { amount, payer, date } = formatExpenseValues(before, currency, context);
      return `${context.actorName} deleted ${before.title}, ${amount}, paid by ${payer} on ${date} for ${describeSplit(before.split)}`;
    },
    summarize: ({ before }, { actorName }) => `${actorName} deleted ${before.title}`,
    describeEffect: describePartChange,
    listAffectedIds: ({ authorId, before }) => [
      ...new Set([authorId, ...listCostMemberIds(before)]),
    ],
  }),

  defineAction({
    type: "payment.added",
    fields: { ...costFields, after: paymentValuesSchema },
    describe({ authorId, after, currency }, context) {
      const { actorName, getName } = context;
      const summary = `${actorName} recorded a payment of ${formatMoney(after.amount, currency)}`;
      if (authorId === after.fromId) return `${summary} to ${getName(after.toId)}`;
      if (authorId === after.toId) return `${summary} from ${getName(after.fromId)}`;
      return `${actorName} recorded that ${describePayment(after, currency, context)}`;
    },
    listAffectedIds: ({ after }) => listCostMemberIds(after),
  }),

  defineAction({
    type: "payment.edited",
    fields: { ...costFields, before: paymentValuesSchema, after: paymentValuesSchema },
    describe({ before, after, currency }, context) {
      const changes = listValueChanges(
        formatPaymentValues(before, currency, context),
        formatPaymentValues(after, currency, context),
      );
      return `${summarizePaymentEdit(after, context)}: ${changes.join(", ")}`;
    },
    summarize: ({ after }, context) => summarizePaymentEdit(after, context),
    listAffectedIds: ({ authorId, before, after }) => [
      ...new Set([authorId, ...listCostMemberIds(before), ...listCostMemberIds(after)]),
    ],
  }),

  defineAction({
    type: "payment.deleted",
    fields: { ...costFields, before: paymentValuesSchema },
    describe: ({ before, currency }, context) =>
      `${context.actorName} deleted the record that ${describePayment(before, currency, context)} on ${formatDay(before.date, context.nowMs)}`,
    listAffectedIds: ({ authorId, before }) => [
      ...new Set([authorId, ...listCostMemberIds(before)]),
    ],
  }),
];
