import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { bottomBarsAtom, toastsAtom } from "@/hooks/useToast";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { Toast } from "./Toast";

// The tab bar is lower than this at any text size.
const TAB_BAR_CLEARANCE = 68;

function BottomSpacer(): ReactNode {
  const insets = useSafeAreaInsets();
  const barClearances = useAtomValue(bottomBarsAtom).map(
    bar => bar.height + (bar.isAboveTabBar ? TAB_BAR_CLEARANCE : 0),
  );
  const height = Math.max(TAB_BAR_CLEARANCE, ...barClearances) + insets.bottom;
  return <View style={{ height, pointerEvents: "none" }} />;
}

export function ToastHost(): ReactNode {
  const [toasts, setToasts] = useAtom(toastsAtom);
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
      {toasts.length > 0 && <BottomSpacer />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
});
