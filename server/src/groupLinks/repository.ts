import { and, eq, gt, type SQL } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { type GroupLinkRow, groupLinks } from "./models";

function matchActiveLink(tripId: string, now: string): SQL | undefined {
  return and(
    eq(groupLinks.tripId, tripId),
    eq(groupLinks.isRevoked, false),
    gt(groupLinks.expiresAt, now),
  );
}

async function findLink(executor: Executor, condition?: SQL): Promise<GroupLinkRow | undefined> {
  const [row] = await executor.select().from(groupLinks).where(condition);
  return row;
}

export function findActiveLink(
  executor: Executor,
  tripId: string,
  now: string,
): Promise<GroupLinkRow | undefined> {
  return findLink(executor, matchActiveLink(tripId, now));
}

export function findLinkById(executor: Executor, id: string): Promise<GroupLinkRow | undefined> {
  return findLink(executor, eq(groupLinks.id, id));
}

export function findLinkByToken(
  executor: Executor,
  token: string,
): Promise<GroupLinkRow | undefined> {
  return findLink(executor, eq(groupLinks.token, token));
}

export async function insertLink(tx: Executor, row: GroupLinkRow): Promise<void> {
  await tx.insert(groupLinks).values(row);
}

/** Returns false if the trip has no active link. */
export async function revokeActiveLink(
  tx: Executor,
  tripId: string,
  now: string,
): Promise<boolean> {
  const { rowCount } = await tx
    .update(groupLinks)
    .set({ isRevoked: true })
    .where(matchActiveLink(tripId, now));
  return Boolean(rowCount);
}
