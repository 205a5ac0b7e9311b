import { SECOND_MS } from "@trailmuster/contract/durations";
import { createSession } from "@trailmuster/server/auth/sessions";
import { startServer } from "@trailmuster/server/server";
import { startTestServer } from "@trailmuster/server/test/support/testServer";
import { dumpDatabase } from "./backup";

/** The real server on a database of its own. Devices use an instance that can be restarted. */
export async function startCluster() {
  const server = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: "1000000" } });
  const { settings, logger, clock, mailer, permitSource } = server.context;
  const startInstance = () => startServer({ settings, logger, clock, mailer, permitSource });
  let instance = await startInstance();
  return {
    createUser: server.createUser,
    createToken: (userId: string) => createSession(server.context, userId),
    settings,
    clock: server.clock,
    /** Returns a function that restores the dump, while the servers keep running. */
    async dumpDatabase() {
      const restoreDump = await dumpDatabase(server.context.db.$client);
      return async () => {
        await restoreDump();
        server.clock.advance(SECOND_MS);
      };
    },
    /** Keeps the dumps of a long run small. */
    async deleteCrews() {
      await server.context.db.$client.query(
        "delete from trips; delete from deleted_trips; delete from profiles; delete from idempotency_keys",
      );
    },
    getUrl: () => instance.url,
    async restart() {
      const previous = instance;
      instance = await startInstance();
      await previous.close();
    },
    async close() {
      await instance.close();
      await server.close();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
