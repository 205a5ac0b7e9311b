// A write only marks its trip as due. The check does the work that depends on the crew's size.
import { MINUTE_MS } from "@trailmuster/contract/durations";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { insertNotices } from "../notices/repository";
import { announceAccountChange } from "../profiles/accountChannel";
import { type LockedTrip, runTripTransaction } from "../tripCore/tripTransaction";
import {
  deleteNotices,
  findDueTripIds,
  lockReplaceableNotices,
  saveCursors,
  saveNextCheck,
} from "./checkRepository";
import { findRecipients, findTripHistory, type Recipient } from "./historyRepository";
import type { NewsCursor } from "./models";
import { type NewsPlan, planCatchUp, planImportantNews } from "./newsPlan";
import { loadOpenItems, planPackingReminder } from "./packing";
import { loadReminders, selectDueReminders } from "./reminders";

// Each takes one of the pool's connections.
const CONCURRENT_CHECK_COUNT = 3;
const RETRY_DELAY_MS = MINUTE_MS;

/** Returns the stamp up to which `recipient` has been told or has seen everything. */
function getSettledStamp({ cursor, seen }: Recipient): number {
  return Math.max(
    Math.min(cursor.importantStamp, cursor.catchUpStamp),
    Math.min(seen.stamp, seen.activityStamp),
  );
}

/**
 * Queues the trip's due notices, advances the cursors and schedules the next check, all in one
 * transaction, so repeating it changes nothing. Returns the ids of the users who got a notice.
 */
async function queueTripNews({ tx, tripId, nowMs }: LockedTrip): Promise<string[]> {
  const recipients = await findRecipients(tx, tripId);
  const replaceableNotices = await lockReplaceableNotices(tx, tripId);
  const waitingStamps = replaceableNotices.flatMap(({ kind, source }) =>
    kind === "important" && source ? source.afterStamp : [],
  );
  const afterStamp = Math.min(...recipients.map(getSettledStamp), ...waitingStamps);
  const history = await findTripHistory(tx, tripId, afterStamp);
  if (!history) return [];
  const openItems = await loadOpenItems(tx, history, nowMs);
  const reminders = await loadReminders(tx, history, nowMs);

  const plans: NewsPlan[] = [];
  const cursors: NewsCursor[] = [];
  for (const recipient of recipients) {
    const input = { history, recipient, replaceableNotices, nowMs };
    const ownPlans: NewsPlan[] = [
      planImportantNews(input),
      planCatchUp(input),
      planPackingReminder(input, openItems),
      ...selectDueReminders(reminders, history, recipient, nowMs).map(notice => ({ notice })),
    ];
    plans.push(...ownPlans);
    cursors.push(Object.assign({}, recipient.cursor, ...ownPlans.map(plan => plan.cursor)));
  }

  const dueTimesMs = [...plans, ...reminders]
    .flatMap(({ dueAtMs }) => dueAtMs ?? [])
    .filter(dueAtMs => dueAtMs > nowMs);
  const nextDueAt = dueTimesMs.length > 0 ? toInstant(Math.min(...dueTimesMs)) : null;
  const replacedIds = plans.flatMap(plan => plan.replacedIds ?? []);
  const newNotices = plans.flatMap(plan => plan.notice ?? []);
  await saveNextCheck(tx, tripId, nextDueAt);
  await saveCursors(tx, cursors);
  await deleteNotices(tx, replacedIds);
  return insertNotices(tx, newNotices, nowMs);
}

async function checkTrip(context: AppContext, tripId: string): Promise<void> {
  const { db, clock, logger } = context;
  try {
    const userIds = await runTripTransaction(context, tripId, async ({ lockTrip }) => {
      const trip = await lockTrip(tripId);
      return trip ? queueTripNews(trip) : [];
    });
    if (userIds.length > 0) await announceAccountChange(db, userIds);
  } catch (error) {
    // Postponed, so that one trip's failure does not block the trips behind it.
    logger.error({ err: error, tripId }, "news check failed");
    await saveNextCheck(db, tripId, toInstant(clock.now() + RETRY_DELAY_MS));
  }
}

/** Checks each trip that is due now. `signal` stops it after the checks in progress. */
export async function queueDueNews(context: AppContext, signal?: AbortSignal): Promise<void> {
  const dueBy = toInstant(context.clock.now());
  while (!signal?.aborted) {
    const tripIds = await findDueTripIds(context.db, dueBy, CONCURRENT_CHECK_COUNT);
    if (tripIds.length === 0) return;
    await Promise.all(tripIds.map(tripId => checkTrip(context, tripId)));
  }
}
