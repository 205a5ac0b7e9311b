import type { ViewToken } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import type { Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { match } from "ts-pattern";
import { EmptyState } from "@/components/feedback/EmptyState";
import { OlderPageButton } from "@/components/lists/OlderPageButton";
import { VirtualList } from "@/components/lists/VirtualList";
import { describeActivity } from "@/core/activityText";
import { spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { useSync } from "@/hooks/useSync";
import { useTripField } from "@/hooks/useTrips";
import { type ChatRow, isOwnRow } from "./chatRows";
import { LatestButton } from "./LatestButton";
import { MessageRow } from "./MessageRow";
import { getMessageLayout } from "./messageLayout";
import { NoticeRow } from "./NoticeRow";
import { SendingRow, type SendingRowHandle } from "./SendingRow";
import { useFollowBottom } from "./useFollowBottom";
import { useShowMessage } from "./useShowMessage";

const CONTENT_POSITION = { startRenderingFromBottom: true };
// At 250, a jump to a message on a page that has just loaded ends at the wrong offset.
const DRAW_DISTANCE = 500;

const getRowKey = (row: ChatRow): string => row.key;
const getRowType = (row: ChatRow): string => row.type;

export interface MessageListHandle {
  showMessage(messageId: string): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  sendingRowRef: Ref<SendingRowHandle>;
  tripId: string;
  rows: readonly ChatRow[];
  members: readonly Member[];
  ownMemberId: string;
  hasMessages: boolean;
  hasOlderMessages: boolean;
  /** True while the rows on screen count as read. */
  isActive: boolean;
  onSelect(message: Message): void;
  onExpand(rowKey: string): void;
}

export function MessageList(props: MessageListProps): ReactNode {
  const { tripId, rows, members, ownMemberId, hasOlderMessages, isActive } = props;
  const sync = useSync();
  const nowMs = useNow();
  const pendingIds = useTripField(tripId, "pendingIds");
  const pageRequest = useMutation({ mutationFn: () => sync.loadOlderPage(tripId, "messages") });

  // A row's layout depends on its predecessor. The oldest row stays hidden until that is loaded,
  // or it would resize and shift the list when the older page arrives.
  const hiddenCount = hasOlderMessages && rows.length > 1 ? 1 : 0;
  const listedRows = useMemo(() => rows.slice(hiddenCount), [rows, hiddenCount]);
  const unreadIndex = listedRows.findIndex(row => row.type === "unread");
  const { listRef, listProps, position, scrollToBottom, scrollToRow } = useFollowBottom(
    unreadIndex === -1 ? undefined : unreadIndex,
  );
  const { showMessage, highlightedId } = useShowMessage(tripId, listedRows, scrollToRow);
  useImperativeHandle(props.ref, () => ({ showMessage }), [showMessage]);

  /** The user's own rows are skipped, because an unconfirmed one has only the device's time. */
  function getNewestStamp(candidates: readonly ChatRow[]): number {
    const row = candidates.filter(candidate => !isOwnRow(candidate, ownMemberId)).at(-1);
    return row ? Date.parse(row.sentAt) : 0;
  }

  const seenStamp = isActive && position === "bottom" ? getNewestStamp(rows) : 0;
  useEffect(() => sync.markRead(tripId, { stamp: seenStamp }), [sync, tripId, seenStamp]);

  function markViewedRows({ viewableItems }: { viewableItems: ViewToken<string>[] }): void {
    const stamp = getNewestStamp(
      viewableItems.flatMap(({ index }) => listedRows[index ?? -1] ?? []),
    );
    if (isActive) sync.markRead(tripId, { stamp });
  }

  function loadOlderMessages(): void {
    if (hasOlderMessages && !pageRequest.isPending) pageRequest.mutate();
  }

  function renderMessage(message: Message, previousRow: ChatRow | undefined): ReactElement {
    return (
      <MessageRow
        {...getMessageLayout(previousRow, message)}
        message={message}
        members={members}
        ownMemberId={ownMemberId}
        isPending={pendingIds?.has(message.id) ?? false}
        isHighlighted={message.id === highlightedId}
        nowMs={nowMs}
        onSelect={props.onSelect}
        onShowMessage={showMessage}
      />
    );
  }

  function renderUnlistedMessage(message: Message): ReactNode {
    const lastRow = rows.at(-1);
    return lastRow?.key !== message.id && renderMessage(message, lastRow);
  }

  function renderRow(row: ChatRow, listIndex: number): ReactElement {
    const previousRow = rows[listIndex + hiddenCount - 1];
    if (row.type === "message") return renderMessage(row.message, previousRow);
    const text = match(row)
      .with({ type: "quietLine" }, ({ activity }) =>
        describeActivity(activity, { members, memberId: ownMemberId, nowMs }),
      )
      .with({ type: "foldedLines" }, ({ count }) => `Show ${count} earlier updates`)
      .with({ type: "deletedMessages" }, ({ count }) => `${count} messages deleted`)
      .with({ type: "unread" }, ({ count, isPartial }) => `${count}${isPartial ? "+" : ""} new`)
      .exhaustive();
    return (
      <NoticeRow
        type={row.type}
        rowKey={row.key}
        text={text}
        sentAt={row.sentAt}
        startsDay={getMessageLayout(previousRow, row).startsDay}
        nowMs={nowMs}
        onExpand={props.onExpand}
      />
    );
  }

  return (
    <View role="region" aria-label="Messages" style={styles.container}>
      <VirtualList
        {...listProps}
        ref={listRef}
        rows={listedRows}
        getRowKey={getRowKey}
        getRowType={getRowType}
        renderRow={renderRow}
        maintainVisibleContentPosition={CONTENT_POSITION}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        // A chat that is mounted in the background can open at its first row.
        onStartReached={isActive ? loadOlderMessages : undefined}
        onStartReachedThreshold={2}
        onViewableItemsChanged={markViewedRows}
        ListHeaderComponent={
          props.hasMessages || hasOlderMessages ? (
            <OlderPageButton name="messages" hasOlder={hasOlderMessages} request={pageRequest} />
          ) : (
            <View style={styles.emptyState}>
              <EmptyState
                landscape="alpine"
                title="No messages yet"
                message="Say hello. Anything you write without signal is sent when you're back in range."
              />
            </View>
          )
        }
        ListFooterComponent={
          <SendingRow
            ref={props.sendingRowRef}
            tripId={tripId}
            renderMessage={renderUnlistedMessage}
            onShow={scrollToBottom}
          />
        }
      />
      {position === "above" && <LatestButton tripId={tripId} onPress={scrollToBottom} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyState: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  content: { paddingBottom: spacing.sm },
});
