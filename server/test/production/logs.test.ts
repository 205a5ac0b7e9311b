import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { createInvite, createTrip } from "../support/crew";
import { createLogRecorder } from "../support/logRecorder";
import { useSharedServer } from "../support/serverFixture";
import { createEmailAddress, getLatestCode, signInByCode } from "../support/signIn";
import { connectSocket } from "../support/socketClient";

const CRASH_REPORT = {
  errorName: "TypeError",
  frames: ["index.js:12:345"],
  platform: "ios",
  appVersion: "1.0.0",
};

const log = createLogRecorder();
const server = useSharedServer({ services: { logger: log.logger } });

test("a session's log holds no address, token, code, password or text", async () => {
  const email = createEmailAddress();
  const password = "granite marmot ridge";
  const text = "The key is under the mat";
  const user = await signInByCode(server, email);
  await user.patch("/me", { displayName: "Maya" });
  await user.put("/me/password", { password });
  await server.signedOut.post("/auth/verify", `{"password": "${password}"`);
  const trip = await createTrip(user);
  const invite = await createInvite(user, trip.id);
  await user.get(`/invites/${invite.code}`);
  await user.get(`/invites/${invite.code}/unknown`);
  await user.get(`/invites/${invite.code}%zz`);
  await user.get(`/join/${invite.code}`);
  await user.post(`/trips/${trip.id}/messages`, { text });
  await (await connectSocket(server.url, user.token, trip.id)).sendMessage(text);

  expect(log.getText()).toContain('"route":"/invites/:code"');
  expect(log.getText()).not.toMatch(new RegExp(`\\b${getLatestCode(server, email)}\\b`));
  const secrets = [email, user.token, password, invite.code, text];
  expect(secrets.filter(secret => log.getText().includes(secret))).toEqual([]);
});

test("a failed query is logged without its parameters or its row", async () => {
  await server.context.db.execute(
    sql`alter table messages add constraint rejects_gate_codes check (text not like 'Gate%')`,
  );
  const user = await server.createUser();
  const trip = await createTrip(user);
  const text = "Gate combination\n    at north lot is ZQX";
  expect((await user.post(`/trips/${trip.id}/messages`, { text })).status).toBe(500);

  const [{ err }] = log.getEntries("request failed");
  expect(err.cause.message).toContain("rejects_gate_codes");
  expect(err.stack).toContain("insertMessage");
  expect(log.getText()).not.toMatch(/Gate combination|north lot/);
});

test("a value that PostgreSQL quotes in its message is not logged", async () => {
  const error = await server.context.db
    .execute(sql`select ${"private words"}::uuid`)
    .catch(rejection => rejection);
  log.logger.error(error);
  expect(log.getText()).toContain('"code":"22P02"');
  expect(log.getText()).not.toContain("private words");
});

test.each([
  ["550 <maya@example.com> unknown", "550 <[redacted]> unknown"],
  ["POST /unsubscribe/trips/3f2a failed", "POST /unsubscribe/trips/[redacted] failed"],
  [
    'Reply was already sent in "/invites/ABCD2345/accept"',
    'Reply was already sent in "/invites/[redacted]/accept"',
  ],
])("the error message %j is redacted", (message, expectedMessage) => {
  log.logger.error({ err: new Error(message) }, "library error");
  expect(log.getEntries("library error").at(-1).err.message).toBe(expectedMessage);
});

test("a crash report is logged with only its declared fields", async () => {
  const user = await server.createUser();
  await user.post("/crash-reports", { ...CRASH_REPORT, userId: user.id, message: "My text" });
  const [entry] = log.getEntries("app crashed");
  expect(entry.crash).toEqual(CRASH_REPORT);
  expect(Object.keys(entry)).toEqual(["level", "time", "pid", "hostname", "crash", "msg"]);
});

test("a crash report with free text in a frame gets 400", async () => {
  const report = { ...CRASH_REPORT, frames: ["Meet at the trailhead"] };
  expect((await server.signedOut.post("/crash-reports", report)).status).toBe(400);
});
