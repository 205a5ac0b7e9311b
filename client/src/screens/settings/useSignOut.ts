import { useSessionActions } from "@/hooks/useSession";
import { clearInitialURL } from "@/services/device/initialUrl";
import type { SessionActions } from "@/sync/session";

/** Returns a function that signs out, after which the next sign-in opens Trips. */
export function useSignOut(): SessionActions["signOut"] {
  const { signOut } = useSessionActions();
  return async endReason => {
    await signOut(endReason);
    clearInitialURL();
  };
}
