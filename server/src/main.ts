import { exitWithError } from "./core/exitWithError";
import { startJobs } from "./jobs/runner";
import { createProductionServices } from "./productionServices";
import { startServer } from "./server";

const SHUTDOWN_TIMEOUT_MS = 25_000;

// The listeners stay, because `npm start` forwards a second copy of a terminal's signal.
function waitForShutdownSignal(): Promise<string> {
  return new Promise(resolve => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

async function runServer(): Promise<void> {
  const services = createProductionServices();
  const { logger } = services;
  // Node's own report would print the error's properties without redaction.
  process.on("uncaughtException", error => {
    logger.fatal({ err: error }, "uncaught exception");
    process.exit(1);
  });
  const server = await startServer(services);
  const shutdownSignal = waitForShutdownSignal();
  const jobs = await startJobs(server.context);

  logger.info({ signal: await shutdownSignal }, "draining");
  setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms.`);
  await Promise.all([server.drain(), jobs.stop()]);
  await server.close();
  logger.info("stopped");
}

runServer().then(() => process.exit(0), exitWithError);
