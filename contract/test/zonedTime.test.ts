import fc from "fast-check";
import { expect, test } from "vitest";
import { MINUTE_MS } from "../src/durations";
import { formatZonedTime, getClockTime, toZonedInstant } from "../src/zonedTime";

test.each([
  ["2027-07-11T21:00:00Z", "America/Boise", "Sun, Jul 11, 3 PM MDT"],
  ["2027-07-11T21:00:00Z", "America/Phoenix", "Sun, Jul 11, 2 PM MST"],
  ["2027-07-11T21:00:00Z", "Pacific/Auckland", "Mon, Jul 12, 9 AM GMT+12"],
  ["2027-03-02T07:59:00Z", "America/Los_Angeles", "Mon, Mar 1, 11:59 PM PST"],
  ["2027-03-02T08:00:00Z", "America/Los_Angeles", "Tue, Mar 2, 12 AM PST"],
  ["2027-11-07T07:30:00Z", "America/Denver", "Sun, Nov 7, 1:30 AM MDT"],
  ["2027-11-07T08:30:00Z", "America/Denver", "Sun, Nov 7, 1:30 AM MST"],
  ["2027-07-11T12:00:00Z", "A zone of a later release", "Sun, Jul 11, noon UTC"],
])("%s in %s reads %s", (instant, timeZone, expected) => {
  expect(formatZonedTime(instant, timeZone)).toBe(expected);
});

test.each([
  ["before the clocks go forward", "2027-03-13", "15:00", "2027-03-13T22:00:00.000Z"],
  ["that the change skips", "2027-03-14", "02:30", "2027-03-14T09:30:00.000Z"],
  ["after the clocks go forward", "2027-03-14", "15:00", "2027-03-14T21:00:00.000Z"],
  ["that the change repeats", "2027-11-07", "01:30", "2027-11-07T07:30:00.000Z"],
  ["after the clocks go back", "2027-11-07", "12:00", "2027-11-07T19:00:00.000Z"],
])("a Denver time %s has the right instant", (_name, date, time, expected) => {
  expect(toZonedInstant({ date, time }, "America/Denver")).toBe(expected);
});

test("a clock time that exists reads the same after it is stored as an instant", () => {
  const zones = [
    "America/Denver",
    "Pacific/Honolulu",
    "Pacific/Auckland",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
  ];
  const property = fc.property(
    fc.constantFrom(...zones),
    fc.nat(365 * 24 * 60),
    (timeZone, minutes) => {
      const clockTime = getClockTime(Date.parse("2027-01-01") + minutes * MINUTE_MS, timeZone);
      const instant = toZonedInstant(clockTime, timeZone);
      expect(getClockTime(Date.parse(instant), timeZone)).toEqual(clockTime);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
});
