import { MINUTE_MS } from "@trailmuster/contract/durations";
import type { SyncContext } from "./context";
import type { EngineParts } from "./parts";
import { createLinkedPermitsTask } from "./permits/linkedPermits";
import { createTask } from "./task";
import { refreshTrips } from "./trips/refreshTrips";

const TRIP_POLL_INTERVAL_MS = MINUTE_MS;
const ACCOUNT_POLL_INTERVAL_MS = 15 * MINUTE_MS;

/** Decides when saved data is fetched again. */
interface Refresher {
  /** Connects, then refreshes on every reconnection, on an account change and by polling. */
  start(): void;
  /** Resolves when every request has succeeded or failed once. */
  refreshAll(): Promise<void>;
}

export function createRefresher(context: SyncContext, parts: EngineParts): Refresher {
  const { store, state, clock, signal } = context;
  const { connection, sender, watchlist, profile } = parts;
  const tripsTask = createTask(context, () => refreshTrips(context, parts));
  const linkedPermitsTask = createLinkedPermitsTask(context, parts);

  function syncTrips(): Promise<unknown> {
    sender.drainAll();
    return tripsTask.run();
  }

  function refreshAccount(): Promise<unknown> {
    return Promise.all([profile.refresh(), watchlist.refresh()]);
  }

  async function refreshAll(): Promise<void> {
    await Promise.all([syncTrips(), refreshAccount()]);
  }

  function startPolling(refresh: () => unknown, intervalMs: number): void {
    clock.setTimer(() => {
      if (connection.isOnline()) refresh();
      startPolling(refresh, intervalMs);
    }, intervalMs);
  }

  function handleConnectionChange(): void {
    if (connection.isOnline()) refreshAll();
  }

  /** The profile holds each trip's notification level, which goes with a deleted trip. */
  function handleAccessChange(): void {
    if (connection.isOnline()) profile.refresh();
  }

  return {
    refreshAll,
    start() {
      const unsubscribeFunctions = [
        store.sub(state.connection, handleConnectionChange),
        store.sub(state.tripIndex, linkedPermitsTask.run),
        store.sub(state.watchlist, linkedPermitsTask.run),
        store.sub(state.accessErrors, handleAccessChange),
        store.sub(state.accountChangeCount, refreshAll),
      ];
      signal.addEventListener("abort", () => {
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      });
      startPolling(syncTrips, TRIP_POLL_INTERVAL_MS);
      startPolling(refreshAccount, ACCOUNT_POLL_INTERVAL_MS);
      // The saved trips render first.
      clock.waitForNextTask().then(connection.check);
    },
  };
}
