import { useMutation } from "@tanstack/react-query";
import type { ComponentProps, ReactNode } from "react";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { useSync, useSyncStatus } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { useMemberBalanceWarning } from "../costs/useBalanceWarnings";
import { useHolderWarning } from "../lotteryEntries/useHolderWarning";

interface TripActionDialogProps
  extends Omit<ComponentProps<typeof ConfirmDialog>, "request" | "onConfirm"> {
  tripId: string;
  /** The member who leaves by this action. The question then warns of their permits and balance. */
  departingMemberId?: string;
  successMessage: string;
  sendRequest(): Promise<unknown>;
  onSuccess?(): void;
}

/** Confirms and sends a write that cannot wait in the outbox, then refreshes the trip. */
export function TripActionDialog({
  tripId,
  departingMemberId,
  message: question,
  successMessage,
  sendRequest,
  onSuccess,
  ...dialogProps
}: TripActionDialogProps): ReactNode {
  const message =
    question +
    useHolderWarning(tripId, departingMemberId) +
    useMemberBalanceWarning(tripId, departingMemberId);
  const sync = useSync();
  const { isOnline } = useSyncStatus();
  const showToast = useToast();
  const request = useMutation({
    mutationFn: sendRequest,
    async onSuccess() {
      dialogProps.onDismiss();
      onSuccess?.();
      await sync.refreshTrip(tripId);
      showToast({ message: successMessage });
    },
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      message={
        isOnline ? message : `${message}\n\nThis needs a connection, and you seem to be offline.`
      }
      request={request}
      onConfirm={request.mutate}
    />
  );
}
