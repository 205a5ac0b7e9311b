import { createSession } from "@trailmuster/server/auth/sessions";
import { startServer } from "@trailmuster/server/server";
import { startTestServer } from "@trailmuster/server/test/support/testServer";

/** The real server on a database of its own. Devices use an instance that can be restarted. */
export async function startCluster() {
  const server = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: "1000000" } });
  const { settings, logger, clock, mailer, permitSource } = server.context;
  const startInstance = () => startServer({ settings, logger, clock, mailer, permitSource });
  let instance = await startInstance();
  return {
    createUser: server.createUser,
    createToken: (userId: string) => createSession(server.context, userId),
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
