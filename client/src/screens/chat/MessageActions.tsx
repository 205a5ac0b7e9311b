import blockIcon from "@iconify-icons/mdi/account-cancel-outline";
import copyIcon from "@iconify-icons/mdi/content-copy";
import reportIcon from "@iconify-icons/mdi/flag-outline";
import unpinIcon from "@iconify-icons/mdi/pin-off-outline";
import pinIcon from "@iconify-icons/mdi/pin-outline";
import replyIcon from "@iconify-icons/mdi/reply-outline";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import type { Member } from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { Dialog } from "@/components/dialogs/Dialog";
import { ActionList } from "@/components/lists/ActionList";
import { Text } from "@/components/text/Text";
import { useCopyText } from "@/hooks/useCopyText";
import { useSync } from "@/hooks/useSync";
import { useTripField } from "@/hooks/useTrips";
import type { Change } from "@/sync/changes";
import {
  BlockSenderDialog,
  DeleteMessageDialog,
  type MessageDialogProps,
  ReportMessageDialog,
} from "./MessageDialogs";
import { ReactionPicker } from "./ReactionPicker";
import { buildReactionToggle } from "./reactions";
import { useMessage } from "./useMessage";

interface MessageActionsProps extends MessageDialogProps {
  members: readonly Member[];
  ownMemberId: string;
  onReply(): void;
}

/** Lists what the user can do with `message`, then shows the chosen action's dialog. */
export function MessageActions(props: MessageActionsProps): ReactNode {
  const { senderName, members, ownMemberId, onDismiss } = props;
  const { tripId, id: messageId, senderId, text } = props.message;
  const sync = useSync();
  const copyText = useCopyText();
  const message = useMessage(tripId, messageId);
  const isPinned = useTripField(tripId, "pinnedMessages")?.[0]?.message?.id === messageId;
  const isOwn = senderId === ownMemberId;
  const [action, setAction] = useState<"delete" | "report" | "block" | null>(null);

  function submitChange(change: Change): void {
    sync.submit(change);
    onDismiss();
  }

  function startReply(): void {
    sync.saveDraft(tripId, { replyToId: messageId });
    props.onReply();
    onDismiss();
  }

  function copyMessage(): void {
    copyText(text, "Message copied");
    onDismiss();
  }

  if (action === "delete") return <DeleteMessageDialog {...props} />;
  if (action === "report") return <ReportMessageDialog {...props} />;
  if (action === "block") return <BlockSenderDialog {...props} />;
  if (!message) return null;
  return (
    <Dialog
      title={isOwn ? "Your message" : `${senderName}'s message`}
      dismissLabel="Close"
      onDismiss={onDismiss}
    >
      <Text color="quiet" numberOfLines={3}>
        {text}
      </Text>
      <ReactionPicker
        message={message}
        members={members}
        ownMemberId={ownMemberId}
        onToggle={reaction => submitChange(buildReactionToggle(message, reaction, ownMemberId))}
      />
      <ActionList
        actions={[
          // A queued message can still be cancelled, and the server would then refuse its reply.
          message.state === "sent" && { label: "Reply", icon: replyIcon, onPress: startReply },
          {
            label: isPinned ? "Unpin for everyone" : "Pin for everyone",
            icon: isPinned ? unpinIcon : pinIcon,
            onPress: () =>
              submitChange({ type: "message.pin", tripId, messageId, isPinned: !isPinned }),
          },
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
