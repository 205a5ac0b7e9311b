import { readFile } from "node:fs/promises";
import pg from "pg";
import { createTestDatabase } from "./testDatabase";
import { startTestServer } from "./testServer";

/** Starts a server on a dump from ../fixtures, with its clock stopped at `dumpedAt`. */
export async function startDumpedServer(fileName: string, dumpedAt: string) {
  const database = await createTestDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await readFile(new URL(`../fixtures/${fileName}`, import.meta.url), "utf8"));
  await client.end();
  const server = await startTestServer({
    environment: { DATABASE_URL: database.url },
    services: { clock: { now: () => Date.parse(dumpedAt) } },
  });
  return { ...server, close: () => server.close().then(database.drop) };
}
