import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { createInvite, joinTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot } from "../support/tripScenario";

const server = useSharedServer();

async function createLinkedCrew(tripFields?: object) {
  const crew = await createCrew(server, tripFields);
  const { body: link } = await crew.organizer.put(`${crew.tripPath}/link`);
  const joinPath = `/links/${link.token}/join`;
  const joinByLink = (user, rsvp = "going") => user.post(joinPath, { rsvp });
  const fetchPage = (query = "") => fetch(`${server.url}/g/${link.token}${query}`);
  return { ...crew, link, linkPath: `/links/${link.token}`, joinPath, joinByLink, fetchPage };
}

test("a trip has no link until the organizer turns it on", async () => {
  const { organizer, tripPath } = await createCrew(server);

  expect((await organizer.get(`${tripPath}/link`)).status).toBe(404);
});

test("any member gets the link, which has 128 random bits", async () => {
  const { member, tripPath, link } = await createLinkedCrew();

  expect((await member.get(`${tripPath}/link`)).body).toEqual(link);
  expect(link.url).toMatch(/^https:\/\/trailmuster\.example\/g\/[0-9a-f]{32}$/);
});

describe("before sign-in", () => {
  const TRIP_FIELDS = {
    locationText: "Boundary Creek",
    notes: "Gate code 4471",
    lat: 44.53171,
    lon: -115.29417,
  };

  async function createPopulatedCrew() {
    const crew = await createLinkedCrew(TRIP_FIELDS);
    const { organizer, member, trip, tripPath } = crew;
    const guestId = await addGuest(member, trip.id, { displayName: "Wrenna" });
    await member.patch("/me", { displayName: "Samwise" });
    await member.patch(`${tripPath}/members/${member.id}`, { rsvp: "maybe" });
    await organizer.patch(`${tripPath}/members/${organizer.id}`, { phone: "555-0142" });
    const { code } = await createInvite(organizer, trip.id, "Jonas");
    const privateValues = [
      ...["Gate code", "44.53171", "115.29417", "Samwise", "Wrenna", "Jonas", "555-0142", code],
      ...[trip.id, organizer.id, organizer.email, member.id, guestId],
    ];
    return { ...crew, privateValues };
  }

  test("the preview holds exactly its listed fields", async () => {
    const { linkPath } = await createPopulatedCrew();

    expect((await server.signedOut.get(linkPath)).body).toEqual({
      tripName: "Granite Basin",
      type: "backpacking",
      startDate: "2099-08-01",
      endDate: "2099-08-04",
      datesTentative: false,
      locationText: "Boundary Creek",
      organizerName: "Maya",
      goingCount: 2,
      maybeCount: 1,
    });
  });

  test("the page's text is the preview and the three answers", async () => {
    const html = await (await (await createPopulatedCrew()).fetchPage()).text();

    const texts = html
      .slice(html.indexOf("<body>"))
      .split(/<[^>]+>/)
      .map(text => text.trim().replaceAll("&#39;", "'"))
      .filter(Boolean);

    expect(texts).toEqual([
      "Maya invites you to",
      "Granite Basin",
      "Backpacking · 4 days",
      "Sat, Aug 1, 2099 – Tue, Aug 4, 2099",
      "Boundary Creek",
      "2 going, 1 maybe",
      "I'm going",
      "Maybe",
      "I can't make it",
      "You'll confirm with a code sent by e-mail.",
      "Nothing to install.",
    ]);
  });

  test("the page's markup holds no other name, id, pin or note", async () => {
    const { fetchPage, privateValues } = await createPopulatedCrew();

    const html = await (await fetchPage()).text();

    expect(privateValues.filter(value => html.includes(value))).toEqual([]);
  });

  test("the page has link preview tags, in which users' text stays text", async () => {
    const markup = '"><script>alert(1)</script>';
    const { fetchPage } = await createLinkedCrew({ name: markup, locationText: markup });

    const html = await (await fetchPage()).text();

    expect(html).toContain('property="og:title" content="Maya invites you to &quot;&gt;&lt;script');
    expect(html).not.toContain("<script>");
  });

  test("answering Can't changes nothing", async () => {
    const { organizer, trip, fetchPage } = await createLinkedCrew();
    const snapshot = await fetchSnapshot(organizer, trip.id);

    expect(await (await fetchPage("?rsvp=no")).text()).toContain("Nothing was sent");
    expect(await fetchSnapshot(organizer, trip.id)).toEqual(snapshot);
  });

  test("punctuation after the link is ignored", async () => {
    expect((await (await createLinkedCrew()).fetchPage(").")).status).toBe(200);
  });
});

describe("joining", () => {
  test("admits everyone who uses the link, and counts only those going", async () => {
    const { organizer, tripPath, joinByLink } = await createLinkedCrew();
    const users = await Promise.all(Array.from({ length: 4 }, () => server.createUser()));

    await Promise.all(
      users.map((user, index) => joinByLink(user, index === 0 ? "maybe" : "going")),
    );

    const { members, memberCount } = (await organizer.get(tripPath)).body;
    expect(members.map(({ status }) => status)).toEqual(Array(6).fill("joined"));
    expect(memberCount).toBe(5);
  });

  test("changes only the answer of someone who has joined", async () => {
    const { organizer, tripPath, joinByLink } = await createLinkedCrew();

    await joinByLink(organizer, "maybe");

    const { members } = (await organizer.get(tripPath)).body;
    expect(members[0]).toMatchObject({ role: "organizer", rsvp: "maybe" });
  });

  test("is not repeated by a late retry after leaving", async () => {
    const { tripPath, joinPath } = await createLinkedCrew();
    const user = await server.createUser();
    const headers = { "idempotency-key": randomUUID() };
    await user.post(joinPath, { rsvp: "going" }, headers);
    await user.delete(`${tripPath}/members/${user.id}`);

    await user.post(joinPath, { rsvp: "going" }, headers);

    expect((await user.get(tripPath)).status).toBe(404);
  });

  test("needs a session", async () => {
    const { joinPath, joinByLink } = await createLinkedCrew();

    expect((await joinByLink(server.signedOut)).status).toBe(401);
    expect((await server.signedOut.get(joinPath)).status).toBe(401);
  });

  test("first names the host to someone with a guest's name", async () => {
    const { member, trip, joinPath } = await createLinkedCrew();
    await addGuest(member, trip.id, { displayName: "Ivy" });

    const namesakeResponse = await (await server.createUser("ivy Chen")).get(joinPath);
    const otherResponse = await (await server.createUser("Ivyn")).get(joinPath);

    expect(namesakeResponse.body.guestHostName).toBe("Sam");
    expect(otherResponse.body).not.toHaveProperty("guestHostName");
  });
});

describe("returning", () => {
  test("is open to someone who left", async () => {
    const { member, tripPath, joinByLink } = await createLinkedCrew();
    await member.delete(`${tripPath}/members/${member.id}`);

    expect((await joinByLink(member)).status).toBe(200);
  });

  test("is closed to someone who was removed, also by a later link", async () => {
    const { organizer, member, tripPath } = await createLinkedCrew();
    await organizer.delete(`${tripPath}/members/${member.id}`);
    const { token } = (await organizer.put(`${tripPath}/link`)).body;

    expect((await member.post(`/links/${token}/join`, { rsvp: "going" })).status).toBe(403);
  });

  test("is closed to someone who was removed after leaving", async () => {
    const { organizer, member, tripPath, joinByLink } = await createLinkedCrew();
    await member.delete(`${tripPath}/members/${member.id}`);
    await organizer.delete(`${tripPath}/members/${member.id}`);

    expect((await joinByLink(member)).status).toBe(403);
  });

  test("is open again once an invite has readmitted them", async () => {
    const { organizer, member, trip, tripPath, joinByLink } = await createLinkedCrew();
    await organizer.delete(`${tripPath}/members/${member.id}`);
    await joinTrip(organizer, trip.id, member);
    await member.delete(`${tripPath}/members/${member.id}`);

    expect((await joinByLink(member)).status).toBe(200);
  });

  test("is open to someone whose declined row was cleared", async () => {
    const { organizer, trip, tripPath, joinByLink } = await createLinkedCrew();
    const user = await server.createUser();
    await postOrFail(user, `/invites/${(await createInvite(organizer, trip.id)).code}/decline`);
    await organizer.delete(`${tripPath}/members/${user.id}`);

    expect((await joinByLink(user)).status).toBe(200);
  });
});

test("a removal does not turn on a link that is off", async () => {
  const { organizer, member, tripPath } = await createCrew(server);

  await organizer.delete(`${tripPath}/members/${member.id}?replaceLink=true`);

  expect((await organizer.get(`${tripPath}/link`)).status).toBe(404);
});

test("a link works until the last minute of its 30 days", async () => {
  const { linkPath } = await createLinkedCrew();

  server.clock.advance(30 * DAY_MS - MINUTE_MS);

  expect((await server.signedOut.get(linkPath)).status).toBe(200);
});

test.each([
  {
    cause: "replaced",
    reason: "turned off",
    endLink: crew => crew.organizer.put(`${crew.tripPath}/link`),
  },
  {
    cause: "turned off",
    reason: "turned off",
    endLink: crew => crew.organizer.delete(`${crew.tripPath}/link`),
  },
  {
    cause: "replaced by a removal",
    reason: "turned off",
    endLink: crew =>
      crew.organizer.delete(`${crew.tripPath}/members/${crew.member.id}?replaceLink=true`),
  },
  { cause: "30 days old", reason: "expired", endLink: () => server.clock.advance(30 * DAY_MS) },
  {
    cause: "of a deleted trip",
    reason: "deleted",
    endLink: crew => crew.organizer.delete(crew.tripPath),
  },
])("a link that is $cause says so, and admits nobody", async ({ reason, endLink }) => {
  const crew = await createLinkedCrew();

  await endLink(crew);

  const expected = {
    status: 410,
    body: { code: "link_ended", message: expect.stringContaining(reason) },
  };
  expect(await server.signedOut.get(crew.linkPath)).toMatchObject(expected);
  expect(await crew.joinByLink(await server.createUser())).toMatchObject(expected);
  const page = await crew.fetchPage();
  expect([page.status, await page.text()]).toEqual([410, expect.stringContaining(reason)]);
});
