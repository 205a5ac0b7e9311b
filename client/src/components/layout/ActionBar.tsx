import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { centeredColumn, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";

/** Holds a screen's main action below its scrolling content, where it covers nothing. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  content: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
