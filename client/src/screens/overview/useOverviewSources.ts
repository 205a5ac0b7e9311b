import { useEngine } from "@/contexts/SessionContext";
import { useCheckOut } from "@/hooks/useCheckOut";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useScreenAtomValue } from "@/hooks/useScreenAtomValue";
import { useTripFields } from "@/hooks/useTrips";
import { OVERVIEW_FIELDS, type OverviewSources } from "./overviewSources";

/** Loads this trip and no other. Returns undefined until it is ready. */
export function useOverviewSources(tripId: string): OverviewSources | undefined {
  const fields = useTripFields(tripId, OVERVIEW_FIELDS);
  const savedPermits = useSavedPermits();
  const ledger = useScreenAtomValue(useEngine().selectors.getLedger(tripId));
  const checkOut = useCheckOut(tripId).state;
  return fields && { ...fields, savedPermits, ledger, checkOut };
}
