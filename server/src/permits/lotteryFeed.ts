import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import { runWithRetries } from "@trailmuster/contract/retry";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { runTransaction } from "../database/transaction";
import { type CachedResource, refetchResource } from "./refetch";
import { findSourceEventTime, recordSourceEvent } from "./repository";
import { PermitSourceError } from "./source";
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

/** For jobs. If every attempt fails, it rejects and the saved windows are unchanged. */
export function refetchLotteryFeedWithRetries(context: AppContext): Promise<void> {
  const feed = getFeedResource(context);
  return runWithRetries(
    () => refetchResource(context, feed, AbortSignal.timeout(REQUEST_TIMEOUT_MS)),
    { isRetryable, sleep },
  );
}
