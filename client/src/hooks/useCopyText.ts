import { setStringAsync } from "expo-clipboard";
import { useCallback } from "react";
import { useToast } from "./useToast";

/** Returns a function that copies `text` and reports the outcome in a toast. */
export function useCopyText(): (text: string, confirmation?: string) => Promise<void> {
  const showToast = useToast();
  return useCallback(
    async (text, confirmation = "Copied") => {
      const isCopied = await setStringAsync(text);
      showToast({ message: isCopied ? confirmation : "Couldn't copy that. Please try again." });
    },
    [showToast],
  );
}
