import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { Message } from "@trailmuster/contract/messages";
import { type MessageReport, messageReportSchema } from "@trailmuster/contract/moderation";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { FormTextField } from "@/components/forms/FormTextField";
import { useApi } from "@/hooks/useApi";
import { useProfileMutation } from "@/hooks/useProfileMutation";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { useTripField } from "@/hooks/useTrips";
import { blockUser, reportMessage } from "@/services/api/moderation";

export interface MessageDialogProps {
  message: Message;
  senderName: string;
  onDismiss(): void;
}

export function DeleteMessageDialog({ message, onDismiss }: MessageDialogProps): ReactNode {
  const sync = useSync();

  function deleteMessage(): void {
    sync.submit({ type: "message.delete", tripId: message.tripId, messageId: message.id });
    onDismiss();
  }

  return (
    <ConfirmDialog
      title="Delete this message?"
      message="Nobody in the crew will be able to read it. This can't be undone."
      confirmLabel="Delete message"
      destructive
      onConfirm={deleteMessage}
      onDismiss={onDismiss}
    />
  );
}

export function ReportMessageDialog({
  message,
  senderName,
  onDismiss,
}: MessageDialogProps): ReactNode {
  const showToast = useToast();
  const api = useApi();
  const request = useMutation({
    mutationFn: (report: MessageReport) => reportMessage(api, report),
    onSuccess: () => showToast({ message: "Report sent. Thank you." }),
  });
  // The sender can delete the message while the dialog is open.
  const [seenText] = useState(message.text);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(messageReportSchema),
    defaultValues: { reason: "" },
  });

  const sendReport = handleSubmit(({ reason }) => {
    if (request.isPending) return;
    const report = { tripId: message.tripId, messageId: message.id, reason, seenText };
    request.mutate(report, { onSuccess: onDismiss });
  });

  return (
    <ConfirmDialog
      title="Report this message?"
      message={`The message goes to Trailmuster support for review. ${senderName} won't be told.`}
      confirmLabel="Send report"
      request={request}
      onConfirm={sendReport}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="reason"
        label="What's wrong? (optional)"
        enterKeyHint="send"
        onSubmitEditing={() => sendReport()}
      />
    </ConfirmDialog>
  );
}

export function BlockSenderDialog({
  message,
  senderName,
  onDismiss,
}: MessageDialogProps): ReactNode {
  const showToast = useToast();
  const request = useProfileMutation(blockUser);
  const members = useTripField(message.tripId, "members");
  const userId = members?.find(({ id }) => id === message.senderId)?.userId ?? message.senderId;

  function confirmBlock(): void {
    showToast({ message: `${senderName} is blocked.` });
    onDismiss();
  }

  return (
    <ConfirmDialog
      title={`Block ${senderName}?`}
      message="You won't see their messages in any trip, and they won't be told. You can unblock them in Settings."
      confirmLabel="Block"
      destructive
      request={request}
      onConfirm={() => request.mutate(userId, { onSuccess: confirmBlock })}
      onDismiss={onDismiss}
    />
  );
}
