import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { createLogRecorder } from "../support/logRecorder";
import { startTestServer, type TestServer, type TestUser } from "../support/testServer";

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  user = await server.createUser();
});
afterAll(() => server.close());

test.each([
  ["PATCH", "/me"],
  ["DELETE", "/me/avatar"],
])("%s %s accepts an empty body that is declared as JSON", async (method, path) => {
  expect((await user.sendRequest(method, path, "")).status).toBe(200);
});

test.each(["{", "null", "[]", '{"__proto__": {}}'])("the body %s gets 400", async body => {
  expect(await user.patch("/me", body)).toMatchObject({
    status: 400,
    body: { code: "invalid_input" },
  });
});

test("a body past the limit gets 413", async () => {
  const response = await user.patch("/me", { displayName: "x".repeat(BYTE_LIMITS.requestBody) });
  expect(response).toMatchObject({ status: 413, body: { code: "limit_exceeded" } });
});

test("/health turns to 503 when the database is gone", async () => {
  const failingServer = await startTestServer({ services: { logger: createLogRecorder().logger } });
  onTestFinished(failingServer.close);
  expect((await failingServer.signedOut.get("/health")).status).toBe(200);
  await failingServer.database.drop();
  expect((await failingServer.signedOut.get("/health")).status).toBe(503);
});
