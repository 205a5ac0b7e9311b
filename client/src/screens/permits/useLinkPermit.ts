import type { Permit } from "@trailmuster/contract/permits";
import type { Trip } from "@trailmuster/contract/trips";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { useWatchPermit } from "@/hooks/useWatchPermit";

const OFFER_DURATION_MS = 8000;

/** Returns a function that links `permit` to a trip and then offers to watch it. */
export function useLinkPermit(permit: Permit): (trip: Trip) => Promise<void> {
  const { submit, savePermit } = useSync();
  const { isWatched, watch } = useWatchPermit(permit);
  const showToast = useToast();
  return async trip => {
    savePermit(permit);
    const receipt = await submit({
      type: "permit.link",
      tripId: trip.id,
      permitId: permit.id,
      permitName: permit.name,
    });
    if (!receipt) return;
    const confirmation = `Linked to ${trip.name}.`;
    const offer = {
      message: `${confirmation} Want lottery alerts?`,
      action: { label: "Watch", onPress: watch },
      durationMs: OFFER_DURATION_MS,
    };
    showToast(isWatched ? { message: confirmation } : offer);
  };
}
