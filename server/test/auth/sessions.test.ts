import { DAY_MS } from "@trailmuster/contract/durations";
import { beforeEach, expect, test } from "vitest";
import { sessions } from "../../src/auth/models";
import { deleteExpiredSessions } from "../../src/auth/sessions";
import { createTrip } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { signInByCode } from "../support/signIn";
import { connectSocket } from "../support/socketClient";
import type { TestUser } from "../support/testServer";

const server = useSharedServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

test.each([
  ["GET", "/me"],
  ["PATCH", "/me"],
  ["DELETE", "/me"],
  ["GET", "/me/export"],
  ["PUT", "/me/avatar"],
  ["PUT", "/me/password"],
  ["POST", "/auth/sign-out"],
])("%s %s needs a session", async (method, path) => {
  const response = await server.signedOut.sendRequest(method, path);
  expect(response).toMatchObject({ status: 401, body: { code: "signed_out" } });
});

test("a token has 256 bits", () => {
  expect(Buffer.from(user.token, "base64url")).toHaveLength(32);
});

test("the database does not hold the token", async () => {
  expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(user.token);
});

test("a session expires after 180 idle days", async () => {
  server.clock.advance(181 * DAY_MS);
  expect((await user.get("/me")).status).toBe(401);
});

test("each use extends a session", async () => {
  server.clock.advance(179 * DAY_MS);
  await user.get("/me");
  server.clock.advance(179 * DAY_MS);
  expect((await user.get("/me")).status).toBe(200);
});

test("cleanup deletes only expired sessions", async () => {
  server.clock.advance(181 * DAY_MS);
  const activeUser = await server.createUser();
  await deleteExpiredSessions(server.context);
  const rows = await server.context.db.select().from(sessions);
  expect(rows.map(row => row.userId)).toEqual([activeUser.id]);
});

test("sign-out revokes only the caller's session", async () => {
  const otherDevice = await signInByCode(server, user.email);
  expect((await user.post("/auth/sign-out")).status).toBe(204);
  expect((await user.get("/me")).status).toBe(401);
  expect((await otherDevice.get("/me")).status).toBe(200);
});

test("sign-out clears the push installation", async () => {
  expect((await user.put("/me/push", { token: "installation-1" })).status).toBe(204);
  await user.post("/auth/sign-out");
  expect((await signInByCode(server, user.email)).profile.pushInstallationId).toBeNull();
});

test("sign-out closes the session's sockets", async () => {
  const trip = await createTrip(user);
  const socket = await connectSocket(server.url, user.token, trip.id);
  await user.post("/auth/sign-out");
  expect((await socket.closed).code).toBe(4401);
});
