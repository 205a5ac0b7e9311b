import type { ReadMark } from "@trailmuster/contract/readMarks";
import { and, eq, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { type ReadMarkRow, readMarks } from "./models";

const advanceReadMarkQuery = definePreparedQuery(executor =>
  executor
    .insert(readMarks)
    .values({
      tripId: sql.placeholder("tripId"),
      userId: sql.placeholder("userId"),
      chatStamp: sql.placeholder("chatStamp"),
      activityStamp: sql.placeholder("activityStamp"),
      openedAt: sql.placeholder("openedAt"),
    })
    .onConflictDoUpdate({
      target: [readMarks.tripId, readMarks.userId],
      set: {
        chatStamp: sql`greatest(${readMarks.chatStamp}, excluded.chat_stamp)`,
        activityStamp: sql`greatest(${readMarks.activityStamp}, excluded.activity_stamp)`,
        openedAt: sql`excluded.opened_at`,
      },
    })
    .prepare("advance_read_mark"),
);

/** Neither stamp ever decreases. */
export async function advanceReadMark(executor: Executor, row: ReadMarkRow): Promise<void> {
  await advanceReadMarkQuery(executor).execute(row);
}

export async function findReadMark(
  executor: Executor,
  tripId: string,
  userId: string,
): Promise<ReadMark> {
  const [row] = await executor
    .select({ stamp: readMarks.chatStamp, activityStamp: readMarks.activityStamp })
    .from(readMarks)
    .where(and(eq(readMarks.tripId, tripId), eq(readMarks.userId, userId)));
  return row ?? { stamp: 0, activityStamp: 0 };
}
