import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import { FEED_MAX_AGE_MS } from "@trailmuster/contract/lottery";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { runTransaction } from "../database/transaction";
import type { CachedResource } from "./refetch";
import { refetchWithRetries } from "./refreshJob";
import { findSourceEventTime, recordSourceEvent } from "./repository";
import { saveWindows } from "./windowRepository";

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

/** For jobs. If every attempt fails or `signal` aborts, it rejects and no saved window changes. */
export function refetchLotteryFeedWithRetries(
  context: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  return refetchWithRetries(context, getFeedResource(context), REQUEST_TIMEOUT_MS, signal);
}
