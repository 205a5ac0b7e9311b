import pg from "pg";
import { createDatabase } from "./localDatabase";

const UNKNOWN_DATABASE = "3D000";

const ADVICE_BY_SQLSTATE: Record<string, string> = {
  "28000": "You have no role on PostgreSQL. Run: sudo -u postgres createuser --createdb $USER",
  "28P01": "PostgreSQL rejected the password. Correct DATABASE_URL or PGPASSWORD.",
  "42501": `Your PostgreSQL role cannot create databases. Run: sudo -u postgres psql -c "alter role $USER createdb"`,
};

function describeFailure(error: unknown): string {
  if (error instanceof pg.DatabaseError) {
    return ADVICE_BY_SQLSTATE[error.code ?? ""] ?? `PostgreSQL answered: ${error.message}`;
  }
  return "Cannot connect to PostgreSQL. Start it (brew services start postgresql, or sudo service postgresql start), or set DATABASE_URL.";
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
    await createDatabase(String(client.database));
  }
}

/** Creates the database if it is missing, or throws one line that says what to do. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch(error => {
    throw new Error(describeFailure(error));
  });
}
