import { expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot } from "../support/tripScenario";
import { addPlanItem, DINNER, fetchAddressedActivity, fetchRecords } from "./planRecords";

const WEEK_LATER = { startDate: "2099-08-08", endDate: "2099-08-11" };

const server = useSharedServer();

/** Maya's trip is from August 1 to 4, with a dinner on the 2nd. */
async function createPlan() {
  const { organizer: maya, member: sam, trip, tripPath } = await createCrew(server);
  const dinner = await addPlanItem(maya, tripPath);
  const fetchItems = () => fetchRecords(maya, tripPath, "planItem");
  const fetchDates = async () => (await fetchItems()).map(item => item.date);
  return { maya, sam, trip, tripPath, dinner, fetchItems, fetchDates };
}

test("two people who offer to cook at once both count", async () => {
  const { maya, sam, dinner, fetchItems } = await createPlan();

  await Promise.all([maya, sam].map(user => user.put(`${dinner.path}/members/${user.id}`)));

  expect(new Set((await fetchItems())[0].memberIds)).toEqual(new Set([maya.id, sam.id]));
});

test("a cook is told what others do to their meal", async () => {
  const { maya, sam, dinner, tripPath } = await createPlan();

  await maya.put(`${dinner.path}/members/${sam.id}`);
  await maya.patch(dinner.path, { date: "2099-08-03" });
  await maya.patch(dinner.path, { time: "17:00" });
  await maya.delete(dinner.path);

  expect(await fetchAddressedActivity(sam, tripPath)).toEqual([
    "Maya gave Green curry on Aug 2 to you",
    "Maya moved Green curry to Aug 3",
    "Maya changed the time of Green curry on Aug 3",
    "Maya deleted Green curry from the plan for Aug 3",
  ]);
});

test("leaving releases a person's meals and their guest's", async () => {
  const { maya, sam, dinner, trip, tripPath, fetchItems } = await createPlan();
  const guestId = await addGuest(sam, trip.id);
  for (const id of [sam.id, guestId, maya.id]) await sam.put(`${dinner.path}/members/${id}`);

  await sam.delete(`${tripPath}/members/${sam.id}`);

  expect(await fetchItems()).toMatchObject([{ memberIds: [maya.id] }]);
});

test("someone who has left cannot be given a meal", async () => {
  const { maya, sam, dinner, tripPath } = await createPlan();
  await sam.delete(`${tripPath}/members/${sam.id}`);

  expect((await maya.put(`${dinner.path}/members/${sam.id}`)).status).toBe(404);
});

test("a shorter trip keeps what was planned for the days that it lost", async () => {
  const { maya, tripPath, fetchDates } = await createPlan();
  await addPlanItem(maya, tripPath, { date: "2099-08-04" });

  await maya.patch(tripPath, { endDate: "2099-08-02", movePlan: true });

  expect(await fetchDates()).toEqual(["2099-08-02", "2099-08-04"]);
});

test.each([
  { movePlan: true, expectedDates: ["2099-08-09", "2099-08-07"] },
  { movePlan: false, expectedDates: ["2099-08-02", "2099-07-31"] },
  { movePlan: undefined, expectedDates: ["2099-08-02", "2099-07-31"] },
])("a later start with movePlan $movePlan", async ({ movePlan, expectedDates }) => {
  const { maya, tripPath, fetchDates } = await createPlan();
  await addPlanItem(maya, tripPath, { date: "2099-07-31", kind: "other", title: "Rig boats" });

  await maya.patch(tripPath, { ...WEEK_LATER, movePlan });

  expect(await fetchDates()).toEqual(expectedDates);
});

test.each([
  { movePlan: true, expectedDate: "2099-08-09" },
  { movePlan: false, expectedDate: "2099-08-02" },
])(
  "an item written before a movePlan of $movePlan joins its day",
  async ({ movePlan, expectedDate }) => {
    const { maya, sam, trip, tripPath, fetchDates } = await createPlan();
    await maya.patch(tripPath, { ...WEEK_LATER, movePlan });

    await addPlanItem(sam, tripPath, { kind: "camp", planOffsetDays: trip.planOffsetDays });

    expect(await fetchDates()).toEqual([expectedDate, expectedDate]);
  },
);

test("a move past the supported years is refused whole", async () => {
  const { maya, trip, tripPath } = await createPlan();
  await addPlanItem(maya, tripPath, { date: "2999-12-30" });
  const snapshot = await fetchSnapshot(maya, trip.id);

  const response = await maya.patch(tripPath, { ...WEEK_LATER, movePlan: true });

  expect(response.status).toBe(400);
  expect(await fetchSnapshot(maya, trip.id)).toEqual(snapshot);
});

test("a note that replaces one unseen tells its author", async () => {
  const { maya, sam, dinner, tripPath } = await createPlan();
  await sam.patch(dinner.path, { note: "No peanuts", seen: { note: "" } });

  await maya.patch(dinner.path, { note: "Extra hot", seen: { note: "" } });

  expect(await fetchAddressedActivity(sam, tripPath)).toEqual([
    expect.stringContaining("Maya replaced the note that you wrote for Green curry"),
  ]);
});

test("a repeated creation does not restore a deleted item", async () => {
  const { maya, dinner, tripPath, fetchItems } = await createPlan();
  await maya.delete(dinner.path);

  await addPlanItem(maya, tripPath, { id: dinner.id });

  expect(await fetchItems()).toEqual([]);
});

test("another member's id is a conflict", async () => {
  const { sam, dinner, tripPath } = await createPlan();

  const response = await sam.post(`${tripPath}/plan-items`, { ...DINNER, id: dinner.id });

  expect(response).toMatchObject({ status: 409, body: { code: "id_conflict" } });
});
