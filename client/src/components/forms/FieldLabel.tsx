import type { ReactNode } from "react";
import { Text } from "../text/Text";

/** Hidden from screen readers, because its control has the same text as its accessible name. */
export function FieldLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" weight="medium" color="quiet" aria-hidden>
      {text}
    </Text>
  );
}
