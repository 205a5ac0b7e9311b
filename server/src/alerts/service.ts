import { DAY_MS } from "@trailmuster/contract/durations";
import { idSchema } from "@trailmuster/contract/primitives";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { announceAccountChange } from "../profiles/accountChannel";
import { updateProfile } from "../profiles/repository";
import { writeAccount } from "../profiles/writeAccount";
import { deleteAlertsExpiredBefore, disableEmailAlerts } from "./repository";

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

/** Returns false if `alertId` is malformed, as in a truncated link, or unknown. */
export async function unsubscribeRecipient({ db }: AppContext, alertId: string): Promise<boolean> {
  const userId = idSchema.safeParse(alertId).success && (await disableEmailAlerts(db, alertId));
  if (!userId) return false;
  await announceAccountChange(db, [userId]);
  return true;
}

export function deleteOldAlerts({ db, clock }: AppContext): Promise<void> {
  return deleteAlertsExpiredBefore(db, toInstant(clock.now() - RETENTION_MS));
}
