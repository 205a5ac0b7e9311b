import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
import { centeredColumn, spacing } from "@/core/theme";

interface ScrollContentProps extends Pick<ScrollViewProps, "children" | "refreshControl"> {
  /** Shown above the content, without padding. */
  hero?: ReactNode;
}

export function ScrollContent({ hero, refreshControl, children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {hero}
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, ...centeredColumn },
  column: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
