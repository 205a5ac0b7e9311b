import { REACTIONS } from "@trailmuster/contract/messages";
import { profileSchema } from "@trailmuster/contract/profiles";
import { beforeEach, expect, test } from "vitest";
import { createTrip, joinTrip } from "../support/crew";
import { createPhoto, uploadAvatar } from "../support/photos";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import type { TestUser } from "../support/testServer";

const server = useSharedServer();
let user: TestUser;
let crewMember: TestUser;
let tripId: string;

beforeEach(async () => {
  user = await server.createUser("Maya");
  crewMember = await server.createUser("Jonas");
  tripId = (await createTrip(crewMember)).id;
  await joinTrip(crewMember, tripId, user);
});

test("GET /me holds the contract's fields and no others", async () => {
  const profile = profileSchema.strict().parse((await user.get("/me")).body);
  expect(profile).toMatchObject({ id: user.id, email: user.email, displayName: "Maya" });
});

test.each([{}, { displayName: "🌲".repeat(40) }, { emailAlerts: false }, { unitSystem: "metric" }])(
  "the edit %j changes only its own fields",
  async patch => {
    const { body: previousProfile } = await user.get("/me");
    // Trip mail follows `emailAlerts` until the user sets it.
    const emailTripNews = patch.emailAlerts ?? true;
    expect((await user.patch("/me", patch)).body).toEqual({
      ...previousProfile,
      emailTripNews,
      ...patch,
    });
  },
);

test("an edit cannot set the address or the password", async () => {
  const { body } = await user.patch("/me", { email: "other@example.com", passwordHash: "x" });
  expect(body).toMatchObject({ email: user.email, hasPassword: false });
});

test.each(["", "   ", "x".repeat(41), "a\0b", null])("the name %j gets 400", async displayName => {
  expect((await user.patch("/me", { displayName })).status).toBe(400);
});

test("a repeated idempotency key does not undo a later edit", async () => {
  const headers = { "idempotency-key": "rename" };
  await user.patch("/me", { displayName: "First" }, headers);
  await user.patch("/me", { displayName: "Second" });
  const response = await user.patch("/me", { displayName: "First" }, headers);
  expect(response).toMatchObject({ status: 200, body: { displayName: "Second" } });
});

test("the crew receives a new name live", async () => {
  const socket = await connectSocket(server.url, crewMember.token, tripId);
  await user.patch("/me", { displayName: "Maya R." });
  const { member } = await socket.waitForFrame("member.changed");
  expect(member).toMatchObject({ userId: user.id, displayName: "Maya R." });
});

test("the crew receives a new avatar live", async () => {
  const socket = await connectSocket(server.url, crewMember.token, tripId);
  const { body } = await uploadAvatar(user, await createPhoto().jpeg().toBuffer());
  expect((await socket.waitForFrame("member.changed")).member.avatarUrl).toBe(body.avatarUrl);
});

test("the crew never receives a member's address", async () => {
  const paths = [`/trips/${tripId}`, `/trips/${tripId}/changes`, "/me/export"];
  const responses = await Promise.all(paths.map(crewMember.get));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(JSON.stringify(responses)).not.toContain(user.email);
});

test("the data export holds each kind of the user's records", async () => {
  const permitId = "FAC-233273-233273";
  await uploadAvatar(user, await createPhoto().jpeg().toBuffer());
  await user.post(`/trips/${tripId}/messages`, { text: "My message" });
  await user.post(`/trips/${tripId}/gear`, { name: "Stove" });
  await user.post(`/trips/${tripId}/invites`, { label: "Sam" });
  await user.put(`/trips/${tripId}/permits/${permitId}`);
  await user.put(`/trips/${tripId}/permits/${permitId}/entry`, { status: "applied" });
  await user.post("/watch", { permitId });

  expect((await user.get("/me/export")).body).toMatchObject({
    profile: { email: user.email },
    avatar: expect.stringMatching(/^data:image\/jpeg;base64,/),
    memberships: [{ tripId, role: "member" }],
    trips: [{ id: tripId }],
    messages: [{ text: "My message" }],
    gear: [{ name: "Stove" }],
    invites: [{ label: "Sam" }],
    linkedPermits: [{ permitId }],
    lotteryEntries: [{ status: "applied" }],
    watchlist: [{ permitId }],
  });
});

test("the data export of a former member holds only their own messages and gear", async () => {
  await user.post(`/trips/${tripId}/messages`, { text: "My message" });
  await user.post(`/trips/${tripId}/gear`, { name: "Stove" });
  await crewMember.post(`/trips/${tripId}/messages`, { text: "Their message" });
  await crewMember.post(`/trips/${tripId}/gear`, { name: "Mug", everyoneBrings: true });
  await user.delete(`/trips/${tripId}/members/${user.id}`);
  const { body } = await user.get("/me/export");
  expect(body).toMatchObject({
    trips: [],
    gear: [{ name: "Stove" }],
    messages: [{ text: "My message" }],
  });
});

test("the data export holds only the user's own reactions", async () => {
  const { body: message } = await crewMember.post(`/trips/${tripId}/messages`, { text: "Won!" });
  const [reaction] = REACTIONS;
  await user.put(`/trips/${tripId}/messages/${message.id}/reactions/${reaction}`);
  expect((await user.get("/me/export")).body.reactions).toEqual([
    { tripId, messageId: message.id, reaction },
  ]);
  expect((await crewMember.get("/me/export")).body.reactions).toEqual([]);
});
