import { describe, expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, LINKED_PERMIT_ID, UNLINKED_PERMIT_ID } from "../support/tripScenario";

const WIN = { status: "won", note: "Confirmation 0417", wonDate: "2099-07-06", groupSize: 12 };

const server = useSharedServer();

/** The member has won the linked permit. */
async function createWinningCrew() {
  const crew = await createCrew(server);
  const linkPath = `${crew.tripPath}/permits/${LINKED_PERMIT_ID}`;
  await crew.organizer.put(linkPath);
  await crew.member.put(`${linkPath}/entry`, WIN);
  const fetchItems = async (name: string) =>
    (await crew.organizer.get(`${crew.tripPath}/${name}`)).body.items;
  const fetchLotteryActions = async () =>
    (await fetchItems("activity"))
      .map(({ action }) => action)
      .filter(({ type }) => type.startsWith("lottery."));
  return { ...crew, linkPath, fetchItems, fetchLotteryActions };
}

describe("the activity", () => {
  test("has a win once, without its note", async () => {
    const { member, linkPath, fetchLotteryActions } = await createWinningCrew();

    await member.put(`${linkPath}/entry`, { ...WIN, status: "accepted" });

    expect(await fetchLotteryActions()).toEqual([
      {
        type: "lottery.won",
        permitId: LINKED_PERMIT_ID,
        permitName: "Dinosaur Green And Yampa River Permits",
        wonDate: "2099-07-06",
      },
    ]);
  });

  test("says when a win is corrected to a loss", async () => {
    const { member, linkPath, fetchLotteryActions } = await createWinningCrew();

    await member.put(`${linkPath}/entry`, { status: "lost" });

    expect((await fetchLotteryActions()).at(-1).type).toBe("lottery.winWithdrawn");
  });
});

describe("the winner's entry", () => {
  test.each(["member", "organizer"])("stays when the %s ends their membership", async role => {
    const crew = await createWinningCrew();

    await crew[role].delete(`${crew.tripPath}/members/${crew.member.id}`);

    expect(await crew.fetchItems("entries")).toMatchObject([{ ...WIN, userId: crew.member.id }]);
  });

  test("is erased when they delete their account after leaving", async () => {
    const { member, tripPath, fetchItems } = await createWinningCrew();
    await member.delete(`${tripPath}/members/${member.id}`);

    await member.delete("/me");

    expect(await fetchItems("entries")).toEqual([]);
  });

  test("keeps the date and group size that an edit omits", async () => {
    const { member, linkPath } = await createWinningCrew();

    const { body } = await member.put(`${linkPath}/entry`, { status: "accepted" });

    expect(body).toMatchObject({ wonDate: WIN.wonDate, groupSize: WIN.groupSize });
  });

  test('is not replaced by an "I applied" that another device sends late', async () => {
    const { member, linkPath } = await createWinningCrew();

    const { body } = await member.put(`${linkPath}/entry`, {
      status: "applied",
      keepExisting: true,
    });

    expect(body).toMatchObject(WIN);
  });
});

describe("the chosen permit", () => {
  test("leaves the other permits' entries in place", async () => {
    const { organizer, tripPath, fetchItems } = await createWinningCrew();
    await organizer.put(`${tripPath}/permits/${UNLINKED_PERMIT_ID}`);

    const { body } = await organizer.patch(tripPath, { chosenPermitId: UNLINKED_PERMIT_ID });

    expect(body.chosenPermitId).toBe(UNLINKED_PERMIT_ID);
    expect(await fetchItems("entries")).toMatchObject([WIN]);
  });

  test("must be linked", async () => {
    const { organizer, tripPath } = await createWinningCrew();

    expect((await organizer.patch(tripPath, { chosenPermitId: UNLINKED_PERMIT_ID })).status).toBe(
      404,
    );
  });

  test("is cleared when it is unlinked", async () => {
    const { organizer, tripPath, linkPath } = await createWinningCrew();
    await organizer.patch(tripPath, { chosenPermitId: LINKED_PERMIT_ID });

    await organizer.delete(linkPath);

    expect((await organizer.get(tripPath)).body.chosenPermitId).toBeNull();
  });
});
