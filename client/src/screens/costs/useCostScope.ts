import { useMemo } from "react";
import { useActor, useTripField } from "@/hooks/useTrips";
import { buildCostScope, type CostScope } from "./costScope";

/** The result keeps its identity when costs change, so that memoized rows do not render again. */
export function useCostScope(tripId: string): CostScope | undefined {
  const trip = useTripField(tripId, "trip");
  const members = useTripField(tripId, "members");
  const actor = useActor(tripId);
  return useMemo(
    () => trip && members && actor && buildCostScope({ trip, members, actor }),
    [trip, members, actor],
  );
}
