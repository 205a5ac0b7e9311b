import pg from "pg";

/** Runs `work` once no other process holds `lockName`. A process that dies releases the lock. */
export async function withAdvisoryLock(
  databaseUrl: string,
  lockName: string,
  work: (client: pg.Client) => Promise<void>,
): Promise<void> {
  // Not a pooled connection: the pool's query timeout would cut the wait short.
  const client = new pg.Client({ connectionString: databaseUrl });
  // An unhandled "error" event ends the process. A query in progress rejects by itself.
  client.on("error", () => {});
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext($1))", [lockName]);
    await work(client);
  } finally {
    await client.end();
  }
}
