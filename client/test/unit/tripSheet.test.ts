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
  planItems: [],
  vehicles: [],
  safety: [],
  gear: [
    { name: "Pot, 2L", quantity: 1, assigneeId: "Priya", everyoneBrings: false },
    { name: "Fuel", quantity: 2, assigneeId: "Priya", everyoneBrings: false },
    { name: "Headlamp", quantity: 1, assigneeId: null, everyoneBrings: true },
    { name: "Filter", quantity: 1, assigneeId: null, everyoneBrings: false },
  ],
};

function getSheetText(overrides = {}, options = {}) {
  return formatTripSheet(buildTripSheet({ ...PLAN, ...overrides }, options));
}

test("the sheet has the dates, place, joined crew and permit holder, and no notes", () => {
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

PERMIT
Granite Basin (held by Priya)`);
});

test("the notes are appended on request", () => {
  expect(getSheetText({}, { includeNotes: true })).toBe(`${getSheetText()}

NOTES
Blue van.
Call the ranger if we're not out by Thursday.`);
});

test("who brings what is appended on request", () => {
  expect(getSheetText({}, { includeGear: true })).toBe(`${getSheetText()}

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
  expect(
    getSheetText({ trip, permits: [], gear: [] }, { includeGear: true, includeNotes: true }),
  ).toBe(`Granite loop

WHEN
Sunday, August 1, 2027

CREW OF 2
- Maya (organizer)
- Priya

PERMIT
No permit is recorded as held.`);
});

test("a lost permit is not named", () => {
  const entries = [buildEntry("Priya", { status: "lost" })];
  expect(getSheetText({ entries })).not.toContain("Granite Basin");
});

test("a win of another permit than the chosen one is not named", () => {
  const trip = { ...PLAN.trip, chosenPermitId: "FAC-200-200" };
  expect(getSheetText({ trip })).toContain("No permit is recorded as held.");
});

test("guests are counted and named with their host", () => {
  const members = [...PLAN.members, buildMember("Ivy", { userId: null, hostId: "Maya" })];
  expect(getSheetText({ members })).toContain(
    "CREW OF 3\n- Maya (organizer)\n- Priya\n- Ivy (Maya's guest)",
  );
});

test("camps are listed by night, without meals", () => {
  const planItems = [
    { date: "2027-08-02", kind: "camp", title: "Upper lake" },
    { date: "2027-08-01", kind: "dinner", title: "Curry" },
    { date: "2027-08-01", kind: "camp", title: "Lower lake" },
  ];
  expect(getSheetText({ planItems })).toBe(`${getSheetText()}

CAMPS
- Sun, Aug 1: Lower lake
- Mon, Aug 2: Upper lake`);
});

test("a vehicle has its plate", () => {
  const vehicles = [{ kind: "car", name: "Grey Tacoma", plate: "ID 1A 23456" }];
  expect(getSheetText({ vehicles })).toContain("CARS\n- Grey Tacoma, ID 1A 23456");
});

test("the times are in the trip's zone, with whom to call", () => {
  const safety = {
    dueOutAt: "2027-08-04T21:00:00.000Z",
    callForHelpAt: "2027-08-05T18:00:00.000Z",
    timeZone: "America/Boise",
    whoToCall: "The sheriff",
  };
  expect(getSheetText({ safety: [safety] })).toContain(`IF WE'RE LATE
Due out: Wed, Aug 4, 3 PM MDT
If you have heard nothing by Thu, Aug 5, noon MDT, call:
The sheriff

`);
});

test("a holder who left is not named", () => {
  const entries = [buildEntry("Lena", { status: "accepted" })];
  expect(getSheetText({ entries })).toContain("Granite Basin (holder left the trip)");
});
