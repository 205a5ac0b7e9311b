// What the hourly job fetches. It allows the provider more time than a user's request can.
import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import { runWithRetries } from "@trailmuster/contract/retry";
import type { AppContext } from "../core/context";
import { PermitSourceError } from "../gateways/permitSource";
import { type CachedResource, isWithin, refetchResource } from "./refetch";
import { getCatalogueResource, getFeedResource } from "./resources";

// The catalogue is several pages of some megabytes each.
const CATALOGUE_TIMEOUT_MS = MINUTE_MS;
// Two runs of the job, so that a search rarely finds the catalogue expired.
const CATALOGUE_LEAD_MS = 2 * HOUR_MS;

function isRetryable(error: unknown): boolean {
  return error instanceof PermitSourceError && (error.status === undefined || error.status >= 500);
}

/** If every attempt fails or `signal` aborts, it rejects and the saved copy does not change. */
function refetchWithRetries(
  context: AppContext,
  resource: CachedResource,
  timeoutMs: number,
  signal: AbortSignal = new AbortController().signal,
): Promise<void> {
  async function refetchOnce(): Promise<void> {
    // AbortSignal.any holds its sources weakly, so an AbortSignal.timeout could be collected unfired.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      await refetchResource(context, resource, AbortSignal.any([signal, timeout.signal]));
    } finally {
      clearTimeout(timer);
    }
  }
  return runWithRetries(refetchOnce, {
    isRetryable,
    sleep: durationMs => sleep(durationMs, undefined, { signal }),
  });
}

export function refetchLotteryFeedWithRetries(
  context: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  return refetchWithRetries(context, getFeedResource(context), REQUEST_TIMEOUT_MS, signal);
}

/** Refetches the catalogue if it is missing or about to expire. */
export async function refreshCatalogue(context: AppContext, signal?: AbortSignal): Promise<void> {
  const catalogue = getCatalogueResource(context);
  const maxAgeMs = catalogue.maxAgeMs - CATALOGUE_LEAD_MS;
  if (isWithin(await catalogue.findFetchedAt(), maxAgeMs, context.clock.now())) return;
  await refetchWithRetries(context, catalogue, CATALOGUE_TIMEOUT_MS, signal);
}
