import { deleteAddressCode } from "../auth/codeRepository";
import { deleteAddressLinks } from "../auth/linkRepository";
import { announceSessionsEnded } from "../auth/sessionChannel";
import { recordDeletedSessions } from "../auth/sessions";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { deleteRateLimits } from "../core/rateLimit";
import { eraseMember } from "../departures/service";
import { deleteUserKeys } from "../idempotency/repository";
import { forEachMembership } from "../members/accountChanges";
import { eraseNamedUser } from "../notices/namedUsers";
import { deleteProfile } from "../profiles/repository";
import { lockAccount } from "../profiles/writeAccount";
import { runTripTransaction } from "../tripCore/tripTransaction";

export function deleteAccount(context: AppContext, userId: string): Promise<void> {
  return runTripTransaction(context, userId, async transaction => {
    const { tx } = transaction;
    const profile = await lockAccount(tx, userId);
    await forEachMembership(transaction, userId, eraseMember);
    await eraseNamedUser(tx, userId);
    await deleteUserKeys(tx, userId);
    await deleteAddressCode(tx, hashText(profile.email));
    await deleteAddressLinks(tx, hashText(profile.email));
    await recordDeletedSessions({ db: tx, clock: context.clock }, userId);
    await deleteRateLimits(tx, [userId, profile.email]);
    // Sessions, the avatar, blocks, reports, watches and alerts cascade from the profile.
    await deleteProfile(tx, userId);
    await announceSessionsEnded(tx, userId);
  });
}
