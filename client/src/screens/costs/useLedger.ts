import type { Ledger } from "@trailmuster/contract/ledger";
import { useAtomValue } from "jotai";
import { useEngine } from "@/contexts/SessionContext";

/** The ledger is empty until another hook has opened the trip. */
export function useLedger(tripId: string): Ledger {
  return useAtomValue(useEngine().selectors.getLedger(tripId));
}
