import { getLocalDate, isUpcoming } from "@/core/dates";
import { getQueueId } from "../changes";
import type { SyncContext } from "../context";
import { memoizeByKey, omitKey } from "../keyed";
import type { OutboxStore } from "../outbox/outboxStore";
import { reportCacheFailure, setStoredInfo, writeCache, writeSnapshot } from "../storage/budget";
import { countBytes, KEYS } from "../storage/format";
import { createTask } from "../task";
import { type TripSnapshot, tripSnapshotSchema } from "./snapshot";
import { indexSnapshot } from "./tripIndex";

/** Groups a burst of events into one write. A kill in between loses only what catch-up restores. */
const SAVE_DELAY_MS = 500;

/** Confirmed trips and their index, in memory and in storage. */
export interface TripStore {
  /** Reads the snapshot from storage on first use. */
  load(tripId: string): Promise<void>;
  /** Reads a snapshot that another browser tab has written. Resolves to false if there is none. */
  reload(tripId: string): Promise<boolean>;
  get(tripId: string): TripSnapshot | undefined;
  /** Replaces the snapshot in memory, and schedules its write. */
  put(snapshot: TripSnapshot): void;
  drop(tripId: string): void;
  /** Writes the index and every changed snapshot now. */
  flush(): Promise<boolean>;
}

export function createTripStore(context: SyncContext, outbox: OutboxStore): TripStore {
  const { store, state, storage, clock, userId } = context;
  const changedTripIds = new Set<string>();
  const storedSnapshots = new WeakSet<TripSnapshot>();

  function getSnapshot(tripId: string): TripSnapshot | undefined {
    return store.get(state.snapshots)[tripId];
  }

  function setSnapshot(snapshot: TripSnapshot): void {
    const tripId = snapshot.trip.id;
    const lastReadAt = store.get(state.lastReadAt)[tripId] ?? "";
    store.set(state.snapshots, snapshots => ({ ...snapshots, [tripId]: snapshot }));
    store.set(state.tripIndex, index => ({
      ...index,
      [tripId]: indexSnapshot(index[tripId], snapshot, { userId, lastReadAt }),
    }));
  }

  async function reloadSnapshot(tripId: string): Promise<boolean> {
    const snapshot = await storage.read(KEYS.trip + tripId, tripSnapshotSchema);
    if (snapshot && snapshot.stamp > (getSnapshot(tripId)?.stamp ?? 0)) {
      storedSnapshots.add(snapshot);
      setSnapshot(snapshot);
    }
    const stored = snapshot ? { stamp: snapshot.stamp, byteCount: countBytes(snapshot) } : null;
    setStoredInfo(context, tripId, stored);
    return snapshot !== undefined;
  }

  const load = memoizeByKey(async tripId => {
    await reloadSnapshot(tripId);
    store.set(state.loadedTripIds, ids => ({ ...ids, [tripId]: true }));
  });

  async function saveSnapshot(snapshot: TripSnapshot): Promise<void> {
    if (storedSnapshots.has(snapshot)) return;
    if (await writeSnapshot(context, snapshot)) storedSnapshots.add(snapshot);
    else if (isUpcoming(snapshot.trip, getLocalDate(clock.now()))) reportCacheFailure(context);
  }

  const saveTask = createTask(context, async () => {
    const savedStamps = new Map<string, number>();
    for (const tripId of [...changedTripIds]) {
      changedTripIds.delete(tripId);
      const snapshot = getSnapshot(tripId);
      if (snapshot) await saveSnapshot(snapshot);
      else await storage.remove(KEYS.trip + tripId);
      savedStamps.set(tripId, snapshot?.stamp ?? Number.POSITIVE_INFINITY);
    }
    await writeCache(context, KEYS.tripIndex, store.get(state.tripIndex));
    // Last, so that after a kill at any step a change is in the outbox or in the snapshot.
    await outbox.remove(
      submission =>
        submission.state.status === "accepted" &&
        submission.state.stamp <= (savedStamps.get(getQueueId(submission.change)) ?? -1),
    );
  });

  function scheduleSave(tripId: string): void {
    changedTripIds.add(tripId);
    saveTask.schedule(SAVE_DELAY_MS);
  }

  return {
    load,
    reload: reloadSnapshot,
    get: getSnapshot,
    put(snapshot) {
      setSnapshot(snapshot);
      scheduleSave(snapshot.trip.id);
    },
    drop(tripId) {
      store.set(state.snapshots, snapshots => omitKey(snapshots, tripId));
      store.set(state.tripIndex, index => omitKey(index, tripId));
      scheduleSave(tripId);
    },
    flush: saveTask.run,
  };
}
