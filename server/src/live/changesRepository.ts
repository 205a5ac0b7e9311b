// Each read here is one SQL statement, so its rows, stamp and member list share one snapshot.
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { type AnyColumn, desc, eq, gt, not, type SQL, sql } from "drizzle-orm";
import type { MessageRow } from "../chat/models";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import type { GearItemRow } from "../gear/models";
import type { InviteRow } from "../invites/models";
import type { LotteryEntryRow } from "../lotteryEntries/models";
import type { MemberRow } from "../members/models";
import type { NamedTripPermitRow } from "../tripPermits/models";
import { type TripRow, trips } from "../trips/models";

export const EVENTS_PER_PAGE = 500;

export interface TripRecords extends TripRow {
  /** Every user who may read these records. */
  joinedUserIds: string[];
  memberships: MemberRow[];
  invites: InviteRow[];
  gearItems: GearItemRow[];
  messages: MessageRow[];
  tripPermits: NamedTripPermitRow[];
  entries: LotteryEntryRow[];
}

// These fragments have plain identifiers, because Drizzle would qualify an interpolated column with
// the alias of the table that it is reading.
const extras = {
  joinedUserIds: sql<string[]>`to_json(array(
    select user_id from memberships where trip_id = trips.id and status = 'joined'
  ))`.as("joined_user_ids"),
};
const cursorTripIds = sql`${sql.placeholder("tripIds")}::uuid[]`;
const cursorStamp = sql`(${sql.placeholder("stamps")}::bigint[])[array_position(${cursorTripIds}, trips.id)]`;

const memberProfile = { profile: { columns: { displayName: true, avatarUrl: true } } } as const;
const permitName = { permit: { columns: { name: true } } } as const;

// One row more than a page from each table shows whether another page follows.
const changedRows = {
  where: ({ stamp }: { stamp: AnyColumn }): SQL => gt(stamp, cursorStamp),
  orderBy: ({ stamp }: { stamp: AnyColumn }): AnyColumn => stamp,
  limit: EVENTS_PER_PAGE + 1,
};

const findChangedRecordsQuery = definePreparedQuery(executor =>
  executor.query.trips
    .findMany({
      // The subquery hides the array's length. Otherwise PostgreSQL replans for each short array.
      where: sql`${trips.id} = any(array(select unnest(${cursorTripIds})))`,
      extras,
      with: {
        memberships: { ...changedRows, with: memberProfile },
        invites: changedRows,
        gearItems: changedRows,
        messages: changedRows,
        tripPermits: { ...changedRows, with: permitName },
        entries: changedRows,
      },
    })
    .prepare("find_changed_trip_records"),
);

const findAllRecordsQuery = definePreparedQuery(executor =>
  executor.query.trips
    .findFirst({
      where: eq(trips.id, sql.placeholder("tripId")),
      extras,
      with: {
        memberships: { with: memberProfile },
        invites: true,
        // Gear is the only table whose tombstones can far outnumber its live rows.
        gearItems: { where: item => not(item.deleted) },
        messages: {
          orderBy: message => desc(message.createdStamp),
          limit: COUNT_LIMITS.messagesPerPage,
        },
        tripPermits: { with: permitName },
        entries: true,
      },
    })
    .prepare("find_all_trip_records"),
);

/** Returns, by trip id, the records stamped after each trip's cursor. A deleted trip has no entry. */
export async function findChangedRecords(
  executor: Executor,
  cursors: { tripId: string; stamp: number }[],
): Promise<Map<string, TripRecords>> {
  const rows = await findChangedRecordsQuery(executor).execute({
    tripIds: cursors.map(cursor => cursor.tripId),
    stamps: cursors.map(cursor => cursor.stamp),
  });
  return new Map(rows.map(row => [row.id, row]));
}

export function findAllRecords(
  executor: Executor,
  tripId: string,
): Promise<TripRecords | undefined> {
  return findAllRecordsQuery(executor).execute({ tripId });
}
