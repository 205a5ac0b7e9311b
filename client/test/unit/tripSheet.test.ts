import { expect, test } from "vitest";
import { buildTripSheet, formatTripSheet } from "@/screens/tripSheet/tripSheet";
import { buildEntry, buildMember, PERMIT_ID } from "./support/crewRecords";

const PLAN = {
  trip: {
    name: "Granite loop",
    type: "backpacking",
    startDate: "2027-08-01",
    endDate: "2027-08-04",
    locationText: "North trailhead",
    lat: 47.5,
    lon: -120.8207,
    notes: "Blue van.\nCall the ranger if we're not out by Thursday.",
  },
  members: [
    buildMember("Priya"),
    buildMember("Maya", { role: "organizer" }),
    buildMember("Sam", { status: "invited" }),
    buildMember("Lena", { status: "left" }),
  ],
  permits: [{ permitId: PERMIT_ID, permitName: "Granite Basin" }],
  entries: [buildEntry("Priya", { status: "accepted", note: "Confirmation 1234" })],
  gear: [
    { name: "Pot, 2L", quantity: 1, assigneeId: "Priya", everyoneBrings: false },
    { name: "Fuel", quantity: 2, assigneeId: "Priya", everyoneBrings: false },
    { name: "Headlamp", quantity: 1, assigneeId: null, everyoneBrings: true },
    { name: "Filter", quantity: 1, assigneeId: null, everyoneBrings: false },
  ],
};

function getSheetText(overrides = {}, includeGear = false) {
  return formatTripSheet(buildTripSheet({ ...PLAN, ...overrides }, { includeGear }));
}

test("the sheet has the dates, place, joined crew, permit holder and notes", () => {
  expect(getSheetText()).toBe(`Granite loop (backpacking)

WHEN
Start: Sunday, August 1, 2027
End: Wednesday, August 4, 2027

WHERE
North trailhead
Coordinates: 47.5, -120.8207

CREW OF 2
- Maya (organizer)
- Priya

PERMITS
- Granite Basin (held by Priya)

NOTES
Blue van.
Call the ranger if we're not out by Thursday.`);
});

test("who brings what is appended on request", () => {
  expect(getSheetText({}, true)).toBe(`${getSheetText()}

WHO BRINGS WHAT
- Priya: Pot, 2L; Fuel x2
- Everyone: Headlamp
- Unclaimed: Filter`);
});

test("a winner who has not accepted is not called the holder", () => {
  const entries = [buildEntry("Maya", { status: "won" })];
  expect(getSheetText({ entries })).toContain("Granite Basin (won by Maya, not yet accepted)");
});

test("empty sections are omitted", () => {
  const trip = {
    ...PLAN.trip,
    type: "other",
    endDate: "2027-08-01",
    locationText: "",
    lat: null,
    lon: null,
    notes: "",
  };
  expect(getSheetText({ trip, permits: [], gear: [] }, true)).toBe(`Granite loop

WHEN
Sunday, August 1, 2027

CREW OF 2
- Maya (organizer)
- Priya`);
});
