import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

// Debian's and Homebrew's socket directories.
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];

/** Returns the URL of `databaseName` on the server that DATABASE_URL or `psql` would use. */
export function getDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = "5432", PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) {
    const url = new URL(DATABASE_URL);
    url.pathname = databaseName;
    return url.href;
  }
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? "localhost",
    port: PGPORT,
    user: PGUSER,
  });
  return `postgres:///${databaseName}?${parameters}`;
}

export async function runMaintenanceQuery(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getDatabaseUrl("postgres") });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
