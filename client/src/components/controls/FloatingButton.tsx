import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/core/theme";
import { Button, type ButtonProps } from "./Button";

export function FloatingButton(props: Pick<ButtonProps, "label" | "icon" | "onPress">): ReactNode {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    boxShadow: "0 4px 12px rgba(15, 23, 42, 0.24)",
  },
});
