import { zodResolver } from "@hookform/resolvers/zod";
import { findWindow } from "@trailmuster/contract/entryWindows";
import {
  isWin,
  LOTTERY_ENTRY_STATUSES,
  type LotteryEntry,
  type LotteryEntryStatus,
} from "@trailmuster/contract/lotteryEntries";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { FormTextField } from "@/components/forms/FormTextField";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { Card } from "@/components/layout/Card";
import { spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { useSync } from "@/hooks/useSync";
import type { CrewLottery, LotterySources } from "../crewLotteries";
import { ENTRY_STATUS_DETAILS } from "../entryStatuses";
import { listWindowChoices } from "../windowChoices";
import { buildEntryFormValues, entryFormSchema } from "./entryFormSchema";
import { RequestedDatesField } from "./RequestedDatesField";
import { WindowField } from "./WindowField";
import { WinFields } from "./WinFields";

const STATUS_OPTIONS = LOTTERY_ENTRY_STATUSES.map(value => ({
  value,
  label: ENTRY_STATUS_DETAILS[value].label,
}));

interface EntryFormProps {
  lottery: CrewLottery;
  sources: LotterySources;
  /** Undefined for a new application. */
  entry: LotteryEntry | undefined;
  onClose(): void;
}

export function EntryForm({
  lottery: { link, windows, applicants },
  sources: { trip, actor },
  entry,
  onClose,
}: EntryFormProps): ReactNode {
  const sync = useSync();
  const nowMs = useNow();
  const { control, handleSubmit, resetField, getValues, setValue, formState } = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: buildEntryFormValues(entry),
  });
  const status = useController({ control, name: "status" }).field;
  const pickedWindow = useController({ control, name: "windowId" }).field;
  const requestedDates = useController({ control, name: "requestedDates" }).field;

  const choices = listWindowChoices(windows, status.value, nowMs);
  const defaultWindowId = entry ? entry.windowId : choices[0]?.id;
  const windowId = pickedWindow.value === undefined ? defaultWindowId : pickedWindow.value;
  const ownWindows = [defaultWindowId, windowId].flatMap(
    id => findWindow(windows, id ?? null) ?? [],
  );
  const offeredWindows = [...new Set([...choices, ...ownWindows])];

  function changeStatus(value: LotteryEntryStatus): void {
    status.onChange(value);
    // A hidden field's error would block saving, with nothing to show why.
    if (!isWin({ status: value })) resetField("groupSize");
    else if (requestedDates.value?.length === 1 && !getValues("wonDate")) {
      setValue("wonDate", requestedDates.value[0]);
    }
  }

  const saveEntry = handleSubmit(async values => {
    const fields = {
      ...values,
      ...(!isWin(values) && { wonDate: null, groupSize: null }),
      acceptBy: values.status === "won" ? values.acceptBy : null,
      windowId: entry ? values.windowId : windowId,
      recordedAt: new Date().toISOString(),
    };
    if (await sync.submit({ type: "entry.save", tripId: trip.id, permitId: link.permitId, fields }))
      onClose();
  });

  return (
    <Card padded style={styles.form}>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={status.value}
        onChange={changeStatus}
      />
      {offeredWindows.length > 0 && (
        <WindowField
          windows={offeredWindows}
          windowId={windowId ?? null}
          isAmbiguous={!entry && choices.length > 1}
          onChange={pickedWindow.onChange}
        />
      )}
      {status.value === "applied" && (
        <RequestedDatesField
          dates={requestedDates.value ?? []}
          initialDate={trip.startDate}
          otherApplicants={applicants.filter(({ member }) => member.id !== actor.memberId)}
          onChange={requestedDates.onChange}
        />
      )}
      {isWin({ status: status.value }) && (
        <WinFields control={control} initialDate={trip.startDate} />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="The crew can see it."
        placeholder="Confirmation number"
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
  form: { gap: spacing.lg },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
});
