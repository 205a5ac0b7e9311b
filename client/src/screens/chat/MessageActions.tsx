import blockIcon from "@iconify-icons/mdi/account-cancel-outline";
import copyIcon from "@iconify-icons/mdi/content-copy";
import reportIcon from "@iconify-icons/mdi/flag-outline";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/dialogs/Dialog";
import { ActionList } from "@/components/lists/ActionList";
import { Text } from "@/components/text/Text";
import { useCopyText } from "@/hooks/useCopyText";
import { useActor } from "@/hooks/useTrips";
import {
  BlockSenderDialog,
  DeleteMessageDialog,
  type MessageDialogProps,
  ReportMessageDialog,
} from "./MessageDialogs";

/** Lists what the user can do with `message`, then shows the chosen action's dialog. */
export function MessageActions(props: MessageDialogProps): ReactNode {
  const { message, senderName, onDismiss } = props;
  const copyText = useCopyText();
  const isOwn = useActor(message.tripId)?.memberId === message.senderId;
  const [action, setAction] = useState<"delete" | "report" | "block" | null>(null);

  function copyMessage(): void {
    copyText(message.text, "Message copied");
    onDismiss();
  }

  if (action === "delete") return <DeleteMessageDialog {...props} />;
  if (action === "report") return <ReportMessageDialog {...props} />;
  if (action === "block") return <BlockSenderDialog {...props} />;
  return (
    <Dialog
      title={isOwn ? "Your message" : `${senderName}'s message`}
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Close" onPress={onDismiss} />}
    >
      <Text color="quiet" numberOfLines={3}>
        {message.text}
      </Text>
      <ActionList
        actions={[
          { label: "Copy", icon: copyIcon, onPress: copyMessage },
          isOwn && {
            label: "Delete",
            icon: deleteIcon,
            destructive: true,
            onPress: () => setAction("delete"),
          },
          !isOwn && { label: "Report", icon: reportIcon, onPress: () => setAction("report") },
          !isOwn && {
            label: `Block ${senderName}`,
            icon: blockIcon,
            destructive: true,
            onPress: () => setAction("block"),
          },
        ]}
      />
    </Dialog>
  );
}
