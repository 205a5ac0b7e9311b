import { type AlertSources, EMPTY_LEDGER, planNotifications } from "@/core/notificationPlan";
import { createSerialQueue } from "@/core/serialQueue";
import { clearAlertStorage, storedLedger } from "./alertStorage";
import { notificationCenter } from "./notificationCenter";

// Overlapping operations would read the same ledger and show an alert twice.
const enqueueOperation = createSerialQueue();

function runAlertOperation(operation: () => Promise<void>): Promise<void> {
  // The next run repairs a failed one, and the e-mail does not depend on either.
  return enqueueOperation(operation).catch(error => console.warn("alert scheduling failed", error));
}

/** Shows, schedules and cancels local notifications so that they match `sources`. */
export function updateLocalAlerts(userId: string, sources: AlertSources): Promise<void> {
  return runAlertOperation(async () => {
    const ledger = (await storedLedger.load(userId)) ?? EMPTY_LEDGER;
    const pendingIds = await notificationCenter.listPendingIds();
    const plan = planNotifications(sources, ledger, pendingIds, Date.now());
    const isPermitted = (await notificationCenter.getPermission()) === "granted";
    // Recorded first, so that a crash cannot repeat a notification.
    if (isPermitted) await storedLedger.save(userId, plan.ledger);
    await Promise.all(plan.idsToCancel.map(id => notificationCenter.cancel(id)));
    if (!isPermitted) return;
    await Promise.all(plan.toShow.map(notification => notificationCenter.show(notification)));
    // Pending requests are scheduled again: Android still lists one whose alarm it has dropped.
    await Promise.all(
      plan.toSchedule.map(({ notification, atMs }) =>
        notificationCenter.schedule(notification, atMs),
      ),
    );
  });
}

/** For a device whose push gateway delivers its alerts. */
export function disableLocalAlerts(userId: string): Promise<void> {
  return runAlertOperation(async () => {
    const pendingIds = await notificationCenter.listPendingIds();
    await Promise.all(pendingIds.map(id => notificationCenter.cancel(id)));
    await storedLedger.save(userId, EMPTY_LEDGER);
  });
}

/** Removes every notification and stored alert from the device. */
export function clearLocalAlerts(): Promise<void> {
  return runAlertOperation(async () => {
    await notificationCenter.clear();
    await clearAlertStorage();
  });
}
