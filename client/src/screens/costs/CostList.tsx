import { FlashList } from "@shopify/flash-list";
import type { Cost } from "@trailmuster/contract/costs";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardSegment } from "@/components/layout/Card";
import { LIST_PROPS } from "@/components/lists/listProps";
import { sizes, spacing } from "@/core/theme";
import { useRefreshControl } from "@/hooks/useRefreshControl";

interface CostListProps {
  costs: readonly Cost[];
  header: ReactNode;
  /** Displayed above the first row, inside its card. */
  columnHeadings?: ReactNode;
  renderCost(cost: Cost): ReactNode;
}

export function CostList({ costs, header, columnHeadings, renderCost }: CostListProps): ReactNode {
  const refreshControl = useRefreshControl();

  function renderItem({ item, index }: { item: Cost; index: number }): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === costs.length - 1}>
        {index === 0 && columnHeadings}
        {renderCost(item)}
      </CardSegment>
    );
  }

  return (
    <View style={styles.column}>
      <FlashList
        data={costs}
        renderItem={renderItem}
        {...LIST_PROPS}
        keyExtractor={cost => cost.id}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: sizes.contentWidth, alignSelf: "center" },
  content: { padding: spacing.lg },
  header: { gap: spacing.sm },
});
