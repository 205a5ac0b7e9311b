import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import type { Submission } from "@/sync/outbox/submission";

interface DiscardDialogProps {
  /** One waiting change, or any number of refused ones. */
  submissions: Submission[];
  onConfirm(): void;
  onDismiss(): void;
}

function describeConsequence(submissions: Submission[]): string {
  const waiting = submissions.find(({ state }) => state.status !== "refused");
  if (!waiting) return "What you typed will be gone. Copy it first to keep it.";
  const loss =
    waiting.change.type === "trip.create"
      ? "The trip and everything you added to it will be removed from this device."
      : "It will be undone and won't be sent.";
  return waiting.state.status === "attempted"
    ? `${loss} If it got through before the signal dropped, it will come back.`
    : loss;
}

export function DiscardDialog({ submissions, ...handlers }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title={
        submissions.length === 1 ? "Discard this change?" : `Discard ${submissions.length} changes?`
      }
      message={describeConsequence(submissions)}
      confirmLabel="Discard"
      cancelLabel="Keep"
      destructive
      {...handlers}
    />
  );
}
