import { useCheckOut } from "@/hooks/useCheckOut";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useTripFields } from "@/hooks/useTrips";
import { useLedger } from "@/screens/costs/useLedger";
import { OVERVIEW_FIELDS, type OverviewSources } from "./overviewSources";

/** Loads this trip and no other. Returns undefined until it is ready. */
export function useOverviewSources(tripId: string): OverviewSources | undefined {
  const fields = useTripFields(tripId, OVERVIEW_FIELDS);
  const savedPermits = useSavedPermits();
  const ledger = useLedger(tripId);
  const checkOut = useCheckOut(tripId).state;
  return fields && { ...fields, savedPermits, ledger, checkOut };
}
