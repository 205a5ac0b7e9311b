import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { runAlertJob } from "../../src/alerts/job";
import { hashText } from "../../src/core/hash";
import { deleteProfile } from "../../src/profiles/repository";
import { WHITNEY_ID } from "../support/alerts";
import { createInvite, createTrip, joinTrip, postOrFail, TRIP_FIELDS } from "../support/crew";
import { sendDuringWrite } from "../support/lockContention";
import { createPhoto, uploadAvatar } from "../support/photos";
import { useSharedServer } from "../support/serverFixture";
import { requestCode, signInByCode } from "../support/signIn";
import { connectSocket } from "../support/socketClient";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer();

/** Returns the text of every row, in every table of every schema. */
async function readWholeDatabase(): Promise<string> {
  const { db } = server.context;
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const results = await Promise.all(
    tables.map(({ name }) => db.execute(sql`select record::text from ${sql.raw(name)} record`)),
  );
  return JSON.stringify(results.map(({ rows }) => rows));
}

/** Creates a user with data in every domain, and returns the values that identify them. */
async function createActiveUser() {
  const { organizer, trip, tripPath } = await createCrew(server);
  const user = await server.createUser("Zephyrine Quill");
  const permitId = "FAC-233273-233273";
  const invite = await createInvite(organizer, trip.id, "Zeph from work");
  await postOrFail(user, `/invites/${invite.code}/accept`);
  const message = await postOrFail(user, `${tripPath}/messages`, { text: "Key is under the mat" });
  await postOrFail(organizer, `${tripPath}/messages/${message.id}/report`, {
    reason: message.text,
  });
  await organizer.put(`/me/blocks/${user.id}`);
  await user.put(`${tripPath}/permits/${permitId}`, undefined, { "idempotency-key": "zq-link" });
  await user.put(`${tripPath}/permits/${permitId}/entry`, { status: "won", note: "Booking ZQ-71" });
  await postOrFail(user, "/watch", { permitId });
  await runAlertJob(server.context);

  const formerTrip = await createTrip(organizer);
  await joinTrip(organizer, formerTrip.id, user);
  await postOrFail(user, `/trips/${formerTrip.id}/messages`, { text: "I have to drop out" });
  await user.delete(`/trips/${formerTrip.id}/members/${user.id}`);
  await createTrip(user, { name: "Solo birthday hike" });

  await server.signedOut.post("/auth/verify", { email: user.email, password: "a wrong guess" });
  await requestCode(server, user.email);
  const { body: profile } = await uploadAvatar(user, await createPhoto().jpeg().toBuffer());
  const avatarResponse = await fetch(`${server.url}${profile.avatarUrl}`);

  const personalValues = [
    user.email,
    hashText(user.email),
    hashText(user.id),
    hashText(user.token),
    user.displayName,
    invite.label,
    Buffer.from(await avatarResponse.arrayBuffer()).toString("hex"),
    profile.avatarUrl,
    message.text,
    "I have to drop out",
    "Booking ZQ-71",
    "Solo birthday hike",
    "zq-link",
  ];
  return { user, personalValues };
}

test("no table holds a deleted account's address, name, avatar or text", async () => {
  const { user, personalValues } = await createActiveUser();
  const textBefore = await readWholeDatabase();
  expect(personalValues.filter(value => !textBefore.includes(value))).toEqual([]);

  expect((await user.delete("/me")).status).toBe(204);

  const textAfter = await readWholeDatabase();
  expect(personalValues.filter(value => textAfter.includes(value))).toEqual([]);
});

test("deletion ends every session and closes its sockets", async () => {
  const { member, trip } = await createCrew(server);
  const otherDevice = await signInByCode(server, member.email);
  const socket = await connectSocket(server.url, otherDevice.token, trip.id);
  await member.delete("/me");
  await socket.closed;
  expect((await otherDevice.get("/me")).status).toBe(401);
});

test("the crew sees a deleted account's messages as deleted", async () => {
  const { organizer, member, tripPath } = await createCrew(server);
  await postOrFail(member, `${tripPath}/messages`, { text: "See you there" });
  await member.delete("/me");
  const { body } = await organizer.get(`${tripPath}/messages`);
  expect(body.items).toMatchObject([{ state: "deleted", text: "" }]);
});

test("a deleted account's gear becomes unclaimed", async () => {
  const { organizer, member, tripPath } = await createCrew(server);
  const item = await postOrFail(member, `${tripPath}/gear`, { name: "Stove" });
  await postOrFail(member, `${tripPath}/gear/${item.id}/claim`, { claimedAt: new Date() });
  await member.delete("/me");
  const { body } = await organizer.get(`${tripPath}/gear`);
  expect(body.items).toMatchObject([{ name: "Stove", assigneeId: null }]);
});

test("two members can delete their accounts concurrently", async () => {
  const { organizer, member } = await createCrew(server);
  await organizer.put(`/me/blocks/${member.id}`);
  await member.put(`/me/blocks/${organizer.id}`);
  const responses = await Promise.all([organizer.delete("/me"), member.delete("/me")]);
  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});

test.each([
  ["POST", "/trips", TRIP_FIELDS],
  ["POST", "/watch", { permitId: WHITNEY_ID }],
  ["PUT", "/me/push", { token: "installation-1" }],
])("%s %s gets 401 during the account's deletion", async (method, path, body) => {
  const user = await server.createUser();
  const response = await sendDuringWrite(
    server,
    tx => deleteProfile(tx, user.id),
    () => user.sendRequest(method, path, body),
  );
  expect(response.status).toBe(401);
});

test("the address of a deleted account signs in to a new, empty one", async () => {
  const { member } = await createCrew(server);
  await member.delete("/me");
  const newAccount = await signInByCode(server, member.email);
  expect(newAccount.profile.id).not.toBe(member.id);
  expect((await newAccount.get("/trips")).body.items).toEqual([]);
});
