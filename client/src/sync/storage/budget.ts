// Android's AsyncStorage holds 6 MB and a browser's localStorage about 5 MB. Trips take at most
// TRIPS_BUDGET_BYTES and permits 1 MB, which leaves the rest to the outbox.
import { getLocalDate } from "@/core/dates";
import type { SyncContext } from "../context";
import type { TripSnapshot } from "../trips/snapshot";
import { type IndexedTrip, sortByRelevance } from "../trips/tripIndex";
import { countBytes, KEYS, MAX_VALUE_BYTES, takeWithinBytes } from "./format";

const TRIPS_BUDGET_BYTES = 3_000_000;
const CHAT_BUDGET_BYTES = 200_000;
/** Allows for the database's own overhead when judging whether enough space was freed. */
const EVICTION_MARGIN_BYTES = 16_000;

function listByRelevance({ store, state, clock }: SyncContext): IndexedTrip[] {
  return sortByRelevance(store.get(state.tripIndex), getLocalDate(clock.now()));
}

function sumStoredBytes(indexedTrips: readonly IndexedTrip[]): number {
  return indexedTrips.reduce((sum, { stored }) => sum + (stored?.byteCount ?? 0), 0);
}

export function setStoredInfo(
  { store, state }: SyncContext,
  tripId: string,
  stored: IndexedTrip["stored"],
): void {
  store.set(state.tripIndex, index => {
    const indexed = index[tripId];
    return indexed ? { ...index, [tripId]: { ...indexed, stored } } : index;
  });
}

async function evictTrip(context: SyncContext, tripId: string): Promise<void> {
  await context.storage.remove(KEYS.trip + tripId);
  setStoredInfo(context, tripId, null);
}

/** Evicts `candidates` from the last while the write fails and lack of space can be the cause. */
async function writeWithEviction(
  context: SyncContext,
  key: string,
  data: unknown,
  candidates: readonly IndexedTrip[],
): Promise<boolean> {
  const remaining = candidates.filter(({ stored }) => stored);
  const evicted: IndexedTrip[] = [];
  while (!(await context.storage.write(key, data))) {
    const indexed = remaining.pop();
    if (!indexed || sumStoredBytes(evicted) > countBytes(data) + EVICTION_MARGIN_BYTES)
      return false;
    await evictTrip(context, indexed.trip.id);
    evicted.push(indexed);
  }
  return true;
}

/** Writes a value that the server cannot restore. The caches are evicted to make room for it. */
export async function writeUserInput(
  context: SyncContext,
  key: string,
  data: unknown,
): Promise<boolean> {
  if (countBytes(data) > MAX_VALUE_BYTES) return false;
  if (await context.storage.write(key, data)) return true;
  await context.storage.remove(KEYS.permits);
  const isWritten = await writeWithEviction(context, key, data, listByRelevance(context));
  reportCacheFailure(context);
  return isWritten;
}

/** Writes a value that the server can restore, and tells the user if that fails. */
export async function writeCache(context: SyncContext, key: string, data: unknown): Promise<void> {
  if (!(await context.storage.write(key, data))) reportCacheFailure(context);
}

/** Reports once per launch: while storage is full, every poll fails to save. */
export function reportCacheFailure({ store, state }: SyncContext): void {
  if (store.get(state.hasReportedCacheFailure)) return;
  store.set(state.hasReportedCacheFailure, true);
  store.set(state.notice, { kind: "cacheNotSaved" });
}

function trimMessages(snapshot: TripSnapshot): TripSnapshot {
  const messages = takeWithinBytes([...snapshot.messages].reverse(), CHAT_BUDGET_BYTES).reverse();
  const isTrimmed = messages.length < snapshot.messages.length;
  return isTrimmed ? { ...snapshot, messages, hasOlderMessages: true } : snapshot;
}

/** Writes `snapshot` with its recent chat, at the expense of less relevant trips only. */
export async function writeSnapshot(
  context: SyncContext,
  snapshot: TripSnapshot,
): Promise<boolean> {
  const tripId = snapshot.trip.id;
  const trimmed = trimMessages(snapshot);
  const byteCount = countBytes(trimmed);
  const indexedTrips = listByRelevance(context);
  const position = indexedTrips.findIndex(({ trip }) => trip.id === tripId);
  const freeBytes =
    TRIPS_BUDGET_BYTES - sumStoredBytes(indexedTrips.slice(0, position)) - byteCount;
  if (byteCount > MAX_VALUE_BYTES || freeBytes < 0) return false;

  const lessRelevant = indexedTrips.slice(position + 1).filter(({ stored }) => stored);
  while (sumStoredBytes(lessRelevant) > freeBytes) {
    const indexed = lessRelevant.pop();
    if (indexed) await evictTrip(context, indexed.trip.id);
  }
  const isWritten = await writeWithEviction(context, KEYS.trip + tripId, trimmed, lessRelevant);
  if (isWritten) setStoredInfo(context, tripId, { stamp: snapshot.stamp, byteCount });
  return isWritten;
}
