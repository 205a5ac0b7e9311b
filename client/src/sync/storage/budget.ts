// Decides what is stored when there is no room for everything.

import { getLocalDate } from "@trailmuster/contract/dates";
import { PAGED_KIND_NAMES, type PagedKindName } from "@trailmuster/contract/kinds";
import type { SyncContext } from "../context";
import type { TripSnapshot } from "../trips/snapshot";
import { type IndexedTrip, sortByRelevance } from "../trips/tripIndex";
import { countBytes, encodeValue, KEYS, MAX_VALUE_BYTES, takeWithinBytes } from "./format";
import { planTripWrite, removeTrip } from "./tripValues";

const PAGED_KIND_BUDGET_BYTES = 200_000;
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
  await removeTrip(context.storage, tripId);
  setStoredInfo(context, tripId, null);
}

/** Evicts `candidates` from the last while the write fails and lack of space can be the cause. */
async function writeWithEviction(
  context: SyncContext,
  key: string,
  text: string,
  candidates: readonly IndexedTrip[],
): Promise<boolean> {
  const remaining = candidates.filter(({ stored }) => stored);
  const evicted: IndexedTrip[] = [];
  while (!(await context.storage.writeText(key, text))) {
    const indexed = remaining.pop();
    if (!indexed || sumStoredBytes(evicted) > countBytes(text) + EVICTION_MARGIN_BYTES)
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
  const text = encodeValue(data);
  if (countBytes(text) > MAX_VALUE_BYTES) return false;
  if (await context.storage.writeText(key, text)) return true;
  await context.storage.remove(KEYS.permits);
  const isWritten = await writeWithEviction(context, key, text, listByRelevance(context));
  reportCacheFailure(context);
  return isWritten;
}

/** Writes a value that the server can restore, and tells the user if that fails. */
export async function writeCache(
  context: SyncContext,
  key: string,
  data: unknown,
): Promise<boolean> {
  const isWritten = await context.storage.write(key, data);
  if (!isWritten) reportCacheFailure(context);
  return isWritten;
}

/** Reports once per launch: while storage is full, every poll fails to save. */
export function reportCacheFailure({ store, state }: SyncContext): void {
  if (store.get(state.hasReportedCacheFailure)) return;
  store.set(state.hasReportedCacheFailure, true);
  store.set(state.notice, { kind: "cacheNotSaved" });
}

function trimPages(snapshot: TripSnapshot, name: PagedKindName): TripSnapshot {
  const records = takeWithinBytes([...snapshot[name]].reverse(), PAGED_KIND_BUDGET_BYTES).reverse();
  if (records.length === snapshot[name].length) return snapshot;
  return { ...snapshot, [name]: records, hasOlder: { ...snapshot.hasOlder, [name]: true } };
}

/** Writes what changed in `snapshot` and its recent pages, at the expense of less relevant trips. */
export async function writeSnapshot(
  context: SyncContext,
  snapshot: TripSnapshot,
): Promise<boolean> {
  const { storage } = context;
  const { trip, stamp, appVersion } = snapshot;
  const trimmed = PAGED_KIND_NAMES.reduce(trimPages, snapshot);
  const { values, obsoleteKeys, byteCount } = await planTripWrite(context, trimmed);
  const indexedTrips = listByRelevance(context);
  const position = indexedTrips.findIndex(indexed => indexed.trip.id === trip.id);
  const freeBytes =
    storage.tripBudgetBytes - sumStoredBytes(indexedTrips.slice(0, position)) - byteCount;
  if (freeBytes < 0) return false;

  const listLessRelevant = (): IndexedTrip[] =>
    listByRelevance(context)
      .slice(position + 1)
      .filter(({ stored }) => stored);
  const lessRelevant = listLessRelevant();
  while (sumStoredBytes(lessRelevant) > freeBytes) {
    const indexed = lessRelevant.pop();
    if (indexed) await evictTrip(context, indexed.trip.id);
  }
  for (const [index, { key, text }] of values.entries()) {
    if (await writeWithEviction(context, key, text, listLessRelevant())) continue;
    await Promise.all(values.slice(0, index).map(written => storage.remove(written.key)));
    return false;
  }
  setStoredInfo(context, trip.id, { stamp, appVersion, byteCount });
  await Promise.all(obsoleteKeys.map(storage.remove));
  return true;
}
