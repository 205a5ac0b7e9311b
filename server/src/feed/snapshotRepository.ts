import type { SnapshotCursor } from "@trailmuster/contract/events";
import { KIND_NAMES, type KindName, mapKinds } from "@trailmuster/contract/kinds";
import { and, eq, getTableColumns, gt, lte, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { trips } from "../tripCore/models";
import { isDivergedStamp } from "../tripCore/stamps";
import { SERVER_KINDS } from "./kinds";
import { type ChangedRecords, joinedUserIds, selectRows } from "./repository";

/** Of rows as PostgreSQL holds them: about 350 kB as JSON, and 40 kB compressed. */
const PAGE_BYTES = 128 * 1024;

/** A row that changed during the fetch is not filtered: it may replace one of an earlier page. */
function matchUnsentRows(name: KindName): SQL | undefined {
  const { table, firstFetchFilter } = SERVER_KINDS[name];
  return and(
    gt(table.stamp, sql.placeholder("afterStamp")),
    firstFetchFilter && or(firstFetchFilter, gt(table.stamp, sql.placeholder("startStamp"))),
  );
}

function selectRowSizes(name: KindName): SQL {
  const { table } = SERVER_KINDS[name];
  return sql`
    select ${table.stamp} as stamp, pg_column_size(${table}.*) as byte_count from ${table}
    where ${and(eq(table.tripId, trips.id), matchUnsentRows(name))}`;
}

function selectPageRows(name: KindName): ReturnType<typeof selectRows> {
  const { stamp } = SERVER_KINDS[name].table;
  const filter = and(matchUnsentRows(name), lte(stamp, sql.placeholder("endStamp")));
  return selectRows(name, filter, sql`order by ${stamp}`);
}

interface PageBounds {
  lastStamp: number;
  remainingPageCount: number;
}

const findPageBoundsQuery = definePreparedQuery(executor => {
  const pageBytes = sql.raw(String(PAGE_BYTES));
  const rowOffsets = sql`
    select stamp, sum(byte_count) over (order by stamp rows unbounded preceding) - byte_count as byte_offset
    from (${sql.join(KIND_NAMES.map(selectRowSizes), sql` union all `)}) as sizes`;
  const bounds = sql<PageBounds>`(
    select json_build_object(
      'lastStamp', coalesce(max(offsets.stamp) filter (where byte_offset < ${pageBytes}), 0),
      'remainingPageCount', coalesce(max(byte_offset), 0) / ${pageBytes})
    from (${rowOffsets}) as offsets)`;
  return executor
    .select({ bounds })
    .from(trips)
    .where(eq(trips.id, sql.placeholder("tripId")))
    .prepare("find_snapshot_page_bounds");
});

const findPageRecordsQuery = definePreparedQuery(executor =>
  executor
    .select({
      trip: getTableColumns(trips),
      joinedUserIds,
      isDiverged: isDivergedStamp(sql`${sql.placeholder("readStamp")}::bigint`),
      rows: mapKinds(selectPageRows),
    })
    .from(trips)
    .where(eq(trips.id, sql.placeholder("tripId")))
    .prepare("find_snapshot_page_records"),
);

/** Returns where the page that follows `cursor` ends. */
export async function findPageBounds(
  executor: Executor,
  tripId: string,
  cursor: SnapshotCursor,
): Promise<PageBounds> {
  const [row] = await findPageBoundsQuery(executor).execute({ tripId, ...cursor });
  return row?.bounds ?? { lastStamp: 0, remainingPageCount: 0 };
}

export async function findPageRecords(
  executor: Executor,
  tripId: string,
  cursor: SnapshotCursor,
  endStamp: number,
): Promise<ChangedRecords | undefined> {
  const [records] = await findPageRecordsQuery(executor).execute({ tripId, ...cursor, endStamp });
  return records;
}
