import { expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";

const server = useSharedServer({ environment: { TRUST_PROXY: "true" } });

function sendFromNetwork(address: string, path: string) {
  return fetch(`${server.url}${path}`, { headers: { "x-forwarded-for": address } });
}

test.each([
  { path: `/links/${"0".repeat(32)}`, address: "203.0.113.1" },
  { path: `/g/${"0".repeat(32)}`, address: "203.0.113.2" },
  { path: "/invites/ABCD2345/status", address: "203.0.113.3" },
])("twenty guesses at $path bring 429 to that network alone", async ({ path, address }) => {
  for (let index = 0; index < 20; index++) {
    expect((await sendFromNetwork(address, path)).status).toBe(404);
  }

  expect((await sendFromNetwork(address, path)).status).toBe(429);
  expect((await sendFromNetwork("203.0.113.200", path)).status).toBe(404);
});
