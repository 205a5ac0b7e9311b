import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 5000;
const TIMEOUT_MS = 5000;

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  /** Returns the payload handlers by channel name. */
  loadHandlers(): Promise<Record<string, (payload: string) => void>>;
  /** Called whenever LISTEN takes effect. Notifications sent before that were not received. */
  onListening(): void;
}

/** Listens on one connection until it fails or `stopSignal` aborts. Either way, it rejects. */
async function listenOnce(options: ListenerOptions, stopSignal: AbortSignal): Promise<never> {
  const client = new pg.Client({
    connectionString: options.databaseUrl,
    application_name: "trailmuster-listener",
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  const connection = new AbortController();
  const { signal } = connection;
  stopSignal.addEventListener("abort", () => connection.abort(), { signal });
  client.on("error", error => connection.abort(error));
  try {
    const handlers = await options.loadHandlers();
    client.on("notification", ({ channel, payload = "" }) => handlers[channel]?.(payload));
    await client.connect();
    for (const channel of Object.keys(handlers)) {
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    }
    signal.throwIfAborted();
    options.onListening();
    // A half-open connection reports no error, so only a query's timeout reveals it.
    while (true) {
      await sleep(HEALTH_CHECK_INTERVAL_MS, undefined, { signal });
      await client.query("select 1");
    }
  } finally {
    connection.abort();
    // Not awaited: on a half-open connection it waits for the peer.
    void client.end();
  }
}

/** Keeps a dedicated LISTEN connection open, and replaces it whenever it is lost. */
export function startListener(options: ListenerOptions): { stop(): Promise<void> } {
  const controller = new AbortController();
  const { signal } = controller;

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        await listenOnce(options, signal);
      } catch (error) {
        if (signal.aborted) return;
        options.logger.warn({ err: error }, "LISTEN connection lost; reconnecting");
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  const stopped = listenUntilStopped();
  return {
    stop() {
      controller.abort();
      return stopped;
    },
  };
}
