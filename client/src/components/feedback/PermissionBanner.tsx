import bellOffIcon from "@iconify-icons/mdi/bell-off-outline";
import bellRingIcon from "@iconify-icons/mdi/bell-ring-outline";
import type { ReactNode } from "react";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { Banner } from "./Banner";

/** `offer` is shown on a device that has not been asked yet. */
export function PermissionBanner({ offer }: { offer?: string }): ReactNode {
  const { status, request, openSettings } = useNotificationPermission();
  if (status === "denied") {
    return (
      <Banner
        icon={bellOffIcon}
        message="Notifications are off on this device."
        action={{ label: "Open settings", onPress: openSettings }}
      />
    );
  }
  if (status === "undetermined" && offer) {
    return (
      <Banner
        icon={bellRingIcon}
        tint="blue"
        message={offer}
        action={{ label: "Turn on", onPress: request }}
      />
    );
  }
  return null;
}
