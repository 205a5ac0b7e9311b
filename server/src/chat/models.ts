import type { Message, Quote } from "@trailmuster/contract/messages";
import { isNotNull } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, stamp, toInstant } from "../database/columns";
import { tripRecordColumns } from "../tripCore/models";

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    ...tripRecordColumns,
    senderId: uuid().notNull(),
    text: text().notNull(),
    writtenAt: instant(),
    createdStamp: stamp(),
    deleted: boolean().notNull().default(false),
    replyToId: uuid(),
    quote: jsonb().$type<Quote>(),
    mentionIds: uuid().array().notNull().default([]),
    mentionsEveryone: boolean().notNull().default(false),
    reactions: jsonb().$type<Message["reactions"]>().notNull().default({}),
  },
  table => [
    index("messages_trip_id_stamp").on(table.tripId, table.stamp),
    index("messages_trip_id_created_stamp").on(table.tripId, table.createdStamp),
    index("messages_reply_to_id").on(table.replyToId).where(isNotNull(table.replyToId)),
  ],
);
export type MessageRow = typeof messages.$inferSelect;

export function toMessage(row: MessageRow): Message {
  return {
    id: row.id,
    tripId: row.tripId,
    senderId: row.senderId,
    text: row.text,
    writtenAt: row.writtenAt,
    sentAt: toInstant(row.createdStamp),
    state: row.deleted ? "deleted" : "sent",
    replyToId: row.replyToId,
    quote: row.quote,
    mentionIds: row.mentionIds,
    mentionsEveryone: row.mentionsEveryone,
    reactions: row.reactions,
  };
}
