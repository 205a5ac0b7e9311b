import * as z from "zod";
import type { SyncContext } from "../context";
import { writeCache } from "../storage/budget";
import { KEYS } from "../storage/format";
import type { TripSnapshot } from "./snapshot";
import type { TripStore } from "./tripStore";

const readMarksSchema = z.record(z.string(), z.string());

/** How far the user has read each trip's chat on this device. */
export interface ReadMarks {
  /** Reads the marks at launch, or after another browser tab has changed them. */
  load(): Promise<void>;
  /** For a trip that is new to the device: the user has read up to their own last message. */
  initialize(snapshot: TripSnapshot): void;
  markRead(tripId: string): void;
}

export function createReadMarks(context: SyncContext, trips: TripStore): ReadMarks {
  const { store, state, storage, userId } = context;

  /** Returns false if the mark is already at or past `sentAt`. */
  function advanceMark(tripId: string, sentAt: string): boolean {
    if (sentAt <= (store.get(state.lastReadAt)[tripId] ?? "")) return false;
    store.set(state.lastReadAt, marks => ({ ...marks, [tripId]: sentAt }));
    // `put` recounts the unread messages.
    const snapshot = trips.get(tripId);
    if (snapshot) trips.put(snapshot);
    return true;
  }

  function saveMark(tripId: string, sentAt: string | undefined): void {
    if (sentAt && advanceMark(tripId, sentAt)) {
      writeCache(context, KEYS.lastReadAt, store.get(state.lastReadAt));
    }
  }

  return {
    async load() {
      const marks = (await storage.read(KEYS.lastReadAt, readMarksSchema)) ?? {};
      for (const [tripId, sentAt] of Object.entries(marks)) advanceMark(tripId, sentAt);
    },
    initialize({ trip, messages }) {
      saveMark(trip.id, messages.filter(message => message.senderId === userId).at(-1)?.sentAt);
    },
    markRead(tripId) {
      saveMark(tripId, trips.get(tripId)?.messages.at(-1)?.sentAt);
    },
  };
}
