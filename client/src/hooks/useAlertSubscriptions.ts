import { useMemo } from "react";
import type { PermitSubscription } from "@/core/notificationPlan";
import { listPermitSubscriptions } from "@/core/permitSubscriptions";
import { useSavedPermits, useWatchlist } from "./useSavedPermits";
import { useOwnEntries, useTripList } from "./useTrips";

/** Returns the permits that the user watches or has entered, or undefined while they load. */
export function useAlertSubscriptions(): PermitSubscription[] | undefined {
  const { items: watches, isLoading: isWatchlistLoading } = useWatchlist();
  const { isLoading: areTripsLoading } = useTripList();
  const ownEntries = useOwnEntries();
  const permits = useSavedPermits();
  const isLoading = isWatchlistLoading || areTripsLoading;
  return useMemo(
    () => (isLoading ? undefined : listPermitSubscriptions(watches, ownEntries, permits)),
    [isLoading, watches, ownEntries, permits],
  );
}
