import { zodResolver } from "@hookform/resolvers/zod";
import alertIcon from "@iconify-icons/mdi/alert-outline";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { SAFETY_TEXT_LABELS } from "@trailmuster/contract/safety";
import { areTimesOutdated, buildBlankSafety } from "@trailmuster/contract/safetyRules";
import { addSeenText } from "@trailmuster/contract/seenText";
import { NO_CALLS_TEXT, OUTDATED_TIMES_TEXT } from "@trailmuster/contract/tripSheet";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { IconButton } from "@/components/controls/IconButton";
import { Banner } from "@/components/feedback/Banner";
import { FormScreen } from "@/components/forms/FormScreen";
import { FormTextField } from "@/components/forms/FormTextField";
import { TripGate } from "@/components/layout/TripGate";
import { Text } from "@/components/text/Text";
import type { ScreenProps } from "@/core/routes";
import { getDeviceTimeZone } from "@/core/timeZones";
import { useSync } from "@/hooks/useSync";
import { useTripPermits } from "@/hooks/useTripPermits";
import { useUndoableSubmit } from "@/hooks/useUndoableSubmit";
import type { TripView } from "@/sync/views";
import { SafetyTimeFields } from "./SafetyTimeFields";
import {
  buildFormValues,
  buildSafetyFields,
  type SafetyFormValues,
  safetyFormSchema,
} from "./safetyForm";

const TITLE = "If you're late";
const BLANK_FIELDS = { contactName: "", whoToCall: "", dueOutAt: null, callForHelpAt: null };

/** Returns the zone of the trip's permit, if it is clear which that is, or else the device's. */
function useLikelyTimeZone({ trip }: TripView): string {
  const permits = useTripPermits(trip.id);
  const permit = trip.chosenPermitId || permits.length === 1 ? permits[0] : undefined;
  return permit?.timeZone ?? getDeviceTimeZone();
}

function SafetyEditor({ view }: { view: TripView }): ReactNode {
  const { submit } = useSync();
  const submitWithUndo = useUndoableSubmit();
  const likelyZone = useLikelyTimeZone(view);
  // Comparing with the live records would revert edits that arrive while the form is open.
  const [{ trip, safety }] = useState(view);
  const [original = buildBlankSafety(trip.id)] = safety;
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm<SafetyFormValues>({
    resolver: zodResolver(safetyFormSchema),
    defaultValues: buildFormValues(trip, original, likelyZone),
  });
  const isBusy = formState.isSubmitting || isSaved;
  const change = { type: "safety.save", tripId: trip.id } as const;

  async function saveForm(values: SafetyFormValues): Promise<void> {
    const fields = buildSafetyFields(trip, original, values, new Date().toISOString());
    setIsSaved(Object.keys(fields).length === 0 || (await submit({ ...change, fields })) !== null);
  }

  function submitForm(): void {
    if (!isBusy) handleSubmit(saveForm)();
  }

  async function removeAll(): Promise<void> {
    const fields = addSeenText(SAFETY_TEXT_LABELS, original, BLANK_FIELDS);
    setIsSaved(await submitWithUndo({ ...change, fields }, "Removed from the trip sheet"));
  }

  return (
    <FormScreen
      title={TITLE}
      headerAction={
        original.dueOutAt && (
          <IconButton
            icon={deleteIcon}
            label="Remove from the trip sheet"
            disabled={isBusy}
            onPress={removeAll}
          />
        )
      }
      isDirty={formState.isDirty}
      isSaved={isSaved}
      onSave={submitForm}
    >
      {areTimesOutdated(trip, original) && (
        <Banner icon={alertIcon} message={OUTDATED_TIMES_TEXT} />
      )}
      <SafetyTimeFields control={control} />
      <FormTextField
        control={control}
        name="whoToCall"
        label="Whom to call"
        hint="A name and number, such as the county sheriff or the ranger station."
        multiline
      />
      <FormTextField
        control={control}
        name="contactName"
        label="Who at home has the trip sheet (optional)"
        hint="Only the crew sees this name."
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Text variant="caption" color="quiet">
        Anyone in the crew can change this. {NO_CALLS_TEXT}
      </Text>
    </FormScreen>
  );
}

export function SafetyScreen({ route }: ScreenProps<"Safety">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => <SafetyEditor key={view.trip.id} view={view} />}
    </TripGate>
  );
}
