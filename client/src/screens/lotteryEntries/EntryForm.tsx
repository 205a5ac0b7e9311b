import { zodResolver } from "@hookform/resolvers/zod";
import {
  LOTTERY_ENTRY_STATUSES,
  type LotteryEntry,
  lotteryEntryFieldsSchema,
} from "@trailmuster/contract/lotteryEntries";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { FormTextField } from "@/components/forms/FormTextField";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { Card } from "@/components/layout/Card";
import { spacing } from "@/core/theme";
import { useSync } from "@/hooks/useSync";
import { AcceptByField } from "./AcceptByField";
import { ENTRY_STATUS_DETAILS } from "./entryStatuses";

const STATUS_OPTIONS = LOTTERY_ENTRY_STATUSES.map(value => ({
  value,
  label: ENTRY_STATUS_DETAILS[value].label,
}));

interface EntryFormProps {
  link: TripPermit;
  entry: LotteryEntry | undefined;
  onClose(): void;
}

export function EntryForm({
  link: { tripId, permitId },
  entry,
  onClose,
}: EntryFormProps): ReactNode {
  const sync = useSync();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lotteryEntryFieldsSchema),
    defaultValues: {
      status: entry?.status ?? "applied",
      note: entry?.note ?? "",
      acceptBy: entry?.acceptBy ?? null,
    },
  });
  const statusField = useController({ control, name: "status" }).field;
  const acceptByField = useController({ control, name: "acceptBy" }).field;

  const saveEntry = handleSubmit(async ({ status, note, acceptBy }) => {
    const fields = { status, note, acceptBy: status === "won" ? acceptBy : null };
    if (await sync.submit({ type: "entry.save", tripId, permitId, fields })) onClose();
  });

  return (
    <Card padded>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={statusField.value}
        onChange={statusField.onChange}
      />
      {statusField.value === "won" && (
        <AcceptByField value={acceptByField.value ?? null} onChange={acceptByField.onChange} />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="Optional: the dates you asked for, or a confirmation number. The crew can see it."
        enterKeyHint="done"
        onSubmitEditing={() => saveEntry()}
      />
      <View style={styles.actions}>
        <Button variant="text" label="Cancel" onPress={onClose} />
        <Button label="Save entry" loading={formState.isSubmitting} onPress={saveEntry} />
      </View>
      <UnsavedChangesGuard isDirty={formState.isDirty} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
});
