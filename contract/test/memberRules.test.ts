import fc from "fast-check";
import { expect, test } from "vitest";
import { ApiError } from "../src/errors";
import { applyMemberPatch, buildGuest, findNamesakeGuest } from "../src/memberRules";
import { getSettlingMemberId } from "../src/members";

const guest = buildGuest({
  id: "guest",
  tripId: "trip",
  hostId: "host",
  displayName: "Ivy Chen",
  paysOwnWay: true,
  joinedAt: "2027-01-01T00:00:00.000Z",
});
const host = { ...guest, id: "host", userId: "host", hostId: null, paysOwnWay: false };

const ACTORS = [
  { memberId: "host", role: "member", guestIds: ["guest"] },
  { memberId: "organizer", role: "organizer", guestIds: ["guest"] },
  { memberId: "other", role: "member", guestIds: [] },
] as const;

/** Returns undefined if the rule refuses. */
function tryPatch(actor, member, patch) {
  try {
    return applyMemberPatch(actor, member, patch);
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}

test.each([
  { member: host, patch: { rsvp: "maybe" }, editorIds: ["host"] },
  { member: host, patch: { phone: "555" }, editorIds: ["host"] },
  { member: host, patch: { displayName: "Kit" }, editorIds: [] },
  { member: host, patch: { paysOwnWay: true }, editorIds: [] },
  { member: guest, patch: { rsvp: "maybe" }, editorIds: ["host", "organizer"] },
  { member: guest, patch: { displayName: "Kit" }, editorIds: ["host", "organizer"] },
  { member: guest, patch: { payTo: "Cash" }, editorIds: ["host"] },
  { member: guest, patch: { paysOwnWay: false }, editorIds: ["host"] },
  { member: { ...guest, status: "left" }, patch: { paysOwnWay: false }, editorIds: [] },
])(
  "$patch on $member.id ($member.status) is open to $editorIds",
  ({ member, patch, editorIds }) => {
    const editors = ACTORS.filter(actor => tryPatch(actor, member, patch));

    expect(editors.map(actor => actor.memberId)).toEqual(editorIds);
  },
);

test("no edit puts a guest's balance on anyone but the guest or the editor", () => {
  const patchArbitrary = fc.record(
    { paysOwnWay: fc.boolean(), rsvp: fc.constantFrom("going", "maybe"), payTo: fc.string() },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...ACTORS),
      fc.boolean(),
      patchArbitrary,
      (actor, paysOwnWay, patch) => {
        const before = { ...guest, paysOwnWay };
        const after = tryPatch(actor, before, patch) ?? before;

        expect([getSettlingMemberId(before), guest.id, actor.memberId]).toContain(
          getSettlingMemberId(after),
        );
      },
    ),
    { seed: 1 },
  );
});

test.each([
  { name: "ivy  chen", isMatch: true },
  { name: "Ivy", isMatch: true },
  { name: "Ivy Park", isMatch: false },
  { name: "Iv", isMatch: false },
  { name: "", isMatch: false },
])("'$name' may be the guest Ivy Chen: $isMatch", ({ name, isMatch }) => {
  expect(findNamesakeGuest([host, guest], name)).toBe(isMatch ? guest : undefined);
});
