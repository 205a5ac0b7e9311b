import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Payment,
  type PaymentValues,
  POSSIBLE_DUPLICATE_CODE,
} from "@trailmuster/contract/costs";
import { getLocalDate } from "@trailmuster/contract/dates";
import type { Transfer } from "@trailmuster/contract/ledger";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { DateField } from "@/components/forms/DateField";
import { FieldPair, FormScreen } from "@/components/forms/FormScreen";
import { FormTextField } from "@/components/forms/FormTextField";
import { MemberField } from "@/components/forms/MemberField";
import { Card } from "@/components/layout/Card";
import { TripGate } from "@/components/layout/TripGate";
import { ListRow } from "@/components/lists/ListRow";
import type { RootStackParams, ScreenProps } from "@/core/routes";
import { useCopyText } from "@/hooks/useCopyText";
import type { TripView } from "@/sync/views";
import { buildCostScope, listFormMembers } from "../costScope";
import { DeletedCostScreen } from "../DeletedCostScreen";
import { useLedger } from "../useLedger";
import { AmountField } from "./AmountField";
import { CurrencyChangeBanner } from "./CurrencyChangeBanner";
import {
  buildPaymentAddition,
  buildPaymentEdit,
  buildPaymentFormValues,
  createPaymentFormSchema,
  type PaymentFormValues,
} from "./paymentForm";
import { useCostSave } from "./useCostSave";

interface PaymentFormProps {
  view: TripView;
  original: Payment | undefined;
  transfer: Transfer | undefined;
}

function PaymentForm({ view, original, transfer }: PaymentFormProps): ReactNode {
  const { trip, actor } = view;
  const { names, getName } = buildCostScope(view);
  const { balances } = useLedger(trip.id);
  const copyText = useCopyText();
  const [paymentId] = useState(randomUUID);
  const [defaultValues] = useState(() =>
    buildPaymentFormValues(view, original ?? transfer, getLocalDate(Date.now())),
  );
  const { control, handleSubmit, formState } = useForm<PaymentFormValues, unknown, PaymentValues>({
    resolver: zodResolver(createPaymentFormSchema(trip.currency)),
    defaultValues,
  });
  const fromId = useController({ control, name: "fromId" }).field;
  const toId = useController({ control, name: "toId" }).field;
  const amount = useController({ control, name: "amount" }).field;
  const date = useController({ control, name: "date" }).field;
  const { isSaved, refusal, clearRefusal, saveChange } = useCostSave();
  const { errors, isDirty } = formState;

  function savePayment(isRepeat: boolean): void {
    handleSubmit(values =>
      saveChange(() =>
        original
          ? buildPaymentEdit(view, original, values, isRepeat)
          : buildPaymentAddition(view, { id: paymentId, ...values, isRepeat }),
      ),
    )();
  }

  const members = listFormMembers(view.members, [
    fromId.value,
    toId.value,
    ...balances.map(({ memberId }) => memberId),
  ]);
  const payTo = members.find(({ id }) => id === toId.value && id !== actor.memberId)?.payTo;
  const isDuplicate = refusal?.code === POSSIBLE_DUPLICATE_CODE;
  return (
    <FormScreen
      title={original ? "Edit payment" : "Record a payment"}
      isDirty={isDirty}
      isSaved={isSaved}
      error={isDuplicate ? undefined : refusal?.message}
      onSave={() => savePayment(false)}
    >
      <CurrencyChangeBanner currency={trip.currency} />
      <MemberField
        label="From"
        members={members}
        names={names}
        value={fromId.value}
        onChange={fromId.onChange}
        error={errors.fromId?.message}
      />
      <MemberField
        label="To"
        members={members}
        names={names}
        value={toId.value}
        onChange={toId.onChange}
      />
      {payTo ? (
        <Card>
          <ListRow
            title={payTo}
            subtitle={`How to pay ${getName(toId.value)}`}
            isControlWide
            control={
              <Button variant="outlined" compact label="Copy" onPress={() => copyText(payTo)} />
            }
          />
        </Card>
      ) : null}
      <FieldPair>
        <AmountField
          label="Amount"
          hint={transfer && "Change it if only part was paid."}
          ref={amount.ref}
          currency={trip.currency}
          value={amount.value}
          onChangeText={amount.onChange}
          error={errors.amount?.message}
        />
        <DateField
          label="Date"
          hideWeekday
          value={date.value}
          onChange={date.onChange}
          error={errors.date?.message}
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Deposit"
        enterKeyHint="done"
      />
      {isDuplicate && (
        <ConfirmDialog
          title="Is this a second payment?"
          message={`${refusal.message} If it is the same one, it already counts.`}
          confirmLabel="Record it again"
          onConfirm={() => savePayment(true)}
          onDismiss={clearRefusal}
        />
      )}
    </FormScreen>
  );
}

function PaymentEditor({
  view,
  paymentId,
  fromId,
  toId,
}: RootStackParams["PaymentEditor"] & { view: TripView }): ReactNode {
  const { transfers } = useLedger(view.trip.id);
  // Comparing with the live payment would revert edits that arrive while the form is open.
  const [original] = useState(() => view.payments.find(({ id }) => id === paymentId));
  if (paymentId && !original) return <DeletedCostScreen tripId={view.trip.id} />;
  const transfer = transfers.find(other => other.fromId === fromId && other.toId === toId);
  return <PaymentForm view={view} original={original} transfer={transfer} />;
}

export function PaymentEditorScreen({
  route: { params },
}: ScreenProps<"PaymentEditor">): ReactNode {
  return (
    <TripGate key={`${params.tripId}/${params.paymentId}`} tripId={params.tripId} title="Payment">
      {view => <PaymentEditor view={view} {...params} />}
    </TripGate>
  );
}
