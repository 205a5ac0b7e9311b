// Who receives an alert. The server's job and the phone's scheduler both use these rules.
import { match } from "ts-pattern";
import { type AlertEvent, OPENING_PERIOD_MS } from "./alertEvents";
import { type AlertKind, getAlertKey, type PastAlert } from "./alerts";
import { isShortWindow } from "./dailyLottery";
import { DAY_MS } from "./durations";
import type { LotteryEntry } from "./lotteryEntries";
import type { WatchItem } from "./watch";

const DAILY_ALERT_INTERVAL_MS = 30 * DAY_MS;

type SubscribedEntry = Pick<
  LotteryEntry,
  "tripId" | "status" | "acceptBy" | "windowId" | "windowOpensAt"
>;

/** One user's records for one permit. */
export interface Subscription {
  watch?: Pick<WatchItem, "notify" | "createdAt" | "windowIds">;
  /** At most one per trip. */
  entries: SubscribedEntry[];
  pastAlerts: PastAlert[];
}

/** A muted watch stops every alert but `accept`, without which a permit is lost. */
export function isMuted(kind: AlertKind, watch: Subscription["watch"]): boolean {
  return watch?.notify === false && kind !== "accept";
}

/** Returns the entry that a `results` or `accept` event concerns, if the user has one. */
export function findAlertedEntry(
  event: AlertEvent,
  entries: readonly SubscribedEntry[],
): SubscribedEntry | undefined {
  if (event.kind === "results") {
    return entries.find(entry => entry.status === "applied" && entry.windowId === event.windowId);
  }
  if (event.kind !== "accept") return undefined;
  // The user may have recorded the acceptance on another trip that links the same permit.
  // Entries with no window can be years apart.
  const isAcceptedElsewhere = ({ windowId }: SubscribedEntry): boolean =>
    windowId !== null &&
    entries.some(other => other.status === "accepted" && other.windowId === windowId);
  return entries.find(
    entry =>
      entry.status === "won" && entry.acceptBy === event.deadline && !isAcceptedElsewhere(entry),
  );
}

function isChosenWindow(event: AlertEvent, watch: Subscription["watch"]): boolean {
  return watch?.windowIds?.some(windowId => windowId === event.windowId) ?? false;
}

function isInAudience(event: AlertEvent, { watch, entries }: Subscription, nowMs: number): boolean {
  if (isMuted(event.kind, watch)) return false;
  const isWatched = watch !== undefined && (!watch.windowIds || isChosenWindow(event, watch));
  return match(event.kind)
    .with("opens", () => {
      if (!isWatched) return false;
      const opensAtMs = Date.parse(event.opensAt);
      return nowMs - opensAtMs <= OPENING_PERIOD_MS || Date.parse(watch.createdAt) <= opensAtMs;
    })
    .with("closing", () => isWatched && !entries.some(entry => entry.windowId === event.windowId))
    .with("results", "accept", () => findAlertedEntry(event, entries) !== undefined)
    .exhaustive();
}

function isWithinDailyInterval(event: AlertEvent, pastAlert: PastAlert): boolean {
  const elapsedMs = Date.parse(event.opensAt) - Date.parse(pastAlert.opensAt);
  const wasShortWindow = isShortWindow(pastAlert.opensAt, pastAlert.expiresAt);
  return pastAlert.kind === "opens" && wasShortWindow && elapsedMs < DAILY_ALERT_INTERVAL_MS;
}

/** Returns those of one permit's `events`, ordered by `dueAt`, that the user has yet to receive. */
export function selectAlertEvents(
  events: readonly AlertEvent[],
  subscription: Subscription,
  nowMs: number,
): AlertEvent[] {
  const earlierAlerts = [...subscription.pastAlerts];
  const earlierKeys = new Set(earlierAlerts.map(getAlertKey));
  const isThrottled = (event: AlertEvent): boolean =>
    event.kind === "opens" &&
    event.isDaily &&
    !isChosenWindow(event, subscription.watch) &&
    earlierAlerts.some(earlierAlert => isWithinDailyInterval(event, earlierAlert));

  const selectedEvents: AlertEvent[] = [];
  for (const event of events) {
    const key = getAlertKey(event);
    if (earlierKeys.has(key) || !isInAudience(event, subscription, nowMs) || isThrottled(event))
      continue;
    selectedEvents.push(event);
    earlierAlerts.push(event);
    earlierKeys.add(key);
  }
  return selectedEvents;
}
