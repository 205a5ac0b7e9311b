import { createTrip, joinTrip, postOrFail } from "@trailmuster/server/test/support/crew";
import type { TestServer } from "@trailmuster/server/test/support/testServer";

/** Creates a trip that Maya organizes and Jonas has joined. */
export async function createChat(server: TestServer) {
  const maya = await server.createUser("Maya");
  const jonas = await server.createUser("Jonas");
  const trip = await createTrip(maya);
  await joinTrip(maya, trip.id, jonas);
  return {
    maya,
    jonas,
    path: `/app/trips/${trip.id}/chat`,
    postAsJonas: (text: string, writtenAt?: string) =>
      postOrFail(jonas, `/trips/${trip.id}/messages`, { text, writtenAt }),
  };
}
