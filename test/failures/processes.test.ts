import { once } from "node:events";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { createApiClient } from "../../server/test/support/apiClient";
import { postOrFail } from "../../server/test/support/crew";
import { createEmailAddress } from "../../server/test/support/signIn";
import { connectSocket } from "../../server/test/support/socketClient";
import { type Cluster, startCluster } from "./support/cluster";
import { startLoad } from "./support/load";
import { RECOVERY_WAIT } from "./support/loadClient";

vi.setConfig({ testTimeout: 120_000 });

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.close());

test("two servers that first start at the same moment both become healthy", async () => {
  for (const { url } of cluster.servers) {
    expect((await createApiClient(url).get("/health")).status).toBe(200);
  }
});

test("unknown invite codes are counted across servers, whatever address is claimed", async () => {
  const token = await cluster.createToken();
  const statuses: number[] = [];

  for (let index = 0; index < 22; index++) {
    const api = createApiClient(cluster.servers[index % 2].url, token);
    const headers = { "x-forwarded-for": `203.0.113.${index}` };
    statuses.push((await api.post("/invites/ABCD2345/accept", undefined, headers)).status);
  }

  expect(statuses).toEqual([...Array(20).fill(404), 429, 429]);
});

test("killing a server loses and repeats no write", async () => {
  const load = await startLoad(cluster);
  onTestFinished(() => cluster.restartServer(1));

  cluster.servers[1].child.kill("SIGKILL");

  await load.expectRecovery();
  expect(load.getCloseCodes()).toEqual([1006, 1006]);
});

test("SIGTERM closes sockets with 1001, exits with 0 and loses no write", async () => {
  const load = await startLoad(cluster);
  onTestFinished(() => cluster.restartServer(1));
  const unresponsiveClient = await connectSocket(
    cluster.servers[1].url,
    load.organizerToken,
    load.tripId,
  );
  unresponsiveClient.socket.pause();

  cluster.servers[1].child.kill("SIGTERM");

  expect(await cluster.servers[1].exited).toBe(0);
  await load.expectRecovery();
  expect(load.getCloseCodes()).toEqual([1001, 1001]);
});

test("a stalled mail server fails sign-ins with 503 and blocks nothing else", async () => {
  const load = await startLoad(cluster);
  const api = createApiClient(cluster.servers[0].url);
  const mailConnection = once(cluster.stalledMailServer, "connection");

  // More sign-ins than the server has database connections.
  const signIns = Array.from({ length: 30 }, () =>
    api.post("/auth/start", { email: createEmailAddress() }),
  );
  await mailConnection;

  const firstResponse = await Promise.race([...signIns, load.organizer.get("/trips")]);
  expect(firstResponse.status).toBe(200);
  await load.expectRecovery();
  expect((await Promise.all(signIns)).map(({ status }) => status)).toEqual(Array(30).fill(503));
});

test("a client that stops reading is disconnected, not buffered for", async () => {
  const load = await startLoad(cluster);
  const { socket, closed } = await connectSocket(
    cluster.servers[1].url,
    load.organizerToken,
    load.tripId,
  );
  socket.pause();

  // About 12 MB of events, which is more than the kernel's socket buffers hold.
  const items = Array(100).fill({ name: "Ballast", note: "\u0001".repeat(1000) });
  for (let index = 0; index < 18; index++) {
    await postOrFail(load.organizer, `/trips/${load.tripId}/gear/batch`, { items });
  }

  // A paused socket notices the disconnection only when it writes. Pongs also satisfy the heartbeat,
  // which leaves the buffer limit as the only cause.
  await vi.waitFor(() => {
    socket.pong();
    expect(socket.readyState).toBe(socket.CLOSED);
  }, RECOVERY_WAIT);
  expect((await closed).code).toBe(1006);
  await load.expectRecovery();
});
