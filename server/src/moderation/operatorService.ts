import { idSchema } from "@trailmuster/contract/primitives";
import { announceSessionsEnded } from "../auth/sessionChannel";
import { eraseMessages } from "../chat/service";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { toStoredEmail } from "../profiles/email";
import type { ProfileRow } from "../profiles/models";
import { findProfile, findProfileByEmail, updateProfile } from "../profiles/repository";
import { runTripTransaction } from "../tripCore/tripTransaction";
import { findMessageTripId } from "./repository";

function isId(text: string): boolean {
  return idSchema.safeParse(text).success;
}

async function requireAccount(executor: Executor, idOrEmail: string): Promise<ProfileRow> {
  const row = isId(idOrEmail)
    ? await findProfile(executor, idOrEmail)
    : await findProfileByEmail(executor, toStoredEmail(idOrEmail.trim().toLowerCase()));
  if (!row) throw new Error(`No account has the id or address ${idOrEmail}`);
  return row;
}

export function removeMessage(context: AppContext, messageId: string): Promise<string> {
  return runTripTransaction(context, messageId, async ({ tx, lockTrip }) => {
    const tripId = isId(messageId) && (await findMessageTripId(tx, messageId));
    const trip = tripId && (await lockTrip(tripId));
    if (!trip) throw new Error(`No message has the id ${messageId}`);
    await eraseMessages(trip, [messageId]);
    return `Removed message ${messageId}.`;
  });
}

export async function suspendAccount(
  { db, clock }: AppContext,
  idOrEmail: string,
): Promise<string> {
  const { id, email } = await requireAccount(db, idOrEmail);
  await updateProfile(db, id, { suspendedAt: toInstant(clock.now()), pushInstallationId: null });
  await announceSessionsEnded(db, id);
  return `Suspended ${email} (user ${id}).`;
}

export async function restoreAccount({ db }: AppContext, idOrEmail: string): Promise<string> {
  const { id, email } = await requireAccount(db, idOrEmail);
  await updateProfile(db, id, { suspendedAt: null });
  return `Restored ${email} (user ${id}).`;
}
