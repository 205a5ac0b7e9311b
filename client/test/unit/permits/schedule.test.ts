import { expect, test } from "vitest";
import { buildTimelineSteps, findFollowingWindow } from "@/screens/permits/detail/schedule";
import { buildWindow } from "./permitRecords";

const WINDOW = buildWindow("2027-02-01T00:00:00Z", "2027-03-01T00:00:00Z", "2027-03-15T00:00:00Z");

function describeSteps(window, now: string) {
  return buildTimelineSteps(window, Date.parse(now)).map(step => `${step.label} ${step.progress}`);
}

test.each([
  ["2027-01-01T00:00:00Z", ["Opens next", "Closes later", "Results later"]],
  [WINDOW.opensAt, ["Opened passed", "Closes next", "Results later"]],
  [WINDOW.closesAt, ["Opened passed", "Closed passed", "Results next"]],
  [WINDOW.resultsAt, ["Opened passed", "Closed passed", "Results passed"]],
])("the timeline at %s", (now, expected) => {
  expect(describeSteps(WINDOW, now)).toEqual(expected);
});

test("results without a date are never the next step", () => {
  expect(describeSteps({ ...WINDOW, resultsAt: null }, WINDOW.closesAt)[2]).toBe("Results later");
});

test("the following window skips the rest of a daily lottery", () => {
  const dailyWindows = [1, 2, 3].map(day =>
    buildWindow(`2027-01-0${day}T13:00:00Z`, `2027-01-0${day}T23:00:00Z`),
  );
  expect(findFollowingWindow([...dailyWindows, WINDOW], dailyWindows[0])).toBe(WINDOW);
});
