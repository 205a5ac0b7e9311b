import { useNavigation } from "@react-navigation/native";
import { CURRENCY_NAMES } from "@trailmuster/contract/currencies";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { ChoiceDialog } from "@/components/dialogs/ChoiceDialog";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useSync } from "@/hooks/useSync";
import type { CostScope } from "./costScope";

const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: `${name} (${code})`,
}));

export function CostsEmptyState({ scope: { trip, actor } }: { scope: CostScope }): ReactNode {
  const navigation = useNavigation();
  const { submit } = useSync();
  const refreshControl = useRefreshControl();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const isOrganizer = actor.role === "organizer";
  return (
    <ScrollContent refreshControl={refreshControl}>
      <EmptyState
        title="No costs yet"
        message={`Add what you paid, and see who owes whom. Costs are in ${trip.currency}, which ${isOrganizer ? "you" : "the organizer"} can change until the first one.`}
        landscape="canyon"
      >
        <Button
          variant="outlined"
          label="Record a deposit"
          onPress={() => navigation.navigate("PaymentEditor", { tripId: trip.id })}
        />
        {isOrganizer && (
          <Button
            variant="text"
            label="Change currency"
            onPress={() => setIsChoosingCurrency(true)}
          />
        )}
      </EmptyState>
      {isChoosingCurrency && (
        <ChoiceDialog
          title="Currency"
          options={CURRENCY_OPTIONS}
          value={trip.currency}
          onSelect={currency => submit({ type: "currency.set", tripId: trip.id, currency })}
          onDismiss={() => setIsChoosingCurrency(false)}
        />
      )}
    </ScrollContent>
  );
}
