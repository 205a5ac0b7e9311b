import { createSerialQueue } from "@/core/serialQueue";
import type { SyncContext } from "../context";
import { writeUserInput } from "../storage/budget";
import { countBytes, decodeValue, encodeValue, KEYS, MAX_VALUE_BYTES } from "../storage/format";
import { createTask } from "../task";
import {
  compareSubmissions,
  isUnanswered,
  type Submission,
  type SubmissionState,
} from "./submission";
import { submissionSchema } from "./submissionSchema";
import {
  classifyUnreadable,
  decodeInvalidSubmission,
  type UnreadableSubmission,
} from "./unreadable";

const READ_RETRY_DELAY_MS = 2000;
/** Leaves room for the reason of a refusal. */
const MAX_SUBMISSION_BYTES = MAX_VALUE_BYTES - 10_000;

/** The outbox in memory and in storage. `add`, `setStates` and `remove` change memory at once. */
export interface OutboxStore {
  /** Reads submissions at launch, or after another browser tab has changed them. */
  load(ids: readonly string[]): Promise<void>;
  find(id: string): Submission | undefined;
  /** Resolves to false, having removed `submission` again, if it could not be stored. */
  add(submission: Submission): Promise<boolean>;
  setState(id: string, state: SubmissionState): Promise<void>;
  /** `setState` for several submissions, by id. The views are derived once. */
  setStates(states: ReadonlyMap<string, SubmissionState>): Promise<void>;
  /**
   * Changes memory only after the writes, because the next launch would send a submission whose
   * refusal is not stored, perhaps after the user has entered it again. Resolves to false if a
   * write fails.
   */
  refuse(ids: readonly string[], reason: string): Promise<boolean>;
  remove(predicate: (submission: Submission) => boolean): Promise<void>;
  discardUnreadable(id: string): Promise<void>;
}

export function createOutboxStore(context: SyncContext): OutboxStore {
  const { store, state, storage } = context;
  // Storage operations run in call order, so a slow write cannot restore a removed submission.
  const enqueueOperation = createSerialQueue();

  function findSubmission(id: string): Submission | undefined {
    return store.get(state.outbox).find(submission => submission.id === id);
  }

  function replaceSubmissions(ids: readonly string[], submissions: Submission[]): void {
    const others = store.get(state.outbox).filter(({ id }) => !ids.includes(id));
    store.set(state.outbox, [...others, ...submissions].sort(compareSubmissions));
  }

  function replaceUnreadables(ids: readonly string[], unreadables: UnreadableSubmission[]): void {
    const current = store.get(state.unreadableSubmissions);
    if (current.length + unreadables.length === 0) return;
    const others = current.filter(({ id }) => !ids.includes(id));
    store.set(state.unreadableSubmissions, [...others, ...unreadables]);
  }

  function writeSubmission(submission: Submission): Promise<boolean> {
    return writeUserInput(context, KEYS.outbox + submission.id, submission);
  }

  async function readSubmission(id: string): Promise<Submission | UnreadableSubmission | []> {
    try {
      const text = await storage.readText(KEYS.outbox + id);
      if (text === null) return [];
      return (
        decodeValue(text, submissionSchema) ??
        decodeInvalidSubmission(text) ??
        classifyUnreadable(id, text)
      );
    } catch {
      return { id, cause: "readFailure" };
    }
  }

  async function loadSubmissions(ids: readonly string[]): Promise<void> {
    const results = (await Promise.all(ids.map(readSubmission))).flat();
    const unreadables = results.filter(result => "cause" in result);
    replaceSubmissions(
      ids,
      results.filter(result => "labels" in result),
    );
    replaceUnreadables(ids, unreadables);
    const causes = unreadables.map(({ cause }) => cause);
    if (causes.includes("damaged")) store.set(state.notice, { kind: "changeUnreadable" });
    if (causes.includes("readFailure")) retryTask.schedule(READ_RETRY_DELAY_MS);
  }

  const retryTask = createTask(context, () => {
    const failed = store
      .get(state.unreadableSubmissions)
      .filter(({ cause }) => cause === "readFailure");
    return enqueueOperation(() => loadSubmissions(failed.map(({ id }) => id)));
  });

  /** An unanswered submission that stays in storage will be sent, so it must stay displayed too. */
  async function removeStored(submission: Submission): Promise<void> {
    if ((await storage.remove(KEYS.outbox + submission.id)) || !isUnanswered(submission)) return;
    replaceSubmissions([submission.id], [submission]);
    store.set(state.notice, { kind: "changeNotDiscarded" });
  }

  async function setStates(states: ReadonlyMap<string, SubmissionState>): Promise<void> {
    const updates = store.get(state.outbox).flatMap(submission => {
      const submissionState = states.get(submission.id);
      return submissionState ? { ...submission, state: submissionState } : [];
    });
    if (updates.length === 0) return;
    replaceSubmissions([...states.keys()], updates);
    // If a write fails, the next launch repeats the request, which is idempotent.
    await enqueueOperation(async () => {
      for (const { id } of updates) {
        const current = findSubmission(id);
        if (current) await writeSubmission(current);
      }
    });
  }

  async function refuseSubmissions(ids: readonly string[], reason: string): Promise<boolean> {
    const refusals = ids
      .flatMap(id => findSubmission(id) ?? [])
      .map((submission): Submission => ({ ...submission, state: { status: "refused", reason } }));
    for (const refusal of refusals) {
      if (!(await writeSubmission(refusal))) return false;
    }
    if (refusals.length === 0) return true;
    store.set(state.outbox, submissions =>
      submissions.map(submission => refusals.find(({ id }) => id === submission.id) ?? submission),
    );
    return true;
  }

  return {
    find: findSubmission,

    load: ids => enqueueOperation(() => loadSubmissions(ids)),

    async add(submission) {
      if (countBytes(encodeValue(submission)) > MAX_SUBMISSION_BYTES) {
        store.set(state.notice, { kind: "changeTooLarge" });
        return false;
      }
      replaceSubmissions([submission.id], [submission]);
      return enqueueOperation(async () => {
        if (await writeSubmission(submission)) return true;
        replaceSubmissions([submission.id], []);
        store.set(state.notice, { kind: "changeNotSaved" });
        return false;
      });
    },

    setState: (id, submissionState) => setStates(new Map([[id, submissionState]])),

    setStates,

    refuse: (ids, reason) => enqueueOperation(() => refuseSubmissions(ids, reason)),

    async remove(predicate) {
      const removed = store.get(state.outbox).filter(predicate);
      if (removed.length === 0) return;
      store.set(state.outbox, submissions =>
        submissions.filter(submission => !predicate(submission)),
      );
      await enqueueOperation(() => Promise.all(removed.map(removeStored)));
    },

    discardUnreadable: id =>
      enqueueOperation(async () => {
        const isUnreadable = store.get(state.unreadableSubmissions).some(other => other.id === id);
        if (isUnreadable && (await storage.remove(KEYS.outbox + id))) replaceUnreadables([id], []);
      }),
  };
}
