import { useNavigation } from "@react-navigation/native";
import type { Cost } from "@trailmuster/contract/costs";
import { getCostTitle, listTotalTexts } from "@trailmuster/contract/costText";
import { formatDay } from "@trailmuster/contract/dates";
import {
  computeBalance,
  filterPartyCosts,
  getBalance,
  sumCosts,
} from "@trailmuster/contract/ledger";
import { formatSignedMoney } from "@trailmuster/contract/money";
import { type ReactNode, useMemo } from "react";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import type { ScreenProps } from "@/core/routes";
import { useNow } from "@/hooks/useNow";
import type { TripView } from "@/sync/views";
import { BalanceCard } from "./BalanceCard";
import { CostList } from "./CostList";
import { buildCostScope, listCostsNewestFirst } from "./costScope";
import { useLedger } from "./useLedger";

const TITLE = "Balance";

function BalanceLines({ view, memberId }: { view: TripView; memberId: string }): ReactNode {
  const { trip, expenses, payments } = view;
  const navigation = useNavigation();
  const nowMs = useNow();
  const scope = buildCostScope(view);
  const balance = getBalance(useLedger(trip.id), memberId);
  const costs = useMemo(
    () => filterPartyCosts(listCostsNewestFirst({ expenses, payments }), balance),
    [expenses, payments, balance],
  );

  function renderLine(cost: Cost): ReactNode {
    const line = computeBalance(sumCosts([cost]), balance);
    return (
      <ListRow
        title={getCostTitle(cost, scope.getName)}
        subtitle={joinDetails([
          formatDay(cost.date, nowMs),
          ...listTotalTexts(line, trip.currency),
        ])}
        value={
          <Text weight="semibold" color={line.amount > 0 ? "success" : "text"}>
            {formatSignedMoney(line.amount, trip.currency)}
          </Text>
        }
        onPress={() => navigation.navigate("Cost", { tripId: trip.id, costId: cost.id })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={scope.names.get(memberId) ?? TITLE} subtitle={trip.name} />
      <CostList
        costs={costs}
        header={
          <>
            <BalanceCard scope={scope} balance={balance} />
            <Section title={costs.length > 0 ? "How it adds up" : "No costs yet"} />
          </>
        }
        renderCost={renderLine}
      />
    </Screen>
  );
}

export function BalanceScreen({ route }: ScreenProps<"Balance">): ReactNode {
  const { tripId, memberId } = route.params;
  return (
    <TripGate tripId={tripId} title={TITLE}>
      {view => <BalanceLines view={view} memberId={memberId} />}
    </TripGate>
  );
}
