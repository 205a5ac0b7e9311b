import type pg from "pg";
import { createExecutor, type Database, type Executor } from "./connection";

// Drizzle's own transaction() creates an executor per call, which would defeat prepared queries.
const executorsByClient = new WeakMap<pg.PoolClient, Executor>();

/** `work` must use only `tx`: taking a second connection can deadlock a full pool. */
export async function runTransaction<Result>(
  db: Database,
  work: (tx: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = executorsByClient.get(client) ?? createExecutor(client);
  executorsByClient.set(client, tx);
  try {
    // BEGIN shares a round trip with the first statement.
    const [, result] = await Promise.all([client.query("begin"), work(tx)]);
    await client.query("commit");
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error destroys the connection, whose state is then unknown.
    await client.query("rollback").then(() => client.release(), client.release);
    throw error;
  }
}
