import {
  type Collections,
  type KindName,
  mapKinds,
  type RecordOf,
} from "@trailmuster/contract/kinds";
import type { Atom } from "jotai/vanilla";
import { findActor } from "@/core/members";
import { getCollection } from "../kinds/registry";
import { listSubjectIds, type Submission } from "../outbox/submission";
import type { SyncState } from "../state";
import type { TripView } from "../views";
import { applyOutbox } from "./applyOutbox";
import { createSharedAtom, shareRecords, shareSet, shareValue } from "./sharing";

function shareView(next: TripView, previous: TripView): TripView {
  const collections = mapKinds(name =>
    shareRecords<RecordOf<KindName>>(next[name], previous[name], getCollection(name).getKey),
  );
  const view: TripView = {
    ...(collections as Collections),
    trip: shareValue(next.trip, previous.trip),
    hasOlder: shareValue(next.hasOlder, previous.hasOlder),
    actor: shareValue(next.actor, previous.actor),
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
      const { stamp, appVersion, olderRecordStamp, ...records } = snapshot;
      const actor = findActor(snapshot.members, inputs.profile.id);
      return { ...records, actor, pendingIds: new Set(pendingIds) };
    },
    (next, previous) => (next && previous ? shareView(next, previous) : next),
  );
}
