import type { Profile } from "@trailmuster/contract/profiles";
import { and, eq, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { type BlockRow, blocks, profiles } from "./models";

const findBlockedUsersQuery = definePreparedQuery(executor =>
  executor
    .select({ id: profiles.id, displayName: profiles.displayName })
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedUserId))
    .where(eq(blocks.userId, sql.placeholder("userId")))
    .orderBy(profiles.displayName, profiles.id)
    .prepare("find_blocked_users"),
);

export function findBlockedUsers(
  executor: Executor,
  userId: string,
): Promise<Profile["blockedUsers"]> {
  return findBlockedUsersQuery(executor).execute({ userId });
}

export async function insertBlock(tx: Executor, row: BlockRow): Promise<void> {
  await tx.insert(blocks).values(row).onConflictDoNothing();
}

export async function deleteBlock(tx: Executor, row: BlockRow): Promise<void> {
  await tx
    .delete(blocks)
    .where(and(eq(blocks.userId, row.userId), eq(blocks.blockedUserId, row.blockedUserId)));
}
