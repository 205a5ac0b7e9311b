// Each read here is one SQL statement, so its rows, stamp and member list share one snapshot.
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { type AnyColumn, desc, eq, gt, not, type SQL, sql } from "drizzle-orm";
import type { MessageRow } from "../chat/models";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import type { EntryRow } from "../entries/models";
import type { GearItemRow } from "../gear/models";
import type { InviteRow } from "../invites/models";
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
  entries: EntryRow[];
}

const tripQuery = {
  where: eq(trips.id, sql.placeholder("tripId")),
  extras: {
    // Plain identifiers, because Drizzle would qualify interpolated columns with the trip's alias.
    joinedUserIds: sql<string[]>`to_json(array(
      select user_id from memberships where trip_id = trips.id and status = 'joined'
    ))`.as("joined_user_ids"),
  },
};
const memberProfile = { profile: { columns: { displayName: true, avatarUrl: true } } } as const;
const permitName = { permit: { columns: { name: true } } } as const;

// One row more than a page from each table shows whether another page follows.
const changedRows = {
  where: ({ stamp }: { stamp: AnyColumn }): SQL => gt(stamp, sql.placeholder("since")),
  orderBy: ({ stamp }: { stamp: AnyColumn }): AnyColumn => stamp,
  limit: EVENTS_PER_PAGE + 1,
};

const findChangedRecordsQuery = definePreparedQuery(executor =>
  executor.query.trips
    .findFirst({
      ...tripQuery,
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
      ...tripQuery,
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

export function findChangedRecords(
  executor: Executor,
  tripId: string,
  since: number,
): Promise<TripRecords | undefined> {
  return findChangedRecordsQuery(executor).execute({ tripId, since });
}

export function findAllRecords(
  executor: Executor,
  tripId: string,
): Promise<TripRecords | undefined> {
  return findAllRecordsQuery(executor).execute({ tripId });
}
