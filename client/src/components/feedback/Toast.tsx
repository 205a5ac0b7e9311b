import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar, type SnackbarProps } from "react-native-paper";
import { fontFamilies, sizes } from "@/core/theme";
import type { ToastAction } from "@/hooks/useToast";
import { guardPress } from "../controls/DoubleTapGuard";

const DEFAULT_DURATION_MS = 5000;
// A toast does not scroll, and the longest fits a 320-point screen up to this scale.
const MAX_TEXT_SCALE = 1.5;

interface ToastProps {
  message: string;
  action?: ToastAction;
  durationMs?: number;
  onDismiss(): void;
}

/** The next toast takes the place of this one, under the second tap of a double tap. */
function guardAction({ label, onPress }: ToastAction): SnackbarProps["action"] {
  return {
    label,
    labelStyle: styles.actionLabel,
    contentStyle: styles.action,
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
    onPress(event) {
      guardPress(event);
      onPress();
    },
  };
}

export function Toast({ message, action, durationMs, onDismiss }: ToastProps): ReactNode {
  return (
    <Snackbar
      visible
      duration={durationMs ?? DEFAULT_DURATION_MS}
      action={action && guardAction(action)}
      onDismiss={onDismiss}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { marginTop: 0 },
  action: { minHeight: sizes.touchTarget },
  actionLabel: { fontFamily: fontFamilies.semibold },
  wrapper: {
    position: "relative",
    maxWidth: sizes.formWidth,
    alignSelf: "center",
    // Replaces the safe-area inset that Snackbar adds under each toast.
    paddingBottom: 0,
  },
});
