import { and, eq, isNull, sql } from "drizzle-orm";
import { sessions } from "../auth/models";
import type { Executor } from "../database/connection";
import { profiles } from "../profiles/models";
import { trips } from "../tripCore/models";

// Both queries pass one array parameter: inArray would pass one per element, up to 65,535.

/** A deleted trip is absent from the result. */
export async function findLatestStamps(
  executor: Executor,
  tripIds: string[],
): Promise<Map<string, number>> {
  const rows = await executor
    .select({ id: trips.id, latestStamp: trips.latestStamp })
    .from(trips)
    .where(sql`${trips.id} = any(${sql.param(tripIds)})`);
  return new Map(rows.map(row => [row.id, row.latestStamp]));
}

export async function findValidTokenHashes(
  executor: Executor,
  tokenHashes: string[],
): Promise<Set<string>> {
  const rows = await executor
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .innerJoin(profiles, and(eq(profiles.id, sessions.userId), isNull(profiles.suspendedAt)))
    .where(sql`${sessions.tokenHash} = any(${sql.param(tokenHashes)})`);
  return new Set(rows.map(row => row.tokenHash));
}
