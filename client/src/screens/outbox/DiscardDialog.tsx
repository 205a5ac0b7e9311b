import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useSync } from "@/hooks/useSync";
import type { OutboxEntry } from "@/sync/outbox/entry";

function describeConsequence({ change, state }: OutboxEntry): string {
  if (state.status === "refused") return "What you typed will be gone. Copy it first to keep it.";
  const loss =
    change.type === "trip.create"
      ? "The trip and everything you added to it will be removed from this device."
      : "It will be undone on this device.";
  return state.status === "attempted"
    ? `${loss} If it got through before the signal dropped, it will come back.`
    : loss;
}

export function DiscardDialog({
  entry,
  onClose,
}: {
  entry: OutboxEntry;
  onClose(): void;
}): ReactNode {
  const { cancel } = useSync();
  return (
    <ConfirmDialog
      title="Discard this change?"
      message={describeConsequence(entry)}
      confirmLabel="Discard"
      cancelLabel="Keep"
      destructive
      onConfirm={() => {
        cancel(entry.id);
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}
