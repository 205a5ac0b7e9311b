import { sql } from "drizzle-orm";
import type { Caller } from "../core/caller";
import type { Executor } from "../database/connection";

/** The payload is `<userId> <tokenHash>`, where `tokenHash` names a session to skip, or is empty. */
export const ACCOUNT_CHANNEL = "account_changed";

/**
 * Makes each open device of `userIds` fetch its profile, watchlist, trip list and inbox again,
 * except the device of `caller`. Inside a transaction, the notification is sent at the commit.
 */
export async function announceAccountChange(
  executor: Executor,
  userIds: readonly string[],
  caller?: Pick<Caller, "tokenHash">,
): Promise<void> {
  const payloads = userIds.map(userId => `${userId} ${caller?.tokenHash ?? ""}`);
  await executor.execute(
    sql`select pg_notify(${ACCOUNT_CHANNEL}, unnest(${sql.param(payloads)}::text[]))`,
  );
}
