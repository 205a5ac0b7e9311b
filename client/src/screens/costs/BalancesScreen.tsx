import { useNavigation } from "@react-navigation/native";
import { describeBalance } from "@trailmuster/contract/costText";
import type { Balance } from "@trailmuster/contract/ledger";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { ActionBar } from "@/components/layout/ActionBar";
import { CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { ListRow } from "@/components/lists/ListRow";
import { joinDetails } from "@/core/joinDetails";
import { formatNameList } from "@/core/nameList";
import type { ScreenProps } from "@/core/routes";
import { describeMembership } from "./costRowText";
import { buildCostScope, type CostScope } from "./costScope";
import { MemberAvatar } from "./MemberAvatar";
import { TransferList } from "./TransferList";
import { useLedger } from "./useLedger";

const TITLE = "Everyone's balance";

function Balances({ scope }: { scope: CostScope }): ReactNode {
  const { trip, getName } = scope;
  const navigation = useNavigation();
  const { balances, transfers } = useLedger(trip.id);

  function renderBalance({ memberId, guestIds, amount }: Balance): ReactNode {
    const guestNames = formatNameList(guestIds.map(getName));
    return (
      <ListRow
        key={memberId}
        title={describeBalance(getName(memberId), amount, trip.currency)}
        subtitle={joinDetails([
          guestNames && `With ${guestNames}`,
          describeMembership(scope, memberId),
        ])}
        leading={<MemberAvatar scope={scope} memberId={memberId} />}
        onPress={() => navigation.navigate("Balance", { tripId: trip.id, memberId })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={trip.name} />
      <SyncBanner tripId={trip.id} />
      <ScrollContent>
        <CardList>
          {[...balances].sort((first, second) => second.amount - first.amount).map(renderBalance)}
        </CardList>
        {transfers.length > 0 && (
          <Section title="Settle up">
            <TransferList scope={scope} transfers={transfers} />
          </Section>
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label="Record a payment"
          onPress={() => navigation.navigate("PaymentEditor", { tripId: trip.id })}
        />
      </ActionBar>
    </Screen>
  );
}

export function BalancesScreen({ route }: ScreenProps<"Balances">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => <Balances scope={buildCostScope(view)} />}
    </TripGate>
  );
}
