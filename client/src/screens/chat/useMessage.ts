import type { Message } from "@trailmuster/contract/messages";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useEngine } from "@/contexts/SessionContext";
import { listBlockedMemberIds } from "./senders";

/** Follows one message. Returns undefined once it is deleted or its sender is blocked. */
export function useMessage(tripId: string, messageId: string | null): Message | undefined {
  const { selectors } = useEngine();
  const messageAtom = useMemo(
    () =>
      atom(get => {
        const view = messageId === null ? undefined : get(selectors.getTripView(tripId));
        const message = view?.messages.find(({ id }) => id === messageId);
        if (!view || !message || message.state === "deleted") return undefined;
        const blockedIds = listBlockedMemberIds(view.members, get(selectors.profile).blockedUsers);
        return blockedIds.includes(message.senderId) ? undefined : message;
      }),
    [selectors, tripId, messageId],
  );
  return useAtomValue(messageAtom);
}
