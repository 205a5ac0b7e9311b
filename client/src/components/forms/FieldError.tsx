import type { ReactNode } from "react";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { Text } from "../text/Text";

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="small" color="error" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
