import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toastsAtom } from "@/hooks/useToast";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { Toast } from "./Toast";

// Clears the tab bar, a bottom action bar and the chat composer.
const BOTTOM_CLEARANCE = 68;

export function ToastHost(): ReactNode {
  const [toasts, setToasts] = useAtom(toastsAtom);
  const insets = useSafeAreaInsets();
  useVoiceOverAnnouncement(toasts.at(-1)?.message);
  // Mounted without a toast too, because it does not notice a keyboard that is already open.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toasts.map(toast => (
        <Toast
          key={toast.sequence}
          {...toast}
          onDismiss={() => setToasts(current => current.filter(other => other !== toast))}
        />
      ))}
      <View style={{ height: BOTTOM_CLEARANCE + insets.bottom, pointerEvents: "none" }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
});
