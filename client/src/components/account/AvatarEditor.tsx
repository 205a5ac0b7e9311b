import cameraIcon from "@iconify-icons/mdi/camera-outline";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/core/errorMessage";
import { spacing } from "@/core/theme";
import { useProfileMutation } from "@/hooks/useProfileMutation";
import { useProfile } from "@/hooks/useSession";
import { removeAvatar, uploadAvatar } from "@/services/api/account";
import { pickAvatarJpeg } from "@/services/device/avatarPicker";
import { Button } from "../controls/Button";
import { FieldError } from "../forms/FieldError";
import { Avatar } from "../images/Avatar";

/** Saves a photo as soon as it is chosen. `displayName` supplies the initial while there is none. */
export function AvatarEditor({ displayName }: { displayName: string }): ReactNode {
  const { id, avatarUrl } = useProfile();
  const [errorMessage, setErrorMessage] = useState<string>();
  const upload = useProfileMutation(uploadAvatar);
  const removal = useProfileMutation<void>(removeAvatar);
  const onError = (error: Error): void => setErrorMessage(getErrorMessage(error));

  async function choosePhoto(): Promise<void> {
    setErrorMessage(undefined);
    try {
      const jpeg = await pickAvatarJpeg();
      if (jpeg) upload.mutate(jpeg, { onError });
    } catch {
      setErrorMessage("That photo couldn't be read. Try a JPEG or PNG.");
    }
  }

  function removePhoto(): void {
    setErrorMessage(undefined);
    removal.mutate(undefined, { onError });
  }

  return (
    <>
      <View style={styles.row}>
        <Avatar person={{ id, displayName: displayName.trim(), avatarUrl }} size={72} />
        <View style={styles.actions}>
          <Button
            variant="outlined"
            compact
            icon={cameraIcon}
            label={avatarUrl ? "Change photo" : "Add a photo"}
            loading={upload.isPending}
            onPress={choosePhoto}
            style={styles.photoButton}
          />
          {avatarUrl && (
            <Button
              variant="text"
              compact
              label="Remove"
              aria-label="Remove photo"
              loading={removal.isPending}
              onPress={removePhoto}
            />
          )}
        </View>
      </View>
      <FieldError message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  actions: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  photoButton: { flexShrink: 1 },
});
