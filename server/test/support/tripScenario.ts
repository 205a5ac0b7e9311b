import { createInvite, createTrip, joinTrip, postOrFail } from "./crew";
import type { TestServer, TestUser } from "./testServer";

export const LINKED_PERMIT_ID = "FAC-250014-250014";
export const UNLINKED_PERMIT_ID = "FAC-445860-445860";

/** A trip with its organizer, Maya, and one member, Sam. */
export async function createCrew(server: TestServer, tripFields?: object) {
  const organizer = await server.createUser("Maya");
  const member = await server.createUser("Sam");
  const trip = await createTrip(organizer, tripFields);
  await joinTrip(organizer, trip.id, member);
  return { organizer, member, trip, tripPath: `/trips/${trip.id}` };
}

/** A crew with a third member, `owner`, who has made one record of every kind. */
export async function createTripScenario(server: TestServer) {
  const crew = await createCrew(server);
  const { trip, tripPath } = crew;
  const owner = await server.createUser("Priya");
  await joinTrip(crew.organizer, trip.id, owner);
  const invite = await createInvite(owner, trip.id, "Jonas");
  const item = await postOrFail(owner, `${tripPath}/gear`, { name: "Stove" });
  const claimedItem = await postOrFail(owner, `${tripPath}/gear`, { name: "Tent" });
  await postOrFail(owner, `${tripPath}/gear/${claimedItem.id}/claim`, {
    claimedAt: new Date().toISOString(),
  });
  const message = await postOrFail(owner, `${tripPath}/messages`, { text: "Who has fuel?" });
  await owner.put(`${tripPath}/permits/${LINKED_PERMIT_ID}`);
  await owner.put(`${tripPath}/permits/${LINKED_PERMIT_ID}/entry`, { status: "applied" });
  return { ...crew, owner, invite, item, claimedItem, message };
}

export type TripScenario = Awaited<ReturnType<typeof createTripScenario>>;

/** Returns the whole trip and its stamp, for checking that a request changed nothing. */
export async function fetchSnapshot(user: Pick<TestUser, "get">, tripId: string) {
  return (await user.get(`/trips/${tripId}/changes`)).body;
}

/** Returns the listed members as `{ displayName: status }`. */
export async function fetchMemberStatuses(user: TestUser, tripId: string) {
  const { members } = (await user.get(`/trips/${tripId}`)).body;
  return Object.fromEntries(members.map(member => [member.displayName, member.status]));
}
