import cloudOffIcon from "@iconify-icons/mdi/cloud-off-outline";
import type { ReactNode } from "react";
import { Banner } from "@/components/feedback/Banner";
import { useSyncStatus } from "@/hooks/useSync";

export function OfflineNotice(): ReactNode {
  const { isOnline } = useSyncStatus();
  if (isOnline) return null;
  return (
    <Banner fullWidth icon={cloudOffIcon} message="You're offline. Invites need a connection." />
  );
}
