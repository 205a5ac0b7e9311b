import { SECOND_MS } from "@trailmuster/contract/durations";
import { isRefusal } from "@trailmuster/contract/errors";
import type { ReadMark } from "@trailmuster/contract/readMarks";
import type { TripSummary } from "@trailmuster/contract/trips";
import isEqual from "fast-deep-equal";
import { sendReadMark } from "@/services/api/readMarks";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { writeCache } from "../storage/budget";
import { KEYS } from "../storage/format";
import { createTask } from "../task";
import {
  type DeviceReadMark,
  EMPTY_READ_MARK,
  mergeReadMarks,
  storedReadMarksSchema,
} from "./deviceReadMark";
import type { TripStore } from "./tripStore";

/** Groups the marks of one scroll, or of a burst of messages, into one request. */
const SEND_DELAY_MS = SECOND_MS;

/**
 * How far the user has read each trip. Marks bypass the outbox: they only grow, so comparing them
 * with the trip list shows which the server lacks.
 */
export interface ReadMarks {
  /** Reads the marks at launch, or after another browser tab has changed them. */
  load(): Promise<void>;
  markRead(tripId: string, mark: Partial<ReadMark>): void;
  /** Sends the mark even if it has not moved, which lets the trip's catch-up mail resume. */
  markOpened(tripId: string): void;
  receiveMark(tripId: string, serverMark: ReadMark): void;
  /** Takes the server's marks, and sends those that are ahead on this device. */
  reconcile(summaries: readonly TripSummary[]): void;
  sendNow(): Promise<boolean>;
}

export function createReadMarks(
  context: SyncContext,
  { connection, trips }: { connection: Connection; trips: TripStore },
): ReadMarks {
  const { store, state, storage } = context;
  const unsentTripIds = new Set<string>();

  function getMark(tripId: string): DeviceReadMark {
    return store.get(state.readMarks)[tripId] ?? EMPTY_READ_MARK;
  }

  async function recountUnread(tripId: string): Promise<void> {
    const unreadCounts = store.get(state.tripIndex)[tripId]?.unreadCounts ?? {};
    if (Object.keys(unreadCounts).length === 0) return;
    if (!trips.get(tripId)) await trips.load(tripId);
    const snapshot = trips.get(tripId);
    if (snapshot) trips.put(snapshot);
  }

  /** Returns false if the stored mark is already at or past `mark`. */
  function advanceMark(tripId: string, mark: Partial<DeviceReadMark>): boolean {
    const merged = mergeReadMarks(getMark(tripId), mark);
    if (isEqual(merged, getMark(tripId))) return false;
    store.set(state.readMarks, marks => ({ ...marks, [tripId]: merged }));
    recountUnread(tripId);
    return true;
  }

  const saveTask = createTask(context, async () => {
    await writeCache(context, KEYS.lastReadAt, store.get(state.readMarks));
  });

  const sendTask = createTask(context, async () => {
    for (const tripId of [...unsentTripIds]) {
      // `reconcile` runs the task again after a reconnection.
      if (!connection.isOnline()) return;
      unsentTripIds.delete(tripId);
      if (!store.get(state.tripIndex)[tripId]) continue;
      await sendReadMark(connection.api, tripId, getMark(tripId)).catch(error => {
        if (isRefusal(error)) return;
        unsentTripIds.add(tripId);
        throw error;
      });
    }
  });

  function scheduleSend(tripId: string): void {
    unsentTripIds.add(tripId);
    sendTask.schedule(SEND_DELAY_MS);
  }

  function receiveMark(tripId: string, serverMark: ReadMark): void {
    const remoteStamp = serverMark.stamp > getMark(tripId).stamp ? serverMark.stamp : 0;
    if (advanceMark(tripId, { ...serverMark, remoteStamp })) saveTask.run();
  }

  function reconcileTrip(summary: TripSummary): void {
    const { id, stamp: latestStamp, readMark: serverMark = EMPTY_READ_MARK } = summary;
    const mark = getMark(id);
    // The server stores no stamp past `latestStamp`, which a database restore can lower.
    const isAhead =
      Math.min(mark.stamp, latestStamp) > serverMark.stamp ||
      Math.min(mark.activityStamp, latestStamp) > serverMark.activityStamp;
    if (isAhead || unsentTripIds.has(id)) scheduleSend(id);
    receiveMark(id, serverMark);
  }

  return {
    async load() {
      const marks = (await storage.read(KEYS.lastReadAt, storedReadMarksSchema)) ?? {};
      for (const [tripId, mark] of Object.entries(marks)) advanceMark(tripId, mark);
    },
    markRead(tripId, mark) {
      if (!advanceMark(tripId, mark)) return;
      saveTask.run();
      scheduleSend(tripId);
    },
    markOpened: scheduleSend,
    receiveMark,
    reconcile(summaries) {
      for (const summary of summaries) reconcileTrip(summary);
    },
    sendNow: sendTask.run,
  };
}
