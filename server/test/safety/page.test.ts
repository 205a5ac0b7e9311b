import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { toInstant } from "../../src/database/columns";
import { addFile } from "../files/sampleFiles";
import { postOrFail } from "../support/crew";
import { createLogRecorder } from "../support/logRecorder";
import { useSharedServer } from "../support/serverFixture";
import {
  createCrew,
  fetchSnapshot,
  LINKED_PERMIT_ID,
  UNLINKED_PERMIT_ID,
} from "../support/tripScenario";
import { SAFETY_FIELDS } from "./safetyFields";

const log = createLogRecorder();
const server = useSharedServer({ services: { logger: log.logger } });

/** Returns the path of the user's link. */
async function createLink(user, tripPath: string) {
  return new URL((await user.put(`${tripPath}/safety/link`)).body.url).pathname;
}

/** A crew whose member has a link. */
async function createSharedTrip(tripFields?: object) {
  const crew = await createCrew(server, tripFields);
  return { ...crew, pagePath: await createLink(crew.member, crew.tripPath) };
}

async function fetchPageStatus(pagePath: string) {
  return (await server.signedOut.get(pagePath)).status;
}

/** Returns all of the text in the page's body. */
async function fetchPageLines(pagePath: string) {
  const { body } = await server.signedOut.get(pagePath);
  return body
    .split("<body>")[1]
    .split(/<[^>]+>|\n/)
    .filter(Boolean);
}

function getPastDates(dayCount: number) {
  const date = toInstant(Date.now() - dayCount * DAY_MS).slice(0, 10);
  return { startDate: date, endDate: date };
}

/** Every text that must stay off the page starts with "Private". */
async function fillTrip({ organizer, member, tripPath }) {
  const addRecord = (path: string, fields: object) =>
    postOrFail(member, `${tripPath}/${path}`, {
      id: randomUUID(),
      note: "Private note",
      ...fields,
    });
  await organizer.put(`${tripPath}/safety`, { ...SAFETY_FIELDS, contactName: "Private contact" });
  await member.patch(`${tripPath}/members/${member.id}`, {
    phone: "Private phone",
    foodNeeds: "Private diet",
    emergencyContact: "Private relative",
  });
  await addRecord("guests", { displayName: "Private child" });
  await addRecord("gear", { name: "Private stove" });
  await addRecord("messages", { text: "Private message" });
  await addRecord("plan-items", { date: "2099-08-02", kind: "camp", title: "Big Loon" });
  await addRecord("plan-items", { date: "2099-08-01", kind: "camp", title: "Marble Creek" });
  await addRecord("plan-items", { date: "2099-08-01", kind: "dinner", title: "Private curry" });
  const seating = { seats: 4, driverId: member.id };
  await addRecord("vehicles", {
    kind: "car",
    name: "Grey Tacoma",
    plate: "ID 1A 23456",
    ...seating,
  });
  await addRecord("vehicles", { kind: "boat", name: "16-foot raft", ...seating });
  await addFile(member, tripPath, { name: "Private scan.pdf" });
  for (const [permitId, status] of [
    [LINKED_PERMIT_ID, "lost"],
    [UNLINKED_PERMIT_ID, "accepted"],
  ]) {
    await member.put(`${tripPath}/permits/${permitId}`);
    await member.put(`${tripPath}/permits/${permitId}/entry`, { status, note: "Private number" });
  }
}

describe("the page", () => {
  test("holds exactly the listed facts", async () => {
    const place = { locationText: "Boundary Creek", lat: 44.5319, lon: -115.2942 };
    const crew = await createSharedTrip({ ...place, notes: "Private gate code" });
    await fillTrip(crew);

    expect(await fetchPageLines(crew.pagePath)).toEqual([
      expect.stringMatching(/^Trailmuster trip sheet · as of .* M[DS]T$/),
      "Granite Basin",
      "Not checked out yet",
      "Due out Tue, Aug 4, 3 PM MDT",
      "If you have heard nothing by Wed, Aug 5, noon MDT, call:",
      "County sheriff, 208-555-0142",
      "Trailmuster calls nobody, and mails nobody outside the crew.",
      ...["When", "Start: Saturday, August 1, 2099", "End: Tuesday, August 4, 2099"],
      ...["Where", "Boundary Creek", "44.5319, -115.2942"],
      ...["3 going", "Maya (organizer), Sam and 1 guest"],
      ...["Permit", "Mt. Whitney (held by Sam)"],
      ...["Camps", "Sat, Aug 1: Marble Creek", "Sun, Aug 2: Big Loon"],
      ...["Cars", "Grey Tacoma, ID 1A 23456"],
      ...["Boats", "16-foot raft"],
    ]);
    expect((await server.signedOut.get(crew.pagePath)).body).not.toMatch(/Private|[0-9a-f]{8}-/);
  });

  test("is neither indexed nor cached", async () => {
    const { pagePath } = await createSharedTrip();

    const { headers } = await server.signedOut.get(pagePath);

    expect(Object.fromEntries(headers)).toMatchObject({
      "x-robots-tag": "noindex, nofollow",
      "referrer-policy": "no-referrer",
      "cache-control": "no-store",
    });
  });

  test("keeps users' text as text", async () => {
    const markup = "</title><b>Bold</b>";
    const { member, tripPath, pagePath } = await createSharedTrip({
      name: markup,
      locationText: markup,
    });
    await member.put(`${tripPath}/safety`, { whoToCall: markup });

    const { body } = await server.signedOut.get(pagePath);

    expect(body).not.toContain("<b>");
    expect(body.match(/&lt;b&gt;Bold/g)).toHaveLength(4);
  });

  test("shows a check-out in place of the alarm", async () => {
    const { organizer, tripPath, pagePath } = await createSharedTrip();
    await organizer.put(`${tripPath}/safety`, SAFETY_FIELDS);

    await organizer.put(`${tripPath}/safety/check-out`, { checkedOutAt: "2026-07-11T20:30:00Z" });

    const lines = await fetchPageLines(pagePath);
    expect(lines.slice(2, 4)).toEqual(["Checked out Sat, Jul 11, 2:30 PM MDT", "We&#39;re out"]);
    expect(lines.join()).not.toContain("If you have heard nothing");
  });

  test("says when the time to call has passed", async () => {
    const { member, tripPath, pagePath } = await createSharedTrip();

    await member.put(`${tripPath}/safety`, { callForHelpAt: "2026-07-12T18:00:00Z" });

    expect(await fetchPageLines(pagePath)).toContain(
      "Not checked out, and the time to call has passed",
    );
  });

  test("warns of times that predate a move of the trip", async () => {
    const { organizer, tripPath, pagePath } = await createSharedTrip();
    await organizer.put(`${tripPath}/safety`, SAFETY_FIELDS);

    await organizer.patch(tripPath, { endDate: "2099-08-09" });

    expect((await fetchPageLines(pagePath)).join()).toContain("dates changed after these times");
  });
});

describe("a link", () => {
  test("stays the same when its owner asks again", async () => {
    const { member, tripPath, pagePath } = await createSharedTrip();

    expect(await createLink(member, tripPath)).toBe(pagePath);
  });

  test("reaches neither another member, nor a data download, nor the log", async () => {
    const { organizer, member, trip, tripPath, pagePath } = await createSharedTrip();
    await server.signedOut.get(pagePath);
    await server.signedOut.get(`${pagePath}%ff`);

    const visibleData = JSON.stringify([
      await fetchSnapshot(organizer, trip.id),
      (await organizer.get(`${tripPath}/safety/link`)).body,
      await createLink(organizer, tripPath),
      (await member.get("/me/export")).body,
      log.getText(),
    ]);

    expect(visibleData).toContain("/s/:token");
    expect(visibleData).not.toContain(pagePath.split("/").at(-1));
  });

  test("is revoked without affecting another member's", async () => {
    const { organizer, member, tripPath, pagePath } = await createSharedTrip();
    const otherPath = await createLink(organizer, tripPath);

    await member.delete(`${tripPath}/safety/link`);
    await createLink(member, tripPath);

    expect([await fetchPageStatus(pagePath), await fetchPageStatus(otherPath)]).toEqual([404, 200]);
  });

  test.each([
    {
      event: "its owner leaves",
      end: ({ member, tripPath }) => member.delete(`${tripPath}/members/${member.id}`),
    },
    {
      event: "its owner is removed",
      end: ({ organizer, member, tripPath }) =>
        organizer.delete(`${tripPath}/members/${member.id}`),
    },
    { event: "its owner's account is deleted", end: ({ member }) => member.delete("/me") },
    { event: "the trip is deleted", end: ({ organizer, tripPath }) => organizer.delete(tripPath) },
  ])("ends when $event", async ({ end }) => {
    const crew = await createSharedTrip();

    await end(crew);

    expect(await fetchPageStatus(crew.pagePath)).toBe(404);
  });

  test("lasts through the 30th day after the trip", async () => {
    const { organizer, tripPath, pagePath } = await createSharedTrip(getPastDates(30));
    expect(await fetchPageStatus(pagePath)).toBe(200);

    await organizer.patch(tripPath, getPastDates(31));

    expect(await fetchPageStatus(pagePath)).toBe(404);
  });

  test("that has expired is not revived by new dates", async () => {
    const { organizer, tripPath, pagePath } = await createSharedTrip();
    await organizer.patch(tripPath, getPastDates(31));

    await organizer.patch(tripPath, { endDate: "2099-08-04" });

    expect(await fetchPageStatus(pagePath)).toBe(404);
  });

  test("cannot be made for a trip that is long over", async () => {
    const { member, tripPath } = await createCrew(server, getPastDates(31));

    expect((await member.put(`${tripPath}/safety/link`)).status).toBe(410);
  });
});
