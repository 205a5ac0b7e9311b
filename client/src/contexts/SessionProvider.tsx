import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useAtomValue, useStore } from "jotai";
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { APP_VERSION } from "@/core/environment";
import { reportCrash } from "@/services/api/crashReports";
import { createHttpClient } from "@/services/api/transport";
import { systemClock } from "@/services/device/clock";
import { subscribeToNetwork } from "@/services/device/network";
import { openSocket } from "@/services/device/socket";
import { deviceStorage, requestPersistentStorage } from "@/services/device/storage";
import { tokenStore } from "@/services/device/token";
import { createSessionManager } from "@/sync/session";
import { useServices } from "./ServicesContext";
import { SessionContext } from "./SessionContext";

/** Hands the sync layer the device's facilities and lifecycle events. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl } = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const [manager] = useState(() =>
    createSessionManager({
      appVersion: APP_VERSION,
      store,
      storage: deviceStorage,
      tokenStore,
      clock: systemClock,
      http: createHttpClient(apiUrl),
      openSocket,
      createId: randomUUID,
      getRandom: Math.random,
      reportError(error) {
        console.error(error);
        reportCrash(apiUrl, error);
      },
    }),
  );
  const current = useAtomValue(manager.current);
  const runningEngine = current.session.status === "signedIn" ? current.engine : null;

  useEffect(() => {
    manager.start();
    return manager.stop;
  }, [manager]);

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
