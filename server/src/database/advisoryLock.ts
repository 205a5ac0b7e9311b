import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 100;

async function tryLock(client: pg.Client, lockName: string): Promise<boolean> {
  const { rowCount } = await client.query("select where pg_try_advisory_lock(hashtext($1))", [
    lockName,
  ]);
  return rowCount === 1;
}

/**
 * Runs `work` once no other process holds `lockName`, or rejects if `signal` aborts during the
 * wait. A process that dies releases the lock.
 */
export async function runWithAdvisoryLock(
  databaseUrl: string,
  lockName: string,
  work: (client: pg.Client) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  // Not a pooled connection: closing it releases the lock, and a migration needs no query timeout.
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled "error" event ends the process. A query in progress rejects by itself.
  client.on("error", () => {});
  await client.connect();
  try {
    while (!(await tryLock(client, lockName))) await sleep(POLL_INTERVAL_MS, undefined, { signal });
    await work(client);
  } finally {
    await client.end();
  }
}
