import { DAY_MS } from "@trailmuster/contract/durations";
import type { Inbox } from "@trailmuster/contract/inbox";
import { idSchema } from "@trailmuster/contract/primitives";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant, toPastInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { listNotices } from "../news/inbox";
import { advanceInboxSeenAt } from "../news/inboxRepository";
import { announceAccountChange } from "../profiles/accountChannel";
import { findProfile, updateProfile } from "../profiles/repository";
import { writeAccount } from "../profiles/writeAccount";
import { deleteAlertsExpiredBefore, findAlerts } from "./repository";

// An e-mail's unsubscribe link works for as long as its alert is kept.
const RETENTION_MS = 365 * DAY_MS;

export function registerPushInstallation(
  context: AppContext,
  caller: Caller,
  token: string | null,
): Promise<void> {
  return writeAccount(context, caller, ({ tx }) =>
    updateProfile(tx, caller.userId, { pushInstallationId: token }),
  );
}

export async function getInbox(context: AppContext, { userId }: Caller): Promise<Inbox> {
  const profile = await findProfile(context.db, userId);
  return {
    items: await findAlerts(context.db, userId),
    notices: await listNotices(context, userId),
    seenAt: profile?.inboxSeenAt ?? null,
  };
}

export function markInboxSeen(context: AppContext, caller: Caller, seenAt: string): Promise<void> {
  return writeAccount(context, caller, ({ tx }) =>
    advanceInboxSeenAt(tx, caller.userId, toPastInstant(seenAt, context.clock.now())),
  );
}

/** Turns one kind of mail off for the owner of `token`, and returns their id if there is one. */
type DisableMail = (executor: Executor, token: string) => Promise<string | undefined>;

/** Returns false if `token` is malformed, as in a truncated link, or unknown. */
export async function unsubscribeRecipient(
  { db }: AppContext,
  disableMail: DisableMail,
  token: string,
): Promise<boolean> {
  const userId = idSchema.safeParse(token).success && (await disableMail(db, token));
  if (!userId) return false;
  await announceAccountChange(db, [userId]);
  return true;
}

export function deleteOldAlerts({ db, clock }: AppContext): Promise<void> {
  return deleteAlertsExpiredBefore(db, toInstant(clock.now() - RETENTION_MS));
}
