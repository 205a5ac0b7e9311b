import { type Change, changeSchema, getDefinition, getQueueId } from "../changes";
import type { SyncContext } from "../context";
import type { Selectors } from "../optimistic/selectors";
import type { CatchUp } from "../trips/catchUp";
import { listDependents } from "./dependents";
import type { OutboxStore } from "./outboxStore";
import type { Sender } from "./sender";
import { isUnanswered, type Submission } from "./submission";

/** A change that is answered within this time is never marked as waiting. */
const PENDING_MARK_DELAY_MS = 1500;

interface SubmitOptions {
  holdMs?: number;
  /** Sends the held changes first. By default, this change overtakes them. */
  endsHolds?: boolean;
}

interface Receipt {
  changeId: string;
  /** Cancels the change. Returns false, and does nothing, if the server may already have it. */
  undo(): boolean;
}

/** Takes the user's changes into the outbox and out of it. */
export interface Submitter {
  /** Updates the views synchronously. Resolves to null if the change could not be stored. */
  submit(change: Change, options?: SubmitOptions): Promise<Receipt | null>;
  /** Discards a refused change, or a waiting one together with its dependents. */
  cancel(changeId: string): Promise<void>;
  /** Starts the hold of a submission that was read from storage. */
  resumeHold(submission: Submission): void;
}

interface SubmitterParts {
  outbox: OutboxStore;
  sender: Sender;
  selectors: Selectors;
  catchUp: CatchUp;
}

export function createSubmitter(context: SyncContext, parts: SubmitterParts): Submitter {
  const { store, state, clock } = context;
  const { outbox, sender, selectors, catchUp } = parts;

  function findUnattemptedMessage(messageId: string): Submission | undefined {
    return store
      .get(state.outbox)
      .find(
        ({ change, state: { status } }) =>
          change.type === "message.send" && change.messageId === messageId && status === "queued",
      );
  }

  function buildLabels(change: Change): Submission["labels"] {
    const view = "tripId" in change ? store.get(selectors.getTripView(change.tripId)) : undefined;
    const sources = { view, permits: store.get(selectors.permits) };
    return {
      tripName: change.type === "trip.create" ? change.fields.name : (view?.trip.name ?? ""),
      subjectName: getDefinition(change).getSubjectName?.(change, sources) ?? "",
    };
  }

  function markRecent(id: string): void {
    store.set(state.recentSubmissionIds, ids => [...ids, id]);
    clock.setTimer(
      () => store.set(state.recentSubmissionIds, ids => ids.filter(other => other !== id)),
      PENDING_MARK_DELAY_MS,
    );
  }

  function endHold({ id, change }: Submission): void {
    if (outbox.find(id)?.state.status !== "held") return;
    markRecent(id);
    outbox.setState(id, { status: "queued" });
    sender.drainQueue(getQueueId(change));
  }

  function resumeHold(submission: Submission): void {
    if (submission.state.status !== "held") return;
    clock.setTimer(() => endHold(submission), submission.state.holdMs);
  }

  async function cancelChange(changeId: string): Promise<void> {
    const submission = outbox.find(changeId);
    if (!submission) return outbox.discardUnreadable(changeId);
    if (submission.state.status === "accepted") return;
    const { change } = submission;
    const isWaiting = isUnanswered(submission);
    const dependents = isWaiting ? listDependents(store.get(state.outbox), submission) : [];
    const discardedIds = new Set([changeId, ...dependents.map(({ id }) => id)]);
    if (isWaiting && change.type === "trip.create") {
      catchUp.dropTrip(change.tripId, "You discarded this trip.");
    }
    await outbox.remove(({ id }) => discardedIds.has(id));
    sender.drainQueue(getQueueId(change));
  }

  function buildReceipt(changeId: string): Receipt {
    return {
      changeId,
      undo() {
        const status = outbox.find(changeId)?.state.status;
        const isUnsent = status === "held" || status === "queued";
        if (isUnsent) cancelChange(changeId);
        return isUnsent;
      },
    };
  }

  const submitChange: Submitter["submit"] = async (change, { holdMs, endsHolds } = {}) => {
    const unsent = change.type === "message.delete" && findUnattemptedMessage(change.messageId);
    if (unsent) {
      await cancelChange(unsent.id);
      return buildReceipt(unsent.id);
    }
    if (endsHolds) store.get(state.outbox).forEach(endHold);
    const submission: Submission = {
      id: context.createId(),
      // The time also orders it after a stored submission that has not been read yet.
      sequence: Math.max(clock.now(), (store.get(state.outbox).at(-1)?.sequence ?? 0) + 1),
      createdAt: clock.now(),
      // A change that does not parse now would be unreadable at the next launch.
      change: changeSchema.parse(change),
      labels: buildLabels(change),
      state: holdMs ? { status: "held", holdMs } : { status: "queued" },
    };
    markRecent(submission.id);
    if (!(await outbox.add(submission))) return null;
    resumeHold(submission);
    // The change is stored, so its request can wait for the tap's paint.
    clock.waitForNextTask().then(() => sender.drainQueue(getQueueId(change)));
    return buildReceipt(submission.id);
  };

  return { submit: submitChange, cancel: cancelChange, resumeHold };
}
