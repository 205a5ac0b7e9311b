import type { Member } from "@trailmuster/contract/members";
import type { ReadMark } from "@trailmuster/contract/readMarks";
import { and, desc, eq, getTableColumns, inArray, isNull, or, sql } from "drizzle-orm";
import { activities } from "../activity/models";
import { messages } from "../chat/models";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { memberLookups, toMember } from "../members/models";
import { type NoticeRow, notices } from "../notices/models";
import { profiles } from "../profiles/models";
import { isMembershipReadMark, readMarks, seenStamps } from "../readMarks/models";
import { memberships } from "../tripCore/models";
import type { News } from "./historyRepository";

const MAX_LISTED_NOTICES = 50;

export type ListedNotice = NoticeRow & { seen: ReadMark };

const findNoticesQuery = definePreparedQuery(executor =>
  executor
    .select({ ...getTableColumns(notices), seen: seenStamps })
    .from(notices)
    .leftJoin(
      memberships,
      and(eq(memberships.tripId, notices.tripId), eq(memberships.userId, notices.userId)),
    )
    .leftJoin(readMarks, isMembershipReadMark)
    .where(
      and(
        eq(notices.userId, sql.placeholder("userId")),
        or(isNull(notices.tripId), eq(memberships.status, "joined")),
      ),
    )
    .orderBy(desc(notices.createdAt), notices.id)
    .limit(MAX_LISTED_NOTICES)
    .prepare("find_notices"),
);

/** Returns the user's newest notices, newest first. */
export function findNotices(executor: Executor, userId: string): Promise<ListedNotice[]> {
  return findNoticesQuery(executor).execute({ userId });
}

/** Returns the messages and activity that `rows` refer to, and the members of their trips. */
export async function findNoticeSources(
  executor: Executor,
  rows: readonly NoticeRow[],
): Promise<News & { members: Member[] }> {
  const messageIds = rows.flatMap(({ source }) => source?.messageIds ?? []);
  const activityIds = rows.flatMap(({ source }) => source?.activityIds ?? []);
  const tripIds = rows.flatMap(({ source, tripId }) => (source && tripId) || []);
  if (tripIds.length === 0) return { messages: [], activities: [], members: [] };
  const memberRows = await executor
    .select({ ...getTableColumns(memberships), ...memberLookups })
    .from(memberships)
    .where(inArray(memberships.tripId, [...new Set(tripIds)]));
  return {
    members: memberRows.map(toMember),
    messages: await executor
      .select()
      .from(messages)
      .where(inArray(messages.id, messageIds))
      .orderBy(messages.createdStamp),
    activities: await executor
      .select()
      .from(activities)
      .where(inArray(activities.id, activityIds))
      .orderBy(activities.createdStamp),
  };
}

/** It never moves back. */
export async function advanceInboxSeenAt(
  executor: Executor,
  userId: string,
  seenAt: string,
): Promise<void> {
  await executor
    .update(profiles)
    .set({ inboxSeenAt: sql`greatest(${profiles.inboxSeenAt}, ${seenAt})` })
    .where(eq(profiles.id, userId));
}

/** Returns the id of the user who has `unsubscribeToken`, if any. */
export async function disableTripMail(
  executor: Executor,
  unsubscribeToken: string,
): Promise<string | undefined> {
  const [row] = await executor
    .update(profiles)
    .set({ emailTripNews: false })
    .where(eq(profiles.unsubscribeToken, unsubscribeToken))
    .returning({ id: profiles.id });
  return row?.id;
}
