import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { useSharedServer } from "../support/serverFixture";
import { CATCH_UP_MS, createNewsCrew, createNewsHelpers, fetchNotices } from "./support";

const server = useSharedServer();
const { sendNewsAfter, getMails, getSubjects } = createNewsHelpers(server);

test("messages and assignments that stay unseen for 15 minutes make one mail", async () => {
  const { maya, sam, priya, sendMessage, assignItem } = await createNewsCrew(server);
  await sendMessage(maya, "Who has a spare oar?");
  await sendMessage(priya, "I have two");
  await assignItem("Stove", sam.id);

  await sendNewsAfter(14 * MINUTE_MS);
  expect(getMails(sam)).toEqual([]);

  await sendNewsAfter(MINUTE_MS);
  expect(getSubjects(sam)).toEqual(["Granite Basin: 2 new messages and 1 update for you"]);
  expect(getMails(sam)[0].text).toContain("- Maya assigned Stove to you");
  expect(getMails(sam)[0].text).toContain("Maya:\n> Who has a spare oar?\nPriya:\n> I have two");
});

test("nobody is told what they did, or what was given to someone else", async () => {
  const { maya, sam, sendMessage, assignItem } = await createNewsCrew(server);
  await sendMessage(maya, "I'll sort the gear");
  await assignItem("Tent", maya.id);
  await assignItem("Stove", sam.id);

  await sendNewsAfter(DAY_MS);

  expect(getMails(maya)).toEqual([]);
});

test("what is given to a guest is told to their host", async () => {
  const { sam, trip, assignItem } = await createNewsCrew(server);
  await assignItem("Life vest", await addGuest(sam, trip.id, { displayName: "Ivy" }));

  await sendNewsAfter(CATCH_UP_MS);

  expect(getMails(sam)[0].text).toContain("Maya assigned Life vest to Ivy");
});

test("it leaves out the messages that were read", async () => {
  const { maya, sam, sendMessage, markSeen } = await createNewsCrew(server);
  await sendMessage(maya, "Read already");
  await markSeen(sam);
  await sendMessage(maya, "Still unread");

  await sendNewsAfter(CATCH_UP_MS);

  expect(getMails(sam)[0].text.match(/^> .*/gm)).toEqual(["> Still unread"]);
});

test("a long chat is cut short, and says how much is left", async () => {
  const { maya, sam, sendMessage } = await createNewsCrew(server);
  for (let index = 0; index < 42; index++) await sendMessage(maya, `Message ${index}`);

  await sendNewsAfter(CATCH_UP_MS);

  expect(getSubjects(sam)).toEqual(["Granite Basin: 42 new messages"]);
  expect(getMails(sam)[0].text).toContain("> Message 39\nAnd 2 more in the app.");
});

describe("after a catch-up", () => {
  async function createCaughtUpCrew() {
    const crew = await createNewsCrew(server);
    await crew.sendMessage(crew.maya, "First");
    await sendNewsAfter(CATCH_UP_MS);
    return crew;
  }

  test("the next waits a day, and holds only what is new", async () => {
    const { maya, sam, sendMessage } = await createCaughtUpCrew();
    await sendMessage(maya, "Second");

    await sendNewsAfter(23 * HOUR_MS);
    expect(getMails(sam)).toHaveLength(1);

    await sendNewsAfter(HOUR_MS);
    expect(getMails(sam)[1].text.match(/^> .*/gm)).toEqual(["> Second"]);
  });

  test("reading the trip ends the wait, for that member alone", async () => {
    const { maya, sam, priya, sendMessage, markSeen } = await createCaughtUpCrew();
    await markSeen(sam);
    await sendMessage(maya, "Second");

    await sendNewsAfter(CATCH_UP_MS);

    expect([sam, priya].map(user => getMails(user).length)).toEqual([2, 1]);
  });

  test("opening the trip without reading releases what was held, 15 minutes later", async () => {
    const { maya, sam, tripPath, sendMessage } = await createCaughtUpCrew();
    await sendMessage(maya, "Second");
    await sendNewsAfter(HOUR_MS);
    await sam.put(`${tripPath}/seen`, { stamp: 0 });

    await sendNewsAfter(MINUTE_MS);
    expect(getMails(sam)).toHaveLength(1);

    await sendNewsAfter(CATCH_UP_MS);
    expect(getMails(sam)).toHaveLength(2);
  });

  test("none follows if nothing else happens", async () => {
    const { sam } = await createCaughtUpCrew();

    await sendNewsAfter(3 * DAY_MS);

    expect(getMails(sam)).toHaveLength(1);
  });

  test("the next replaces it in the inbox", async () => {
    const { maya, sam, sendMessage } = await createCaughtUpCrew();
    await sendMessage(maya, "Second");

    await sendNewsAfter(DAY_MS);

    expect(await fetchNotices(sam)).toMatchObject([{ kind: "catchUp", body: "Maya: Second" }]);
  });
});
