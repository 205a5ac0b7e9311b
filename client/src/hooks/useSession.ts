import type { Profile } from "@trailmuster/contract/profiles";
import { useAtomValue } from "jotai";
import { useEngine, useSessionContext } from "@/contexts/SessionContext";
import type { SessionActions, SessionState } from "@/sync/session";

export function useSession(): SessionState {
  return useSessionContext().session;
}

/** For screens that exist only while a user is signed in. */
export function useProfile(): Profile {
  return useAtomValue(useEngine().selectors.profile);
}

export function useSessionActions(): SessionActions {
  return useSessionContext().actions;
}
