import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { pino } from "pino";
import { runMaintenanceQuery } from "../../../dev/server/localDatabase";
import { startPermitProvider } from "../../../dev/server/permitProvider/server";
import { createSession } from "../../../server/src/auth/sessions";
import { connectDatabase } from "../../../server/src/database/connection";
import { findOrInsertProfileId } from "../../../server/src/profiles/repository";
import { createEmailAddress } from "../../../server/test/support/signIn";
import { createTestDatabase } from "../../../server/test/support/testDatabase";
import { startDatabaseProxy } from "./databaseProxy";

const MAIN_PATH = fileURLToPath(new URL("../../../server/src/main.ts", import.meta.url));

function spawnServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ["--import", "tsx", MAIN_PATH], {
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "close").then(([exitCode]) => exitCode);
  return new Promise<{ child: typeof child; exited: typeof exited; url: string }>(
    (resolve, reject) => {
      createInterface(child.stdout).on("line", line => {
        const url = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (url) resolve({ child, exited, url });
        if (line.includes("uncaught exception")) console.error(line);
      });
      exited.then(exitCode => reject(new Error(`The server exited with code ${exitCode}`)));
    },
  );
}

/** Starts two production server processes at the same moment, on one new database. */
export async function startCluster() {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const provider = await startPermitProvider();
  // Accepts connections and never sends the SMTP greeting.
  const stalledMailServer = createServer(socket => socket.on("error", () => {})).listen(
    0,
    "127.0.0.1",
  );
  await once(stalledMailServer, "listening");
  const environment = {
    DATABASE_URL: proxy.url,
    PUBLIC_URL: "https://trailmuster.example",
    SMTP_URL: `smtp://127.0.0.1:${(stalledMailServer.address() as AddressInfo).port}`,
    MAIL_FROM: "hello@trailmuster.example",
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "info",
    RECREATION_GOV_URL: provider.url,
    RIDB_URL: provider.url,
    RATE_LIMIT_PER_MINUTE: "1000000",
  };
  const servers = await Promise.all([spawnServer(environment), spawnServer(environment)]);
  const db = connectDatabase(database.url, pino({ level: "silent" }));

  return {
    servers,
    proxy,
    stalledMailServer,
    async restartServer(index: number) {
      servers[index] = await spawnServer(environment);
    },
    /** Returns a new user's session token. */
    async createToken() {
      const userId = await findOrInsertProfileId(
        db,
        createEmailAddress(),
        new Date().toISOString(),
      );
      return createSession({ db, clock: Date }, userId);
    },
    async dropDatabaseConnections() {
      await runMaintenanceQuery(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = $1 and backend_type = 'client backend'`,
        [database.name],
      );
    },
    async countListenersSince(startTime: Date) {
      const { rowCount } = await runMaintenanceQuery(
        `select from pg_stat_activity
         where datname = $1 and application_name = 'trailmuster-listener' and backend_start > $2`,
        [database.name, startTime.toISOString()],
      );
      return rowCount;
    },
    async close() {
      for (const { child } of servers) child.kill("SIGKILL");
      await Promise.all(servers.map(({ exited }) => exited));
      proxy.close();
      stalledMailServer.close();
      await Promise.all([provider.close(), db.$client.end()]);
      await database.drop();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
