import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { VirtualList, type VirtualListProps } from "@/components/lists/VirtualList";
import { centeredColumn, spacing } from "@/core/theme";
import { useRefreshControl } from "@/hooks/useRefreshControl";

/** The virtualized list of one section of the Plan tab. */
export function PlanList<Row extends object>(props: VirtualListProps<Row>): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <View style={styles.column}>
      <VirtualList
        {...props}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...centeredColumn },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
