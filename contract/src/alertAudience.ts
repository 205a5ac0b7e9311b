// Who receives an alert. The server's job and the phone's scheduler both use these rules.
import { match } from "ts-pattern";
import { type AlertEvent, OPENING_PERIOD_MS } from "./alertEvents";
import { getAlertKey, type PastAlert } from "./alerts";
import { isShortWindow } from "./dailyLottery";
import { DAY_MS } from "./durations";
import type { LotteryEntry } from "./lotteryEntries";
import type { WatchItem } from "./watch";

const DAILY_ALERT_INTERVAL_MS = 30 * DAY_MS;

/** One user's records for one permit. */
export interface Subscription {
  watch?: Pick<WatchItem, "notify" | "createdAt">;
  /** At most one per trip. */
  entries: Pick<LotteryEntry, "status" | "acceptBy" | "windowOpensAt">[];
  pastAlerts: PastAlert[];
}

function isInAudience(event: AlertEvent, subscription: Subscription, nowMs: number): boolean {
  const { watch } = subscription;
  const entries = subscription.entries.filter(entry => entry.windowOpensAt === event.opensAt);
  return match(event.kind)
    .with("opens", () => {
      if (!watch) return false;
      const opensAtMs = Date.parse(event.opensAt);
      return nowMs - opensAtMs <= OPENING_PERIOD_MS || Date.parse(watch.createdAt) <= opensAtMs;
    })
    .with("closing", () => watch !== undefined && entries.length === 0)
    .with("results", () => entries.some(entry => entry.status === "applied"))
    .with("accept", () => hasUnacceptedWin(event, subscription))
    .exhaustive();
}

function hasUnacceptedWin(event: AlertEvent, { entries }: Subscription): boolean {
  const win = entries.find(
    ({ status, acceptBy, windowOpensAt }) =>
      status === "won" &&
      acceptBy === event.deadline &&
      Date.parse(windowOpensAt ?? acceptBy) === Date.parse(event.opensAt),
  );
  if (!win) return false;
  // The user may have recorded the acceptance on another trip that links the same permit.
  return !entries.some(
    entry => entry.status === "accepted" && entry.windowOpensAt === event.opensAt,
  );
}

function isRepeatOf(event: AlertEvent, pastAlert: PastAlert): boolean {
  if (event.kind !== pastAlert.kind) return false;
  if (event.kind === "opens" && event.isDaily) {
    const elapsedMs = Date.parse(event.opensAt) - Date.parse(pastAlert.opensAt);
    const wasShortWindow = isShortWindow(pastAlert.opensAt, pastAlert.expiresAt);
    if (wasShortWindow && elapsedMs < DAILY_ALERT_INTERVAL_MS) return true;
  }
  return getAlertKey(event) === getAlertKey(pastAlert);
}

/** Returns those of one permit's `events`, ordered by `dueAt`, that the user has yet to receive. */
export function selectAlertEvents(
  events: readonly AlertEvent[],
  subscription: Subscription,
  nowMs: number,
): AlertEvent[] {
  if (subscription.watch?.notify === false) return [];
  const selectedEvents: AlertEvent[] = [];
  for (const event of events) {
    const earlierAlerts = [...subscription.pastAlerts, ...selectedEvents];
    const isRepeat = earlierAlerts.some(earlierAlert => isRepeatOf(event, earlierAlert));
    if (!isRepeat && isInAudience(event, subscription, nowMs)) selectedEvents.push(event);
  }
  return selectedEvents;
}
