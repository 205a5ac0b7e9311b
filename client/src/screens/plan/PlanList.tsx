import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LIST_PROPS } from "@/components/lists/listProps";
import { sizes, spacing } from "@/core/theme";
import { useRefreshControl } from "@/hooks/useRefreshControl";

/** The virtualized list of one section of the Plan tab. */
export function PlanList<Row>(props: FlashListProps<Row>): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <View style={styles.column}>
      <FlashList
        {...LIST_PROPS}
        {...props}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: sizes.contentWidth, alignSelf: "center" },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
