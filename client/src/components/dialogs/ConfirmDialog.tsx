import type { PropsWithChildren, ReactNode } from "react";
import { getErrorMessage } from "@/core/errorMessage";
import { Button } from "../controls/Button";
import { FieldError } from "../forms/FieldError";
import { Text } from "../text/Text";
import { Dialog } from "./Dialog";

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The mutation that `onConfirm` starts, whose progress and failure the dialog shows. */
  request?: { isPending: boolean; error: Error | null };
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  request,
  onConfirm,
  onDismiss,
  children,
}: ConfirmDialogProps): ReactNode {
  // Closing would read as a cancellation, but a request in progress goes on and can still succeed.
  const isPending = request?.isPending ?? false;

  function dismissUnlessPending(): void {
    if (!isPending) onDismiss();
  }

  return (
    <Dialog
      title={title}
      onDismiss={dismissUnlessPending}
      actions={
        <>
          <Button variant="text" label={cancelLabel} disabled={isPending} onPress={onDismiss} />
          <Button
            variant={destructive ? "destructive" : "primary"}
            label={confirmLabel}
            loading={isPending}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text color="quiet">{message}</Text>
      {children}
      <FieldError message={request?.error && getErrorMessage(request.error)} />
    </Dialog>
  );
}
