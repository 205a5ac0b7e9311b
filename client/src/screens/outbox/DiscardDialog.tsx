import { formatCount } from "@trailmuster/contract/pluralize";
import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { describeSubmission, type Submission } from "@/sync/outbox/submission";

const MAX_NAMED_DEPENDENTS = 3;

interface DiscardDialogProps {
  /** One waiting change, or any number of refused ones. */
  submissions: Submission[];
  /** The waiting changes that are discarded with it. */
  dependents: Submission[];
  onConfirm(): void;
  onDismiss(): void;
}

function describeLoss({ change }: Submission, dependents: Submission[]): string {
  if (change.type === "trip.create") {
    return "The trip and everything you added to it will be removed from this device.";
  }
  const loss = "It will be undone and won't be sent.";
  if (dependents.length === 0) return loss;
  const titles = dependents
    .slice(0, MAX_NAMED_DEPENDENTS)
    .map(dependent => `“${describeSubmission(dependent)}”`);
  const unnamedCount = dependents.length - titles.length;
  const list = `${titles.join(", ")}${unnamedCount > 0 ? ` and ${unnamedCount} more` : ""}`;
  return `${loss} This also discards ${formatCount(dependents.length, "later change")} that can't go without it: ${list}.`;
}

function describeConsequence(submissions: Submission[], dependents: Submission[]): string {
  const waiting = submissions.find(({ state }) => state.status !== "refused");
  if (!waiting) return "What you typed will be gone. Copy it first to keep it.";
  const loss = describeLoss(waiting, dependents);
  return waiting.state.status === "attempted"
    ? `${loss} If it got through before the signal dropped, it will come back.`
    : loss;
}

export function DiscardDialog({
  submissions,
  dependents,
  ...handlers
}: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title={
        submissions.length === 1 ? "Discard this change?" : `Discard ${submissions.length} changes?`
      }
      message={describeConsequence(submissions, dependents)}
      confirmLabel="Discard"
      cancelLabel="Keep"
      destructive
      {...handlers}
    />
  );
}
