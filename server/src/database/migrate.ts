import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { MIGRATIONS_DIRECTORY } from "../paths";
import { runWithAdvisoryLock } from "./advisoryLock";

/** The lock serializes servers that start together. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithAdvisoryLock(databaseUrl, "trailmuster_migrations", client =>
    migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
