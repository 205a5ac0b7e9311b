import { and, eq, isNotNull, lt, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { Database, Executor } from "../database/connection";
import { deleteInBatches } from "../database/deleteInBatches";
import { definePreparedQuery } from "../database/preparedQuery";
import { type IdempotencyKeyRow, idempotencyKeys } from "./models";

const insertKeyQuery = definePreparedQuery(executor =>
  executor
    .insert(idempotencyKeys)
    .values({
      userId: sql.placeholder("userId"),
      key: sql.placeholder("key"),
      requestHash: sql.placeholder("requestHash"),
      recordIds: sql.placeholder("recordIds"),
      // The column's encoder would turn a null placeholder into JSON null.
      refusal: sql`${sql.placeholder("refusal")}`,
      createdAt: sql.placeholder("createdAt"),
    })
    .onConflictDoNothing()
    .prepare("insert_idempotency_key"),
);

/** Inserts `row`, or returns the row that already holds its key. */
export async function insertOrFindKey(
  tx: Executor,
  row: IdempotencyKeyRow,
): Promise<IdempotencyKeyRow | undefined> {
  const { rowCount } = await insertKeyQuery(tx).execute(row);
  if (rowCount === 1) return undefined;
  const [existingRow] = await tx
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, row.userId), eq(idempotencyKeys.key, row.key)));
  return existingRow;
}

/** A subquery for the stored refusal of the user's request to create `recordId`, or null. */
export function selectRecordRefusal(
  userId: Placeholder,
  recordId: Placeholder,
): SQL<IdempotencyKeyRow["refusal"]> {
  const { refusal, recordIds } = idempotencyKeys;
  const condition = and(
    eq(idempotencyKeys.userId, userId),
    eq(recordIds, sql`array[${recordId}::uuid]`),
    isNotNull(refusal),
  );
  return sql`(select ${refusal} from ${idempotencyKeys} where ${condition} limit 1)`;
}

export function deleteKeysCreatedBefore(db: Database, cutoff: string): Promise<void> {
  return deleteInBatches(db, idempotencyKeys, lt(idempotencyKeys.createdAt, cutoff));
}

export function deleteRefusalsCreatedBefore(db: Database, cutoff: string): Promise<void> {
  const { refusal, createdAt } = idempotencyKeys;
  return deleteInBatches(
    db,
    idempotencyKeys,
    sql`${isNotNull(refusal)} and ${lt(createdAt, cutoff)}`,
  );
}

export async function deleteUserKeys(tx: Executor, userId: string): Promise<void> {
  await tx.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
}
