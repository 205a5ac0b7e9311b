import { setTimeout as sleep } from "node:timers/promises";

// Too short to notice in a chat, and long enough for a busy server to collect dozens of items.
const BATCH_INTERVAL_MS = 10;
const BUSY_BATCH_SIZE = 16;

export interface BatchQueue<Item> {
  /** An item that is already waiting is not added again. */
  add(item: Item): void;
  /** Resolves once the items added so far are processed. */
  flush(): Promise<void>;
}

/**
 * Runs one batch at a time. An idle queue starts at once, and a busy one pauses between batches.
 * `processBatch` must not reject.
 */
export function createBatchQueue<Item>(
  processBatch: (items: Item[]) => Promise<void>,
): BatchQueue<Item> {
  const pendingItems = new Set<Item>();
  let lastBatch = Promise.resolve();

  async function runBatch(): Promise<void> {
    const items = [...pendingItems];
    pendingItems.clear();
    await processBatch(items);
    if (items.length >= BUSY_BATCH_SIZE) await sleep(BATCH_INTERVAL_MS);
  }

  return {
    add(item) {
      if (pendingItems.size === 0) lastBatch = lastBatch.then(runBatch);
      pendingItems.add(item);
    },
    flush: () => lastBatch,
  };
}
