import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { useEngine } from "@/contexts/SessionContext";

/** The trip's unsent chat text, which survives leaving the screen and restarting the app. */
export function useDraft(tripId: string): [text: string, setText: (text: string) => void] {
  const { selectors, saveDraft } = useEngine();
  const setText = useCallback((text: string) => saveDraft(tripId, text), [saveDraft, tripId]);
  return [useAtomValue(selectors.getDraft(tripId)), setText];
}
