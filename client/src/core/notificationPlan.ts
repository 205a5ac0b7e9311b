// Decides what the device shows, schedules and cancels when it has no push gateway.
import {
  findAlertedEntry,
  isMuted,
  type Subscription,
  selectAlertEvents,
} from "@trailmuster/contract/alertAudience";
import {
  type AlertEvent,
  compareDueTimes,
  isEventDue,
  listAlertEvents,
} from "@trailmuster/contract/alertEvents";
import {
  type Alert,
  getAlertKey,
  getAlertPath,
  pastAlertSchema,
} from "@trailmuster/contract/alerts";
import { composeAlertText } from "@trailmuster/contract/alertText";
import { DAY_MS } from "@trailmuster/contract/durations";
import type { Permit } from "@trailmuster/contract/permits";
import * as z from "zod";
import type { LocalNotification } from "./notifications";

// iOS keeps 64 pending requests and drops the rest silently.
const MAX_SCHEDULED_COUNT = 60;
// The daily-lottery rule looks back 30 days.
const LEDGER_RETENTION_MS = 31 * DAY_MS;

/** What this device has done with each alert. Notification ids alone cannot prevent a repeat. */
export const ledgerSchema = z.object({
  /** False until the first alert list arrives, whose alerts predate this installation. */
  hasSeenServerAlerts: z.boolean(),
  shown: z.array(pastAlertSchema),
  scheduled: z.array(pastAlertSchema.extend({ dueAt: z.string() })),
});
type Ledger = z.infer<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = { hasSeenServerAlerts: false, shown: [], scheduled: [] };

export type PermitSubscription = Omit<Subscription, "pastAlerts"> & { permit: Permit };

export interface AlertSources {
  subscriptions: PermitSubscription[];
  /** Undefined until `GET /alerts` has answered. */
  serverAlerts: Alert[] | undefined;
}

interface NotificationPlan {
  ledger: Ledger;
  idsToCancel: string[];
  toShow: LocalNotification[];
  toSchedule: { notification: LocalNotification; atMs: number }[];
}

type OwnEvent = AlertEvent & Pick<Alert, "tripId">;

function toNotification(alert: Alert | OwnEvent): LocalNotification {
  const { title, body } = "title" in alert ? alert : composeAlertText(alert);
  return {
    id: getAlertKey(alert),
    title,
    body,
    path: getAlertPath(alert),
    channelId: "permit-alerts",
  };
}

function listUnshownEvents(
  subscriptions: PermitSubscription[],
  shown: Ledger["shown"],
  nowMs: number,
): OwnEvent[] {
  return subscriptions
    .flatMap(({ permit, watch, entries }) => {
      const events = listAlertEvents(permit, entries, nowMs);
      const pastAlerts = shown.filter(alert => alert.permitId === permit.id);
      return selectAlertEvents(events, { watch, entries, pastAlerts }, nowMs).map(event => ({
        ...event,
        tripId: findAlertedEntry(event, entries)?.tripId ?? null,
      }));
    })
    .sort(compareDueTimes);
}

function isStillRelevant(
  alert: Alert,
  subscriptions: PermitSubscription[],
  nowMs: number,
): boolean {
  const subscription = subscriptions.find(({ permit }) => permit.id === alert.permitId);
  if (!subscription || isMuted(alert.kind, subscription.watch)) return false;
  return nowMs < Date.parse(alert.expiresAt);
}

export function planNotifications(
  { subscriptions, serverAlerts }: AlertSources,
  ledger: Ledger,
  pendingIds: string[],
  nowMs: number,
): NotificationPlan {
  const scheduledKeys = new Set(ledger.scheduled.map(getAlertKey));
  const wasScheduled = (alert: Alert | AlertEvent): boolean =>
    scheduledKeys.has(getAlertKey(alert));

  // A request that is due and no longer pending has fired.
  const fired = ledger.scheduled.filter(
    alert => Date.parse(alert.dueAt) <= nowMs && !pendingIds.includes(getAlertKey(alert)),
  );
  const shownKeys = new Set([...ledger.shown, ...fired].map(getAlertKey));
  // An earlier release recorded its alerts without `windowId`.
  const wasShown = (alert: Alert): boolean =>
    [alert, { ...alert, windowId: null }].some(variant => shownKeys.has(getAlertKey(variant)));
  const newAlerts = (serverAlerts ?? []).filter(alert => !wasShown(alert));
  const alertsToShow = newAlerts
    .filter(alert => ledger.hasSeenServerAlerts || wasScheduled(alert))
    .filter(alert => isStillRelevant(alert, subscriptions, nowMs));

  const shown = [...ledger.shown, ...fired, ...newAlerts];
  const events = listUnshownEvents(subscriptions, shown, nowMs);
  // Android's inexact alarms can be an hour late, so the open app does not wait for them.
  const lateEvents = events.filter(event => isEventDue(event, nowMs) && wasScheduled(event));
  const futureEvents = events
    .filter(event => !isEventDue(event, nowMs))
    .slice(0, MAX_SCHEDULED_COUNT);
  const futureKeys = new Set(futureEvents.map(getAlertKey));

  return {
    ledger: {
      hasSeenServerAlerts: ledger.hasSeenServerAlerts || serverAlerts !== undefined,
      shown: [...shown, ...lateEvents].filter(
        alert => nowMs - Date.parse(alert.expiresAt) < LEDGER_RETENTION_MS,
      ),
      scheduled: futureEvents,
    },
    idsToCancel: pendingIds.filter(id => !futureKeys.has(id)),
    toShow: [...alertsToShow, ...lateEvents].map(toNotification),
    toSchedule: futureEvents.map(event => ({
      notification: toNotification(event),
      atMs: Date.parse(event.dueAt),
    })),
  };
}
