import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

const POOL_SIZE = 10;
// These are below the app's 10 s request timeout, so that it receives a 5xx.
const CONNECTION_TIMEOUT_MS = 5000;
// Only for a database that has stopped answering. Otherwise `statement_timeout` comes first.
const QUERY_TIMEOUT_MS = 8000;

// Statements, because PgBouncer refuses these as start-up parameters. Dates are parsed from text, so
// their format is fixed. The idle timeout releases the locks of a server that froze in a transaction.
// Compiling the feed's statement would take far longer than running it.
const SESSION_SETTINGS = `
  set timezone = 'UTC';
  set datestyle = 'ISO';
  set jit = off;
  set lock_timeout = '2s';
  set statement_timeout = '7s';
  set idle_in_transaction_session_timeout = '5s'`;

/** Runs queries: either the pool or one transaction. Repositories take it as first parameter. */
export type Executor = NodePgDatabase;
export type Database = Executor & { $client: pg.Pool };

export function createExecutor<Client extends pg.Pool | pg.PoolClient>(
  client: Client,
): Executor & { $client: Client } {
  return drizzle({ client, casing: "snake_case" }) as Executor & { $client: Client };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    onConnect: client => client.query(SESSION_SETTINGS),
    // Sends a statement without waiting for the previous one's result. See runTransaction.
    pipeline: true,
  });
  // An unhandled "error" event ends the process. The pool only handles those of idle clients.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", client => client.on("error", logConnectionError));
  return createExecutor(pool);
}
