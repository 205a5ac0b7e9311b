import type { ApiError } from "@trailmuster/contract/errors";
import { IDEMPOTENCY_KEY_HEADER } from "@trailmuster/contract/http";
import type { NewMessage } from "@trailmuster/contract/messages";
import { isRefusal } from "@/services/api/transport";
import { getDefinition, getQueueId, getSubjectIds } from "../changes";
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
import type { OutboxStore } from "./outboxStore";
import { isUnanswered, type Submission } from "./submission";
import { isBlockedBy } from "./unreadable";

/** Sends each queue's changes one at a time, in order, while the device is online. */
export interface Sender {
  drainQueue(queueId: string): void;
  drainAll(): void;
}

interface SenderParts {
  connection: Connection;
  outbox: OutboxStore;
  sockets: SocketPool;
  catchUp: CatchUp;
  watchlist: WatchlistSync;
  profile: ProfileSync;
}

function haveSameSubject(a: Submission, b: Submission): boolean {
  const subjectIds = getSubjectIds(a.change);
  return getSubjectIds(b.change).some(id => subjectIds.includes(id));
}

/** Later changes overtake a held one, except that one to the same record ends the hold. */
function findNextSubmission(
  submissions: readonly Submission[],
  queueId: string,
): Submission | undefined {
  const queue = submissions.filter(
    submission => isUnanswered(submission) && getQueueId(submission.change) === queueId,
  );
  const firstDue = queue.find(submission => submission.state.status !== "held");
  return (
    firstDue &&
    queue.find(submission => submission === firstDue || haveSameSubject(submission, firstDue))
  );
}

export function createSender(context: SyncContext, parts: SenderParts): Sender {
  const { store, state } = context;
  const { connection, outbox, sockets, catchUp, watchlist, profile } = parts;

  /** Resolves to the trip's stamp after the change. */
  async function transmitChange({ id, change }: Submission): Promise<number> {
    const { buildRequest, socketFrameType } = getDefinition(change);
    const request = buildRequest(change);
    const socket = socketFrameType && sockets.findReady(getQueueId(change));
    if (socket) return socket.sendMessage(request.data as Required<NewMessage>);
    const headers = { [IDEMPOTENCY_KEY_HEADER]: id };
    const { tripStamp } = await connection.send({ ...request, headers });
    return tripStamp;
  }

  function refreshConfirmedState(queueId: string): void {
    if (queueId === WATCHLIST_QUEUE_ID) watchlist.refresh();
    else if (queueId === PROFILE_QUEUE_ID) profile.refresh();
    else catchUp.run(queueId);
  }

  async function acceptSubmission({ id, change }: Submission, stamp: number): Promise<void> {
    await outbox.setState(id, { status: "accepted", stamp });
    if ("tripId" in change) catchUp.expectStamp(change.tripId, stamp);
    else refreshConfirmedState(getQueueId(change));
  }

  async function refuseSubmission(submission: Submission, { message }: ApiError): Promise<void> {
    const queueId = getQueueId(submission.change);
    const isWholeTrip = submission.change.type === "trip.create";
    // The server would refuse the changes to an uncreated trip for a misleading reason.
    const refused = store
      .get(state.outbox)
      .filter(({ id, change }) =>
        isWholeTrip ? getQueueId(change) === queueId : id === submission.id,
      );
    for (const { id } of refused) await outbox.setState(id, { status: "refused", reason: message });
    if (refused.length > 0) store.set(state.notice, { kind: "refused", reason: message });
    if (isWholeTrip) catchUp.dropTrip(queueId, message);
    // A refusal usually means that the user acted on outdated data.
    else refreshConfirmedState(queueId);
  }

  async function sendSubmission(submission: Submission): Promise<void> {
    // This also waits for the submission's first write, which removes the submission if it fails.
    if (submission.state.status !== "attempted")
      await outbox.setState(submission.id, { status: "attempted" });
    if (!outbox.find(submission.id) || context.signal.aborted) return;
    try {
      await acceptSubmission(submission, await transmitChange(submission));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await refuseSubmission(submission, error);
    }
  }

  const getQueueTask = memoizeByKey(queueId =>
    createTask(context, async () => {
      while (connection.isOnline()) {
        const submission = findNextSubmission(store.get(state.outbox), queueId);
        if (!submission || isBlockedBy(store.get(state.unreadableSubmissions), submission)) return;
        await sendSubmission(submission);
      }
    }),
  );

  function drainQueue(queueId: string): void {
    getQueueTask(queueId).run();
  }

  return {
    drainQueue,
    drainAll() {
      for (const { change } of store.get(state.outbox).filter(isUnanswered)) {
        drainQueue(getQueueId(change));
      }
    },
  };
}
