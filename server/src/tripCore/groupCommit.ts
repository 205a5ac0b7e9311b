// Writes that wait for the same trip run in one transaction, so that they share its commit.
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { runStampedTransaction, type TripWrite } from "./tripTransaction";

// Bounds how long the first write of a group waits for its answer.
const MAX_GROUP_SIZE = 16;

/** `lockTrip` resolves to undefined unless the user has joined the trip. */
type MemberWork<Result> = (
  tx: Executor,
  lockTrip: () => Promise<TripWrite | undefined>,
) => Promise<Result>;

interface WaitingWrite {
  tripId: string;
  userId: string;
  /** Resolves to the function that answers the caller, once the transaction has committed. */
  run: MemberWork<() => void>;
  reject(error: unknown): void;
}

const waitingWritesByContext = new WeakMap<AppContext, Map<string, Set<WaitingWrite>>>();

/** Takes writes out of `waiting`, including those that are added meanwhile. */
async function runGroup(context: AppContext, waiting: Set<WaitingWrite>): Promise<void> {
  const started: WaitingWrite[] = [];
  const answers: (() => void)[] = [];
  try {
    await runStampedTransaction(context, async ({ tx, lockTripAsMember }) => {
      for (const write of waiting) {
        waiting.delete(write);
        started.push(write);
        const nextUserIds = [...waiting].slice(0, MAX_GROUP_SIZE).map(next => next.userId);
        const { tripId, userId } = write;
        answers.push(await write.run(tx, () => lockTripAsMember(tripId, userId, nextUserIds)));
        if (started.length === MAX_GROUP_SIZE) break;
      }
    });
    for (const answer of answers) answer();
  } catch (error) {
    if (started.length === 0) throw error;
    // One write's error rolled the others back. After any other error, they may have committed.
    const canRunAgain = started.length > 1 && answers.length < started.length;
    for (const write of started) {
      if (canRunAgain) await runGroup(context, new Set([write])).catch(write.reject);
      else write.reject(error);
    }
  }
}

/** `work` may run twice, so it must have no effect outside its transaction. */
export function runWithGroupCommit<Result>(
  context: AppContext,
  tripId: string,
  userId: string,
  work: MemberWork<Result>,
): Promise<Result> {
  const waitingByTripId =
    waitingWritesByContext.get(context) ?? new Map<string, Set<WaitingWrite>>();
  const waiting = waitingByTripId.get(tripId) ?? new Set();
  waitingWritesByContext.set(context, waitingByTripId.set(tripId, waiting));

  return new Promise((resolve, reject) => {
    const write: WaitingWrite = {
      tripId,
      userId,
      run: (tx, lockTrip) => work(tx, lockTrip).then(result => () => resolve(result)),
      reject,
    };
    waiting.add(write);
    context.workQueues
      .run(tripId, async () => waiting.has(write) && runGroup(context, waiting))
      .catch(error => waiting.delete(write) && reject(error))
      .finally(() => waiting.size === 0 && waitingByTripId.delete(tripId));
  });
}
