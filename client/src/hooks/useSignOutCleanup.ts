import { findAppPath } from "@trailmuster/contract/signInLinks";
import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { useSessionContext } from "@/contexts/SessionContext";
import { cancelBackgroundTask } from "@/services/device/backgroundTask";
import { removeStoredFiles } from "@/services/device/fileStore";
import { clearInitialURL, getInitialURL } from "@/services/device/initialUrl";
import { removeTemporaryFiles } from "@/services/device/temporaryFiles";
import { clearLocalAlerts } from "@/sync/alerts/alertScheduler";
import { toastsAtom } from "./useToast";

/** Everything that a user leaves on the device outside their `UserStorage` is removed here. */
const CLEANUP_STEPS: (() => Promise<unknown>)[] = [
  cancelBackgroundTask,
  clearLocalAlerts,
  removeStoredFiles,
  removeTemporaryFiles,
];

/**
 * Follows the session's status, so it also covers a session that the server or another browser tab
 * ended, and a sign-out that a kill interrupted.
 */
export function useSignOutCleanup(): void {
  const { session, engine } = useSessionContext();
  const setToasts = useSetAtom(toastsAtom);
  const isSignedOut = session.status === "signedOut";
  const hadSession = engine !== null;
  useEffect(() => {
    if (!isSignedOut) return;
    Promise.allSettled(CLEANUP_STEPS.map(runStep => runStep()));
    setToasts([]);
    // An invite stays pending, because it is addressed to whoever holds the device.
    if (hadSession && findAppPath(getInitialURL() ?? "")?.startsWith("/app")) clearInitialURL();
  }, [isSignedOut, hadSession, setToasts]);
}
