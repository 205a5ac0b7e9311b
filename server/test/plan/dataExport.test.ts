import { expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";
import { addPlanItem } from "./planRecords";

const server = useSharedServer();

/** A plan item by a member whom the organizer has since removed. */
async function createRemovedAuthor() {
  const { organizer, member, tripPath } = await createCrew(server);
  const item = await addPlanItem(member, tripPath, { title: "Meet at the north gate" });
  await organizer.delete(`${tripPath}/members/${member.id}`);
  return { organizer, member, item };
}

test("a removed member downloads their plan item as they left it", async () => {
  const { member } = await createRemovedAuthor();

  const { body } = await member.get("/me/export");

  expect(body.planItems).toMatchObject([{ title: "Meet at the north gate" }]);
});

test("a removed member's download does not reveal the crew's later edits", async () => {
  const { organizer, member, item } = await createRemovedAuthor();
  await organizer.patch(item.path, { title: "Meet at the south gate" });

  const { body } = await member.get("/me/export");

  expect(body.planItems).toMatchObject([{ id: item.id }]);
  expect(JSON.stringify(body)).not.toContain("south gate");
});
