import { formatDay } from "@trailmuster/contract/dates";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import type { LotteryStatus } from "@trailmuster/contract/lottery";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameYear } from "date-fns/isSameYear";
import { match } from "ts-pattern";

export function getLotteryLabel(status: LotteryStatus, nowMs: number): string {
  return match(status)
    .with({ kind: "open" }, () => "Open now")
    .with({ kind: "upcoming" }, ({ window }) => `Opens ${formatDay(window.opensAt, nowMs)}`)
    .with({ kind: "closed" }, () => "Closed")
    .with({ kind: "none" }, () => "No lottery info")
    .with({ kind: "unknown" }, () => "Dates not checked")
    .exhaustive();
}

/** "closes in 24 days". It rounds down, so that it never promises more time than is left. */
export function formatTimeLeft(closesAt: string, nowMs: number): string {
  const closesAtMs = Date.parse(closesAt);
  if (closesAtMs - nowMs < MINUTE_MS) return "closes in under a minute";
  return `closes in ${formatDistanceStrict(closesAtMs, nowMs, { roundingMethod: "floor" })}`;
}

/** "Mar 1, 11:59 PM PST". One formatter gives the date, time and zone, so they always agree. */
export function formatZonedTime(instant: string, nowMs: number): string {
  const epochMs = Date.parse(instant);
  return new Intl.DateTimeFormat("en-US", {
    year: isSameYear(epochMs, nowMs) ? undefined : "numeric",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
  }).format(epochMs);
}
