import type { Message } from "@trailmuster/contract/messages";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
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
  },
  table => [
    index("messages_trip_id_stamp").on(table.tripId, table.stamp),
    index("messages_trip_id_created_stamp").on(table.tripId, table.createdStamp),
  ],
);
export type MessageRow = typeof messages.$inferSelect;

export function toMessage(row: MessageRow): Message {
  const { id, tripId, senderId, text, writtenAt } = row;
  const state = row.deleted ? "deleted" : "sent";
  return { id, tripId, senderId, text, writtenAt, sentAt: toInstant(row.createdStamp), state };
}
