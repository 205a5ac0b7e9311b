import type { TripFile } from "@trailmuster/contract/files";
import { idSchema } from "@trailmuster/contract/primitives";
import { appendActivity } from "../activity/repository";
import { announceSessionsEnded } from "../auth/sessionChannel";
import { eraseMessages } from "../chat/service";
import type { AppContext } from "../core/context";
import { omitStamp, toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { findFile, findTripFiles } from "../files/repository";
import { eraseFile } from "../files/service";
import { findMembershipTripIds } from "../members/repository";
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

/** Returns the files of every trip that the account was on, so it suits a complainant too. */
export async function listTripFiles({ db }: AppContext, idOrEmail: string): Promise<TripFile[]> {
  const { id } = await requireAccount(db, idOrEmail);
  const tripFiles: TripFile[] = [];
  for (const tripId of await findMembershipTripIds(db, id)) {
    tripFiles.push(...(await findTripFiles(db, tripId)).map(omitStamp));
  }
  return tripFiles;
}

export function removeFile(context: AppContext, fileId: string): Promise<string> {
  return runTripTransaction(context, fileId, async ({ tx, lockTrip }) => {
    const tripId = isId(fileId) && (await findFile(tx, fileId))?.tripId;
    const trip = tripId && (await lockTrip(tripId));
    const file = trip && (await findFile(tx, fileId));
    if (!trip || !file || file.deleted) throw new Error(`No file has the id ${fileId}`);
    const uploaderId = file.uploadedBy;
    await appendActivity(trip, uploaderId, { type: "file.moderated", uploaderId });
    await eraseFile(trip, file, uploaderId);
    return `Removed file ${fileId}.`;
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
