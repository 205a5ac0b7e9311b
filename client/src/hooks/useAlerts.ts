import { useQuery } from "@tanstack/react-query";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import type { Inbox } from "@trailmuster/contract/inbox";
import { useCallback } from "react";
import { loadInbox, refreshInbox } from "@/sync/alerts/inbox";
import { useApi } from "./useApi";
import { useIsAppActive } from "./useIsAppActive";
import { useProfile } from "./useSession";
import { useSyncStatus, useUserStorage } from "./useSync";

export const INBOX_REFETCH_INTERVAL_MS = 2 * MINUTE_MS;

interface AlertList {
  /** The server's, else the saved copy. Undefined while there is neither. */
  inbox: Inbox | undefined;
  isLoading: boolean;
  /** Joins a request that is in progress. */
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
    queryFn: () => loadInbox(storage),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["alerts", userId, "fetched"],
    queryFn: ({ signal }) => refreshInbox(api, storage, signal),
    // Enabling a query refetches it, which covers reconnecting.
    enabled: isOnline,
    refetchInterval: isAppActive && INBOX_REFETCH_INTERVAL_MS,
    meta: { isAccountData: true },
  });
  const inbox = data ?? saved.data ?? undefined;
  return {
    inbox,
    isLoading: inbox === undefined && (saved.isLoading || isFetching),
    refetch: useCallback(() => refetch({ cancelRefetch: false }), [refetch]),
  };
}
