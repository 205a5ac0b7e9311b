import { execSync } from "node:child_process";
import { once } from "node:events";
import { createServer, type Socket } from "node:net";
import { TLSSocket } from "node:tls";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { openContext } from "../../src/core/context";
import { connectDatabase } from "../../src/database/connection";

/** Returns the URL of a loopback server that passes each client's first packet to `handlePacket`. */
async function startListener(handlePacket: (packet: Buffer, socket: Socket) => void) {
  const server = createServer(socket =>
    socket.once("data", packet => handlePacket(packet, socket)),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return `postgres://maya@127.0.0.1:${server.address().port}/trips`;
}

test("a connection sends only start-up parameters that PgBouncer accepts", async () => {
  let fields: string[] = [];
  const url = await startListener((packet, socket) => {
    fields = packet.subarray(8, -2).toString().split("\0");
    socket.destroy();
  });

  await expect(connectDatabase(url, pino()).$client.query("select")).rejects.toThrow();

  expect(fields.filter((_field, index) => index % 2 === 0)).toEqual([
    "user",
    "database",
    "client_encoding",
  ]);
});

test("an untrusted certificate gives an error that names the setting", async () => {
  const pem = execSync("openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -", {
    stdio: "pipe",
  });
  const url = await startListener((_packet, socket) => {
    socket.write("S");
    new TLSSocket(socket, { key: pem, cert: pem, isServer: true }).on("error", () => {});
  });

  const context = openContext({ settings: { DATABASE_URL: `${url}?sslmode=verify-full` } });

  await expect(context).rejects.toThrow("add sslrootcert=");
});
