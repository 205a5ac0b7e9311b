import {
  findAlertedEntry,
  type Subscription,
  selectAlertEvents,
} from "@trailmuster/contract/alertAudience";
import {
  type AlertEvent,
  isEventDue,
  listAlertEvents,
  RESULTS_PERIOD_MS,
} from "@trailmuster/contract/alertEvents";
import { composeAlertText } from "@trailmuster/contract/alertText";
import type { Permit } from "@trailmuster/contract/permits";
import type { AppContext } from "../core/context";
import { runWithAdvisoryLock } from "../database/advisoryLock";
import { toInstant } from "../database/columns";
import { sendDueNews } from "../news/delivery";
import { refetchLotteryFeedWithRetries, refreshCatalogue } from "../permits/refreshJob";
import { findPermits } from "../permits/repository";
import { assignAppearedWindows } from "../tripPermits/entries/windowAssignment";
import { deliverDueAlerts } from "./delivery";
import { findAcceptDeadlines, findRecentWindows } from "./eventRepository";
import { insertAlerts, type Recipient } from "./repository";
import { readSubscriptionPages } from "./subscriptionRepository";

function groupRecipients(
  events: AlertEvent[],
  subscriptions: Map<string, Subscription>,
  nowMs: number,
): Map<AlertEvent, Recipient[]> {
  const recipientsByEvent = new Map(events.map((event): [AlertEvent, Recipient[]] => [event, []]));
  for (const [userId, subscription] of subscriptions) {
    for (const event of selectAlertEvents(events, subscription, nowMs)) {
      const tripId = findAlertedEntry(event, subscription.entries)?.tripId ?? null;
      recipientsByEvent.get(event)?.push({ userId, tripId });
    }
  }
  return recipientsByEvent;
}

async function queuePermitAlerts(
  { db }: AppContext,
  permit: Permit,
  events: AlertEvent[],
  nowMs: number,
): Promise<void> {
  for await (const subscriptions of readSubscriptionPages(db, permit.id)) {
    for (const [event, recipients] of groupRecipients(events, subscriptions, nowMs)) {
      if (recipients.length === 0) continue;
      const text = composeAlertText(event, permit.timeZone ?? "UTC");
      await insertAlerts(db, { ...event, ...text, createdAt: toInstant(nowMs) }, recipients);
    }
  }
}

async function queueDueAlerts(context: AppContext): Promise<void> {
  const { db, clock } = context;
  const nowMs = clock.now();
  // No event stays due for longer than the results do.
  const since = toInstant(nowMs - RESULTS_PERIOD_MS);
  const recentWindows = await findRecentWindows(db, since);
  const recentDeadlines = await findAcceptDeadlines(db, since);
  const permitIds = new Set([...recentWindows, ...recentDeadlines].map(row => row.permitId));
  for (const permit of await findPermits(db, [...permitIds])) {
    const windows = recentWindows.filter(window => window.permitId === permit.id);
    const deadlines = recentDeadlines.filter(deadline => deadline.permitId === permit.id);
    const events = listAlertEvents({ ...permit, windows }, deadlines, nowMs);
    const dueEvents = events.filter(event => isEventDue(event, nowMs));
    if (dueEvents.length > 0) await queuePermitAlerts(context, permit, dueEvents, nowMs);
  }
}

/** Refetches the provider's data and queues the alerts that are due. Runs never overlap. */
export function checkLotteries(context: AppContext, signal?: AbortSignal): Promise<void> {
  function reportRefetchError(error: unknown): void {
    // An aborted run fails, so that another server process repeats it.
    signal?.throwIfAborted();
    context.logger.warn({ err: error }, "permit provider unavailable, using the saved data");
  }
  async function refetchAndQueue(): Promise<void> {
    await refetchLotteryFeedWithRetries(context, signal).catch(reportRefetchError);
    await assignAppearedWindows(context);
    await queueDueAlerts(context);
    // Last, so that a slow catalogue delays no alert.
    await refreshCatalogue(context, signal).catch(reportRefetchError);
  }
  const { DATABASE_URL } = context.settings;
  return runWithAdvisoryLock(DATABASE_URL, "trailmuster_alerts", refetchAndQueue, signal);
}

/** Sends the trip news that is due, then runs the hourly job and its deliveries, in this process. */
export async function runAlertJob(context: AppContext): Promise<void> {
  await sendDueNews(context);
  await checkLotteries(context);
  await deliverDueAlerts(context);
}
