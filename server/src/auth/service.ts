import type { Credentials, PasswordChange, Session } from "@trailmuster/contract/auth";
import { ApiError } from "@trailmuster/contract/errors";
import type { Profile } from "@trailmuster/contract/profiles";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { getSupportEmail } from "../core/settings";
import { toInstant } from "../database/columns";
import { runTransaction } from "../database/transaction";
import { toStoredEmail } from "../profiles/email";
import type { ProfileRow } from "../profiles/models";
import {
  findOrInsertProfileId,
  findProfileByEmail,
  lockProfile,
  markTermsAccepted,
  updateProfile,
} from "../profiles/repository";
import { getProfile } from "../profiles/service";
import { writeAccount } from "../profiles/writeAccount";
import { verifyCredentials } from "./credentials";
import { hashPassword } from "./passwords";
import type { Requester } from "./requester";
import { announceSessionsEnded } from "./sessionChannel";
import { deleteOtherSessions, deleteSession } from "./sessionRepository";
import { createSession } from "./sessions";

const INVALID_CODE_MESSAGE = "That code is wrong or has expired. Check it, or ask for a new one.";

function createInvalidPasswordError(): ApiError {
  return new ApiError(401, "invalid_password", "That e-mail or password is wrong.");
}

/** Call it after the credentials are verified, so that only the owner learns of a suspension. */
function assertNotSuspended({ settings }: AppContext, row: ProfileRow | undefined): void {
  if (!row?.suspendedAt) return;
  const message = `This account is suspended. If you think that's a mistake, write to ${getSupportEmail(settings)}.`;
  throw new ApiError(403, "account_suspended", message);
}

async function signInByMail(
  context: AppContext,
  credentials: Credentials,
  requester: Requester,
): Promise<{ userId: string; token: string }> {
  if (!(await verifyCredentials(context, credentials, requester))) {
    throw credentials.linkToken
      ? new ApiError(401, "invalid_link", "That link was already used or has expired.")
      : new ApiError(401, "invalid_code", INVALID_CODE_MESSAGE);
  }
  assertNotSuspended(context, await findProfileByEmail(context.db, credentials.email));
  const createdAt = toInstant(context.clock.now());
  const userId = await findOrInsertProfileId(context.db, credentials.email, createdAt);
  return { userId, token: await createSession(context, userId) };
}

async function signInWithPassword(
  context: AppContext,
  credentials: Credentials,
  requester: Requester,
): Promise<{ userId: string; token: string }> {
  const row = await findProfileByEmail(context.db, credentials.email);
  const isVerified = await verifyCredentials(context, credentials, requester);
  if (!row || !isVerified) throw createInvalidPasswordError();
  assertNotSuspended(context, row);
  const token = await runTransaction(context.db, async tx => {
    // A password change during the verification has ended the other sessions, but not this one.
    const lockedRow = await lockProfile(tx, row.id);
    if (lockedRow?.passwordHash !== row.passwordHash) throw createInvalidPasswordError();
    return createSession({ db: tx, clock: context.clock }, row.id);
  });
  return { userId: row.id, token };
}

export async function signIn(
  context: AppContext,
  typedCredentials: Credentials,
  requester: Requester,
): Promise<Session> {
  const credentials = { ...typedCredentials, email: toStoredEmail(typedCredentials.email) };
  const { userId, token } = credentials.password
    ? await signInWithPassword(context, credentials, requester)
    : await signInByMail(context, credentials, requester);
  if (credentials.hasAcceptedTerms) {
    await markTermsAccepted(context.db, userId, toInstant(context.clock.now()));
  }
  return { token, profile: await getProfile(context, userId) };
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
  requester: Requester,
): Promise<Profile> {
  const { email, hasPassword } = await getProfile(context, caller.userId);
  const credentials = { email: toStoredEmail(email), code, password: currentPassword };
  const isAuthorized = !hasPassword || (await verifyCredentials(context, credentials, requester));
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
