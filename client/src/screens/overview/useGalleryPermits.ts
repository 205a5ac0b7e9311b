import { listHeldPermits } from "@trailmuster/contract/heldPermits";
import { useTripPermits } from "@/hooks/useTripPermits";
import type { SavedPermit } from "@/sync/permits/savedPermits";
import { useLotterySources } from "../lotteryEntries/useLotterySources";

/** Returns the permit that the trip goes on once one is chosen or held, and until then all of them. */
export function useGalleryPermits(tripId: string): SavedPermit[] {
  const permits = useTripPermits(tripId);
  const sources = useLotterySources(tripId);
  const permitId =
    sources && (sources.trip.chosenPermitId ?? listHeldPermits(sources)[0]?.permitId);
  const tripPermit = permits.find(permit => permit.id === permitId);
  return tripPermit ? [tripPermit] : permits;
}
