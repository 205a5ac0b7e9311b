import { readEventRecord } from "@trailmuster/contract/events";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createInvite, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, createTripScenario, fetchSnapshot } from "../support/tripScenario";

const server = useSharedServer();
const ITEM_COUNT = 400;

/** A trip whose first fetch takes four pages. */
async function createLargeTrip() {
  const crew = await createCrew(server);
  const { items } = await postOrFail(crew.organizer, `${crew.tripPath}/gear/batch`, {
    items: Array(ITEM_COUNT).fill({ name: "Stake", note: "n".repeat(1000) }),
  });
  return { ...crew, items };
}

async function fetchPages({ member, tripPath }, runBetweenPages = async () => {}) {
  const pages = [(await member.get(`${tripPath}/snapshot`)).body];
  while (pages.at(-1).cursor) {
    await runBetweenPages();
    pages.push((await member.get(`${tripPath}/snapshot?cursor=${pages.at(-1).cursor}`)).body);
  }
  return pages;
}

/** Returns the latest version of each record that is not deleted. */
function collectRecords(events) {
  const records = events.map(event => event.trip ?? readEventRecord(event).record);
  const latestRecords = new Map(records.map(record => [record.id ?? record, record]));
  return new Set(
    [...latestRecords.values()]
      .filter(record => !record.deleted)
      .map(record => JSON.stringify(record)),
  );
}

test("a small trip is one page, with the records of a whole fetch", async () => {
  const scenario = await createTripScenario(server);
  const expected = await fetchSnapshot(scenario.member, scenario.trip.id);

  const pages = await fetchPages(scenario);

  expect(pages).toMatchObject([{ stamp: expected.stamp, cursor: null }]);
  expect(collectRecords(pages[0].events)).toEqual(collectRecords(expected.events));
});

test("each page counts those that follow", async () => {
  const pages = await fetchPages(await createLargeTrip());

  expect(pages.map(page => page.remainingPageCount)).toEqual([3, 2, 1, 0]);
});

test("an unchanged record is in one page only", async () => {
  const pages = await fetchPages(await createLargeTrip());

  const events = pages.flatMap(page => page.events);
  expect(events).toHaveLength(collectRecords(events).size);
});

test("the pages add up to the trip at the last one, whatever changes between them", async () => {
  const writeArbitrary = fc.tuple(
    fc.constantFrom(
      (user, _tripPath, itemPath) => user.delete(itemPath),
      (user, _tripPath, itemPath) => user.patch(itemPath, { name: "Peg" }),
      (user, tripPath) => user.post(`${tripPath}/gear`, { name: "Tarp" }),
      (user, tripPath) => user.patch(tripPath, { name: "Renamed" }),
    ),
    fc.nat(ITEM_COUNT - 1),
  );
  const writesArbitrary = fc.noBias(fc.array(writeArbitrary, { minLength: 18, maxLength: 18 }));

  await fc.assert(
    fc.asyncProperty(writesArbitrary, async ([...writes]) => {
      const crew = await createLargeTrip();
      const { organizer, tripPath, items } = crew;

      const pages = await fetchPages(crew, async () => {
        for (const [runWrite, index] of writes.splice(0, 6))
          await runWrite(organizer, tripPath, `${tripPath}/gear/${items[index].id}`);
      });

      const expected = await fetchSnapshot(organizer, crew.trip.id);
      expect(pages.at(-1).stamp).toBe(expected.stamp);
      expect(collectRecords(pages.flatMap(page => page.events))).toEqual(
        collectRecords(expected.events),
      );
    }),
    { seed: 1, numRuns: 3, endOnFailure: true },
  );
});

test("someone who is removed during a fetch gets no further page", async () => {
  const { organizer, member, tripPath } = await createLargeTrip();
  const { cursor } = (await member.get(`${tripPath}/snapshot`)).body;

  await organizer.delete(`${tripPath}/members/${member.id}`);

  expect((await member.get(`${tripPath}/snapshot?cursor=${cursor}`)).body.code).toBe(
    "not_a_member",
  );
});

test("a malformed cursor answers 400", async () => {
  const { member, tripPath } = await createCrew(server);

  expect((await member.get(`${tripPath}/snapshot?cursor=1.2`)).status).toBe(400);
});

async function fetchInviteLabels(crew) {
  const [{ events }] = await fetchPages(crew);
  return events.flatMap(event => event.invite?.label ?? []);
}

test("a first fetch leaves out revoked invites and used ones without a name", async () => {
  const crew = await createCrew(server);
  await createInvite(crew.organizer, crew.trip.id, "Open");
  const revoked = await createInvite(crew.organizer, crew.trip.id, "Revoked");

  await crew.organizer.delete(`${crew.tripPath}/invites/${revoked.id}`);

  expect(await fetchInviteLabels(crew)).toEqual(["Open"]);
});

test("a first fetch keeps the invite that a listed member declined", async () => {
  const crew = await createCrew(server);
  const { code } = await createInvite(crew.organizer, crew.trip.id, "Jonas");

  await postOrFail(await server.createUser("Jonas"), `/invites/${code}/decline`);

  expect(await fetchInviteLabels(crew)).toEqual(["Jonas"]);
});
