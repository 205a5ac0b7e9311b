import plusIcon from "@iconify-icons/mdi/plus";
import { useNavigation } from "@react-navigation/native";
import { formatMoney } from "@trailmuster/contract/money";
import { memo, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { ActionBar } from "@/components/layout/ActionBar";
import { Section } from "@/components/layout/Section";
import { useListLayout } from "@/hooks/useListLayout";
import { useNow } from "@/hooks/useNow";
import { useShareFile } from "@/hooks/useShareFile";
import { useTripField } from "@/hooks/useTrips";
import { CostList } from "./CostList";
import { CostRow } from "./CostRow";
import { CostsEmptyState } from "./CostsEmptyState";
import { CostsSummary } from "./CostsSummary";
import { CostTableHeadings, CostTableRow } from "./CostTableRow";
import { type CostScope, listCostsNewestFirst } from "./costScope";
import { buildCostsCsv } from "./costsCsv";
import { useCostScope } from "./useCostScope";

export const CostsTab = memo(function CostsTab({ tripId }: { tripId: string }): ReactNode {
  const navigation = useNavigation();
  const shareFile = useShareFile();
  const nowMs = useNow();
  const [layout, measureLayout] = useListLayout();
  const scope = useCostScope(tripId);
  const expenses = useTripField(tripId, "expenses");
  const payments = useTripField(tripId, "payments");
  const pendingIds = useTripField(tripId, "pendingIds");
  const costs = useMemo(
    () => (expenses && payments ? listCostsNewestFirst({ expenses, payments }) : []),
    [expenses, payments],
  );
  if (!scope || !expenses) return null;

  function exportCosts({ trip, members }: CostScope): void {
    const text = buildCostsCsv(costs, members, trip.currency);
    shareFile({ name: `${trip.name} costs.csv`, mimeType: "text/csv", text });
  }

  const isTable = layout === "table";
  const Row = isTable ? CostTableRow : CostRow;
  const totalAmount = expenses.reduce((sum, { amount }) => sum + amount, 0);
  return (
    <View style={styles.tab} onLayout={measureLayout}>
      {costs.length === 0 ? (
        <CostsEmptyState scope={scope} />
      ) : (
        <CostList
          costs={costs}
          header={
            <>
              <CostsSummary scope={scope} />
              <Section
                title={`Expenses · ${formatMoney(totalAmount, scope.trip.currency)}`}
                action={{ label: "Export", onPress: () => exportCosts(scope) }}
              />
            </>
          }
          columnHeadings={isTable && <CostTableHeadings />}
          renderCost={cost => (
            <Row
              scope={scope}
              cost={cost}
              isPending={pendingIds?.has(cost.id) ?? false}
              nowMs={nowMs}
            />
          )}
        />
      )}
      <ActionBar>
        <Button
          icon={plusIcon}
          label="Add expense"
          onPress={() => navigation.navigate("ExpenseEditor", { tripId })}
        />
      </ActionBar>
    </View>
  );
});

const styles = StyleSheet.create({ tab: { flex: 1 } });
