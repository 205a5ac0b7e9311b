import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createApiClient } from "../../server/test/support/apiClient";
import { type Cluster, startCluster } from "./support/cluster";
import { startLoad } from "./support/load";
import { RECOVERY_WAIT } from "./support/loadClient";

const OUTAGE_DURATION_MS = 10_000;

vi.setConfig({ testTimeout: 120_000 });

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.close());

async function expectBothServersToListenAgain(failureTime: Date) {
  await expect.poll(() => cluster.countListenersSince(failureTime), RECOVERY_WAIT).toBe(2);
}

test("dropping every database connection loses no write and closes no socket", async () => {
  const load = await startLoad(cluster);
  const failureTime = new Date();

  await cluster.dropDatabaseConnections();

  await load.expectRecovery();
  await expectBothServersToListenAgain(failureTime);
  expect(load.getCloseCodes()).toEqual([]);
});

test("servers recover unaided from a ten-second outage that leaves connections half-open", async () => {
  const load = await startLoad(cluster);
  const failureTime = new Date();

  cluster.proxy.startOutage();
  const [health] = await Promise.all([
    createApiClient(cluster.servers[0].url).get("/health"),
    sleep(OUTAGE_DURATION_MS),
  ]);
  cluster.proxy.endOutage();

  expect(health.status).toBe(503);
  await load.expectRecovery();
  await expectBothServersToListenAgain(failureTime);
  expect(load.getCloseCodes()).toEqual([]);
});
