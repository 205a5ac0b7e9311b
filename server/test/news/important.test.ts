import { DAY_MS, SECOND_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { joinTrip, TRIP_FIELDS } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { LINKED_PERMIT_ID } from "../support/tripScenario";
import { createNewsCrew, createNewsHelpers, IMPORTANT_MS, NEW_DATES } from "./support";

const server = useSharedServer();
const { sendNewsAfter, getMails, getSubjects } = createNewsHelpers(server);
const DATES_SUBJECT = "Granite Basin: Maya set the dates to Jul 6 – 11, 2099";

describe("dates and place", () => {
  test("new dates reach everyone but their author within two minutes", async () => {
    const { maya, sam, priya, tripPath } = await createNewsCrew(server);
    await maya.patch(tripPath, NEW_DATES);

    await sendNewsAfter(IMPORTANT_MS);

    expect([maya, sam, priya].map(getSubjects)).toEqual([[], [DATES_SUBJECT], [DATES_SUBJECT]]);
  });

  test("a burst of edits makes one notice, with the final values", async () => {
    const { maya, sam, tripPath } = await createNewsCrew(server);
    for (const patch of [{ locationText: "Big Lon" }, NEW_DATES, { locationText: "Big Loon" }]) {
      await maya.patch(tripPath, patch);
      await sendNewsAfter(40 * SECOND_MS);
    }
    const mailsWithinTwoMinutes = getMails(sam);

    await sendNewsAfter(DAY_MS);

    expect(getMails(sam)).toEqual(mailsWithinTwoMinutes);
    expect(getMails(sam).map(mail => mail.text.match(/^- .*/gm))).toEqual([
      ["- Maya set the location to Big Loon", "- Maya set the dates to Jul 6 – 11, 2099"],
    ]);
  });

  test("a change that is put back makes none", async () => {
    const { maya, sam, tripPath } = await createNewsCrew(server);
    await maya.patch(tripPath, { ...NEW_DATES, locationText: "Big Loon" });
    await sendNewsAfter(60 * SECOND_MS);
    await maya.patch(tripPath, { ...TRIP_FIELDS, locationText: "" });

    await sendNewsAfter(DAY_MS);

    expect(getMails(sam)).toEqual([]);
  });

  test("someone who saw the change is told that it was put back", async () => {
    const { maya, sam, tripPath, markSeen } = await createNewsCrew(server);
    await maya.patch(tripPath, NEW_DATES);
    await markSeen(sam);
    await maya.patch(tripPath, TRIP_FIELDS);

    await sendNewsAfter(IMPORTANT_MS);

    expect(getSubjects(sam)).toEqual(["Granite Basin: Maya set the dates to Aug 1 – 4, 2099"]);
  });

  test("someone who has seen the change is not told", async () => {
    const { maya, sam, tripPath, markSeen } = await createNewsCrew(server);
    await maya.patch(tripPath, NEW_DATES);
    await markSeen(sam);

    await sendNewsAfter(DAY_MS);

    expect(getMails(sam)).toEqual([]);
  });

  test("a newcomer is not told what preceded them", async () => {
    const { maya, trip, tripPath, sendMessage } = await createNewsCrew(server);
    await maya.patch(tripPath, NEW_DATES);
    await sendMessage(maya, "Check the dates", { mentionsEveryone: true });
    const newcomer = await server.createUser("Jonas");
    await joinTrip(maya, trip.id, newcomer);

    await sendNewsAfter(DAY_MS);

    expect(getMails(newcomer)).toEqual([]);
  });
});

describe("a hand-over", () => {
  test("is told to the new organizer alone, once", async () => {
    const { maya, sam, priya, tripPath } = await createNewsCrew(server);
    await maya.put(`${tripPath}/organizer`, { userId: sam.id });

    await sendNewsAfter(IMPORTANT_MS);
    await sendNewsAfter(DAY_MS);

    expect([maya, priya].flatMap(getMails)).toEqual([]);
    expect(getSubjects(sam)).toEqual(["Granite Basin: Maya made you the organizer"]);
  });

  test("is not told to someone who has passed the trip on", async () => {
    const { maya, sam, priya, tripPath } = await createNewsCrew(server);
    await maya.put(`${tripPath}/organizer`, { userId: sam.id });
    await sam.put(`${tripPath}/organizer`, { userId: priya.id });

    await sendNewsAfter(DAY_MS);

    expect(getMails(sam)).toEqual([]);
  });
});

describe("a lottery win", () => {
  async function createCrewWithWin() {
    const crew = await createNewsCrew(server);
    const permitPath = `${crew.tripPath}/permits/${LINKED_PERMIT_ID}`;
    await crew.sam.put(permitPath);
    await crew.sam.put(`${permitPath}/entry`, { status: "won" });
    return { ...crew, entryPath: `${permitPath}/entry` };
  }

  test("reaches everyone but the winner", async () => {
    const { maya, sam } = await createCrewWithWin();

    await sendNewsAfter(IMPORTANT_MS);

    expect([maya, sam].map(getSubjects)).toEqual([[expect.stringContaining("Sam won")], []]);
  });

  test("makes no notice if it is withdrawn at once", async () => {
    const { maya, sam, entryPath } = await createCrewWithWin();
    await sam.put(entryPath, { status: "lost" });

    await sendNewsAfter(DAY_MS);

    expect(getMails(maya)).toEqual([]);
  });

  test("is corrected if it is withdrawn after the notice", async () => {
    const { maya, sam, entryPath } = await createCrewWithWin();
    await sendNewsAfter(IMPORTANT_MS);
    await sam.delete(entryPath);

    await sendNewsAfter(IMPORTANT_MS);

    expect(getSubjects(maya)[1]).toContain("Sam withdrew the win");
  });
});

describe("a message", () => {
  test("reaches whom it mentions, and links to Chat", async () => {
    const { maya, sam, priya, trip, sendMessage } = await createNewsCrew(server);
    await sendMessage(priya, "@Sam is there room for my kayak?", { mentionIds: [sam.id] });

    await sendNewsAfter(IMPORTANT_MS);

    expect([maya, sam].map(getSubjects)).toEqual([[], ["Granite Basin: Priya mentioned you"]]);
    expect(getMails(sam)[0].text).toContain("is there room for my kayak?");
    expect(getMails(sam)[0].html).toContain(
      `"https://trailmuster.example/app/trips/${trip.id}/chat"`,
    );
  });

  test("reaches whom it replies to", async () => {
    const { sam, priya, sendMessage } = await createNewsCrew(server);
    const question = await sendMessage(sam, "Who has a spare oar?");
    await sendMessage(priya, "I have two", { replyToId: question.id });

    await sendNewsAfter(IMPORTANT_MS);

    expect(getSubjects(sam)).toEqual(["Granite Basin: Priya replied to you"]);
  });

  test("that mentions everyone reaches all but its sender, and no catch-up repeats it", async () => {
    const { maya, sam, priya, sendMessage } = await createNewsCrew(server);
    await sendMessage(maya, "@everyone it's on", { mentionsEveryone: true });

    await sendNewsAfter(IMPORTANT_MS);
    await sendNewsAfter(DAY_MS);

    const subject = "Granite Basin: Maya mentioned everyone";
    expect([maya, sam, priya].map(getSubjects)).toEqual([[], [subject], [subject]]);
  });

  test("that mentions a guest reaches their host", async () => {
    const { sam, priya, trip, sendMessage } = await createNewsCrew(server);
    const guestId = await addGuest(sam, trip.id, { displayName: "Ivy" });
    await sendMessage(priya, "@Ivy has a vest?", { mentionIds: [guestId] });

    await sendNewsAfter(IMPORTANT_MS);

    expect(getSubjects(sam)).toEqual(["Granite Basin: Priya mentioned Ivy"]);
  });
});
