import { afterEach, expect, test, vi } from "vitest";
import { buildDayRows, formatDayTitle } from "@/screens/plan/days/dayRows";
import { formatDueDate } from "@/screens/plan/tasks/taskText";

const TRIP = { startDate: "2027-03-13", endDate: "2027-03-15", datesTentative: false };

function listDayTitles(trip, plannedDates: string[], today = "2026-12-01") {
  const items = plannedDates.map(date => ({ id: `item/${date}`, date, kind: "camp" }));
  return buildDayRows(trip, items, { today, hasFoodNeeds: false })
    .filter(row => row.type === "heading")
    .map(row => formatDayTitle(trip, row.date, today).replace("\u00A0", " "));
}

afterEach(() => vi.unstubAllEnvs());

test.each(["America/Los_Angeles", "America/Havana", "Pacific/Honolulu", "Pacific/Auckland"])(
  "a trip over a clock change has the same days in %s",
  timeZone => {
    vi.stubEnv("TZ", timeZone);

    expect(listDayTitles(TRIP, [])).toEqual([
      "Sat, Mar 13 · Day 1",
      "Sun, Mar 14 · Day 2",
      "Mon, Mar 15 · Day 3",
    ]);
  },
);

test("what is planned outside the trip's dates stays listed", () => {
  const titles = listDayTitles(TRIP, ["2027-03-12", "2027-03-17"]);

  expect([titles[0], titles.at(-1)]).toEqual([
    "Fri, Mar 12 · 1 day before",
    "Wed, Mar 17 · 2 days after",
  ]);
});

test("tentative dates list numbered days, up to the first unplanned one", () => {
  const trip = { startDate: "2027-06-15", endDate: "2027-08-15", datesTentative: true };

  expect(listDayTitles(trip, ["2027-06-15"], "2027-07-01")).toEqual(["Day 1", "Day 2"]);
});

test("a trip of centuries lists only its first day and today", () => {
  expect(listDayTitles({ ...TRIP, endDate: "2999-12-31" }, [], "2027-04-01")).toEqual([
    "Sat, Mar 13 · Day 1",
    "Today · Day 20",
  ]);
});

test("food needs follow each day that has a meal, from today on", () => {
  const items = [
    { id: "eaten", date: "2027-03-13", kind: "dinner" },
    { id: "lunch", date: "2027-03-14", kind: "lunch" },
    { id: "camp", date: "2027-03-15", kind: "camp" },
  ];

  const rows = buildDayRows(TRIP, items, { today: "2027-03-14", hasFoodNeeds: true });

  expect(rows.filter(row => row.type === "foodNeeds")).toMatchObject([
    { key: "2027-03-14/foodNeeds" },
  ]);
});

test.each([
  ["2027-02-01", "Due Feb 3"],
  ["2027-02-02", "Due tomorrow"],
  ["2027-02-03", "Due today"],
  ["2027-02-04", "Overdue · was due Feb 3"],
])("on %s, a task that is due February 3 reads %j", (today, expected) => {
  expect(formatDueDate("2027-02-03", today)).toBe(expected);
});
