import type { ReactNode } from "react";
import { match } from "ts-pattern";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { ListRow } from "../lists/ListRow";

export function NotificationPermissionRow(): ReactNode {
  const { status, request, openSettings } = useNotificationPermission();
  const rowProps = match(status)
    .with("loading", () => ({}))
    .with("granted", () => ({
      subtitle: "Allowed on this device. When the app is closed, e-mail is more reliable.",
      badge: { label: "On", tint: "green" } as const,
    }))
    .with("undetermined", () => ({
      subtitle: "Allow them on this device",
      badge: { label: "Off" },
      onPress: request,
    }))
    .with("denied", () => ({
      subtitle: "Allow them in your device's settings",
      badge: { label: "Blocked", tint: "amber" } as const,
      onPress: openSettings,
    }))
    .with("unsupported", () => ({ subtitle: "Not available in this browser" }))
    .exhaustive();
  return <ListRow title="Notifications" {...rowProps} />;
}
