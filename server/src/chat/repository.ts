import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { BLANK_CONTENT, type Message } from "@trailmuster/contract/messages";
import { and, desc, eq, inArray, lt, not, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import type { IdempotencyKeyRow } from "../idempotency/models";
import { selectRecordRefusal } from "../idempotency/repository";
import { memberships } from "../tripCore/models";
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
      replyToId: sql.placeholder("replyToId"),
      // The column's encoder would turn a null placeholder into JSON null.
      quote: sql`${sql.placeholder("quote")}`,
      mentionIds: sql.placeholder("mentionIds"),
      mentionsEveryone: sql.placeholder("mentionsEveryone"),
    })
    .onConflictDoNothing()
    .returning({ refusal: selectRecordRefusal(sql.placeholder("userId"), sql.placeholder("id")) })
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

/** Returns undefined if `row.id` already exists, and otherwise the user's stored refusal for it. */
export async function insertMessage(
  tx: Executor,
  row: MessageRow,
  userId: string,
): Promise<Pick<IdempotencyKeyRow, "refusal"> | undefined> {
  const [insertion] = await insertMessageQuery(tx).execute({ ...row, userId });
  return insertion;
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

async function findMessageIds({ tx, tripId }: LockedTrip, condition: SQL): Promise<string[]> {
  const rows = await tx
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.tripId, tripId), not(messages.deleted), condition));
  return rows.map(row => row.id);
}

export function findSentMessageIds(trip: LockedTrip, senderId: string): Promise<string[]> {
  return findMessageIds(trip, eq(messages.senderId, senderId));
}

export function findReplyIds(trip: LockedTrip, messageIds: string[]): Promise<string[]> {
  return findMessageIds(trip, sql`${messages.replyToId} = any(${sql.param(messageIds)}::uuid[])`);
}

export function findMessagesWithReactionBy(
  { tx, tripId }: LockedTrip,
  memberId: string,
): Promise<Pick<MessageRow, "id" | "reactions">[]> {
  const hasReaction = sql`jsonb_path_query_array(${messages.reactions}, '$.*[*]') ? ${memberId}`;
  return tx
    .select({ id: messages.id, reactions: messages.reactions })
    .from(messages)
    .where(and(eq(messages.tripId, tripId), hasReaction));
}

/** Returns those of `memberIds` who have joined the trip. */
export async function filterJoinedIds(
  { tx, tripId }: LockedTrip,
  memberIds: string[],
): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const rows = await tx
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.tripId, tripId),
        eq(memberships.status, "joined"),
        inArray(memberships.id, memberIds),
      ),
    );
  return [...new Set(memberIds)].filter(id => rows.some(row => row.id === id));
}

async function updateMessages(
  trip: LockedTrip,
  messageIds: string[],
  fields: Partial<MessageRow>,
): Promise<void> {
  if (messageIds.length === 0) return;
  const stamps = messageIds.map(() => trip.takeStamp());
  await trip.tx
    .update(messages)
    .set({ ...fields, stamp: sql`stamped.stamp` })
    .from(
      sql`unnest(${sql.param(messageIds)}::uuid[], ${sql.param(stamps)}::bigint[]) as stamped(id, stamp)`,
    )
    .where(eq(messages.id, sql`stamped.id`));
}

export function markMessagesDeleted(trip: LockedTrip, messageIds: string[]): Promise<void> {
  return updateMessages(trip, messageIds, { ...BLANK_CONTENT, writtenAt: null, deleted: true });
}

export function clearQuotes(trip: LockedTrip, replyIds: string[]): Promise<void> {
  return updateMessages(trip, replyIds, { quote: null });
}

export function saveReactions(
  trip: LockedTrip,
  messageId: string,
  reactions: Message["reactions"],
): Promise<void> {
  return updateMessages(trip, [messageId], { reactions });
}
