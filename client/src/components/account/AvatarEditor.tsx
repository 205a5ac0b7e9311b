import cameraIcon from "@iconify-icons/mdi/camera-outline";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { radii, spacing } from "@/core/theme";
import { useProfile } from "@/hooks/useSession";
import { createStyles } from "@/hooks/useTheme";
import { type PickedAvatar, pickAvatar } from "@/services/device/avatarPicker";
import { Button } from "../controls/Button";
import { FieldError } from "../forms/FieldError";
import { Avatar } from "../images/Avatar";

const PHOTO_SIZE = 72;

export type AvatarEdit = "unchanged" | "removed" | PickedAvatar;

interface AvatarEditorProps {
  /** Supplies the initial while there is no photo. */
  displayName: string;
  edit: AvatarEdit;
  onChange(edit: AvatarEdit): void;
}

/** Saves nothing itself, so that discarding the form discards the photo's change too. */
export function AvatarEditor({ displayName, edit, onChange }: AvatarEditorProps): ReactNode {
  const styles = useStyles();
  const profile = useProfile();
  const [errorMessage, setErrorMessage] = useState<string>();
  const avatarUrl = edit === "unchanged" ? profile.avatarUrl : null;
  const hasPhoto = avatarUrl !== null || typeof edit === "object";

  async function choosePhoto(): Promise<void> {
    setErrorMessage(undefined);
    try {
      const avatar = await pickAvatar();
      if (avatar) onChange(avatar);
    } catch {
      setErrorMessage("That photo couldn't be read. Try a JPEG or PNG.");
    }
  }

  function removePhoto(): void {
    setErrorMessage(undefined);
    onChange(profile.avatarUrl ? "removed" : "unchanged");
  }

  return (
    <>
      <View style={styles.row}>
        {typeof edit === "object" ? (
          <Image source={edit.uri} accessibilityLabel="Your new photo" style={styles.preview} />
        ) : (
          <Avatar
            person={{ id: profile.id, displayName: displayName.trim(), avatarUrl }}
            size={PHOTO_SIZE}
          />
        )}
        <View style={styles.actions}>
          <Button
            variant="outlined"
            compact
            icon={cameraIcon}
            label={hasPhoto ? "Change photo" : "Add a photo"}
            onPress={choosePhoto}
            style={styles.photoButton}
          />
          {hasPhoto && (
            <Button
              variant="text"
              compact
              label="Remove"
              aria-label="Remove photo"
              onPress={removePhoto}
            />
          )}
        </View>
      </View>
      <FieldError message={errorMessage} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  // The server puts the same white behind a transparent image.
  preview: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.onDark,
  },
  actions: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  photoButton: { flexShrink: 1 },
}));
