import type { ApiError } from "@trailmuster/contract/errors";
import { SOCKET_CLOSE_CODES } from "@trailmuster/contract/socket";
import type { WebSocket } from "ws";

const CLOSE_CODES_BY_STATUS: Record<number, number> = {
  401: SOCKET_CLOSE_CODES.signedOut,
  404: SOCKET_CLOSE_CODES.noAccess,
  429: SOCKET_CLOSE_CODES.tooManySockets,
};

export function closeSocket(socket: WebSocket, code: number, reason?: string): void {
  socket.close(code, reason);
  // A paused socket would never read the peer's closing frame.
  socket.resume();
}

/** The close reason is the error's code. */
export function closeWithError(socket: WebSocket, { status, code }: ApiError): void {
  closeSocket(socket, CLOSE_CODES_BY_STATUS[status] ?? SOCKET_CLOSE_CODES.tryAgainLater, code);
}
