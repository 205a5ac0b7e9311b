import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS, SECOND_MS } from "@trailmuster/contract/durations";
import { runWithRetries } from "@trailmuster/contract/retry";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { BULK_MAIL_LEASE_MS, PermanentMailError } from "../gateways/mailer";
import { composeAlertMail } from "./alertMail";
import {
  claimDeliveries,
  completeDeliveries,
  type Delivery,
  rescheduleDelivery,
} from "./deliveryRepository";

// A batch is sent concurrently, and is the most that a crashed worker can send twice.
const BATCH_SIZE = 10;
// While one worker waits for a stalled send, the other continues with the queue.
const WORKER_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;

async function sendAlert(context: AppContext, delivery: Delivery): Promise<void> {
  const { pushGateway, mailer, settings, clock } = context;
  if (Date.parse(delivery.expiresAt) <= clock.now()) return;
  if (pushGateway && delivery.pushInstallationId !== null) {
    await pushGateway.send(delivery.userId, delivery.title, delivery.body, delivery.permitId);
  } else if (delivery.emailAlerts) {
    await mailer.send(composeAlertMail(settings.PUBLIC_URL, delivery));
  }
}

/** Returns true if the delivery is complete, and false after scheduling its retry. */
async function attemptDelivery(context: AppContext, delivery: Delivery): Promise<boolean> {
  try {
    await sendAlert(context, delivery);
    return true;
  } catch (error) {
    const { id, permitId, attemptCount } = delivery;
    context.logger.warn({ err: error, permitId, attemptCount }, "alert delivery failed");
    if (error instanceof PermanentMailError) return true;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    await rescheduleDelivery(context.db, id, toInstant(context.clock.now() + delayMs));
    return false;
  }
}

/** Returns the number of alerts attempted. */
async function deliverBatch(context: AppContext, dueBy: string): Promise<number> {
  // After a crash, the claimed alerts become due again when the lease ends.
  const leaseEndsAt = toInstant(context.clock.now() + BULK_MAIL_LEASE_MS);
  const deliveries = await claimDeliveries(context.db, { dueBy, leaseEndsAt, limit: BATCH_SIZE });
  if (deliveries.length === 0) return 0;
  const results = await Promise.all(deliveries.map(item => attemptDelivery(context, item)));
  const completedIds = deliveries.filter((_, index) => results[index]).map(item => item.id);
  // If this is not recorded, the batch is sent again when its lease ends.
  await runWithRetries(() => completeDeliveries(context.db, completedIds), {
    isRetryable: () => true,
    sleep,
  });
  return deliveries.length;
}

/** Attempts each alert that is due now, once. `signal` stops it after the batches in progress. */
export async function deliverDueAlerts(context: AppContext, signal?: AbortSignal): Promise<void> {
  const dueBy = toInstant(context.clock.now());
  async function runWorker(): Promise<void> {
    while (!signal?.aborted) {
      const attemptedCount = await deliverBatch(context, dueBy);
      if (attemptedCount < BATCH_SIZE) return;
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
}
