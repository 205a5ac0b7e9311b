import type { ReactNode } from "react";
import { Text } from "./Text";

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text variant="small" color="error" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
