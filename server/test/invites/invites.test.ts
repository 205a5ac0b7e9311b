import { DAY_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { inviteSchema } from "@trailmuster/contract/invites";
import { describe, expect, test } from "vitest";
import { createInvite, joinTrip } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchMemberStatuses, fetchSnapshot } from "../support/tripScenario";

const CREW_STATUSES = { Maya: "joined", Sam: "joined" };

const server = useSharedServer();

async function createInvitedCrew() {
  const crew = await createCrew(server);
  const invite = await createInvite(crew.organizer, crew.trip.id, "Jonas");
  const guest = await server.createUser("Jonas");
  return { ...crew, invite, guest, invitePath: `/invites/${invite.code}` };
}

describe("creating invites", () => {
  test("gives an unambiguous 8-character code that lasts 7 days", async () => {
    const { member, tripPath } = await createCrew(server);

    const invite = inviteSchema.parse((await member.post(`${tripPath}/invites`)).body);

    expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect((Date.parse(invite.expiresAt) - server.clock.now()) / DAY_MS).toBeCloseTo(7);
  });

  test("gives each name in a batch its own code", async () => {
    const { organizer, tripPath } = await createCrew(server);
    const labels = ["Ana", "Leo", "Ana"];

    const { items } = (await organizer.post(`${tripPath}/invites/batch`, { labels })).body;

    expect(items.map(invite => invite.label)).toEqual(labels);
    expect(new Set(items.map(invite => invite.code)).size).toBe(3);
  });

  test("keeps the code out of events", async () => {
    const { member, trip, invite } = await createInvitedCrew();

    const { events } = await fetchSnapshot(member, trip.id);

    const { code: _code, ...summary } = invite;
    expect(events.at(-1).invite).toEqual(summary);
  });
});

describe("opening a code", () => {
  test("shows only the trip's name and its organizer", async () => {
    const { guest, invitePath } = await createInvitedCrew();

    const { body } = await guest.get(invitePath);

    expect(body).toEqual({ tripName: "Granite Basin", organizerName: "Maya" });
  });

  test("ignores case, spaces and dashes", async () => {
    const { guest, invite } = await createInvitedCrew();
    const typedCode = ` ${invite.code.slice(0, 4)}-${invite.code.slice(4)} `.toLowerCase();

    expect((await guest.get(`/invites/${encodeURIComponent(typedCode)}`)).status).toBe(200);
  });

  test("lists the user once as invited, however many codes they open", async () => {
    const { organizer, guest, trip, tripPath, invitePath } = await createInvitedCrew();

    await guest.get(invitePath);
    await guest.get(`/invites/${(await createInvite(organizer, trip.id)).code}`);

    const { members } = (await organizer.get(tripPath)).body;
    expect(members.filter(({ userId }) => userId === guest.id)).toMatchObject([
      { status: "invited" },
    ]);
  });

  test("does not spend it", async () => {
    const { guest, invitePath } = await createInvitedCrew();
    await guest.get(invitePath);
    const otherUser = await server.createUser();

    expect((await otherUser.post(`${invitePath}/accept`)).status).toBe(200);
  });
});

describe("answering a code", () => {
  test("accepting shows the user as joined to everyone", async () => {
    const { organizer, guest, trip, invitePath } = await createInvitedCrew();

    const { body } = await guest.post(`${invitePath}/accept`);

    expect(body).toEqual({ tripId: trip.id });
    for (const user of [organizer, guest]) {
      expect(await fetchMemberStatuses(user, trip.id)).toEqual({
        ...CREW_STATUSES,
        Jonas: "joined",
      });
    }
  });

  test("20 simultaneous accepts have one winner", async () => {
    const { organizer, tripPath, invitePath } = await createInvitedCrew();
    const users = await Promise.all(Array.from({ length: 20 }, () => server.createUser()));

    const responses = await Promise.all(users.map(user => user.post(`${invitePath}/accept`)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(410)]);
    expect((await organizer.get(tripPath)).body.memberCount).toBe(3);
  });

  test("declining spends it and shows the user as declined", async () => {
    const { organizer, guest, trip, invitePath } = await createInvitedCrew();

    await guest.post(`${invitePath}/decline`);

    expect((await guest.post(`${invitePath}/accept`)).body.code).toBe("invite_used");
    expect((await fetchMemberStatuses(organizer, trip.id)).Jonas).toBe("declined");
  });

  test("a new code admits a user who declined", async () => {
    const { organizer, guest, trip, invitePath } = await createInvitedCrew();
    await guest.post(`${invitePath}/decline`);

    await joinTrip(organizer, trip.id, guest);

    expect((await fetchMemberStatuses(organizer, trip.id)).Jonas).toBe("joined");
  });

  test("a member's answer opens the trip and changes nothing", async () => {
    const { member, trip, invitePath } = await createInvitedCrew();
    const snapshot = await fetchSnapshot(member, trip.id);

    const responses = [
      await member.get(invitePath),
      await member.post(`${invitePath}/accept`),
      await member.post(`${invitePath}/decline`),
    ];

    expect(responses.map(({ body }) => body.tripId)).toEqual([trip.id, trip.id, trip.id]);
    expect(await fetchSnapshot(member, trip.id)).toEqual(snapshot);
  });

  test("the user who spent a code can still open the trip with it", async () => {
    const { guest, trip, invitePath } = await createInvitedCrew();
    await guest.post(`${invitePath}/accept`);

    expect((await guest.post(`${invitePath}/accept`)).body).toEqual({ tripId: trip.id });
  });
});

describe.each([
  {
    code: "invite_used",
    message: "This invite has already been used",
    endInvite: async ({ invitePath }) =>
      (await server.createUser("Leo")).post(`${invitePath}/accept`),
  },
  {
    code: "invite_revoked",
    message: "This invite has been revoked",
    endInvite: ({ organizer, tripPath, invite }) =>
      organizer.delete(`${tripPath}/invites/${invite.id}`),
  },
  {
    code: "invite_expired",
    message: "This invite has expired",
    endInvite: () => server.clock.advance(7 * DAY_MS),
  },
])("$code", ({ code, message, endInvite }) => {
  test("is the answer to opening, accepting and declining", async () => {
    const crew = await createInvitedCrew();
    const { guest, invitePath } = crew;

    await endInvite(crew);

    const expected = { status: 410, body: { code, message } };
    expect(await guest.get(invitePath)).toMatchObject(expected);
    expect(await guest.post(`${invitePath}/accept`)).toMatchObject(expected);
    expect(await guest.post(`${invitePath}/decline`)).toMatchObject(expected);
  });

  test("is told before sign-in", async () => {
    const crew = await createInvitedCrew();

    await endInvite(crew);

    const response = await server.signedOut.get(`${crew.invitePath}/status`);
    expect(response).toMatchObject({ status: 410, body: { code, message } });
  });

  test("stops listing a user who only opened the code", async () => {
    const crew = await createInvitedCrew();
    await crew.guest.get(crew.invitePath);

    await endInvite(crew);

    expect(await fetchMemberStatuses(crew.organizer, crew.trip.id)).not.toHaveProperty("Jonas");
  });

  test("shows in the list of invites", async () => {
    const crew = await createInvitedCrew();

    await endInvite(crew);

    const { items } = (await crew.organizer.get(`${crew.tripPath}/invites`)).body;
    expect(`invite_${items.at(-1).status}`).toBe(code);
  });
});

test("a code works until its last minute", async () => {
  const { guest, invitePath } = await createInvitedCrew();

  server.clock.advance(7 * DAY_MS - MINUTE_MS);

  expect((await guest.post(`${invitePath}/accept`)).status).toBe(200);
});

test("a member can revoke their own invite", async () => {
  const { member, trip, tripPath } = await createCrew(server);
  const invite = await createInvite(member, trip.id);

  expect((await member.delete(`${tripPath}/invites/${invite.id}`)).status).toBe(204);
});

test("revoking a used invite says that it was used", async () => {
  const { organizer, guest, invite, tripPath, invitePath } = await createInvitedCrew();
  await guest.post(`${invitePath}/accept`);

  const response = await organizer.delete(`${tripPath}/invites/${invite.id}`);

  expect(response).toMatchObject({ status: 410, body: { code: "invite_used" } });
});

test("a deleted trip's code says that the trip was deleted", async () => {
  const { organizer, guest, tripPath, invitePath } = await createInvitedCrew();
  await organizer.delete(tripPath);

  const expected = {
    status: 404,
    body: { code: "trip_deleted", message: "This trip was deleted." },
  };
  expect(await guest.post(`${invitePath}/accept`)).toMatchObject(expected);
  expect(await server.signedOut.get(`${invitePath}/status`)).toMatchObject(expected);
});

test("twenty unknown codes bring 429, also for a valid code", async () => {
  const { guest, invitePath } = await createInvitedCrew();
  for (let index = 0; index < 10; index++) {
    expect((await guest.get("/invites/ABCD2345")).status).toBe(404);
    expect((await guest.post("/invites/ABCD2345/accept")).status).toBe(404);
  }

  const response = await guest.post(`${invitePath}/accept`);

  expect(response.status).toBe(429);
  expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(0);
});
