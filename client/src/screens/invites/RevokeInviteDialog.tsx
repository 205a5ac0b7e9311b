import { useMutation } from "@tanstack/react-query";
import type { InviteSummary } from "@trailmuster/contract/invites";
import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { revokeInvite } from "@/services/api/invites";

interface RevokeInviteDialogProps {
  invite: InviteSummary;
  /** Undefined for an unnamed invite. */
  name: string | undefined;
  onDismiss(): void;
}

export function RevokeInviteDialog({
  invite,
  name,
  onDismiss,
}: RevokeInviteDialogProps): ReactNode {
  const api = useApi();
  const sync = useSync();
  const request = useMutation({
    mutationFn: () => revokeInvite(api, invite.tripId, invite.id),
    async onSuccess() {
      await sync.refreshTrip(invite.tripId);
      onDismiss();
    },
  });
  return (
    <ConfirmDialog
      title={name ? `Revoke ${name}'s invite?` : "Revoke this invite?"}
      message="Its code and link will stop working. You can create a new invite at any time."
      confirmLabel="Revoke"
      destructive
      request={request}
      onConfirm={request.mutate}
      onDismiss={onDismiss}
    />
  );
}
