import { INVITE_STATUSES } from "@trailmuster/contract/invites";
import { MEMBER_STATUSES } from "@trailmuster/contract/members";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildCrewList } from "@/screens/trips/detail/crewList";

const NOW = "2027-07-04T12:00:00.000Z";
const SEED = { seed: 704, numRuns: 300 };

function buildMember(displayName: string, status: string, fields = {}) {
  const joinedAt = status === "joined" ? "2027-07-02T12:00:00.000Z" : null;
  return {
    id: displayName,
    userId: displayName,
    displayName,
    role: "member",
    status,
    joinedAt,
    inviteId: null,
    ...fields,
  };
}

/** By default, an active invite created on July 1. */
function buildInvite(id: string, label: string, fields = {}) {
  return { id, label, status: "active", expiresAt: "2027-07-08T12:00:00.000Z", ...fields };
}

function getRows(members, invites = []) {
  return buildCrewList(members, invites, Date.parse(NOW)).map(row => `${row.name} ${row.status}`);
}

test("lists the organizer, members in joining order, the invited, then those who declined", () => {
  const members = [
    buildMember("Dana", "declined"),
    buildMember("Priya", "joined", { joinedAt: "2027-07-03T12:00:00.000Z" }),
    buildMember("Jonas", "joined"),
    buildMember("Maya", "joined", { role: "organizer", joinedAt: NOW }),
  ];
  expect(getRows(members, [buildInvite("first", "Sam")])).toEqual([
    "Maya organizer",
    "Jonas joined",
    "Priya joined",
    "Sam invited",
    "Dana declined",
  ]);
});

test("omits a member who left", () => {
  expect(getRows([buildMember("Theo", "left")])).toEqual([]);
});

test("omits an unopened invite without a name", () => {
  expect(getRows([], [buildInvite("first", "")])).toEqual([]);
});

describe.each([
  ["revoked", { status: "revoked" }],
  ["used by someone else", { status: "used" }],
  ["past its expiry time", { expiresAt: NOW }],
])("an invite that is %s", (_name, fields) => {
  const invites = [buildInvite("first", "Sam", fields)];

  test("is not listed", () => {
    expect(getRows([], invites)).toEqual([]);
  });

  test("no longer lists the user who opened it", () => {
    expect(getRows([buildMember("Samuel", "invited", { inviteId: "first" })], invites)).toEqual([]);
  });
});

describe("one person is listed once", () => {
  const usedInvite = buildInvite("first", "Sam", { status: "used" });

  test("when they open their named invite", () => {
    const members = [buildMember("Samuel", "invited", { inviteId: "first" })];
    expect(getRows(members, [buildInvite("first", "Sam")])).toEqual(["Samuel invited"]);
  });

  test("when they were sent two codes", () => {
    const invites = [buildInvite("first", "Sam"), buildInvite("second", "sam")];
    expect(getRows([], invites)).toEqual(["Sam invited"]);
  });

  test("when they joined with one of two codes", () => {
    const members = [buildMember("Samuel", "joined", { inviteId: "first" })];
    expect(getRows(members, [usedInvite, buildInvite("second", "Sam")])).toEqual(["Samuel joined"]);
  });

  test("when they declined and are invited again", () => {
    const members = [buildMember("Samuel", "declined", { inviteId: "first" })];
    expect(getRows(members, [usedInvite, buildInvite("second", "Sam")])).toEqual([
      "Samuel invited",
    ]);
  });
});

test("an invite created after a member joined is for another person of that name", () => {
  const members = [buildMember("Samuel", "joined", { inviteId: "first" })];
  const invites = [
    buildInvite("first", "Sam", { status: "used" }),
    buildInvite("second", "Sam", { expiresAt: "2027-07-10T12:00:00.000Z" }),
  ];
  expect(getRows(members, invites)).toEqual(["Samuel joined", "Sam invited"]);
});

describe("properties", () => {
  const invitesArbitrary = fc
    .array(fc.tuple(fc.constantFrom("", "Sam", "SAM", "Ada"), fc.constantFrom(...INVITE_STATUSES)))
    .map(rows =>
      rows.map(([label, status], index) => buildInvite(`invite-${index}`, label, { status })),
    );
  const membersArbitrary = fc
    .array(fc.tuple(fc.constantFrom(...MEMBER_STATUSES), fc.nat(5)))
    .map(rows =>
      rows.map(([status, inviteIndex], index) =>
        buildMember(`user-${index}`, status, { inviteId: `invite-${inviteIndex}` }),
      ),
    );

  test("each joined member is listed exactly once", () => {
    fc.assert(
      fc.property(membersArbitrary, invitesArbitrary, (members, invites) => {
        const listedMembers = buildCrewList(members, invites, Date.parse(NOW)).map(
          row => row.member,
        );
        const isJoined = member => member?.status === "joined";
        expect(listedMembers.filter(isJoined)).toEqual(members.filter(isJoined));
      }),
      SEED,
    );
  });

  test("no invite is listed beside the member who opened it", () => {
    fc.assert(
      fc.property(membersArbitrary, invitesArbitrary, (members, invites) => {
        const rows = buildCrewList(members, invites, Date.parse(NOW));
        const openedInviteIds = rows.map(row => row.member?.inviteId);
        expect(rows.filter(row => openedInviteIds.includes(row.key))).toEqual([]);
      }),
      SEED,
    );
  });
});
