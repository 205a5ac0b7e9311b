import { getLocalDate, isUpcoming } from "@trailmuster/contract/dates";
import type { TripSummary } from "@trailmuster/contract/trips";
import { fetchTripSummaries } from "@/services/api/trips";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { writeCache } from "../storage/budget";
import { KEYS } from "../storage/format";
import type { CatchUp } from "./catchUp";
import type { ReadMarks } from "./readMarks";
import { indexSummary, sortByRelevance } from "./tripIndex";
import type { TripStore } from "./tripStore";

interface RefreshParts {
  connection: Connection;
  trips: TripStore;
  catchUp: CatchUp;
  readMarks: ReadMarks;
}

function indexSummaries({ store, state }: SyncContext, summaries: readonly TripSummary[]): void {
  const index = { ...store.get(state.tripIndex) };
  const accessErrors = store.get(state.accessErrors);
  for (const summary of summaries.filter(({ id }) => !accessErrors[id])) {
    const snapshot = store.get(state.snapshots)[summary.id] ?? index[summary.id]?.stored;
    // The list can predate a live event. After a restore, the catch-up corrects both.
    if (snapshot && snapshot.stamp > summary.stamp) continue;
    index[summary.id] = indexSummary(index[summary.id], summary);
  }
  store.set(state.tripIndex, index);
}

/**
 * Returns the trips that only their own `changes` can settle. The list can predate a creation,
 * a join or a removal, so it never drops a trip or restores a dropped one.
 */
function findUnsettledTripIds(
  { store, state }: SyncContext,
  serverStamps: ReadonlyMap<string, number>,
): Set<string> {
  const droppedIds = Object.keys(store.get(state.accessErrors));
  const openIds = store.get(state.openTripIds).filter(id => !droppedIds.includes(id));
  const indexedIds = Object.keys(store.get(state.tripIndex));
  const draftIds = Object.keys(store.get(state.drafts)).filter(id => !droppedIds.includes(id));
  const unlisted = [...indexedIds, ...openIds, ...draftIds].filter(id => !serverStamps.has(id));
  const relisted = droppedIds.filter(id => serverStamps.has(id));
  const withAcceptedChanges = store
    .get(state.outbox)
    .filter(submission => submission.state.status === "accepted")
    .flatMap(({ change }) => ("tripId" in change ? [change.tripId] : []));
  return new Set([...unlisted, ...relisted, ...withAcceptedChanges]);
}

function saveRefreshedAt(context: SyncContext, epochMs: number): Promise<unknown> {
  context.store.set(context.state.refreshedAt, epochMs);
  return writeCache(context, KEYS.refreshedAt, epochMs);
}

/** Fetches the list of trips, then catches up on each one that is upcoming, open or saved. */
export async function refreshTrips(context: SyncContext, parts: RefreshParts): Promise<void> {
  const { store, state, clock } = context;
  const { connection, trips, catchUp } = parts;
  const startedAt = clock.now();
  const today = getLocalDate(startedAt);
  const summaries = await fetchTripSummaries(connection.api);
  const serverStamps = new Map(summaries.map(({ id, stamp }) => [id, stamp]));
  indexSummaries(context, summaries);
  parts.readMarks.reconcile(summaries);
  await trips.flush();
  // The list alone is saved data, and needs a time even if the first refresh gets no further.
  if (store.get(state.refreshedAt) === null) await saveRefreshedAt(context, startedAt);

  const results = await Promise.all(
    [...findUnsettledTripIds(context, serverStamps)].map(catchUp.run),
  );
  // One at a time, so that a weak signal is spent on the soonest trip first.
  for (const { trip, stored } of sortByRelevance(store.get(state.tripIndex), today)) {
    const serverStamp = serverStamps.get(trip.id);
    const isKept =
      isUpcoming(trip, today) || stored || store.get(state.openTripIds).includes(trip.id);
    if (!connection.isOnline()) return;
    if (serverStamp && isKept) results.push(await catchUp.runIfBehind(trip.id, serverStamp));
  }
  if (!results.includes(false)) await saveRefreshedAt(context, startedAt);
}
