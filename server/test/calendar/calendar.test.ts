import { DAY_MS, HOUR_MS } from "@trailmuster/contract/durations";
import ICAL from "ical.js";
import { beforeAll, expect, test } from "vitest";
import { deleteOldSequences, getTripCalendar } from "../../src/calendar/service";
import { listCalendarEvents } from "../../src/calendar/tripCalendar";
import { toInstant } from "../../src/database/columns";
import { TRIP_FIELDS } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";

const YEAR = new Date().getUTCFullYear() + 1;
const WINDOW = {
  opensAt: `${YEAR}-02-01T15:00:00Z`,
  closesAt: `${YEAR}-03-02T07:59:00Z`,
  resultsAt: `${YEAR}-03-15T15:00:00Z`,
};

const server = useSharedServer();
beforeAll(async () => {
  server.provider.setWindows("445860", [WINDOW]);
});

async function createLinkedCrew(permitIds: string[], tripFields = {}) {
  const crew = await createCrew(server, tripFields);
  for (const permitId of permitIds) await crew.member.put(`${crew.tripPath}/permits/${permitId}`);
  return crew;
}

async function fetchCalendar(tripFields: object, permitIds: string[] = []) {
  return readCalendar(await createLinkedCrew(permitIds, tripFields));
}

async function fetchEventsWithEntry(entry: object) {
  const crew = await createLinkedCrew(["445860"]);
  await crew.member.put(`${crew.tripPath}/permits/445860/entry`, entry);
  return (await readCalendar(crew)).events;
}

async function readCalendar({ member, tripPath }) {
  const response = await member.get(`${tripPath}/calendar.ics`);
  const components = ICAL.Component.fromString(response.body).getAllSubcomponents("vevent");
  return { response, events: components.map(component => new ICAL.Event(component)) };
}

test("is served as a calendar file", async () => {
  const { response } = await fetchCalendar({});

  expect(response.headers.get("content-type")).toBe("text/calendar; charset=utf-8");
});

test.each([
  { startDate: "2099-08-01", endDate: "2099-08-04", exclusiveEnd: "2099-08-05" },
  { startDate: "2099-12-31", endDate: "2099-12-31", exclusiveEnd: "2100-01-01" },
  { startDate: "2028-02-27", endDate: "2028-02-28", exclusiveEnd: "2028-02-29" },
])("covers whole days through $endDate", async ({ startDate, endDate, exclusiveEnd }) => {
  const { events } = await fetchCalendar({ startDate, endDate });

  expect(events.map(event => [`${event.startDate}`, `${event.endDate}`])).toEqual([
    [startDate, exclusiveEnd],
  ]);
});

test("keeps commas, semicolons, backslashes and line breaks as text", async () => {
  const fields = {
    name: "Rock, ice; snow\nEND:VEVENT\nBEGIN:VEVENT",
    locationText: "Lone Pine, CA\nLot B\\C",
    notes: `Meet at 6:00, sharp\n${"🏕".repeat(100)}`,
  };

  const { events } = await fetchCalendar({ ...fields, lat: 36.5, lon: -118.25 });

  expect(events.map(event => [event.summary, event.location, event.description])).toEqual([
    [fields.name, fields.locationText, `${fields.notes}\n\nCrew: Maya, Sam`],
  ]);
});

test("writes no bare carriage return or other control character", async () => {
  const { response, events } = await fetchCalendar({ name: "One\rTwo\u0007Three" });

  expect(response.body.replaceAll("\r\n", "")).not.toMatch(/\p{Cc}/u);
  expect(events[0].summary).toBe("One\nTwo Three");
});

test("carries a pin that has no location text", async () => {
  const { events } = await fetchCalendar({ lat: 36.5, lon: -118.25 });

  expect(events[0].component.getFirstPropertyValue("geo")).toEqual([36.5, -118.25]);
  expect(events[0].location).toBe("36.5, -118.25");
});

test("has the opening, closing and results times of each permit with a lottery", async () => {
  const { events } = await fetchCalendar({}, ["445860", "233261"]);

  expect(events.slice(1).map(event => [event.summary, `${event.startDate}`])).toEqual([
    [expect.stringMatching(/^Lottery opens: .*Whitney/), WINDOW.opensAt],
    [expect.stringMatching(/^Lottery closes: .*Whitney/), WINDOW.closesAt],
    [expect.stringMatching(/^Lottery results: .*Whitney/), WINDOW.resultsAt],
  ]);
  expect(new Set(events.map(event => event.uid)).size).toBe(4);
});

test("names the crew and the held permit", async () => {
  const [tripEvent] = await fetchEventsWithEntry({ status: "accepted" });

  expect(tripEvent.description).toMatch(/^Crew: Maya, Sam\nPermit: .*Whitney.* \(held by Sam\)$/);
});

test("has a win's accept-by date, as an event and in the trip's notes", async () => {
  const [tripEvent, deadline] = await fetchEventsWithEntry({
    status: "won",
    acceptBy: "2099-03-15",
  });

  expect(tripEvent.description).toMatch(/Sam must accept .* by March 15, 2099\.$/);
  expect([deadline.summary, `${deadline.startDate}`]).toEqual([
    expect.stringMatching(/^Accept by today: .*Whitney/),
    "2099-03-15",
  ]);
});

test.each([
  { status: "accepted", acceptBy: "2099-03-15" },
  { status: "won", acceptBy: "2020-03-15" },
])("has no accept-by event for an entry that is $status by $acceptBy", async entry => {
  const events = await fetchEventsWithEntry(entry);

  expect(events.filter(event => event.summary.startsWith("Accept"))).toEqual([]);
});

test("drops a lottery that the crew lost", async () => {
  const events = await fetchEventsWithEntry({ status: "lost" });

  expect(events.map(event => event.summary)).toEqual(["Granite Basin"]);
});

function listLotterySummaries(windows: object[], now: string) {
  const trip = { ...TRIP_FIELDS, locationText: "", notes: "", lat: null, lon: null };
  const permits = [{ id: "permit", name: "Whitney", windows }];
  const events = listCalendarEvents({ trip, members: [], permits, entries: [] }, Date.parse(now));
  return events.slice(1).map(event => event.summary);
}

test("drops a lottery's times that have passed", () => {
  expect(listLotterySummaries([WINDOW], `${YEAR}-03-10T00:00:00Z`)).toEqual([
    "Lottery results: Whitney",
  ]);
});

test.each([
  ["Week of June 6", "Lottery results: Whitney · Week of June 6"],
  ["Whitney", "Lottery results: Whitney"],
])("a run named %j is listed as %j", (name, expected) => {
  expect(listLotterySummaries([{ ...WINDOW, name }], `${YEAR}-03-10T00:00:00Z`)).toEqual([
    expected,
  ]);
});

test("drops a daily lottery, and keeps the permit's season", () => {
  const dailyWindows = Array.from({ length: 10 }, (_, index) => {
    const opensAtMs = Date.parse(WINDOW.opensAt) + index * DAY_MS;
    return {
      opensAt: toInstant(opensAtMs),
      closesAt: toInstant(opensAtMs + 16 * HOUR_MS),
      resultsAt: null,
    };
  });

  expect(listLotterySummaries([WINDOW, ...dailyWindows], `${YEAR}-01-01T00:00:00Z`)).toHaveLength(
    3,
  );
});

test("SEQUENCE rises with each change of the event, and with nothing else", async () => {
  const crew = await createCrew(server);
  const { organizer, tripPath } = crew;
  const readSequence = async () => (await readCalendar(crew)).events[0].sequence;
  const sequences = [await readSequence()];

  await organizer.patch(tripPath, { endDate: "2099-08-05" });
  sequences.push(await readSequence());
  await organizer.patch("/me", { displayName: "Maya R." });
  sequences.push(await readSequence());
  await organizer.post(`${tripPath}/messages`, { text: "Hello" });
  sequences.push(await readSequence());

  expect(sequences.map(sequence => sequence - sequences[0])).toEqual([0, 1, 2, 2]);
});

test("SEQUENCE still rises after a cleanup has deleted the event's row", async () => {
  const crew = await createCrew(server);
  const [{ sequence }] = (await readCalendar(crew)).events;
  const context = { ...server.context, clock: { now: () => server.clock.now() + 400 * DAY_MS } };

  await deleteOldSequences(context);

  const caller = { userId: crew.member.id, tokenHash: "" };
  const calendar = await getTripCalendar(context, caller, crew.trip.id);
  expect(Number(/^SEQUENCE:(\d+)/m.exec(calendar)[1])).toBeGreaterThan(sequence);
});
