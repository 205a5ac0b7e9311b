import { randomUUID } from "node:crypto";
import { createNotFoundError } from "@trailmuster/contract/errors";
import type { Profile, ProfilePatch } from "@trailmuster/contract/profiles";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { restampMemberships } from "../members/accountChanges";
import {
  deleteAvatar,
  findAvatar,
  markTermsAccepted,
  updateProfile,
  upsertAvatar,
} from "../profiles/repository";
import { getProfile } from "../profiles/service";
import { writeAccount } from "../profiles/writeAccount";
import { encodeAvatar } from "./avatarImage";

export async function editProfile(
  context: AppContext,
  caller: Caller,
  { hasAcceptedTerms, ...patch }: ProfilePatch,
): Promise<Profile> {
  await writeAccount(context, caller, async transaction => {
    if (hasAcceptedTerms) {
      await markTermsAccepted(transaction.tx, caller.userId, toInstant(context.clock.now()));
    }
    if (Object.keys(patch).length > 0) await updateProfile(transaction.tx, caller.userId, patch);
    if (patch.displayName) await restampMemberships(transaction, caller.userId);
  });
  return getProfile(context, caller.userId);
}

export async function setAvatar(
  context: AppContext,
  caller: Caller,
  bytes: Buffer,
): Promise<Profile> {
  const avatar = { id: randomUUID(), userId: caller.userId, jpeg: await encodeAvatar(bytes) };
  await writeAccount(context, caller, async transaction => {
    await upsertAvatar(transaction.tx, avatar);
    await updateProfile(transaction.tx, caller.userId, { avatarUrl: `/avatars/${avatar.id}` });
    await restampMemberships(transaction, caller.userId);
  });
  return getProfile(context, caller.userId);
}

export async function removeAvatar(context: AppContext, caller: Caller): Promise<Profile> {
  await writeAccount(context, caller, async transaction => {
    await deleteAvatar(transaction.tx, caller.userId);
    await updateProfile(transaction.tx, caller.userId, { avatarUrl: null });
    await restampMemberships(transaction, caller.userId);
  });
  return getProfile(context, caller.userId);
}

export async function getAvatarJpeg({ db }: AppContext, avatarId: string): Promise<Buffer> {
  const row = await findAvatar(db, avatarId);
  if (!row) throw createNotFoundError("That photo couldn't be found.");
  return row.jpeg;
}
