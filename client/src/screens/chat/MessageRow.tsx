import { formatTime } from "@trailmuster/contract/dates";
import type { Message } from "@trailmuster/contract/messages";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Avatar, type AvatarPerson } from "@/components/images/Avatar";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { MessageBubble } from "./MessageBubble";
import { MessageOptionsButton } from "./MessageOptionsButton";
import { formatDaySeparator, type MessageLayout } from "./messageLayout";

const AVATAR_SIZE = 28;

interface MessageRowProps extends MessageLayout {
  message: Message;
  sender: AvatarPerson;
  isOwn: boolean;
  isPending: boolean;
  nowMs: number;
  onSelect(message: Message): void;
}

function MessageFooter({ message, isOwn, isPending, endsGroup }: MessageRowProps): ReactNode {
  if (message.state === "queued") return <PendingMark label="sending" />;
  if (message.state === "deleted" && isPending) return <PendingMark />;
  if (!isOwn || !endsGroup) return null;
  return (
    <Text variant="caption" color="quiet">
      {formatTime(Date.parse(message.sentAt))}
    </Text>
  );
}

function MessageBody({
  message,
  sender,
  isOwn,
  endsGroup,
  nowMs,
  onSelect,
}: MessageRowProps): ReactNode {
  const [isHovered, setIsHovered] = useState(false);
  const owner = isOwn ? "your" : `${sender.displayName}'s`;
  return (
    <View
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[styles.body, isOwn && styles.ownBody]}
    >
      {!isOwn && endsGroup && (
        <View aria-hidden style={styles.avatar}>
          <Avatar person={sender} size={AVATAR_SIZE} />
        </View>
      )}
      <MessageBubble
        message={message}
        isOwn={isOwn}
        nowMs={nowMs}
        onPress={() => onSelect(message)}
      />
      {message.state !== "deleted" && (
        <MessageOptionsButton
          label={`Options for ${owner} message at ${formatTime(Date.parse(message.sentAt))}`}
          isRowHovered={isHovered}
          onPress={() => onSelect(message)}
        />
      )}
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const { message, sender, isOwn, startsDay, startsGroup, endsGroup, nowMs } = props;
  return (
    <View role="article" style={[styles.row, endsGroup && styles.lastInGroup]}>
      {startsDay && (
        <Text variant="caption" color="quiet" style={styles.daySeparator}>
          {formatDaySeparator(message.sentAt, nowMs)}
        </Text>
      )}
      <View style={isOwn ? styles.ownContent : styles.receivedContent}>
        {!isOwn && startsGroup && (
          <Text variant="caption" color="quiet">
            {sender.displayName} · {formatTime(Date.parse(message.sentAt))}
          </Text>
        )}
        <MessageBody {...props} />
        <MessageFooter {...props} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  lastInGroup: { paddingBottom: spacing.md },
  daySeparator: { paddingTop: spacing.sm, paddingBottom: spacing.md, textAlign: "center" },
  ownContent: { alignItems: "flex-end", gap: spacing.xs },
  receivedContent: { gap: spacing.xs, paddingLeft: AVATAR_SIZE + spacing.sm },
  body: { alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  ownBody: { flexDirection: "row-reverse" },
  avatar: { position: "absolute", bottom: 0, left: -(AVATAR_SIZE + spacing.sm) },
});
