import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { useNavigation } from "@react-navigation/native";
import { canChangeCost, describeCostPermission, getPartyId } from "@trailmuster/contract/costRules";
import { type Cost, type Expense, isEqualSplit, isExpense } from "@trailmuster/contract/costs";
import { describeSplitMode, formatPeopleCount, toSubject } from "@trailmuster/contract/costText";
import { computePartsById } from "@trailmuster/contract/expenseParts";
import { formatMoney } from "@trailmuster/contract/money";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { PendingMark } from "@/components/feedback/PendingMark";
import { ActionBar } from "@/components/layout/ActionBar";
import { CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import type { ScreenProps } from "@/core/routes";
import { useGoBack } from "@/hooks/useGoBack";
import { useNow } from "@/hooks/useNow";
import { useUndoableSubmit } from "@/hooks/useUndoableSubmit";
import type { TripView } from "@/sync/views";
import { AmountCard } from "./AmountCard";
import { CostHistory } from "./CostHistory";
import { buildRowText, describeMembership, formatShares } from "./costRowText";
import { buildCostScope, type CostScope } from "./costScope";
import { DeletedCostScreen } from "./DeletedCostScreen";
import { MemberAvatar } from "./MemberAvatar";

function PartsSection({ scope, expense }: { scope: CostScope; expense: Expense }): ReactNode {
  const { split } = expense;
  const navigation = useNavigation();
  const partsById = computePartsById(expense);
  const hasShares = split.mode === "shares" && !isEqualSplit(split);

  function openBalance(memberId: string): void {
    navigation.navigate("Balance", {
      tripId: expense.tripId,
      memberId: getPartyId(scope, memberId),
    });
  }

  return (
    <Section title={`Split ${describeSplitMode(split)} · ${formatPeopleCount(split)}`}>
      <CardList>
        {split.parts.map(({ memberId, value }) => (
          <ListRow
            key={memberId}
            title={toSubject(scope.getName(memberId))}
            subtitle={joinDetails([
              hasShares ? `${formatShares(value)} ${value > 1 ? "shares" : "share"}` : "",
              describeMembership(scope, memberId),
            ])}
            onPress={() => openBalance(memberId)}
            leading={<MemberAvatar scope={scope} memberId={memberId} />}
            value={
              <Text weight="medium">
                {formatMoney(partsById.get(memberId) ?? 0, scope.trip.currency)}
              </Text>
            }
          />
        ))}
      </CardList>
    </Section>
  );
}

function CostDetails({ view, costId }: { view: TripView; costId: string }): ReactNode {
  const tripId = view.trip.id;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const nowMs = useNow();
  const submitWithUndo = useUndoableSubmit();
  // The cost that the user deleted stays displayed while the screen slides away.
  const [deletedCost, setDeletedCost] = useState<Cost>();
  const cost = deletedCost ?? [...view.expenses, ...view.payments].find(({ id }) => id === costId);
  if (!cost) return <DeletedCostScreen tripId={tripId} />;

  const scope = buildCostScope(view);
  const text = buildRowText(scope, cost, nowMs);
  const canChange = canChangeCost(scope, cost);

  const openEditor = (): void => {
    if (isExpense(cost)) navigation.navigate("ExpenseEditor", { tripId, expenseId: costId });
    else navigation.navigate("PaymentEditor", { tripId, paymentId: costId });
  };

  const deleteCost = (): void => {
    setDeletedCost(cost);
    goBack();
    if (isExpense(cost))
      submitWithUndo(
        { type: "expense.delete", tripId, expenseId: costId },
        `Deleted ${cost.title}`,
      );
    else
      submitWithUndo(
        { type: "payment.delete", tripId, paymentId: costId },
        `Deleted the payment of ${text.amount}`,
      );
  };

  return (
    <Screen>
      <ScreenHeader title={isExpense(cost) ? "Expense" : "Payment"} subtitle={view.trip.name}>
        {canChange && <IconButton icon={deleteIcon} label="Delete" onPress={deleteCost} />}
      </ScreenHeader>
      <ScrollContent>
        <AmountCard
          overline={text.title}
          amountText={text.amount}
          caption={joinDetails([text.payerPhrase, text.date, isExpense(cost) ? "" : cost.note])}
        >
          {view.pendingIds.has(costId) && <PendingMark />}
        </AmountCard>
        {isExpense(cost) && <PartsSection scope={scope} expense={cost} />}
        <CostHistory scope={scope} cost={cost} activity={view.activity} />
        {!canChange && (
          <Text variant="small" color="quiet">
            {describeCostPermission(cost)}
          </Text>
        )}
      </ScrollContent>
      {canChange && (
        <ActionBar>
          <Button label="Edit" onPress={openEditor} />
        </ActionBar>
      )}
    </Screen>
  );
}

export function CostScreen({ route }: ScreenProps<"Cost">): ReactNode {
  const { tripId, costId } = route.params;
  return (
    <TripGate tripId={tripId} title="Costs">
      {view => <CostDetails view={view} costId={costId} />}
    </TripGate>
  );
}
