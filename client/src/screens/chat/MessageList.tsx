import arrowDownIcon from "@iconify-icons/mdi/arrow-down";
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import type { Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FloatingButton } from "@/components/controls/FloatingButton";
import { ListCell } from "@/components/lists/ListCell";
import { formatCount } from "@/core/pluralize";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useNow } from "@/hooks/useNow";
import { useSync } from "@/hooks/useSync";
import { useActor, useTripField, useUnreadCount } from "@/hooks/useTrips";
import { MessageRow } from "./MessageRow";
import { getMessageLayout } from "./messageLayout";
import { OlderMessagesHeader } from "./OlderMessagesHeader";
import { findSender } from "./senders";
import type { BottomFollower } from "./useFollowBottom";

const CONTENT_POSITION = { startRenderingFromBottom: true };

interface MessageListProps {
  follower: BottomFollower;
  tripId: string;
  messages: readonly Message[];
  members: readonly Member[];
  hasOlderMessages: boolean;
  isVisible: boolean;
  onSelect(message: Message): void;
}

export function MessageList({
  follower: { listRef, listProps, isFollowing, scrollToBottom },
  tripId,
  messages,
  members,
  hasOlderMessages,
  isVisible,
  onSelect,
}: MessageListProps): ReactNode {
  const sync = useSync();
  const actor = useActor(tripId);
  const nowMs = useNow();
  const isAppActive = useIsAppActive();
  const unreadCount = useUnreadCount(tripId);
  const pendingIds = useTripField(tripId, "pendingIds");
  const pageRequest = useMutation({ mutationFn: () => sync.loadOlderPage(tripId, "messages") });

  const isNewestVisible = isVisible && isAppActive && isFollowing;
  const sentAt = messages.filter(({ senderId }) => senderId !== actor?.memberId).at(-1)?.sentAt;
  useEffect(() => {
    if (isNewestVisible && sentAt) sync.markRead(tripId, { stamp: Date.parse(sentAt) });
  }, [isNewestVisible, sentAt, sync, tripId]);

  function loadOlderMessages(): void {
    if (hasOlderMessages && !pageRequest.isPending) pageRequest.mutate();
  }

  // A row's layout depends on its predecessor. The oldest message stays hidden until that is
  // loaded, or its row would resize and shift the list when the older page arrives.
  const hiddenCount = hasOlderMessages && messages.length > 1 ? 1 : 0;

  function renderMessage({ item, index: rowIndex }: ListRenderItemInfo<Message>): ReactElement {
    const index = rowIndex + hiddenCount;
    return (
      <MessageRow
        {...getMessageLayout(messages[index - 1], item, messages[index + 1])}
        message={item}
        sender={findSender(members, item)}
        isOwn={item.senderId === actor?.memberId}
        isPending={pendingIds?.has(item.id) ?? false}
        nowMs={nowMs}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View role="region" aria-label="Messages" style={styles.container}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={messages.slice(hiddenCount)}
        keyExtractor={message => message.id}
        renderItem={renderMessage}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onScrollBeginDrag={Keyboard.dismiss}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={2}
        ListHeaderComponent={
          <OlderMessagesHeader hasOlderMessages={hasOlderMessages} request={pageRequest} />
        }
      />
      {!isFollowing && (
        <FloatingButton
          icon={arrowDownIcon}
          label={unreadCount > 0 ? formatCount(unreadCount, "new message") : "Latest"}
          onPress={scrollToBottom}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
