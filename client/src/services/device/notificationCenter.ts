import { getAlertPath } from "@trailmuster/contract/alerts";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermissionStatus,
} from "@/core/notifications";

const CHANNELS: Record<LocalNotification["channelId"], { name: string; description: string }> = {
  "permit-alerts": {
    name: "Lottery alerts",
    description: "Lottery openings, deadlines and results",
  },
  "trip-news": { name: "Trip news", description: "Changes, mentions and what you missed" },
};

// Without a handler, a notification that fires while the app is in the foreground is hidden.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const [channelId, texts] of Object.entries(CHANNELS)) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { ...texts, importance });
  }
}

function findTappedPath(response: Notifications.NotificationResponse | null): string | undefined {
  const { path, permitId } = response?.notification.request.content.data ?? {};
  if (typeof path === "string") return path;
  // A notification that an earlier release scheduled names only its permit.
  return typeof permitId === "string" ? getAlertPath({ permitId, tripId: null }) : undefined;
}

function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermissionStatus {
  return response.granted ? "granted" : response.status;
}

async function submitRequest(
  { id, title, body, path }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createAndroidChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger,
  });
}

export const notificationCenter: NotificationCenter = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 and later show no prompt until a channel exists.
    await createAndroidChannels();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  show: notification =>
    submitRequest(
      notification,
      Platform.OS === "android" ? { channelId: notification.channelId } : null,
    ),

  schedule: (notification, atMs) =>
    submitRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: atMs,
      channelId: notification.channelId,
    }),

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(request => request.identifier);
  },

  cancel: id => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  addTapListener(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const path = findTappedPath(response);
      if (!path) return;
      // Otherwise the next listener would receive the same tap as its launch response.
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
