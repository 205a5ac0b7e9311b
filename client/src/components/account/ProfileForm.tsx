import { zodResolver } from "@hookform/resolvers/zod";
import { displayNameSchema } from "@trailmuster/contract/profiles";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { getErrorMessage } from "@/core/errorMessage";
import { useProfileMutation } from "@/hooks/useProfileMutation";
import { useProfile } from "@/hooks/useSession";
import { editProfile, removeAvatar, uploadAvatar } from "@/services/api/account";
import { Button } from "../controls/Button";
import { FieldError } from "../forms/FieldError";
import { FormTextField } from "../forms/FormTextField";
import { UnsavedChangesGuard } from "../forms/UnsavedChangesGuard";
import { type AvatarEdit, AvatarEditor } from "./AvatarEditor";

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
  const [avatarEdit, setAvatarEdit] = useState<AvatarEdit>("unchanged");
  const saveAvatar = useProfileMutation((api, edit: Exclude<AvatarEdit, "unchanged">) =>
    edit === "removed" ? removeAvatar(api) : uploadAvatar(api, edit.bytes),
  );
  const isSaving = saveAvatar.isPending || save.isPending;
  const submitForm = handleSubmit(fields => {
    if (isSaving) return;
    if (avatarEdit === "unchanged") return save.mutate(fields);
    // The photo goes first, because saving a name ends Profile Setup.
    saveAvatar.mutate(avatarEdit, {
      onSuccess() {
        setAvatarEdit("unchanged");
        save.mutate(fields);
      },
    });
  });
  const isDirty = formState.isDirty || avatarEdit !== "unchanged";

  // An effect, so that the guard is off by the time `onSaved` navigates.
  const notifySaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (save.isSuccess) notifySaved();
  }, [save.isSuccess]);

  return (
    <>
      <AvatarEditor displayName={displayName} edit={avatarEdit} onChange={setAvatarEdit} />
      <FieldError message={saveAvatar.error && getErrorMessage(saveAvatar.error)} />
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
      <Button label={submitLabel} loading={isSaving} onPress={submitForm} />
      <UnsavedChangesGuard isDirty={isDirty && !save.isSuccess} />
    </>
  );
}
