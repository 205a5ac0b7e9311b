import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { getTableName, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { SERVER_KINDS } from "../../src/feed/kinds";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot } from "../support/tripScenario";

const server = useSharedServer();

test("every table with a trip's stamps is a registered kind", async () => {
  const { rows } = await server.context.db.execute(sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'stamp' and table_name <> 'trips'`);

  expect(new Set(rows.map(row => row.table_name))).toEqual(
    new Set(Object.values(SERVER_KINDS).map(({ table }) => getTableName(table))),
  );
});

test("the activity says who did what, by id", async () => {
  const { organizer, member, tripPath } = await createCrew(server);
  await organizer.patch(tripPath, { endDate: "2099-08-05", notes: "Not recorded" });
  await organizer.delete(`${tripPath}/members/${member.id}`);

  const { body } = await organizer.get(`${tripPath}/activity`);

  expect(body.items).toMatchObject([
    { actorId: member.id, action: { type: "member.joined", memberId: member.id } },
    {
      actorId: organizer.id,
      action: { before: { endDate: "2099-08-04" }, after: { endDate: "2099-08-05" } },
    },
    { actorId: organizer.id, action: { type: "member.removed", memberId: member.id } },
  ]);
  expect(JSON.stringify(body)).not.toMatch(/Maya|Sam/);
});

test("a first fetch has the newest page of activity, and the list has the rest", async () => {
  const { organizer, trip, tripPath } = await createCrew(server);
  for (let index = 0; index < PAGE_SIZES.activity; index++) {
    await organizer.patch(tripPath, { locationText: `Camp ${index}` });
  }

  const { events } = await fetchSnapshot(organizer, trip.id);
  const page = events.filter(({ type }) => type === "activity.changed");
  const older = await organizer.get(`${tripPath}/activity?before=${page[0].record.id}`);

  expect(page).toHaveLength(PAGE_SIZES.activity);
  expect(older.body.items).toMatchObject([{ action: { type: "member.joined" } }]);
});
