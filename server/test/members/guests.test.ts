import { randomUUID } from "node:crypto";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { DELETED_ACCOUNT_NAME, EMPTY_MEMBER_DETAILS } from "@trailmuster/contract/members";
import { beforeAll, describe, expect, test } from "vitest";
import { createInvite, createTrip, joinTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchMemberStatuses, fetchSnapshot } from "../support/tripScenario";
import { addGuest } from "./guests";

const DETAILS = {
  phone: "555-0142",
  foodNeeds: "No peanuts",
  emergencyContact: "Rosa",
  payTo: "Cash",
};

const server = useSharedServer();

/** Sam, a member, brings Ollie. */
async function createCrewWithGuest(guestFields?: object) {
  const crew = await createCrew(server);
  const { organizer, member: host, trip, tripPath } = crew;
  const guestId = await addGuest(host, trip.id, guestFields);
  async function fetchMember(memberId = guestId) {
    const { events } = await fetchSnapshot(organizer, trip.id);
    return events.find(event => event.member?.id === memberId).member;
  }
  async function claimForGuest(user = host) {
    const item = await postOrFail(user, `${tripPath}/gear`, { name: "Stove" });
    return user.post(`${tripPath}/gear/${item.id}/claim`, {
      claimedAt: new Date(),
      assigneeId: guestId,
    });
  }
  const inviteGuest = () => postOrFail(host, `${tripPath}/invites`, { guestId });
  const paths = {
    guestPath: `${tripPath}/members/${guestId}`,
    hostPath: `${tripPath}/members/${host.id}`,
  };
  return { ...crew, ...paths, host, guestId, fetchMember, claimForGuest, inviteGuest };
}

describe("adding a guest", () => {
  test("makes a joined member who is counted", async () => {
    const { organizer, host, fetchMember } = await createCrewWithGuest();

    expect(await fetchMember()).toMatchObject({
      status: "joined",
      userId: null,
      hostId: host.id,
      displayName: "Ollie",
    });
    expect((await organizer.get("/trips")).body.items[0].memberCount).toBe(3);
  });

  test("lets the host claim gear for them", async () => {
    const { guestId, claimForGuest } = await createCrewWithGuest();

    expect((await claimForGuest()).body.assigneeId).toBe(guestId);
  });

  test("refuses an id of any account, or of another trip's guest", async () => {
    const { member, tripPath } = await createCrew(server);
    const takenIds = [(await server.createUser()).id, (await createCrewWithGuest()).guestId];

    for (const id of takenIds) {
      const response = await member.post(`${tripPath}/guests`, { id, displayName: "Kit" });
      expect(response.body.code).toBe("id_conflict");
    }
  });

  test("again does not restore a removed guest", async () => {
    const { host, tripPath, guestId, fetchMember } = await createCrewWithGuest();
    await host.delete(`${tripPath}/guests/${guestId}`);

    await postOrFail(host, `${tripPath}/guests`, { id: guestId, displayName: "Ollie" });

    expect((await fetchMember()).status).toBe("left");
  });
});

describe.each([
  { cause: "leaves", depart: ({ host, hostPath }) => host.delete(hostPath) },
  { cause: "is removed", depart: ({ organizer, hostPath }) => organizer.delete(hostPath) },
  { cause: "deletes their account", depart: ({ host }) => host.delete("/me") },
])("when the host $cause", ({ depart }) => {
  test("a guest goes too, and still settles through them", async () => {
    const crew = await createCrewWithGuest();
    await crew.host.patch(crew.guestPath, DETAILS);
    await crew.claimForGuest();

    await depart(crew);

    expect(await crew.fetchMember()).toMatchObject({
      status: "left",
      hostId: crew.host.id,
      paysOwnWay: false,
      ...EMPTY_MEMBER_DETAILS,
    });
    const { items } = (await crew.organizer.get(`${crew.tripPath}/gear`)).body;
    expect(items).toMatchObject([{ assigneeId: null }]);
  });

  test("a guest who pays their own way passes to the organizer", async () => {
    const crew = await createCrewWithGuest({ paysOwnWay: true });

    await depart(crew);

    expect(await crew.fetchMember()).toMatchObject({
      status: "joined",
      displayName: "Ollie",
      hostId: crew.organizer.id,
      paysOwnWay: true,
    });
  });
});

test("a guest keeps their name until the host's account is deleted", async () => {
  const { host, hostPath, fetchMember } = await createCrewWithGuest();

  await host.delete(hostPath);
  expect((await fetchMember()).displayName).toBe("Ollie");

  await host.delete("/me");
  expect((await fetchMember()).displayName).toBe(DELETED_ACCOUNT_NAME);
});

test("a former organizer no longer acts for other people's guests", async () => {
  const { organizer, host, tripPath, claimForGuest } = await createCrewWithGuest();

  await organizer.put(`${tripPath}/organizer`, { userId: host.id });

  expect((await claimForGuest(organizer)).status).toBe(403);
});

describe("a takeover", () => {
  test("keeps the member id and its history", async () => {
    const { tripPath, guestId, fetchMember, claimForGuest, inviteGuest } =
      await createCrewWithGuest();
    await claimForGuest();
    const user = await server.createUser("Oliver");

    await postOrFail(user, `/invites/${(await inviteGuest()).code}/accept`);

    expect(await fetchMember()).toMatchObject({
      userId: user.id,
      hostId: null,
      displayName: "Oliver",
    });
    expect((await user.get(`${tripPath}/gear`)).body.items).toMatchObject([
      { assigneeId: guestId },
    ]);
    expect((await user.get(tripPath)).body.memberCount).toBe(3);
  });

  test("ends the host's rights", async () => {
    const { host, guestPath, claimForGuest, inviteGuest } = await createCrewWithGuest();

    await postOrFail(await server.createUser(), `/invites/${(await inviteGuest()).code}/accept`);

    const responses = [
      await claimForGuest(),
      await host.patch(guestPath, DETAILS),
      await host.delete(guestPath),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  test("makes a waiting removal of the guest fail, even the organizer's", async () => {
    const { organizer, tripPath, guestId, inviteGuest } = await createCrewWithGuest();

    await postOrFail(await server.createUser(), `/invites/${(await inviteGuest()).code}/accept`);

    expect((await organizer.delete(`${tripPath}/guests/${guestId}`)).status).toBe(403);
  });

  test("has one winner when two people race with two codes", async () => {
    const { organizer, trip, inviteGuest } = await createCrewWithGuest();
    const invites = [await inviteGuest(), await inviteGuest()];
    const users = [await server.createUser("Ana"), await server.createUser("Leo")];

    const responses = await Promise.all(
      users.map((user, index) => user.post(`/invites/${invites[index].code}/accept`)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
    expect(Object.keys(await fetchMemberStatuses(organizer, trip.id))).toHaveLength(3);
  });

  test("is refused to someone who has joined before", async () => {
    const { organizer, trip, tripPath, fetchMember, inviteGuest } = await createCrewWithGuest();
    const user = await server.createUser();
    await joinTrip(organizer, trip.id, user);
    await user.delete(`${tripPath}/members/${user.id}`);
    await postOrFail(user, `/invites/${(await createInvite(organizer, trip.id)).code}/decline`);

    expect((await user.post(`/invites/${(await inviteGuest()).code}/accept`)).status).toBe(403);
    expect((await fetchMember()).userId).toBeNull();
  });

  test("is not made by a current member, whose answer only opens the trip", async () => {
    const { organizer, fetchMember, inviteGuest } = await createCrewWithGuest();

    await postOrFail(organizer, `/invites/${(await inviteGuest()).code}/accept`);

    expect((await fetchMember()).userId).toBeNull();
  });

  test("leaves one row for someone who had opened another invite, also after rejoining", async () => {
    const { organizer, trip, tripPath, guestId, inviteGuest } = await createCrewWithGuest();
    const user = await server.createUser("Oliver");
    await user.get(`/invites/${(await createInvite(organizer, trip.id)).code}`);

    await postOrFail(user, `/invites/${(await inviteGuest()).code}/accept`);
    expect((await user.delete(`${tripPath}/members/${user.id}`)).status).toBe(204);
    await joinTrip(organizer, trip.id, user);

    const { members } = (await user.get(tripPath)).body;
    expect(members.slice(2)).toMatchObject([{ id: guestId, userId: user.id, status: "joined" }]);
  });

  test("cannot be offered, or its code read, by another member", async () => {
    const { organizer, trip, tripPath, guestId, inviteGuest } = await createCrewWithGuest();
    const { code } = await inviteGuest();
    const user = await server.createUser();
    await joinTrip(organizer, trip.id, user);

    expect((await user.post(`${tripPath}/invites`, { guestId })).status).toBe(403);
    expect(JSON.stringify((await user.get(`${tripPath}/invites`)).body)).not.toContain(code);
  });

  test("is revoked with the guest's removal", async () => {
    const { host, guestPath, inviteGuest } = await createCrewWithGuest();
    const { code } = await inviteGuest();

    await host.delete(guestPath);

    expect((await server.signedOut.get(`/invites/${code}/status`)).body.code).toBe(
      "invite_revoked",
    );
  });

  test("that is declined leaves the guest as the one row", async () => {
    const { organizer, trip, inviteGuest } = await createCrewWithGuest();

    await postOrFail(
      await server.createUser("Oliver"),
      `/invites/${(await inviteGuest()).code}/decline`,
    );

    expect(await fetchMemberStatuses(organizer, trip.id)).toEqual({
      Maya: "joined",
      Sam: "joined",
      Ollie: "joined",
    });
  });
});

describe("a trip with one place left", () => {
  let crew: Awaited<ReturnType<typeof createCrewWithGuest>>;
  let statuses: number[];
  beforeAll(async () => {
    crew = await createCrewWithGuest();
    const { organizer, trip, tripPath } = crew;
    for (let count = 3; count < COUNT_LIMITS.membersPerTrip - 1; count++)
      await addGuest(organizer, trip.id);
    const { token } = (await organizer.put(`${tripPath}/link`)).body;
    const users = [await server.createUser(), await server.createUser()];
    const responses = await Promise.all([
      ...users.map(user => user.post(`/links/${token}/join`, { rsvp: "maybe" })),
      ...users.map(() =>
        organizer.post(`${tripPath}/guests`, { id: randomUUID(), displayName: "Kit" }),
      ),
    ]);
    statuses = responses.map(({ status }) => status);
  });

  test("admits one of the guests and link holders who race for it", async () => {
    expect(statuses.filter(status => status === 413)).toHaveLength(3);
    expect((await crew.organizer.get(crew.tripPath)).body.members).toHaveLength(
      COUNT_LIMITS.membersPerTrip,
    );
  });

  test("still allows a takeover, which adds nobody", async () => {
    const { code } = await crew.inviteGuest();

    expect((await (await server.createUser()).post(`/invites/${code}/accept`)).status).toBe(200);
  });
});

describe("a member's details", () => {
  test("reach the crew, and are erased everywhere on leaving", async () => {
    const { organizer, host, trip, hostPath, fetchMember } = await createCrewWithGuest();
    await host.patch(hostPath, DETAILS);
    expect(await fetchMember(host.id)).toMatchObject(DETAILS);

    await host.delete(hostPath);

    expect(JSON.stringify(await fetchSnapshot(organizer, trip.id))).not.toMatch(
      /555-0142|peanuts|Rosa|Cash/,
    );
  });

  test("are offered for the next trip, but not shared with it", async () => {
    const { host, hostPath } = await createCrewWithGuest();
    await host.patch(hostPath, DETAILS);

    const nextTrip = await createTrip(host);

    expect((await host.get("/me/details")).body).toEqual(DETAILS);
    expect((await host.get(`/trips/${nextTrip.id}`)).body.members).toMatchObject([
      EMPTY_MEMBER_DETAILS,
    ]);
  });
});
