import costsIcon from "@iconify-icons/mdi/receipt-text-outline";
import { useNavigation } from "@react-navigation/native";
import { describeBalance } from "@trailmuster/contract/costText";
import { getBalance } from "@trailmuster/contract/ledger";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { IconTile } from "@/components/images/IconTile";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { useActor } from "@/hooks/useTrips";
import { useLedger } from "./useLedger";

/** Overview's link to Costs. It takes no room while the user is settled up. */
export function OwnBalanceRow({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const actor = useActor(trip.id);
  const ledger = useLedger(trip.id);
  const amount = actor && getBalance(ledger, actor.memberId).amount;
  if (!amount) return null;
  return (
    <Card>
      <ListRow
        title={describeBalance("you", amount, trip.currency)}
        leading={<IconTile icon={costsIcon} />}
        onPress={() => navigation.navigate("Trip", { tripId: trip.id, screen: "Costs" })}
      />
    </Card>
  );
}
