import { and, eq, type SQL, sql } from "drizzle-orm";
import { index, type PgColumn, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { instant, stamp } from "../database/columns";
import { profiles } from "../profiles/models";
import { memberships, tripRecordColumns } from "../tripCore/models";

/** Private to an account, so it is not a kind: a write takes no trip stamp. */
export const readMarks = pgTable(
  "read_marks",
  {
    tripId: tripRecordColumns.tripId,
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    chatStamp: stamp(),
    activityStamp: stamp(),
    /** The last `PUT /seen`, whether or not it moved a stamp. */
    openedAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.userId] }),
    index("read_marks_user_id").on(table.userId),
  ],
);
export type ReadMarkRow = typeof readMarks.$inferSelect;

/** The condition of a left join from `memberships`. A member who has read nothing has no row. */
export const isMembershipReadMark = and(
  eq(readMarks.tripId, memberships.tripId),
  eq(readMarks.userId, memberships.userId),
);

/** Whatever precedes a member's joining counts as seen. */
function selectSeenStamp(column: PgColumn): SQL<number> {
  const joinedStamp = sql`(extract(epoch from ${memberships.joinedAt}) * 1000)::bigint`;
  return sql`greatest(${column}, ${joinedStamp}, 0)`.mapWith(Number);
}

/** A member's `ReadMark`, in a query that joins by `isMembershipReadMark`. */
export const seenStamps = {
  stamp: selectSeenStamp(readMarks.chatStamp),
  activityStamp: selectSeenStamp(readMarks.activityStamp),
};
