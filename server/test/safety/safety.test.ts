import { expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot } from "../support/tripScenario";
import { SAFETY_FIELDS } from "./safetyFields";

const server = useSharedServer();

/** A crew whose member has saved `SAFETY_FIELDS`. */
async function createSafetyCrew() {
  const crew = await createCrew(server);
  const { member, trip, tripPath } = crew;
  const safetyPath = `${tripPath}/safety`;
  await member.put(safetyPath, SAFETY_FIELDS);
  return {
    ...crew,
    safetyPath,
    async fetchSafety() {
      const { events } = await fetchSnapshot(member, trip.id);
      return events.find(({ type }) => type === "safety.changed").record;
    },
    async fetchActions() {
      return (await member.get(`${tripPath}/activity`)).body.items.map(({ action }) => action);
    },
  };
}

test("an omitted field keeps its value", async () => {
  const { organizer, safetyPath, fetchSafety } = await createSafetyCrew();

  await organizer.put(safetyPath, { contactName: "Lou" });

  expect(await fetchSafety()).toMatchObject({ ...SAFETY_FIELDS, contactName: "Lou" });
});

test.each([{ callForHelpAt: "2099-08-04T20:00:00Z" }, { timeZone: "Mountain" }])(
  "%j is refused",
  async fields => {
    const { member, safetyPath } = await createSafetyCrew();

    expect((await member.put(safetyPath, fields)).status).toBe(400);
  },
);

test("a number to call that was replaced unseen is kept in the activity", async () => {
  const { organizer, member, safetyPath, fetchActions } = await createSafetyCrew();

  await organizer.put(safetyPath, { whoToCall: "The ranger", seen: { whoToCall: "" } });

  expect((await fetchActions()).at(-1)).toMatchObject({
    type: "text.replaced",
    authorId: member.id,
    text: SAFETY_FIELDS.whoToCall,
  });
});

test("whoever set the times is told when they are replaced", async () => {
  const { organizer, member, safetyPath, fetchActions } = await createSafetyCrew();

  await organizer.put(safetyPath, { dueOutAt: "2099-08-04T23:00:00Z" });

  expect((await fetchActions()).at(-1)).toMatchObject({
    type: "safety.timesSet",
    affectedIds: [member.id],
  });
});

test("moving the trip keeps the times, and tells the organizer and whoever set them", async () => {
  const { organizer, member, tripPath, fetchSafety, fetchActions } = await createSafetyCrew();

  await organizer.patch(tripPath, { endDate: "2099-08-09" });

  expect(await fetchSafety()).toMatchObject(SAFETY_FIELDS);
  expect(await fetchActions()).toContainEqual({
    type: "safety.timesOutdated",
    affectedIds: [organizer.id, member.id],
  });
});

test("moving the trip's end past a check-out ends it", async () => {
  const { organizer, member, tripPath, safetyPath, fetchSafety } = await createSafetyCrew();
  await member.put(`${safetyPath}/check-out`);

  await organizer.patch(tripPath, { endDate: "2099-08-09" });

  expect((await fetchSafety()).checkedOutAt).toBeNull();
});

test("correcting the dates after an early exit keeps the check-out", async () => {
  const { organizer, member, tripPath, safetyPath, fetchSafety } = await createSafetyCrew();
  await member.put(`${safetyPath}/check-out`, { checkedOutAt: "2026-07-10T20:00:00Z" });

  await organizer.patch(tripPath, { startDate: "2026-07-06", endDate: "2026-07-10" });

  expect((await fetchSafety()).checkedOutBy).toBe(member.id);
});

test("any member takes a check-out back, and its author is told", async () => {
  const { organizer, member, safetyPath, fetchSafety, fetchActions } = await createSafetyCrew();
  await organizer.put(`${safetyPath}/check-out`);

  await member.delete(`${safetyPath}/check-out`);

  expect((await fetchSafety()).checkedOutAt).toBeNull();
  expect((await fetchActions()).at(-1).affectedIds).toEqual([organizer.id]);
});
