import { isDeepStrictEqual } from "node:util";
import {
  applyExpenseDeletion,
  applyExpensePatch,
  buildExpense,
} from "@trailmuster/contract/costRules";
import {
  EXPENSE_TEXT_LABELS,
  type Expense,
  type ExpensePatch,
  expenseValuesSchema,
  type NewExpense,
} from "@trailmuster/contract/costs";
import { createNotFoundError } from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { appendActivity } from "../activity/repository";
import { toInstant } from "../database/columns";
import { recordTextEdit } from "../textEdits/service";
import type { TripWrite } from "../tripCore/tripTransaction";
import { expenses } from "./models";
import { findExpense } from "./repository";
import {
  assertBelowLimit,
  buildActionFields,
  isRepeatedCreation,
  loadRuleContext,
  storeCost,
} from "./writes";

async function requireExpense(write: TripWrite, expenseId: string): Promise<Expense> {
  const expense = await findExpense(write, expenseId);
  if (!expense) throw createNotFoundError("That expense isn't on this trip.");
  return expense;
}

export async function addExpense(write: TripWrite, fields: NewExpense): Promise<void> {
  if (await isRepeatedCreation(write, expenses, fields.id)) return;
  await assertBelowLimit(write, expenses, COUNT_LIMITS.expensesPerTrip);
  const context = await loadRuleContext(write);
  const stamp = write.takeStamp();
  const expense = buildExpense(context, fields, toInstant(stamp));
  await storeCost(write, context, { after: expense }, stamp);
  await appendActivity(write, write.actor.memberId, {
    type: "expense.added",
    ...buildActionFields(context, expense),
    after: expenseValuesSchema.parse(expense),
  });
}

export async function editExpense(
  write: TripWrite,
  expenseId: string,
  patch: ExpensePatch,
): Promise<void> {
  const stored = await requireExpense(write, expenseId);
  const context = await loadRuleContext(write);
  const edited = applyExpensePatch(context, stored, patch);
  if (isDeepStrictEqual(edited, stored)) return;
  await recordTextEdit(write, {
    labels: EXPENSE_TEXT_LABELS,
    stored,
    patch,
    recordName: edited.title,
  });
  const after = { ...edited, editCount: stored.editCount + 1 };
  await storeCost(write, context, { before: stored, after });
  await appendActivity(write, write.actor.memberId, {
    type: "expense.edited",
    ...buildActionFields(context, stored),
    before: expenseValuesSchema.parse(stored),
    after: expenseValuesSchema.parse(edited),
  });
}

export async function deleteExpense(write: TripWrite, expenseId: string): Promise<void> {
  const stored = await requireExpense(write, expenseId);
  if (stored.deleted) return;
  const context = await loadRuleContext(write);
  await storeCost(write, context, { before: stored, after: applyExpenseDeletion(context, stored) });
  await appendActivity(write, write.actor.memberId, {
    type: "expense.deleted",
    ...buildActionFields(context, stored),
    before: expenseValuesSchema.parse(stored),
  });
}
