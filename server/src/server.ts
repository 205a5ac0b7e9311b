import type { FastifyPluginAsync } from "fastify";
import { buildApp } from "./app";
import { type AppContext, closeContext, openContext, type ServerServices } from "./core/context";

export interface RunningServer {
  url: string;
  context: AppContext;
  /** Finishes the requests in progress, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(
  services: ServerServices,
  plugins: FastifyPluginAsync[] = [],
): Promise<RunningServer> {
  const context = await openContext(services);
  const app = buildApp(context, plugins);
  const url = await app.listen({ host: services.settings.HOST, port: services.settings.PORT });
  return {
    url,
    context,
    async close() {
      await app.close();
      await closeContext(context);
    },
  };
}
