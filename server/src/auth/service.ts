import type { Credentials, PasswordChange, Session } from "@trailmuster/contract/auth";
import { ApiError } from "@trailmuster/contract/errors";
import type { Profile } from "@trailmuster/contract/profiles";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { writeOnce } from "../idempotency/service";
import { announceSessionsEnded } from "../live/sessionChannel";
import { findOrInsertProfileId, updateProfile } from "../profiles/repository";
import { getProfile } from "../profiles/service";
import { verifyCredentials } from "./credentials";
import { hashPassword } from "./passwords";
import { deleteOtherSessions, deleteSession } from "./sessionRepository";
import { createSession } from "./sessions";

const INVALID_CODE_MESSAGE = "That code is wrong or has expired. Check it, or ask for a new one.";

export async function signIn(
  context: AppContext,
  credentials: Credentials,
  network: string,
): Promise<Session> {
  if (!(await verifyCredentials(context, credentials, network))) {
    throw credentials.code
      ? new ApiError(401, "invalid_code", INVALID_CODE_MESSAGE)
      : new ApiError(401, "invalid_password", "That e-mail or password is wrong.");
  }
  const createdAt = toInstant(context.clock.now());
  const userId = await findOrInsertProfileId(context.db, credentials.email, createdAt);
  return {
    token: await createSession(context, userId),
    profile: await getProfile(context, userId),
  };
}

export function signOut(context: AppContext, caller: Caller): Promise<void> {
  return writeOnce(context, caller, async tx => {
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
  await writeOnce(context, caller, async tx => {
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
