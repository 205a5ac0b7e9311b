import { Share } from "react-native";
import { useCopyText } from "./useCopyText";

/** Returns a function that opens the share sheet, or copies `text` where there is none. */
export function useShareText(): (text: string, copyConfirmation: string) => Promise<void> {
  const copyText = useCopyText();
  return async (text, copyConfirmation) => {
    try {
      await Share.share({ message: text });
    } catch (error) {
      const isCancelled = error instanceof Error && error.name === "AbortError";
      if (!isCancelled) await copyText(text, copyConfirmation);
    }
  };
}
