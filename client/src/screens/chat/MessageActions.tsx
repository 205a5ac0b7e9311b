import blockIcon from "@iconify-icons/mdi/account-cancel-outline";
import copyIcon from "@iconify-icons/mdi/content-copy";
import reportIcon from "@iconify-icons/mdi/flag-outline";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { CardList } from "@/components/Card";
import { Dialog } from "@/components/Dialog";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { MenuAction } from "@/components/OverflowMenu";
import { Text } from "@/components/Text";
import { useCopyText } from "@/hooks/useCopyText";
import { useProfile } from "@/hooks/useSession";
import { useTheme } from "@/hooks/useTheme";
import {
  BlockSenderDialog,
  DeleteMessageDialog,
  type MessageDialogProps,
  ReportMessageDialog,
} from "./MessageDialogs";

function ActionRow({ label, icon, destructive, onPress }: MenuAction): ReactNode {
  const { colors } = useTheme();
  const color = destructive ? "error" : "text";
  return (
    <ListRow
      title={label}
      titleColor={color}
      leading={<Icon icon={icon} color={colors[color]} />}
      trailing={null}
      onPress={onPress}
    />
  );
}

/** Lists what the user can do with `message`, then shows the chosen action's dialog. */
export function MessageActions(props: MessageDialogProps): ReactNode {
  const { message, senderName, onDismiss } = props;
  const copyText = useCopyText();
  const isOwn = useProfile().id === message.senderId;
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
      <CardList>
        <ActionRow label="Copy" icon={copyIcon} onPress={copyMessage} />
        {isOwn && (
          <ActionRow
            label="Delete"
            icon={deleteIcon}
            destructive
            onPress={() => setAction("delete")}
          />
        )}
        {!isOwn && (
          <ActionRow label="Report" icon={reportIcon} onPress={() => setAction("report")} />
        )}
        {!isOwn && (
          <ActionRow
            label={`Block ${senderName}`}
            icon={blockIcon}
            destructive
            onPress={() => setAction("block")}
          />
        )}
      </CardList>
    </Dialog>
  );
}
