import type { SnapshotPage } from "@trailmuster/contract/events";
import type { ApiClient } from "@/services/api/client";
import { fetchSnapshotPage } from "@/services/api/trips";
import type { SyncContext } from "../context";
import { omitKey } from "../keyed";
import { buildSnapshot } from "./reducer";
import type { TripSnapshot } from "./snapshot";

/** Returns the share of a trip that `pages` hold, from 0 to 1, or undefined before the first. */
export function getFetchProgress(pages: readonly SnapshotPage[] = []): number | undefined {
  const lastPage = pages.at(-1);
  return lastPage && pages.length / (pages.length + lastPage.remainingPageCount);
}

export function discardFetchedPages({ store, state }: SyncContext, tripId: string): void {
  store.set(state.fetchedPages, pagesByTripId => omitKey(pagesByTripId, tripId));
}

/** Fetches the whole trip, page by page. After a failure, the next call resumes at the failed page. */
export async function fetchSnapshot(
  context: SyncContext,
  api: ApiClient,
  tripId: string,
): Promise<TripSnapshot> {
  const { store, state, appVersion, signal } = context;
  const earlierPages = store.get(state.fetchedPages)[tripId] ?? [];
  const page = await fetchSnapshotPage(api, tripId, earlierPages.at(-1)?.cursor, signal);
  const pages = page.diverged ? [] : [...earlierPages, page];
  if (page.diverged || page.cursor) {
    store.set(state.fetchedPages, pagesByTripId => ({ ...pagesByTripId, [tripId]: pages }));
    return fetchSnapshot(context, api, tripId);
  }
  discardFetchedPages(context, tripId);
  const events = pages.flatMap(({ events }) => events);
  return buildSnapshot({ events, stamp: page.stamp }, appVersion);
}
