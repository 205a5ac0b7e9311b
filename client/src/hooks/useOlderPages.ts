import { useQuery } from "@tanstack/react-query";
import type { PagedKindName } from "@trailmuster/contract/kinds";
import { useSync, useSyncStatus } from "./useSync";
import { useTripField } from "./useTrips";

/** Loads page after page while `isNeeded`. It stops at the first page, offline or on a failure. */
export function useOlderPages(
  tripId: string,
  name: PagedKindName,
  isNeeded: boolean,
): { isLoading: boolean } {
  const sync = useSync();
  const { isOnline } = useSyncStatus();
  const hasOlder = useTripField(tripId, "hasOlder")?.[name] ?? false;
  const oldestId = useTripField(tripId, name)?.[0]?.id;
  const enabled = isNeeded && hasOlder && isOnline;
  const { isError } = useQuery({
    queryKey: ["olderPage", tripId, name, oldestId],
    queryFn: () => sync.loadOlderPage(tripId, name).then(() => null),
    enabled,
    staleTime: 0,
    gcTime: 0,
  });
  return { isLoading: enabled && !isError };
}
