import { useStore } from "jotai";
import { useMemo, useState } from "react";
import { useEngine } from "@/contexts/SessionContext";
import { useReadMarkField } from "@/hooks/useReadMark";
import type { UnreadRange } from "./chatRows";

/**
 * Fixed each time that the chat comes into view, so the unread line stays while it is read. It ends
 * at that moment, which includes the messages that a catch-up has yet to fetch.
 */
export function useUnreadRange(tripId: string, isActive: boolean): UnreadRange {
  const store = useStore();
  const { selectors } = useEngine();
  const remoteStamp = useReadMarkField(tripId, "remoteStamp");

  function readRange(): UnreadRange {
    const messages = store.get(selectors.getTripView(tripId))?.messages ?? [];
    const newestSentAt = messages.filter(message => message.state === "sent").at(-1)?.sentAt;
    return {
      afterStamp: store.get(selectors.getReadMark(tripId)).stamp,
      untilStamp: Math.max(Date.now(), newestSentAt ? Date.parse(newestSentAt) : 0),
    };
  }

  const [range, setRange] = useState(readRange);
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive !== wasActive) {
    setWasActive(isActive);
    if (isActive) setRange(readRange());
  }
  return useMemo(
    () => ({ ...range, afterStamp: Math.max(range.afterStamp, remoteStamp) }),
    [range, remoteStamp],
  );
}
