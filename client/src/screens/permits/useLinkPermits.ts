import type { Permit } from "@trailmuster/contract/permits";
import { useSync } from "@/hooks/useSync";

/** Returns a function that links `permits` to a trip, and resolves to whether all were stored. */
export function useLinkPermits(): (tripId: string, permits: readonly Permit[]) => Promise<boolean> {
  const { submit, savePermit } = useSync();
  return async (tripId, permits) => {
    const receipts = await Promise.all(
      permits.map(permit => {
        savePermit(permit);
        return submit({
          type: "permit.link",
          tripId,
          permitId: permit.id,
          permitName: permit.name,
        });
      }),
    );
    return receipts.every(Boolean);
  };
}
