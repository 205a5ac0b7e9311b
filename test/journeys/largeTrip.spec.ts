import { randomBytes, randomUUID } from "node:crypto";
import { postOrFail } from "@trailmuster/server/test/support/crew";
import { createCrew } from "@trailmuster/server/test/support/tripScenario";
import { expect, test } from "./support/fixtures";
import { goOffline } from "./support/offline";

test("a browser saves a trip that is larger than its storage", async ({ server, openApp }) => {
  const { member, trip, tripPath } = await createCrew(server);
  for (const batch of ["A", "B"]) {
    const items = Array.from({ length: 1000 }, (_, index) => ({
      name: `Item ${batch}${index}`,
      note: randomBytes(250).toString("hex"),
      everyoneBrings: true,
    }));
    await postOrFail(member, `${tripPath}/gear/batch`, { items });
  }
  const memberIds = Array.from({ length: 100 }, () => randomUUID());
  await server.context.db.$client.query("update gear_items set packed_by = $1", [memberIds]);
  const page = await openApp(member, { path: `/app${tripPath}/gear` });
  await goOffline(page, `/trip/${trip.id}`);

  await page.reload();

  await expect(page.getByText("Item A0", { exact: true })).toBeVisible();
});
