import { useIsFocused } from "@react-navigation/native";
import { type QueryKey, useQuery } from "@tanstack/react-query";
import type { ApiError } from "@trailmuster/contract/errors";
import { useState } from "react";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useSyncStatus } from "@/hooks/useSync";
import type { PermitRequestOptions } from "@/services/api/permits";
import { isClientError } from "@/services/api/transport";
import { systemClock } from "@/services/device/clock";
import { fetchUntilFresh } from "./fetchUntilFresh";

export interface PermitRequest {
  state: "offline" | "loading" | "retrying" | "failed" | "loaded";
  /** The server's 4xx response, if that is why the request failed. */
  refusal: ApiError | undefined;
  refetch(): Promise<unknown>;
}

interface PermitRequestDefinition<Data> {
  queryKey: QueryKey;
  enabled?: boolean;
  fetchData(options: PermitRequestOptions): Promise<Data>;
  /** Receives every response, stale ones included. */
  saveData(data: Data): void;
}

export function isFailing({ state }: PermitRequest): boolean {
  return state === "retrying" || state === "failed";
}

/** Requests permit data each time that the screen becomes visible with a connection. */
export function usePermitRequest<Data extends { stale: boolean }>({
  queryKey,
  enabled = true,
  fetchData,
  saveData,
}: PermitRequestDefinition<Data>): PermitRequest & { data: Data | undefined } {
  const { isOnline } = useSyncStatus();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isRetrying, setIsRetrying] = useState(false);
  const { data, error, isFetching, isPending, refetch } = useQuery({
    queryKey,
    enabled: enabled && isOnline && isFocused && isAppActive,
    queryFn({ client, signal }) {
      setIsRetrying(false);
      return fetchUntilFresh(fetchData, {
        clock: systemClock,
        signal,
        onRetry: () => setIsRetrying(true),
        onResponse(response) {
          saveData(response);
          client.setQueryData(queryKey, response);
        },
      });
    },
  });

  function getState(): PermitRequest["state"] {
    if (!isOnline) return "offline";
    if (isFetching && isRetrying) return "retrying";
    if (isFetching || isPending) return "loading";
    return error ? "failed" : "loaded";
  }

  const refusal = isClientError(error) ? error : undefined;
  return { data, state: getState(), refusal, refetch };
}
