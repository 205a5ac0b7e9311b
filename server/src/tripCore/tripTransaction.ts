import type { Actor } from "@trailmuster/contract/members";
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { runTransaction } from "../database/transaction";
import { lockTripAccess, lockTripRow } from "./repository";
import { type StampRange, saveStampRange } from "./stamps";

export interface LockedTrip {
  tx: Executor;
  tripId: string;
  /** The time at which the lock was taken. */
  nowMs: number;
  /** Advances the trip's clock. Every changed record takes a stamp of its own. */
  takeStamp(): number;
  /** Resets the trip's clock after a write that stored nothing, since no event would reach it. */
  discardStamps(): void;
  getLatestStamp(): number;
}

export interface TripWrite extends LockedTrip {
  actor: Actor;
}

export interface TripTransaction {
  tx: Executor;
  /** Returns undefined if there is no such trip. Lock several trips in ascending id order. */
  lockTrip(tripId: string): Promise<LockedTrip | undefined>;
  /** Returns undefined unless `userId` has joined the trip. */
  lockTripAsMember(tripId: string, userId: string): Promise<TripWrite | undefined>;
}

/**
 * The only source of stamps. They are taken under the trip's row lock, so stamp order is commit
 * order and a reader's cursor cannot pass an uncommitted change. Members' writes use `writeTrip`.
 */
export async function runStampedTransaction<Result>(
  context: AppContext,
  work: (transaction: TripTransaction) => Promise<Result>,
): Promise<Result> {
  const rangesByTripId = new Map<string, StampRange>();

  function createLockedTrip(tx: Executor, tripId: string, previousStamp: number): LockedTrip {
    const earlierRange = rangesByTripId.get(tripId);
    const getLatestStamp = (): number => rangesByTripId.get(tripId)?.lastStamp ?? previousStamp;
    const takeStamp = (): number => {
      const lastStamp = Math.max(context.clock.now(), getLatestStamp() + 1);
      const firstStamp = rangesByTripId.get(tripId)?.firstStamp ?? lastStamp;
      rangesByTripId.set(tripId, { previousStamp, firstStamp, lastStamp });
      return lastStamp;
    };
    const discardStamps = (): void => {
      if (earlierRange) rangesByTripId.set(tripId, earlierRange);
      else rangesByTripId.delete(tripId);
    };
    return { tx, tripId, nowMs: context.clock.now(), takeStamp, discardStamps, getLatestStamp };
  }

  function createTripTransaction(tx: Executor): TripTransaction {
    return {
      tx,
      async lockTrip(tripId) {
        const row = await lockTripRow(tx, tripId);
        return row && createLockedTrip(tx, tripId, row.latestStamp);
      },
      async lockTripAsMember(tripId, userId) {
        const access = await lockTripAccess(tx, tripId, userId);
        if (!access) return undefined;
        return { ...createLockedTrip(tx, tripId, access.latestStamp), actor: access.actor };
      },
    };
  }

  async function runStampedWork(tx: Executor): Promise<Result> {
    const workResult = await work(createTripTransaction(tx));
    for (const [tripId, range] of rangesByTripId) await saveStampRange(tx, tripId, range);
    return workResult;
  }

  const result = await runTransaction(context.db, runStampedWork);
  for (const tripId of rangesByTripId.keys()) context.announcer.announce(tripId);
  return result;
}

/**
 * `lockId` is the trip or account that `work` locks. Transactions with the same one wait here, so
 * that one contended lock takes only one of the pool's connections.
 */
export function runTripTransaction<Result>(
  context: AppContext,
  lockId: string,
  work: (transaction: TripTransaction) => Promise<Result>,
): Promise<Result> {
  return context.workQueues.run(lockId, () => runStampedTransaction(context, work));
}
