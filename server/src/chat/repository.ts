import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { and, desc, eq, lt, not, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type MessageRow, messages } from "./models";

const insertMessageQuery = definePreparedQuery(executor =>
  executor
    .insert(messages)
    .values({
      id: sql.placeholder("id"),
      tripId: sql.placeholder("tripId"),
      senderId: sql.placeholder("senderId"),
      text: sql.placeholder("text"),
      writtenAt: sql.placeholder("writtenAt"),
      createdStamp: sql.placeholder("createdStamp"),
      stamp: sql.placeholder("stamp"),
    })
    .onConflictDoNothing()
    .prepare("insert_message"),
);

const findMessagePageQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.tripId, sql.placeholder("tripId")),
        lt(messages.createdStamp, sql.placeholder("beforeStamp")),
      ),
    )
    .orderBy(desc(messages.createdStamp))
    .limit(COUNT_LIMITS.messagesPerPage)
    .prepare("find_message_page"),
);

/** Returns false if `row.id` already exists. */
export async function insertMessage(tx: Executor, row: MessageRow): Promise<boolean> {
  const { rowCount } = await insertMessageQuery(tx).execute(row);
  return rowCount === 1;
}

export async function findMessage(
  executor: Executor,
  tripId: string,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [row] = await executor
    .select()
    .from(messages)
    .where(and(eq(messages.tripId, tripId), eq(messages.id, messageId)));
  return row;
}

/** Returns the newest messages sent before `beforeStamp`, oldest first. */
export async function findMessagePage(
  executor: Executor,
  tripId: string,
  beforeStamp: number,
): Promise<MessageRow[]> {
  const rows = await findMessagePageQuery(executor).execute({ tripId, beforeStamp });
  return rows.reverse();
}

export async function findSentMessageIds(
  executor: Executor,
  tripId: string,
  senderId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(eq(messages.tripId, tripId), eq(messages.senderId, senderId), not(messages.deleted)),
    );
  return rows.map(row => row.id);
}

export async function markMessagesDeleted(trip: LockedTrip, messageIds: string[]): Promise<void> {
  const stamps = messageIds.map(() => trip.takeStamp());
  await trip.tx
    .update(messages)
    .set({ text: "", writtenAt: null, deleted: true, stamp: sql`stamped.stamp` })
    .from(
      sql`unnest(${sql.param(messageIds)}::uuid[], ${sql.param(stamps)}::bigint[]) as stamped(id, stamp)`,
    )
    .where(eq(messages.id, sql`stamped.id`));
}
