import { sortChosenFirst } from "@trailmuster/contract/tripPermits";
import { useMemo } from "react";
import type { SavedPermit } from "@/sync/permits/savedPermits";
import { useSavedPermits } from "./useSavedPermits";
import { useTripField } from "./useTrips";

/** Returns the trip's linked permits that this device has saved, the chosen one first. */
export function useTripPermits(tripId: string): SavedPermit[] {
  const links = useTripField(tripId, "permits");
  const chosenPermitId = useTripField(tripId, "trip")?.chosenPermitId ?? null;
  const savedPermits = useSavedPermits();
  return useMemo(
    () =>
      sortChosenFirst(links ?? [], chosenPermitId).flatMap(
        link => savedPermits.get(link.permitId) ?? [],
      ),
    [links, chosenPermitId, savedPermits],
  );
}
