import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { sizes } from "@/core/theme";
import { toastAtom } from "@/hooks/useToast";
import { KeyboardAvoider } from "./KeyboardAvoider";

const DEFAULT_DURATION_MS = 5000;

export function ToastHost(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  if (!toast) return null;
  return (
    <Portal key={toast.sequence}>
      <KeyboardAvoider>
        <Snackbar
          visible
          duration={toast.durationMs ?? DEFAULT_DURATION_MS}
          action={toast.action}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.wrapper}
        >
          {toast.message}
        </Snackbar>
      </KeyboardAvoider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar, the floating button and the chat composer.
  wrapper: { bottom: 68, maxWidth: sizes.formWidth, alignSelf: "center" },
});
