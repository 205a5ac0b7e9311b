import { useEffect } from "react";
import { clearLocalAlerts } from "@/sync/alerts/alertScheduler";
import { useSession } from "./useSession";

/** Follows the session's status, so it also covers an expired session and an interrupted sign-out. */
export function useClearAlertsOnSignOut(): void {
  const { status } = useSession();
  useEffect(() => {
    if (status === "signedOut") clearLocalAlerts();
  }, [status]);
}
