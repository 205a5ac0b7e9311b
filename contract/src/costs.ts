import * as z from "zod";
import { currencySchema } from "./currencies";
import { COUNT_LIMITS, TEXT_LIMITS } from "./limits";
import { calendarDateSchema, idSchema } from "./primitives";
import { seenSchema } from "./seenText";
import { createRequiredTextSchema, createTextSchema } from "./text";

/** In the currency's smallest unit. A full trip of such amounts still sums below 2^53. */
export const MAX_AMOUNT = 99_999_999_999;
export const SHARE_STEP = 0.5;
export const MAX_SHARES = 99;

export const POSSIBLE_DUPLICATE_CODE = "possible_duplicate";

const recordFields = {
  id: z.string(),
  tripId: z.string(),
  createdBy: z.string(),
  createdAt: z.string(),
  /** The number of edits that the activity holds for this record. */
  editCount: z.int(),
  deleted: z.boolean(),
};

/** What an edit can change, as stored. A negative `amount` is a refund that `paidBy` received. */
export const expenseValuesSchema = z.object({
  title: z.string(),
  amount: z.int(),
  paidBy: z.string(),
  date: z.string(),
  split: z.object({
    mode: z.enum(["shares", "amounts"]),
    parts: z.array(z.object({ memberId: z.string(), value: z.number() })),
  }),
});
export type ExpenseValues = z.infer<typeof expenseValuesSchema>;
export type Split = ExpenseValues["split"];

export const expenseSchema = expenseValuesSchema.extend(recordFields);
export type Expense = z.infer<typeof expenseSchema>;

export const paymentValuesSchema = z.object({
  fromId: z.string(),
  toId: z.string(),
  amount: z.int(),
  date: z.string(),
  note: z.string(),
});
export type PaymentValues = z.infer<typeof paymentValuesSchema>;

export const paymentSchema = paymentValuesSchema.extend(recordFields);
export type Payment = z.infer<typeof paymentSchema>;

export type Cost = Expense | Payment;

export function isExpense(cost: Cost): cost is Expense {
  return "split" in cost;
}

export function isEqualSplit({ mode, parts }: Split): boolean {
  return mode === "shares" && parts.every(({ value }) => value === 1);
}

/** Returns the members whose balance `values` can change. An id can repeat. */
export function listCostMemberIds(values: ExpenseValues | PaymentValues): string[] {
  if ("split" in values) return [values.paidBy, ...values.split.parts.map(part => part.memberId)];
  return [values.fromId, values.toId];
}

/** Orders costs by date, then by when they were added. */
export function compareCosts(first: Cost, second: Cost): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

const amountSchema = z
  .number("Enter an amount.")
  .refine(amount => Math.abs(amount) <= MAX_AMOUNT, "That amount is too large.")
  .refine(Number.isInteger, "An amount can't have a fraction of the currency's smallest unit.");

const sharesSchema = z
  .number(`Shares go from ½ to ${MAX_SHARES}, in halves.`)
  .min(SHARE_STEP)
  .max(MAX_SHARES)
  .refine(shares => Number.isInteger(shares / SHARE_STEP), "Shares are whole or halves.");

function createPartsSchema(valueSchema: z.ZodNumber): z.ZodType<Split["parts"], Split["parts"]> {
  const maxCount = COUNT_LIMITS.peoplePerExpense;
  return z
    .array(z.object({ memberId: idSchema, value: valueSchema }), "Choose who shares this.")
    .min(1)
    .max(maxCount, `At most ${maxCount} people can share an expense.`)
    .refine(
      parts => new Set(parts.map(part => part.memberId)).size === parts.length,
      "Each person can be in a split only once.",
    );
}

export const expenseFieldsSchema = z.object({
  title: createRequiredTextSchema("A title", TEXT_LIMITS.expenseTitle),
  amount: amountSchema.refine(amount => amount !== 0, "The amount can't be zero."),
  paidBy: idSchema,
  date: calendarDateSchema,
  split: z.discriminatedUnion(
    "mode",
    [
      z.object({ mode: z.literal("shares"), parts: createPartsSchema(sharesSchema) }),
      z.object({ mode: z.literal("amounts"), parts: createPartsSchema(amountSchema) }),
    ],
    "Split it by shares or by amounts.",
  ),
});

export const paymentFieldsSchema = z.object({
  fromId: idSchema,
  toId: idSchema,
  amount: amountSchema.refine(amount => amount > 0, "A payment must be more than zero."),
  date: calendarDateSchema,
  note: createTextSchema("Note", TEXT_LIMITS.paymentNote),
});

/** The currency that the author saw. The request is refused if the trip now has another. */
const currency = currencySchema.optional();
/** True if the author confirmed that a payment like someone else's is a second one. */
const isRepeat = z.boolean("isRepeat must be true or false.").optional();

export const EXPENSE_TEXT_LABELS = { title: "title" } as const;
export const PAYMENT_TEXT_LABELS = { note: "note" } as const;

export const newExpenseSchema = expenseFieldsSchema.extend({ id: idSchema, currency });
export type NewExpense = z.infer<typeof newExpenseSchema>;

export const expensePatchSchema = expenseFieldsSchema
  .partial()
  .extend({ currency, seen: seenSchema });
export type ExpensePatch = z.infer<typeof expensePatchSchema>;

export const newPaymentSchema = paymentFieldsSchema.extend({
  id: idSchema,
  note: paymentFieldsSchema.shape.note.default(""),
  currency,
  isRepeat,
});
export type NewPayment = z.infer<typeof newPaymentSchema>;

export const paymentPatchSchema = paymentFieldsSchema
  .partial()
  .extend({ currency, isRepeat, seen: seenSchema });
export type PaymentPatch = z.infer<typeof paymentPatchSchema>;
