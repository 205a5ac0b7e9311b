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

interface LinkedPermitsParts {
  api: ApiClient;
  connection: Connection;
  permits: PermitStore;
}

function isFresh(permit: SavedPermit | undefined, nowMs: number): boolean {
  return (
    permit !== undefined &&
    isPermitDetail(permit) &&
    nowMs - Date.parse(permit.fetchedAt) < DAY_MS &&
    permit.windowsFetchedAt !== null &&
    nowMs - Date.parse(permit.windowsFetchedAt) < HOUR_MS
  );
}

/** Returns the task that saves the details of the permits linked to upcoming and open trips. */
export function createLinkedPermitsTask(context: SyncContext, parts: LinkedPermitsParts): Task {
  const { store, state, clock } = context;
  const { api, connection, permits } = parts;
  const answeredIds = new Set<string>();

  function findDuePermitId(): string | undefined {
    const today = getLocalDate(clock.now());
    const openTripIds = store.get(state.openTripIds);
    return sortByRelevance(store.get(state.tripIndex), today)
      .filter(({ trip }) => isUpcoming(trip, today) || openTripIds.includes(trip.id))
      .flatMap(indexed => indexed.permits.map(link => link.permitId))
      .find(id => !answeredIds.has(id) && !isFresh(store.get(state.permits).get(id), clock.now()));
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
