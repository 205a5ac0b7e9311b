import { getLocalDate, isUpcoming } from "@trailmuster/contract/dates";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import type { ApiClient } from "@/services/api/client";
import { fetchPermit } from "@/services/api/permits";
import { NetworkError } from "@/services/api/transport";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { createTask, type Task } from "../task";
import { sortByRelevance } from "../trips/tripIndex";
import type { PermitStore } from "./permitStore";
import { isPermitDetail, type SavedPermit } from "./savedPermits";

/** The least time between two answers for one permit, which spares a provider that is down. */
const REFETCH_INTERVAL_MS = 10 * MINUTE_MS;
// Each detail can cost the server three provider requests, and the provider limits their rate.
const MAX_ANSWERS_FOR_WATCHLIST = 15;

interface LinkedPermitsParts {
  api: ApiClient;
  connection: Connection;
  permits: PermitStore;
}

function hasFreshDetail(permit: SavedPermit | undefined, nowMs: number): boolean {
  return (
    permit !== undefined && isPermitDetail(permit) && nowMs - Date.parse(permit.fetchedAt) < DAY_MS
  );
}

function hasFreshWindows(permit: SavedPermit | undefined, nowMs: number): boolean {
  return nowMs - Date.parse(permit?.windowsFetchedAt ?? "") < HOUR_MS;
}

/** Returns the task that saves the details of watched permits and of upcoming and open trips' permits. */
export function createLinkedPermitsTask(context: SyncContext, parts: LinkedPermitsParts): Task {
  const { store, state, clock } = context;
  const { api, connection, permits } = parts;
  const answeredIds = new Set<string>();

  function findDuePermitId(): string | undefined {
    const nowMs = clock.now();
    const today = getLocalDate(nowMs);
    const saved = store.get(state.permits);
    const openTripIds = store.get(state.openTripIds);
    const linkedIds = sortByRelevance(store.get(state.tripIndex), today)
      .filter(({ trip }) => isUpcoming(trip, today) || openTripIds.includes(trip.id))
      .flatMap(indexed => indexed.permits.map(link => link.permitId))
      .filter(
        id => !hasFreshDetail(saved.get(id), nowMs) || !hasFreshWindows(saved.get(id), nowMs),
      );
    // The watchlist's own response brings its permits' windows.
    const watchedIds = (store.get(state.watchlist) ?? [])
      .map(item => item.permitId)
      .filter(
        id => answeredIds.size < MAX_ANSWERS_FOR_WATCHLIST && !hasFreshDetail(saved.get(id), nowMs),
      );
    return [...linkedIds, ...watchedIds].find(id => !answeredIds.has(id));
  }

  async function refreshPermit(permitId: string): Promise<void> {
    try {
      permits.save([await fetchPermit(api, permitId, { retry: false })]);
    } catch (error) {
      // The server's own error concerns this permit alone, so the others are still fetched.
      if (error instanceof NetworkError) throw error;
    }
    answeredIds.add(permitId);
    clock.setTimer(() => answeredIds.delete(permitId), REFETCH_INTERVAL_MS);
  }

  return createTask(context, async () => {
    while (connection.isOnline()) {
      const permitId = findDuePermitId();
      if (!permitId) return;
      await refreshPermit(permitId);
    }
  });
}
