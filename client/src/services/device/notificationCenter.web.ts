import { MINUTE_MS } from "@trailmuster/contract/durations";
import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermissionStatus,
} from "@/core/notifications";

// A browser has no scheduler, so a request is a timer that lasts as long as the page.
const timersById = new Map<string, ReturnType<typeof setTimeout>>();
const displayedNotifications = new Set<Notification>();
const tapListeners = new Set<(path: string) => void>();

function getPermissionStatus(): NotificationPermissionStatus {
  if (!("Notification" in window)) return "unsupported";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

function displayNotification({ id, title, body, path }: LocalNotification): void {
  try {
    // Tabs that display the same tag produce one notification.
    const notification = new Notification(title, { body, tag: id });
    displayedNotifications.add(notification);
    notification.addEventListener("close", () => displayedNotifications.delete(notification));
    notification.addEventListener("click", () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(path);
    });
  } catch (error) {
    // Mobile browsers reserve notifications for web push. The e-mail reaches those users.
    if (!(error instanceof TypeError)) throw error;
  }
}

function cancelTimer(id: string): void {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
}

function startTimer(notification: LocalNotification, atMs: number): void {
  cancelTimer(notification.id);
  const remainingMs = atMs - Date.now();
  if (remainingMs <= 0) {
    displayNotification(notification);
    return;
  }
  // Timers pause while the computer sleeps and overflow at 25 days, so the clock is re-read.
  const timer = setTimeout(() => startTimer(notification, atMs), Math.min(remainingMs, MINUTE_MS));
  timersById.set(notification.id, timer);
}

export const notificationCenter: NotificationCenter = {
  getPermission: async () => getPermissionStatus(),

  async requestPermission() {
    if (getPermissionStatus() === "undetermined") await Notification.requestPermission();
    return getPermissionStatus();
  },

  show: async notification => displayNotification(notification),
  schedule: async (notification, atMs) => startTimer(notification, atMs),
  listPendingIds: async () => [...timersById.keys()],
  cancel: async id => cancelTimer(id),

  async clear() {
    for (const id of timersById.keys()) cancelTimer(id);
    for (const notification of displayedNotifications) notification.close();
  },

  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
