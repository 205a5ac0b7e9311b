import clockIcon from "@iconify-icons/mdi/clock-outline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/core/theme";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";

/** Marks a record that has a change in the outbox. */
export function PendingMark({ label = "Waiting for signal" }: { label?: string }): ReactNode {
  return (
    <View style={styles.mark}>
      <Icon icon={clockIcon} size={14} />
      <Text variant="caption" color="quiet" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flexShrink: 1 },
});
