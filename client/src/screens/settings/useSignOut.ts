import { useSessionActions } from "@/hooks/useSession";
import { clearInitialURL } from "@/services/device/initialUrl";

/** Returns a function that signs out, after which the next sign-in opens Trips. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSessionActions();
  return async () => {
    await signOut();
    clearInitialURL();
  };
}
