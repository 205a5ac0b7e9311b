import { desc, eq, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { RecordTable } from "./kind";
import { trips } from "./models";

/** The `firstFetchFilter` of a paged kind. */
export function matchNewestPage(
  table: RecordTable & { createdStamp: PgColumn },
  pageSize: number,
): SQL {
  const oldestStamp = sql`
    select ${table.createdStamp} from ${table} where ${eq(table.tripId, trips.id)}
    order by ${desc(table.createdStamp)} offset ${sql.raw(String(pageSize - 1))} limit 1`;
  return sql`${table.createdStamp} >= coalesce((${oldestStamp}), 0)`;
}
