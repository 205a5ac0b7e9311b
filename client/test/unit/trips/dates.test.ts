import {
  countTripDays,
  formatAge,
  formatDateRange,
  formatDay,
  formatTimestamp,
  formatWeekday,
  getLocalDate,
} from "@trailmuster/contract/dates";
import { DAY_MS } from "@trailmuster/contract/durations";
import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { formatCountdown, formatTripSubtitle } from "@/screens/trips/tripDates";

const NOW_MS = Date.parse("2027-07-04T00:31Z");
const SEED = { seed: 20270704 };
// Santiago changes its clocks at midnight, so some of its days have no 00:00.
const TIME_ZONES = ["America/Los_Angeles", "America/Santiago", "UTC", "Pacific/Auckland"];

const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);
const utcMidnightArbitrary = fc
  .integer({ min: 0, max: 3650 })
  .map(dayCount => Date.parse("2028-01-02") + dayCount * DAY_MS);

function setTimeZone(timeZone: string) {
  vi.stubEnv("TZ", timeZone);
}

function getUtcDate(epochMs: number) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

afterEach(() => vi.unstubAllEnvs());

describe("calendar dates", () => {
  test.each(TIME_ZONES)("2027-08-01 reads Aug 1 in %s", timeZone => {
    setTimeZone(timeZone);
    expect(formatDay("2027-08-01", NOW_MS)).toBe("Aug 1");
  });

  test("no time zone shifts a date or its weekday", () => {
    fc.assert(
      fc.property(timeZoneArbitrary, utcMidnightArbitrary, (timeZone, epochMs) => {
        setTimeZone(timeZone);
        const expected = new Date(epochMs).toLocaleDateString("en-US", {
          timeZone: "UTC",
          weekday: "short",
          month: "short",
          day: "numeric",
          year: "numeric",
        });
        expect(formatWeekday(getUtcDate(epochMs), NOW_MS)).toBe(expected);
      }),
      SEED,
    );
  });

  test("daylight saving time does not change a trip's day count", () => {
    const nightCountArbitrary = fc.integer({ min: 0, max: 400 });
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        utcMidnightArbitrary,
        nightCountArbitrary,
        (timeZone, startMs, nightCount) => {
          setTimeZone(timeZone);
          const startDate = getUtcDate(startMs);
          const endDate = getUtcDate(startMs + nightCount * DAY_MS);
          expect(countTripDays({ startDate, endDate })).toBe(nightCount + 1);
        },
      ),
      SEED,
    );
  });

  test.each([
    ["2027-08-12", "2027-08-12", "Aug 12"],
    ["2027-08-12", "2027-08-16", "Aug 12 – 16"],
    ["2027-08-30", "2027-09-02", "Aug 30 – Sep 2"],
    ["2028-08-12", "2028-08-16", "Aug 12 – 16, 2028"],
    ["2027-12-30", "2028-01-02", "Dec 30, 2027 – Jan 2, 2028"],
  ])("%s to %s reads %s", (startDate, endDate, expected) => {
    expect(formatDateRange(startDate, endDate, NOW_MS)).toBe(expected);
  });
});

describe("today, on the evening of July 3 in Los Angeles", () => {
  test("is the local date, not UTC's", () => {
    setTimeZone("America/Los_Angeles");
    expect(getLocalDate(NOW_MS)).toBe("2027-07-03");
  });

  test.each([
    ["America/Los_Angeles", "Jul 1 – 3 · 4 going"],
    ["Pacific/Auckland", "Jul 1 – 3 · 4 went"],
  ])("in %s, a trip ending July 3 reads %s", (timeZone, expected) => {
    setTimeZone(timeZone);
    const trip = { startDate: "2027-07-01", endDate: "2027-07-03" };
    expect(formatTripSubtitle(trip, 4, NOW_MS)).toBe(expected);
  });

  test.each([
    ["2027-07-12", "In 9 days"],
    ["2027-07-04", "Tomorrow"],
    ["2027-07-03", "Today"],
    ["2027-07-01", "Day 3 of 14"],
  ])("the countdown to %s reads %s", (startDate, expected) => {
    setTimeZone("America/Los_Angeles");
    expect(formatCountdown({ startDate, endDate: "2027-07-14" }, NOW_MS)).toBe(expected);
  });
});

describe("instants", () => {
  test.each([
    ["America/Los_Angeles", "Mar 1, 11:59 PM"],
    ["America/New_York", "Mar 2, 2:59 AM"],
  ])("date and time both come from %s", (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(formatTimestamp(Date.parse("2027-03-02T07:59Z"), NOW_MS)).toBe(expected);
  });

  test("an instant of the local day shows only its time", () => {
    setTimeZone("America/Los_Angeles");
    expect(formatTimestamp(Date.parse("2027-07-03T14:12Z"), NOW_MS)).toBe("7:12 AM");
  });

  test.each([
    [59_000, "just now"],
    [-DAY_MS, "just now"],
    [60_000, "1 minute ago"],
    [2.9 * DAY_MS, "2 days ago"],
  ])("an age of %d ms reads %s", (ageMs, expected) => {
    expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
  });
});
