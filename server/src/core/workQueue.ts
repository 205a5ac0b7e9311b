import { createBusyError } from "@trailmuster/contract/errors";
import PQueue from "p-queue";

export const MAX_WAITING_COUNT = 200;
// With one lock timeout added, it stays below the app's 10 s request timeout.
const MAX_WAIT_MS = 6000;

/** Makes work wait in this process, where it holds no database connection. */
export interface WorkQueues {
  /** Runs at most `concurrency` calls with the same `key` at once. Throws 503 if too many wait. */
  run<Result>(key: string, work: () => Promise<Result>, concurrency?: number): Promise<Result>;
}

export function createWorkQueues(): WorkQueues {
  const queuesByKey = new Map<string, PQueue>();

  function createQueue(key: string, concurrency: number): PQueue {
    const queue = new PQueue({ concurrency }).on("idle", () => queuesByKey.delete(key));
    queuesByKey.set(key, queue);
    return queue;
  }

  return {
    async run(key, work, concurrency = 1) {
      const queue = queuesByKey.get(key) ?? createQueue(key, concurrency);
      if (queue.size >= MAX_WAITING_COUNT) throw createBusyError();
      const deadlineMs = performance.now() + MAX_WAIT_MS;
      const runUnlessOverdue: typeof work = () =>
        performance.now() < deadlineMs ? work() : Promise.reject(createBusyError());
      return queue.add(runUnlessOverdue, { throwOnTimeout: true });
    },
  };
}
