import { SECOND_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import { NetworkError } from "@/services/api/transport";
import type { SyncContext } from "./context";

const MAX_BACKOFF_MS = 30 * SECOND_MS;
/** The number of consecutive ApiErrors that indicates a defect. */
const REPORTED_API_ERROR_COUNT = 5;
/** A healthy server can repeat these. */
const EXPECTED_STATUSES = [401, 426, 429, 503];

/** Doubles from 1 s to 30 s. The jitter spreads out the devices that one outage disconnected. */
export function getBackoffMs(failureCount: number, random: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS) * (1 - random / 2);
}

/** Background work that never overlaps itself and is retried, with backoff, until it succeeds. */
export interface Task {
  /** Runs now, or once more after the run in progress. Resolves to whether that run succeeded. */
  run(): Promise<boolean>;
  /** Runs after `delayMs`, unless a run is already scheduled. */
  schedule(delayMs: number): void;
}

export function createTask(context: SyncContext, work: () => Promise<void>): Task {
  let currentRun: Promise<boolean> | undefined;
  let nextRun: Promise<boolean> | undefined;
  let cancelTimer: (() => void) | undefined;
  let failureCount = 0;
  let apiErrorCount = 0;

  function reportDefect(error: unknown): void {
    if (error instanceof NetworkError) return;
    if (error instanceof ApiError) {
      if (EXPECTED_STATUSES.includes(error.status)) return;
      apiErrorCount += 1;
      if (apiErrorCount !== REPORTED_API_ERROR_COUNT) return;
    }
    context.reportError(error);
  }

  async function attemptWork(): Promise<boolean> {
    cancelTimer?.();
    cancelTimer = undefined;
    if (context.signal.aborted) return false;
    try {
      await work();
      failureCount = 0;
      apiErrorCount = 0;
      return true;
    } catch (error) {
      reportDefect(error);
      failureCount += 1;
      const retryAfterSeconds = (error instanceof ApiError && error.retryAfterSeconds) || 0;
      scheduleTask(retryAfterSeconds * SECOND_MS + getBackoffMs(failureCount, context.getRandom()));
      return false;
    }
  }

  function runTask(): Promise<boolean> {
    nextRun ??= Promise.resolve(currentRun).then(() => {
      currentRun = nextRun;
      nextRun = undefined;
      return attemptWork();
    });
    return nextRun;
  }

  function scheduleTask(delayMs: number): void {
    cancelTimer ??= context.clock.setTimer(runTask, delayMs);
  }

  return { run: runTask, schedule: scheduleTask };
}
