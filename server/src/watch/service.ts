import { createLimitError, createNotFoundError } from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import {
  type NewWatch,
  sortWatchlist,
  type WatchItem,
  type WatchPatch,
} from "@trailmuster/contract/watch";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toPastInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { findPermits } from "../permits/repository";
import { requirePermit } from "../permits/service";
import { writeAccount } from "../profiles/writeAccount";
import type { WatchItemRow } from "./models";
import {
  deleteWatchRow,
  findWatchRow,
  findWatchRows,
  insertWatchRow,
  updateWatchRow,
  type WatchKey,
} from "./repository";

async function attachPermits(executor: Executor, rows: WatchItemRow[]): Promise<WatchItem[]> {
  const permitIds = rows.map(row => row.permitId);
  const permits = await findPermits(executor, permitIds);
  const permitsById = new Map(permits.map(permit => [permit.id, permit]));
  return rows.flatMap(row => {
    const permit = permitsById.get(row.permitId);
    return permit ? { ...row, permit } : [];
  });
}

async function findWatchItem(executor: Executor, key: WatchKey): Promise<WatchItem | undefined> {
  const row = await findWatchRow(executor, key);
  if (!row) return undefined;
  const [item] = await attachPermits(executor, [row]);
  return item;
}

export async function listWatchItems(
  { db, clock }: AppContext,
  userId: string,
): Promise<WatchItem[]> {
  const rows = await findWatchRows(db, userId);
  return sortWatchlist(await attachPermits(db, rows), clock.now());
}

/** Returns undefined for a repeated request whose watch has since been removed. */
export async function watchPermit(
  context: AppContext,
  caller: Caller,
  { permitId, watchedAt }: NewWatch,
): Promise<WatchItem | undefined> {
  await requirePermit(context, permitId);
  const key = { userId: caller.userId, permitId };
  await writeAccount(context, caller, async ({ tx }) => {
    const rows = await findWatchRows(tx, caller.userId);
    if (rows.some(row => row.permitId === permitId)) return;
    if (rows.length >= COUNT_LIMITS.watchesPerUser) {
      throw createLimitError(
        `You can watch up to ${COUNT_LIMITS.watchesPerUser} permits. Unwatch one to make room.`,
      );
    }
    await insertWatchRow(tx, key, toPastInstant(watchedAt, context.clock.now()));
  });
  return findWatchItem(context.db, key);
}

/** Returns undefined for a repeated request whose watch has since been removed. */
export async function editWatch(
  context: AppContext,
  caller: Caller,
  permitId: string,
  patch: WatchPatch,
): Promise<WatchItem | undefined> {
  const key = { userId: caller.userId, permitId };
  await writeAccount(context, caller, async ({ tx }) => {
    const isWatched = await updateWatchRow(tx, key, patch);
    if (!isWatched) throw createNotFoundError("That permit is no longer on your watchlist.");
  });
  return findWatchItem(context.db, key);
}

export function unwatchPermit(
  context: AppContext,
  caller: Caller,
  permitId: string,
): Promise<void> {
  return writeAccount(context, caller, ({ tx }) =>
    deleteWatchRow(tx, { userId: caller.userId, permitId }),
  );
}
