import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { sizes } from "@/core/theme";
import { toastAtom } from "@/hooks/useToast";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";

const DEFAULT_DURATION_MS = 5000;
// A toast does not scroll, and the longest fits a 320-point screen up to this scale.
const MAX_TEXT_SCALE = 1.5;

export function ToastHost(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  useVoiceOverAnnouncement(toast?.message);
  // Mounted without a toast too, because it does not notice a keyboard that is already open.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && (
        <Snackbar
          key={toast.sequence}
          visible
          duration={toast.durationMs ?? DEFAULT_DURATION_MS}
          action={toast.action}
          onDismiss={() => setToast(null)}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          wrapperStyle={styles.wrapper}
        >
          {toast.message}
        </Snackbar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  wrapper: {
    position: "relative",
    maxWidth: sizes.formWidth,
    alignSelf: "center",
    // Clears the tab bar, the floating button and the chat composer.
    marginBottom: 68,
  },
});
