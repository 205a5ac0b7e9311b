import { RETRY_DELAYS_MS } from "./http";

interface RetryOptions {
  isRetryable(error: unknown): boolean;
  /** Rejecting, as on an aborted signal, ends the retries. */
  sleep(durationMs: number): Promise<unknown>;
  /** Called after each failed attempt that will be repeated. */
  onRetry?(error: unknown): void;
}

/** Runs `attempt` up to four times, 1, 2 and 4 s apart, and rethrows its last error. */
export async function runWithRetries<Result>(
  attempt: () => Promise<Result>,
  { isRetryable, sleep, onRetry }: RetryOptions,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await attempt();
    } catch (error) {
      if (!isRetryable(error)) throw error;
      onRetry?.(error);
    }
    await sleep(delayMs);
  }
  return attempt();
}
