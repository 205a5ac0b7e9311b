import { parseAmount } from "@trailmuster/contract/amountParser";
import { applyExpensePatch, findSplitError } from "@trailmuster/contract/costRules";
import {
  EXPENSE_TEXT_LABELS,
  type Expense,
  type ExpenseValues,
  expenseFieldsSchema,
  isEqualSplit,
  listCostMemberIds,
  type Split,
} from "@trailmuster/contract/costs";
import { isSameSplit } from "@trailmuster/contract/expenseParts";
import { getGoingMembers } from "@trailmuster/contract/members";
import { formatDecimal } from "@trailmuster/contract/money";
import { addSeenText } from "@trailmuster/contract/seenText";
import type { Control } from "react-hook-form";
import * as z from "zod";
import { pickChangedFields } from "@/core/changedFields";
import type { Change } from "@/sync/changes";
import type { TripView } from "@/sync/views";
import { listFormMembers } from "../costScope";
import { createAmountTextSchema, parseAmountOrZero } from "./amountText";

/** It keeps each mode's input, so that switching modes loses nothing. */
const splitFormSchema = z.object({
  mode: z.enum(["equally", "shares", "amounts"]),
  people: z.array(
    z.object({
      memberId: z.string(),
      isIncluded: z.boolean(),
      shares: z.number(),
      amountText: z.string(),
    }),
  ),
});
export type SplitFormValues = z.infer<typeof splitFormSchema>;

export type ExpenseFormValues = SplitFormValues &
  Record<"title" | "amount" | "paidBy" | "date", string>;
export type ExpenseFormControl = Control<ExpenseFormValues, unknown, ExpenseValues>;

/** A refund's parts are negative, whether or not they were typed with a minus sign. */
export function buildSplit(
  { mode, people }: SplitFormValues,
  amount: number,
  currency: string,
): Split {
  if (mode === "amounts") {
    const parts = people.map(({ memberId, amountText }) => {
      const value = parseAmountOrZero(amountText, currency);
      return { memberId, value: amount < 0 ? -Math.abs(value) : value };
    });
    return { mode, parts: parts.filter(({ value }) => value !== 0) };
  }
  const parts = people
    .filter(person => person.isIncluded)
    .map(({ memberId, shares }) => ({ memberId, value: mode === "shares" ? shares : 1 }));
  return { mode: "shares", parts };
}

/** An error in the split as a whole is reported on `mode`. */
export function createExpenseFormSchema(
  currency: string,
): z.ZodType<ExpenseValues, ExpenseFormValues> {
  const { amount: amountSchema, split: splitSchema, ...otherFields } = expenseFieldsSchema.shape;
  const amountTextSchema = createAmountTextSchema(currency).pipe(amountSchema);
  return splitFormSchema
    .extend({ ...otherFields, amount: amountTextSchema })
    .transform(({ mode, people, ...fields }, context) => {
      for (const [index, { amountText }] of people.entries()) {
        const parsed = parseAmount(amountText.trim() || "0", currency);
        if (mode === "amounts" && !parsed.isValid) {
          context.addIssue({ code: "custom", path: ["people", index], message: parsed.message });
        }
      }
      const split = buildSplit({ mode, people }, fields.amount, currency);
      const values = { ...fields, split };
      const message =
        findSplitError(values, currency) ?? splitSchema.safeParse(split).error?.issues[0]?.message;
      if (message) context.addIssue({ code: "custom", path: ["mode"], message });
      return values;
    });
}

/** Returns each person's shares in the last split by shares that included them. */
function findLastShares(expenses: readonly Expense[]): Map<string, number> {
  const parts = expenses
    .filter(({ split }) => split.mode === "shares" && !isEqualSplit(split))
    .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1))
    .flatMap(({ split }) => split.parts);
  return new Map(parts.map(({ memberId, value }) => [memberId, value]));
}

/** Without `expense`, returns the usual one: the user paid `today`, for everyone going. */
export function buildExpenseFormValues(
  { trip, actor, members, expenses }: TripView,
  expense: Expense | undefined,
  today: string,
): ExpenseFormValues {
  const lastShares = findLastShares(expenses);
  const goingMembers = getGoingMembers(members);
  const people = listFormMembers(members, expense ? listCostMemberIds(expense) : []).map(
    member => ({
      memberId: member.id,
      isIncluded: goingMembers.includes(member),
      shares: lastShares.get(member.id) ?? 1,
      amountText: "",
    }),
  );
  if (!expense)
    return { title: "", amount: "", paidBy: actor.memberId, date: today, mode: "equally", people };

  const { title, amount, paidBy, date, split } = expense;
  const mode = isEqualSplit(split) ? "equally" : split.mode;
  const savedPeople = people.map(person => {
    const value = split.parts.find(({ memberId }) => memberId === person.memberId)?.value;
    if (value === undefined) return { ...person, isIncluded: false };
    const shares = mode === "shares" ? value : person.shares;
    const amountText = mode === "amounts" ? formatDecimal(Math.abs(value), trip.currency) : "";
    return { ...person, isIncluded: true, shares, amountText };
  });
  return {
    title,
    amount: formatDecimal(amount, trip.currency),
    paidBy,
    date,
    mode,
    people: savedPeople,
  };
}

/** An amount and a split by amounts are sent together, so that neither merges with a friend's. */
function buildExpensePatch(
  original: Expense,
  { split, ...fields }: ExpenseValues,
): Partial<ExpenseValues> {
  const patch = pickChangedFields(original, fields);
  if (isSameSplit(original.split, split)) return patch;
  return split.mode === "amounts"
    ? { ...patch, amount: fields.amount, split }
    : { ...patch, split };
}

export function buildExpenseAddition(view: TripView, id: string, values: ExpenseValues): Change {
  const expense = { id, ...values };
  return { type: "expense.add", tripId: view.trip.id, expense, currency: view.trip.currency };
}

/** `original` is the expense as the form opened. Throws the ApiError of a rule that the edit breaks. */
export function buildExpenseEdit(
  view: TripView,
  original: Expense,
  values: ExpenseValues,
): Change | null {
  const patch = addSeenText(EXPENSE_TEXT_LABELS, original, buildExpensePatch(original, values));
  if (Object.keys(patch).length === 0) return null;
  const current = view.expenses.find(({ id }) => id === original.id);
  applyExpensePatch(view, current ?? { ...original, deleted: true }, patch);
  const { id: tripId, currency } = view.trip;
  return { type: "expense.edit", tripId, expenseId: original.id, patch, currency };
}
