import { isDeepStrictEqual } from "node:util";
import {
  applyPaymentDeletion,
  applyPaymentPatch,
  buildPayment,
} from "@trailmuster/contract/costRules";
import {
  type NewPayment,
  PAYMENT_TEXT_LABELS,
  type Payment,
  type PaymentPatch,
} from "@trailmuster/contract/costs";
import { createNotFoundError } from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { toInstant } from "../database/columns";
import { recordTextEdit } from "../textEdits/service";
import type { TripWrite } from "../tripCore/tripTransaction";
import { payments } from "./models";
import { findPayment, findPaymentsByAmount } from "./repository";
import { assertBelowLimit, isRepeatedCreation, loadRuleContext, saveCostChange } from "./writes";

async function requirePayment(write: TripWrite, paymentId: string): Promise<Payment> {
  const payment = await findPayment(write, paymentId);
  if (!payment) throw createNotFoundError("That payment isn't on this trip.");
  return payment;
}

export async function addPayment(write: TripWrite, fields: NewPayment): Promise<void> {
  if (await isRepeatedCreation(write, payments, fields.id)) return;
  await assertBelowLimit(write, payments, COUNT_LIMITS.paymentsPerTrip);
  const similarPayments = await findPaymentsByAmount(write, fields.amount);
  const context = { ...(await loadRuleContext(write)), payments: similarPayments };
  const stamp = write.takeStamp();
  const payment = buildPayment(context, fields, toInstant(stamp));
  await saveCostChange(write, context, { type: "payment.added", after: payment }, stamp);
}

export async function editPayment(
  write: TripWrite,
  paymentId: string,
  patch: PaymentPatch,
): Promise<void> {
  const stored = await requirePayment(write, paymentId);
  const similarPayments = await findPaymentsByAmount(write, patch.amount ?? stored.amount);
  const context = { ...(await loadRuleContext(write)), payments: similarPayments };
  const edited = applyPaymentPatch(context, stored, patch);
  if (isDeepStrictEqual(edited, stored)) return;
  await recordTextEdit(write, {
    labels: PAYMENT_TEXT_LABELS,
    stored,
    patch,
    recordName: "a payment",
  });
  const after = { ...edited, editCount: stored.editCount + 1 };
  await saveCostChange(write, context, { type: "payment.edited", before: stored, after });
}

export async function deletePayment(write: TripWrite, paymentId: string): Promise<void> {
  const stored = await requirePayment(write, paymentId);
  if (stored.deleted) return;
  const context = await loadRuleContext(write);
  const after = applyPaymentDeletion(context, stored);
  await saveCostChange(write, context, { type: "payment.deleted", before: stored, after });
}
