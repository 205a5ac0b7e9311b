import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@trailmuster/contract/durations";
import { runWithRetries } from "@trailmuster/contract/retry";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { BULK_MAIL_LEASE_MS, PermanentMailError } from "../gateways/mailer";

// A batch is sent concurrently, and is the most that a crashed worker can send twice.
const BATCH_SIZE = 10;
// While one worker waits for a stalled send, the other continues with the queue.
const WORKER_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;

export interface ClaimOptions {
  dueBy: string;
  /** Until this time no other process claims the same rows. */
  leaseEndsAt: string;
  limit: number;
}

interface QueuedRow {
  id: string;
  kind: string;
  /** Includes the attempt that the claim began. */
  attemptCount: number;
  expiresAt: string;
}

type Sender<Row> = (row: Row) => Promise<void>;

/** A table whose rows are each delivered to one user. */
export interface DeliveryQueue<Row extends QueuedRow> {
  maxRetryDelayMs: number;
  claim(executor: Executor, options: ClaimOptions): Promise<Row[]>;
  reschedule(executor: Executor, id: string, nextAttemptAt: string): Promise<void>;
  complete(executor: Executor, ids: string[]): Promise<void>;
  /** Called once for each `batch`, so that its rows can share reads. */
  createSender(context: AppContext, batch: readonly Row[]): Sender<Row>;
}

/** Returns the number of rows attempted. */
async function deliverBatch<Row extends QueuedRow>(
  context: AppContext,
  queue: DeliveryQueue<Row>,
  dueBy: string,
): Promise<number> {
  const { db, clock, logger } = context;
  // After a crash, the claimed rows become due again when the lease ends.
  const leaseEndsAt = toInstant(clock.now() + BULK_MAIL_LEASE_MS);
  const batch = await queue.claim(db, { dueBy, leaseEndsAt, limit: BATCH_SIZE });
  if (batch.length === 0) return 0;
  const sendRow = queue.createSender(context, batch);

  /** Returns true if the delivery is complete, and false after scheduling its retry. */
  async function attemptDelivery(row: Row): Promise<boolean> {
    const { id, kind, attemptCount, expiresAt } = row;
    try {
      if (clock.now() < Date.parse(expiresAt)) await sendRow(row);
      return true;
    } catch (error) {
      logger.warn({ err: error, kind, attemptCount }, "delivery failed");
      if (error instanceof PermanentMailError) return true;
      const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
      const delayMs = Math.min(backoffMs, queue.maxRetryDelayMs);
      await queue.reschedule(db, id, toInstant(clock.now() + delayMs));
      return false;
    }
  }

  const results = await Promise.all(batch.map(attemptDelivery));
  const completedIds = batch.filter((_, index) => results[index]).map(row => row.id);
  // If this is not recorded, the batch is sent again when its lease ends.
  await runWithRetries(() => queue.complete(db, completedIds), { isRetryable: () => true, sleep });
  return batch.length;
}

/** Attempts each row that is due now, once. `signal` stops it after the batches in progress. */
export async function drainQueue<Row extends QueuedRow>(
  context: AppContext,
  queue: DeliveryQueue<Row>,
  signal?: AbortSignal,
): Promise<void> {
  const dueBy = toInstant(context.clock.now());
  async function runWorker(): Promise<void> {
    while (!signal?.aborted) {
      const attemptedCount = await deliverBatch(context, queue, dueBy);
      if (attemptedCount < BATCH_SIZE) return;
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
}
