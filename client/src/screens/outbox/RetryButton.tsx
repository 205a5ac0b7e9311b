import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { useSync } from "@/hooks/useSync";
import { useTrip } from "@/hooks/useTrips";
import { getDefinition, type TripChange } from "@/sync/changes";

interface RetryButtonProps {
  changeId: string;
  change: TripChange;
}

/** Replaces a refused change with what its definition's `buildRetry` offers. */
export function RetryButton({ changeId, change }: RetryButtonProps): ReactNode {
  const { submit, cancel } = useSync();
  const trip = useTrip(change.tripId);
  const retry = trip.status === "ready" && getDefinition(change).buildRetry?.(change, trip.view);
  if (!retry) return null;

  const submitRetry = async (): Promise<void> => {
    if (await submit(retry.change)) await cancel(changeId);
  };
  return <Button variant="text" compact label={retry.label} onPress={submitRetry} />;
}
