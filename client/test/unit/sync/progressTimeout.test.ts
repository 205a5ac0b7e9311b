import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { createHttpClient } from "@/services/api/transport";
import { connectTripSocket } from "@/sync/trips/tripSocket";
import { createManualClock } from "../support/manualClock";

/** Starts a request to a server that sends only what the test writes to `response`. */
async function startRequest(config = {}) {
  const server = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, "listening");
  const clock = createManualClock();
  const progress = new EventEmitter();
  const uploaded = once(progress, "uploaded");
  const result = createHttpClient(`http://127.0.0.1:${server.address().port}`, clock)
    .request({
      ...config,
      onDownloadProgress: () => progress.emit("download"),
      onUploadProgress: event => event.progress === 1 && progress.emit("uploaded"),
    })
    .then(
      ({ data }) => data,
      ({ code }) => code,
    );
  const [request, response] = await once(server, "request");
  request.resume();

  async function sendChunk(text: string) {
    response.write(text);
    await once(progress, "download");
  }

  return { clock, response, result, uploaded, sendChunk };
}

test("a request with no reply is aborted after 10 s", async () => {
  const { clock, result } = await startRequest();

  await clock.advance(10_000);

  expect(await result).toBe("ERR_CANCELED");
});

test("a reply that keeps arriving may take longer than 10 s", async () => {
  const { clock, response, result, sendChunk } = await startRequest();

  for (const chunk of ["a", "b", "c"]) {
    await clock.advance(9000);
    await sendChunk(chunk);
  }
  response.end();

  expect(await result).toBe("abc");
});

test("a reply that stalls is aborted after 10 s", async () => {
  const { clock, result, sendChunk } = await startRequest();
  await sendChunk("a");

  await clock.advance(10_000);

  expect(await result).toBe("ERR_CANCELED");
});

test.each([
  [34_000, "done"],
  [35_000, "ERR_CANCELED"],
])("%i ms of silence after a buffered upload of 100 kB gives %s", async (silenceMs, expected) => {
  const data = "x".repeat(100_000);
  const { clock, response, result, uploaded } = await startRequest({ method: "POST", data });
  await uploaded;

  await clock.advance(silenceMs);
  response.end("done");

  expect(await result).toBe(expected);
});

test("the caller's signal aborts the request", async () => {
  const controller = new AbortController();
  const { result } = await startRequest({ signal: controller.signal });

  controller.abort();

  expect(await result).toBe("ERR_CANCELED");
});

test("a socket that is receiving waits longer than 10 s for an ack", async () => {
  const clock = createManualClock();
  const emitter = new EventEmitter();
  const receiveFrame = frame => emitter.emit("message", { data: JSON.stringify(frame) });
  const openSocket = () => ({ addEventListener: emitter.on.bind(emitter), send() {}, close() {} });
  const socket = connectTripSocket({ clock, openSocket }, { tripId: "trip" }, { onLost() {} });
  const stamp = socket.sendMessage({ type: "message.send", id: "m1", text: "Hello" });

  await clock.advance(9000);
  receiveFrame({ type: "later.changed", stamp: 2, previous: 1 });
  await clock.advance(9000);
  receiveFrame({ type: "ack", id: "m1", stamp: 3 });

  expect(await stamp).toBe(3);
});
