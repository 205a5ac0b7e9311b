import { describe, expect, test } from "vitest";
import { buildGridCells } from "@/screens/lotteryEntries/grid/gridCells";
import {
  buildClosingHighlight,
  buildWinHighlight,
  suggestTripDates,
} from "@/screens/lotteryEntries/highlights";
import { listWindowChoices } from "@/screens/lotteryEntries/windowChoices";
import { PERMIT_ID } from "../support/crewRecords";
import { buildCrewLottery, buildWindowEntry, FEBRUARY, MARCH, TRIP } from "./crewLottery";

const WIN = { status: "won", wonDate: "2027-07-06", acceptBy: "2027-03-15" };
const SET_DATES = { startDate: "2027-07-06", endDate: "2027-07-11", datesTentative: false };

describe("buildClosingHighlight", () => {
  function getHighlight(now: string) {
    const { lottery, nowMs } = buildCrewLottery([buildWindowEntry("Theo")], now);
    return buildClosingHighlight([lottery, lottery, lottery], "Maya", nowMs);
  }

  test("counts the applications in the open lotteries", () => {
    expect(getHighlight("2027-02-13T08:00")).toMatchObject({
      overline: "Lotteries close in 2 days",
      title: "3 applications across 3 permits",
      needsOwnEntry: true,
    });
  });

  test("is absent once they have closed", () => {
    expect(getHighlight("2027-02-16T08:00")).toBeNull();
  });
});

describe("buildWinHighlight", () => {
  function getHighlight(fields = {}, trip = {}) {
    const entries = [buildWindowEntry("Theo", { ...WIN, ...fields })];
    const { lottery, sources, nowMs } = buildCrewLottery(entries, "2027-02-21T08:00", { trip });
    return buildWinHighlight(lottery.wins[0], sources, nowMs);
  }

  test("offers the organizer the win", () => {
    expect(getHighlight()).toMatchObject({
      overline: "Accept by Mar 15",
      title: "Theo won the Middle Fork for Jul 6",
      canMakeTrip: true,
    });
  });

  test("stops offering a win that is the trip", () => {
    expect(getHighlight({}, { ...SET_DATES, chosenPermitId: PERMIT_ID }).canMakeTrip).toBe(false);
  });

  test.each([
    [4, ["5 are going, but this permit allows 4."]],
    [5, []],
  ])("counts a guest against a group size of %i", (groupSize, expected) => {
    expect(getHighlight({ groupSize }).warnings).toEqual(expected);
  });
});

test.each([
  ["no length to go by", TRIP, [], undefined],
  ["the set trip's length", { ...SET_DATES, startDate: "2027-07-09" }, [], "2027-07-08"],
  [
    "the nearest proposal's length",
    TRIP,
    [
      { startDate: "2027-06-01", endDate: "2027-06-02" },
      { startDate: "2027-07-03", endDate: "2027-07-08" },
    ],
    "2027-07-11",
  ],
])("a trip suggested from a win has %s", (_name, trip, dateOptions, endDate) => {
  expect(suggestTripDates(WIN, trip, dateOptions)).toEqual({ startDate: WIN.wonDate, endDate });
});

test("the grid marks the applications that share a date", () => {
  const entries = [
    buildWindowEntry("Maya", { requestedDates: ["2027-06-28", "2027-07-01"] }),
    buildWindowEntry("Jonas", { requestedDates: ["2027-07-01"] }),
    buildWindowEntry("Priya", { requestedDates: ["2027-07-09"] }),
    buildWindowEntry("Theo", { requestedDates: ["2027-07-09"], status: "lost" }),
  ];
  const { lottery, nowMs } = buildCrewLottery(entries, "2027-02-10T08:00");

  expect([...buildGridCells(lottery, nowMs).values()]).toMatchObject([
    { label: "Jun 28 +1", hasSharedDate: true },
    { label: "Jul 1", hasSharedDate: true },
    { label: "Jul 9", hasSharedDate: false },
    { label: "Lost", hasSharedDate: false },
  ]);
});

describe("listWindowChoices", () => {
  const nowMs = Date.parse("2027-02-10T08:00");
  const dailyRuns = [10, 11].map(day => ({
    id: `daily-${day}`,
    opensAt: `2027-02-${day}T06:00`,
    closesAt: `2027-02-${day}T18:00`,
    resultsAt: null,
  }));

  test("offers the season before today's daily run", () => {
    expect(listWindowChoices([...dailyRuns, FEBRUARY], "applied", nowMs)).toEqual([
      FEBRUARY,
      dailyRuns[0],
    ]);
  });

  test("does not offer next month's run beside the open one", () => {
    expect(listWindowChoices([FEBRUARY, MARCH], "applied", nowMs)).toEqual([FEBRUARY]);
  });
});
