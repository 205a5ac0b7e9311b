// The screens and the background task share one process and one storage, so one session runs at a time.
import { randomUUID } from "expo-crypto";
import { createStore } from "jotai/vanilla";
import { APP_VERSION } from "@/core/environment";
import { reportCrash } from "@/services/api/crashReports";
import { createHttpClient } from "@/services/api/transport";
import { systemClock } from "@/services/device/clock";
import { fileStore } from "@/services/device/fileStore";
import { openSocket } from "@/services/device/socket";
import { deviceStorage } from "@/services/device/storage";
import { tokenStore } from "@/services/device/token";
import type { SyncEngine } from "@/sync/engine";
import { createSessionManager, type SessionManager } from "@/sync/session";
import type { Store } from "@/sync/state";

interface RunningSession {
  manager: SessionManager;
  store: Store;
  started: Promise<void>;
}

let runningSession: RunningSession | undefined;

/** Hands the sync layer the device's facilities. */
export function createDeviceSessionManager(apiUrl: string, store: Store): SessionManager {
  return createSessionManager({
    appVersion: APP_VERSION,
    store,
    storage: deviceStorage,
    fileStore,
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
  });
}

/** Stops the session that is running, and starts `manager`. Returns a function that stops it. */
export function startDeviceSession(manager: SessionManager, store: Store): () => void {
  runningSession?.manager.stop();
  runningSession = { manager, store, started: manager.start() };
  return () => {
    manager.stop();
    if (runningSession?.manager === manager) runningSession = undefined;
  };
}

type EngineWork = (engine: SyncEngine, store: Store) => Promise<void>;

async function runInRunningSession(work: EngineWork): Promise<void> {
  if (!runningSession) return;
  const { manager, store, started } = runningSession;
  await started;
  const { session, engine } = store.get(manager.current);
  if (session.status === "signedIn" && engine) await work(engine, store);
  // The screens mounted meanwhile and stopped this session, so `work` was cut short.
  if (runningSession?.manager !== manager) await runInRunningSession(work);
}

/** Runs `work` on the screens' engine, or else on a temporary one. Does nothing when signed out. */
export async function runWithEngine(apiUrl: string, work: EngineWork): Promise<void> {
  if (runningSession) return runInRunningSession(work);
  const store = createStore();
  const stopSession = startDeviceSession(createDeviceSessionManager(apiUrl, store), store);
  await runInRunningSession(work).finally(stopSession);
}
