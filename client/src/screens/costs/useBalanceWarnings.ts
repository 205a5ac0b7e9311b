// Each hook returns a paragraph to append to a confirmation, or "" if no open balance is concerned.
import { describeBalance } from "@trailmuster/contract/costText";
import { getBalance } from "@trailmuster/contract/ledger";
import { formatMoney } from "@trailmuster/contract/money";
import { useTripField } from "@/hooks/useTrips";
import { useCostScope } from "./useCostScope";
import { useLedger } from "./useLedger";

export function useMemberBalanceWarning(
  tripId: string,
  departingMemberId: string | undefined,
): string {
  const scope = useCostScope(tripId);
  const ledger = useLedger(tripId);
  if (!scope || !departingMemberId) return "";
  const { amount } = getBalance(ledger, departingMemberId);
  if (amount === 0) return "";
  const balanceText = describeBalance(
    scope.getName(departingMemberId),
    amount,
    scope.trip.currency,
  );
  return `\n\n${balanceText}. That stays in the trip's costs, and everyone it concerns gets a statement.`;
}

export function useCrewBalanceWarning(tripId: string): string {
  const trip = useTripField(tripId, "trip");
  const owedAmount = useLedger(tripId).transfers.reduce((sum, { amount }) => sum + amount, 0);
  if (!trip || owedAmount === 0) return "";
  return `\n\nThe crew hasn't settled up: ${formatMoney(owedAmount, trip.currency)} is still owed. The costs are deleted too, and everyone with a balance gets their statement.`;
}
