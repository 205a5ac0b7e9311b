import { useCallback } from "react";
import type { Change } from "@/sync/changes";
import { useSync } from "./useSync";
import { useToast } from "./useToast";

const HOLD_MS = 5000;
// A toast's timer starts after its fade-in, and Undo must be gone before the hold ends.
const TOAST_DURATION_MS = HOLD_MS - 500;

/**
 * Returns a `submit` that holds the change back while a toast with `message` offers Undo.
 * It resolves to false if the change could not be stored.
 */
export function useUndoableSubmit(): (change: Change, message: string) => Promise<boolean> {
  const { submit } = useSync();
  const showToast = useToast();
  return useCallback(
    async (change, message) => {
      const receipt = await submit(change, { holdMs: HOLD_MS });
      if (!receipt) return false;
      const onPress = (): void => {
        if (!receipt.undo()) showToast({ message: "Too late to undo: that was already sent." });
      };
      const action = { label: "Undo", onPress };
      showToast({ message, action, durationMs: TOAST_DURATION_MS, isStacked: true });
      return true;
    },
    [submit, showToast],
  );
}
