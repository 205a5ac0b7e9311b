import type { GearFields } from "@trailmuster/contract/gear";
import { type ReactNode, useState } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Switch } from "@/components/controls/Switch";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { Dialog } from "@/components/dialogs/Dialog";
import { FormTextField } from "@/components/forms/FormTextField";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useTripField } from "@/hooks/useTrips";
import { CategoryChips } from "./CategoryChips";
import { suggestCategories } from "./categories";
import type { GearFormValues } from "./gearForm";
import { useGearForm } from "./useGearForm";
import type { GearScope } from "./useGearScope";

const WEIGHT_HINTS = { us: "In ounces, or as 2 lb 3 oz", metric: "In grams, or as 1.5 kg" };

interface GearFormDialogProps {
  scope: GearScope;
  title: string;
  submitLabel: string;
  initialValues: GearFormValues;
  /** Resolves to true if the fields were saved, which dismisses the dialog. */
  onSubmit(fields: GearFields, values: GearFormValues): Promise<boolean>;
  onDismiss(): void;
}

export function GearFormDialog({
  scope,
  title,
  submitLabel,
  initialValues,
  onSubmit,
  onDismiss,
}: GearFormDialogProps): ReactNode {
  const { control, getValues, handleSubmit, formState } = useGearForm(
    initialValues,
    scope.unitSystem,
  );
  const isStacked = useIsTextLarge();
  const { isDirty, isSubmitting } = formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const categories = suggestCategories(useTripField(scope.tripId, "gear") ?? []);

  const requestDismiss = isDirty ? () => setIsConfirmingDiscard(true) : onDismiss;
  const saveFields = handleSubmit(async fields => {
    if (await onSubmit(fields, getValues())) onDismiss();
  });
  function submitForm(): void {
    if (!isSubmitting) saveFields();
  }
  const singleLineProps = { control, enterKeyHint: "done", onSubmitEditing: submitForm } as const;

  return (
    <>
      <Dialog
        title={title}
        onDismiss={requestDismiss}
        actions={
          <>
            <Button variant="text" label="Cancel" onPress={requestDismiss} />
            <Button label={submitLabel} onPress={submitForm} />
          </>
        }
      >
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
        <View style={[styles.amounts, !isStacked && styles.row]}>
          <FormTextField
            {...singleLineProps}
            name="quantity"
            label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
            containerStyle={!isStacked && styles.quantity}
          />
          <FormTextField
            {...singleLineProps}
            name="weightGrams"
            label="Weight of one"
            hint={WEIGHT_HINTS[scope.unitSystem]}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            containerStyle={!isStacked && styles.weight}
          />
        </View>
        <FormTextField control={control} name="note" label="Note" multiline />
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
      </Dialog>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard changes?"
          message="This item hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          onConfirm={onDismiss}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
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
