import { and, eq, isNull, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { type AvatarRow, avatars, type ProfileRow, profiles } from "./models";

const findProfileQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(profiles)
    .where(eq(profiles.id, sql.placeholder("userId")))
    .prepare("find_profile"),
);

export async function findProfile(
  executor: Executor,
  userId: string,
): Promise<ProfileRow | undefined> {
  const [row] = await findProfileQuery(executor).execute({ userId });
  return row;
}

export async function findProfileByEmail(
  executor: Executor,
  email: string,
): Promise<ProfileRow | undefined> {
  const [row] = await executor.select().from(profiles).where(eq(profiles.email, email));
  return row;
}

/** This lock mode lets other transactions insert rows that reference the profile. */
export async function lockProfile(tx: Executor, userId: string): Promise<ProfileRow | undefined> {
  const [row] = await tx
    .select()
    .from(profiles)
    .where(eq(profiles.id, userId))
    .for("no key update");
  return row;
}

export async function findOrInsertProfileId(
  executor: Executor,
  email: string,
  createdAt: string,
): Promise<string> {
  // The update changes nothing, but makes RETURNING include an existing row.
  const [row] = await executor
    .insert(profiles)
    .values({ email, createdAt })
    .onConflictDoUpdate({ target: profiles.email, set: { email } })
    .returning({ id: profiles.id });
  if (!row) throw new Error("profile upsert returned no row");
  return row.id;
}

export async function updateProfile(
  executor: Executor,
  userId: string,
  fields: Partial<Omit<ProfileRow, "id" | "email" | "createdAt">>,
): Promise<void> {
  await executor.update(profiles).set(fields).where(eq(profiles.id, userId));
}

/** Keeps the time of the first acceptance. */
export async function markTermsAccepted(
  executor: Executor,
  userId: string,
  termsAcceptedAt: string,
): Promise<void> {
  await executor
    .update(profiles)
    .set({ termsAcceptedAt })
    .where(and(eq(profiles.id, userId), isNull(profiles.termsAcceptedAt)));
}

export async function deleteProfile(tx: Executor, userId: string): Promise<void> {
  await tx.delete(profiles).where(eq(profiles.id, userId));
}

export async function findAvatar(
  executor: Executor,
  avatarId: string,
): Promise<AvatarRow | undefined> {
  const [row] = await executor.select().from(avatars).where(eq(avatars.id, avatarId));
  return row;
}

export async function findUserAvatar(
  executor: Executor,
  userId: string,
): Promise<AvatarRow | undefined> {
  const [row] = await executor.select().from(avatars).where(eq(avatars.userId, userId));
  return row;
}

export async function upsertAvatar(tx: Executor, row: AvatarRow): Promise<void> {
  await tx.insert(avatars).values(row).onConflictDoUpdate({ target: avatars.userId, set: row });
}

export async function deleteAvatar(tx: Executor, userId: string): Promise<void> {
  await tx.delete(avatars).where(eq(avatars.userId, userId));
}
