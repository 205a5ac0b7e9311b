import type { Profile } from "@trailmuster/contract/profiles";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { memberships } from "../members/models";
import { profiles } from "../profiles/models";
import { type BlockRow, blocks, type MessageReportRow, messageReports } from "./models";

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

/** True if `otherUserId` has a membership, of any status, in a trip that `userId` has joined. */
export async function hasSharedTrip(
  executor: Executor,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const joinedTripIds = executor
    .select({ tripId: memberships.tripId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, "joined")));
  const condition = and(
    eq(memberships.userId, otherUserId),
    inArray(memberships.tripId, joinedTripIds),
  );
  return (await executor.$count(memberships, condition)) > 0;
}

export async function insertBlock(tx: Executor, row: BlockRow): Promise<void> {
  await tx.insert(blocks).values(row).onConflictDoNothing();
}

export async function deleteBlock(tx: Executor, row: BlockRow): Promise<void> {
  await tx
    .delete(blocks)
    .where(and(eq(blocks.userId, row.userId), eq(blocks.blockedUserId, row.blockedUserId)));
}

export async function hasReport(executor: Executor, row: MessageReportRow): Promise<boolean> {
  const condition = and(
    eq(messageReports.reporterId, row.reporterId),
    eq(messageReports.messageId, row.messageId),
  );
  return (await executor.$count(messageReports, condition)) > 0;
}

export async function insertReport(tx: Executor, row: MessageReportRow): Promise<void> {
  await tx.insert(messageReports).values(row).onConflictDoNothing();
}
