import type { FastifyPluginAsync } from "fastify";
import { buildApp } from "./app";
import { type AppContext, closeContext, openContext, type ServerServices } from "./core/context";

export interface RunningServer {
  url: string;
  context: AppContext;
  /** Stops listening, closes the sockets and finishes the requests in progress. */
  drain(): Promise<void>;
  /** Drains, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(
  services: ServerServices,
  plugins: FastifyPluginAsync[] = [],
): Promise<RunningServer> {
  const context = await openContext(services).catch(cause => {
    throw new Error("Cannot open the database at DATABASE_URL", { cause });
  });
  const app = buildApp(context, plugins);
  const url = await app.listen({ host: services.settings.HOST, port: services.settings.PORT });
  return {
    url,
    context,
    drain: () => app.close(),
    async close() {
      await app.close();
      await closeContext(context);
    },
  };
}
