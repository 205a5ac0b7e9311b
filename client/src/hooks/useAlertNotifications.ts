import type { Alert } from "@trailmuster/contract/alerts";
import { useEffect } from "react";
import type { PermitSubscription } from "@/core/notificationPlan";
import { scheduleBackgroundTask } from "@/services/device/backgroundTask";
import { notificationCenter } from "@/services/device/notificationCenter";
import {
  disableLocalAlerts,
  showNewNotices,
  updateLocalAlerts,
} from "@/sync/alerts/alertScheduler";
import { useAlertSubscriptions } from "./useAlertSubscriptions";
import { INBOX_REFETCH_INTERVAL_MS, useAlerts } from "./useAlerts";
import { useIsAppActive } from "./useIsAppActive";
import { useNotificationPermission } from "./useNotificationPermission";
import { useOpenPath } from "./useOpenPath";
import { usePushRegistration } from "./usePushRegistration";
import { useSync, useUserStorage } from "./useSync";

// Opening the app does not replay what happened while it was closed.
const MAX_NOTICE_AGE_MS = 1.5 * INBOX_REFETCH_INTERVAL_MS;

function isForUnknownWindow(
  alert: Alert | undefined,
  subscriptions: PermitSubscription[],
): boolean {
  if (alert?.kind !== "opens") return false;
  const permit = subscriptions.find(({ permit }) => permit.id === alert.permitId)?.permit;
  return (
    permit !== undefined &&
    !permit.windows?.some(window => window.id === (alert.windowId ?? alert.opensAt))
  );
}

/** Delivers the inbox by the push gateway or else by local notifications, and opens a tapped one. */
export function useAlertNotifications(): void {
  const openPath = useOpenPath();
  const storage = useUserStorage();
  const registration = usePushRegistration();
  const subscriptions = useAlertSubscriptions();
  const { inbox, refetch } = useAlerts();
  const serverAlerts = inbox?.items;
  const { status: permission } = useNotificationPermission();
  const isAppActive = useIsAppActive();
  const { refresh } = useSync();

  useEffect(() => {
    if (registration === "registered") disableLocalAlerts(storage);
  }, [registration, storage]);

  useEffect(() => {
    const isReady = isAppActive && permission !== "loading" && subscriptions !== undefined;
    if (isReady && registration === "unregistered") {
      updateLocalAlerts(storage, { subscriptions, serverAlerts });
    }
  }, [isAppActive, permission, registration, storage, subscriptions, serverAlerts]);

  useEffect(() => {
    if (inbox && registration === "unregistered") showNewNotices(storage, inbox, MAX_NOTICE_AGE_MS);
  }, [registration, storage, inbox]);

  useEffect(() => {
    if (isAppActive) refetch();
  }, [isAppActive, refetch]);

  useEffect(() => {
    scheduleBackgroundTask().catch(error => console.warn("background task not scheduled", error));
  }, []);

  // A window can be published as it opens, and the badge must not contradict its alert.
  const isWatchlistOutdated = isForUnknownWindow(serverAlerts?.[0], subscriptions ?? []);
  useEffect(() => {
    if (isWatchlistOutdated) refresh();
  }, [isWatchlistOutdated, refresh]);

  useEffect(() => notificationCenter.addTapListener(openPath), [openPath]);
}
