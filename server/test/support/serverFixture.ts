import { beforeAll, beforeEach } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./testServer";

/** The result is filled in by `registerHook`, so only hooks and tests can use its fields. */
function createFixture(registerHook: (start: () => unknown) => void, options?: TestServerOptions) {
  const server = {} as TestServer;
  registerHook(async () => Object.assign(server, await startTestServer(options)).close);
  return server;
}

/** One server and database for all of the file's tests. */
export function useSharedServer(options?: TestServerOptions) {
  return createFixture(beforeAll, options);
}

/** A new server and database for each test. */
export function useIsolatedServer(options?: TestServerOptions) {
  return createFixture(beforeEach, options);
}
