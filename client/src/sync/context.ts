import type { SocketScope } from "@trailmuster/contract/socket";
import type { Clock, FileStore, Socket } from "@/core/device";
import type { Store, SyncState } from "./state";
import type { UserStorage } from "./storage/userStorage";

/** What every part of the engine shares. It lives from sign-in, or launch, to sign-out. */
export interface SyncContext {
  userId: string;
  appVersion: string;
  store: Store;
  state: SyncState;
  storage: UserStorage;
  fileStore: FileStore;
  /** Its timers are cancelled when `signal` aborts. */
  clock: Clock;
  /** Aborts when the engine stops. */
  signal: AbortSignal;
  openSocket(scope: SocketScope): Socket;
  createId(): string;
  /** Returns a number in [0, 1), for jitter. */
  getRandom(): number;
  /** Receives errors that indicate a defect rather than a network or storage condition. */
  reportError(error: unknown): void;
  onSignedOut(): void;
}

export function bindClock(clock: Clock, signal: AbortSignal): Clock {
  const cancelFunctions = new Set<() => void>();
  signal.addEventListener("abort", () => {
    for (const cancel of cancelFunctions) cancel();
  });
  return {
    now: () => clock.now(),
    waitForNextTask: () => clock.waitForNextTask(),
    setTimer(callback, delayMs) {
      const cancelTimer = clock.setTimer(() => {
        cancelFunctions.delete(cancelAndUntrackTimer);
        callback();
      }, delayMs);
      function cancelAndUntrackTimer(): void {
        cancelFunctions.delete(cancelAndUntrackTimer);
        cancelTimer();
      }
      cancelFunctions.add(cancelAndUntrackTimer);
      if (signal.aborted) cancelAndUntrackTimer();
      return cancelAndUntrackTimer;
    },
  };
}
