import type { Atom } from "jotai/vanilla";
import * as z from "zod";
import type { SyncContext } from "../context";
import { omitKey } from "../keyed";
import { createSharedAtom } from "../optimistic/sharing";
import type { SyncState } from "../state";
import { writeUserInput } from "../storage/budget";
import { KEYS } from "../storage/format";
import { EMPTY_DRAFT, saveDraft } from "./drafts";

const lostTripSchema = z.object({
  /** Empty if only the draft was on the device, as after a session has ended. */
  tripName: z.string(),
  isDeleted: z.boolean(),
});
/** A trip that was deleted, or that the user is no longer on. It is kept until they dismiss it. */
export type LostTrip = z.infer<typeof lostTripSchema>;

export interface LostTripNotice extends LostTrip {
  tripId: string;
  draft: string;
}

/** What screens call. */
export interface LostTrips {
  notices: Atom<LostTripNotice[]>;
  /** Also discards the trip's draft. */
  dismissNotice(tripId: string): void;
  /** Runs the user's own request to leave or delete a trip, which needs no notice without a draft. */
  runExitRequest(tripId: string, sendRequest: () => Promise<unknown>): Promise<void>;
}

function setLostTrip({ store, state }: SyncContext, tripId: string, lostTrip?: LostTrip): void {
  store.set(state.lostTrips, all =>
    lostTrip ? { ...all, [tripId]: lostTrip } : omitKey(all, tripId),
  );
}

function clearExitMark({ store, state }: SyncContext, tripId: string): void {
  store.set(state.exitingTripIds, ids => omitKey(ids, tripId));
}

export async function loadLostTrip(context: SyncContext, tripId: string): Promise<void> {
  setLostTrip(context, tripId, await context.storage.read(KEYS.lostTrip + tripId, lostTripSchema));
}

/** Await it before the trip is dropped, so that a kill cannot lose both the trip and its notice. */
export async function recordLostTrip(
  context: SyncContext,
  tripId: string,
  errorCode: string,
): Promise<void> {
  const { store, state } = context;
  const tripName = store.get(state.tripIndex)[tripId]?.trip.name ?? "";
  const isUnexpected = tripName !== "" && !store.get(state.exitingTripIds)[tripId];
  const hasDraft = Boolean(store.get(state.drafts)[tripId]?.text.trim());
  clearExitMark(context, tripId);
  if (store.get(state.lostTrips)[tripId] || !(isUnexpected || hasDraft)) return;
  const lostTrip = { tripName, isDeleted: errorCode === "trip_deleted" };
  setLostTrip(context, tripId, lostTrip);
  await writeUserInput(context, KEYS.lostTrip + tripId, lostTrip);
}

export function removeLostTrip(context: SyncContext, tripId: string): void {
  if (!context.store.get(context.state.lostTrips)[tripId]) return;
  setLostTrip(context, tripId);
  context.storage.remove(KEYS.lostTrip + tripId);
}

function createNoticesAtom(state: SyncState): Atom<LostTripNotice[]> {
  return createSharedAtom(get =>
    Object.entries(get(state.lostTrips)).map(([tripId, lostTrip]) => ({
      ...lostTrip,
      tripId,
      draft: get(state.drafts)[tripId]?.text.trim() ?? "",
    })),
  );
}

export function createLostTrips(context: SyncContext): LostTrips {
  const { store, state } = context;
  return {
    notices: createNoticesAtom(state),
    dismissNotice(tripId) {
      saveDraft(context, tripId, EMPTY_DRAFT);
      removeLostTrip(context, tripId);
    },
    async runExitRequest(tripId, sendRequest) {
      store.set(state.exitingTripIds, ids => ({ ...ids, [tripId]: true }));
      try {
        await sendRequest();
      } catch (error) {
        clearExitMark(context, tripId);
        throw error;
      }
    },
  };
}
