import { atom, useAtom } from "jotai";
import { AppState } from "react-native";
import type { NotificationPermissionStatus } from "@/core/notifications";
import { notificationCenter } from "@/services/device/notificationCenter";
import { useToast } from "./useToast";

const INSTRUCTIONS_DURATION_MS = 10_000;

interface NotificationPermission {
  status: NotificationPermissionStatus | "loading";
  request(): Promise<void>;
  openSettings(): void;
}

const statusAtom = atom<NotificationPermission["status"]>("loading");
statusAtom.onMount = setStatus => {
  const readStatus = (): Promise<void> => notificationCenter.getPermission().then(setStatus);
  readStatus();
  // The user may return from the system settings with a different permission.
  const subscription = AppState.addEventListener("change", readStatus);
  return () => subscription.remove();
};

export function useNotificationPermission(): NotificationPermission {
  const [status, setStatus] = useAtom(statusAtom);
  const showToast = useToast();
  return {
    status,
    request: () => notificationCenter.requestPermission().then(setStatus),
    openSettings() {
      if (notificationCenter.openSettings) {
        notificationCenter.openSettings();
        return;
      }
      showToast({
        message: "Select the icon beside this page's address, allow notifications, then reload.",
        durationMs: INSTRUCTIONS_DURATION_MS,
      });
    },
  };
}
