import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import { describe, expect, test } from "vitest";
import { listApplicants } from "@/core/applicants";
import { summarizeEntries, summarizeWinners } from "@/screens/lotteryEntries/entrySummary";
import { buildEntry, buildMember, PERMIT_ID } from "./support/crewRecords";

// Times without an offset are local, so these tests hold in every time zone.
const FEBRUARY_WINDOW = {
  permitId: PERMIT_ID,
  opensAt: "2027-02-01T08:00",
  closesAt: "2027-02-15T20:00",
  resultsAt: "2027-02-20T08:00",
  fetchedAt: "2027-01-01T08:00",
};
const MARCH_WINDOW = {
  ...FEBRUARY_WINDOW,
  opensAt: "2027-03-01T08:00",
  closesAt: "2027-03-12T20:00",
  resultsAt: null,
};
const MEMBERS = [
  ...["Maya", "Jonas", "Priya", "Theo"].map(name => buildMember(name)),
  buildMember("Sam", { status: "invited" }),
  buildMember("Lena", { status: "left" }),
];

function buildFebruaryEntry(userId: string, fields: Partial<LotteryEntry> = {}) {
  return buildEntry(userId, { windowOpensAt: FEBRUARY_WINDOW.opensAt, ...fields });
}

function getSummary(
  entries: LotteryEntry[],
  now: string,
  windows = [FEBRUARY_WINDOW, MARCH_WINDOW],
) {
  return summarizeEntries(listApplicants(MEMBERS, entries, PERMIT_ID), windows, Date.parse(now));
}

describe("summarizeEntries", () => {
  const applications = ["Maya", "Jonas", "Priya"].map(name => buildFebruaryEntry(name));

  test.each([
    ["2027-02-13T02:00", "3 of 4 applied · closes in 2 days"],
    ["2027-02-15T15:00", "3 of 4 applied · closes in 5 hours"],
    ["2027-02-15T20:00", "3 of 4 applied · results Feb 20"],
    ["2027-02-20T08:00", "3 of 4 applied · results are out"],
  ])("at %s it reads %j", (now, expected) => {
    expect(getSummary(applications, now)).toBe(expected);
  });

  test("gives only the count when no window is known", () => {
    expect(getSummary([buildEntry("Maya")], "2027-02-10T08:00", [])).toBe("1 of 4 applied");
  });

  test("ignores other permits and former members", () => {
    const entries = [
      buildFebruaryEntry("Maya", { permitId: "FAC-2-2" }),
      buildFebruaryEntry("Lena"),
    ];
    expect(getSummary(entries, "2027-02-10T08:00")).toBeNull();
  });

  test("does not count an earlier window's entries", () => {
    const entries = [...applications, buildEntry("Theo", { windowOpensAt: MARCH_WINDOW.opensAt })];
    expect(getSummary(entries, "2027-03-02T08:00")).toBe("1 of 4 applied · closes in 10 days");
  });

  test("does not count an entry that was saved before the first window opened", () => {
    expect(getSummary([buildEntry("Maya")], "2027-02-10T08:00")).toBeNull();
  });

  test("keeps an earlier window's win and its deadline", () => {
    const win = buildFebruaryEntry("Priya", { status: "won", acceptBy: "2027-03-05" });
    expect(getSummary([win], "2027-03-02T08:00")).toBe("Earlier lottery · accept by Mar 5");
  });

  test("reports an accepted win", () => {
    const entries = [...applications, buildFebruaryEntry("Theo", { status: "accepted" })];
    expect(getSummary(entries, "2027-02-21T08:00")).toBe("4 of 4 applied · accepted");
  });

  test("reports that nobody won once every entry is lost", () => {
    const entries = [buildFebruaryEntry("Maya", { status: "lost" })];
    expect(getSummary(entries, "2027-02-21T08:00")).toBe("1 of 4 applied · nobody won");
  });
});

test.each([
  [[], null],
  [["Priya"], "Priya won"],
  [["Maya", "Priya"], "Maya and Priya won"],
  [["Maya", "Jonas", "Priya"], "Maya and 2 others won"],
])("summarizeWinners of %j is %j", (names, expected) => {
  const entries = [buildEntry("Theo"), ...names.map(name => buildEntry(name, { status: "won" }))];
  expect(summarizeWinners(listApplicants(MEMBERS, entries, PERMIT_ID))).toBe(expected);
});
