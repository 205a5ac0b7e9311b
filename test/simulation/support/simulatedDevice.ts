import { setImmediate } from "node:timers/promises";
import { APP_VERSION, createTestDevice } from "@trailmuster/client/test/unit/support/testDevice";
import type { TestUser } from "@trailmuster/server/test/support/testServer";
import type { Cluster } from "./cluster";
import { createFaultyNetwork, type Defect } from "./faultyNetwork";

/** Signs `user` in on a device that reaches `cluster` through a faulty network. */
export async function startDevice(cluster: Cluster, user: TestUser, defect?: Defect) {
  const network = createFaultyNetwork(cluster.getUrl, defect);
  const device = createTestDevice({ network });
  const { body: profile } = await user.get("/me");
  await device.manager.signIn({ token: user.token, profile });
  return Object.assign(device, {
    user,
    network,
    /** Restarts the app as a version that lacks some of the server's types, or as the current one. */
    setOutdated(isOutdated: boolean) {
      network.isFromLaterRelease = isOutdated;
      device.appVersion = isOutdated ? "1.9.0" : APP_VERSION;
      return device.restart();
    },
    /** With `isHinted` false, the operating system does not tell the app. */
    setConnected(isConnected: boolean, isHinted = true) {
      network.isConnected = isConnected;
      if (!isConnected) network.makeSocketsHalfOpen();
      if (isHinted) device.engine.handleNetworkChange(isConnected);
    },
  });
}

export type SimulatedDevice = Awaited<ReturnType<typeof startDevice>>;

/** Resolves once no request or socket handshake is in flight. No timer fires. */
export async function waitForIdle(...devices: SimulatedDevice[]) {
  await setImmediate();
  const operations = devices.flatMap(({ network }) => [...network.inFlight]);
  if (operations.length === 0) return;
  await Promise.all(operations);
  await waitForIdle(...devices);
}

/** Fires the timers of the next `durationMs`, and waits for the requests that they start. */
export async function advanceTime(durationMs: number, ...devices: SimulatedDevice[]) {
  await waitForIdle(...devices);
  await Promise.all(devices.map(({ clock }) => clock.advance(durationMs)));
  await waitForIdle(...devices);
}
