import { getLocalDate, isUpcoming } from "@trailmuster/contract/dates";
import { getQueueId } from "../changes";
import type { SyncContext } from "../context";
import { memoizeByKey, omitKey } from "../keyed";
import type { OutboxStore } from "../outbox/outboxStore";
import { reportCacheFailure, setStoredInfo, writeCache, writeSnapshot } from "../storage/budget";
import { KEYS } from "../storage/format";
import { readTrip, removeTrip } from "../storage/tripValues";
import { createTask } from "../task";
import type { TripSnapshot } from "./snapshot";
import { indexSnapshot } from "./tripIndex";

/** Groups a burst of events into one write. A kill in between loses only what catch-up restores. */
const SAVE_DELAY_MS = 500;

/** Confirmed trips and their index, in memory and in storage. */
export interface TripStore {
  /** Reads the snapshot from storage on first use. */
  load(tripId: string): Promise<void>;
  /** Reads a snapshot that another browser tab has written. Resolves to false if there is none. */
  reload(tripId: string): Promise<boolean>;
  /** Writes the snapshot in memory again, after two tabs' writes left a chunk missing. */
  repair(tripId: string): void;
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
    const readMark = store.get(state.readMarks)[tripId];
    store.set(state.snapshots, snapshots => ({ ...snapshots, [tripId]: snapshot }));
    store.set(state.tripIndex, index => ({
      ...index,
      [tripId]: indexSnapshot(index[tripId], snapshot, { userId, readMark }),
    }));
  }

  async function reloadSnapshot(tripId: string): Promise<boolean> {
    const stored = await readTrip(storage, tripId);
    if (!stored) {
      setStoredInfo(context, tripId, null);
      return false;
    }
    const { snapshot, byteCount } = stored;
    if (snapshot.stamp > (getSnapshot(tripId)?.stamp ?? 0)) {
      storedSnapshots.add(snapshot);
      setSnapshot(snapshot);
    }
    setStoredInfo(context, tripId, {
      stamp: snapshot.stamp,
      appVersion: snapshot.appVersion,
      byteCount,
    });
    return true;
  }

  const load = memoizeByKey(async tripId => {
    await reloadSnapshot(tripId);
    store.set(state.loadedTripIds, ids => ({ ...ids, [tripId]: true }));
  });

  /** Resolves to the stamp up to which accepted changes need not stay in the outbox. */
  async function saveTrip(tripId: string): Promise<number> {
    const snapshot = getSnapshot(tripId);
    if (!snapshot) {
      await removeTrip(storage, tripId);
      return Number.POSITIVE_INFINITY;
    }
    if (storedSnapshots.has(snapshot) || (await writeSnapshot(context, snapshot))) {
      storedSnapshots.add(snapshot);
      return snapshot.stamp;
    }
    if (isUpcoming(snapshot.trip, getLocalDate(clock.now()))) reportCacheFailure(context);
    const olderCopy = store.get(state.tripIndex)[tripId]?.stored;
    if (olderCopy) changedTripIds.add(tripId);
    // The next launch would open the older copy, which lacks the changes accepted since.
    return (olderCopy ?? snapshot).stamp;
  }

  const saveTask = createTask(context, async () => {
    const savedStamps = new Map<string, number>();
    for (const tripId of [...changedTripIds]) {
      changedTripIds.delete(tripId);
      try {
        savedStamps.set(tripId, await saveTrip(tripId));
      } catch (error) {
        changedTripIds.add(tripId);
        throw error;
      }
    }
    if (!(await writeCache(context, KEYS.tripIndex, store.get(state.tripIndex)))) return;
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
    repair(tripId) {
      const snapshot = getSnapshot(tripId);
      if (snapshot && storedSnapshots.delete(snapshot)) scheduleSave(tripId);
    },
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
