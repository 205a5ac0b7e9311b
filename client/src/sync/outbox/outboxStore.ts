import { createSerialQueue } from "@/core/serialQueue";
import type { SyncContext } from "../context";
import { writeUserInput } from "../storage/budget";
import { KEYS } from "../storage/format";
import {
  compareSubmissions,
  type Submission,
  type SubmissionState,
  submissionSchema,
} from "./submission";

/** The outbox in memory and in storage. Each method changes memory synchronously. */
export interface OutboxStore {
  /** Reads the submissions at launch. */
  load(ids: readonly string[]): Promise<void>;
  /** Reads a submission that another browser tab has changed. */
  reload(id: string): Promise<void>;
  find(id: string): Submission | undefined;
  /** Resolves to false, having removed `submission` again, if it could not be stored. */
  add(submission: Submission): Promise<boolean>;
  setState(id: string, state: SubmissionState): Promise<void>;
  remove(predicate: (submission: Submission) => boolean): Promise<void>;
}

export function createOutboxStore(context: SyncContext): OutboxStore {
  const { store, state, storage } = context;
  // Storage operations run in call order, so a slow write cannot restore a removed submission.
  const enqueueOperation = createSerialQueue();

  function findSubmission(id: string): Submission | undefined {
    return store.get(state.outbox).find(submission => submission.id === id);
  }

  function replaceSubmission(id: string, submission: Submission | undefined): void {
    const others = store.get(state.outbox).filter(other => other.id !== id);
    store.set(state.outbox, submission ? [...others, submission].sort(compareSubmissions) : others);
  }

  function readSubmission(id: string): Promise<Submission | undefined> {
    return storage.read(KEYS.outbox + id, submissionSchema);
  }

  return {
    find: findSubmission,

    async load(ids) {
      const submissions = await Promise.all(ids.map(readSubmission));
      store.set(
        state.outbox,
        submissions.filter(submission => submission !== undefined).sort(compareSubmissions),
      );
      if (submissions.includes(undefined)) store.set(state.notice, { kind: "changeUnreadable" });
    },

    reload: id => enqueueOperation(async () => replaceSubmission(id, await readSubmission(id))),

    add(submission) {
      replaceSubmission(submission.id, submission);
      return enqueueOperation(async () => {
        if (await writeUserInput(context, KEYS.outbox + submission.id, submission)) return true;
        replaceSubmission(submission.id, undefined);
        store.set(state.notice, { kind: "changeNotSaved" });
        return false;
      });
    },

    async setState(id, submissionState) {
      const submission = findSubmission(id);
      if (!submission) return;
      const updated = { ...submission, state: submissionState };
      replaceSubmission(id, updated);
      // If this write fails, the next launch repeats the request, which is idempotent.
      await enqueueOperation(
        async () => findSubmission(id) && writeUserInput(context, KEYS.outbox + id, updated),
      );
    },

    async remove(predicate) {
      const removed = store.get(state.outbox).filter(predicate);
      if (removed.length === 0) return;
      store.set(state.outbox, submissions =>
        submissions.filter(submission => !predicate(submission)),
      );
      await enqueueOperation(() =>
        Promise.all(removed.map(({ id }) => storage.remove(KEYS.outbox + id))),
      );
    },
  };
}
