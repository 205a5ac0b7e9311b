import { watchItemSchema } from "@trailmuster/contract/watch";
import * as z from "zod";
import { fetchWatchlist } from "@/services/api/watch";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { WATCHLIST_QUEUE_ID } from "../kinds/watchlist";
import type { OutboxStore } from "../outbox/outboxStore";
import { listAcceptedSubmissionIds } from "../outbox/submission";
import { writeCache } from "../storage/budget";
import { KEYS } from "../storage/format";
import { createTask } from "../task";
import type { PermitStore } from "./permitStore";

const storedWatchlistSchema = z.array(watchItemSchema);

export interface WatchlistSync {
  /** Reads the watchlist at launch, or after another browser tab has changed it. */
  load(): Promise<void>;
  refresh(): Promise<boolean>;
}

interface WatchlistParts {
  connection: Connection;
  outbox: OutboxStore;
  permits: PermitStore;
}

export function createWatchlistSync(context: SyncContext, parts: WatchlistParts): WatchlistSync {
  const { store, state, storage } = context;
  const { connection, outbox, permits } = parts;

  const refreshTask = createTask(context, async () => {
    const includedIds = listAcceptedSubmissionIds(store.get(state.outbox), WATCHLIST_QUEUE_ID);
    const fetched = await fetchWatchlist(connection.api);
    // The permit store has the full records. These copies are displayed if it was evicted.
    const items = fetched.map(({ permit, ...item }) => ({
      ...item,
      permit: { ...permit, description: "", photoUrls: permit.photoUrls.slice(0, 1) },
    }));
    store.set(state.watchlist, items);
    permits.save(fetched.map(item => item.permit));
    const isSaved = await writeCache(context, KEYS.watchlist, items);
    if (isSaved) await outbox.remove(submission => includedIds.includes(submission.id));
  });

  return {
    refresh: refreshTask.run,
    async load() {
      const items = await storage.read(KEYS.watchlist, storedWatchlistSchema);
      if (items) store.set(state.watchlist, items);
    },
  };
}
