import { MINUTE_MS } from "@trailmuster/contract/durations";
import { sendDueNews } from "../../src/news/delivery";
import { joinTrip, postOrFail } from "../support/crew";
import { getMailsTo } from "../support/signIn";
import type { TestServer, TestUser } from "../support/testServer";
import { createCrew } from "../support/tripScenario";

export const IMPORTANT_MS = 2 * MINUTE_MS;
export const CATCH_UP_MS = 16 * MINUTE_MS;
export const NEW_DATES = { startDate: "2099-07-06", endDate: "2099-07-11" };

/** Maya organizes Granite Basin, and Sam and Priya have joined. */
export async function createNewsCrew(server: TestServer, tripFields?: object) {
  const { organizer: maya, member: sam, trip, tripPath } = await createCrew(server, tripFields);
  const priya = await server.createUser("Priya");
  await joinTrip(maya, trip.id, priya);
  return {
    maya,
    sam,
    priya,
    trip,
    tripPath,
    sendMessage: (sender: TestUser, text: string, fields = {}) =>
      postOrFail(sender, `${tripPath}/messages`, { text, ...fields }),
    async assignItem(name: string, assigneeId: string) {
      const item = await postOrFail(maya, `${tripPath}/gear`, { name });
      const claim = { claimedAt: new Date(), assigneeId };
      return postOrFail(maya, `${tripPath}/gear/${item.id}/claim`, claim);
    },
    async markSeen(user: TestUser) {
      await user.put(`${tripPath}/seen`, { stamp: (await user.get(tripPath)).body.stamp });
    },
  };
}

export function createNewsHelpers(server: TestServer) {
  return {
    async sendNewsAfter(delayMs: number) {
      server.clock.advance(delayMs);
      await sendDueNews(server.context);
    },
    getMails: (user: TestUser) => getMailsTo(server, user.email),
    getSubjects: (user: TestUser) => getMailsTo(server, user.email).map(mail => mail.subject),
  };
}

export async function fetchNotices(user: TestUser) {
  return (await user.get("/alerts")).body.notices;
}
