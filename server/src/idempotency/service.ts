import { ApiError } from "@trailmuster/contract/errors";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { runTransaction } from "../database/transaction";
import { insertOrFindKey } from "./repository";

/**
 * Stores the caller's idempotency key, if it sent one, in the transaction that makes the change.
 * Returns the first request's `recordIds` if this request is a repeat.
 */
export async function registerRequest(
  context: AppContext,
  tx: Executor,
  { userId, idempotency }: Caller,
  recordIds: string[] = [],
): Promise<{ isRepeat: boolean; recordIds: string[] }> {
  if (!idempotency) return { isRepeat: false, recordIds };
  const createdAt = toInstant(context.clock.now());
  const firstRequest = await insertOrFindKey(tx, { userId, ...idempotency, recordIds, createdAt });
  if (!firstRequest) return { isRepeat: false, recordIds };
  if (firstRequest.requestHash !== idempotency.requestHash) {
    throw new ApiError(
      409,
      "idempotency_key_reused",
      "That Idempotency-Key was used for another request.",
    );
  }
  return { isRepeat: true, recordIds: firstRequest.recordIds };
}

/** Runs a write that changes no trip, at most once per idempotency key. */
export function writeOnce(
  context: AppContext,
  caller: Caller,
  apply: (tx: Executor) => Promise<void>,
): Promise<void> {
  return runTransaction(context.db, async tx => {
    const { isRepeat } = await registerRequest(context, tx, caller);
    if (!isRepeat) await apply(tx);
  });
}
