import { zodResolver } from "@hookform/resolvers/zod";
import type { TripFields } from "@trailmuster/contract/trips";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { Platform, StyleSheet } from "react-native";
import { FormScreen } from "@/components/forms/FormScreen";
import { FormTextField } from "@/components/forms/FormTextField";
import { DateRangeField } from "./DateRangeField";
import { PinField } from "./PinField";
import { TripTypeField } from "./TripTypeField";
import { buildFormValues, type TripFormValues, tripFormSchema } from "./tripForm";

interface TripEditorProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  initialFields: TripFields;
  /** Turns the unsaved-changes guard off, so that a deletion can close the screen. */
  isDeleting?: boolean;
  /** Resolves to false if the change could not be stored, which keeps the editor open. */
  onSave(fields: TripFields): Promise<boolean>;
  /** Called after a save, once the unsaved-changes guard is off. */
  onSaved(): void;
}

/** `children` appear below the fields. */
export function TripEditor({
  title,
  headerAction,
  initialFields,
  isDeleting,
  onSave,
  onSaved,
  children,
}: TripEditorProps): ReactNode {
  const { control, handleSubmit, trigger, formState } = useForm<
    TripFormValues,
    unknown,
    TripFields
  >({
    resolver: zodResolver(tripFormSchema),
    defaultValues: buildFormValues(initialFields),
  });
  const [isSaved, setIsSaved] = useState(false);
  const isBusy = formState.isSubmitting || isSaved;

  async function submitForm(): Promise<void> {
    if (isBusy) return;
    await handleSubmit(async fields => setIsSaved(await onSave(fields)))();
  }

  // On a phone, Done only closes the keyboard, which covers the fields that remain.
  const submitOnEnter = Platform.select({ web: submitForm });

  return (
    <FormScreen
      title={title}
      headerAction={headerAction}
      isDirty={formState.isDirty && !isDeleting}
      isSaved={isSaved}
      onSave={submitForm}
      onSaved={onSaved}
    >
      <FormTextField
        control={control}
        name="name"
        label="Trip name"
        enterKeyHint="done"
        onSubmitEditing={submitOnEnter}
      />
      <TripTypeField control={control} />
      <DateRangeField control={control} onChange={() => trigger(["startDate", "endDate"])} />
      <FormTextField
        control={control}
        name="locationText"
        label="Location (optional)"
        placeholder="Trailhead, campground or put-in"
        enterKeyHint="done"
        onSubmitEditing={submitOnEnter}
      />
      <PinField control={control} onSubmitEditing={submitOnEnter} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes (optional)"
        placeholder="Meeting time, route, useful links"
        multiline
        style={styles.notes}
      />
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 140 } });
