import { NOTICE_KINDS } from "@trailmuster/contract/notices";
import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { profiles } from "../profiles/models";
import { trips } from "../tripCore/models";

/** The messages and activity with `afterStamp < createdStamp <= untilStamp`. */
export interface NewsRange {
  afterStamp: number;
  untilStamp: number;
}

/** The mail is composed from the range when it is sent, and the inbox row from the ids when read. */
interface NewsSource extends NewsRange {
  messageIds: string[];
  activityIds: string[];
}

/** A range of a notice's `lines` that becomes `replacement` when the account `userId` is deleted. */
export interface NamedUser {
  userId: string;
  lineIndex: number;
  offset: number;
  length: number;
  replacement: string;
}

/** These kinds come in large numbers and are delivered after the others. */
export const isLowPriority = sql`(kind in ('catchUp', 'packing', 'reminder'))`;

/** The inbox's trip news, and its delivery queue: a row is queued while `nextAttemptAt` is set. */
export const notices = pgTable(
  "notices",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    /** If set, the notice is listed and delivered only while the user is on this trip. */
    tripId: uuid().references(() => trips.id, { onDelete: "cascade" }),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    /** A user gets at most one notice per key. */
    key: text(),
    title: text().notNull(),
    lines: text().array().notNull().default([]),
    namedUsers: jsonb().$type<NamedUser[]>(),
    source: jsonb().$type<NewsSource>(),
    path: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: instant(),
    /** True from a claim until its failure is recorded. */
    isClaimed: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex("notices_key").on(table.userId, table.key).where(isNotNull(table.key)),
    index("notices_user_id_created_at").on(table.userId, table.createdAt),
    index("notices_trip_id").on(table.tripId),
    index("notices_named_users")
      .using("gin", table.namedUsers.op("jsonb_path_ops"))
      .where(isNotNull(table.namedUsers)),
    index("notices_next_attempt_at")
      .on(isLowPriority, table.nextAttemptAt)
      .where(isNotNull(table.nextAttemptAt)),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;
