import { describeBalance } from "@trailmuster/contract/costText";
import { getBalance } from "@trailmuster/contract/ledger";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { Text } from "@/components/text/Text";
import { useActor } from "@/hooks/useTrips";
import { useLedger } from "@/screens/costs/useLedger";

/** Loads the trip, and says what the user owes or is owed unless they are settled up. */
export function OpenBalance({ trip }: { trip: Trip }): ReactNode {
  const actor = useActor(trip.id);
  const ledger = useLedger(trip.id);
  const amount = actor ? getBalance(ledger, actor.memberId).amount : 0;
  if (amount === 0) return null;
  return (
    <Text variant="caption" weight="semibold" color={amount > 0 ? "success" : "warning"}>
      {describeBalance("you", amount, trip.currency)}
    </Text>
  );
}
