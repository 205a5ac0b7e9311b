import { type LotteryWindow, SHORT_WINDOW_MS } from "@trailmuster/contract/lottery";
import { and, asc, desc, eq, gt, lte, not, type SQL, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import type { FeedWindow } from "../gateways/permitSource";
import { lotteryWindows, permits, type WindowRow } from "./models";

// A daily lottery has hundreds of windows. These bound what is sent and saved on devices.
const MAX_OPENED_WINDOWS = 6;
const MAX_OPEN_WINDOWS = 30;
const MAX_FUTURE_WINDOWS = 30;
// PostgreSQL accepts 65,535 parameters per statement.
const INSERT_BATCH_SIZE = 5000;

const findNearestWindowsQuery = definePreparedQuery(executor => {
  const hasOpened = lte(lotteryWindows.opensAt, sql.placeholder("time"));
  const isUnclosed = gt(lotteryWindows.closesAt, sql.placeholder("time"));
  const duration = sql`${lotteryWindows.closesAt} - ${lotteryWindows.opensAt}`;
  const isShort = lte(duration, `${SHORT_WINDOW_MS} milliseconds`);
  const selectWindows = (conditions: SQL[], direction: typeof asc, limit: number) =>
    executor
      .select()
      .from(lotteryWindows)
      .where(
        and(
          eq(lotteryWindows.permitId, permits.id),
          eq(lotteryWindows.listed, true),
          ...conditions,
        ),
      )
      .orderBy(direction(lotteryWindows.opensAt))
      .limit(limit);
  // Short and long windows are limited separately, so that daily ones never displace a seasonal one.
  const nearest = union(
    selectWindows([hasOpened, isShort], desc, MAX_OPENED_WINDOWS),
    selectWindows([hasOpened, not(isShort)], desc, MAX_OPENED_WINDOWS),
    selectWindows([hasOpened, isUnclosed], asc, MAX_OPEN_WINDOWS),
    selectWindows([not(hasOpened), isShort], asc, MAX_FUTURE_WINDOWS),
    selectWindows([not(hasOpened), not(isShort)], asc, MAX_FUTURE_WINDOWS),
  ).as("nearest");
  const { id, permitId, name, opensAt, closesAt, resultsAt, fetchedAt } = nearest;
  return executor
    .select({ id, permitId, name, opensAt, closesAt, resultsAt, fetchedAt })
    .from(permits)
    .crossJoinLateral(nearest)
    .where(sql`${permits.id} = any(${sql.placeholder("permitIds")})`)
    .orderBy(opensAt, closesAt, id)
    .prepare("find_nearest_lottery_windows");
});

/** Returns each permit's windows nearest to `time`, ordered by `opensAt`. */
export function findNearestWindows(
  executor: Executor,
  permitIds: readonly string[],
  time: string,
): Promise<LotteryWindow[]> {
  return findNearestWindowsQuery(executor).execute({ permitIds, time });
}

/** Returns every saved window of `permitId`, those that the feed dropped included. */
export function findPermitWindows(executor: Executor, permitId: string): Promise<WindowRow[]> {
  return executor
    .select()
    .from(lotteryWindows)
    .where(eq(lotteryWindows.permitId, permitId))
    .orderBy(lotteryWindows.opensAt, lotteryWindows.closesAt, lotteryWindows.id);
}

/**
 * A window that was saved without the provider's id keeps its own, because entries, alerts and
 * devices hold it. It stands for the last to close of the runs that open at its time or, if the
 * opening has moved, for a run that closes at its time.
 */
async function assignSavedIds(
  tx: Executor,
  windows: readonly FeedWindow[],
): Promise<(FeedWindow & { providerId: string })[]> {
  const savedRows = await tx
    .select()
    .from(lotteryWindows)
    .where(sql`${lotteryWindows.providerId} is distinct from ${lotteryWindows.id}`);
  const savedIds = new Map(savedRows.map(row => [`${row.permitId} ${row.providerId}`, row.id]));
  const unmatchedRows = new Set(savedRows.filter(row => row.providerId === null));
  const sortedWindows = windows.toSorted((a, b) => Date.parse(b.closesAt) - Date.parse(a.closesAt));
  const getRunKey = ({ permitId, id }: FeedWindow): string => `${permitId} ${id}`;
  for (const field of ["opensAt", "closesAt"] as const) {
    const rowsByTime = new Map(
      [...unmatchedRows].map(row => [`${row.permitId} ${row[field]}`, row]),
    );
    for (const window of sortedWindows) {
      const row = rowsByTime.get(`${window.permitId} ${window[field]}`);
      if (!row || !unmatchedRows.has(row) || savedIds.has(getRunKey(window))) continue;
      unmatchedRows.delete(row);
      savedIds.set(getRunKey(window), row.id);
    }
  }
  return sortedWindows.map(window => ({
    ...window,
    id: savedIds.get(getRunKey(window)) ?? window.id,
    providerId: window.id,
  }));
}

/** Replaces the open and future windows. Closed ones stay listed even if the feed has dropped them. */
export async function saveWindows(
  tx: Executor,
  windows: readonly FeedWindow[],
  fetchedAt: string,
): Promise<void> {
  await tx
    .update(lotteryWindows)
    .set({ listed: false })
    .where(gt(lotteryWindows.closesAt, fetchedAt));
  const identifiedWindows = await assignSavedIds(tx, windows);
  const rows = identifiedWindows.map(window => ({
    ...window,
    firstListedAt: fetchedAt,
    fetchedAt,
  }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await tx
      .insert(lotteryWindows)
      .values(rows.slice(start, start + INSERT_BATCH_SIZE))
      .onConflictDoUpdate({
        target: [lotteryWindows.permitId, lotteryWindows.id],
        set: {
          providerId: sql`excluded.provider_id`,
          name: sql`excluded.name`,
          opensAt: sql`excluded.opens_at`,
          closesAt: sql`excluded.closes_at`,
          resultsAt: sql`excluded.results_at`,
          listed: true,
          fetchedAt,
        },
      });
  }
}
