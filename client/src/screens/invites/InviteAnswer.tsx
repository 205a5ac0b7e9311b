import { useMutation } from "@tanstack/react-query";
import type { InvitePreview } from "@trailmuster/contract/invites";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { FieldError } from "@/components/forms/FieldError";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { answerInvite } from "@/services/api/invites";

interface InviteAnswerProps {
  code: string;
  preview: InvitePreview;
  onJoin(tripId: string): void;
  onDecline(): void;
}

export function InviteAnswer({ code, preview, onJoin, onDecline }: InviteAnswerProps): ReactNode {
  const api = useApi();
  const sync = useSync();
  const showToast = useToast();
  const joinRequest = useMutation({
    mutationFn: () => answerInvite(api, code, "accept"),
    onSuccess: ({ tripId }) => sync.refreshTrip(tripId),
  });
  const declineRequest = useMutation({ mutationFn: () => answerInvite(api, code, "decline") });
  const isAnswering = joinRequest.isPending || declineRequest.isPending;
  const error = isAnswering ? null : (joinRequest.error ?? declineRequest.error);

  function confirmDecline(): void {
    showToast({ message: "Invite declined. A new one will let you join." });
    onDecline();
  }

  return (
    <EmptyState
      landscape="alpine"
      title={preview.tripName}
      message={`You're invited. ${preview.organizerName} is organizing this trip.`}
    >
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label="Join"
        loading={joinRequest.isPending}
        disabled={isAnswering}
        onPress={() => joinRequest.mutate(undefined, { onSuccess: ({ tripId }) => onJoin(tripId) })}
      />
      <Button
        variant="text"
        label="Decline"
        loading={declineRequest.isPending}
        disabled={isAnswering}
        onPress={() => declineRequest.mutate(undefined, { onSuccess: confirmDecline })}
      />
    </EmptyState>
  );
}
