import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import pg from "pg";

/** A loopback TCP proxy in front of one test database. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = "", password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isReachable = true;

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    // Resets are expected here, and the server under test is what must handle them.
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }

  const server = createServer({ noDelay: true }, clientSocket => {
    trackSocket(clientSocket);
    if (!isReachable) return;
    const databaseSocket = trackSocket(connect(target).setNoDelay());
    for (const [source, destination] of [
      [clientSocket, databaseSocket],
      [databaseSocket, clientSocket],
    ]) {
      const destroyDestination = () => destination.destroySoon();
      source.on("error", destroyDestination).pipe(destination);
    }
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  const url = new URL(`postgres://127.0.0.1:${(server.address() as AddressInfo).port}/${database}`);
  url.username = user;
  url.password = password ?? "";

  return {
    url: url.href,
    /** Drops all traffic silently. Connections that are open now stay half-open for good. */
    startOutage() {
      isReachable = false;
      for (const socket of sockets) socket.unpipe();
    },
    endOutage() {
      isReachable = true;
    },
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
