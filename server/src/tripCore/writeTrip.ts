import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { registerRequest } from "../idempotency/service";
import { buildAccessError } from "./access";
import { runWithGroupCommit } from "./groupCommit";
import type { TripWrite } from "./tripTransaction";

export interface Stamped<Result> {
  result: Result;
  /** The trip's stamp after the write. */
  stamp: number;
}

interface TripOperation<Result> {
  /** Ids of the records in the result. They are stored with the idempotency key. */
  recordIds?: string[];
  apply(write: TripWrite): Promise<Result>;
  /** Reads the result for a repeated request, given the first request's `recordIds`. */
  replay(write: TripWrite, recordIds: string[]): Promise<Result>;
}

/** Runs a member's change: lock, check membership, deduplicate, write, stamp, announce. */
export function writeTrip<Result>(
  context: AppContext,
  caller: Caller,
  tripId: string,
  operation: TripOperation<Result>,
): Promise<Stamped<Result>> {
  return runWithGroupCommit(context, tripId, caller.userId, async (tx, lockTrip) => {
    // The statements run in this order, in one round trip.
    const [write, { isRepeat, recordIds }] = await Promise.all([
      lockTrip(),
      registerRequest(context, tx, caller, operation.recordIds),
    ]);
    if (!write) throw await buildAccessError(tx, tripId);
    const result = isRepeat
      ? await operation.replay(write, recordIds)
      : await operation.apply(write);
    return { result, stamp: write.getLatestStamp() };
  });
}

/**
 * `writeTrip` for a change that answers 204. It reveals nothing, so a repeat succeeds even if the
 * first request ended the caller's access, as leaving or deleting the trip does.
 */
export function writeTripWithoutResult(
  context: AppContext,
  caller: Caller,
  tripId: string,
  apply: (write: TripWrite) => Promise<void>,
): Promise<Stamped<undefined>> {
  return runWithGroupCommit(context, tripId, caller.userId, async (tx, lockTrip) => {
    const [write, { isRepeat }] = await Promise.all([
      lockTrip(),
      registerRequest(context, tx, caller),
    ]);
    if (!isRepeat) {
      if (!write) throw await buildAccessError(tx, tripId);
      await apply(write);
    }
    return { result: undefined, stamp: write?.getLatestStamp() ?? 0 };
  });
}
