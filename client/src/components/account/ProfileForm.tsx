import { zodResolver } from "@hookform/resolvers/zod";
import { displayNameSchema } from "@trailmuster/contract/profiles";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { getErrorMessage } from "@/core/errorMessage";
import { useProfileMutation } from "@/hooks/useProfileMutation";
import { useProfile } from "@/hooks/useSession";
import { editProfile } from "@/services/api/account";
import { Button } from "../controls/Button";
import { FormTextField } from "../forms/FormTextField";
import { UnsavedChangesGuard } from "../forms/UnsavedChangesGuard";
import { AvatarEditor } from "./AvatarEditor";

const formSchema = z.object({ displayName: displayNameSchema });

interface ProfileFormProps {
  submitLabel: string;
  onSaved?(): void;
}

export function ProfileForm({ submitLabel, onSaved }: ProfileFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: useProfile().displayName },
  });
  const displayName = useWatch({ control, name: "displayName" });
  const save = useProfileMutation(editProfile);
  const submitForm = handleSubmit(fields => {
    if (!save.isPending) save.mutate(fields);
  });

  // An effect, so that the guard is off by the time `onSaved` navigates.
  const notifySaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (save.isSuccess) notifySaved();
  }, [save.isSuccess]);

  return (
    <>
      <AvatarEditor displayName={displayName} />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Your crew sees your name and photo, never your e-mail."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
        error={save.error ? getErrorMessage(save.error) : undefined}
      />
      <Button label={submitLabel} loading={save.isPending} onPress={submitForm} />
      <UnsavedChangesGuard isDirty={formState.isDirty && !save.isSuccess} />
    </>
  );
}
