import { and, eq, lt, ne, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { sessions } from "./models";

type SessionRow = typeof sessions.$inferSelect;

const findSessionQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session"),
);

export async function findSession(
  executor: Executor,
  tokenHash: string,
): Promise<SessionRow | undefined> {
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
}
