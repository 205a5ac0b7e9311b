import type { Session, SessionStatus } from "@trailmuster/contract/auth";
import type { Profile } from "@trailmuster/contract/profiles";
import { runWithRetries } from "@trailmuster/contract/retry";
import type { AxiosInstance } from "axios";
import { type Atom, atom } from "jotai/vanilla";
import type { Clock, KeyValueStorage, Socket, TokenStore } from "@/core/device";
import { fetchSessionStatus, revokeSession } from "@/services/api/auth";
import { type ApiClient, createApiClient } from "@/services/api/client";
import { createTransport } from "@/services/api/transport";
import { sleep } from "@/services/device/clock";
import { bindClock, type SyncContext } from "./context";
import { type SyncEngine, startEngine } from "./engine";
import { createSyncState } from "./state";
import { moveVersion1AlertValues } from "./storage/keyUpgrades";
import { ACCOUNT_KEY, readSession, removeSession, writeSession } from "./storage/sessionStorage";
import { clearUserCaches, clearUserData, createUserStorage } from "./storage/userStorage";

/** Everything outside the sync layer that it uses. */
export interface SyncDependencies
  extends Pick<
    SyncContext,
    "appVersion" | "store" | "fileStore" | "createId" | "getRandom" | "reportError"
  > {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  clock: Clock;
  http: AxiosInstance;
  openSocket(url: string, token: string): Socket;
}

export type EndReason = Exclude<SessionStatus, "active"> | "unknown";

/** `endReason` is set if a session has ended since launch, other than by a plain sign-out. */
export type SessionState =
  | { status: "loading" }
  | { status: "signedOut"; endReason?: EndReason }
  | { status: "signedIn"; profile: Profile };

export interface SessionActions {
  signIn(session: Session): Promise<void>;
  /** Revokes the session if the server can be reached, and always clears the user's data. */
  signOut(endReason?: EndReason): Promise<void>;
}

/** Starts an engine for each sign-in, and stops it when the sign-in ends. */
export interface SessionManager extends SessionActions {
  /** After a sign-out, `engine` is the stopped one, which screens read until they unmount. */
  current: Atom<{ session: SessionState; engine: SyncEngine | null; api: ApiClient }>;
  /** Restores the stored session, and follows the other browser tabs' sign-ins, until `stop`. */
  start(): Promise<void>;
  stop(): void;
}

export function createSessionManager(dependencies: SyncDependencies): SessionManager {
  const { appVersion, store, storage, clock, http, createId, getRandom, reportError } =
    dependencies;
  const statusAtom = atom<SessionState["status"]>("loading");
  const endReasonAtom = atom<EndReason | undefined>(undefined);
  const engineAtom = atom<SyncEngine | null>(null);
  const signedOutApi = createApiClient(createTransport(http, dependencies), dependencies);
  let engineController = new AbortController();
  let unsubscribe: (() => void) | undefined;

  /** Stops the engine, even one that is starting. Returns the signal for its successor. */
  function stopEngine(): AbortSignal {
    engineController.abort();
    engineController = new AbortController();
    return engineController.signal;
  }

  async function fetchEndReason(token: string): Promise<EndReason> {
    const api = createApiClient(createTransport(http, { ...dependencies, token }), dependencies);
    const status = await fetchSessionStatus(api).catch(() => "unknown" as const);
    return status === "active" ? "ended" : status;
  }

  /** Keeps the outbox for the same user's next sign-in, unless their account was deleted. */
  async function expireSession(userId: string, token: string): Promise<void> {
    const signal = stopEngine();
    await removeSession(dependencies).catch(reportError);
    await clearUserCaches(storage, userId).catch(reportError);
    if (!signal.aborted) store.set(statusAtom, "signedOut");
    const endReason = await fetchEndReason(token);
    if (endReason === "accountDeleted") await clearUserData(storage, userId).catch(reportError);
    if (!signal.aborted) store.set(endReasonAtom, endReason);
  }

  async function activateSession({ token, profile }: Session, signal: AbortSignal): Promise<void> {
    const context: SyncContext = {
      userId: profile.id,
      appVersion,
      store,
      state: createSyncState(profile),
      storage: createUserStorage(storage, profile.id, signal, reportError),
      fileStore: dependencies.fileStore,
      clock: bindClock(clock, signal),
      signal,
      openSocket(scope) {
        const url = http.getUri({ url: "/ws", params: scope }).replace(/^http/, "ws");
        return dependencies.openSocket(url, token);
      },
      createId,
      getRandom,
      reportError,
      onSignedOut() {
        if (!signal.aborted) expireSession(profile.id, token);
      },
    };
    const engine = await startEngine(context, createTransport(http, { ...dependencies, token }));
    if (signal.aborted) return;
    store.set(engineAtom, engine);
    store.set(statusAtom, "signedIn");
    store.set(endReasonAtom, undefined);
  }

  async function openStoredSession(signal: AbortSignal): Promise<boolean> {
    const session = await readSession(dependencies);
    if (signal.aborted) return false;
    await moveVersion1AlertValues(storage, session?.profile.id).catch(reportError);
    if (session) await activateSession(session, signal);
    return session !== null;
  }

  async function restoreSession(): Promise<void> {
    const signal = stopEngine();
    store.set(statusAtom, "loading");
    // The keychain and storage can fail briefly, as just after the phone starts. A lasting failure
    // removes nothing, so the next launch tries again.
    const isOpen = await runWithRetries(() => openStoredSession(signal), {
      isRetryable: () => true,
      sleep: durationMs => sleep(clock, durationMs),
    }).catch(reportError);
    if (isOpen !== true && !signal.aborted) store.set(statusAtom, "signedOut");
  }

  return {
    current: atom(get => {
      const status = get(statusAtom);
      const engine = get(engineAtom);
      if (status === "signedIn" && engine) {
        return {
          session: { status, profile: get(engine.selectors.profile) },
          engine,
          api: engine.api,
        };
      }
      const session: SessionState =
        status === "loading" ? { status } : { status: "signedOut", endReason: get(endReasonAtom) };
      return { session, engine, api: signedOutApi };
    }),

    start() {
      unsubscribe = storage.subscribe?.(key => {
        if (key === ACCOUNT_KEY) restoreSession();
      });
      return restoreSession();
    },

    stop() {
      unsubscribe?.();
      stopEngine();
    },

    async signIn(session) {
      const signal = stopEngine();
      await writeSession(dependencies, session);
      await activateSession(session, signal);
    },

    async signOut(endReason) {
      const engine = store.get(engineAtom);
      if (!engine) return;
      const signal = stopEngine();
      // The device is cleared meanwhile, because a weak signal can hold this request for 10 s.
      const revocation = Promise.allSettled([revokeSession(engine.api)]);
      await removeSession(dependencies).catch(reportError);
      await clearUserData(storage, store.get(engine.selectors.profile).id).catch(reportError);
      await revocation;
      if (signal.aborted) return;
      store.set(endReasonAtom, endReason);
      store.set(statusAtom, "signedOut");
    },
  };
}
