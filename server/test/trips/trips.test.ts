import { tripSchema, tripSummarySchema } from "@trailmuster/contract/trips";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { SERVER_KINDS } from "../../src/feed/kinds";
import { trips } from "../../src/tripCore/models";
import { createInvite, createTrip, TRIP_FIELDS } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, createTripScenario, fetchSnapshot } from "../support/tripScenario";

const server = useSharedServer();

describe("creating a trip", () => {
  test("answers with the record, its defaults and the trip's stamp", async () => {
    const user = await server.createUser();

    const { status, body, headers } = await user.post("/trips", TRIP_FIELDS);

    expect(status).toBe(201);
    expect(tripSchema.parse(body)).toMatchObject({
      ...TRIP_FIELDS,
      locationText: "",
      lat: null,
      notes: "",
      organizerId: user.id,
      deleted: false,
    });
    expect(Number(headers.get("trip-stamp"))).toBe((await fetchSnapshot(user, body.id)).stamp);
  });

  test("answers with the record that the list holds", async () => {
    const user = await server.createUser();

    const trip = await createTrip(user);

    expect((await user.get("/trips")).body.items).toEqual([trip]);
  });

  test("joins the creator as organizer", async () => {
    const user = await server.createUser("Maya");
    const trip = await createTrip(user);

    const { members } = (await user.get(`/trips/${trip.id}`)).body;

    expect(members).toMatchObject([{ displayName: "Maya", role: "organizer", status: "joined" }]);
  });

  test("refuses an end date before the start date", async () => {
    const user = await server.createUser();

    const response = await user.post("/trips", { ...TRIP_FIELDS, endDate: "2099-07-31" });

    expect(response).toMatchObject({
      status: 400,
      body: { message: "The end date must be on or after the start date." },
    });
  });

  test("stores 2,000 emoji in the notes", async () => {
    const notes = "🏕".repeat(2000);
    const { member, tripPath } = await createCrew(server, { notes });

    expect((await member.get(tripPath)).body.notes).toBe(notes);
  });
});

describe("listing trips", () => {
  test("returns only joined trips, by start date", async () => {
    const { member, trip } = await createCrew(server);
    const earlierTrip = await createTrip(member, { startDate: "2099-01-01" });
    const { organizer: otherOrganizer, trip: otherTrip } = await createCrew(server);
    await member.get(`/invites/${(await createInvite(otherOrganizer, otherTrip.id)).code}`);

    const { items } = (await member.get("/trips")).body;

    expect(items.map(item => item.id)).toEqual([earlierTrip.id, trip.id]);
  });

  test("counts joined members only, and carries the latest stamp", async () => {
    const { organizer, trip } = await createCrew(server);
    const invited = await server.createUser();
    await invited.get(`/invites/${(await createInvite(organizer, trip.id)).code}`);

    const [summary] = (await organizer.get("/trips")).body.items;

    const { stamp } = await fetchSnapshot(organizer, trip.id);
    expect(tripSummarySchema.parse(summary)).toEqual({ ...trip, memberCount: 2, stamp });
  });
});

describe("editing a trip", () => {
  test("changes only the fields that were sent", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server, { notes: "Bear cans" });

    const { body } = await organizer.patch(tripPath, {
      name: " Granite Pass ",
      organizerId: member.id,
    });

    expect(body).toEqual({
      ...trip,
      name: "Granite Pass",
      memberCount: 2,
      stamp: expect.any(Number),
      updatedAt: expect.any(String),
    });
    expect((await member.get(tripPath)).body).toMatchObject(body);
  });

  test.each([{ endDate: "2099-07-31" }, { startDate: "2099-08-05" }, { lat: 36.5 }])(
    "refuses %j, which is invalid only in the merged record",
    async patch => {
      const { organizer, tripPath } = await createCrew(server);

      expect((await organizer.patch(tripPath, patch)).status).toBe(400);
    },
  );
});

describe("deleting a trip", () => {
  test("tells a member that it was deleted", async () => {
    const { organizer, member, tripPath } = await createCrew(server);

    await organizer.delete(tripPath);

    const response = await member.post(`${tripPath}/messages`, { text: "Hello?" });
    expect(response).toMatchObject({ status: 404, body: { code: "trip_deleted" } });
  });

  test("leaves none of its records", async () => {
    const { organizer, trip, tripPath } = await createTripScenario(server);
    const { db } = server.context;

    await organizer.delete(tripPath);

    expect(await db.$count(trips, eq(trips.id, trip.id))).toBe(0);
    for (const { table } of Object.values(SERVER_KINDS)) {
      expect(await db.$count(table, eq(table.tripId, trip.id))).toBe(0);
    }
  });
});

test("no trip read reveals an e-mail address", async () => {
  const { member, tripPath } = await createTripScenario(server);

  for (const path of [tripPath, `${tripPath}/changes`, `${tripPath}/invites`]) {
    expect(JSON.stringify((await member.get(path)).body)).not.toContain("@example.com");
  }
});
