import { useQuery } from "@tanstack/react-query";
import type { Alert } from "@trailmuster/contract/alerts";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { fetchAlerts } from "@/services/api/alerts";
import { storedAlerts } from "@/sync/alerts/alertStorage";
import { useApi } from "./useApi";
import { useIsAppActive } from "./useIsAppActive";
import { useProfile } from "./useSession";
import { useSyncStatus, useUserStorage } from "./useSync";

const REFETCH_INTERVAL_MS = 2 * MINUTE_MS;

interface AlertList {
  /** Newest first: the server's list, else the saved copy. Undefined while there is neither. */
  alerts: Alert[] | undefined;
  isLoading: boolean;
  refetch(): Promise<unknown>;
}

export function useAlerts(): AlertList {
  const api = useApi();
  const { id: userId } = useProfile();
  const storage = useUserStorage();
  const { isOnline } = useSyncStatus();
  const isAppActive = useIsAppActive();
  const saved = useQuery({
    queryKey: ["alerts", userId, "saved"],
    queryFn: () => storedAlerts.load(storage),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const fetched = useQuery({
    queryKey: ["alerts", userId, "fetched"],
    async queryFn({ signal }) {
      const alerts = await fetchAlerts(api, signal);
      await storedAlerts.save(storage, alerts);
      return alerts;
    },
    // Enabling a query refetches it, which covers reconnecting and returning to the foreground.
    enabled: isOnline && isAppActive,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isAccountData: true },
  });
  const alerts = fetched.data ?? saved.data ?? undefined;
  return {
    alerts,
    isLoading: alerts === undefined && (saved.isLoading || fetched.isFetching),
    refetch: fetched.refetch,
  };
}
