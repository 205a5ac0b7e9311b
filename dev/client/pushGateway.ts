import { randomUUID } from "expo-crypto";
import type { LocalNotification } from "@/core/notifications";
import type { PushGateway } from "@/core/services";
import { notificationCenter } from "@/services/device/notificationCenter";

const POLL_INTERVAL_MS = 2000;

async function showWaitingPushes(url: string): Promise<void> {
  // The dev page is unreachable while the server restarts or the device is offline.
  const response = await fetch(url, { method: "POST" }).catch(() => undefined);
  if (!response?.ok) return;
  const pushes: Omit<LocalNotification, "channelId">[] = await response.json();
  for (const push of pushes) await notificationCenter.show({ ...push, channelId: "trip-news" });
}

/** The app's half. While the app runs, it shows the server half's pushes as local notifications. */
export function createLocalPushGateway(devPageUrl: string): PushGateway {
  let token: string | undefined;
  return {
    async register() {
      if ((await notificationCenter.getPermission()) !== "granted") return null;
      if (!token) {
        token = randomUUID();
        setInterval(showWaitingPushes, POLL_INTERVAL_MS, `${devPageUrl}/pushes/${token}/collect`);
      }
      return token;
    },
  };
}
