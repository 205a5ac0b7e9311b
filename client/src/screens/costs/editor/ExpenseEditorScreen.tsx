import { zodResolver } from "@hookform/resolvers/zod";
import { MINUS_SIGN } from "@trailmuster/contract/amountParser";
import { type Expense, type ExpenseValues, listCostMemberIds } from "@trailmuster/contract/costs";
import { getLocalDate } from "@trailmuster/contract/dates";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useMemo, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { Platform } from "react-native";
import { DateField } from "@/components/forms/DateField";
import { FieldPair, FormScreen } from "@/components/forms/FormScreen";
import { FormTextField } from "@/components/forms/FormTextField";
import { MemberField } from "@/components/forms/MemberField";
import { HeaderButton } from "@/components/layout/ScreenHeader";
import { TripGate } from "@/components/layout/TripGate";
import type { ScreenProps } from "@/core/routes";
import type { TripView } from "@/sync/views";
import { buildCostScope, listFormMembers } from "../costScope";
import { DeletedCostScreen } from "../DeletedCostScreen";
import { AmountField } from "./AmountField";
import { CurrencyChangeBanner } from "./CurrencyChangeBanner";
import {
  buildExpenseAddition,
  buildExpenseEdit,
  buildExpenseFormValues,
  createExpenseFormSchema,
  type ExpenseFormValues,
} from "./expenseForm";
import { SplitEditor } from "./SplitEditor";
import { useCostSave } from "./useCostSave";

function ExpenseForm({
  view,
  original,
}: {
  view: TripView;
  original: Expense | undefined;
}): ReactNode {
  const { currency } = view.trip;
  const scope = buildCostScope(view);
  const [expenseId] = useState(() => original?.id ?? randomUUID());
  const [defaultValues] = useState(() =>
    buildExpenseFormValues(view, original, getLocalDate(Date.now())),
  );
  const { control, register, handleSubmit, setFocus, setValue, clearErrors, formState } = useForm<
    ExpenseFormValues,
    unknown,
    ExpenseValues
  >({
    resolver: useMemo(() => zodResolver(createExpenseFormSchema(currency)), [currency]),
    defaultValues,
  });
  // A failed save focuses the first invalid field in the order of registration.
  register("title");
  const amount = useController({ control, name: "amount", rules: { deps: ["mode"] } });
  const paidBy = useController({ control, name: "paidBy" }).field;
  const date = useController({ control, name: "date" });
  const { isSaved, refusal, saveChange } = useCostSave();
  const { errors, isDirty } = formState;

  const saveExpense = handleSubmit(values =>
    saveChange(() =>
      original
        ? buildExpenseEdit(view, original, values)
        : buildExpenseAddition(view, expenseId, values),
    ),
  );

  // A phone's decimal keypad has no minus sign.
  const isRefund = MINUS_SIGN.test(amount.field.value);
  function toggleRefund(): void {
    const { value, onChange } = amount.field;
    onChange(isRefund ? value.replace(MINUS_SIGN, "") : `-${value}`);
  }

  return (
    <FormScreen
      title={`${original ? "Edit" : "Add"} ${isRefund ? "refund" : "expense"}`}
      headerAction={
        <HeaderButton label={isRefund ? "Not a refund" : "Refund"} onPress={toggleRefund} />
      }
      isDirty={isDirty}
      isSaved={isSaved}
      error={errors.mode?.message ?? refusal?.message}
      onSave={saveExpense}
    >
      <CurrencyChangeBanner currency={currency} />
      <FieldPair>
        <FormTextField
          control={control}
          name="title"
          label="What for"
          placeholder="Groceries"
          autoFocus={!original}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("amount")}
        />
        <AmountField
          label="Amount"
          ref={amount.field.ref}
          currency={currency}
          value={amount.field.value}
          onChangeText={amount.field.onChange}
          error={amount.fieldState.error?.message}
          // On a phone, Done only closes the keypad, which covers the split.
          enterKeyHint="done"
          onSubmitEditing={Platform.select({ web: () => saveExpense() })}
        />
      </FieldPair>
      <FieldPair>
        <MemberField
          label={isRefund ? "Refunded to" : "Paid by"}
          members={listFormMembers(view.members, [
            paidBy.value,
            ...(original ? listCostMemberIds(original) : []),
          ])}
          names={scope.names}
          value={paidBy.value}
          onChange={paidBy.onChange}
        />
        <DateField
          label="Date"
          hideWeekday
          value={date.field.value}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
        />
      </FieldPair>
      <SplitEditor
        scope={scope}
        control={control}
        expenseId={expenseId}
        onReplacePeople={people => {
          setValue("people", people, { shouldDirty: true });
          clearErrors("mode");
        }}
      />
    </FormScreen>
  );
}

function ExpenseEditor({
  view,
  expenseId,
}: {
  view: TripView;
  expenseId: string | undefined;
}): ReactNode {
  // Comparing with the live expense would revert edits that arrive while the form is open.
  const [original] = useState(() => view.expenses.find(({ id }) => id === expenseId));
  if (expenseId && !original) return <DeletedCostScreen tripId={view.trip.id} />;
  return <ExpenseForm view={view} original={original} />;
}

export function ExpenseEditorScreen({ route }: ScreenProps<"ExpenseEditor">): ReactNode {
  const { tripId, expenseId } = route.params;
  return (
    <TripGate key={`${tripId}/${expenseId}`} tripId={tripId} title="Expense">
      {view => <ExpenseEditor view={view} expenseId={expenseId} />}
    </TripGate>
  );
}
