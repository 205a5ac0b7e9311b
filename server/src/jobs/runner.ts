import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@trailmuster/contract/durations";
import { deliverDueAlerts } from "../alerts/delivery";
import type { AppContext } from "../core/context";
import { queueDueNews } from "../news/check";
import { deliverDueNotices } from "../news/delivery";
import { runScheduler } from "./scheduler";

const REPEAT_DELAY_MS = 2 * SECOND_MS;

async function repeatUntilAborted(
  context: AppContext,
  signal: AbortSignal,
  work: (context: AppContext, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await work(context, signal);
    } catch (error) {
      context.logger.error({ err: error }, `${work.name} failed`);
    }
    // It rejects only on abort, which the loop condition handles.
    await sleep(REPEAT_DELAY_MS, undefined, { signal }).catch(() => {});
  }
}

/** Starts the background work, which resumes by itself after a database outage. */
export async function startJobs(context: AppContext): Promise<{ stop(): Promise<void> }> {
  const controller = new AbortController();
  const loops = [runScheduler, deliverDueAlerts, queueDueNews, deliverDueNotices].map(work =>
    repeatUntilAborted(context, controller.signal, work),
  );
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
