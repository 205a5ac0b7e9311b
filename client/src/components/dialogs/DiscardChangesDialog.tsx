import type { ReactNode } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

export function DiscardChangesDialog(props: { onConfirm(): void; onDismiss(): void }): ReactNode {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...props}
    />
  );
}
