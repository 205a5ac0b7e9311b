import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { INVITE_VALIDITY_DAYS, type Invite } from "@trailmuster/contract/invites";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { FormTextField } from "@/components/forms/FormTextField";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { createInvites } from "@/services/api/invites";
import { newInviteFormSchema, splitNames } from "./inviteForms";
import { useInviteSharing } from "./useInviteSharing";

export function NewInviteForm({ trip }: { trip: Trip }): ReactNode {
  const api = useApi();
  const sync = useSync();
  const showToast = useToast();
  const { shareInvite } = useInviteSharing(trip.name);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(newInviteFormSchema),
    defaultValues: { names: "" },
  });
  const nameCount = splitNames(useWatch({ control, name: "names" })).length;
  const request = useMutation({
    mutationFn: (labels: string[]) => createInvites(api, trip.id, labels),
    onSuccess: () => sync.refreshTrip(trip.id),
  });

  function presentInvites(invites: Invite[]): void {
    reset();
    Keyboard.dismiss();
    const [invite] = invites;
    if (invite && invites.length === 1) shareInvite(invite);
    else showToast({ message: `${invites.length} invites created. Send each person their own.` });
  }

  const submitNames = handleSubmit(({ names }) => {
    if (!request.isPending) request.mutate(splitNames(names), { onSuccess: presentInvites });
  });

  return (
    <Card padded>
      <Text role="heading" aria-level={2} variant="title">
        Gather your crew
      </Text>
      <Text variant="small" color="quiet">
        Each person needs their own invite. It works once, for {INVITE_VALIDITY_DAYS} days, with
        nothing to install.
      </Text>
      <FormTextField
        control={control}
        name="names"
        label="Who is it for?"
        hint="Optional. Separate several names with commas."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitNames()}
      />
      <FieldError message={request.error && getErrorMessage(request.error)} />
      <Button
        label={nameCount > 1 ? `Create ${nameCount} invites` : "Create invite"}
        loading={request.isPending}
        onPress={submitNames}
      />
      <UnsavedChangesGuard isDirty={nameCount > 0} />
    </Card>
  );
}
