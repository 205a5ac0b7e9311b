import { type LotteryWindow, SHORT_WINDOW_MS } from "@trailmuster/contract/lottery";
import { and, asc, desc, eq, gt, lte, not, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import type { FeedWindow } from "../gateways/permitSource";
import { lotteryWindows, permits } from "./models";

// A daily lottery has hundreds of windows. These bound what is sent and saved on devices.
const MAX_OPENED_WINDOWS = 6;
const MAX_FUTURE_WINDOWS = 30;
// PostgreSQL accepts 65,535 parameters per statement.
const INSERT_BATCH_SIZE = 5000;

const findNearestWindowsQuery = definePreparedQuery(executor => {
  const hasOpened = lte(lotteryWindows.opensAt, sql.placeholder("time"));
  const duration = sql`${lotteryWindows.closesAt} - ${lotteryWindows.opensAt}`;
  const isShort = lte(duration, `${SHORT_WINDOW_MS} milliseconds`);
  const selectWindows = (conditions: SQL[], direction: typeof asc, limit: number) =>
    executor
      .select()
      .from(lotteryWindows)
      .where(and(eq(lotteryWindows.permitId, permits.id), ...conditions))
      .orderBy(direction(lotteryWindows.opensAt))
      .limit(limit);
  // Short and long windows are limited separately, so that daily ones never displace a seasonal one.
  const nearest = unionAll(
    selectWindows([hasOpened, isShort], desc, MAX_OPENED_WINDOWS),
    selectWindows([hasOpened, not(isShort)], desc, MAX_OPENED_WINDOWS),
    selectWindows([not(hasOpened), isShort], asc, MAX_FUTURE_WINDOWS),
    selectWindows([not(hasOpened), not(isShort)], asc, MAX_FUTURE_WINDOWS),
  ).as("nearest");
  const { permitId, opensAt, closesAt, resultsAt, fetchedAt } = nearest;
  return executor
    .select({ permitId, opensAt, closesAt, resultsAt, fetchedAt })
    .from(permits)
    .crossJoinLateral(nearest)
    .where(sql`${permits.id} = any(${sql.placeholder("permitIds")})`)
    .orderBy(opensAt)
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

/** Replaces the open and future windows. Closed ones are kept even if the feed has dropped them. */
export async function saveWindows(
  tx: Executor,
  windows: readonly FeedWindow[],
  fetchedAt: string,
): Promise<void> {
  await tx.delete(lotteryWindows).where(gt(lotteryWindows.closesAt, fetchedAt));
  const rows = windows.map(window => ({ ...window, fetchedAt }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await tx
      .insert(lotteryWindows)
      .values(rows.slice(start, start + INSERT_BATCH_SIZE))
      .onConflictDoUpdate({
        target: [lotteryWindows.permitId, lotteryWindows.opensAt],
        set: { closesAt: sql`excluded.closes_at`, resultsAt: sql`excluded.results_at`, fetchedAt },
      });
  }
}
