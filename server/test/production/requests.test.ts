import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { createLogRecorder } from "../support/logRecorder";
import { useSharedServer } from "../support/serverFixture";
import { startTestServer, type TestUser } from "../support/testServer";

const server = useSharedServer();
let user: TestUser;

beforeAll(async () => {
  user = await server.createUser();
});

test.each(["application/json", "application/x-www-form-urlencoded", "text/plain"])(
  "an empty body that is declared as %s is accepted",
  async contentType => {
    expect((await user.patch("/me", "", { "content-type": contentType })).status).toBe(200);
  },
);

test("a DELETE accepts an empty body that is declared as JSON", async () => {
  expect((await user.sendRequest("DELETE", "/me/avatar", "")).status).toBe(200);
});

test.each(["application/x-www-form-urlencoded", "text/plain", "not a media type"])(
  "a body that is declared as %s gets 400",
  async contentType => {
    const response = await user.patch("/me", "displayName=Sam", { "content-type": contentType });
    expect(response).toMatchObject({ status: 400, body: { code: "invalid_input" } });
  },
);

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
