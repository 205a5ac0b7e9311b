import { type ApiError, isRefusal, isTripAccessCode } from "@trailmuster/contract/errors";
import type { TripEvent } from "@trailmuster/contract/events";
import { fetchTripChanges } from "@/services/api/trips";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { memoizeByKey, omitKey } from "../keyed";
import type { OutboxStore } from "../outbox/outboxStore";
import { type AcceptedStamp, isAwaitingCreation, listAcceptedStamps } from "../outbox/submission";
import { createTask } from "../task";
import { recordLostTrip, removeLostTrip } from "./lostTrips";
import { reduceChanges, reduceEvents } from "./reducer";
import { discardFetchedPages, fetchSnapshot } from "./snapshotFetcher";
import type { TripStore } from "./tripStore";

/** How long an accepted change's event may take to arrive by socket before it is fetched. */
const EVENT_TIMEOUT_MS = 500;
/** Events that arrive within one frame are applied, and rendered, together. */
const EVENT_BATCH_MS = 16;

const LOST_CHANGE_REASON = "The server was restored from a backup that lacks this change.";

/** A 400 response means a malformed trip id, which only a link can supply. */
function describeUnavailableTrip({ status, message }: ApiError): string {
  return status === 400 ? "The link may be incomplete or out of date." : message;
}

/** Advances confirmed trips: by live events, and by fetching what those have missed. */
export interface CatchUp {
  /** Resolves to whether the server answered. A failure is retried in the background. */
  run(tripId: string): Promise<boolean>;
  /** Runs unless the device already has the trip at `serverStamp`. */
  runIfBehind(tripId: string, serverStamp: number): Promise<boolean>;
  /** Runs unless events bring the trip to `stamp` shortly. */
  expectStamp(tripId: string, stamp: number): void;
  receiveEvent(tripId: string, event: TripEvent): void;
  /** Removes the trip from the device. A screen that has it open shows `reason`. */
  dropTrip(tripId: string, reason: string): void;
}

interface CatchUpParts {
  connection: Connection;
  outbox: OutboxStore;
  trips: TripStore;
}

export function createCatchUp(context: SyncContext, parts: CatchUpParts): CatchUp {
  const { store, state, clock, appVersion } = context;
  const { connection, outbox, trips } = parts;

  function listAcceptedAfter(tripId: string, since: number): AcceptedStamp[] {
    return listAcceptedStamps(store.get(state.outbox), tripId).filter(({ stamp }) => stamp > since);
  }

  /**
   * `accepted` was read before the fetch that returned `fetchedStamps`. A stamp that those lack was
   * replaced by a later change, or lost in a restore.
   */
  async function refuseLostSubmissions(
    tripId: string,
    accepted: AcceptedStamp[],
    fetchedStamps: number[],
  ): Promise<void> {
    for (const { id, stamp } of [...accepted].reverse()) {
      if (fetchedStamps.includes(stamp)) return;
      if (!(await fetchTripChanges(connection.api, tripId, stamp)).diverged) return;
      await outbox.refuse([id], LOST_CHANGE_REASON);
    }
  }

  async function fetchWholeTrip(tripId: string): Promise<void> {
    const accepted = listAcceptedAfter(tripId, 0);
    const snapshot = await fetchSnapshot(context, connection.api, tripId);
    await refuseLostSubmissions(tripId, accepted, [snapshot.stamp]);
    const isOvertaken = snapshot.stamp < (trips.get(tripId)?.stamp ?? 0);
    trips.put(snapshot);
    if (isOvertaken) await fetchChanges(tripId);
  }

  async function fetchChanges(tripId: string): Promise<void> {
    const initial = trips.get(tripId);
    if (initial?.appVersion !== appVersion) return fetchWholeTrip(tripId);
    const accepted = listAcceptedAfter(tripId, initial.stamp);
    const changes = await fetchTripChanges(connection.api, tripId, initial.stamp);
    if (changes.diverged) {
      await fetchWholeTrip(tripId);
      store.set(state.notice, { kind: "tripRestored", tripName: initial.trip.name });
      return;
    }
    const fetchedStamps = changes.events.map(event => event.stamp);
    await refuseLostSubmissions(tripId, accepted, fetchedStamps);
    trips.put(reduceChanges(trips.get(tripId) ?? initial, changes));
    if (changes.more) await fetchChanges(tripId);
  }

  function dropTrip(tripId: string, reason: string): void {
    store.set(state.accessErrors, errors => ({ ...errors, [tripId]: reason }));
    discardFetchedPages(context, tripId);
    trips.drop(tripId);
  }

  const getFetchTask = memoizeByKey(tripId =>
    createTask(context, async () => {
      await trips.load(tripId);
      if (isAwaitingCreation(store.get(state.outbox), tripId)) return;
      try {
        await fetchChanges(tripId);
        store.set(state.accessErrors, errors => omitKey(errors, tripId));
        removeLostTrip(context, tripId);
      } catch (error) {
        // With nothing saved, any refusal is final: a link can hold a malformed id.
        const isFinal = isRefusal(error) && (isTripAccessCode(error.code) || !trips.get(tripId));
        if (!isFinal) throw error;
        await recordLostTrip(context, tripId, error.code);
        dropTrip(tripId, describeUnavailableTrip(error));
      }
      await trips.flush();
    }),
  );

  function runCatchUp(tripId: string): Promise<boolean> {
    return getFetchTask(tripId).run();
  }

  const getEventQueue = memoizeByKey(tripId => {
    const events: TripEvent[] = [];
    const task = createTask(context, async () => {
      await trips.load(tripId);
      const batch = events.splice(0);
      const initial = trips.get(tripId);
      const result = initial && reduceEvents(initial, batch);
      if (result) trips.put(result.snapshot);
      if (!result || result.hasGap) runCatchUp(tripId);
    });
    return { events, task };
  });

  return {
    run: runCatchUp,
    dropTrip,

    async runIfBehind(tripId, serverStamp) {
      const local = trips.get(tripId) ?? store.get(state.tripIndex)[tripId]?.stored;
      const isCurrent = local?.stamp === serverStamp && local.appVersion === appVersion;
      return isCurrent || runCatchUp(tripId);
    },

    expectStamp(tripId, stamp) {
      const delayMs = trips.get(tripId) ? EVENT_TIMEOUT_MS : 0;
      clock.setTimer(() => {
        const snapshot = trips.get(tripId);
        // The save that `put` schedules removes the accepted change from the outbox.
        if (snapshot && snapshot.stamp >= stamp) trips.put(snapshot);
        else runCatchUp(tripId);
      }, delayMs);
    },

    receiveEvent(tripId, event) {
      const { events, task } = getEventQueue(tripId);
      events.push(event);
      task.schedule(EVENT_BATCH_MS);
    },
  };
}
