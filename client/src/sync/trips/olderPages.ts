import type { PagedKindName } from "@trailmuster/contract/kinds";
import type { ApiClient } from "@/services/api/client";
import { fetchPageBefore } from "@/services/api/trips";
import { prependPage } from "./reducer";
import type { TripStore } from "./tripStore";

/** Adds the page that precedes the loaded records of a paged kind. Rejects if the request fails. */
export async function loadOlderPage(
  api: ApiClient,
  trips: TripStore,
  tripId: string,
  name: PagedKindName,
): Promise<void> {
  const initial = trips.get(tripId);
  const oldestId = initial?.[name][0]?.id;
  if (!initial?.hasOlder[name] || !oldestId) return;
  const page = await fetchPageBefore(api, tripId, name, oldestId);

  const current = trips.get(tripId);
  if (current?.[name][0]?.id !== oldestId) return;
  // A record in `page` may have changed since it was read, and that event will not recur.
  if (current.olderRecordStamp !== initial.olderRecordStamp) {
    return loadOlderPage(api, trips, tripId, name);
  }
  trips.put(prependPage(current, name, page));
}
