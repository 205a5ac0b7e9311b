import { deleteAddressCode } from "../auth/codeRepository";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { deleteRateLimits } from "../core/rateLimit";
import { deleteUserKeys } from "../idempotency/repository";
import { announceSessionsEnded } from "../live/sessionChannel";
import { runTripTransaction } from "../live/tripTransaction";
import { removeUserFromTrips } from "../members/accountChanges";
import { deleteProfile } from "./repository";
import { lockAccount } from "./writeAccount";

export function deleteAccount(context: AppContext, userId: string): Promise<void> {
  return runTripTransaction(context, async transaction => {
    const { tx } = transaction;
    const profile = await lockAccount(tx, userId);
    await removeUserFromTrips(transaction, userId, profile.displayName);
    await deleteUserKeys(tx, userId);
    await deleteAddressCode(tx, hashText(profile.email));
    await deleteRateLimits(tx, [userId, profile.email]);
    // Sessions, the avatar, blocks, reports, watches and alerts cascade from the profile.
    await deleteProfile(tx, userId);
    await announceSessionsEnded(tx, userId);
  });
}
