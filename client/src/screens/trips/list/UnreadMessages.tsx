import messageIcon from "@iconify-icons/mdi/message-outline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { UnreadBadge } from "@/components/feedback/Badge";
import { Icon } from "@/components/images/Icon";
import { spacing } from "@/core/theme";

export function UnreadMessages({ count }: { count: number }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={messageIcon} size={18} />
      <UnreadBadge count={count} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
