import type { Credentials, PasswordChange, Session } from "@trailmuster/contract/auth";
import { ApiError } from "@trailmuster/contract/errors";
import type { Profile } from "@trailmuster/contract/profiles";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { runTransaction } from "../database/transaction";
import {
  findOrInsertProfileId,
  findProfileByEmail,
  lockProfile,
  updateProfile,
} from "../profiles/repository";
import { getProfile } from "../profiles/service";
import { writeAccount } from "../profiles/writeAccount";
import { verifyCredentials } from "./credentials";
import { hashPassword } from "./passwords";
import { announceSessionsEnded } from "./sessionChannel";
import { deleteOtherSessions, deleteSession } from "./sessionRepository";
import { createSession } from "./sessions";

const INVALID_CODE_MESSAGE = "That code is wrong or has expired. Check it, or ask for a new one.";

function createInvalidPasswordError(): ApiError {
  return new ApiError(401, "invalid_password", "That e-mail or password is wrong.");
}

async function signInWithCode(
  context: AppContext,
  credentials: Credentials,
  network: string,
): Promise<Session> {
  if (!(await verifyCredentials(context, credentials, network))) {
    throw new ApiError(401, "invalid_code", INVALID_CODE_MESSAGE);
  }
  const createdAt = toInstant(context.clock.now());
  const userId = await findOrInsertProfileId(context.db, credentials.email, createdAt);
  const token = await createSession(context, userId);
  return { token, profile: await getProfile(context, userId) };
}

async function signInWithPassword(
  context: AppContext,
  credentials: Credentials,
  network: string,
): Promise<Session> {
  const row = await findProfileByEmail(context.db, credentials.email);
  const isVerified = await verifyCredentials(context, credentials, network);
  if (!row || !isVerified) throw createInvalidPasswordError();
  const token = await runTransaction(context.db, async tx => {
    // A password change during the verification has ended the other sessions, but not this one.
    const lockedRow = await lockProfile(tx, row.id);
    if (lockedRow?.passwordHash !== row.passwordHash) throw createInvalidPasswordError();
    return createSession({ db: tx, clock: context.clock }, row.id);
  });
  return { token, profile: await getProfile(context, row.id) };
}

export function signIn(
  context: AppContext,
  credentials: Credentials,
  network: string,
): Promise<Session> {
  return credentials.code
    ? signInWithCode(context, credentials, network)
    : signInWithPassword(context, credentials, network);
}

export function signOut(context: AppContext, caller: Caller): Promise<void> {
  return writeAccount(context, caller, async ({ tx }) => {
    await updateProfile(tx, caller.userId, { pushInstallationId: null });
    await deleteSession(tx, caller.tokenHash);
    await announceSessionsEnded(tx, caller.userId);
  });
}

export async function setPassword(
  context: AppContext,
  caller: Caller,
  { password, currentPassword, code }: PasswordChange,
  network: string,
): Promise<Profile> {
  const { email, hasPassword } = await getProfile(context, caller.userId);
  const isAuthorized =
    !hasPassword ||
    (await verifyCredentials(context, { email, code, password: currentPassword }, network));
  const passwordHash = await hashPassword(password);
  await writeAccount(context, caller, async ({ tx }) => {
    // Checked after the idempotency key, because a repeat carries credentials that are now spent.
    // The status is 403, because the app ends its session on a 401.
    if (!isAuthorized) {
      throw code
        ? new ApiError(403, "invalid_code", INVALID_CODE_MESSAGE)
        : new ApiError(403, "invalid_password", "That isn't your current password.");
    }
    await updateProfile(tx, caller.userId, { passwordHash });
    if (hasPassword) {
      await deleteOtherSessions(tx, caller);
      await announceSessionsEnded(tx, caller.userId);
    }
  });
  return getProfile(context, caller.userId);
}
