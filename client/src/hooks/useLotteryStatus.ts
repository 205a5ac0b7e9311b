import { MINUTE_MS } from "@trailmuster/contract/durations";
import {
  getLotteryStatus,
  type LotteryStatus,
  type LotteryWindow,
} from "@trailmuster/contract/lottery";
import { useEffect, useState } from "react";
import { useNow } from "./useNow";

/** Returns the earliest time in `windows` after `nowMs`, or Infinity. */
function findNextBoundary(windows: readonly LotteryWindow[], nowMs: number): number {
  const boundaries = windows
    .flatMap(({ opensAt, closesAt, resultsAt }) => [opensAt, closesAt, resultsAt ?? closesAt])
    .map(instant => Date.parse(instant));
  return Math.min(...boundaries.filter(boundaryMs => boundaryMs > nowMs));
}

/** Updates each minute, and at the exact time that a window opens, closes or has results. */
export function useLotteryStatus(windows: readonly LotteryWindow[] | null): {
  status: LotteryStatus;
  nowMs: number;
} {
  const [lastBoundaryMs, setLastBoundaryMs] = useState(0);
  const nowMs = Math.max(useNow(), lastBoundaryMs);
  const nextBoundaryMs = findNextBoundary(windows ?? [], nowMs);
  const isBoundaryImminent = nextBoundaryMs - nowMs < MINUTE_MS;
  useEffect(() => {
    if (!isBoundaryImminent) return;
    const timer = setTimeout(() => setLastBoundaryMs(nextBoundaryMs), nextBoundaryMs - Date.now());
    return () => clearTimeout(timer);
  }, [isBoundaryImminent, nextBoundaryMs]);
  return { status: getLotteryStatus(windows, nowMs), nowMs };
}
