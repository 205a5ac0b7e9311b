import { SECOND_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import type { TripEvent } from "@trailmuster/contract/events";
import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import type { ReadMark } from "@trailmuster/contract/readMarks";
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

export type MessageFrame = Extract<ClientFrame, { id: string }>;

/** One WebSocket connection. It closes itself if no frame arrives while it awaits an answer. */
export interface TripSocket {
  isReady(): boolean;
  /** Resolves to the stamp in the ack. At most one message may be in flight. */
  sendMessage(frame: MessageFrame): Promise<number>;
  /** Closes without calling `onLost`. */
  close(): void;
}

export interface TripSocketListener {
  onReady(stamp: number): void;
  onEvent?(event: TripEvent): void;
  /** The server left out a burst of events that ends at `stamp`. */
  onSkipped?(stamp: number): void;
  onAccountChange?(): void;
  onReadMark?(tripId: string, readMark: ReadMark): void;
  /** `closeCode` is undefined after a timeout. */
  onLost(closeCode?: number): void;
}

interface PendingMessage {
  id: string;
  resolve(stamp: number): void;
  reject(error: Error): void;
}

class FrameParseError extends Error {
  override name = "FrameParseError";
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
  let cancelTimer = clock.setTimer(handleLoss, REQUEST_TIMEOUT_MS);

  function sendFrame(frame: ClientFrame): void {
    socket.send(JSON.stringify(frame));
  }

  function closeSocket(): void {
    status = "closed";
    cancelTimer();
    pendingMessage?.reject(new NetworkError("The socket closed before the ack"));
    socket.close();
  }

  function handleLoss(closeCode?: number): void {
    if (status === "closed") return;
    closeSocket();
    listener.onLost(closeCode);
  }

  function startTimeout(): void {
    cancelTimer();
    cancelTimer = clock.setTimer(handleLoss, REQUEST_TIMEOUT_MS);
  }

  function restartHeartbeat(): void {
    cancelTimer();
    cancelTimer = clock.setTimer(() => {
      startTimeout();
      sendFrame({ type: "ping" });
    }, HEARTBEAT_INTERVAL_MS);
  }

  function takePendingMessage(id: string | undefined): PendingMessage | undefined {
    const message = pendingMessage?.id === id ? pendingMessage : undefined;
    if (message) pendingMessage = undefined;
    return message;
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case "ready":
        status = "ready";
        listener.onReady(frame.stamp);
        break;
      case "ack":
        takePendingMessage(frame.id)?.resolve(frame.stamp);
        break;
      case "error":
        takePendingMessage(frame.id)?.reject(new ApiError(frame.status, frame.code, frame.message));
        break;
      case "skipped":
        listener.onSkipped?.(frame.stamp);
        break;
      case "account.changed":
        listener.onAccountChange?.();
        break;
      case "readMark.changed":
        listener.onReadMark?.(frame.tripId, frame.readMark);
        break;
      case "pong":
        break;
      default:
        listener.onEvent?.(frame);
    }
  }

  socket.addEventListener("close", ({ code }) => handleLoss(code));
  socket.addEventListener("message", ({ data }) => {
    if (status === "closed") return;
    const { data: frame, error: cause } = serverFrameSchema.safeParse(parseJson(String(data)));
    if (frame) handleFrame(frame);
    else context.reportError(new FrameParseError("A frame does not match its schema", { cause }));
    // On a slow link an `ack` waits behind events, so any frame counts as progress.
    if (pendingMessage) startTimeout();
    else restartHeartbeat();
  });

  return {
    isReady: () => status === "ready",
    close: closeSocket,
    sendMessage(frame) {
      startTimeout();
      return new Promise((resolve, reject) => {
        pendingMessage = { id: frame.id, resolve, reject };
        sendFrame(frame);
      });
    },
  };
}
