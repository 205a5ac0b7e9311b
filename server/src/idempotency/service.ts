import { DAY_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import type { IdempotencyKeyRow } from "./models";
import {
  deleteKeysCreatedBefore,
  deleteRefusalsCreatedBefore,
  insertOrFindKey,
} from "./repository";

// Twice the session timeout: a device may replay its outbox after months without a connection.
const KEY_RETENTION_MS = 360 * DAY_MS;
// Longer than a network delays a request. It is short because a message can name a member.
const REFUSAL_RETENTION_MS = DAY_MS;

export function assertNotRefused({ refusal }: Pick<IdempotencyKeyRow, "refusal">): void {
  if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message);
}

/**
 * Stores the caller's idempotency key, if it sent one, in the transaction that makes the change.
 * Returns the first request's `recordIds` if this request is a repeat, or throws its refusal.
 */
export async function registerRequest(
  context: AppContext,
  tx: Executor,
  { userId, idempotency }: Caller,
  recordIds: string[] = [],
): Promise<{ isRepeat: boolean; recordIds: string[] }> {
  if (!idempotency) return { isRepeat: false, recordIds };
  const createdAt = toInstant(context.clock.now());
  const row = { userId, ...idempotency, recordIds, refusal: null, createdAt };
  const firstRequest = await insertOrFindKey(tx, row);
  if (!firstRequest) return { isRepeat: false, recordIds };
  if (firstRequest.requestHash !== idempotency.requestHash) {
    throw new ApiError(
      409,
      "idempotency_key_reused",
      "That Idempotency-Key was used for another request.",
    );
  }
  assertNotRefused(firstRequest);
  return { isRepeat: true, recordIds: firstRequest.recordIds };
}

export async function deleteExpiredIdempotencyKeys({ db, clock }: AppContext): Promise<void> {
  await deleteKeysCreatedBefore(db, toInstant(clock.now() - KEY_RETENTION_MS));
  await deleteRefusalsCreatedBefore(db, toInstant(clock.now() - REFUSAL_RETENTION_MS));
}
