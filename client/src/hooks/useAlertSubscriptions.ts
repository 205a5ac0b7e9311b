import { useMemo } from "react";
import type { PermitSubscription } from "@/core/notificationPlan";
import { useSavedPermits, useWatchlist } from "./useSavedPermits";
import { useOwnEntries, useTripList } from "./useTrips";

/** Returns the permits that the user watches or has entered, or undefined while they load. */
export function useAlertSubscriptions(): PermitSubscription[] | undefined {
  const { items: watches, isLoading: isWatchlistLoading } = useWatchlist();
  const { isLoading: areTripsLoading } = useTripList();
  const ownEntries = useOwnEntries();
  const permits = useSavedPermits();
  const isLoading = isWatchlistLoading || areTripsLoading;
  return useMemo(() => {
    if (isLoading) return undefined;
    const permitIds = new Set([...watches, ...ownEntries].map(record => record.permitId));
    return [...permitIds].flatMap(permitId => {
      const watch = watches.find(item => item.permitId === permitId);
      const permit = watch?.permit ?? permits.get(permitId);
      const entries = ownEntries.filter(entry => entry.permitId === permitId);
      return permit ? { permit, watch, entries } : [];
    });
  }, [isLoading, watches, ownEntries, permits]);
}
