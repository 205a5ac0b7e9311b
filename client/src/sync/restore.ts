import * as z from "zod";
import type { SyncContext } from "./context";
import type { EngineParts } from "./parts";
import { setStoredInfo } from "./storage/budget";
import { KEYS, selectIds } from "./storage/format";
import { loadDraft } from "./trips/drafts";
import { loadLostTrip } from "./trips/lostTrips";
import { tripIndexSchema } from "./trips/tripIndex";

async function loadRefreshedAt({ store, state, storage }: SyncContext): Promise<void> {
  store.set(state.refreshedAt, (await storage.read(KEYS.refreshedAt, z.number())) ?? null);
}

async function loadIndex({ store, state, storage }: SyncContext): Promise<void> {
  store.set(state.tripIndex, (await storage.read(KEYS.tripIndex, tripIndexSchema)) ?? {});
}

/** The index and the snapshots are separate values, so a kill or damage can leave them at odds. */
async function reconcileIndex(
  context: SyncContext,
  { trips }: EngineParts,
  storedTripIds: string[],
): Promise<void> {
  const index = context.store.get(context.state.tripIndex);
  for (const { trip, stored } of Object.values(index)) {
    if (stored && !storedTripIds.includes(trip.id)) setStoredInfo(context, trip.id, null);
  }
  await Promise.all(storedTripIds.filter(id => !index[id]?.stored).map(trips.load));
}

/** A kill can leave a trip's chunks without their manifest. */
async function removeOrphanedChunks(
  { storage }: SyncContext,
  keys: readonly string[],
): Promise<void> {
  const storedTripIds = new Set(selectIds(keys, KEYS.trip));
  const orphans = selectIds(keys, KEYS.tripChunk).filter(
    path => !storedTripIds.has(path.split("/")[0] ?? ""),
  );
  await Promise.all(orphans.map(path => storage.remove(KEYS.tripChunk + path)));
}

function resumeOutbox({ store, state }: SyncContext, { submitter, sender }: EngineParts): void {
  for (const submission of store.get(state.outbox)) submitter.resumeHold(submission);
  sender.drainAll();
}

/** Reads what the first screen needs. A trip's snapshot is read when it is opened or changes. */
export async function restoreState(context: SyncContext, parts: EngineParts): Promise<void> {
  const keys = await context.storage.listKeys();
  await Promise.all([
    parts.outbox.load(selectIds(keys, KEYS.outbox)),
    parts.readMarks.load(),
    parts.watchlist.load(),
    loadRefreshedAt(context),
    loadIndex(context),
    ...selectIds(keys, KEYS.draft).map(tripId => loadDraft(context, tripId)),
    ...selectIds(keys, KEYS.lostTrip).map(tripId => loadLostTrip(context, tripId)),
  ]);
  await reconcileIndex(context, parts, selectIds(keys, KEYS.trip));
  await removeOrphanedChunks(context, keys);
  // Last, because the values above decide which permits are pinned.
  await parts.permits.load();
  resumeOutbox(context, parts);
  const { store, state, signal } = context;
  signal.addEventListener(
    "abort",
    store.sub(state.unreadableSubmissions, () => resumeOutbox(context, parts)),
  );
}
