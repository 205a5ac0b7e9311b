import { SECOND_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import type { TripEvent } from "@trailmuster/contract/events";
import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import type { NewMessage } from "@trailmuster/contract/messages";
import {
  type ClientFrame,
  type ServerFrame,
  type SocketScope,
  serverFrameSchema,
} from "@trailmuster/contract/socket";
import { NetworkError } from "@/services/api/transport";
import type { SyncContext } from "../context";
import { parseJson } from "../storage/format";

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** One WebSocket connection. It closes itself if a `ready`, `pong` or `ack` is overdue. */
export interface TripSocket {
  isReady(): boolean;
  /** Resolves to the stamp in the ack. At most one message may be in flight. */
  sendMessage(message: Required<NewMessage>): Promise<number>;
  /** Closes without calling `onLost`. */
  close(): void;
}

export interface TripSocketListener {
  onReady(stamp: number): void;
  onEvent?(event: TripEvent): void;
  onAccountChange?(): void;
  /** `closeCode` is undefined after a timeout. */
  onLost(closeCode?: number): void;
}

interface PendingMessage {
  id: string;
  resolve(stamp: number): void;
  reject(error: Error): void;
}

/** Returns undefined for an unreadable frame. If it was an event, a catch-up will report it. */
function parseFrame(data: unknown): ServerFrame | undefined {
  return serverFrameSchema.safeParse(parseJson(String(data))).data;
}

export function connectTripSocket(
  context: SyncContext,
  scope: SocketScope,
  listener: TripSocketListener,
): TripSocket {
  const { clock } = context;
  const socket = context.openSocket(scope);
  let status: "connecting" | "ready" | "closed" = "connecting";
  let pendingMessage: PendingMessage | undefined;
  let cancelHeartbeat = clock.setTimer(handleLoss, REQUEST_TIMEOUT_MS);

  function sendFrame(frame: ClientFrame): void {
    socket.send(JSON.stringify(frame));
  }

  function closeSocket(): void {
    status = "closed";
    cancelHeartbeat();
    pendingMessage?.reject(new NetworkError("The socket closed before the ack"));
    socket.close();
  }

  function handleLoss(closeCode?: number): void {
    if (status === "closed") return;
    closeSocket();
    listener.onLost(closeCode);
  }

  function restartHeartbeat(): void {
    cancelHeartbeat();
    cancelHeartbeat = clock.setTimer(() => {
      cancelHeartbeat = clock.setTimer(handleLoss, REQUEST_TIMEOUT_MS);
      sendFrame({ type: "ping" });
    }, HEARTBEAT_INTERVAL_MS);
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case "ready":
        status = "ready";
        listener.onReady(frame.stamp);
        break;
      case "ack":
        if (frame.id === pendingMessage?.id) pendingMessage.resolve(frame.stamp);
        break;
      case "error":
        if (frame.id !== pendingMessage?.id) break;
        pendingMessage?.reject(new ApiError(frame.status, frame.code, frame.message));
        break;
      case "account.changed":
        listener.onAccountChange?.();
        break;
      case "pong":
        break;
      default:
        listener.onEvent?.(frame);
    }
  }

  socket.addEventListener("close", ({ code }) => handleLoss(code));
  socket.addEventListener("message", ({ data }) => {
    const frame = parseFrame(data);
    if (status === "closed" || !frame) return;
    restartHeartbeat();
    handleFrame(frame);
  });

  return {
    isReady: () => status === "ready",
    close: closeSocket,
    sendMessage(message) {
      const cancelTimeout = clock.setTimer(handleLoss, REQUEST_TIMEOUT_MS);
      return new Promise<number>((resolve, reject) => {
        pendingMessage = { id: message.id, resolve, reject };
        sendFrame({ type: "message.send", ...message });
      }).finally(cancelTimeout);
    },
  };
}
