// Stands in for the native halves of React Native's XMLHttpRequest and WebSocket, on real sockets.
import { type ClientRequest, request as createHttpRequest } from "node:http";
import { buffer as readBytes } from "node:stream/consumers";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import NodeSocket from "ws";

const requests = new Map<number, ClientRequest>();
const sockets = new Map<number, NodeSocket>();
let hasSignal = true;

export function setSignal(isAvailable: boolean) {
  hasSignal = isAvailable;
  if (!hasSignal) for (const socket of sockets.values()) socket.terminate();
}

function sendRequest(requestId, { method, url, headers, data, responseType }) {
  const completeRequest = (error?: Error) =>
    DeviceEventEmitter.emit("didCompleteNetworkResponse", [requestId, error?.message, false]);
  const request = createHttpRequest(url, { method, headers, agent: false }, response => {
    const metadata = [requestId, response.statusCode, response.headers, url];
    DeviceEventEmitter.emit("didReceiveNetworkResponse", metadata);
    readBytes(response).then(bytes => {
      const body = bytes.toString(responseType === "base64" ? "base64" : "utf8");
      DeviceEventEmitter.emit("didReceiveNetworkData", [requestId, body]);
      completeRequest();
    }, completeRequest);
  });
  requests.set(requestId, request);
  request.on("error", completeRequest);
  if (hasSignal) request.end(data.base64 ? Buffer.from(data.base64, "base64") : data.string);
  else request.destroy(new Error("Network is unreachable"));
}

Object.assign(NativeModules.Networking, {
  sendRequest: Platform.select({
    ios(query, reportRequestId) {
      const requestId = requests.size + 1;
      reportRequestId(requestId);
      sendRequest(requestId, query);
    },
    android(method, url, requestId, headerEntries, data, responseType) {
      sendRequest(requestId, {
        method,
        url,
        headers: Object.fromEntries(headerEntries),
        data,
        responseType,
      });
    },
  }),
  abortRequest: requestId => requests.get(requestId).destroy(),
});

Object.assign(NativeModules.WebSocketModule, {
  connect(url, _protocols, { headers }, id) {
    const socket = new NodeSocket(url, { headers });
    const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
    socket.on("open", () => emitEvent("websocketOpen", { protocol: socket.protocol }));
    socket.on("message", data => emitEvent("websocketMessage", { type: "text", data: `${data}` }));
    socket.on("error", ({ message }) => emitEvent("websocketFailed", { message }));
    socket.on("close", code => emitEvent("websocketClosed", { code, reason: "" }));
    sockets.set(id, socket);
    if (!hasSignal) socket.terminate();
  },
  send: (text, id) => sockets.get(id).send(text),
  close(code, reason, id) {
    const socket = sockets.get(id);
    // WebSocketModule.kt registers a socket when it opens, and ignores an unknown id.
    if (Platform.OS === "android" && socket.readyState === NodeSocket.CONNECTING) return;
    socket.close(code, reason);
  },
});

globalThis.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest").default;
globalThis.WebSocket = require("react-native/Libraries/WebSocket/WebSocket").default;
