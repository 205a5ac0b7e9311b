import bellOffIcon from "@iconify-icons/mdi/bell-off-outline";
import bellRingIcon from "@iconify-icons/mdi/bell-ring-outline";
import type { ReactNode } from "react";
import { Banner } from "@/components/feedback/Banner";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useWatchlist } from "@/hooks/useSavedPermits";

export function PermissionBanner(): ReactNode {
  const { status, request, openSettings } = useNotificationPermission();
  const hasWatches = useWatchlist().items.length > 0;
  if (status === "denied") {
    return (
      <Banner
        icon={bellOffIcon}
        message="Notifications are off on this device."
        action={{ label: "Open settings", onPress: openSettings }}
      />
    );
  }
  // A watchlist that was built on another device has not prompted on this one.
  if (status === "undetermined" && hasWatches) {
    return (
      <Banner
        icon={bellRingIcon}
        tint="blue"
        message="Get a notification on this device when a lottery opens."
        action={{ label: "Turn on", onPress: request }}
      />
    );
  }
  return null;
}
