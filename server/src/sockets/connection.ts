import type { Duplex } from "node:stream";
import type { ApiError } from "@trailmuster/contract/errors";
import { type ServerFrame, SOCKET_CLOSE_CODES } from "@trailmuster/contract/socket";
import { WebSocket } from "ws";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import type { BurstLimit } from "./burstLimit";
import { closeSocket, closeWithError } from "./closeCodes";
import { handleFrame } from "./frames";

// A client that is disconnected for reading too slowly loses nothing: it catches up over HTTP.
const MAX_BUFFERED_BYTES = 1024 * 1024;
// Past this count the socket is paused, so that TCP flow control slows the sender.
const MAX_QUEUED_FRAMES = 32;

export function serializeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** One authenticated socket. It is a class because closures would cost memory for each socket. */
export class Connection {
  /** True once the `ready` frame is sent. Frames received before that wait in the queue. */
  isReady = false;
  private readonly queuedFrames: string[] = [];
  private isHandlingFrames = false;
  private isDraining = false;
  private isAwaitingPong = false;

  constructor(
    private readonly context: AppContext,
    private readonly socket: WebSocket,
    private readonly stream: Duplex,
    readonly caller: Caller,
    /** Null for an account socket. */
    readonly tripId: string | null,
    private readonly burstLimit?: BurstLimit,
  ) {
    socket.on("message", data => this.enqueueFrame(data.toString()));
    socket.on("pong", () => {
      this.isAwaitingPong = false;
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  markReady(stamp: number): void {
    this.isReady = true;
    this.sendFrames([serializeFrame({ type: "ready", stamp })]);
    void this.handleQueuedFrames();
  }

  /** `frames` are the trip's events up to `stamp`. */
  sendEvents(frames: Buffer[], stamp: number): void {
    const isWithinLimit = this.burstLimit?.tryConsume(frames, this.context.clock.now()) ?? true;
    this.sendFrames(isWithinLimit ? frames : [serializeFrame({ type: "skipped", stamp })]);
  }

  sendFrames(frames: Buffer[]): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
      return;
    }
    // Corking turns the frames into one system call.
    this.stream.cork();
    for (const frame of frames) this.socket.send(frame, { binary: false });
    this.stream.uncork();
  }

  close(error: ApiError): void {
    closeWithError(this.socket, error);
  }

  /** Terminates the socket if the previous ping went unanswered. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong) this.socket.terminate();
    else this.socket.ping();
    this.isAwaitingPong = true;
  }

  /** Closes after replying to the frame in progress. The client resends what has no `ack`. */
  drain(): void {
    this.isDraining = true;
    if (!this.isHandlingFrames) closeSocket(this.socket, SOCKET_CLOSE_CODES.shuttingDown);
  }

  private enqueueFrame(text: string): void {
    if (!this.isOpen) return;
    this.queuedFrames.push(text);
    if (this.queuedFrames.length >= MAX_QUEUED_FRAMES) this.socket.pause();
    if (this.isReady) void this.handleQueuedFrames();
  }

  private async handleQueuedFrames(): Promise<void> {
    if (this.isHandlingFrames) return;
    this.isHandlingFrames = true;
    while (this.isOpen && !this.isDraining) {
      const text = this.queuedFrames.shift();
      if (text === undefined) break;
      const reply = await handleFrame(this.context, this.caller, this.tripId, text);
      this.sendFrames([serializeFrame(reply)]);
    }
    this.isHandlingFrames = false;
    this.socket.resume();
    if (this.isDraining) this.drain();
  }
}
