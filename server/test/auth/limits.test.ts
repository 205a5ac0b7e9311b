import { DAY_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import * as limits from "../../src/auth/limits";
import { rateLimits } from "../../src/core/models";
import { consumeLimit, deleteExpiredRateLimits, type RateLimit } from "../../src/core/rateLimit";
import { useSharedServer } from "../support/serverFixture";
import {
  createEmailAddress,
  createWrongCode,
  getLatestLink,
  requestCode,
  signInByCode,
} from "../support/signIn";
import { startTestServer, type TestServer } from "../support/testServer";

const server = useSharedServer();

afterEach(async () => {
  vi.useRealTimers();
  await server.context.db.delete(rateLimits);
});

function runConcurrently<Result>(count: number, work: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => work(index)));
}

async function startSecondServer(environment: NodeJS.ProcessEnv = {}) {
  const secondServer = await startTestServer({
    environment: { DATABASE_URL: server.database.url, ...environment },
  });
  onTestFinished(secondServer.close);
  return secondServer;
}

function exhaustLimit(limit: RateLimit, subject: string) {
  return runConcurrently(limit.maxCount, () => consumeLimit(server.context, limit, subject));
}

async function guessCode(target: TestServer, email: string, forwardedFor?: string) {
  const headers = forwardedFor ? { "x-forwarded-for": forwardedFor } : {};
  return (await target.signedOut.post("/auth/verify", { email, code: "123456" }, headers)).status;
}

/** Spends every attempt of four codes, which is the address's daily limit. */
async function guessAtLiveCodes(email: string, targets: TestServer[] = [server]) {
  for (let count = 0; count < 4; count++) {
    const code = createWrongCode(await requestCode(server, email));
    await runConcurrently(8, index =>
      targets[index % targets.length].signedOut.post("/auth/verify", { email, code }),
    );
  }
}

test("two servers together allow 20 guesses for one address, across its codes", async () => {
  const email = createEmailAddress();
  await guessAtLiveCodes(email, [server, await startSecondServer()]);
  const code = await requestCode(server, email);
  expect((await server.signedOut.post("/auth/verify", { email, code })).status).toBe(429);
});

test("guesses at an address with no live code do not lock it out", async () => {
  const email = createEmailAddress();
  await runConcurrently(25, () => guessCode(server, email));
  expect((await signInByCode(server, email)).profile.email).toBe(email);
});

test("guesses past a code's five attempts do not count against the address", async () => {
  const email = createEmailAddress();
  const code = createWrongCode(await requestCode(server, email));
  await runConcurrently(25, () => server.signedOut.post("/auth/verify", { email, code }));
  expect((await signInByCode(server, email)).profile.email).toBe(email);
});

test("the mailed link works while every failure limit is exhausted", async () => {
  const email = createEmailAddress();
  await requestCode(server, email);
  const link = getLatestLink(server, email);
  await exhaustLimit(limits.CODE_FAILURES_PER_ADDRESS, email);
  await exhaustLimit(limits.FAILURES_PER_NETWORK, "127.0.0.1");
  expect((await server.signedOut.post("/auth/verify", link)).status).toBe(200);
});

test("a 429 states the wait in Retry-After and in its message", async () => {
  const email = createEmailAddress();
  await exhaustLimit(limits.CODE_FAILURES_PER_ADDRESS, email);
  const code = await requestCode(server, email);
  const { body, headers } = await server.signedOut.post("/auth/verify", { email, code });
  expect(body.message).toBe("Too many wrong codes. Try again in 24 hours.");
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(86_000);
});

test("a limit ends with its window", async () => {
  const email = createEmailAddress();
  await exhaustLimit(limits.CODE_FAILURES_PER_ADDRESS, email);
  vi.setSystemTime(Date.now() + DAY_MS);
  expect((await signInByCode(server, email)).profile.email).toBe(email);
});

test("the eleventh wrong password gets 429", async () => {
  const credentials = { email: createEmailAddress(), password: "a wrong guess" };
  const responses = await runConcurrently(11, () =>
    server.signedOut.post("/auth/verify", credentials),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test("wrong passwords do not block sign-in by code", async () => {
  const email = createEmailAddress();
  await exhaustLimit(limits.PASSWORD_FAILURES_PER_ADDRESS, email);
  expect((await signInByCode(server, email)).profile.email).toBe(email);
});

test("the eleventh unused code for one address gets 429", async () => {
  const email = createEmailAddress();
  for (let count = 0; count < 10; count++) {
    await requestCode(server, email);
    server.clock.advance(MINUTE_MS);
  }
  expect((await server.signedOut.post("/auth/start", { email })).status).toBe(429);
});

test("codes that are used do not count towards the limit", async () => {
  const email = createEmailAddress();
  for (let count = 0; count < 10; count++) await signInByCode(server, email);
  expect((await server.signedOut.post("/auth/start", { email })).status).toBe(204);
});

test("a network at its limit cannot request a code for a new address", async () => {
  await exhaustLimit(limits.UNUSED_CODES_PER_NETWORK, "127.0.0.1");
  const response = await server.signedOut.post("/auth/start", { email: createEmailAddress() });
  expect(response.status).toBe(429);
});

test("a crew of 25 behind one address signs in, with four typos each", async () => {
  const statuses = await runConcurrently(25, async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);
    await runConcurrently(4, () =>
      server.signedOut.post("/auth/verify", { email, code: createWrongCode(code) }),
    );
    return (await server.signedOut.post("/auth/verify", { email, code })).status;
  });
  expect(statuses).toEqual(Array(25).fill(200));
});

// The addresses are from the documentation ranges, and appear only as header values.
test.each([
  { trustProxy: "", limited: "127.0.0.1", header: "192.0.2.1", status: 401 },
  { trustProxy: "", limited: "192.0.2.1", header: "192.0.2.2, 192.0.2.1", status: 429 },
  { trustProxy: "false", limited: "127.0.0.1", header: "192.0.2.1", status: 429 },
  { trustProxy: "true", limited: "192.0.2.1", header: "192.0.2.2, 192.0.2.1", status: 429 },
  { trustProxy: "true", limited: "192.0.2.1", header: "192.0.2.1, 192.0.2.2", status: 401 },
  { trustProxy: "true", limited: "192.0.2.1", header: "::ffff:192.0.2.1", status: 429 },
  { trustProxy: "true", limited: "2001:db8:0:1::", header: "2001:db8:0:1::beef", status: 429 },
  { trustProxy: "198.51.100.0/24", limited: "127.0.0.1", header: "192.0.2.1", status: 429 },
  {
    trustProxy: "127.0.0.1, 198.51.100.0/24",
    limited: "192.0.2.1",
    header: "192.0.2.2, 192.0.2.1, 198.51.100.7",
    status: 429,
  },
])(
  "with TRUST_PROXY $trustProxy and $limited at its limit, X-Forwarded-For $header gets $status",
  async ({ trustProxy, limited, header, status }) => {
    const proxiedServer = await startSecondServer({ TRUST_PROXY: trustProxy });
    await exhaustLimit(limits.FAILURES_PER_NETWORK, limited);
    expect(await guessCode(proxiedServer, createEmailAddress(), header)).toBe(status);
  },
);

test("RATE_LIMIT_PER_MINUTE limits each user separately", async () => {
  const limitedServer = await startSecondServer({ RATE_LIMIT_PER_MINUTE: "3" });
  const user = await limitedServer.createUser();
  const otherUser = await limitedServer.createUser();
  const responses = await runConcurrently(4, () => user.get("/me"));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429]);
  expect((await otherUser.get("/me")).status).toBe(200);
});

test("cleanup deletes expired counters", async () => {
  await guessCode(server, createEmailAddress());
  server.clock.advance(2 * DAY_MS);
  await deleteExpiredRateLimits(server.context);
  expect(await server.context.db.$count(rateLimits)).toBe(0);
});
