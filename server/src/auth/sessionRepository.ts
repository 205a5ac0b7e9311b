import { and, eq, getTableColumns, lt, ne, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { type ProfileRow, profiles } from "../profiles/models";
import { deletedSessions, sessions } from "./models";

type SessionRow = typeof sessions.$inferSelect;

const findSessionQuery = definePreparedQuery(executor =>
  executor
    .select({ ...getTableColumns(sessions), suspendedAt: profiles.suspendedAt })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session"),
);

export async function findSession(
  executor: Executor,
  tokenHash: string,
): Promise<(SessionRow & Pick<ProfileRow, "suspendedAt">) | undefined> {
  const [session] = await findSessionQuery(executor).execute({ tokenHash });
  return session;
}

export async function insertSession(executor: Executor, row: SessionRow): Promise<void> {
  await executor.insert(sessions).values(row);
}

export async function updateLastUsedAt(
  executor: Executor,
  tokenHash: string,
  lastUsedAt: string,
): Promise<void> {
  await executor.update(sessions).set({ lastUsedAt }).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteOtherSessions(
  executor: Executor,
  { userId, tokenHash }: Pick<SessionRow, "userId" | "tokenHash">,
): Promise<void> {
  await executor
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
}

export async function deleteSessionsUsedBefore(executor: Executor, cutoff: string): Promise<void> {
  await executor.delete(sessions).where(lt(sessions.lastUsedAt, cutoff));
  await executor.delete(deletedSessions).where(lt(deletedSessions.deletedAt, cutoff));
}

export async function findTokenHashes(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor.select().from(sessions).where(eq(sessions.userId, userId));
  return rows.map(row => row.tokenHash);
}

export async function insertDeletedSessions(
  executor: Executor,
  ids: string[],
  deletedAt: string,
): Promise<void> {
  await executor
    .insert(deletedSessions)
    .select(sql`select unnest(${sql.param(ids)}::text[]), ${deletedAt}::timestamptz`);
}

export async function hasDeletedSession(executor: Executor, id: string): Promise<boolean> {
  return (await executor.$count(deletedSessions, eq(deletedSessions.id, id))) > 0;
}
