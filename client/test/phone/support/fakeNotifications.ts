// Stands in for expo-notifications, with the documented behavior of each operating system.
import { Platform } from "react-native";

const IOS_MAX_PENDING_COUNT = 64;

function createState() {
  return {
    permission: "granted",
    /** What the user chooses when prompted. */
    promptAnswer: "granted",
    channelIds: new Set<string>(),
    /** By identifier. Android lists a request even when `isArmed` is false. */
    pending: new Map(),
    /** Every request that has alerted the user, oldest first. */
    delivered: [],
    tray: new Set(),
    lastResponse: null,
    responseListeners: new Set<(response: object) => void>(),
  };
}

export const device = createState();

function deliverRequest(request) {
  device.delivered.push(request);
  device.tray.add(request.identifier);
}

function removeDueRequests() {
  const dueRequests = [...device.pending.values()].filter(
    request => request.isArmed && request.trigger.date <= Date.now(),
  );
  for (const request of dueRequests) device.pending.delete(request.identifier);
  return dueRequests;
}

export function resetDevice() {
  Object.assign(device, createState());
}

/** Alarms fire only when a test calls this, so that they can be late. */
export function fireDueAlarms() {
  removeDueRequests().forEach(deliverRequest);
}

/** Android deletes, unshown, the alarms that came due while the phone was off. */
export function powerOn() {
  if (Platform.OS === "android") removeDueRequests();
  else fireDueAlarms();
}

/** Android drops the alarms of a hibernated app, but the library still lists them. */
export function hibernateApp() {
  if (Platform.OS !== "android") return;
  for (const request of device.pending.values()) request.isArmed = false;
}

export function tapNotification(request) {
  device.lastResponse = { notification: { request } };
  for (const listener of device.responseListeners) listener(device.lastResponse);
}

async function getPermissionsAsync() {
  return { status: device.permission, granted: device.permission === "granted" };
}

async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (trigger?.date === undefined) {
    deliverRequest(request);
    return;
  }
  device.pending.delete(identifier);
  const isPast = trigger.date <= Date.now();
  if (isPast && Platform.OS === "ios") throw new Error("time interval must be greater than 0");
  const isFull = Platform.OS === "ios" && device.pending.size === IOS_MAX_PENDING_COUNT;
  if (!isPast && !isFull) device.pending.set(identifier, { ...request, isArmed: true });
}

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  setNotificationChannelAsync: async channelId => device.channelIds.add(channelId),
  getPermissionsAsync,
  requestPermissionsAsync() {
    const canPrompt = Platform.OS === "ios" || device.channelIds.size > 0;
    if (canPrompt && device.permission === "undetermined") device.permission = device.promptAnswer;
    return getPermissionsAsync();
  },
  scheduleNotificationAsync,
  getAllScheduledNotificationsAsync: async () => [...device.pending.values()],
  cancelScheduledNotificationAsync: async identifier => device.pending.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => device.pending.clear(),
  dismissAllNotificationsAsync: async () => device.tray.clear(),
  getLastNotificationResponse: () => device.lastResponse,
  clearLastNotificationResponse() {
    device.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    device.responseListeners.add(listener);
    return { remove: () => device.responseListeners.delete(listener) };
  },
};
