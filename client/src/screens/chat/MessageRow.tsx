import { formatTime } from "@trailmuster/contract/dates";
import type { Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Avatar } from "@/components/images/Avatar";
import { Text } from "@/components/text/Text";
import { getMemberName } from "@/core/members";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { createStyles } from "@/hooks/useTheme";
import { DaySeparator } from "./DaySeparator";
import { MessageBubble } from "./MessageBubble";
import { MessageOptionsButton } from "./MessageOptionsButton";
import type { MessageLayout } from "./messageLayout";
import { ReactionChips } from "./ReactionChips";
import { listUsedReactions } from "./reactions";
import { findSender } from "./senders";

const AVATAR_SIZE = 28;

interface MessageRowProps extends MessageLayout {
  message: Message;
  members: readonly Member[];
  ownMemberId: string;
  isPending: boolean;
  isHighlighted: boolean;
  nowMs: number;
  onSelect(message: Message): void;
  onShowMessage(messageId: string): void;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const { message, members, ownMemberId, startsGroup, nowMs } = props;
  const styles = useStyles();
  const hasAvatar = !useIsTextLarge();
  const [isHovered, setIsHovered] = useState(false);
  const isOwn = message.senderId === ownMemberId;
  const senderName = getMemberName(members, message.senderId);
  const time = formatTime(Date.parse(message.sentAt));
  const selectMessage = (): void => props.onSelect(message);

  function renderFooter(): ReactNode {
    if (message.state === "queued") return <PendingMark label="sending" />;
    if (props.isPending) return <PendingMark />;
    if (!isOwn) return null;
    return (
      <Text variant="caption" color="quiet">
        {time}
      </Text>
    );
  }

  return (
    <View
      role="article"
      style={[
        styles.row,
        startsGroup && styles.firstInGroup,
        props.isHighlighted && styles.highlighted,
      ]}
    >
      {props.startsDay && <DaySeparator sentAt={message.sentAt} nowMs={nowMs} />}
      <View
        style={
          isOwn ? styles.ownContent : [styles.receivedContent, hasAvatar && styles.avatarColumn]
        }
      >
        {!isOwn && startsGroup && (
          <Text variant="caption" color="quiet">
            {senderName} · {time}
          </Text>
        )}
        <View
          onPointerEnter={() => setIsHovered(true)}
          onPointerLeave={() => setIsHovered(false)}
          style={[styles.body, isOwn && styles.ownBody]}
        >
          {!isOwn && startsGroup && hasAvatar && (
            <View aria-hidden style={styles.avatar}>
              <Avatar person={findSender(members, message)} size={AVATAR_SIZE} />
            </View>
          )}
          <MessageBubble
            message={message}
            members={members}
            isOwn={isOwn}
            nowMs={nowMs}
            onPress={selectMessage}
            onShowMessage={props.onShowMessage}
          />
          {message.state !== "deleted" && (
            <MessageOptionsButton
              label={`Options for ${isOwn ? "your" : `${senderName}'s`} message at ${time}`}
              isRowHovered={isHovered}
              onPress={selectMessage}
            />
          )}
        </View>
        {listUsedReactions(message).length > 0 && (
          <ReactionChips message={message} ownMemberId={ownMemberId} />
        )}
        {renderFooter()}
      </View>
    </View>
  );
});

const useStyles = createStyles(({ tints }) => ({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  firstInGroup: { paddingTop: spacing.sm },
  highlighted: { backgroundColor: tints.blue.background },
  ownContent: { alignItems: "flex-end", gap: 2, paddingBottom: spacing.xs },
  receivedContent: { gap: spacing.xs },
  avatarColumn: { paddingLeft: AVATAR_SIZE + spacing.sm },
  body: { alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  ownBody: { flexDirection: "row-reverse" },
  avatar: { position: "absolute", top: 0, left: -(AVATAR_SIZE + spacing.sm) },
}));
