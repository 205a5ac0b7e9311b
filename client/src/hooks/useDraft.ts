import { useAtomValue } from "jotai";
import { useEngine } from "@/contexts/SessionContext";
import type { Draft } from "@/sync/trips/drafts";

/** The trip's unsent message, which survives leaving the screen and restarting the app. */
export function useDraft(tripId: string): Draft {
  return useAtomValue(useEngine().selectors.getDraft(tripId));
}
