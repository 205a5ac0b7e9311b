import { expect, test } from "vitest";
import { parseCommand } from "../../src/moderation/commands";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { getLatestLink, requestCode, signInByCode } from "../support/signIn";
import { connectSocket } from "../support/socketClient";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer();
const PASSWORD = "granite marmot ridge";

const runCommand = (...commandLine: string[]) => parseCommand(commandLine)(server.context);

test("reports prints the newest report first, with no raw control character", async () => {
  const { organizer, member, tripPath } = await createCrew(server);
  const text = "Rude\u001b[2J\u009b2J\nagain";
  const message = await postOrFail(member, `${tripPath}/messages`, { text });
  await postOrFail(organizer, `${tripPath}/messages/${message.id}/report`, { reason: "Spam" });

  const [firstLine] = (await runCommand("reports")).split("\n");

  expect(firstLine).not.toMatch(/\p{Cc}/u);
  expect(JSON.parse(firstLine)).toMatchObject({
    reporterEmail: organizer.email,
    reason: "Spam",
    messageId: message.id,
    text: message.text,
    senderId: member.id,
  });
});

test("remove-message deletes the message for the crew, live", async () => {
  const { organizer, member, trip, tripPath } = await createCrew(server);
  const message = await postOrFail(member, `${tripPath}/messages`, { text: "Rude" });
  const socket = await connectSocket(server.url, organizer.token, trip.id);

  await runCommand("remove-message", message.id);

  await socket.waitForFrame("message.deleted");
  const { body } = await organizer.get(`${tripPath}/messages`);
  expect(body.items).toMatchObject([{ state: "deleted", text: "" }]);
});

test("suspend ends the account's sessions and closes its sockets", async () => {
  const { member, trip } = await createCrew(server);
  const socket = await connectSocket(server.url, member.token, trip.id);

  await runCommand("suspend", member.id);

  expect((await socket.closed).code).toBe(4401);
  expect((await member.get("/me")).status).toBe(401);
  expect((await member.get("/auth/session")).body).toEqual({ status: "accountSuspended" });
});

test.each(["code", "linkToken", "password"])("a suspended account's %s gets 403", async field => {
  const { email, put } = await server.createUser();
  await put("/me/password", { password: PASSWORD });
  await runCommand("suspend", email.toUpperCase());
  const code = await requestCode(server, email);
  const values = { code, password: PASSWORD, ...getLatestLink(server, email) };

  const response = await server.signedOut.post("/auth/verify", { email, [field]: values[field] });

  expect(response).toMatchObject({ status: 403, body: { code: "account_suspended" } });
});

test("a restored account signs in to its trips", async () => {
  const { member } = await createCrew(server);
  await runCommand("suspend", member.id);

  await runCommand("restore", member.email);

  const session = await signInByCode(server, member.email);
  expect((await session.get("/trips")).body.items).toHaveLength(1);
});

test.each(["remove-message", "suspend", "restore"])("%s fails on an unknown id", async name => {
  await expect(runCommand(name, "unknown")).rejects.toThrow(/^No (message|account) has the id/);
});

test.each([[[]], [["ban"]], [["suspend"]], [["suspend", "a", "b"]]])(
  "the command line %j gets the usage",
  commandLine => {
    expect(() => parseCommand(commandLine)).toThrow(/^Usage/);
  },
);
