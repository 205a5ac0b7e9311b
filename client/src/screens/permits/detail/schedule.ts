import { findDailyOpeningTimes } from "@trailmuster/contract/dailyLottery";
import type { LotteryWindow } from "@trailmuster/contract/lottery";

interface TimelineStep {
  label: string;
  time: string | null;
  progress: "passed" | "next" | "later";
}

export function buildTimelineSteps(
  { opensAt, closesAt, resultsAt }: LotteryWindow,
  nowMs: number,
): TimelineStep[] {
  const hasPassed = (time: string | null): boolean => time !== null && Date.parse(time) <= nowMs;
  const steps = [
    { label: hasPassed(opensAt) ? "Opened" : "Opens", time: opensAt },
    { label: hasPassed(closesAt) ? "Closed" : "Closes", time: closesAt },
    { label: "Results", time: resultsAt },
  ];
  const nextStep = steps.find(({ time }) => time !== null && !hasPassed(time));
  return steps.map(step => {
    if (hasPassed(step.time)) return { ...step, progress: "passed" };
    return { ...step, progress: step === nextStep ? "next" : "later" };
  });
}

/** Returns the first of the sorted `windows` that opens after `current` and is not a daily one. */
export function findFollowingWindow(
  windows: readonly LotteryWindow[],
  current: LotteryWindow,
): LotteryWindow | undefined {
  const dailyOpeningTimes = findDailyOpeningTimes(windows);
  return windows.find(
    ({ opensAt }) => opensAt > current.opensAt && !dailyOpeningTimes.has(Date.parse(opensAt)),
  );
}
