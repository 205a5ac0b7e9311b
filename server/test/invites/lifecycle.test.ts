import { DAY_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { createInvite, joinTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchMemberStatuses } from "../support/tripScenario";

const server = useSharedServer();

/** Sam, a member, has invited Jonas. */
async function createInvitingCrew() {
  const crew = await createCrew(server);
  const invite = await createInvite(crew.member, crew.trip.id, "Jonas");
  const fetchOpenInvites = async () => {
    const { items } = (await crew.organizer.get(`${crew.tripPath}/invites`)).body;
    return items.filter(({ status }) => status === "active");
  };
  return {
    ...crew,
    invite,
    invitee: await server.createUser("Jonas"),
    memberPath: `${crew.tripPath}/members/${crew.member.id}`,
    resendPath: `${crew.tripPath}/invites/${invite.id}/resend`,
    fetchOpenInvites,
  };
}

describe("when its sender goes, an invite", () => {
  test.each([
    { cause: "leaving", depart: ({ member, memberPath }) => member.delete(memberPath) },
    { cause: "deleting their account", depart: ({ member }) => member.delete("/me") },
  ])("passes to the organizer on $cause", async ({ depart }) => {
    const crew = await createInvitingCrew();

    await depart(crew);

    expect(await crew.fetchOpenInvites()).toEqual([
      { ...crew.invite, createdBy: crew.organizer.id },
    ]);
  });

  test("passes to the successor of an organizer who deletes their account", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    const invite = await createInvite(organizer, trip.id, "Jonas");

    await organizer.delete("/me");

    const { items } = (await member.get(`${tripPath}/invites`)).body;
    expect(items.at(-1)).toEqual({ ...invite, createdBy: member.id });
  });

  test("is revoked on removal", async () => {
    const { organizer, invitee, invite, memberPath } = await createInvitingCrew();

    await organizer.delete(memberPath);

    expect((await invitee.get(`/invites/${invite.code}`)).body.code).toBe("invite_revoked");
  });

  test("is revoked on removal after leaving, and the organizer's own stay", async () => {
    const { organizer, member, trip, memberPath, fetchOpenInvites } = await createInvitingCrew();
    const ownInvite = await createInvite(organizer, trip.id, "Leo");
    await member.delete(memberPath);

    await organizer.delete(memberPath);

    expect(await fetchOpenInvites()).toEqual([ownInvite]);
  });
});

describe("sending again", () => {
  test("replaces the code and keeps the label", async () => {
    const { member, invitee, invite, resendPath, fetchOpenInvites } = await createInvitingCrew();

    const replacement = await postOrFail(member, resendPath);

    expect(await fetchOpenInvites()).toEqual([{ ...replacement, label: "Jonas" }]);
    expect((await invitee.get(`/invites/${invite.code}`)).body.code).toBe("invite_revoked");
  });

  test("lists someone whose opened code expired as invited again", async () => {
    const { member, trip, invitee, invite, resendPath } = await createInvitingCrew();
    await invitee.get(`/invites/${invite.code}`);
    server.clock.advance(7 * DAY_MS);

    await postOrFail(member, resendPath);

    expect((await fetchMemberStatuses(member, trip.id)).Jonas).toBe("invited");
  });

  test("lists someone who declined as invited again", async () => {
    const { member, trip, invitee, invite, resendPath } = await createInvitingCrew();
    await postOrFail(invitee, `/invites/${invite.code}/decline`);

    await postOrFail(member, resendPath);

    expect((await fetchMemberStatuses(member, trip.id)).Jonas).toBe("invited");
  });

  test("is refused once the invite was accepted", async () => {
    const { member, invitee, invite, resendPath } = await createInvitingCrew();
    await postOrFail(invitee, `/invites/${invite.code}/accept`);

    expect((await member.post(resendPath)).body.code).toBe("invite_used");
  });

  test("from two devices at once makes one new code", async () => {
    const { organizer, member, resendPath, fetchOpenInvites } = await createInvitingCrew();

    await Promise.all([member.post(resendPath), organizer.post(resendPath)]);

    expect(await fetchOpenInvites()).toHaveLength(1);
  });
});

test("a code that someone opened stops naming them once they answer a second one", async () => {
  const { member, trip, invitee, invite, fetchOpenInvites } = await createInvitingCrew();
  await invitee.get(`/invites/${invite.code}`);

  await postOrFail(
    invitee,
    `/invites/${(await createInvite(member, trip.id, "Jonas")).code}/decline`,
  );

  expect(await fetchOpenInvites()).toEqual([{ ...invite, label: "" }]);
});

test("clearing a declined row does not remove someone who has since joined", async () => {
  const { organizer, trip, tripPath, invitee, invite } = await createInvitingCrew();
  await postOrFail(invitee, `/invites/${invite.code}/decline`);
  await joinTrip(organizer, trip.id, invitee);

  const response = await organizer.delete(
    `${tripPath}/members/${invitee.id}?expectedStatus=declined`,
  );

  expect(response.body.code).toBe("status_changed");
  expect((await invitee.get(tripPath)).status).toBe(200);
});

test("a code for another person of the same name keeps its label", async () => {
  const { member, trip, invitee, invite, fetchOpenInvites } = await createInvitingCrew();

  await postOrFail(
    invitee,
    `/invites/${(await createInvite(member, trip.id, "Jonas")).code}/accept`,
  );

  expect(await fetchOpenInvites()).toEqual([invite]);
});
