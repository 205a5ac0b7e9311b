// Each read here is one SQL statement, so its rows, stamp and member list share one snapshot.
import { type KindName, mapKinds } from "@trailmuster/contract/kinds";
import { and, eq, getTableColumns, gt, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { selectJsonRows } from "../database/jsonRows";
import { definePreparedQuery, matchAnyId } from "../database/preparedQuery";
import { type TripRow, trips } from "../tripCore/models";
import { isDivergedStamp } from "../tripCore/stamps";
import { SERVER_KINDS } from "./kinds";

export const EVENTS_PER_PAGE = 500;

type RecordRow = { stamp: number; deleted?: boolean };

export interface TripRecords {
  trip: TripRow;
  /** Every user who may read these records. */
  joinedUserIds: string[];
  rows: Record<KindName, RecordRow[]>;
}

export interface ChangedRecords extends TripRecords {
  isDiverged: boolean;
}

// These fragments name `trips` in plain text, because Drizzle drops the table from a selected column.
export const joinedUserIds = sql<string[]>`to_json(array(
  select user_id from memberships
  where trip_id = trips.id and status = 'joined' and user_id is not null
))`;
const cursorTripIds = sql`${sql.placeholder("tripIds")}::uuid[]`;
const cursorStamp = sql`(${sql.placeholder("stamps")}::bigint[])[array_position(${cursorTripIds}, trips.id)]`;

export function selectRows(
  name: KindName,
  filter: SQL | undefined,
  paging?: SQL,
): SQL<RecordRow[]> {
  const { table, lookups } = SERVER_KINDS[name];
  const source = sql`${table} where ${and(eq(table.tripId, trips.id), filter)} ${paging}`;
  return selectJsonRows({ ...getTableColumns(table), ...lookups }, source) as SQL<RecordRow[]>;
}

/** One row more than a page from each table shows whether another page follows. */
function selectChangedRows(name: KindName): SQL<RecordRow[]> {
  const { stamp } = SERVER_KINDS[name].table;
  const paging = sql`order by ${stamp} limit ${sql.raw(String(EVENTS_PER_PAGE + 1))}`;
  return selectRows(name, gt(stamp, cursorStamp), paging);
}

const findChangedRecordsQuery = definePreparedQuery(executor =>
  executor
    .select({
      trip: getTableColumns(trips),
      joinedUserIds,
      isDiverged: isDivergedStamp(cursorStamp),
      rows: mapKinds(selectChangedRows),
    })
    .from(trips)
    .where(matchAnyId(trips.id, "tripIds"))
    .prepare("find_changed_trip_records"),
);

const findAllRecordsQuery = definePreparedQuery(executor =>
  executor
    .select({
      trip: getTableColumns(trips),
      joinedUserIds,
      rows: mapKinds(name => selectRows(name, SERVER_KINDS[name].firstFetchFilter)),
    })
    .from(trips)
    .where(eq(trips.id, sql.placeholder("tripId")))
    .prepare("find_all_trip_records"),
);

/** Returns, by trip id, the records stamped after each trip's cursor. A deleted trip is absent. */
export async function findChangedRecords(
  executor: Executor,
  cursors: { tripId: string; stamp: number }[],
): Promise<Map<string, ChangedRecords>> {
  const rows = await findChangedRecordsQuery(executor).execute({
    tripIds: cursors.map(cursor => cursor.tripId),
    stamps: cursors.map(cursor => cursor.stamp),
  });
  return new Map(rows.map(row => [row.trip.id, row]));
}

export async function findAllRecords(
  executor: Executor,
  tripId: string,
): Promise<TripRecords | undefined> {
  const [records] = await findAllRecordsQuery(executor).execute({ tripId });
  return records;
}
