import type { Inbox } from "@trailmuster/contract/inbox";
import { planNoticeNotifications } from "@/core/inboxEntries";
import { type AlertSources, EMPTY_LEDGER, planNotifications } from "@/core/notificationPlan";
import { createSerialQueue } from "@/core/serialQueue";
import { notificationCenter } from "../../services/device/notificationCenter";
import type { UserStorage } from "../storage/userStorage";
import { storedKnownNoticeIds, storedLedger } from "./alertStorage";

// Twice what the inbox lists, so that an older copy of it makes the device forget nothing.
const MAX_KNOWN_NOTICE_COUNT = 100;

// Overlapping operations would read the same ledger and show an alert twice.
const enqueueOperation = createSerialQueue();

function runAlertOperation(operation: () => Promise<void>): Promise<void> {
  // The next run repairs a failed one, and the e-mail does not depend on either.
  return enqueueOperation(operation).catch(error => console.warn("alert scheduling failed", error));
}

/** Shows, schedules and cancels local notifications so that they match `sources`. */
export function updateLocalAlerts(storage: UserStorage, sources: AlertSources): Promise<void> {
  return runAlertOperation(async () => {
    const ledger = (await storedLedger.load(storage)) ?? EMPTY_LEDGER;
    const pendingIds = await notificationCenter.listPendingIds();
    const plan = planNotifications(sources, ledger, pendingIds, Date.now());
    const isPermitted = (await notificationCenter.getPermission()) === "granted";
    // Recorded first, so that a crash cannot repeat a notification.
    const isRecorded = isPermitted && (await storedLedger.save(storage, plan.ledger));
    await Promise.all(plan.idsToCancel.map(id => notificationCenter.cancel(id)));
    if (!isRecorded) return;
    await Promise.all(plan.toShow.map(notification => notificationCenter.show(notification)));
    // Pending requests are scheduled again: Android still lists one whose alarm it has dropped.
    await Promise.all(
      plan.toSchedule.map(({ notification, atMs }) =>
        notificationCenter.schedule(notification, atMs),
      ),
    );
  });
}

/** Shows each new notice once, if it is younger than `maxAgeMs`. */
export function showNewNotices(
  storage: UserStorage,
  inbox: Inbox,
  maxAgeMs: number,
): Promise<void> {
  return runAlertOperation(async () => {
    const listedIds = inbox.notices.map(notice => notice.id);
    // The first list predates this installation.
    const knownIds = (await storedKnownNoticeIds.load(storage)) ?? listedIds;
    const recordedIds = [...new Set([...listedIds, ...knownIds])].slice(0, MAX_KNOWN_NOTICE_COUNT);
    // Recorded first, so that a crash cannot repeat a notification.
    const isRecorded = await storedKnownNoticeIds.save(storage, recordedIds);
    if (!isRecorded || (await notificationCenter.getPermission()) !== "granted") return;
    const notifications = planNoticeNotifications(inbox, { knownIds, maxAgeMs, nowMs: Date.now() });
    for (const notification of notifications) await notificationCenter.show(notification);
  });
}

/** For a device whose push gateway delivers its alerts. */
export function disableLocalAlerts(storage: UserStorage): Promise<void> {
  return runAlertOperation(async () => {
    const pendingIds = await notificationCenter.listPendingIds();
    await Promise.all(pendingIds.map(id => notificationCenter.cancel(id)));
    await storedLedger.save(storage, EMPTY_LEDGER);
  });
}

/** Removes every notification from the device. */
export function clearLocalAlerts(): Promise<void> {
  return runAlertOperation(() => notificationCenter.clear());
}
