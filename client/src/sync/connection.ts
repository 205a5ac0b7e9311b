import { SECOND_MS } from "@trailmuster/contract/durations";
import { ApiError, UPDATE_REQUIRED_CODE } from "@trailmuster/contract/errors";
import type { ApiClient } from "@/services/api/client";
import { checkHealth } from "@/services/api/health";
import { startStallTimer } from "@/services/api/stallTimer";
import { NetworkError, type Transport } from "@/services/api/transport";
import type { SyncContext } from "./context";
import { createTask } from "./task";

/** A request that makes no progress for this long shows the saved-data banner. */
const SLOW_REQUEST_MS = 4 * SECOND_MS;

/**
 * Decides whether the device is online. Any reply means that it is. A failure only starts a health
 * check, so that one request that cannot succeed does not stop the others.
 */
export interface Connection {
  /** One attempt per call: the engine's tasks do the retrying. */
  api: ApiClient;
  send: Transport;
  /** `send` for requests that can be slow with a healthy server, such as uploads and permits. */
  sendUntimed: Transport;
  isOnline(): boolean;
  check(): Promise<boolean>;
  /** Takes the operating system's hint. The health check corrects it if it is wrong. */
  handleNetworkChange(isConnected: boolean): void;
}

export function createConnection(context: SyncContext, transport: Transport): Connection {
  const { store, state, clock } = context;

  let outageCount = 0;

  function markOffline(): void {
    outageCount += 1;
    store.set(state.connection, "offline");
  }

  function handleFailure(error: unknown): void {
    if (error instanceof ApiError && error.code === "signed_out") context.onSignedOut();
    if (error instanceof ApiError && error.code === UPDATE_REQUIRED_CODE) {
      store.set(state.isUpdateRequired, true);
      // The check fails too, and is retried in case the operator lowers the minimum again.
      if (isOnline()) healthCheck.run();
    }
    const isServerFault = error instanceof ApiError && error.status >= 500;
    if (isOnline() && (error instanceof NetworkError || isServerFault)) healthCheck.run();
  }

  const sendUntimed: Transport = async request => {
    const initialOutageCount = outageCount;
    try {
      const response = await transport(request);
      // A reply to a request that predates an outage does not show that the outage is over.
      if (outageCount === initialOutageCount) store.set(state.connection, "online");
      return response;
    } catch (error) {
      handleFailure(error);
      throw error;
    }
  };

  const sendTimedRequest: Transport = async request => {
    let isSlow = false;
    const stallTimer = startStallTimer(clock, request, SLOW_REQUEST_MS, () => {
      isSlow = true;
      store.set(state.slowRequestCount, count => count + 1);
    });
    try {
      return await sendUntimed({ ...request, ...stallTimer.listeners });
    } finally {
      stallTimer.stop();
      if (isSlow) store.set(state.slowRequestCount, count => count - 1);
    }
  };

  const api: ApiClient = { request: async request => (await sendTimedRequest(request)).body };

  const healthCheck = createTask(context, async () => {
    try {
      await checkHealth(api);
      store.set(state.isUpdateRequired, false);
    } catch (error) {
      markOffline();
      throw error;
    }
  });

  function isOnline(): boolean {
    return store.get(state.connection) === "online" && !context.signal.aborted;
  }

  return {
    api,
    send: sendTimedRequest,
    sendUntimed,
    isOnline,
    check: healthCheck.run,
    handleNetworkChange(isConnected) {
      if (!isConnected) markOffline();
      healthCheck.run();
    },
  };
}
