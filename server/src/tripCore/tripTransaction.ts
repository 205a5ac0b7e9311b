import type { TripEvent } from "@trailmuster/contract/events";
import type { Actor } from "@trailmuster/contract/members";
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { runTransaction } from "../database/transaction";
import { type LockedAccess, lockTripAccesses, lockTripRow } from "./repository";
import { type StampRange, saveStampRange } from "./stamps";

type NewMessageEvent = TripEvent & { type: "message.new" };

/** What one transaction has changed in one trip. */
interface TripChange extends StampRange {
  stampCount: number;
  messageEvents: NewMessageEvent[];
}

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
  /** Adds a new message's event to the commit's announcement, which saves each room a read. */
  announceMessage(event: NewMessageEvent): void;
}

export interface TripWrite extends LockedTrip {
  actor: Actor;
}

export interface TripTransaction {
  tx: Executor;
  /** Returns undefined if there is no such trip. Lock several trips in ascending id order. */
  lockTrip(tripId: string): Promise<LockedTrip | undefined>;
  /**
   * Returns undefined unless `userId` has joined the trip. The same statement reads the memberships
   * of `nextUserIds`, whose writes follow in this transaction.
   */
  lockTripAsMember(
    tripId: string,
    userId: string,
    nextUserIds?: string[],
  ): Promise<TripWrite | undefined>;
}

/** If true, no membership has changed, because that takes a stamp. */
function hasOnlyNewMessages(change: TripChange): boolean {
  return change.messageEvents.length === change.stampCount;
}

/**
 * The only source of stamps. They are taken under the trip's row lock, so stamp order is commit
 * order and a reader's cursor cannot pass an uncommitted change. Members' writes use `writeTrip`.
 */
export async function runStampedTransaction<Result>(
  context: AppContext,
  work: (transaction: TripTransaction) => Promise<Result>,
): Promise<Result> {
  const changesByTripId = new Map<string, TripChange>();
  let lockedAccesses: LockedAccess[] = [];

  function createLockedTrip(tx: Executor, tripId: string, previousStamp: number): LockedTrip {
    const change = changesByTripId.get(tripId) ?? {
      previousStamp,
      firstStamp: previousStamp,
      lastStamp: previousStamp,
      stampCount: 0,
      messageEvents: [],
    };
    changesByTripId.set(tripId, change);
    const earlierChange = { ...change };
    return {
      tx,
      tripId,
      nowMs: context.clock.now(),
      takeStamp() {
        change.lastStamp = Math.max(context.clock.now(), change.lastStamp + 1);
        if (change.stampCount === 0) change.firstStamp = change.lastStamp;
        change.stampCount++;
        return change.lastStamp;
      },
      discardStamps: () => Object.assign(change, earlierChange),
      getLatestStamp: () => change.lastStamp,
      announceMessage(event) {
        change.messageEvents = [...change.messageEvents, event];
      },
    };
  }

  function findLockedAccess(tripId: string, userId: string): LockedAccess | undefined {
    return lockedAccesses.find(access => access.tripId === tripId && access.userId === userId);
  }

  function createTripTransaction(tx: Executor): TripTransaction {
    return {
      tx,
      async lockTrip(tripId) {
        const row = await lockTripRow(tx, tripId);
        return row && createLockedTrip(tx, tripId, row.latestStamp);
      },
      async lockTripAsMember(tripId, userId, nextUserIds = []) {
        const change = changesByTripId.get(tripId);
        if (change && !hasOnlyNewMessages(change)) {
          lockedAccesses = await lockTripAccesses(tx, tripId, [userId]);
        } else if (!findLockedAccess(tripId, userId)) {
          lockedAccesses = await lockTripAccesses(tx, tripId, [userId, ...nextUserIds]);
        }
        const access = findLockedAccess(tripId, userId);
        if (!access) return undefined;
        return { ...createLockedTrip(tx, tripId, access.latestStamp), actor: access.actor };
      },
    };
  }

  async function runStampedWork(tx: Executor): Promise<Result> {
    const workResult = await work(createTripTransaction(tx));
    for (const [tripId, change] of changesByTripId) {
      if (change.stampCount === 0) changesByTripId.delete(tripId);
      else await saveStampRange(tx, tripId, change);
    }
    return workResult;
  }

  const result = await runTransaction(context.db, runStampedWork);
  for (const [tripId, change] of changesByTripId) {
    const events = hasOnlyNewMessages(change) ? change.messageEvents : undefined;
    context.announcer.announce({ tripId, events });
  }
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
