import type { ExtractAtomValue } from "jotai";
import { createContext, useContext } from "react";
import type { SyncEngine } from "@/sync/engine";
import type { SessionActions, SessionManager } from "@/sync/session";

type SessionContextValue = ExtractAtomValue<SessionManager["current"]> & {
  actions: SessionActions;
};

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSessionContext(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error("useSessionContext requires a SessionProvider");
  return value;
}

export function useEngine(): SyncEngine {
  const { engine } = useSessionContext();
  if (!engine) throw new Error("useEngine requires a signed-in user");
  return engine;
}
