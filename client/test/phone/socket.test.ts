import "./support/fakeNetworking";
import { once } from "node:events";
import { WebSocketServer } from "ws";
import { openSocket } from "@/services/device/socket";

let server: WebSocketServer;
let url: string;

beforeEach(async () => {
  server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  await once(server, "listening");
  url = `ws://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  for (const client of server.clients) client.terminate();
  server.close();
});

function closeSocket(socket) {
  socket.close();
  return new Promise(resolve => socket.addEventListener("close", resolve));
}

test("a socket carries the token in a header", async () => {
  const socket = openSocket(url, "secret");
  const [, request] = await once(server, "connection");
  await closeSocket(socket);

  expect(request.headers.authorization).toBe("Bearer secret");
});

test("a socket that is closed while it connects does not stay open", async () => {
  const event = await closeSocket(openSocket(url, "secret"));

  expect(event.type).toBe("close");
}, 20_000);
