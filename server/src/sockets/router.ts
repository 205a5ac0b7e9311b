import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { SOCKET_CLOSE_CODES } from "@trailmuster/contract/socket";
import { type WebSocket, WebSocketServer } from "ws";
import { toApiError } from "../core/errors";
import type { Router } from "../core/router";
import { BurstLimit } from "./burstLimit";
import { closeSocket, closeWithError } from "./closeCodes";
import { Connection } from "./connection";
import { authenticateHandshake, selectSubprotocol } from "./handshake";
import { startHub } from "./hub";

const SERVER_OPTIONS = {
  noServer: true,
  path: "/ws",
  maxPayload: BYTE_LIMITS.socketFrame,
  handleProtocols: selectSubprotocol,
  // Bounds how long an unresponsive client delays a shutdown.
  closeTimeout: 2000,
};

/**
 * Serves `/ws` outside Fastify's routing, which would retain a request, a reply and a logger for
 * the lifetime of each socket.
 */
export const socketRouter: Router = async (app, { context }) => {
  const server = new WebSocketServer(SERVER_OPTIONS);
  const hub = startHub(context);
  let isClosing = false;

  // `ws` closes the socket itself after a protocol error, but an unhandled event ends the process.
  const logSocketError = (error: Error): void => app.log.debug({ err: error }, "socket failed");

  async function acceptSocket(socket: WebSocket, request: IncomingMessage): Promise<void> {
    socket.on("error", logSocketError);
    // Until the connection exists, frames have no listener.
    socket.pause();
    try {
      const { caller, tripId, skipsBursts } = await authenticateHandshake(context, request);
      if (isClosing) closeSocket(socket, SOCKET_CLOSE_CODES.shuttingDown);
      if (socket.readyState !== socket.OPEN) return;
      const burstLimit = skipsBursts ? new BurstLimit() : undefined;
      const connection = new Connection(
        context,
        socket,
        request.socket,
        caller,
        tripId,
        burstLimit,
      );
      socket.on("close", () => hub.remove(connection));
      socket.resume();
      await hub.add(connection);
    } catch (error) {
      closeWithError(socket, toApiError(error, app.log));
    }
  }

  app.server.on("upgrade", (request, stream, head) =>
    server.handleUpgrade(request, stream, head, acceptSocket),
  );

  app.addHook("preClose", async () => {
    isClosing = true;
    // The server emits "close" after its last socket has closed.
    server.close();
    await Promise.all([once(server, "close"), hub.stop()]);
  });
};
