import { setImmediate } from "node:timers/promises";

/** Timers fire only in `advance`. `setSkew` moves the wall time, as a wrong device clock does. */
export function createManualClock(startMs = Date.now()) {
  const timers = new Set<{ dueMs: number; callback(): void }>();
  let elapsedMs = 0;
  let skewMs = 0;

  function findDueTimer(endMs: number) {
    return [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  return {
    now: () => startMs + Math.floor(elapsedMs) + skewMs,
    setTimer(callback: () => void, delayMs: number) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async waitForNextTask() {},
    setSkew(durationMs: number) {
      skewMs = durationMs;
    },
    /** Fires the due timers in order, and lets pending promises settle around each. */
    async advance(durationMs: number) {
      await setImmediate();
      const endMs = elapsedMs + durationMs;
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
        await setImmediate();
      }
      elapsedMs = endMs;
    },
  };
}
