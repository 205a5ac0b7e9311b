import type { PinnedMessage } from "@trailmuster/contract/messages";
import { jsonb, pgTable, primaryKey } from "drizzle-orm/pg-core";
import { tripRecordColumns } from "../../tripCore/models";

export const pinnedMessages = pgTable(
  "pinned_messages",
  { ...tripRecordColumns, message: jsonb().$type<PinnedMessage["message"]>() },
  table => [primaryKey({ columns: [table.tripId] })],
);
type PinnedMessageRow = typeof pinnedMessages.$inferSelect;

export function toPinnedMessage({ tripId, message }: PinnedMessageRow): PinnedMessage {
  return { tripId, message, deleted: message === null };
}
