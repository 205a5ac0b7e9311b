import type { ApiClient } from "@/services/api/client";
import { fetchMessagesBefore } from "@/services/api/trips";
import { prependMessages } from "./reducer";
import type { TripStore } from "./tripStore";

/** Adds the page of messages that precedes the loaded ones. Rejects if the request fails. */
export async function loadOlderMessages(
  api: ApiClient,
  trips: TripStore,
  tripId: string,
): Promise<void> {
  const initial = trips.get(tripId);
  const oldestId = initial?.messages[0]?.id;
  if (!initial?.hasOlderMessages || !oldestId) return;
  const page = await fetchMessagesBefore(api, tripId, oldestId);

  const current = trips.get(tripId);
  if (current?.messages[0]?.id !== oldestId) return;
  // A message in `page` may have been deleted since it was read, and that event will not recur.
  if (current.olderMessagesStamp !== initial.olderMessagesStamp) {
    return loadOlderMessages(api, trips, tripId);
  }
  trips.put(prependMessages(current, page));
}
