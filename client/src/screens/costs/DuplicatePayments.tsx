import { findDuplicatePayment } from "@trailmuster/contract/costRules";
import { formatDay } from "@trailmuster/contract/dates";
import { formatMoney } from "@trailmuster/contract/money";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { HighlightCard } from "@/components/layout/HighlightCard";
import { Text } from "@/components/text/Text";
import { useNow } from "@/hooks/useNow";
import { useOutbox, useSync } from "@/hooks/useSync";
import { useTripField } from "@/hooks/useTrips";
import { RetryButton } from "../outbox/RetryButton";
import type { CostScope } from "./costScope";

/** Asks about each payment that was refused because someone else had recorded one like it. */
export function DuplicatePayments({ scope }: { scope: CostScope }): ReactNode {
  const { trip, actor, getName } = scope;
  const { cancel } = useSync();
  const nowMs = useNow();
  const payments = useTripField(trip.id, "payments") ?? [];

  return useOutbox().refused.map(({ id, change }) => {
    if (change.type !== "payment.add" || change.tripId !== trip.id) return null;
    const duplicate = findDuplicatePayment(
      { ...scope, payments },
      { ...change.payment, createdBy: actor.memberId },
    );
    if (!duplicate) return null;
    const { createdBy, fromId, toId, amount, date } = duplicate;
    return (
      <HighlightCard
        key={id}
        tint="amber"
        overline="Counted once"
        title="Is this the same payment?"
      >
        <Text variant="small">
          {`${getName(createdBy)} had already recorded that ${getName(fromId)} paid ${getName(toId)} ${formatMoney(amount, trip.currency)} on ${formatDay(date, nowMs)}.`}
        </Text>
        <Button compact label="Yes, count it once" onPress={() => cancel(id)} />
        <RetryButton changeId={id} change={change} />
      </HighlightCard>
    );
  });
}
