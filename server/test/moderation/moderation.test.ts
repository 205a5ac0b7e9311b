import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTrip, joinTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import type { TestUser } from "../support/testServer";

const server = useSharedServer();
let user: TestUser;
let sender: TestUser;
let tripId: string;
let reportPath: string;

beforeEach(async () => {
  user = await server.createUser("Maya");
  sender = await server.createUser("Jonas");
  tripId = (await createTrip(user)).id;
  await joinTrip(user, tripId, sender);
  const message = await postOrFail(sender, `/trips/${tripId}/messages`, { text: "<b>Rude</b>" });
  reportPath = `/trips/${tripId}/messages/${message.id}/report`;
  server.mailbox.mails.length = 0;
});
afterEach(() => vi.restoreAllMocks());

test("a report mails the message and the reason to support", async () => {
  expect((await user.post(reportPath, { reason: "Harassment" })).status).toBe(204);
  expect(server.mailbox.mails).toMatchObject([
    { to: "support@trailmuster.example", text: expect.stringMatching(/Rude.*Jonas.*Harassment/s) },
  ]);
});

test("markup in a reported message stays text in the mail", async () => {
  await user.post(reportPath);
  expect(server.mailbox.mails[0]?.html).toContain("&lt;b&gt;Rude&lt;/b&gt;");
});

test("a repeated report mails nothing", async () => {
  await user.post(reportPath);
  expect((await user.post(reportPath)).status).toBe(204);
  expect(server.mailbox.mails).toHaveLength(1);
});

test.each([
  { reason: "", headers: { "idempotency-key": "second" } },
  { reason: "Now a threat", headers: {} },
])("a second report with $reason and $headers is mailed", async ({ reason, headers }) => {
  await user.post(reportPath);
  await user.post(reportPath, { reason }, headers);
  expect(server.mailbox.mails).toHaveLength(2);
});

test("a report of a deleted message mails the text that the reporter saw", async () => {
  await sender.delete(reportPath.replace("/report", ""));
  await user.post(reportPath, { seenText: "Rude" });
  expect(server.mailbox.mails[0]?.text).toContain("as the reporter's device quotes it: Rude");
});

test("a report of a deleted message with no text gets 410", async () => {
  await sender.delete(reportPath.replace("/report", ""));
  expect((await user.post(reportPath)).status).toBe(410);
  expect(server.mailbox.mails).toEqual([]);
});

test("a report whose mail failed is sent by the retry", async () => {
  const headers = { "idempotency-key": "report" };
  vi.spyOn(server.context.logger, "error").mockReturnValue();
  vi.spyOn(server.mailbox, "send").mockRejectedValueOnce(new Error("connection refused"));
  expect((await user.post(reportPath, {}, headers)).status).toBe(503);
  await user.post(reportPath, {}, headers);
  expect(server.mailbox.mails).toHaveLength(1);
});

test("a stranger cannot report a message", async () => {
  const stranger = await server.createUser();
  expect((await stranger.post(reportPath)).status).toBe(404);
});

test("a message cannot be reported through another trip", async () => {
  const stranger = await server.createUser();
  const otherTrip = await createTrip(stranger);
  expect((await stranger.post(reportPath.replace(tripId, otherTrip.id))).status).toBe(404);
});

test("a user who is blocked twice is listed once", async () => {
  await user.put(`/me/blocks/${sender.id}`);
  const { body } = await user.put(`/me/blocks/${sender.id}`);
  expect(body.blockedUsers).toEqual([{ id: sender.id, displayName: "Jonas" }]);
});

test("a member who has left can be blocked", async () => {
  await sender.delete(`/trips/${tripId}/members/${sender.id}`);
  expect((await user.put(`/me/blocks/${sender.id}`)).status).toBe(200);
});

test("a repeated idempotency key does not undo an unblock", async () => {
  const headers = { "idempotency-key": "block" };
  await user.put(`/me/blocks/${sender.id}`, undefined, headers);
  await user.delete(`/me/blocks/${sender.id}`);
  const { body } = await user.put(`/me/blocks/${sender.id}`, undefined, headers);
  expect(body.blockedUsers).toEqual([]);
});

test("blocking a stranger gets 404", async () => {
  const stranger = await server.createUser();
  expect((await user.put(`/me/blocks/${stranger.id}`)).status).toBe(404);
});

test("blocking yourself gets 400", async () => {
  expect((await user.put(`/me/blocks/${user.id}`)).status).toBe(400);
});
