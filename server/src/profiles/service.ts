import { createSignedOutError } from "@trailmuster/contract/errors";
import type { Profile } from "@trailmuster/contract/profiles";
import type { AppContext } from "../core/context";
import { findBlockedUsers } from "./blockRepository";
import { toProfile } from "./models";
import { findNotificationLevels } from "./notificationLevels/repository";
import { findProfile } from "./repository";

export async function getProfile({ db }: AppContext, userId: string): Promise<Profile> {
  const row = await findProfile(db, userId);
  if (!row) throw createSignedOutError();
  return toProfile(row, {
    blockedUsers: await findBlockedUsers(db, userId),
    notificationLevels: await findNotificationLevels(db, userId),
  });
}
