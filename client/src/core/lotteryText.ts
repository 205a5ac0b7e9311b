import { formatAge, formatDateRange, formatDay, getLocalDate } from "@trailmuster/contract/dates";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { getWindowStage } from "@trailmuster/contract/entryWindows";
import {
  FEED_MAX_AGE_MS,
  type LotteryStatus,
  type LotteryWindow,
} from "@trailmuster/contract/lottery";
import type { WatchItem } from "@trailmuster/contract/watch";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameYear } from "date-fns/isSameYear";
import { match } from "ts-pattern";

/** The server checks hourly and a device soon after, so older dates mean that a check failed. */
export const OVERDUE_AGE_MS = 90 * MINUTE_MS;

export function getLotteryLabel(status: LotteryStatus, nowMs: number): string {
  return match(status)
    .with({ kind: "open" }, () => "Open now")
    .with({ kind: "upcoming" }, ({ window }) => `Opens ${formatDay(window.opensAt, nowMs)}`)
    .with({ kind: "closed" }, () => "Closed")
    .with({ kind: "none" }, () => "No lottery info")
    .with({ kind: "unknown" }, () => "Dates not checked")
    .exhaustive();
}

/** "24 days". It rounds down, so that it never promises more time than is left. */
export function formatTimeUntil(instant: string, nowMs: number): string {
  const epochMs = Date.parse(instant);
  if (epochMs - nowMs < MINUTE_MS) return "under a minute";
  return formatDistanceStrict(epochMs, nowMs, { roundingMethod: "floor" });
}

export function formatTimeLeft(closesAt: string, nowMs: number): string {
  return `closes in ${formatTimeUntil(closesAt, nowMs)}`;
}

/** "Updated 3 hours ago", or null while `status` is recent enough to stand alone. */
export function describeScheduleAge(
  status: LotteryStatus,
  fetchedAt: string | null,
  nowMs: number,
): string | null {
  if (fetchedAt === null) return null;
  const fetchedAtMs = Date.parse(fetchedAt);
  const maxAgeMs = status.kind === "none" ? FEED_MAX_AGE_MS : OVERDUE_AGE_MS;
  return nowMs - fetchedAtMs > maxAgeMs ? `Updated ${formatAge(fetchedAtMs, nowMs)}` : null;
}

export function getWindowName({ name, opensAt }: LotteryWindow, nowMs: number): string {
  return name || `Lottery of ${formatDay(opensAt, nowMs)}`;
}

/** "Apply Feb 1 – Mar 1 · results Mar 15". */
export function describeWindowDates(
  { opensAt, closesAt, resultsAt }: LotteryWindow,
  nowMs: number,
): string {
  const range = formatDateRange(
    getLocalDate(Date.parse(opensAt)),
    getLocalDate(Date.parse(closesAt)),
    nowMs,
  );
  return resultsAt ? `Apply ${range} · results ${formatDay(resultsAt, nowMs)}` : `Apply ${range}`;
}

/** "closes in 2 days", "results Feb 20" or "results are out". Null if the feed gives no results time. */
export function describeWindowStage(window: LotteryWindow, nowMs: number): string | null {
  const { opensAt, closesAt, resultsAt } = window;
  return match(getWindowStage(window, nowMs))
    .with("upcoming", () => `opens ${formatDay(opensAt, nowMs)}`)
    .with("open", () => formatTimeLeft(closesAt, nowMs))
    .with("closed", () => resultsAt && `results ${formatDay(resultsAt, nowMs)}`)
    .with("decided", () => resultsAt && "results are out")
    .exhaustive();
}

/** Returns null for a watch of every window. */
export function describeChosenWindows(
  { windowIds, permit }: WatchItem,
  nowMs: number,
): string | null {
  if (!windowIds) return null;
  const [first, ...others] = (permit.windows ?? []).filter(
    ({ id, closesAt }) => windowIds.includes(id) && nowMs < Date.parse(closesAt),
  );
  if (!first) return "The lotteries you chose are over. Choose again to get alerts.";
  return `Alerts only for ${getWindowName(first, nowMs)}${others.length > 0 ? ` and ${others.length} more` : ""}`;
}

/** "Mar 1, 11:59 PM PST". One formatter gives the date, time and zone, so they always agree. */
export function formatDeviceTime(instant: string, nowMs: number): string {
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
