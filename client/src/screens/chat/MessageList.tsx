import arrowDownIcon from "@iconify-icons/mdi/arrow-down";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import type { Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import { type ReactElement, type ReactNode, type RefObject, useEffect, useState } from "react";
import { type NativeScrollEvent, StyleSheet, View } from "react-native";
import { FloatingButton } from "@/components/FloatingButton";
import { formatCount } from "@/core/pluralize";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useNow } from "@/hooks/useNow";
import { useProfile } from "@/hooks/useSession";
import { useSync } from "@/hooks/useSync";
import { useUnreadCount } from "@/hooks/useTrips";
import { MessageRow } from "./MessageRow";
import { getMessageLayout } from "./messageLayout";
import { OlderMessagesHeader } from "./OlderMessagesHeader";
import { findSender } from "./senders";

/** The distance from the bottom that counts as the bottom, as a fraction of the list's height. */
const BOTTOM_THRESHOLD = 0.1;

const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
  // An animation passes through offsets beyond the threshold, so a burst would stop the autoscroll.
  animateAutoScrollToBottom: false,
};

function isScrolledToBottom(event: NativeScrollEvent): boolean {
  const { height } = event.layoutMeasurement;
  return event.contentSize.height - event.contentOffset.y - height <= height * BOTTOM_THRESHOLD;
}

interface MessageListProps {
  listRef: RefObject<FlashListRef<Message> | null>;
  tripId: string;
  messages: readonly Message[];
  members: readonly Member[];
  hasOlderMessages: boolean;
  isVisible: boolean;
  onSelect(message: Message): void;
}

export function MessageList({
  listRef,
  tripId,
  messages,
  members,
  hasOlderMessages,
  isVisible,
  onSelect,
}: MessageListProps): ReactNode {
  const sync = useSync();
  const profile = useProfile();
  const nowMs = useNow();
  const isAppActive = useIsAppActive();
  const unreadCount = useUnreadCount(tripId);
  const [isAtBottom, setIsAtBottom] = useState(true);
  const pageRequest = useMutation({ mutationFn: () => sync.loadOlderMessages(tripId) });

  const isNewestVisible = isVisible && isAppActive && isAtBottom;
  useEffect(() => {
    if (isNewestVisible && unreadCount > 0) sync.markRead(tripId);
  }, [isNewestVisible, unreadCount, sync, tripId]);

  function loadOlderMessages(): void {
    if (hasOlderMessages && !pageRequest.isPending) pageRequest.mutate();
  }

  function renderMessage({ item, index }: ListRenderItemInfo<Message>): ReactElement {
    return (
      <MessageRow
        {...getMessageLayout(messages[index - 1], item, messages[index + 1])}
        message={item}
        sender={findSender(members, item)}
        isOwn={item.senderId === profile.id}
        nowMs={nowMs}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View role="region" aria-label="Messages" style={styles.container}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={message => message.id}
        renderItem={renderMessage}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="interactive"
        onScroll={event => setIsAtBottom(isScrolledToBottom(event.nativeEvent))}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={2}
        ListHeaderComponent={
          <OlderMessagesHeader hasOlderMessages={hasOlderMessages} request={pageRequest} />
        }
      />
      {!isAtBottom && (
        <FloatingButton
          icon={arrowDownIcon}
          label={unreadCount > 0 ? formatCount(unreadCount, "new message") : "Latest"}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
