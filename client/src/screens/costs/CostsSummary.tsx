import { useNavigation } from "@react-navigation/native";
import { getBalance } from "@trailmuster/contract/ledger";
import { formatCount } from "@trailmuster/contract/pluralize";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { BalanceCard } from "./BalanceCard";
import type { CostScope } from "./costScope";
import { DuplicatePayments } from "./DuplicatePayments";
import { TransferList } from "./TransferList";
import { useLedger } from "./useLedger";

const COLLAPSED_TRANSFER_COUNT = 3;

/** What the user owes or is owed, and to whom. */
export function CostsSummary({ scope }: { scope: CostScope }): ReactNode {
  const tripId = scope.trip.id;
  const { memberId } = scope.actor;
  const navigation = useNavigation();
  const ledger = useLedger(tripId);
  const [isExpanded, setIsExpanded] = useState(false);
  const balance = getBalance(ledger, memberId);

  // A guest who pays their own way has no app, so their host sees their transfers too.
  const ownIds = [
    memberId,
    ...scope.members.flatMap(({ id, hostId }) => (hostId === memberId ? id : [])),
  ];
  const transfers = ledger.transfers.filter(
    ({ fromId, toId }) => ownIds.includes(fromId) || ownIds.includes(toId),
  );
  const isCollapsed = !isExpanded && transfers.length > COLLAPSED_TRANSFER_COUNT + 1;
  const visibleTransfers = isCollapsed ? transfers.slice(0, COLLAPSED_TRANSFER_COUNT) : transfers;
  const openCount = ledger.transfers.length;
  const needsPayTo =
    balance.amount > 0 && scope.members.find(({ id }) => id === memberId)?.payTo === "";

  return (
    <>
      <BalanceCard
        scope={scope}
        balance={balance}
        onPress={() => navigation.navigate("Balance", { tripId, memberId })}
      />
      <DuplicatePayments scope={scope} />
      <Section
        title="Settle up"
        action={{
          label: "Everyone's balance",
          onPress: () => navigation.navigate("Balances", { tripId }),
        }}
      >
        {transfers.length > 0 ? (
          <TransferList scope={scope} transfers={visibleTransfers} />
        ) : (
          <Card>
            <ListRow
              title={openCount === 0 ? "Everyone is settled up" : "Nothing for you to pay"}
              subtitle={
                openCount === 0
                  ? undefined
                  : `${formatCount(openCount, "payment")} to go between the others`
              }
            />
          </Card>
        )}
        {isCollapsed && (
          <Button
            variant="outlined"
            compact
            label={`Show ${transfers.length - visibleTransfers.length} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {needsPayTo && (
          <Button
            variant="text"
            compact
            label="Say how to pay you"
            onPress={() => navigation.navigate("EditMember", { tripId, memberId })}
          />
        )}
      </Section>
    </>
  );
}
