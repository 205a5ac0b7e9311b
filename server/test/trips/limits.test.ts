import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { ne } from "drizzle-orm";
import { expect, test } from "vitest";
import { permits } from "../../src/permits/models";
import { memberships, trips } from "../../src/tripCore/models";
import { findTrip } from "../../src/tripCore/repository";
import { createInvite, createTrip, postOrFail, TRIP_FIELDS } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import type { TestUser } from "../support/testServer";
import { createCrew, LINKED_PERMIT_ID } from "../support/tripScenario";

const LIMIT_RESPONSE = { status: 413, body: { code: "limit_exceeded" } };

const server = useSharedServer();

async function insertTrips(user: TestUser, tripCount: number) {
  const { db } = server.context;
  const template = await findTrip(db, (await createTrip(user)).id);
  const rows = Array.from({ length: tripCount - 1 }, () => ({ ...template, id: randomUUID() }));
  await db.insert(trips).values(rows);
  await db.insert(memberships).values(
    rows.map(({ id }) => ({
      tripId: id,
      id: user.id,
      userId: user.id,
      role: "organizer",
      status: "joined",
      stamp: 1,
    })),
  );
}

async function insertMembers(tripId: string, status: "joined" | "invited", memberCount: number) {
  await server.context.db.insert(memberships).values(
    Array.from({ length: memberCount }, (_, index) => ({
      tripId,
      id: randomUUID(),
      userId: randomUUID(),
      role: "member",
      status,
      stamp: index + 1,
    })),
  );
}

function createLabels(labelCount: number) {
  return Array.from({ length: labelCount }, (_, index) => `Guest ${index}`);
}

test("simultaneous creates stop exactly at the limit of trips per user", async () => {
  const user = await server.createUser();
  await insertTrips(user, COUNT_LIMITS.tripsPerUser - 1);

  const responses = await Promise.all([1, 2, 3].map(() => user.post("/trips", TRIP_FIELDS)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 413, 413]);
});

test("a user at the limit of trips cannot join another", async () => {
  const { organizer, trip } = await createCrew(server);
  const user = await server.createUser();
  await insertTrips(user, COUNT_LIMITS.tripsPerUser);
  const { code } = await createInvite(organizer, trip.id);

  expect(await user.post(`/invites/${code}/accept`)).toMatchObject(LIMIT_RESPONSE);
});

test("a full trip refuses a join without spending the code", async () => {
  const { organizer, member, trip, tripPath } = await createCrew(server);
  await insertMembers(trip.id, "joined", COUNT_LIMITS.membersPerTrip - 2);
  const user = await server.createUser();
  const { code } = await createInvite(organizer, trip.id);

  expect(await user.post(`/invites/${code}/accept`)).toMatchObject(LIMIT_RESPONSE);

  await member.delete(`${tripPath}/members/${member.id}`);
  expect((await user.post(`/invites/${code}/accept`)).status).toBe(200);
});

test("opening a code adds no invited member past the limit", async () => {
  const { organizer, trip, tripPath } = await createCrew(server);
  await insertMembers(trip.id, "invited", COUNT_LIMITS.membersPerTrip);
  const { code } = await createInvite(organizer, trip.id);
  const { stamp } = (await organizer.get(tripPath)).body;
  const user = await server.createUser();

  expect((await user.get(`/invites/${code}`)).status).toBe(200);
  expect((await organizer.get(tripPath)).body.stamp).toBe(stamp);
});

test("a batch that would pass the limit of open invites creates none", async () => {
  const { organizer, trip, tripPath } = await createCrew(server);
  await createInvite(organizer, trip.id);
  const labels = createLabels(COUNT_LIMITS.openInvitesPerTrip);

  expect(await organizer.post(`${tripPath}/invites/batch`, { labels })).toMatchObject(
    LIMIT_RESPONSE,
  );

  const { items } = (await organizer.get(`${tripPath}/invites`)).body;
  expect(items.filter(invite => invite.status === "active")).toHaveLength(1);
});

test("a trip refuses a permit past its limit", async () => {
  const { organizer, tripPath } = await createCrew(server);
  await organizer.put(`${tripPath}/permits/${LINKED_PERMIT_ID}`);
  const [extraPermit, ...otherPermits] = await server.context.db
    .select({ id: permits.id })
    .from(permits)
    .where(ne(permits.id, LINKED_PERMIT_ID))
    .limit(COUNT_LIMITS.permitsPerTrip);
  for (const { id } of otherPermits) await organizer.put(`${tripPath}/permits/${id}`);

  expect(await organizer.put(`${tripPath}/permits/${extraPermit.id}`)).toMatchObject(
    LIMIT_RESPONSE,
  );
});

test("expired invites do not count as open", async () => {
  const { organizer, tripPath } = await createCrew(server);
  const labels = createLabels(COUNT_LIMITS.openInvitesPerTrip);
  await postOrFail(organizer, `${tripPath}/invites/batch`, { labels });

  server.clock.advance(7 * DAY_MS);

  expect((await organizer.post(`${tripPath}/invites`, {})).status).toBe(201);
});
