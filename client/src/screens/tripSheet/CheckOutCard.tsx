import { buildBlankSafety } from "@trailmuster/contract/safetyRules";
import type { PropsWithChildren, ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { HighlightCard } from "@/components/layout/HighlightCard";
import { Text } from "@/components/text/Text";
import { useCheckOut } from "@/hooks/useCheckOut";
import { useTripField } from "@/hooks/useTrips";
import { getCheckOutHighlight } from "./checkOutHighlight";

/** Offers "We're out", and says whether the server has it. `children` follow its button. */
export function CheckOutCard({
  tripId,
  details,
  children,
}: PropsWithChildren<{ tripId: string; details?: readonly string[] }>): ReactNode {
  const { state, isOut, checkOut, withdraw } = useCheckOut(tripId);
  const safety = useTripField(tripId, "safety")?.[0] ?? buildBlankSafety(tripId);
  const { message, ...highlight } = getCheckOutHighlight(state, safety);
  return (
    <HighlightCard {...highlight} details={details}>
      <Text variant="small" aria-live="polite">
        {message}
      </Text>
      <Button
        variant={isOut ? "outlined" : "primary"}
        label={isOut ? "Take it back" : "We're out"}
        onPress={isOut ? withdraw : checkOut}
      />
      {children}
    </HighlightCard>
  );
}
