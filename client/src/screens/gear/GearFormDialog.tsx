import type { GearFields } from "@trailmuster/contract/gear";
import { type ReactNode, useState } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Switch } from "@/components/controls/Switch";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { Dialog } from "@/components/dialogs/Dialog";
import { DiscardChangesDialog } from "@/components/dialogs/DiscardChangesDialog";
import { FieldError } from "@/components/forms/FieldError";
import { FormTextField } from "@/components/forms/FormTextField";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useTripField } from "@/hooks/useTrips";
import { CategoryChips } from "./CategoryChips";
import { suggestCategories } from "./categories";
import { type GearFormValues, WEIGHT_HINTS, WEIGHT_INPUT_PROPS } from "./gearForm";
import { useGearForm } from "./useGearForm";
import type { GearScope } from "./useGearScope";

interface GearFormDialogProps {
  scope: GearScope;
  title: string;
  submitLabel: string;
  initialValues: GearFormValues;
  /** Shows only the contract's `BRINGER_FIELDS`. */
  isBringerForm?: boolean;
  notice?: string;
  /** What switching "Everyone brings" erases. The user must confirm it. */
  switchWarning?: string;
  /** Resolves to true if the fields were saved, which dismisses the dialog. */
  onSubmit(fields: GearFields, values: GearFormValues): Promise<boolean>;
  onDismiss(): void;
}

export function GearFormDialog({
  scope,
  title,
  submitLabel,
  initialValues,
  isBringerForm,
  notice,
  switchWarning,
  onSubmit,
  onDismiss,
}: GearFormDialogProps): ReactNode {
  const { control, getValues, handleSubmit, formState } = useGearForm(
    initialValues,
    scope.unitSystem,
  );
  const isStacked = useIsTextLarge();
  const { isDirty, isSubmitting } = formState;
  const [confirmation, setConfirmation] = useState<"discard" | "switch">();
  const categories = suggestCategories(useTripField(scope.tripId, "gear") ?? []);

  const requestDismiss = isDirty ? () => setConfirmation("discard") : onDismiss;
  const saveFields = handleSubmit(async fields => {
    const isSwitched = fields.everyoneBrings !== initialValues.everyoneBrings;
    if (isSwitched && switchWarning && confirmation !== "switch") setConfirmation("switch");
    else if (await onSubmit(fields, getValues())) onDismiss();
  });
  function submitForm(): void {
    if (!isSubmitting) saveFields();
  }
  const singleLineProps = { control, enterKeyHint: "done", onSubmitEditing: submitForm } as const;

  return (
    <>
      <Dialog
        title={title}
        dismissLabel="Cancel"
        onDismiss={requestDismiss}
        actions={<Button label={submitLabel} onPress={submitForm} />}
      >
        <FieldError message={notice} />
        {!isBringerForm && (
          <>
            <FormTextField {...singleLineProps} name="name" label="Item name" />
            <View>
              <FormTextField
                {...singleLineProps}
                name="category"
                label="Category"
                placeholder="Other"
              />
              <CategoryChips control={control} categories={categories} />
            </View>
          </>
        )}
        <View style={[styles.amounts, !isStacked && styles.row]}>
          {!isBringerForm && (
            <FormTextField
              {...singleLineProps}
              name="quantity"
              label="Quantity"
              inputMode="numeric"
              selectTextOnFocus
              containerStyle={!isStacked && styles.quantity}
            />
          )}
          <FormTextField
            {...singleLineProps}
            {...WEIGHT_INPUT_PROPS}
            name="weightGrams"
            label="Weight of one"
            hint={WEIGHT_HINTS[scope.unitSystem]}
            containerStyle={!isStacked && styles.weight}
          />
        </View>
        <FormTextField control={control} name="note" label="Note" multiline />
        {!isBringerForm && (
          <View style={styles.switchRow}>
            <View style={styles.switchTexts}>
              <Text weight="medium">Everyone brings</Text>
              <Text variant="caption" color="quiet">
                Nobody claims it. Each person ticks their own.
              </Text>
            </View>
            <Controller
              control={control}
              name="everyoneBrings"
              render={({ field }) => (
                <Switch label="Everyone brings" checked={field.value} onChange={field.onChange} />
              )}
            />
          </View>
        )}
      </Dialog>
      {confirmation === "switch" && switchWarning && (
        <ConfirmDialog
          title={initialValues.everyoneBrings ? "Make it shared gear?" : "Have everyone bring it?"}
          message={switchWarning}
          confirmLabel="Change it"
          cancelLabel="Keep editing"
          onConfirm={submitForm}
          onDismiss={() => setConfirmation(undefined)}
        />
      )}
      {confirmation === "discard" && (
        <DiscardChangesDialog onConfirm={onDismiss} onDismiss={() => setConfirmation(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: spacing.md },
  row: { flexDirection: "row" },
  quantity: { flex: 1 },
  weight: { flex: 2 },
  switchRow: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  switchTexts: { flex: 1 },
});
