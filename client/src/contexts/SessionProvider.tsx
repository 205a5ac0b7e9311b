import { useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { subscribeToNetwork } from "@/services/device/network";
import { requestPersistentStorage } from "@/services/device/storage";
import { createDeviceSessionManager, startDeviceSession } from "./deviceSession";
import { useServices } from "./ServicesContext";
import { SessionContext } from "./SessionContext";

/** Runs the sync layer, and hands it the app's lifecycle events. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl } = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const [manager] = useState(() => createDeviceSessionManager(apiUrl, store));
  const current = useAtomValue(manager.current);
  const runningEngine = current.session.status === "signedIn" ? current.engine : null;

  useEffect(() => startDeviceSession(manager, store), [manager, store]);

  useEffect(() => {
    if (!runningEngine) return;
    requestPersistentStorage();
    const unsubscribeFromNetwork = subscribeToNetwork(apiUrl, runningEngine.handleNetworkChange);
    const appStateSubscription = AppState.addEventListener("change", appState => {
      if (appState === "active") runningEngine.handleForeground();
      else runningEngine.handleBackground();
    });
    const unsubscribeFromAccount = store.sub(runningEngine.accountChangeCount, () =>
      queryClient.invalidateQueries({ predicate: query => query.meta?.isAccountData === true }),
    );
    return () => {
      unsubscribeFromAccount();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      // The next user must not be shown this one's responses.
      queryClient.clear();
    };
  }, [runningEngine, apiUrl, queryClient, store]);

  const value = useMemo(() => ({ ...current, actions: manager }), [current, manager]);
  return <SessionContext value={value}>{children}</SessionContext>;
}
