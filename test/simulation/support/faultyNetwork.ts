import { EventEmitter, once } from "node:events";
import { Agent, request as sendHttpRequest } from "node:http";
import { text } from "node:stream/consumers";
import { IDEMPOTENCY_KEY_HEADER, TRIP_STAMP_HEADER } from "@trailmuster/contract/http";
import axios, { type InternalAxiosRequestConfig } from "axios";
import { WebSocket } from "ws";

export const REQUEST_FAULTS = [
  "dropRequest",
  "loseReply",
  "delayReply",
  "repeatLater",
  "captivePortal",
  "unknownRoute",
] as const;
type RequestFault = (typeof REQUEST_FAULTS)[number];

/** Disables one safeguard of the protocol, to prove that the simulation notices. */
export type Defect = "noIdempotency" | "noGapDetection";

/** A write that the server accepted, whether or not the device heard so. */
interface Acceptance {
  key: string;
  url: string;
  stamp: number;
}

const agent = new Agent({ keepAlive: true });

/** One device's link to the real server, by real HTTP and real WebSockets, with faults. */
export function createFaultyNetwork(getServerUrl: () => string, defect?: Defect) {
  const inFlight = new Set<Promise<unknown>>();
  const sockets = new Set<{ socket: WebSocket; isHalfOpen: boolean }>();
  const delayed: (() => unknown)[] = [];

  function trackOperation<Result>(operation: Promise<Result>) {
    const settled = Promise.allSettled([operation]).then(() => inFlight.delete(settled));
    inFlight.add(settled);
    return operation;
  }

  function renameTypes(json: string) {
    if (!network.isFromLaterRelease) return json;
    return json.replace(
      /"type":"(gear\.changed|member\.joined|backpacking)"/g,
      '"type":"later.$1"',
    );
  }

  async function deliverRequest(config: InternalAxiosRequestConfig) {
    const { [IDEMPOTENCY_KEY_HEADER]: key, ...headers } = config.headers.toJSON();
    if (key && defect !== "noIdempotency") headers[IDEMPOTENCY_KEY_HEADER] = key;
    const url = axios.getUri({ baseURL: getServerUrl(), url: config.url, params: config.params });
    const request = sendHttpRequest(url, { method: config.method, headers, agent });
    const [response] = await once(request.end(config.data), "response");
    if (key && response.statusCode < 300) {
      const stamp = Number(response.headers[TRIP_STAMP_HEADER] ?? 0);
      network.acceptances.push({ key, url: config.url, stamp });
    }
    return {
      status: response.statusCode,
      headers: response.headers,
      data: renameTypes(await text(response)),
    };
  }

  async function sendRequest(config: InternalAxiosRequestConfig) {
    network.requests.push(`${config.method.toUpperCase()} ${config.url}`);
    if (!network.isConnected) throw new Error("No signal");
    const fault = (config.method === "get" ? network.readFaults : network.writeFaults).shift();
    return sendWithFault(config, fault);
  }

  async function sendWithFault(config: InternalAxiosRequestConfig, fault?: RequestFault) {
    if (fault === "dropRequest") throw new Error("The request was dropped");
    if (fault === "captivePortal") return { status: 200, headers: {}, data: "<h1>Log in</h1>" };
    if (fault === "unknownRoute")
      return trackOperation(deliverRequest({ ...config, url: `/later${config.url}` }));
    const replyDelay = fault === "delayReply" && new Promise(resolve => delayed.push(resolve));
    const response = await trackOperation(deliverRequest(config));
    if (fault === "repeatLater" && response.status < 300)
      delayed.push(() => trackOperation(deliverRequest(config)));
    await replyDelay;
    if (fault === "loseReply" || !network.isConnected) throw new Error("The reply was lost");
    return response;
  }

  function filterFrame(frame: { previous?: number }) {
    if (network.droppedFrameCount > 0) {
      network.droppedFrameCount -= 1;
      return undefined;
    }
    if (defect === "noGapDetection" && "previous" in frame) frame.previous = 0;
    return renameTypes(JSON.stringify(frame));
  }

  function openSocket(url: string, token: string) {
    const emitter = new EventEmitter();
    const socket = new WebSocket(`${getServerUrl()}/ws${new URL(url).search}`, {
      headers: { authorization: `Bearer ${token}` },
      perMessageDeflate: false,
    });
    const link = { socket, isHalfOpen: !network.isConnected };
    sockets.add(link);
    const replyWaiters: (() => void)[] = [];
    const expectReply = () =>
      trackOperation(new Promise<void>(resolve => replyWaiters.push(resolve)));
    expectReply();
    // A close event follows every error.
    socket.on("error", () => {});
    socket.on("close", code => {
      sockets.delete(link);
      for (const resolve of replyWaiters) resolve();
      if (!link.isHalfOpen) emitter.emit("close", { code });
    });
    socket.on("message", bytes => {
      const frame = JSON.parse(String(bytes));
      if (!("previous" in frame)) replyWaiters.shift()?.();
      const data = !link.isHalfOpen && filterFrame(frame);
      if (data) emitter.emit("message", { data });
    });
    return {
      addEventListener: (type, listener) => void emitter.on(type, listener),
      close: () => socket.terminate(),
      send(frame: string) {
        if (!network.isConnected || socket.readyState !== WebSocket.OPEN) return;
        expectReply();
        socket.send(frame);
      },
    };
  }

  const network = {
    adapter: sendRequest,
    openSocket,
    isConnected: true,
    /** If true, one event type, one activity and one trip type arrive under names unknown to the app. */
    isFromLaterRelease: false,
    /** Each request takes the next fault from the list for its kind. */
    readFaults: [] as RequestFault[],
    writeFaults: [] as RequestFault[],
    /** How many of the next frames from the server are lost. */
    droppedFrameCount: 0,
    requests: [] as string[],
    acceptances: [] as Acceptance[],
    inFlight,
    /** The open sockets still send, but never again receive a frame or a close event. */
    makeSocketsHalfOpen() {
      for (const link of sockets) link.isHalfOpen = true;
    },
    closeSockets() {
      for (const { socket } of sockets) socket.terminate();
    },
    /** Delivers the delayed replies and the repeats. */
    releaseDelayed() {
      for (const release of delayed.splice(0)) release();
    },
    clearFaults() {
      Object.assign(network, { readFaults: [], writeFaults: [], droppedFrameCount: 0 });
      network.releaseDelayed();
    },
  };
  return network;
}
