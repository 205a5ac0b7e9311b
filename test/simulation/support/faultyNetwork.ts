import { EventEmitter, once } from "node:events";
import { Agent, request as sendHttpRequest } from "node:http";
import { buffer, text } from "node:stream/consumers";
import { BATCH_PATH } from "@trailmuster/contract/batch";
import { IDEMPOTENCY_KEY_HEADER, TRIP_STAMP_HEADER } from "@trailmuster/contract/http";
import axios, { type InternalAxiosRequestConfig } from "axios";
import { WebSocket } from "ws";

export const REQUEST_FAULTS = [
  "dropRequest",
  "loseReply",
  "loseReplyHalfway",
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

const REPLY_FRAME_TYPES = ["ready", "ack", "error", "pong"];

const agent = new Agent({ keepAlive: true });

function mapBatchRequests(
  config: InternalAxiosRequestConfig,
  mapRequests: (requests: object[]) => object[],
) {
  if (config.url !== BATCH_PATH) return config;
  const requests = mapRequests(JSON.parse(config.data).requests);
  return { ...config, data: JSON.stringify({ requests }) };
}

function keepFirstHalf(requests: object[]) {
  return requests.slice(0, Math.ceil(requests.length / 2));
}

function removeKeys(requests: { key?: string }[]) {
  return requests.map(({ key, ...request }) => request);
}

/** Returns the answer to a single request, or to each request of a batch. */
function listAnswers({ url, headers, data }: InternalAxiosRequestConfig, response) {
  if (url === BATCH_PATH && response.status === 200) {
    const { requests } = JSON.parse(data);
    return JSON.parse(response.data).answers.map((answer, index) => ({
      ...requests[index],
      ...answer,
    }));
  }
  const stamp = Number(response.headers[TRIP_STAMP_HEADER] ?? 0);
  return [{ key: headers[IDEMPOTENCY_KEY_HEADER], url, status: response.status, stamp }];
}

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
    const { data } = defect === "noIdempotency" ? mapBatchRequests(config, removeKeys) : config;
    const payload = data instanceof ArrayBuffer ? Buffer.from(data) : data;
    const [message] = await once(request.end(payload), "response");
    const response = {
      status: message.statusCode,
      headers: message.headers,
      data:
        config.responseType === "arraybuffer"
          ? await buffer(message)
          : renameTypes(await text(message)),
    };
    const answers = listAnswers(config, response);
    network.acceptances.push(...answers.filter(answer => answer.key && answer.status < 300));
    return response;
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
    if (fault === "loseReplyHalfway")
      return sendWithFault(mapBatchRequests(config, keepFirstHalf), "loseReply");
    const response = await trackOperation(deliverRequest(config));
    if (fault === "repeatLater") delayed.push(() => trackOperation(deliverRequest(config)));
    await replyDelay;
    if (fault === "loseReply" || !network.isConnected) throw new Error("The reply was lost");
    return response;
  }

  function filterFrame(frame, link: { deliveredStamp: number }) {
    if (network.droppedFrameCount > 0) {
      network.droppedFrameCount -= 1;
      return undefined;
    }
    if (defect === "noGapDetection" && "previous" in frame) frame.previous = link.deliveredStamp;
    if (frame.type === "ready" || "previous" in frame) link.deliveredStamp = frame.stamp;
    return renameTypes(JSON.stringify(frame));
  }

  function openSocket(url: string, token: string) {
    const emitter = new EventEmitter();
    const socket = new WebSocket(`${getServerUrl()}/ws${new URL(url).search}`, {
      headers: { authorization: `Bearer ${token}` },
      perMessageDeflate: false,
    });
    const link = { socket, isHalfOpen: !network.isConnected, deliveredStamp: 0 };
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
      if (REPLY_FRAME_TYPES.includes(frame.type)) replyWaiters.shift()?.();
      const data = !link.isHalfOpen && filterFrame(frame, link);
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
