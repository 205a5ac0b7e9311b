import { applyPaymentPatch, buildPayment } from "@trailmuster/contract/costRules";
import {
  type NewPayment,
  PAYMENT_TEXT_LABELS,
  type Payment,
  type PaymentValues,
  paymentFieldsSchema,
} from "@trailmuster/contract/costs";
import type { Transfer } from "@trailmuster/contract/ledger";
import { formatDecimal } from "@trailmuster/contract/money";
import { addSeenText } from "@trailmuster/contract/seenText";
import * as z from "zod";
import { pickChangedFields } from "@/core/changedFields";
import type { Change } from "@/sync/changes";
import type { TripView } from "@/sync/views";
import { createAmountTextSchema } from "./amountText";

export type PaymentFormValues = Record<keyof PaymentValues, string>;

export function createPaymentFormSchema(
  currency: string,
): z.ZodType<PaymentValues, PaymentFormValues> {
  return paymentFieldsSchema.extend({
    fromId: z.string().min(1, "Choose who paid."),
    amount: createAmountTextSchema(currency).pipe(paymentFieldsSchema.shape.amount),
  });
}

/** `source` is the payment to edit or the transfer to mark paid. Without one, it is a deposit. */
export function buildPaymentFormValues(
  { trip, actor }: TripView,
  source: (Transfer & Partial<PaymentValues>) | undefined,
  today: string,
): PaymentFormValues {
  if (!source) {
    const fromId = actor.role === "organizer" ? "" : actor.memberId;
    return { fromId, toId: trip.organizerId, amount: "", date: today, note: "" };
  }
  const { fromId, toId, amount, date = today, note = "" } = source;
  return { fromId, toId, amount: formatDecimal(amount, trip.currency), date, note };
}

/** Throws the ApiError of a rule that `payment` breaks. */
export function buildPaymentAddition(view: TripView, payment: NewPayment): Change {
  buildPayment(view, payment, new Date().toISOString());
  return { type: "payment.add", tripId: view.trip.id, payment, currency: view.trip.currency };
}

/** `original` is the payment as the form opened. Throws the ApiError of a rule that the edit breaks. */
export function buildPaymentEdit(
  view: TripView,
  original: Payment,
  values: PaymentValues,
  isRepeat: boolean,
): Change | null {
  const changedFields = pickChangedFields(original, values);
  if (Object.keys(changedFields).length === 0) return null;
  const patch = { ...addSeenText(PAYMENT_TEXT_LABELS, original, changedFields), isRepeat };
  const current = view.payments.find(({ id }) => id === original.id);
  applyPaymentPatch(view, current ?? { ...original, deleted: true }, patch);
  const { id: tripId, currency } = view.trip;
  return { type: "payment.edit", tripId, paymentId: original.id, patch, currency };
}
