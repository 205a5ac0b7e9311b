import { type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./connection";

// Keeps each statement well inside the query timeout.
const BATCH_SIZE = 10_000;

export async function deleteInBatches(db: Database, table: PgTable, condition: SQL): Promise<void> {
  const batch = sql`select ctid from ${table} where ${condition} limit ${BATCH_SIZE}`;
  let deletedCount: number | null;
  do {
    deletedCount = (await db.delete(table).where(sql`ctid = any(array(${batch}))`)).rowCount;
  } while (deletedCount === BATCH_SIZE);
}
