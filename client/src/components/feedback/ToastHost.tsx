import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Snackbar, type SnackbarProps } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "@/core/theme";
import { type ToastAction, toastsAtom } from "@/hooks/useToast";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { guardPress } from "../controls/DoubleTapGuard";

const DEFAULT_DURATION_MS = 5000;
// A toast does not scroll, and the longest fits a 320-point screen up to this scale.
const MAX_TEXT_SCALE = 1.5;
// Clears the tab bar, a bottom action bar and the chat composer.
const BOTTOM_CLEARANCE = 68;

/** The next toast takes the place of this one, under the second tap of a double tap. */
function guardAction({ label, onPress }: ToastAction): SnackbarProps["action"] {
  return {
    label,
    onPress(event) {
      guardPress(event);
      onPress();
    },
  };
}

export function ToastHost(): ReactNode {
  const [toasts, setToasts] = useAtom(toastsAtom);
  const insets = useSafeAreaInsets();
  useVoiceOverAnnouncement(toasts.at(-1)?.message);
  // Mounted without a toast too, because it does not notice a keyboard that is already open.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toasts.map(toast => (
        <Snackbar
          key={toast.sequence}
          visible
          duration={toast.durationMs ?? DEFAULT_DURATION_MS}
          action={toast.action && guardAction(toast.action)}
          onDismiss={() => setToasts(current => current.filter(other => other !== toast))}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      ))}
      <View style={{ height: BOTTOM_CLEARANCE + insets.bottom, pointerEvents: "none" }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  toast: { marginTop: 0 },
  wrapper: {
    position: "relative",
    maxWidth: sizes.formWidth,
    alignSelf: "center",
    // Replaces the safe-area inset that Snackbar adds under each toast.
    paddingBottom: 0,
  },
});
