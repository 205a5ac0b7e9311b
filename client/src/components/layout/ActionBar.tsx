import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { centeredColumn, spacing } from "@/core/theme";
import { BottomBar } from "./BottomBar";

/** Holds a screen's main action below its scrolling content, where it covers nothing. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  return (
    <BottomBar>
      <View style={styles.content}>{children}</View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  content: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
