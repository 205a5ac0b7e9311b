import { getLotteryStatus } from "@trailmuster/contract/lottery";
import { afterEach, expect, test, vi } from "vitest";
import {
  describeScheduleAge,
  formatDeviceTime,
  formatTimeLeft,
  getLotteryLabel,
} from "@/core/lotteryText";
import { buildWindow } from "./permitRecords";

const NOW_MS = Date.parse("2027-01-15T12:00:00Z");
const WINDOW = buildWindow("2027-02-02T04:00:00Z", "2027-03-02T07:59:00Z", "2027-03-15T15:00:00Z");

afterEach(() => vi.unstubAllEnvs());

function getLabel(windows, nowMs: number) {
  return getLotteryLabel(getLotteryStatus(windows, nowMs), nowMs);
}

test.each([
  ["America/Los_Angeles", "2027-03-02T07:59:00Z", "Mar 1, 11:59 PM PST"],
  ["America/New_York", "2027-03-02T07:59:00Z", "Mar 2, 2:59 AM EST"],
  ["America/Los_Angeles", "2027-07-02T06:59:00Z", "Jul 1, 11:59 PM PDT"],
  ["America/Los_Angeles", "2027-01-01T07:00:00Z", "Dec 31, 2026, 11:00 PM PST"],
])("in %s, %s reads %s", (timeZone, instant, expected) => {
  vi.stubEnv("TZ", timeZone);
  // Some ICU versions put a narrow no-break space before AM and PM.
  expect(formatDeviceTime(instant, NOW_MS).replace(/\s/g, " ")).toBe(expected);
});

test.each([
  ["America/Los_Angeles", "Opens Feb 1"],
  ["Pacific/Auckland", "Opens Feb 2"],
])("the badge uses the date in %s", (timeZone, expected) => {
  vi.stubEnv("TZ", timeZone);
  expect(getLabel([WINDOW], NOW_MS)).toBe(expected);
});

test.each([
  [WINDOW.opensAt, "Open now"],
  [WINDOW.closesAt, "Closed"],
  [WINDOW.resultsAt, "No lottery info"],
])("at %s the badge reads %s", (now, expected) => {
  expect(getLabel([WINDOW], Date.parse(now))).toBe(expected);
});

test('an unread feed does not read "No lottery info"', () => {
  expect(getLabel(null, NOW_MS)).toBe("Dates not checked");
});

test.each([
  ["2027-01-17T11:00:00Z", "closes in 1 day"],
  ["2027-01-15T14:59:00Z", "closes in 2 hours"],
  ["2027-01-15T12:00:30Z", "closes in under a minute"],
])("the time left until %s rounds down", (closesAt, expected) => {
  expect(formatTimeLeft(closesAt, NOW_MS)).toBe(expected);
});

test.each([
  ["no lottery", 10, [], null],
  ["no lottery", 40, [], "Updated 40 minutes ago"],
  ["an upcoming lottery", 40, [WINDOW], null],
  ["an upcoming lottery", 180, [WINDOW], "Updated 3 hours ago"],
])(
  "%s, as known %i minutes ago, gives its age only if stale",
  (_name, minutes, windows, expected) => {
    const fetchedAt = new Date(NOW_MS - minutes * 60_000).toISOString();
    expect(describeScheduleAge(getLotteryStatus(windows, NOW_MS), fetchedAt, NOW_MS)).toBe(
      expected,
    );
  },
);
