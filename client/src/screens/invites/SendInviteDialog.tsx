import { useMutation } from "@tanstack/react-query";
import {
  INVITE_VALIDITY_DAYS,
  type Invite,
  type InviteSummary,
} from "@trailmuster/contract/invites";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { createGuestInvite, resendInvite } from "@/services/api/invites";
import { useInviteSharing } from "./useInviteSharing";

interface RecipientProps {
  trip: Trip;
  /** Undefined for an unnamed invite. */
  name: string | undefined;
  onDismiss(): void;
}

interface SendInviteDialogProps extends Omit<RecipientProps, "name"> {
  title: string;
  message: string;
  createInvite(): Promise<Invite>;
}

/** Confirms and creates an invite, then opens the share sheet. */
function SendInviteDialog({
  trip,
  createInvite,
  ...dialogProps
}: SendInviteDialogProps): ReactNode {
  const sync = useSync();
  const { shareInvite } = useInviteSharing(trip.name);
  const request = useMutation({
    mutationFn: createInvite,
    onSuccess(invite) {
      dialogProps.onDismiss();
      shareInvite(invite);
      sync.refreshTrip(trip.id);
    },
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel="Share invite"
      request={request}
      onConfirm={request.mutate}
    />
  );
}

export function ResendInviteDialog({
  invite,
  name,
  ...props
}: RecipientProps & { invite: InviteSummary }): ReactNode {
  const api = useApi();
  return (
    <SendInviteDialog
      {...props}
      title={name ? `Invite ${name} again?` : "Send this invite again?"}
      message={`A new code replaces the old one, and lasts ${INVITE_VALIDITY_DAYS} days.`}
      createInvite={() => resendInvite(api, invite)}
    />
  );
}

export function GuestInviteDialog({
  guestId,
  name,
  ...props
}: RecipientProps & { guestId: string }): ReactNode {
  const api = useApi();
  return (
    <SendInviteDialog
      {...props}
      title={`Invite ${name} to take over?`}
      message={`Whoever accepts becomes ${name} on this trip, with their gear and costs, and acts for themselves from then on. Send it only to ${name}.`}
      createInvite={() => createGuestInvite(api, props.trip.id, guestId)}
    />
  );
}
