import type { Clock } from "@/core/device";

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  waitForNextTask: () => new Promise(resolve => setTimeout(resolve, 0)),
};

export function sleep(clock: Clock, durationMs: number): Promise<void> {
  return new Promise(resolve => clock.setTimer(resolve, durationMs));
}
