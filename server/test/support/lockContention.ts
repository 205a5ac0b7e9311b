import { sql } from "drizzle-orm";
import { vi } from "vitest";
import type { Executor } from "../../src/database/connection";
import { runTransaction } from "../../src/database/transaction";
import type { TestServer } from "./testServer";

const LOCK_WAIT_TIMEOUT_MS = 20_000;

async function isBlockingAnotherQuery(tx: Executor): Promise<boolean> {
  const { rows } = await tx.execute(
    sql`select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
  return rows.length > 0;
}

/** Runs `write`, and commits it only once the request is waiting for one of its locks. */
export async function sendDuringWrite<Response>(
  server: TestServer,
  write: (tx: Executor) => Promise<void>,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const { pendingResponse } = await runTransaction(server.context.db, async tx => {
    await write(tx);
    const pendingResponse = sendRequest();
    await vi.waitUntil(() => isBlockingAnotherQuery(tx), LOCK_WAIT_TIMEOUT_MS);
    return { pendingResponse };
  });
  return pendingResponse;
}
