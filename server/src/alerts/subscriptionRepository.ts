import type { Subscription } from "@trailmuster/contract/alertAudience";
import { and, type Column, eq, gt, lte, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Executor } from "../database/connection";
import { memberships } from "../tripCore/models";
import { entries } from "../tripPermits/entries/models";
import { watchItems } from "../watch/models";
import { alerts } from "./models";

const PAGE_SIZE = 2000;

/** The users of `permitId` with `afterUserId < id <= lastUserId`. An absent bound is open. */
interface UserRange {
  permitId: string;
  afterUserId?: string;
  lastUserId?: string;
}

function matchRange(
  table: { permitId: Column; userId: Column },
  { permitId, afterUserId, lastUserId }: UserRange,
): SQL | undefined {
  return and(
    eq(table.permitId, permitId),
    afterUserId ? gt(table.userId, afterUserId) : undefined,
    lastUserId ? lte(table.userId, lastUserId) : undefined,
  );
}

/** Returns the user id that ends a full page, or undefined if less than a page remains. */
async function findPageEnd(executor: Executor, range: UserRange): Promise<string | undefined> {
  const selectUserIds = (table: typeof watchItems | typeof entries) =>
    executor
      .select({ userId: table.userId })
      .from(table)
      .where(matchRange(table, range))
      .orderBy(table.userId)
      .limit(PAGE_SIZE);
  const [row] = await unionAll(selectUserIds(watchItems), selectUserIds(entries))
    .orderBy(sql`user_id`)
    .offset(PAGE_SIZE - 1)
    .limit(1);
  return row?.userId;
}

async function findSubscriptions(
  executor: Executor,
  range: UserRange,
): Promise<Map<string, Subscription>> {
  const { notify, windowIds, createdAt } = watchItems;
  const watchRows = await executor
    .select({ userId: watchItems.userId, notify, windowIds, createdAt })
    .from(watchItems)
    .where(matchRange(watchItems, range));

  const { tripId, status, acceptBy, windowId, windowOpensAt } = entries;
  const entryRows = await executor
    .select({ userId: entries.userId, tripId, status, acceptBy, windowId, windowOpensAt })
    .from(entries)
    .innerJoin(
      memberships,
      and(eq(memberships.tripId, tripId), eq(memberships.id, entries.memberId)),
    )
    .where(
      and(matchRange(entries, range), eq(entries.deleted, false), eq(memberships.status, "joined")),
    );

  const { permitId, kind, opensAt, expiresAt } = alerts;
  const alertRows = await executor
    .select({
      userId: alerts.userId,
      permitId,
      kind,
      windowId: alerts.windowId,
      opensAt,
      expiresAt,
    })
    .from(alerts)
    .where(matchRange(alerts, range));

  const subscriptions = new Map<string, Subscription>(
    watchRows.map(watch => [watch.userId, { watch, entries: [], pastAlerts: [] }]),
  );
  for (const entry of entryRows) {
    const subscription = subscriptions.get(entry.userId) ?? { entries: [], pastAlerts: [] };
    subscription.entries.push(entry);
    subscriptions.set(entry.userId, subscription);
  }
  for (const alert of alertRows) subscriptions.get(alert.userId)?.pastAlerts.push(alert);
  return subscriptions;
}

/** Yields the watchers and entrants of `permitId` by user id, in pages of bounded size. */
export async function* readSubscriptionPages(
  executor: Executor,
  permitId: string,
): AsyncGenerator<Map<string, Subscription>> {
  let afterUserId: string | undefined;
  do {
    const lastUserId = await findPageEnd(executor, { permitId, afterUserId });
    yield await findSubscriptions(executor, { permitId, afterUserId, lastUserId });
    afterUserId = lastUserId;
  } while (afterUserId);
}
