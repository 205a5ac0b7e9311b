import { SECOND_MS } from "@trailmuster/contract/durations";
import { useEffect, useState } from "react";
import { runAfterListUpdate } from "@/components/lists/VirtualList";
import { useOlderPages } from "@/hooks/useOlderPages";
import { useToast } from "@/hooks/useToast";
import type { ChatRow } from "./chatRows";

const HIGHLIGHT_DURATION_MS = 2 * SECOND_MS;

/** Scrolls to a quoted or pinned message and highlights it, loading older pages to reach it. */
export function useShowMessage(
  tripId: string,
  rows: readonly ChatRow[],
  scrollToRow: (index: number) => void,
): { showMessage(messageId: string): void; highlightedId: string | null } {
  const showToast = useToast();
  const [targetId, setTargetId] = useState<string | null>(null);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const targetIndex = targetId === null ? -1 : rows.findIndex(row => row.key === targetId);
  const { isLoading } = useOlderPages(tripId, "messages", targetId !== null && targetIndex === -1);

  useEffect(() => {
    if (targetId === null || isLoading) return;
    if (targetIndex === -1) {
      showToast({ message: "That message is older, and needs a connection to load." });
    } else {
      runAfterListUpdate(() => scrollToRow(targetIndex));
    }
    setHighlightedId(targetId);
    setTargetId(null);
  }, [targetId, targetIndex, isLoading, scrollToRow, showToast]);

  useEffect(() => {
    if (highlightedId === null) return;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  return { showMessage: setTargetId, highlightedId };
}
