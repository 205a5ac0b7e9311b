import { once } from "node:events";
import { BYTE_LIMITS, COUNT_LIMITS, TEXT_LIMITS } from "@trailmuster/contract/limits";
import { expect, onTestFinished, test, vi } from "vitest";
import { createTrip } from "../support/crew";
import { connectSocket, openSocket } from "../support/socketClient";
import { startTestServer } from "../support/testServer";

async function startServerWithTrip(environment = {}) {
  const server = await startTestServer({ environment });
  onTestFinished(() => server.close());
  const user = await server.createUser();
  const trip = await createTrip(user);
  return {
    open: (options = {}) => openSocket(server.url, user.token, trip.id, options),
    connect: () => connectSocket(server.url, user.token, trip.id),
  };
}

test("the longest message fits in a frame, even with every character escaped", async () => {
  const client = await (await startServerWithTrip()).connect();
  const text = "\\ud83c\\udfd5".repeat(TEXT_LIMITS.message);

  const reply = await client.sendFrame(
    `{"type":"message.send","id":"${crypto.randomUUID()}","text":"${text}"}`,
  );

  expect(reply.type).toBe("ack");
});

test("a frame past the size limit closes the socket with 1009", async () => {
  const client = await (await startServerWithTrip()).connect();

  client.socket.send("x".repeat(BYTE_LIMITS.socketFrame + 1));

  expect((await client.closed).code).toBe(1009);
});

test("a frame past the rate limit gets a 429 error frame with its id", async () => {
  const client = await (await startServerWithTrip({ RATE_LIMIT_PER_MINUTE: "10" })).connect();
  for (let index = 0; index < 10; index++) await client.sendFrame({ type: "ping" });
  const id = crypto.randomUUID();

  expect(await client.sendMessage("Hi", id)).toMatchObject({ type: "error", status: 429, id });
});

test("a socket past the user's limit closes with 4429, until another one closes", async () => {
  const { open, connect } = await startServerWithTrip();
  const clients = await Promise.all(Array.from({ length: COUNT_LIMITS.socketsPerUser }, connect));

  expect(await open().closed).toEqual({ code: 4429, reason: "too_many_sockets" });

  clients[0].socket.close();
  const client = await vi.waitFor(connect, { timeout: 10_000 });
  expect(client.frames[0].type).toBe("ready");
});

test("the heartbeat terminates only a socket that does not answer pings", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const { open, connect } = await startServerWithTrip();
  const responsiveClient = await connect();
  const silentClient = open({ autoPong: false });
  await silentClient.waitForFrame("ready");

  vi.advanceTimersByTime(30_000);
  await once(responsiveClient.socket, "ping");
  // The reply proves that the server has read the pong that preceded this frame.
  await responsiveClient.sendFrame({ type: "ping" });
  vi.advanceTimersByTime(30_000);

  expect((await silentClient.closed).code).toBe(1006);
  expect(await responsiveClient.sendFrame({ type: "ping" })).toEqual({ type: "pong" });
});
