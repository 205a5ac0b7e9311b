import { expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { CATCH_UP_MS, createNewsCrew, createNewsHelpers, fetchNotices } from "../news/support";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { addCost, buildEqualSplit, buildExpense } from "./costs";

const server = useSharedServer();
const { sendNewsAfter, getMails } = createNewsHelpers(server);

test("a catch-up says what was charged to the reader and their guests", async () => {
  const { maya, sam, trip, tripPath } = await createNewsCrew(server);
  await addCost(maya, tripPath, buildExpense([maya.id, sam.id, await addGuest(sam, trip.id)]));

  await sendNewsAfter(CATCH_UP_MS);

  expect(getMails(sam)[0].text).toContain(
    "Maya added Groceries, $90.00 (your part is $30.00; Ollie's part is $30.00)",
  );
});

test("an edit says how the reader's part changed", async () => {
  const { maya, sam, priya, tripPath } = await createNewsCrew(server);
  const expensePath = await addCost(maya, tripPath, buildExpense([maya.id, sam.id, priya.id]));
  await maya.patch(expensePath, { split: buildEqualSplit([maya.id, sam.id]) });

  await sendNewsAfter(CATCH_UP_MS);

  expect(getMails(sam)[0].text).toContain("(your part went from $30.00 to $45.00)");
  expect(getMails(priya)[0].text).toContain("(your part went from $30.00 to $0.00)");
});

test("a catch-up about costs alone opens Costs", async () => {
  const { maya, sam, tripPath } = await createNewsCrew(server);
  await addCost(maya, tripPath, buildExpense([maya.id, sam.id]));

  await sendNewsAfter(CATCH_UP_MS);

  expect(await fetchNotices(sam)).toMatchObject([{ path: `/app${tripPath}/costs` }]);
});

test("a mail about messages and costs links to Chat and to Costs", async () => {
  const { maya, sam, tripPath, sendMessage } = await createNewsCrew(server);
  await addCost(maya, tripPath, buildExpense([maya.id, sam.id]));
  await sendMessage(maya, "I did the shopping");

  await sendNewsAfter(CATCH_UP_MS);

  expect(getMails(sam)[0].text.match(/\/(chat|costs)$/gm)).toEqual(["/chat", "/costs"]);
});

test.each([
  [false, "- Ivy joined, no longer as a guest, and took over $45.00 of costs from you"],
  [true, "- Ivy joined, no longer as a guest"],
])("with paysOwnWay %s, a takeover tells the host what moved", async (paysOwnWay, expectedLine) => {
  const { maya, sam, trip, tripPath } = await createNewsCrew(server);
  const guestId = await addGuest(sam, trip.id, { paysOwnWay });
  await addCost(sam, tripPath, buildExpense([maya.id, guestId]));
  const { code } = await postOrFail(sam, `${tripPath}/invites`, { guestId });
  await postOrFail(await server.createUser("Ivy"), `/invites/${code}/accept`);

  await sendNewsAfter(CATCH_UP_MS);

  expect(getMails(sam)[0].text.split("\n")).toContain(expectedLine);
});
