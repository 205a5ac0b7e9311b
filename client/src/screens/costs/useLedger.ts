import type { Ledger } from "@trailmuster/contract/ledger";
import { useEngine } from "@/contexts/SessionContext";
import { useScreenAtomValue } from "@/hooks/useScreenAtomValue";

/** The ledger is empty until another hook has opened the trip. */
export function useLedger(tripId: string): Ledger {
  return useScreenAtomValue(useEngine().selectors.getLedger(tripId));
}
