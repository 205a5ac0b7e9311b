import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import type { FastifyInstance, FastifyPluginAsync } from "fastify";
import { buildApp } from "./app";
import { type AppContext, closeContext, openContext, type ServerServices } from "./core/context";

interface RunningServer {
  url: string;
  context: AppContext;
  /** Stops listening, closes the sockets and finishes the requests in progress. */
  drain(): Promise<void>;
  /** Drains, then closes the database. */
  close(): Promise<void>;
}

const IDLE_CHECK_INTERVAL_MS = 50;

// Node closes only the connections that are idle when it stops listening, and waits for the rest.
async function drainApp(app: FastifyInstance): Promise<void> {
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  // By then the app has abandoned its request.
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), REQUEST_TIMEOUT_MS);
  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
}

export async function startServer(
  services: ServerServices,
  plugins: FastifyPluginAsync[] = [],
): Promise<RunningServer> {
  const context = await openContext(services);
  const app = buildApp(context, plugins);
  await app.ready();
  const { HOST: host, PORT: port } = services.settings;
  const url = await app.listen({ host, port }).catch(cause => {
    throw new Error("Cannot listen on HOST and PORT", { cause });
  });
  return {
    url,
    context,
    drain: () => drainApp(app),
    async close() {
      await drainApp(app);
      await closeContext(context);
    },
  };
}
