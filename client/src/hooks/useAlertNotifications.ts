import { useNavigation } from "@react-navigation/native";
import type { Alert } from "@trailmuster/contract/alerts";
import { useEffect } from "react";
import type { PermitSubscription } from "@/core/notificationPlan";
import { notificationCenter } from "@/services/device/notificationCenter";
import { disableLocalAlerts, updateLocalAlerts } from "@/sync/alerts/alertScheduler";
import { useAlertSubscriptions } from "./useAlertSubscriptions";
import { useAlerts } from "./useAlerts";
import { useIsAppActive } from "./useIsAppActive";
import { useNotificationPermission } from "./useNotificationPermission";
import { usePushRegistration } from "./usePushRegistration";
import { useSync, useUserStorage } from "./useSync";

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

/** Delivers alerts by the push gateway or else by local notifications, and opens a tapped one. */
export function useAlertNotifications(): void {
  const navigation = useNavigation();
  const storage = useUserStorage();
  const registration = usePushRegistration();
  const subscriptions = useAlertSubscriptions();
  const { alerts: serverAlerts } = useAlerts();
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

  // A window can be published as it opens, and the badge must not contradict its alert.
  const isWatchlistOutdated = isForUnknownWindow(serverAlerts?.[0], subscriptions ?? []);
  useEffect(() => {
    if (isWatchlistOutdated) refresh();
  }, [isWatchlistOutdated, refresh]);

  useEffect(
    () =>
      notificationCenter.addTapListener(permitId => navigation.navigate("Permit", { permitId })),
    [navigation],
  );
}
