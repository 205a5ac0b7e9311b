import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

/**
 * Fills the window above the keyboard. Android needs `padding` too, because edge-to-edge windows
 * do not resize. The inner view makes absolutely positioned children respect that padding.
 */
export function KeyboardAvoider({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: "box-none" } });
