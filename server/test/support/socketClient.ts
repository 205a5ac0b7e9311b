import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { type ServerFrame, serverFrameSchema } from "@trailmuster/contract/socket";
import { type ClientOptions, WebSocket } from "ws";

const FRAME_TIMEOUT_MS = 30_000;

type FrameOfType<Type> = Extract<ServerFrame, { type: Type }>;

/** Opens a trip's socket, or the account's, and records its frames, checked against the contract. */
export function openSocket(
  serverUrl: string,
  token: string | undefined,
  tripId: string | null,
  { protocols = [], ...options }: ClientOptions & { protocols?: string[] } = {},
) {
  const query = tripId === null ? "scope=account" : `tripId=${tripId}`;
  const socket = new WebSocket(`${serverUrl}/ws?${query}`, protocols, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
    ...options,
  });
  const frames: ServerFrame[] = [];
  const activity = new EventEmitter().setMaxListeners(0);
  // Every error is followed by "close", which is what tests observe.
  socket.on("error", () => {});
  socket.on("message", data => {
    frames.push(serverFrameSchema.parse(JSON.parse(String(data))));
    activity.emit("change");
  });
  const closed = new Promise<{ code: number; reason: string }>(resolve => {
    socket.on("close", (code, reason) => {
      resolve({ code, reason: String(reason) });
      activity.emit("change");
    });
  });

  /** Returns the first matching frame from `startIndex` on. Rejects if the socket closes first. */
  async function waitForMatch(predicate: (frame: ServerFrame) => boolean, startIndex = 0) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    while (true) {
      const frame = frames.slice(startIndex).find(predicate);
      if (frame) return frame;
      if (socket.readyState === WebSocket.CLOSED) {
        throw new Error(`The socket closed with code ${(await closed).code}`);
      }
      await once(activity, "change", { signal });
    }
  }

  /** Sends an object as JSON, or a string or Buffer unchanged, and returns the server's reply. */
  function sendFrame(frame: object | string) {
    const reply = waitForMatch(
      ({ type }) => ["ack", "error", "pong"].includes(type),
      frames.length,
    );
    socket.send(
      typeof frame === "string" || Buffer.isBuffer(frame) ? frame : JSON.stringify(frame),
    );
    return reply;
  }

  return {
    socket,
    frames,
    closed,
    sendFrame,
    sendMessage: (text: string, id: string = randomUUID()) =>
      sendFrame({ type: "message.send", id, text }),
    getFrames: <Type extends ServerFrame["type"]>(type: Type) =>
      frames.filter(frame => frame.type === type) as FrameOfType<Type>[],
    waitForFrame: <Type extends ServerFrame["type"]>(
      type: Type,
      predicate: (frame: FrameOfType<Type>) => boolean = () => true,
    ) =>
      waitForMatch(
        frame => frame.type === type && predicate(frame as FrameOfType<Type>),
      ) as Promise<FrameOfType<Type>>,
  };
}

export type SocketClient = ReturnType<typeof openSocket>;

/** Opens a socket and waits for its `ready` frame. */
export async function connectSocket(serverUrl: string, token: string, tripId: string | null) {
  const client = openSocket(serverUrl, token, tripId);
  await client.waitForFrame("ready");
  return client;
}
