import { and, eq, inArray } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { memberships } from "../tripCore/models";
import { type MessageReportRow, messageReports } from "./models";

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
