import type { Message } from "@trailmuster/contract/messages";
import { memo, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useProfile } from "@/hooks/useSession";
import { useTripField } from "@/hooks/useTrips";
import { Composer } from "./Composer";
import { MessageActions } from "./MessageActions";
import { MessageList } from "./MessageList";
import { NewMessageAnnouncement } from "./NewMessageAnnouncement";
import { excludeBlockedSenders, findSender } from "./senders";
import { useFollowBottom } from "./useFollowBottom";

interface ChatTabProps {
  tripId: string;
  /** False while another tab or screen covers the chat. */
  isVisible: boolean;
}

export const ChatTab = memo(function ChatTab({ tripId, isVisible }: ChatTabProps): ReactNode {
  const { blockedUsers } = useProfile();
  const members = useTripField(tripId, "members");
  const allMessages = useTripField(tripId, "messages");
  const hasOlderMessages = useTripField(tripId, "hasOlder")?.messages ?? false;
  const follower = useFollowBottom();
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const messages = useMemo(
    () => allMessages && members && excludeBlockedSenders(allMessages, members, blockedUsers),
    [allMessages, members, blockedUsers],
  );
  if (!members || !messages) return null;

  return (
    <View style={styles.container}>
      {messages.length > 0 || hasOlderMessages ? (
        <MessageList
          follower={follower}
          tripId={tripId}
          messages={messages}
          members={members}
          hasOlderMessages={hasOlderMessages}
          isVisible={isVisible}
          onSelect={setSelectedMessage}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            landscape="alpine"
            title="No messages yet"
            message="Say hello. Anything you write without signal is sent when you're back in range."
          />
        </ScrollContent>
      )}
      <Composer tripId={tripId} onSend={follower.scrollToBottom} />
      {isVisible && (
        <NewMessageAnnouncement tripId={tripId} newestMessage={messages.at(-1)} members={members} />
      )}
      {selectedMessage && (
        <MessageActions
          message={selectedMessage}
          senderName={findSender(members, selectedMessage).displayName}
          onDismiss={() => setSelectedMessage(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ container: { flex: 1 } });
