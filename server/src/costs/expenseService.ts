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
  type NewExpense,
} from "@trailmuster/contract/costs";
import { createNotFoundError } from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { toInstant } from "../database/columns";
import { recordTextEdit } from "../textEdits/service";
import type { TripWrite } from "../tripCore/tripTransaction";
import { expenses } from "./models";
import { findExpense } from "./repository";
import { assertBelowLimit, isRepeatedCreation, loadRuleContext, saveCostChange } from "./writes";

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
  await saveCostChange(write, context, { type: "expense.added", after: expense }, stamp);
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
  await saveCostChange(write, context, { type: "expense.edited", before: stored, after });
}

export async function deleteExpense(write: TripWrite, expenseId: string): Promise<void> {
  const stored = await requireExpense(write, expenseId);
  if (stored.deleted) return;
  const context = await loadRuleContext(write);
  const after = applyExpenseDeletion(context, stored);
  await saveCostChange(write, context, { type: "expense.deleted", before: stored, after });
}
