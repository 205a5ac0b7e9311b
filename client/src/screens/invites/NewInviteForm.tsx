import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { INVITE_VALIDITY_DAYS, type Invite } from "@trailmuster/contract/invites";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { FormTextField } from "@/components/forms/FormTextField";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { Card } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { createInvites, resendInvite } from "@/services/api/invites";
import type { TripView } from "@/sync/views";
import { useCrewList } from "../crew/useCrewList";
import { NAMES_INPUT_PROPS, newInviteFormSchema, splitNames } from "./inviteForms";
import { type InvitePlan, planInvites } from "./invitePlan";
import { RepeatedNamesDialog } from "./RepeatedNamesDialog";
import { useInviteSharing } from "./useInviteSharing";

export function NewInviteForm({ view: { trip, actor } }: { view: TripView }): ReactNode {
  const api = useApi();
  const sync = useSync();
  const showToast = useToast();
  const { shareInvite } = useInviteSharing(trip.name);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(newInviteFormSchema),
    defaultValues: { names: "" },
  });
  const names = splitNames(useWatch({ control, name: "names" }));
  const crewRows = useCrewList(trip.id);
  const [unconfirmedPlan, setUnconfirmedPlan] = useState<InvitePlan | null>(null);
  const request = useMutation({
    async mutationFn({ repeats, newNames }: InvitePlan): Promise<Invite[]> {
      const resentInvites = await Promise.all(
        repeats.map(({ invite }) => resendInvite(api, invite)),
      );
      if (repeats.length > 0 && newNames.length === 0) return resentInvites;
      return [...resentInvites, ...(await createInvites(api, trip.id, newNames))];
    },
    onSuccess: () => sync.refreshTrip(trip.id),
  });

  function presentInvites(invites: Invite[]): void {
    reset();
    Keyboard.dismiss();
    const [invite] = invites;
    if (invite && invites.length === 1) shareInvite(invite);
    else showToast({ message: `${invites.length} invites created. Send each person their own.` });
  }

  function sendPlan(plan: InvitePlan): void {
    setUnconfirmedPlan(null);
    if (!request.isPending) request.mutate(plan, { onSuccess: presentInvites });
  }

  const submitNames = handleSubmit(values => {
    const plan = planInvites(splitNames(values.names), crewRows, actor);
    if (plan.repeats.length > 0 && !request.isPending) setUnconfirmedPlan(plan);
    else sendPlan(plan);
  });

  return (
    <Section title="One person at a time">
      <Card padded>
        <Text variant="small" color="quiet">
          A personal invite works once, for {INVITE_VALIDITY_DAYS} days.
        </Text>
        <FormTextField
          {...NAMES_INPUT_PROPS}
          control={control}
          name="names"
          label="Who is it for?"
          hint="Optional. Separate several names with commas."
          onSubmitEditing={() => submitNames()}
        />
        <FieldError message={request.error && getErrorMessage(request.error)} />
        <Button
          variant="outlined"
          label={names.length > 1 ? `Create ${names.length} invites` : "Create invite"}
          loading={request.isPending}
          onPress={submitNames}
        />
      </Card>
      {unconfirmedPlan && (
        <RepeatedNamesDialog
          names={unconfirmedPlan.repeats.map(repeat => repeat.name)}
          onSendAgain={() => sendPlan(unconfirmedPlan)}
          onCreateNew={() => sendPlan({ repeats: [], newNames: names })}
          onDismiss={() => setUnconfirmedPlan(null)}
        />
      )}
      <UnsavedChangesGuard isDirty={names.length > 0} />
    </Section>
  );
}
