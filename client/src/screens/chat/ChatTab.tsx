import type { Message } from "@trailmuster/contract/messages";
import { memo, type ReactNode, useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getMemberName } from "@/core/members";
import { useActor, useTripField } from "@/hooks/useTrips";
import { ChatTimeline } from "./ChatTimeline";
import { Composer } from "./Composer";
import { MessageActions } from "./MessageActions";
import type { MessageListHandle } from "./MessageList";
import { PinnedBar } from "./PinnedBar";
import type { SendingRowHandle } from "./SendingRow";
import { useReplyToId } from "./useReplyToId";

interface ChatTabProps {
  tripId: string;
  /** False while another tab or screen covers the chat. */
  isVisible: boolean;
}

export const ChatTab = memo(function ChatTab({ tripId, isVisible }: ChatTabProps): ReactNode {
  const members = useTripField(tripId, "members");
  const actor = useActor(tripId);
  const listRef = useRef<MessageListHandle>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const [replyToId, setReplyToId] = useReplyToId(tripId);
  const sendingRowRef = useRef<SendingRowHandle>(null);
  const showSendingRow = useCallback(() => sendingRowRef.current?.show(), []);
  if (!members || !actor) return null;

  return (
    <View style={styles.container}>
      <PinnedBar
        tripId={tripId}
        members={members}
        onShowMessage={messageId => listRef.current?.showMessage(messageId)}
      />
      <ChatTimeline
        ref={listRef}
        sendingRowRef={sendingRowRef}
        tripId={tripId}
        members={members}
        ownMemberId={actor.memberId}
        isVisible={isVisible}
        onSelect={setSelectedMessage}
      />
      <Composer
        tripId={tripId}
        members={members}
        actor={actor}
        replyToId={replyToId}
        onChangeReplyTo={setReplyToId}
        onSend={showSendingRow}
      />
      {selectedMessage && (
        <MessageActions
          message={selectedMessage}
          senderName={getMemberName(members, selectedMessage.senderId)}
          members={members}
          ownMemberId={actor.memberId}
          onReply={() => setReplyToId(selectedMessage.id)}
          onDismiss={() => setSelectedMessage(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ container: { flex: 1 } });
