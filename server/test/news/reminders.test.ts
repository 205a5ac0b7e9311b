import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { describe, expect, test, vi } from "vitest";
import { toInstant } from "../../src/database/columns";
import { queueDueNews } from "../../src/news/check";
import { getMorningMs } from "../../src/notices/reminderTime";
import { addGuest } from "../members/guests";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { addKindHooks } from "./kindHooks";
import { createNewsCrew, createNewsHelpers, NEW_DATES } from "./support";

const server = useSharedServer();
const { sendNewsAfter, getMails, getSubjects } = createNewsHelpers(server);

test.each([
  { place: "no pin", lon: null, expected: "2027-07-03T16:00:00.000Z" },
  { place: "a pin in Maine", lon: -69, expected: "2027-07-03T14:00:00.000Z" },
  { place: "a pin in New Zealand", lon: 175, expected: "2027-07-02T21:00:00.000Z" },
])("the morning of July 3 with $place is $expected", ({ lon, expected }) => {
  expect(toInstant(getMorningMs({ lon }, "2027-07-03"))).toBe(expected);
});

describe("three days before leaving", () => {
  /** Sam has the stove. Everyone takes only important news, so that no catch-up is sent. */
  async function createPackingCrew(tripFields = {}) {
    const startDate = toInstant(server.clock.now() + 10 * DAY_MS).slice(0, 10);
    const crew = await createNewsCrew(server, { startDate, ...tripFields });
    for (const user of [crew.maya, crew.sam, crew.priya]) {
      await user.put(`${crew.tripPath}/notifications`, { level: "important" });
    }
    const stove = await crew.assignItem("Stove", crew.sam.id);
    const dueAtMs = Date.parse(`${startDate}T16:00Z`) - 3 * DAY_MS;
    const getDelayMs = () => dueAtMs - server.clock.now();
    return { ...crew, stovePath: `${crew.tripPath}/gear/${stove.id}`, getDelayMs };
  }

  test("a member gets what they have not packed, once and not earlier", async () => {
    const { sam, assignItem, getDelayMs } = await createPackingCrew();

    await sendNewsAfter(getDelayMs() - MINUTE_MS);
    expect(getMails(sam)).toEqual([]);

    await sendNewsAfter(MINUTE_MS);
    await assignItem("Tent", sam.id);
    await sendNewsAfter(DAY_MS);
    expect(getSubjects(sam)).toEqual([expect.stringMatching(/starts .+: 1 thing left for you$/)]);
    expect(getMails(sam)[0].text).toContain("To pack\n- Stove");
  });

  test("a member with nothing left gets no mail", async () => {
    const { sam, priya, stovePath, getDelayMs } = await createPackingCrew();
    await sam.patch(stovePath, { packed: true });

    await sendNewsAfter(getDelayMs());

    expect([sam, priya].flatMap(getMails)).toEqual([]);
  });

  test.each([
    { description: "the next morning", assignedAfterHours: 1, sentAfterHours: 24 },
    { description: "the evening before", assignedAfterHours: 50, sentAfterHours: 57 },
  ])("a member whose first item comes later gets it $description, once", async testCase => {
    const { priya, assignItem, getDelayMs } = await createPackingCrew();
    await sendNewsAfter(getDelayMs() + testCase.assignedAfterHours * HOUR_MS);
    await assignItem("Tent", priya.id);

    await sendNewsAfter(getDelayMs() + testCase.sentAfterHours * HOUR_MS - MINUTE_MS);
    expect(getMails(priya)).toEqual([]);

    await sendNewsAfter(MINUTE_MS);
    expect(getMails(priya)[0].text).toContain("To pack\n- Tent");

    await sendNewsAfter(DAY_MS);
    expect(getMails(priya)).toHaveLength(1);
  });

  test("an everyone-brings item goes to those who are going and have not ticked it", async () => {
    const { maya, sam, priya, tripPath, getDelayMs } = await createPackingCrew();
    const bag = await postOrFail(maya, `${tripPath}/gear`, { name: "Bag", everyoneBrings: true });
    await maya.patch(`${tripPath}/gear/${bag.id}`, { packed: true });
    await priya.patch(`${tripPath}/members/${priya.id}`, { rsvp: "maybe" });

    await sendNewsAfter(getDelayMs());

    expect([maya, priya].flatMap(getMails)).toEqual([]);
    expect(getMails(sam)[0].text).toContain("- Stove\n- Bag");
  });

  test("a host gets their guest's items", async () => {
    const { sam, trip, assignItem, getDelayMs } = await createPackingCrew();
    await assignItem("Life vest", await addGuest(sam, trip.id, { displayName: "Ivy" }));

    await sendNewsAfter(getDelayMs());

    expect(getMails(sam)[0].text).toContain("To pack for Ivy\n- Life vest");
  });

  test("a trip with tentative dates sends none", async () => {
    const { sam, getDelayMs } = await createPackingCrew({ datesTentative: true });

    await sendNewsAfter(getDelayMs());

    expect(getMails(sam)).toEqual([]);
  });

  test.each([
    { downtimeDays: 2, mailCount: 1 },
    { downtimeDays: 3, mailCount: 0 },
  ])("$mailCount is sent after $downtimeDays days of downtime", async testCase => {
    const { sam, getDelayMs } = await createPackingCrew();

    await sendNewsAfter(getDelayMs() + testCase.downtimeDays * DAY_MS);

    expect(getMails(sam)).toHaveLength(testCase.mailCount);
  });

  test.each([
    ["the item is packed", crew => crew.sam.patch(crew.stovePath, { packed: true })],
    ["the trip is postponed", crew => crew.maya.patch(crew.tripPath, NEW_DATES)],
  ])("a queued mail is dropped if %s", async (_description, applyChange) => {
    const crew = await createPackingCrew();
    server.clock.advance(crew.getDelayMs());
    await queueDueNews(server.context);
    await applyChange(crew);

    await sendNewsAfter(0);

    expect(getMails(crew.sam)).toEqual([]);
  });
});

describe("a kind's reminder", () => {
  /** The reminder is due in an hour, for Sam and his guest. */
  async function createRemindedCrew() {
    const crew = await createNewsCrew(server);
    const reminder = {
      key: crew.trip.id,
      memberIds: [crew.sam.id, await addGuest(crew.sam, crew.trip.id)],
      dueAtMs: server.clock.now() + HOUR_MS,
      expiresAtMs: server.clock.now() + DAY_MS,
      title: "Buy fuel is due today",
      lines: [],
      path: `/app${crew.tripPath}`,
    };
    const listReminders = vi.fn(async () => [reminder]);
    addKindHooks({ listReminders });
    await sendNewsAfter(HOUR_MS / 2);
    return { ...crew, listReminders };
  }

  test("goes to its members at its time, once", async () => {
    const { maya, sam, tripPath } = await createRemindedCrew();
    expect(getMails(sam)).toEqual([]);

    await sendNewsAfter(HOUR_MS / 2);
    await maya.patch(tripPath, { notes: "This write starts another check" });
    await sendNewsAfter(HOUR_MS);

    expect([maya, sam].map(getSubjects)).toEqual([[], ["Granite Basin: Buy fuel is due today"]]);
  });

  test("is dropped if the kind no longer lists it when it is sent", async () => {
    const { sam, listReminders } = await createRemindedCrew();
    server.clock.advance(HOUR_MS);
    await queueDueNews(server.context);
    listReminders.mockResolvedValue([]);

    await sendNewsAfter(0);

    expect(getMails(sam)).toEqual([]);
  });
});
