import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { createTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import { createCrew, fetchMemberStatuses } from "../support/tripScenario";

const server = useSharedServer();

/** Maya and Sam share an earlier trip, and Maya has started another. */
async function createNextTrip() {
  const { organizer, member, trip: earlierTrip } = await createCrew(server);
  const trip = await createTrip(organizer, { name: "Selway" });
  const tripPath = `/trips/${trip.id}`;
  const inviteUsers = (userIds = [member.id]) =>
    organizer.post(`${tripPath}/invitations`, { userIds });
  const fetchInvitations = async () => (await member.get("/invitations")).body.items;
  return { organizer, member, earlierTrip, trip, tripPath, inviteUsers, fetchInvitations };
}

test("earlier crews hold the other joined accounts, and no guests", async () => {
  const { organizer, member, earlierTrip, tripPath } = await createNextTrip();
  await addGuest(member, earlierTrip.id);

  expect((await organizer.get(`${tripPath}/earlier-crews`)).body.items).toEqual([
    {
      tripId: earlierTrip.id,
      tripName: earlierTrip.name,
      people: [{ userId: member.id, displayName: "Sam", avatarUrl: null }],
    },
  ]);
});

test("an invited account has no access until it accepts", async () => {
  const { organizer, member, trip, tripPath, inviteUsers, fetchInvitations } =
    await createNextTrip();

  await inviteUsers();

  expect(await fetchMemberStatuses(organizer, trip.id)).toEqual({ Maya: "joined", Sam: "invited" });
  expect((await member.get(tripPath)).status).toBe(404);
  const [invitation] = await fetchInvitations();
  expect(invitation).toMatchObject({ tripName: "Selway", senderName: "Maya" });
  await postOrFail(member, `/invites/${invitation.code}/accept`);
  expect((await member.get(tripPath)).status).toBe(200);
  expect(await fetchInvitations()).toEqual([]);
});

test("an open device of the invited account hears of it", async () => {
  const { member, inviteUsers } = await createNextTrip();
  const client = await connectSocket(server.url, member.token, null);

  await inviteUsers();

  expect(await client.waitForFrame("account.changed")).toBeDefined();
});

test("inviting twice makes one invitation", async () => {
  const { inviteUsers, fetchInvitations } = await createNextTrip();

  await Promise.all([inviteUsers(), inviteUsers()]);

  expect(await fetchInvitations()).toHaveLength(1);
});

test("someone who declined is not invited again", async () => {
  const { member, inviteUsers, fetchInvitations } = await createNextTrip();
  await inviteUsers();
  await postOrFail(member, `/invites/${(await fetchInvitations())[0].code}/decline`);

  await inviteUsers();

  expect(await fetchInvitations()).toEqual([]);
});

test("joining by the group link ends the invitation", async () => {
  const { organizer, member, tripPath, inviteUsers, fetchInvitations } = await createNextTrip();
  await inviteUsers();
  const { token } = (await organizer.put(`${tripPath}/link`)).body;

  await postOrFail(member, `/links/${token}/join`, { rsvp: "going" });

  expect(await fetchInvitations()).toEqual([]);
});

test("no other account can answer it", async () => {
  const { inviteUsers, fetchInvitations } = await createNextTrip();
  await inviteUsers();
  const [{ code }] = await fetchInvitations();

  expect((await (await server.createUser()).post(`/invites/${code}/accept`)).status).toBe(403);
});

test("someone who blocks the sender is skipped without an error", async () => {
  const { organizer, member, trip, inviteUsers, fetchInvitations } = await createNextTrip();
  await member.put(`/me/blocks/${organizer.id}`);

  expect((await inviteUsers()).status).toBe(204);

  expect(await fetchInvitations()).toEqual([]);
  expect(await fetchMemberStatuses(organizer, trip.id)).toEqual({ Maya: "joined" });
});

test("someone who left the earlier trip cannot be invited", async () => {
  const { member, earlierTrip, inviteUsers } = await createNextTrip();
  await member.delete(`/trips/${earlierTrip.id}/members/${member.id}`);

  expect((await inviteUsers()).status).toBe(403);
});

test("a stranger in the list refuses the whole request", async () => {
  const { member, inviteUsers, fetchInvitations } = await createNextTrip();

  expect((await inviteUsers([member.id, (await server.createUser()).id])).status).toBe(403);
  expect(await fetchInvitations()).toEqual([]);
});

test("the daily limit counts each person that the sender names", async () => {
  const { inviteUsers } = await createNextTrip();
  await inviteUsers(Array.from({ length: COUNT_LIMITS.crewInvitationsPerDay }, () => randomUUID()));

  expect((await inviteUsers()).status).toBe(429);
});

test("an invitation expires like any invite", async () => {
  const { inviteUsers, fetchInvitations } = await createNextTrip();
  await inviteUsers();

  server.clock.advance(7 * DAY_MS);

  expect(await fetchInvitations()).toEqual([]);
});
