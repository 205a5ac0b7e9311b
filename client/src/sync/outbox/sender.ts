import { ApiError, isRefusal, isTripAccessCode } from "@trailmuster/contract/errors";
import { type KeyedRequest, sendBatch, sendWrite, type WriteOutcome } from "@/services/api/batch";
import { type Change, getDefinition, getLaneId, getQueueId } from "../changes";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { memoizeByKey } from "../keyed";
import { PROFILE_QUEUE_ID } from "../kinds/preferences";
import { WATCHLIST_QUEUE_ID } from "../kinds/watchlist";
import type { WatchlistSync } from "../permits/watchlistSync";
import type { ProfileSync } from "../profileSync";
import { createTask } from "../task";
import type { CatchUp } from "../trips/catchUp";
import type { SocketPool } from "../trips/socketPool";
import type { MessageFrame } from "../trips/tripSocket";
import { listDependents } from "./dependents";
import { selectNextBatch } from "./nextBatch";
import type { OutboxStore } from "./outboxStore";
import { isUnanswered, type Submission } from "./submission";

/** Sends each lane's changes in order, one batch at a time, while the device is online. */
export interface Sender {
  drainQueue(queueId: string): void;
  /** Resolves when each lane is empty, blocked or has failed once. */
  drainAll(): Promise<unknown>;
}

interface SenderParts {
  connection: Connection;
  outbox: OutboxStore;
  sockets: SocketPool;
  catchUp: CatchUp;
  watchlist: WatchlistSync;
  profile: ProfileSync;
}

function buildKeyedRequest({ id, change }: Submission): KeyedRequest {
  return { ...getDefinition(change).buildRequest(change), key: id };
}

/** The server tells a former member nothing, so an earlier attempt's outcome stays unknown. */
function describeRefusal(submissions: Submission[], { code, message }: ApiError): string {
  const wasAttempted = submissions.some(({ state }) => state.status === "attempted");
  return code === "not_a_member" && wasAttempted
    ? `${message} An earlier try may have gone through, so ask the crew.`
    : message;
}

export function createSender(context: SyncContext, parts: SenderParts): Sender {
  const { store, state } = context;
  const { connection, outbox, sockets, catchUp, watchlist, profile } = parts;

  function transmitChange(submission: Submission): Promise<WriteOutcome> {
    const request = buildKeyedRequest(submission);
    const type = getDefinition(submission.change).socketFrameType;
    const socket = type && sockets.findReady(getQueueId(submission.change));
    if (!socket) return sendWrite(connection.send, request);
    return socket.sendMessage({ ...(request.data as MessageFrame), type }).catch(error => {
      // A frame has no Idempotency-Key, so only a request makes the refusal final.
      if (isRefusal(error)) return sendWrite(connection.send, request);
      throw error;
    });
  }

  function transmitBatch(batch: Submission[]): Promise<WriteOutcome[]> {
    return batch.length > 1
      ? sendBatch(connection.send, batch.map(buildKeyedRequest))
      : Promise.all(batch.map(transmitChange));
  }

  function refreshConfirmedState(queueId: string): void {
    if (queueId === WATCHLIST_QUEUE_ID) watchlist.refresh();
    else if (queueId === PROFILE_QUEUE_ID) profile.refresh();
    else catchUp.run(queueId);
  }

  async function acceptSubmissions(batch: Submission[], stamps: number[]): Promise<void> {
    const accepted = batch.slice(0, stamps.length);
    const change = accepted[0]?.change;
    if (!change) return;
    if ("tripId" in change) await profile.confirmTripChanges(accepted);
    await outbox.setStates(
      new Map(
        accepted.map(({ id }, index) => [id, { status: "accepted", stamp: stamps[index] ?? 0 }]),
      ),
    );
    if ("tripId" in change) catchUp.expectStamp(change.tripId, Math.max(...stamps));
    else refreshConfirmedState(getQueueId(change));
  }

  /** Refuses `submission`. The rest of the batch, `unsent`, was not run. */
  async function refuseSubmission(
    [submission, ...unsent]: Submission[],
    error: ApiError,
  ): Promise<void> {
    if (!submission) return;
    const reason = describeRefusal([submission, ...unsent], error);
    // The server would refuse a dependent for a misleading reason.
    const others = [
      ...listDependents(store.get(state.outbox), submission),
      ...(isTripAccessCode(error.code) ? unsent : []),
    ];
    // `submission` is stored last, so that after a kill no dependent is sent without it.
    const refusedIds = [...others, submission].map(({ id }) => id);
    if (!(await outbox.refuse(refusedIds, reason))) throw error;
    if (outbox.find(submission.id)) store.set(state.notice, { kind: "refused", reason });
    const queueId = getQueueId(submission.change);
    if (submission.change.type === "trip.create") catchUp.dropTrip(queueId, reason);
    // A refusal usually means that the user acted on outdated data.
    else refreshConfirmedState(queueId);
  }

  async function sendSubmissions(submissions: Submission[]): Promise<void> {
    // This also waits for each submission's first write, which removes the submission if it fails.
    const unattempted = submissions.filter(({ state: { status } }) => status !== "attempted");
    await outbox.setStates(new Map(unattempted.map(({ id }) => [id, { status: "attempted" }])));
    if (context.signal.aborted) return;
    const batch = submissions.filter(({ id }) => outbox.find(id));
    const outcomes = await transmitBatch(batch);
    const stamps = outcomes.filter(outcome => typeof outcome === "number");
    await acceptSubmissions(batch, stamps);
    const error = outcomes.find(outcome => outcome instanceof ApiError);
    if (error && !isRefusal(error)) throw error;
    if (error) await refuseSubmission(batch.slice(stamps.length), error);
  }

  const getLaneTask = memoizeByKey(laneId =>
    createTask(context, async () => {
      while (connection.isOnline()) {
        const unreadables = store.get(state.unreadableSubmissions);
        const batch = selectNextBatch(store.get(state.outbox), unreadables, laneId);
        if (!batch[0]) return;
        await sendSubmissions(batch);
        // The trip's other lane may have been waiting for a record that the batch created.
        const queueId = getQueueId(batch[0].change);
        drainLanes(change => getQueueId(change) === queueId && getLaneId(change) !== laneId);
      }
    }),
  );

  function drainLanes(predicate: (change: Change) => boolean): Promise<unknown> {
    const submissions = store
      .get(state.outbox)
      .filter(submission => isUnanswered(submission) && predicate(submission.change));
    const laneIds = new Set(submissions.map(({ change }) => getLaneId(change)));
    return Promise.all([...laneIds].map(laneId => getLaneTask(laneId).run()));
  }

  return {
    drainQueue: queueId => drainLanes(change => getQueueId(change) === queueId),
    drainAll: () => drainLanes(() => true),
  };
}
