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
    tripPath: `/trips/${trip.id}`,
    path: `/app/trips/${trip.id}/chat`,
    postAsJonas: (text: string, writtenAt?: string) =>
      postOrFail(jonas, `/trips/${trip.id}/messages`, { text, writtenAt }),
  };
}

/** The texts run from "Message 1" to "Message `messageCount`". Maya has read `readCount` of them. */
export async function createLongChat(
  server: TestServer,
  messageCount: number,
  readCount = messageCount,
) {
  const chat = await createChat(server);
  const messages = [];
  for (let number = 1; number <= messageCount; number++) {
    messages.push(await chat.postAsJonas(`Message ${number}`));
  }
  await chat.maya.put(`${chat.tripPath}/seen`, {
    stamp: Date.parse(messages[readCount - 1].sentAt),
  });
  return { ...chat, messages };
}
