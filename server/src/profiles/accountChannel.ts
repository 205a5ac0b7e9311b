import type { ServerFrame } from "@trailmuster/contract/socket";
import { sql } from "drizzle-orm";
import type { Caller } from "../core/caller";
import type { Executor } from "../database/connection";

/** Its payload is an `AccountAnnouncement` as JSON. */
export const ACCOUNT_CHANNEL = "account_changed";

/** Makes a device fetch its profile, watchlist, trip list and inbox again. */
export const ACCOUNT_CHANGED_FRAME: ServerFrame = { type: "account.changed" };

export interface AccountAnnouncement {
  userId: string;
  /** The session that made the change. */
  skippedTokenHash?: string;
  frame: ServerFrame;
}

/**
 * Sends `frame` to each open device of `userIds`, except the device of `caller`. Inside a
 * transaction, the notification is sent at the commit.
 */
export async function announceAccountChange(
  executor: Executor,
  userIds: readonly string[],
  caller?: Pick<Caller, "tokenHash">,
  frame: ServerFrame = ACCOUNT_CHANGED_FRAME,
): Promise<void> {
  const skippedTokenHash = caller?.tokenHash;
  const payloads = userIds.map(userId =>
    JSON.stringify({ userId, skippedTokenHash, frame } satisfies AccountAnnouncement),
  );
  await executor.execute(
    sql`select pg_notify(${ACCOUNT_CHANNEL}, unnest(${sql.param(payloads)}::text[]))`,
  );
}
