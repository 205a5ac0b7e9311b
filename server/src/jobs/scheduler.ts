import { once } from "node:events";
import { type RunnerOptions, run, Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "pino";
import { checkLotteries } from "../alerts/job";
import type { AppContext } from "../core/context";
import { deleteExpiredRows } from "./cleanup";

// Times are UTC. `fill` makes up for a tick that was missed, and `jobKey` merges waiting runs.
const CRONTAB = `
0 * * * * checkLotteries ?fill=1h&max=5&jobKey=checkLotteries
30 9 * * * deleteExpiredRows ?fill=1d&max=5&jobKey=deleteExpiredRows
`;

const LOG_LEVELS = { error: "error", warning: "warn", info: "info", debug: "debug" } as const;

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}

/** A failed job's message is stored and logged unredacted, and a query error quotes its values. */
async function runTask(logger: Logger, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } catch (error) {
    logger.error({ err: error }, "job failed");
    throw new Error('see the preceding "job failed" log entry');
  }
}

function buildRunnerOptions(context: AppContext, signal: AbortSignal): RunnerOptions {
  return {
    pgPool: context.db.$client,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: {
      checkLotteries: () => runTask(context.logger, () => checkLotteries(context, signal)),
      deleteExpiredRows: () => runTask(context.logger, () => deleteExpiredRows(context)),
    },
    // Without batching, a database outage at the end of a job is an unhandled rejection, which
    // ends the process. With it, only the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/**
 * Runs the hourly job now, then each crontab tick in exactly one of the server processes.
 * Returns when `signal` aborts, or when the runner stops after losing the database.
 */
export async function runScheduler(context: AppContext, signal: AbortSignal): Promise<void> {
  const runner = await run(buildRunnerOptions(context, signal));
  let isRunning = true;
  runner.events.once("stop", () => {
    isRunning = false;
  });
  try {
    await runner.addJob("checkLotteries", {}, { jobKey: "checkLotteries", maxAttempts: 5 });
    if (!signal.aborted) await Promise.race([runner.promise, once(signal, "abort")]);
  } finally {
    if (isRunning) await runner.stop();
  }
}
