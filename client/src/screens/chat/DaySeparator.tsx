import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { formatDaySeparator } from "./messageLayout";

export function DaySeparator({ sentAt, nowMs }: { sentAt: string; nowMs: number }): ReactNode {
  return (
    <Text variant="caption" weight="semibold" color="quiet" style={styles.separator}>
      {formatDaySeparator(sentAt, nowMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.sm, paddingBottom: spacing.md, textAlign: "center" },
});
