import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import type { AxiosAdapter } from "axios";
import { type Atom, createStore } from "jotai/vanilla";
import { createHttpClient } from "@/services/api/transport";
import { createSessionManager, type SyncDependencies } from "@/sync/session";
import { createManualClock } from "./manualClock";
import { createMemoryDisk } from "./memoryDisk";
import { createMemoryFileStore } from "./memoryFileStore";

export const KEYCHAIN_KEY = "keychain";
export const APP_VERSION = "2.0.0";

interface Network extends Pick<SyncDependencies, "openSocket"> {
  adapter: AxiosAdapter;
}

const NO_NETWORK: Network = {
  adapter: () => Promise.reject(new Error("No network")),
  openSocket: () => assert.fail("An offline device opened a socket"),
};

/** The real sync layer on an in-memory disk and a manual clock. Share `disk` for a second tab. */
export function createTestDevice({ network = NO_NETWORK, disk = createMemoryDisk() } = {}) {
  const clock = createManualClock();
  const store = createStore();
  const fileStore = createMemoryFileStore();
  const reportedErrors: unknown[] = [];
  const http = createHttpClient("http://127.0.0.1");
  http.defaults.adapter = network.adapter;
  const tokenStore = {
    read: async () => disk.values.get(KEYCHAIN_KEY) ?? null,
    write: async (token: string) => void disk.values.set(KEYCHAIN_KEY, token),
    clear: async () => void disk.values.delete(KEYCHAIN_KEY),
  };

  function createManager(appVersion: string) {
    return createSessionManager({
      appVersion,
      store,
      storage: disk.connect(),
      fileStore,
      tokenStore,
      clock,
      http,
      openSocket: network.openSocket,
      createId: randomUUID,
      getRandom: () => 0,
      reportError: error => reportedErrors.push(error),
    });
  }

  const device = {
    disk,
    fileStore,
    clock,
    tokenStore,
    reportedErrors,
    /** Takes effect at the next `restart`. */
    appVersion: APP_VERSION,
    manager: createManager(APP_VERSION),
    read: <Value>(atom: Atom<Value>) => store.get(atom),
    subscribe: store.sub,
    get session() {
      return store.get(device.manager.current).session;
    },
    get engine() {
      return store.get(device.manager.current).engine ?? assert.fail("No user is signed in");
    },
    get status() {
      return store.get(device.engine.selectors.status);
    },
    get tripList() {
      return store.get(device.engine.selectors.tripList).items;
    },
    getView: (tripId: string) => store.get(device.engine.selectors.getTripView(tripId)),
    /** Opens the trip as a screen does, and returns its view once storage has been read. */
    async openTrip(tripId: string) {
      device.engine.openTrip(tripId);
      await clock.advance(0);
      return device.getView(tripId);
    },
    /** Kills the app, which saves nothing more, and starts it again. */
    async restart() {
      device.manager.stop();
      device.manager = createManager(device.appVersion);
      await device.manager.start();
    },
  };
  return device;
}
