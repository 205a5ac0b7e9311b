import { runWithRetries } from "@trailmuster/contract/retry";
import type { Clock } from "@/core/device";
import type { PermitRequestOptions } from "@/services/api/permits";
import { isClientError } from "@/services/api/transport";
import { sleep } from "@/services/device/clock";

interface FetchOptions<Data> {
  clock: Clock;
  signal: AbortSignal;
  onResponse(data: Data): void;
  onRetry(): void;
}

/**
 * Retries a `stale` response like a 5xx. The API client's own retries are off, so that stale
 * responses and failures share one limit of four attempts.
 */
export function fetchUntilFresh<Data extends { stale: boolean }>(
  fetchData: (options: PermitRequestOptions) => Promise<Data>,
  { clock, signal, onResponse, onRetry }: FetchOptions<Data>,
): Promise<Data> {
  async function fetchOnce(): Promise<Data> {
    const data = await fetchData({ signal, retry: false });
    onResponse(data);
    if (data.stale) throw new Error("The server responded with stale permit data");
    return data;
  }
  return runWithRetries(fetchOnce, {
    isRetryable: error => !signal.aborted && !isClientError(error),
    sleep: durationMs => sleep(clock, durationMs),
    onRetry,
  });
}
