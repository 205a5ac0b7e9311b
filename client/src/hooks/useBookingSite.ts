import { openInBrowser } from "@/services/device/browser";
import { useCopyText } from "./useCopyText";
import { useToast } from "./useToast";

const ERROR_DURATION_MS = 15_000;

/** Returns a function that opens `bookingUrl`, or reports the failure and offers to copy it. */
export function useBookingSite(): (bookingUrl: string) => Promise<void> {
  const showToast = useToast();
  const copyText = useCopyText();
  return bookingUrl =>
    openInBrowser(bookingUrl).catch(() =>
      showToast({
        message: "Couldn't open the booking site. Try again or copy the link.",
        action: { label: "Copy", onPress: () => copyText(bookingUrl, "Link copied") },
        durationMs: ERROR_DURATION_MS,
      }),
    );
}
