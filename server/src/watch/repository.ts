import type { WatchPatch } from "@trailmuster/contract/watch";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { type WatchItemRow, watchItems } from "./models";

export type WatchKey = Pick<WatchItemRow, "userId" | "permitId">;

const findWatchRowsQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(watchItems)
    .where(eq(watchItems.userId, sql.placeholder("userId")))
    .prepare("find_watch_rows"),
);

function matchKey({ userId, permitId }: WatchKey): SQL | undefined {
  return and(eq(watchItems.permitId, permitId), eq(watchItems.userId, userId));
}

export function findWatchRows(executor: Executor, userId: string): Promise<WatchItemRow[]> {
  return findWatchRowsQuery(executor).execute({ userId });
}

export async function findWatchRow(
  executor: Executor,
  key: WatchKey,
): Promise<WatchItemRow | undefined> {
  const [row] = await executor.select().from(watchItems).where(matchKey(key));
  return row;
}

export async function insertWatchRow(
  tx: Executor,
  key: WatchKey,
  createdAt: string,
): Promise<void> {
  await tx.insert(watchItems).values({ ...key, createdAt });
}

/** Returns false if no row has `key`. */
export async function updateWatchRow(
  tx: Executor,
  key: WatchKey,
  patch: WatchPatch,
): Promise<boolean> {
  const { rowCount } = await tx.update(watchItems).set(patch).where(matchKey(key));
  return rowCount === 1;
}

export async function deleteWatchRow(tx: Executor, key: WatchKey): Promise<void> {
  await tx.delete(watchItems).where(matchKey(key));
}
