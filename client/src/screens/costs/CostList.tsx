import type { Cost } from "@trailmuster/contract/costs";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardSegment } from "@/components/layout/Card";
import { VirtualList } from "@/components/lists/VirtualList";
import { centeredColumn, spacing } from "@/core/theme";
import { useRefreshControl } from "@/hooks/useRefreshControl";

const getRowKey = (cost: Cost): string => cost.id;
// The header fills much of the first screen, so half of the usual rows are enough.
const FIRST_DRAW = { initialDrawBatchSize: 8 };

interface CostListProps {
  costs: readonly Cost[];
  header: ReactNode;
  /** Displayed above the first row, inside its card. */
  columnHeadings?: ReactNode;
  renderCost(cost: Cost): ReactNode;
}

export function CostList({ costs, header, columnHeadings, renderCost }: CostListProps): ReactNode {
  const refreshControl = useRefreshControl();

  function renderRow(cost: Cost, index: number): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === costs.length - 1}>
        {index === 0 && columnHeadings}
        {renderCost(cost)}
      </CardSegment>
    );
  }

  return (
    <View style={styles.column}>
      <VirtualList
        rows={costs}
        renderRow={renderRow}
        getRowKey={getRowKey}
        overrideProps={FIRST_DRAW}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...centeredColumn },
  content: { padding: spacing.lg },
  header: { gap: spacing.sm },
});
