import { DAY_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { createTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { addKindHooks } from "./kindHooks";
import { createNewsCrew, createNewsHelpers, fetchNotices } from "./support";

const server = useSharedServer();
const { sendNewsAfter, getMails, getSubjects } = createNewsHelpers(server);

test("a deletion is told once to everyone but the organizer, without the chat", async () => {
  const { maya, sam, priya, tripPath, sendMessage } = await createNewsCrew(server);
  await sendMessage(maya, "The gate code is 4711", { mentionsEveryone: true });
  const headers = { "idempotency-key": "deletion" };
  await maya.delete(tripPath, headers);
  await maya.delete(tripPath, headers);

  await sendNewsAfter(DAY_MS);

  const subject = "Granite Basin was deleted";
  expect([maya, sam, priya].map(getSubjects)).toEqual([[], [subject], [subject]]);
  expect(getMails(sam)[0].text).not.toContain("gate code");
});

test("a removal is told at once, to the removed member alone", async () => {
  const { maya, sam, priya, tripPath } = await createNewsCrew(server);
  await maya.delete(`${tripPath}/members/${sam.id}`);
  await maya.delete(`${tripPath}/members/${sam.id}`);

  await sendNewsAfter(0);

  expect([sam, priya].map(getSubjects)).toEqual([["You were removed from Granite Basin"], []]);
});

test("someone who leaves is not told so", async () => {
  const { sam, tripPath } = await createNewsCrew(server);
  await sam.delete(`${tripPath}/members/${sam.id}`);

  expect(await fetchNotices(sam)).toEqual([]);
});

test.each([
  ["e-mail", ({ sam }) => sam.patch("/me", { emailTripNews: false })],
  ["the trip", ({ sam, tripPath }) => sam.put(`${tripPath}/notifications`, { level: "off" })],
])("with %s off, a deletion reaches only the inbox", async (_name, turnOff) => {
  const crew = await createNewsCrew(server);
  await turnOff(crew);
  await crew.maya.delete(crew.tripPath);

  await sendNewsAfter(0);

  expect(getMails(crew.sam)).toEqual([]);
  expect(await fetchNotices(crew.sam)).toMatchObject([
    { title: "Granite Basin was deleted", path: null },
  ]);
});

describe("a kind's statement lines", () => {
  async function createCrewWithLines() {
    const crew = await createNewsCrew(server);
    const linesByMemberId = new Map([
      [crew.maya.id, ["You are owed $20"]],
      [crew.sam.id, ["You owe $20"]],
    ]);
    addKindHooks({ listStatementLines: async () => linesByMemberId });
    return crew;
  }
  const listLines = user => getMails(user).map(mail => mail.text.match(/^- .*/gm));

  test("join the deletion's notice, and each person gets only their own", async () => {
    const { maya, sam, priya, tripPath } = await createCrewWithLines();
    await maya.delete(tripPath);

    await sendNewsAfter(0);

    expect([maya, sam, priya].flatMap(listLines)).toEqual([
      ["- You are owed $20"],
      ["- You owe $20"],
      null,
    ]);
  });

  test("reach someone who leaves", async () => {
    const { sam, tripPath } = await createCrewWithLines();
    await sam.delete(`${tripPath}/members/${sam.id}`);

    expect(await fetchNotices(sam)).toMatchObject([
      { title: "Your statement for Granite Basin", body: "You owe $20" },
    ]);
  });
});

test("someone from an earlier crew is told once that they are invited", async () => {
  const { maya, sam } = await createNewsCrew(server);
  const trip = await createTrip(maya, { name: "Middle Fork" });
  const sendInvitation = () =>
    postOrFail(maya, `/trips/${trip.id}/invitations`, { userIds: [sam.id] });
  await sendInvitation();
  await sendInvitation();

  await sendNewsAfter(0);

  const [{ code }] = (await sam.get("/invitations")).body.items;
  expect(getMails(sam)).toMatchObject([
    { subject: "You are invited to Middle Fork", text: expect.stringContaining(`/join/${code}`) },
  ]);
});
