import { randomUUID } from "node:crypto";
import { createNotFoundError, createSignedOutError } from "@trailmuster/contract/errors";
import type { Profile, ProfilePatch } from "@trailmuster/contract/profiles";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { registerRequest } from "../idempotency/service";
import { runTripTransaction, type TripTransaction } from "../live/tripTransaction";
import { restampMemberships } from "../members/accountChanges";
import { findBlockedUsers } from "../moderation/repository";
import { encodeAvatar } from "./avatarImage";
import { toProfile } from "./models";
import {
  deleteAvatar,
  findAvatar,
  findProfile,
  lockProfile,
  updateProfile,
  upsertAvatar,
} from "./repository";

export async function getProfile({ db }: AppContext, userId: string): Promise<Profile> {
  const row = await findProfile(db, userId);
  if (!row) throw createSignedOutError();
  return toProfile(row, await findBlockedUsers(db, userId));
}

/** Runs `apply` at most once per idempotency key. The profile is locked before any trip. */
async function writeProfile(
  context: AppContext,
  caller: Caller,
  apply: (transaction: TripTransaction) => Promise<void>,
): Promise<Profile> {
  await runTripTransaction(context, async transaction => {
    if (!(await lockProfile(transaction.tx, caller.userId))) throw createSignedOutError();
    const { isRepeat } = await registerRequest(context, transaction.tx, caller);
    if (!isRepeat) await apply(transaction);
  });
  return getProfile(context, caller.userId);
}

export function editProfile(
  context: AppContext,
  caller: Caller,
  patch: ProfilePatch,
): Promise<Profile> {
  return writeProfile(context, caller, async transaction => {
    if (Object.keys(patch).length > 0) await updateProfile(transaction.tx, caller.userId, patch);
    if (patch.displayName) await restampMemberships(transaction, caller.userId);
  });
}

export async function setAvatar(
  context: AppContext,
  caller: Caller,
  bytes: Buffer,
): Promise<Profile> {
  const avatar = { id: randomUUID(), userId: caller.userId, jpeg: await encodeAvatar(bytes) };
  return writeProfile(context, caller, async transaction => {
    await upsertAvatar(transaction.tx, avatar);
    await updateProfile(transaction.tx, caller.userId, { avatarUrl: `/avatars/${avatar.id}` });
    await restampMemberships(transaction, caller.userId);
  });
}

export function removeAvatar(context: AppContext, caller: Caller): Promise<Profile> {
  return writeProfile(context, caller, async transaction => {
    await deleteAvatar(transaction.tx, caller.userId);
    await updateProfile(transaction.tx, caller.userId, { avatarUrl: null });
    await restampMemberships(transaction, caller.userId);
  });
}

export async function getAvatarJpeg({ db }: AppContext, avatarId: string): Promise<Buffer> {
  const row = await findAvatar(db, avatarId);
  if (!row) throw createNotFoundError("That photo couldn't be found.");
  return row.jpeg;
}
