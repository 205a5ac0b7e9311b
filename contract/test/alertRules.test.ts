import { describe, expect, test } from "vitest";
import { selectAlertEvents } from "../src/alertAudience";
import { listAlertEvents } from "../src/alertEvents";
import { composeAlertText } from "../src/alertText";
import { hasDailyLottery } from "../src/dailyLottery";
import { DAY_MS, HOUR_MS } from "../src/durations";

const NOW_MS = Date.parse("2027-02-01T08:00:00Z");
const WATCH = { notify: true, createdAt: "2027-01-01T00:00:00.000Z" };

function createWindow(opensInDays: number, durationHours = 12) {
  const opensAtMs = NOW_MS + opensInDays * DAY_MS;
  return {
    opensAt: new Date(opensAtMs).toISOString(),
    closesAt: new Date(opensAtMs + durationHours * HOUR_MS).toISOString(),
    resultsAt: null,
  };
}

function listEvents(windows, acceptDeadlines = []) {
  return listAlertEvents({ id: "FAC-1-1", name: "Half Dome", windows }, acceptDeadlines, NOW_MS);
}

function listOpeningAlertDays(windows, pastAlerts = []) {
  return selectAlertEvents(listEvents(windows), { watch: WATCH, entries: [], pastAlerts }, NOW_MS)
    .filter(event => event.kind === "opens")
    .map(event => (Date.parse(event.opensAt) - NOW_MS) / DAY_MS);
}

describe("daily lotteries", () => {
  test.each([
    { days: [0, 1, 2], hours: 12, expected: true },
    { days: [2, 0, 1], hours: 24, expected: true },
    { days: [0, 1], hours: 12, expected: false },
    { days: [0, 1, 3], hours: 12, expected: false },
    { days: [0, 0.5, 1, 1.5], hours: 2, expected: false },
    { days: [0, 7, 14], hours: 12, expected: false },
    { days: [0, 1, 2], hours: 72, expected: false },
  ])("windows of $hours hours on days $days are daily: $expected", ({ days, hours, expected }) => {
    expect(hasDailyLottery(days.map(day => createWindow(day, hours)))).toBe(expected);
  });

  test("a daily alert does not suppress the permit's seasonal lottery", () => {
    const windows = [createWindow(1), createWindow(2), createWindow(3), createWindow(2.5, 240)];

    expect(listOpeningAlertDays(windows)).toEqual([1, 2.5]);
  });

  test("a seasonal alert does not suppress the permit's daily lottery", () => {
    const windows = [createWindow(1, 240), createWindow(2), createWindow(3), createWindow(4)];

    expect(listOpeningAlertDays(windows)).toEqual([1, 2]);
  });

  test("an alert sent before the feed listed a third day counts as the daily alert", () => {
    const pastAlerts = listEvents([createWindow(0)]);
    const windows = [createWindow(0), createWindow(1), createWindow(2)];

    expect(listOpeningAlertDays(windows, pastAlerts)).toEqual([]);
  });
});

test("an acceptance recorded on another trip stops the accept reminder", () => {
  const win = { status: "won", acceptBy: "2027-03-20", windowId: "season", windowOpensAt: null };
  const entries = [win, { ...win, status: "accepted", acceptBy: null }];

  const events = selectAlertEvents(listEvents([], [win]), { entries, pastAlerts: [] }, NOW_MS);

  expect(events).toEqual([]);
});

test("an earlier year's acceptance does not stop the reminder of a win with no window", () => {
  const win = { status: "won", acceptBy: "2027-03-20", windowId: null, windowOpensAt: null };
  const entries = [win, { ...win, status: "accepted", acceptBy: "2026-03-20" }];

  const events = selectAlertEvents(listEvents([], [win]), { entries, pastAlerts: [] }, NOW_MS);

  expect(events).toMatchObject([{ kind: "accept" }]);
});

describe("alert text", () => {
  test.each([
    ["America/Los_Angeles", /Mon, Mar 1, 11:59\sPM PST/],
    ["America/New_York", /Tue, Mar 2, 2:59\sAM EST/],
  ])("a closing date and time both come from %s", (timeZone, expected) => {
    const [event] = listEvents([{ ...createWindow(0), closesAt: "2027-03-02T07:59:00.000Z" }]);

    expect(composeAlertText(event, timeZone).body).toMatch(expected);
  });

  test.each(["Pacific/Honolulu", "Pacific/Auckland"])(
    "an accept-by date is kept in %s",
    timeZone => {
      const [event] = listEvents([], [{ windowOpensAt: null, acceptBy: "2027-03-20" }]);

      expect(composeAlertText(event, timeZone).body).toContain("Sat, Mar 20");
    },
  );
});
