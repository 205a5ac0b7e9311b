import { randomUUID } from "node:crypto";
import { runAlertJob } from "@trailmuster/server/alerts/job";
import { setWhitneyWindows, WHITNEY_ID } from "@trailmuster/server/test/support/alerts";
import {
  createInvite,
  createTrip,
  joinTrip,
  postOrFail,
} from "@trailmuster/server/test/support/crew";
import type { TestServer } from "@trailmuster/server/test/support/testServer";

export const LONG_TRIP_NAME = "Enchantments traverse by way of Aasgard Pass and Snow Lakes";
const LONG_MEMBER_NAME = "Maximiliana Featherstonehaugh-Villanueva";
const ENCHANTMENTS_ID = "FAC-233273-233273";

/** Creates an organizer whose account gives every screen content, with names near their limits. */
export async function createPopulatedAccount(server: TestServer) {
  const organizer = await server.createUser("Maya");
  const member = await server.createUser(LONG_MEMBER_NAME);
  const trip = await createTrip(organizer, {
    name: LONG_TRIP_NAME,
    locationText: "Stuart Lake trailhead",
    lat: 47.5278,
    lon: -120.8207,
    notes: "Leave one car at Snow Lakes. Route: https://example.com/route",
  });
  await createTrip(organizer, { type: "rafting", startDate: "2020-05-28", endDate: "2020-05-31" });
  const tripPath = `/trips/${trip.id}`;
  await joinTrip(organizer, trip.id, member);
  await createInvite(organizer, trip.id, "Sam");

  const addGear = (fields: object) => postOrFail(organizer, `${tripPath}/gear`, fields);
  const stove = await addGear({ name: "Stove", category: "Kitchen", weightGrams: 74 });
  await postOrFail(member, `${tripPath}/gear/${stove.id}/claim`, { claimedAt: stove.createdAt });
  await addGear({ name: "Fuel canister", category: "Kitchen", quantity: 2, weightGrams: 369 });
  await addGear({ name: "Sleeping bag", category: "Shelter", everyoneBrings: true });
  const tent = await addGear({ name: "Freestanding three-season tent with footprint and stakes" });
  await postOrFail(organizer, `${tripPath}/gear/${tent.id}/claim`, { claimedAt: tent.createdAt });

  await postOrFail(organizer, `${tripPath}/messages`, { text: "I can drive, room for four." });
  await postOrFail(member, `${tripPath}/messages`, { text: "Forecast: https://example.com/snow" });

  const permitPath = `${tripPath}/permits/${ENCHANTMENTS_ID}`;
  await organizer.put(permitPath, {});
  await member.put(`${permitPath}/entry`, { status: "applied", note: "Core zone" });
  for (const permitId of [ENCHANTMENTS_ID, WHITNEY_ID, "233261"]) {
    await postOrFail(organizer, "/watch", { permitId });
  }
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
  await runAlertJob(server.context);

  const otherTrip = await createTrip(member);
  const invite = await createInvite(member, otherTrip.id);
  const { body: groupLink } = await member.put(`/trips/${otherTrip.id}/link`, {});
  return {
    organizer,
    member,
    apiPath: tripPath,
    tripPath: `/app${tripPath}`,
    inviteCode: invite.code,
    groupLinkPath: `/app/link/${groupLink.token}`,
    addRecord: (collection: string, fields: object) =>
      postOrFail(member, `${tripPath}/${collection}`, { id: randomUUID(), ...fields }),
  };
}
