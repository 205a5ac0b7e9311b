import { inviteSummarySchema } from "@trailmuster/contract/invites";
import { MEMBER_STATUSES } from "@trailmuster/contract/members";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { assignInitials } from "@/core/initials";
import { getMemberNames } from "@/core/members";
import { buildCrewList } from "@/screens/crew/crewList";
import { planInvites } from "@/screens/invites/invitePlan";
import { buildMember } from "../support/crewRecords";

const NOW = "2027-03-01T00:00:00.000Z";
const EXPIRED = { expiresAt: NOW };

function buildInvite(id: string, label: string, fields: object = {}) {
  const expiresAt = "2027-03-05T00:00:00.000Z";
  const defaults = { tripId: "trip", createdBy: "Maya", status: "active", usedBy: null, expiresAt };
  return inviteSummarySchema.parse({ ...defaults, id, label, ...fields });
}

function buildGuest(displayName: string, hostId: string, fields: object = {}) {
  return buildMember(displayName, { userId: null, hostId, ...fields });
}

function listRows(members, invites = []) {
  return buildCrewList(members, invites, Date.parse(NOW)).map(({ name, status, subtitle }) =>
    [name, status, subtitle].filter(Boolean).join(": "),
  );
}

test("lists the organizer, the joined with their guests, the invited, then the rest", () => {
  const members = [
    buildMember("Ana", { status: "left", hasDeparted: true }),
    buildMember("Leo", { status: "declined" }),
    buildGuest("Ollie", "Jonas"),
    buildMember("Jonas", { rsvp: "maybe" }),
    buildMember("Maya", { role: "organizer", joinedAt: NOW }),
  ];

  expect(
    listRows(members, [buildInvite("old", "Kit", EXPIRED), buildInvite("new", "Sam")]),
  ).toEqual([
    "Maya: organizer",
    "Jonas: maybe",
    "Ollie: joined: Guest of Jonas",
    "Sam: invited",
    "Kit: expired",
    "Leo: declined",
    "Ana: left",
  ]);
});

test("an organizer who is a maybe shows both", () => {
  const maya = buildMember("Maya", { role: "organizer", rsvp: "maybe" });

  expect(listRows([maya], [])).toEqual(["Maya: organizer: Maybe"]);
});

test("omits whoever was removed or only ever opened a code", () => {
  const members = [
    buildMember("Ana", { status: "left", hasDeparted: true, isRemoved: true }),
    buildMember("Leo", { status: "left" }),
  ];

  expect(listRows(members)).toEqual([]);
});

test.each([{ label: "" }, { status: "used" }, { status: "revoked" }])(
  "omits an unopened invite with %o",
  fields => {
    expect(listRows([], [buildInvite("first", "Sam", fields)])).toEqual([]);
  },
);

describe("an opened invite", () => {
  const members = [buildMember("Samuel", { status: "invited", inviteId: "first" })];

  test("is listed once, as the person", () => {
    expect(listRows(members, [buildInvite("first", "Sam")])).toEqual(["Samuel: invited"]);
  });

  test("shows as expired", () => {
    expect(listRows(members, [buildInvite("first", "Sam", EXPIRED)])).toEqual(["Samuel: expired"]);
  });
});

test("a guest's invite shows on the guest's row", () => {
  const members = [buildMember("Jonas"), buildGuest("Ollie", "Jonas")];

  expect(listRows(members, [buildInvite("first", "Ollie", { guestId: "Ollie" })])).toEqual([
    "Jonas: joined",
    "Ollie: joined: Guest of Jonas · Invite sent",
  ]);
});

describe("two people of one name", () => {
  test("have a row each while invited", () => {
    expect(listRows([], [buildInvite("first", "Sam"), buildInvite("second", "sam")])).toEqual([
      "Sam: invited",
      "sam 2: invited",
    ]);
  });

  test("keep their own statuses when one declines", () => {
    const members = [buildMember("Sam", { status: "declined", inviteId: "first" })];
    const invites = [buildInvite("first", "Sam", { status: "used" }), buildInvite("second", "Sam")];

    expect(listRows(members, invites)).toEqual(["Sam 2: invited", "Sam: declined"]);
  });

  test("are told apart by their host, by having left, or by a number", () => {
    const members = [
      buildMember("Maya"),
      buildMember("Sam"),
      buildMember("Sam", { id: "second", joinedAt: NOW }),
      buildGuest("Sam", "Maya", { id: "guest", joinedAt: NOW }),
      buildMember("Sam", { id: "former", status: "left" }),
    ];

    expect([...getMemberNames(members).values()]).toEqual([
      "Maya",
      "Sam",
      "Sam 2",
      "Sam (with Maya)",
      "Sam (left)",
    ]);
  });

  test("typed for one open invite are one repeat and one new name", () => {
    const invite = buildInvite("first", "Sam");
    const rows = buildCrewList([], [invite], Date.parse(NOW));

    const plan = planInvites(["sam", "Sam"], rows, {
      memberId: "Maya",
      role: "member",
      guestIds: [],
    });

    expect(plan).toEqual({ repeats: [{ name: "sam", invite }], newNames: ["Sam"] });
  });
});

test("an initial gains a letter only when it is shared", () => {
  const members = ["Maya", "Dana", "Dave", "Dev Patel"].map(name => buildMember(name));

  expect([...assignInitials(members).values()]).toEqual(["M", "Da", "Dv", "DP"]);
});

test("a numbered initial skips a number that a name already gives", () => {
  const members = ["Sam 2", "S"].map(name => buildMember(name));

  expect([...assignInitials(members).values()]).toEqual(["S2", "S3"]);
});

test("in any crew, names and initials are distinct and every open named invite has a row", () => {
  const nameArbitrary = fc.constantFrom("Sam", "sam", "Sam 2", "S", "Sue Ann", "🙂");
  const personArbitrary = fc.tuple(nameArbitrary, fc.constantFrom(...MEMBER_STATUSES), fc.nat(5));
  fc.assert(
    fc.property(fc.array(personArbitrary), fc.array(nameArbitrary), (people, labels) => {
      const members = people.map(([name, status, inviteIndex], index) =>
        buildMember(name, { id: `member-${index}`, status, inviteId: `invite-${inviteIndex}` }),
      );
      const invites = labels.map((label, index) => buildInvite(`invite-${index}`, label));

      const rows = buildCrewList(members, invites, Date.parse(NOW));
      const initials = assignInitials(members);

      expect(new Set(rows.map(row => row.name.toLowerCase())).size).toBe(rows.length);
      expect(new Set(initials.values()).size).toBe(initials.size);
      expect(rows.map(row => row.invite)).toEqual(expect.arrayContaining(invites));
    }),
    { seed: 1 },
  );
});
