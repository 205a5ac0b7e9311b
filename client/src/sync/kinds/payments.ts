import icon from "@iconify-icons/mdi/swap-horizontal";
import {
  applyPaymentDeletion,
  applyPaymentPatch,
  buildPayment,
  findDuplicatePayment,
} from "@trailmuster/contract/costRules";
import { newPaymentSchema, paymentPatchSchema } from "@trailmuster/contract/costs";
import { formatMoney } from "@trailmuster/contract/money";
import * as z from "zod";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord, updateRecord } from "../trips/collections";
import { buildRuleContext, COST_SET_ID, costKeys, formatTypedAmount } from "./costChanges";

export const collection: Collection<"payments"> = { name: "payments", ...costKeys };

const REPEAT_LABEL = "Record as a second payment";

interface PaymentChange {
  tripId: string;
  paymentId: string;
}

const paymentSubject = {
  icon,
  getSubjectName: ({ paymentId }, { view }) =>
    view &&
    formatTypedAmount(view.payments.find(({ id }) => id === paymentId)?.amount, view.trip.currency),
} satisfies Partial<ChangeDefinition<PaymentChange>>;

function getPaymentUrl({ tripId, paymentId }: PaymentChange): string {
  return `/trips/${tripId}/payments/${paymentId}`;
}

export const changes = [
  defineTripChange({
    type: "payment.add",
    fields: { payment: newPaymentSchema, currency: z.string() },
    icon,
    buildRequest: ({ tripId, payment, currency }) => ({
      method: "POST",
      url: `/trips/${tripId}/payments`,
      data: { ...payment, currency },
    }),
    apply(snapshot, { payment, currency }, context) {
      if (snapshot.payments.some(({ id }) => id === payment.id)) return snapshot;
      const ruleContext = buildRuleContext(snapshot, context);
      const added = buildPayment(ruleContext, { ...payment, currency }, context.changedAt);
      return putRecord(snapshot, collection, added);
    },
    buildRetry(change, view) {
      const payment = { ...change.payment, isRepeat: true };
      const duplicate = findDuplicatePayment(view, { ...payment, createdBy: view.actor.memberId });
      return duplicate && { label: REPEAT_LABEL, change: { ...change, payment } };
    },
    getSubjectIds: ({ payment }) => [payment.id, COST_SET_ID],
    getCreatedIds: ({ payment }) => [payment.id],
    getRequiredIds: ({ payment }) => [payment.fromId, payment.toId],
    describe: ({ payment, currency }) =>
      `Record a payment of ${formatMoney(payment.amount, currency)}`,
    listTypedText: ({ payment }) => [payment.note],
  }),

  defineTripChange({
    type: "payment.edit",
    fields: { paymentId: z.string(), patch: paymentPatchSchema, currency: z.string() },
    ...paymentSubject,
    buildRequest: ({ patch, currency, ...change }) => ({
      method: "PATCH",
      url: getPaymentUrl(change),
      data: { ...patch, currency },
    }),
    apply: (snapshot, { paymentId, patch, currency }, context) =>
      updateRecord(snapshot, collection, paymentId, payment =>
        applyPaymentPatch(buildRuleContext(snapshot, context), payment, { ...patch, currency }),
      ),
    buildRetry(change, view) {
      const patch = { ...change.patch, isRepeat: true };
      const payment = view.payments.find(({ id }) => id === change.paymentId);
      const duplicate = payment && findDuplicatePayment(view, { ...payment, ...patch });
      return duplicate && { label: REPEAT_LABEL, change: { ...change, patch } };
    },
    getSubjectIds: ({ paymentId }) => [paymentId, COST_SET_ID],
    getRequiredIds: ({ patch }) => [patch.fromId, patch.toId],
    describe: (_change, amountText) => `Edit the payment of ${amountText}`,
    listTypedText: ({ patch, currency }) => [formatTypedAmount(patch.amount, currency), patch.note],
  }),

  defineTripChange({
    type: "payment.delete",
    fields: { paymentId: z.string() },
    ...paymentSubject,
    buildRequest: change => ({ method: "DELETE", url: getPaymentUrl(change) }),
    apply: (snapshot, { paymentId }, context) =>
      updateRecord(snapshot, collection, paymentId, payment =>
        applyPaymentDeletion(buildRuleContext(snapshot, context), payment),
      ),
    getSubjectIds: ({ paymentId }) => [paymentId, COST_SET_ID],
    describe: (_change, amountText) => `Delete the payment of ${amountText}`,
    listTypedText: () => [],
  }),
];
