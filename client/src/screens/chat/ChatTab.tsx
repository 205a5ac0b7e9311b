import { memo, type ReactNode, use, useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useActor, useTripField } from "@/hooks/useTrips";
import { ChatTimeline } from "./ChatTimeline";
import { Composer } from "./Composer";
import { SelectMessageContext } from "./MessageActionsHost";
import type { MessageListHandle } from "./MessageList";
import { PinnedBar } from "./PinnedBar";
import type { SendingRowHandle } from "./SendingRow";

interface ChatTabProps {
  tripId: string;
  /** False while another tab or screen covers the chat. */
  isVisible: boolean;
}

export const ChatTab = memo(function ChatTab({ tripId, isVisible }: ChatTabProps): ReactNode {
  const members = useTripField(tripId, "members");
  const actor = useActor(tripId);
  const listRef = useRef<MessageListHandle>(null);
  const selectMessage = use(SelectMessageContext);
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
        onSelect={selectMessage}
      />
      <Composer tripId={tripId} members={members} actor={actor} onSend={showSendingRow} />
    </View>
  );
});

const styles = StyleSheet.create({ container: { flex: 1 } });
