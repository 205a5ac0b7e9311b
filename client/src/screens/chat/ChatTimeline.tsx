import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import type { Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import { memo, type ReactNode, type Ref, useCallback, useMemo, useState } from "react";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useOlderPages } from "@/hooks/useOlderPages";
import { useProfile } from "@/hooks/useSession";
import { useTripField } from "@/hooks/useTrips";
import { buildChatRows } from "./chatRows";
import { MessageList, type MessageListHandle } from "./MessageList";
import { NewMessageAnnouncement } from "./NewMessageAnnouncement";
import type { SendingRowHandle } from "./SendingRow";
import { excludeBlockedSenders } from "./senders";
import { useUnreadRange } from "./useUnreadRange";

/** Opening the chat loads no more than this to reach the first unread message. */
const MAX_UNREAD_LOAD_COUNT = 5 * PAGE_SIZES.messages;
/** Quiet lines further back than this are left to the Activity screen. */
const MAX_ACTIVITY_LOAD_COUNT = 5 * PAGE_SIZES.activity;

interface ChatTimelineProps {
  ref: Ref<MessageListHandle>;
  sendingRowRef: Ref<SendingRowHandle>;
  tripId: string;
  members: readonly Member[];
  ownMemberId: string;
  isVisible: boolean;
  onSelect(message: Message): void;
}

/** Decides which rows the chat has, and where the list opens. */
export const ChatTimeline = memo(function ChatTimeline({
  isVisible,
  ...props
}: ChatTimelineProps): ReactNode {
  const { tripId, members, ownMemberId } = props;
  const { blockedUsers } = useProfile();
  const isActive = useIsAppActive() && isVisible;
  const allMessages = useTripField(tripId, "messages");
  const activity = useTripField(tripId, "activity");
  const hasOlderMessages = useTripField(tripId, "hasOlder")?.messages ?? false;
  const unreadRange = useUnreadRange(tripId, isActive);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const expandRun = useCallback((key: string) => setExpandedKeys(keys => [...keys, key]), []);
  const messages = useMemo(
    () => excludeBlockedSenders(allMessages ?? [], members, blockedUsers),
    [allMessages, members, blockedUsers],
  );
  const rows = useMemo(
    () =>
      buildChatRows({
        messages,
        activity: activity ?? [],
        hasOlderMessages,
        ownMemberId,
        unreadRange,
        expandedKeys,
      }),
    [messages, activity, hasOlderMessages, ownMemberId, unreadRange, expandedKeys],
  );

  const unreadRow = rows.find(row => row.type === "unread");
  const lacksFirstUnread =
    (unreadRow?.isPartial ?? false) && messages.length < MAX_UNREAD_LOAD_COUNT;
  const { isLoading } = useOlderPages(tripId, "messages", isActive && lacksFirstUnread);
  const earliestAt = (hasOlderMessages && messages[0]?.sentAt) || "";
  const lacksQuietLines =
    (activity?.[0]?.createdAt ?? "") > earliestAt &&
    (activity?.length ?? 0) < MAX_ACTIVITY_LOAD_COUNT;
  useOlderPages(tripId, "activity", isActive && lacksQuietLines);

  return (
    <>
      <MessageList
        // A new key opens the list again, at the unread line.
        key={
          unreadRow ? `${unreadRange.afterStamp}:${unreadRange.untilStamp}:${isLoading}` : "read"
        }
        {...props}
        rows={rows}
        hasMessages={messages.length > 0}
        hasOlderMessages={hasOlderMessages}
        isActive={isActive && !isLoading}
        onExpand={expandRun}
      />
      {isVisible && (
        <NewMessageAnnouncement tripId={tripId} newestMessage={messages.at(-1)} members={members} />
      )}
    </>
  );
});
