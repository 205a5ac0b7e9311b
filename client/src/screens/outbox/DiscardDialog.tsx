import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import type { OutboxEntry } from "@/sync/outbox/entry";

interface DiscardDialogProps {
  /** One waiting change, or any number of refused ones. */
  entries: OutboxEntry[];
  onConfirm(): void;
  onDismiss(): void;
}

function describeConsequence(entries: OutboxEntry[]): string {
  const waiting = entries.find(({ state }) => state.status !== "refused");
  if (!waiting) return "What you typed will be gone. Copy it first to keep it.";
  const loss =
    waiting.change.type === "trip.create"
      ? "The trip and everything you added to it will be removed from this device."
      : "It will be undone and won't be sent.";
  return waiting.state.status === "attempted"
    ? `${loss} If it got through before the signal dropped, it will come back.`
    : loss;
}

export function DiscardDialog({ entries, ...handlers }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title={entries.length === 1 ? "Discard this change?" : `Discard ${entries.length} changes?`}
      message={describeConsequence(entries)}
      confirmLabel="Discard"
      cancelLabel="Keep"
      destructive
      {...handlers}
    />
  );
}
