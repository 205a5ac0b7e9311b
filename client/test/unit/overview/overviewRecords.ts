import { buildLedger, sumCosts } from "@trailmuster/contract/ledger";
import { findActor } from "@/core/members";
import { FEBRUARY, MEMBERS } from "../permits/crewLottery";
import { PERMIT_ID } from "../support/crewRecords";

export const TENTATIVE = { startDate: "2027-06-15", endDate: "2027-08-15", datesTentative: true };
export const PERMITS = [
  { permitId: PERMIT_ID, permitName: "Middle Fork of the Salmon (4 Rivers)" },
];

/** Jonas paid $168.00 for himself and Maya. */
export const EXPENSE = {
  title: "Groceries",
  amount: 16800,
  paidBy: "Jonas",
  id: "groceries",
  split: { mode: "shares", parts: ["Maya", "Jonas"].map(memberId => ({ memberId, value: 1 })) },
};

export function buildItem(fields = {}) {
  return { assigneeId: null, everyoneBrings: false, packed: false, packedBy: [], ...fields };
}

export function buildPlanItem(kind: string, title: string, fields = {}) {
  return { id: title, date: "2027-07-08", kind, title, time: null, memberIds: [], ...fields };
}

export function buildTask(title: string, fields = {}) {
  const defaults = { assigneeId: "Maya", everyone: false, dueDate: null, done: false, doneBy: [] };
  return { id: title, title, ...defaults, ...fields };
}

/** Maya's view of a trip on July 6 to 11, 2027. */
export function buildSources({ trip = {}, members = MEMBERS, expenses = [], ...fields } = {}) {
  return {
    trip: {
      id: "trip",
      startDate: "2027-07-06",
      endDate: "2027-07-11",
      datesTentative: false,
      chosenPermitId: null,
      currency: "USD",
      locationText: "",
      lat: null,
      notes: "",
      ...trip,
    },
    actor: findActor(members, "Maya"),
    members,
    permits: [],
    entries: [],
    dateOptions: [],
    dateVotes: [],
    gear: [],
    planItems: [],
    tasks: [],
    vehicles: [],
    files: [],
    safety: [],
    expenses,
    savedPermits: new Map([[PERMIT_ID, { windows: [FEBRUARY] }]]),
    ledger: buildLedger(sumCosts(expenses), members),
    checkOut: { status: "none" },
    ...fields,
  };
}
