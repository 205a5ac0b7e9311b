import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { runAlertJob } from "../../src/alerts/job";
import { createWhitneyWatcher, setWhitneyWindows } from "../support/alerts";
import { useSharedServer } from "../support/serverFixture";
import { fetchSnapshot } from "../support/tripScenario";
import { CATCH_UP_MS, createNewsCrew, createNewsHelpers, fetchNotices, NEW_DATES } from "./support";

const server = useSharedServer();
const { sendNewsAfter, getMails } = createNewsHelpers(server);

/** Causes one important notice and one catch-up. */
async function sendBothKinds({ maya, tripPath, sendMessage }) {
  await maya.patch(tripPath, { locationText: randomUUID() });
  await sendMessage(maya, "See you there");
  await sendNewsAfter(DAY_MS);
}

const getUnsubscribePath = user => new URL(getMails(user)[0].unsubscribeUrl).pathname;

describe("a trip's level", () => {
  test.each([
    { level: "all", kinds: ["catchUp", "important"] },
    { level: "important", kinds: ["important"] },
    { level: "off", kinds: [] },
  ])("$level gives $kinds", async ({ level, kinds }) => {
    const crew = await createNewsCrew(server);
    await crew.sam.put(`${crew.tripPath}/notifications`, { level });

    await sendBothKinds(crew);

    expect((await fetchNotices(crew.sam)).map(({ kind }) => kind).sort()).toEqual(kinds);
    expect(getMails(crew.sam)).toHaveLength(kinds.length);
  });

  test("is in its user's profile, and nowhere in the trip", async () => {
    const { maya, sam, trip, tripPath } = await createNewsCrew(server);
    const snapshot = await fetchSnapshot(maya, trip.id);

    await sam.put(`${tripPath}/notifications`, { level: "off" });

    expect((await sam.get("/me")).body.notificationLevels).toEqual({ [trip.id]: "off" });
    expect(await fetchSnapshot(maya, trip.id)).toEqual(snapshot);
  });

  test("that is turned on again sends nothing from before", async () => {
    const crew = await createNewsCrew(server);
    const { maya, sam, tripPath } = crew;
    await sam.put(`${tripPath}/notifications`, { level: "off" });
    await sendBothKinds(crew);
    await sam.put(`${tripPath}/notifications`, { level: "all" });
    await maya.patch(tripPath, { notes: "This write starts another check" });

    await sendNewsAfter(DAY_MS);

    expect(getMails(sam)).toEqual([]);
  });

  test("must be one of the three", async () => {
    const { sam, tripPath } = await createNewsCrew(server);

    expect(await sam.put(`${tripPath}/notifications`, { level: "some" })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("Choose all, important or off.") },
    });
  });
});

describe("the unsubscribe link of trip mail", () => {
  test("stops trip mail in one click, and leaves lottery alerts on", async () => {
    const crew = await createNewsCrew(server);
    await sendBothKinds(crew);

    await server.signedOut.post(getUnsubscribePath(crew.sam), "List-Unsubscribe=One-Click", {
      "content-type": "application/x-www-form-urlencoded",
    });
    await sendBothKinds(crew);

    expect([crew.sam, crew.priya].map(user => getMails(user).length)).toEqual([2, 4]);
    expect((await crew.sam.get("/me")).body.emailAlerts).toBe(true);
  });

  test("changes nothing when it is only opened", async () => {
    const crew = await createNewsCrew(server);
    await sendBothKinds(crew);

    const { body } = await server.signedOut.get(getUnsubscribePath(crew.sam));

    expect(body).toContain("Stop trip news e-mails?");
    expect((await crew.sam.get("/me")).body.emailTripNews).toBe(true);
  });

  test("does not take a user id for its token", async () => {
    const user = await server.createUser();

    expect((await server.signedOut.post(`/unsubscribe/trips/${user.id}`)).status).toBe(404);
  });
});

test("unsubscribing from lottery alerts leaves trip mail on", async () => {
  const watcher = await createWhitneyWatcher(server);
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
  await runAlertJob(server.context);

  await server.signedOut.post(getUnsubscribePath(watcher));

  const { body: profile } = await watcher.get("/me");
  expect(profile).toMatchObject({ emailAlerts: false, emailTripNews: true });
});

test("someone who turned e-mail off without choosing trip mail gets news only in the inbox", async () => {
  const { maya, sam, tripPath } = await createNewsCrew(server);
  await sam.patch("/me", { emailAlerts: false });
  await maya.patch(tripPath, NEW_DATES);

  await sendNewsAfter(CATCH_UP_MS);

  expect(getMails(sam)).toEqual([]);
  expect(await fetchNotices(sam)).toHaveLength(1);
});
