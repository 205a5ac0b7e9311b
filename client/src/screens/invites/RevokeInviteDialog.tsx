import type { InviteSummary } from "@trailmuster/contract/invites";
import type { ReactNode } from "react";
import { useApi } from "@/hooks/useApi";
import { revokeInvite } from "@/services/api/invites";
import { TripActionDialog } from "../trips/TripActionDialog";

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

  return (
    <TripActionDialog
      tripId={invite.tripId}
      title={name ? `Revoke ${name}'s invite?` : "Revoke this invite?"}
      message="Its code and link will stop working. You can create a new invite at any time."
      confirmLabel="Revoke"
      destructive
      successMessage="Invite revoked"
      sendRequest={() => revokeInvite(api, invite.tripId, invite.id)}
      onDismiss={onDismiss}
    />
  );
}
