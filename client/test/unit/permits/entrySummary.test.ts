import { describe, expect, test } from "vitest";
import { getWinBadge, summarizeEntries } from "@/screens/lotteryEntries/entrySummary";
import { buildEntry, PERMIT_ID } from "../support/crewRecords";
import { buildCrewLottery, buildWindowEntry, FEBRUARY, MARCH } from "./crewLottery";

function getSummary(entries, now: string, options = {}) {
  const { lottery, nowMs } = buildCrewLottery(entries, now, options);
  return summarizeEntries(lottery, nowMs);
}

describe("summarizeEntries", () => {
  const applications = ["Maya", "Jonas", "Priya"].map(name => buildWindowEntry(name));

  test.each([
    ["2027-02-13T02:00", "3 of 4 applied · closes in 2 days"],
    ["2027-02-15T15:00", "3 of 4 applied · closes in 5 hours"],
    ["2027-02-15T20:00", "3 of 4 applied · results Feb 20"],
    ["2027-02-20T08:00", "3 of 4 applied · results are out"],
  ])("at %s it reads %j", (now, expected) => {
    expect(getSummary(applications, now)).toBe(expected);
  });

  test("stays with the crew's window after the next one opens", () => {
    expect(getSummary(applications, "2027-03-02T08:00")).toBe("3 of 4 applied · results are out");
  });

  test("keeps a season's entries when someone enters a daily run before its results", () => {
    const daily = {
      id: "daily",
      opensAt: "2027-02-17T06:00",
      closesAt: "2027-02-17T18:00",
      resultsAt: "2027-02-17T19:00",
    };
    const entries = [...applications, buildWindowEntry("Theo", {}, daily)];
    expect(getSummary(entries, "2027-02-20T09:00", { windows: [FEBRUARY, daily] })).toBe(
      "4 of 4 applied · results are out",
    );
  });

  test("gives only the count for an entry that has not joined a window", () => {
    expect(getSummary([buildEntry("Maya")], "2027-02-10T08:00")).toBe("1 of 4 applied");
  });

  test("ignores other permits and former members", () => {
    const entries = [buildWindowEntry("Maya", { permitId: "FAC-2-2" }), buildWindowEntry("Lena")];
    expect(getSummary(entries, "2027-02-10T08:00")).toBeNull();
  });

  test("does not count an earlier window's entries once someone enters a later one", () => {
    const entries = [...applications, buildWindowEntry("Theo", {}, MARCH)];
    expect(getSummary(entries, "2027-03-02T08:00")).toBe("1 of 4 applied · closes in 10 days");
  });

  test("keeps an earlier window's win and its deadline", () => {
    const win = buildWindowEntry("Priya", { status: "won", acceptBy: "2027-03-05" });
    const entries = [win, buildWindowEntry("Theo", {}, MARCH)];
    expect(getSummary(entries, "2027-03-02T08:00")).toBe("1 of 4 applied · accept by Mar 5");
  });

  test("reports an accepted win", () => {
    const entries = [...applications, buildWindowEntry("Theo", { status: "accepted" })];
    expect(getSummary(entries, "2027-02-21T08:00")).toBe("4 of 4 applied · accepted");
  });

  test("names the holder of the chosen permit", () => {
    const entries = [buildWindowEntry("Theo", { status: "accepted", groupSize: 12 })];
    expect(getSummary(entries, "2027-02-21T08:00", { trip: { chosenPermitId: PERMIT_ID } })).toBe(
      "Theo holds it, for 12 people",
    );
  });

  test.each([
    [["lost"], "1 of 4 applied · 1 lost"],
    [["lost", "applied", "applied"], "3 of 4 applied · 1 lost, 2 yet to report"],
    [["lost", "lost", "lost", "lost"], "4 of 4 applied · nobody won"],
  ])("says only what is known of the statuses %j", (statuses, expected) => {
    const names = ["Maya", "Jonas", "Priya", "Theo"];
    const entries = statuses.map((status, index) => buildWindowEntry(names[index], { status }));
    expect(getSummary(entries, "2027-02-21T08:00")).toBe(expected);
  });
});

describe("getWinBadge", () => {
  function getBadge(entries) {
    return getWinBadge(buildCrewLottery(entries, "2027-03-10T08:00").lottery.wins, "2027-03-10");
  }

  test.each([
    [[], undefined],
    [["Priya"], "Priya won"],
    [["Maya", "Priya"], "Maya and Priya won"],
    [["Maya", "Jonas", "Priya"], "Maya and 2 others won"],
  ])("for the winners %j reads %j", (names, expected) => {
    const entries = [buildEntry("Theo"), ...names.map(name => buildEntry(name, { status: "won" }))];
    expect(getBadge(entries)?.label).toBe(expected);
  });

  test.each([
    ["Priya", { acceptBy: "2027-03-10" }, { label: "Priya won", tint: "green" }],
    ["Priya", { acceptBy: "2027-03-09" }, { label: "Not confirmed", tint: "amber" }],
    ["Priya", { wonDate: "2027-03-09" }, { label: "Past win", tint: "neutral" }],
    ["Lena", {}, { label: "Holder left", tint: "amber" }],
  ])("for a win by %s with %j is %j", (name, fields, expected) => {
    expect(getBadge([buildEntry(name, { status: "won", ...fields })])).toEqual(expected);
  });
});
