import { memberSchema } from "@trailmuster/contract/members";

export const [ANA, BEN, CASS, IVY] = ["a", "b", "c", "d"].map(
  digit => `00000000-0000-4000-8000-00000000000${digit}`,
);

export function buildMember(id, displayName, fields = {}) {
  const nulls = { userId: null, joinedAt: null, inviteId: null, avatarUrl: null };
  return memberSchema.parse({
    id,
    tripId: "trip",
    role: "member",
    status: "joined",
    displayName,
    ...nulls,
    ...fields,
  });
}

export const MEMBERS = [
  buildMember(ANA, "Ana"),
  buildMember(BEN, "Ben"),
  buildMember(CASS, "Cass"),
];

export function buildSplit(mode, valuesById) {
  return {
    mode,
    parts: Object.entries(valuesById).map(([memberId, value]) => ({ memberId, value })),
  };
}

/** Ana paid $90.00 for the three members. */
export function buildExpense(fields = {}) {
  return {
    id: "groceries",
    title: "Groceries",
    amount: 9000,
    paidBy: ANA,
    date: "2027-07-04",
    split: buildSplit("shares", { [ANA]: 1, [BEN]: 1, [CASS]: 1 }),
    createdBy: ANA,
    createdAt: "2027-07-04T10:00:00.000Z",
    ...fields,
  };
}

/** The trip as Ana sees it. */
export function buildView(fields = {}) {
  const actor = { memberId: ANA, role: "member", guestIds: [] };
  return {
    trip: { id: "trip", currency: "USD" },
    actor,
    members: MEMBERS,
    expenses: [],
    ...fields,
  };
}
