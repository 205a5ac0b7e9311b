import { sql } from "drizzle-orm";
import type { Executor } from "../database/connection";

export const SESSION_CHANNEL = "sessions_ended";

/**
 * Makes every process close the user's sockets whose session row is gone. Inside a transaction,
 * the notification is sent at the commit.
 */
export async function announceSessionsEnded(executor: Executor, userId: string): Promise<void> {
  await executor.execute(sql`select pg_notify(${SESSION_CHANNEL}, ${userId})`);
}
