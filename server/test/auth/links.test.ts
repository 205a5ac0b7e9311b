import { MINUTE_MS } from "@trailmuster/contract/durations";
import { beforeEach, expect, test } from "vitest";
import { deleteExpiredLinks } from "../../src/auth/links";
import { signInLinks } from "../../src/auth/models";
import { useSharedServer } from "../support/serverFixture";
import { createEmailAddress, getLatestLink, requestCode } from "../support/signIn";

const server = useSharedServer();
let email: string;
let code: string;
let link: ReturnType<typeof getLatestLink>;

beforeEach(async () => {
  email = createEmailAddress();
  code = await requestCode(server, email);
  link = getLatestLink(server, email);
});

function verifyCredentials(credentials: object, headers?: object) {
  return server.signedOut.post("/auth/verify", credentials, headers);
}

test("the link works once, even when sent concurrently", async () => {
  const responses = await Promise.all([1, 2, 3].map(() => verifyCredentials(link)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test("a repeat with the same Idempotency-Key signs in again", async () => {
  await verifyCredentials(link, { "idempotency-key": "tap" });
  expect((await verifyCredentials(link, { "idempotency-key": "tap" })).status).toBe(200);
});

test("the link spends the code", async () => {
  await verifyCredentials(link);
  expect((await verifyCredentials({ email, code })).status).toBe(401);
});

test("the code spends the link", async () => {
  await verifyCredentials({ email, code });
  expect((await verifyCredentials(link)).body.code).toBe("invalid_link");
});

test("a newer code leaves the link valid", async () => {
  server.clock.advance(MINUTE_MS);
  await requestCode(server, email);
  expect((await verifyCredentials(link)).status).toBe(200);
});

test("the link does not work for another address", async () => {
  expect((await verifyCredentials({ ...link, email: createEmailAddress() })).status).toBe(401);
});

test.each([
  { ageMinutes: 59, status: 200 },
  { ageMinutes: 60, status: 401 },
])("a link that is $ageMinutes minutes old gets $status", async ({ ageMinutes, status }) => {
  server.clock.advance(ageMinutes * MINUTE_MS);
  expect((await verifyCredentials(link)).status).toBe(status);
});

test("cleanup deletes expired links", async () => {
  server.clock.advance(60 * MINUTE_MS);
  await deleteExpiredLinks(server.context);
  expect(await server.context.db.$count(signInLinks)).toBe(0);
});

test.each(["/join/ABCD2345", "/g/a-B_3?rsvp=going"])("the link carries the path %s", async path => {
  const address = `ann+bo&${email}`;
  await server.signedOut.post("/auth/start", { email: address, path });
  expect(getLatestLink(server, address)).toMatchObject({ email: address, path });
});

test.each(["https://example.com/app/trips", "//example.com/app", "/me", "/app/a b"])(
  "the path %s gets 400",
  async path => {
    expect((await server.signedOut.post("/auth/start", { email, path })).status).toBe(400);
  },
);
