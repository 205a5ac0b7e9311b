import { atom, useAtom } from "jotai";
import { useCallback } from "react";
import { useProfile } from "@/hooks/useSession";

// Keyed by user and trip, because the store outlives a session.
const replyToIdsAtom = atom<Readonly<Record<string, string | null>>>({});

/**
 * The message that the trip's draft replies to. Like the draft, it outlives the chat, which
 * unmounts when the user leaves the screen or rotates a tablet.
 */
export function useReplyToId(
  tripId: string,
): [replyToId: string | null, setReplyToId: (messageId: string | null) => void] {
  const key = `${useProfile().id}/${tripId}`;
  const [replyToIds, setReplyToIds] = useAtom(replyToIdsAtom);
  const setReplyToId = useCallback(
    (messageId: string | null) =>
      setReplyToIds(ids => ((ids[key] ?? null) === messageId ? ids : { ...ids, [key]: messageId })),
    [setReplyToIds, key],
  );
  return [replyToIds[key] ?? null, setReplyToId];
}
