import { createSignedOutError } from "@trailmuster/contract/errors";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { registerRequest } from "../idempotency/service";
import { runTripTransaction, type TripTransaction } from "../tripCore/tripTransaction";
import { announceAccountChange } from "./accountChannel";
import type { ProfileRow } from "./models";
import { lockProfile } from "./repository";

/**
 * Serializes the changes to an account, so that its limits are exact and its edit or deletion
 * misses no new record. Take this lock before any trip's.
 */
export async function lockAccount(tx: Executor, userId: string): Promise<ProfileRow> {
  const profile = await lockProfile(tx, userId);
  if (!profile) throw createSignedOutError();
  return profile;
}

/** Runs a change to the caller's own records: lock, deduplicate, write, announce. */
export function writeAccount(
  context: AppContext,
  caller: Caller,
  apply: (transaction: TripTransaction) => Promise<void>,
): Promise<void> {
  return runTripTransaction(context, caller.userId, async transaction => {
    await lockAccount(transaction.tx, caller.userId);
    const { isRepeat } = await registerRequest(context, transaction.tx, caller);
    if (isRepeat) return;
    await apply(transaction);
    await announceAccountChange(transaction.tx, [caller.userId], caller);
  });
}
