import type { Atom } from "jotai/vanilla";
import { listSubjectIds, type Submission } from "../outbox/submission";
import type { SyncState } from "../state";
import { COLLECTIONS } from "../trips/collections";
import type { TripView } from "../views";
import { applyOutbox } from "./applyOutbox";
import { createSharedAtom, shareRecords, shareSet, shareValue } from "./sharing";

function shareView(next: TripView, previous: TripView): TripView {
  const view: TripView = {
    trip: shareValue(next.trip, previous.trip),
    members: shareRecords(next.members, previous.members, COLLECTIONS.members.getKey),
    invites: shareRecords(next.invites, previous.invites, COLLECTIONS.invites.getKey),
    gear: shareRecords(next.gear, previous.gear, COLLECTIONS.gear.getKey),
    messages: shareRecords(next.messages, previous.messages, COLLECTIONS.messages.getKey),
    hasOlderMessages: next.hasOlderMessages,
    permits: shareRecords(next.permits, previous.permits, COLLECTIONS.permits.getKey),
    entries: shareRecords(next.entries, previous.entries, COLLECTIONS.entries.getKey),
    pendingIds: shareSet(next.pendingIds, previous.pendingIds),
  };
  const fields = Object.keys(view) as (keyof TripView)[];
  return fields.every(field => view[field] === previous[field]) ? previous : view;
}

export function createTripViewAtom(
  state: SyncState,
  waitingSubmissions: Atom<Submission[]>,
  tripId: string,
): Atom<TripView | undefined> {
  return createSharedAtom<TripView | undefined>(
    get => {
      const inputs = { profile: get(state.profile), permits: get(state.permits) };
      const snapshot = applyOutbox(tripId, get(state.snapshots)[tripId], get(state.outbox), inputs);
      if (!snapshot) return undefined;
      const pendingIds = listSubjectIds(get(waitingSubmissions), tripId);
      const { stamp, olderMessagesStamp, ...records } = snapshot;
      return { ...records, pendingIds: new Set(pendingIds) };
    },
    (next, previous) => (next && previous ? shareView(next, previous) : next),
  );
}
