import type { Member } from "@trailmuster/contract/members";
import type { NotificationLevel } from "@trailmuster/contract/notices";
import type { ReadMark } from "@trailmuster/contract/readMarks";
import { and, desc, eq, gt, isNull, type SQL, sql } from "drizzle-orm";
import { type ActivityRow, activities } from "../activity/models";
import { type MessageRow, messages } from "../chat/models";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { findAllMembers } from "../members/repository";
import { blocks, profiles } from "../profiles/models";
import { notificationLevels } from "../profiles/notificationLevels/models";
import { isMembershipReadMark, readMarks, seenStamps } from "../readMarks/models";
import { memberships, type TripRow } from "../tripCore/models";
import { findTrip } from "../tripCore/repository";
import { IMPORTANT_ACTION_TYPES } from "./importantActivity";
import { type NewsCursor, newsCursors } from "./models";

/** Bounds the messages, and the activity, that one trip holds in memory. Important rows go first. */
const MAX_HISTORY_ROWS = 1000;

/** A joined member whose account is in good standing. */
export interface Recipient {
  userId: string;
  memberId: string;
  level: NotificationLevel;
  seen: ReadMark;
  openedAt: string | null;
  blockedUserIds: string[];
  cursor: NewsCursor;
}

/** Both lists are oldest first. */
export interface News {
  messages: MessageRow[];
  activities: ActivityRow[];
}

export interface TripHistory extends News {
  trip: TripRow;
  /** Includes those who have left. */
  members: Member[];
}

const findRecipientsQuery = definePreparedQuery(executor => {
  const matchMembership = (
    table: typeof newsCursors | typeof notificationLevels,
  ): SQL | undefined =>
    and(eq(table.tripId, memberships.tripId), eq(table.userId, memberships.userId));
  const blockedUserIds = executor
    .select({ id: blocks.blockedUserId })
    .from(blocks)
    .where(eq(blocks.userId, profiles.id));
  return executor
    .select({
      userId: profiles.id,
      memberId: memberships.id,
      level: sql<NotificationLevel>`coalesce(${notificationLevels.level}, 'all')`,
      seen: seenStamps,
      openedAt: readMarks.openedAt,
      blockedUserIds: sql<string[]>`array${blockedUserIds}::text[]`,
      cursor: newsCursors,
    })
    .from(memberships)
    .innerJoin(profiles, and(eq(profiles.id, memberships.userId), isNull(profiles.suspendedAt)))
    .leftJoin(readMarks, isMembershipReadMark)
    .leftJoin(notificationLevels, matchMembership(notificationLevels))
    .leftJoin(newsCursors, matchMembership(newsCursors))
    .where(and(eq(memberships.tripId, sql.placeholder("tripId")), eq(memberships.status, "joined")))
    .prepare("find_news_recipients");
});

function matchRecentRows(table: typeof messages | typeof activities): SQL | undefined {
  return and(
    eq(table.tripId, sql.placeholder("tripId")),
    gt(table.createdStamp, sql.placeholder("afterStamp")),
  );
}

const findMessagesQuery = definePreparedQuery(executor => {
  const namesAnyone = sql`(${messages.mentionsEveryone} or ${messages.mentionIds} <> '{}'
    or ${messages.quote} is not null)`;
  return executor
    .select()
    .from(messages)
    .where(matchRecentRows(messages))
    .orderBy(desc(namesAnyone), desc(messages.createdStamp))
    .limit(MAX_HISTORY_ROWS)
    .prepare("find_news_messages");
});

const findActivitiesQuery = definePreparedQuery(executor => {
  const isImportant = sql`(${activities.action} ->> 'type' in ${IMPORTANT_ACTION_TYPES})`;
  return executor
    .select()
    .from(activities)
    .where(matchRecentRows(activities))
    .orderBy(desc(isImportant), desc(activities.createdStamp))
    .limit(MAX_HISTORY_ROWS)
    .prepare("find_news_activities");
});

export async function findRecipients(executor: Executor, tripId: string): Promise<Recipient[]> {
  const rows = await findRecipientsQuery(executor).execute({ tripId });
  return rows.map(row => ({
    ...row,
    cursor: row.cursor ?? {
      tripId,
      userId: row.userId,
      importantStamp: 0,
      catchUpStamp: 0,
      catchUpAt: null,
      remindedStartDate: null,
      packingRecheckAt: null,
    },
  }));
}

function sortByCreation<Row extends { createdStamp: number }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => first.createdStamp - second.createdStamp);
}

/** Returns the trip with what was created after `afterStamp`, or undefined if it is deleted. */
export async function findTripHistory(
  executor: Executor,
  tripId: string,
  afterStamp: number,
): Promise<TripHistory | undefined> {
  const trip = await findTrip(executor, tripId);
  if (!trip) return undefined;
  const range = { tripId, afterStamp: Math.min(afterStamp, trip.latestStamp) };
  return {
    trip,
    members: await findAllMembers(executor, tripId),
    messages: sortByCreation(await findMessagesQuery(executor).execute(range)),
    activities: sortByCreation(await findActivitiesQuery(executor).execute(range)),
  };
}
