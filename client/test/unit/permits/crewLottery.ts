import { listCrewLotteries } from "@/screens/lotteryEntries/crewLotteries";
import { buildEntry, buildMember, PERMIT_ID } from "../support/crewRecords";

// Times without an offset are local, so tests of these hold in every time zone.
export const FEBRUARY = {
  id: "february",
  opensAt: "2027-02-01T08:00",
  closesAt: "2027-02-15T20:00",
  resultsAt: "2027-02-20T08:00",
};
export const MARCH = {
  id: "march",
  opensAt: "2027-03-01T08:00",
  closesAt: "2027-03-12T20:00",
  resultsAt: null,
};

/** Four can apply. With Maya's guest, five are going. */
export const MEMBERS = [
  buildMember("Maya", { role: "organizer", rsvp: "going" }),
  ...["Jonas", "Priya", "Theo"].map(name => buildMember(name, { rsvp: "going" })),
  buildMember("Ivy", { userId: null, hostId: "Maya", rsvp: "going" }),
  buildMember("Sam", { status: "invited" }),
  buildMember("Lena", { status: "left" }),
];

export const TRIP = {
  startDate: "2027-06-15",
  endDate: "2027-08-15",
  datesTentative: true,
  chosenPermitId: null,
};

export function buildWindowEntry(
  name: string,
  fields = {},
  window: { id: string; opensAt: string } = FEBRUARY,
) {
  return buildEntry(name, { windowId: window.id, windowOpensAt: window.opensAt, ...fields });
}

/** Maya's view of a trip with one permit. */
export function buildCrewLottery(
  entries,
  now: string,
  { windows = [FEBRUARY, MARCH], trip = {} } = {},
) {
  const nowMs = Date.parse(now);
  const sources = {
    trip: { ...TRIP, ...trip },
    actor: { memberId: "Maya", role: "organizer" },
    members: MEMBERS,
    permits: [{ permitId: PERMIT_ID, permitName: "Middle Fork of the Salmon (4 Rivers)" }],
    entries,
  };
  const [lottery] = listCrewLotteries(sources, new Map([[PERMIT_ID, { windows }]]), nowMs);
  return { lottery, sources, nowMs };
}
