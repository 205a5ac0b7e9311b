import ICAL from "ical.js";
import { beforeAll, expect, test } from "vitest";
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

async function fetchCalendar(tripFields: object, permitIds: string[] = []) {
  const { member, tripPath } = await createCrew(server, tripFields);
  for (const permitId of permitIds) await member.put(`${tripPath}/permits/${permitId}`);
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
    Object.values(fields),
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
