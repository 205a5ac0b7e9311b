import arrowDownIcon from "@iconify-icons/mdi/arrow-down";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { ReactNode } from "react";
import { FloatingButton } from "@/components/controls/FloatingButton";
import { useUnreadCount } from "@/hooks/useTrips";

export function LatestButton({ tripId, onPress }: { tripId: string; onPress(): void }): ReactNode {
  const unreadCount = useUnreadCount(tripId);
  const label = unreadCount > 0 ? formatCount(unreadCount, "new message") : "Latest";
  return <FloatingButton icon={arrowDownIcon} label={label} onPress={onPress} />;
}
