import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import { runWithRetries } from "@trailmuster/contract/retry";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { runTransaction } from "../database/transaction";
import { PermitSourceError } from "../gateways/permitSource";
import { type CachedResource, refetchResource } from "./refetch";
import { findSourceEventTime, recordSourceEvent } from "./repository";
import { saveWindows } from "./windowRepository";

// The provider can publish a lottery at the moment it opens, so a day-old copy is too old.
const FEED_MAX_AGE_MS = 15 * MINUTE_MS;

export function getFeedResource({ db, clock, permitSource }: AppContext): CachedResource {
  return {
    key: "lotteryFeed",
    maxAgeMs: FEED_MAX_AGE_MS,
    findFetchedAt: () => findSourceEventTime(db, "feedFetched"),
    async refetch(signal) {
      const { items } = await permitSource.fetchLotteryFeed(signal);
      const fetchedAt = toInstant(clock.now());
      await runTransaction(db, async tx => {
        // First, because its row lock serializes the processes that save at the same time.
        await recordSourceEvent(tx, "feedFetched", fetchedAt);
        await saveWindows(tx, items, fetchedAt);
      });
    },
  };
}

function isRetryable(error: unknown): boolean {
  return error instanceof PermitSourceError && (error.status === undefined || error.status >= 500);
}

async function refetchFeedOnce(context: AppContext, signal: AbortSignal): Promise<void> {
  // AbortSignal.any holds its sources weakly, so an AbortSignal.timeout could be collected unfired.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    await refetchResource(
      context,
      getFeedResource(context),
      AbortSignal.any([signal, timeout.signal]),
    );
  } finally {
    clearTimeout(timer);
  }
}

/** For jobs. If every attempt fails or `signal` aborts, it rejects and no saved window changes. */
export function refetchLotteryFeedWithRetries(
  context: AppContext,
  signal: AbortSignal = new AbortController().signal,
): Promise<void> {
  return runWithRetries(() => refetchFeedOnce(context, signal), {
    isRetryable,
    sleep: durationMs => sleep(durationMs, undefined, { signal }),
  });
}
