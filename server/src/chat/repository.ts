import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { and, desc, eq, lt, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import type { LockedTrip } from "../live/tripTransaction";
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

export async function markMessageDeleted(trip: LockedTrip, messageId: string): Promise<void> {
  await trip.tx
    .update(messages)
    .set({ text: "", writtenAt: null, deleted: true, stamp: trip.takeStamp() })
    .where(eq(messages.id, messageId));
}
