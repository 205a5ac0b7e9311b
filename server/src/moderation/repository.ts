import { and, eq, inArray, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { messages } from "../chat/models";
import type { Executor } from "../database/connection";
import { profiles } from "../profiles/models";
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

export async function hasReport(
  executor: Executor,
  row: Pick<MessageReportRow, "reporterId" | "messageId" | "requestHash">,
): Promise<boolean> {
  const condition = and(
    eq(messageReports.reporterId, row.reporterId),
    eq(messageReports.messageId, row.messageId),
    eq(messageReports.requestHash, row.requestHash),
  );
  return (await executor.$count(messageReports, condition)) > 0;
}

/** An empty `reason` leaves an earlier report's in place. */
export async function upsertReport(tx: Executor, row: MessageReportRow): Promise<void> {
  await tx
    .insert(messageReports)
    .values(row)
    .onConflictDoUpdate({
      target: [messageReports.reporterId, messageReports.messageId],
      set: { ...row, reason: row.reason || undefined },
    });
}

/** Newest first. The fields of a message whose trip was deleted are null. */
export function findNewestReports(executor: Executor, maxCount: number): Promise<object[]> {
  const senders = alias(profiles, "senders");
  // In 1.0.0, which stored no `senderUserId`, every member id was a user id.
  const senderUserId = sql`coalesce(${messageReports.senderUserId}, ${messages.senderId})`;
  return executor
    .select({
      reportedAt: messageReports.createdAt,
      reporterEmail: profiles.email,
      reason: messageReports.reason,
      messageId: messageReports.messageId,
      text: messages.text,
      isDeleted: sql`coalesce(${messages.deleted}, true)`,
      senderId: senders.id,
      senderName: senders.displayName,
      senderSuspendedAt: senders.suspendedAt,
    })
    .from(messageReports)
    .innerJoin(profiles, eq(profiles.id, messageReports.reporterId))
    .leftJoin(messages, eq(messages.id, messageReports.messageId))
    .leftJoin(senders, eq(senders.id, senderUserId))
    .orderBy(sql`${messageReports.createdAt} desc nulls last`)
    .limit(maxCount);
}

export async function findMessageTripId(
  executor: Executor,
  messageId: string,
): Promise<string | undefined> {
  const [row] = await executor
    .select({ tripId: messages.tripId })
    .from(messages)
    .where(eq(messages.id, messageId));
  return row?.tripId;
}
