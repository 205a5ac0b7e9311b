import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermissionStatus,
} from "@/core/notifications";

const CHANNEL_ID = "permit-alerts";

// Without a handler, a notification that fires while the app is in the foreground is hidden.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Permit alerts",
    description: "Lottery openings, deadlines and results",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermissionStatus {
  return response.granted ? "granted" : response.status;
}

async function submitRequest(
  { id, title, body, permitId }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { permitId } },
    trigger,
  });
}

export const notificationCenter: NotificationCenter = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 and later show no prompt until a channel exists.
    await createAndroidChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  show: notification =>
    submitRequest(notification, Platform.OS === "android" ? { channelId: CHANNEL_ID } : null),

  schedule: (notification, atMs) =>
    submitRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: atMs,
      channelId: CHANNEL_ID,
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
      const permitId = response?.notification.request.content.data?.permitId;
      if (typeof permitId !== "string") return;
      // Otherwise the next listener would receive the same tap as its launch response.
      Notifications.clearLastNotificationResponse();
      listener(permitId);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
