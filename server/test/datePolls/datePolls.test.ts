import { randomUUID } from "node:crypto";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot } from "../support/tripScenario";

const JULY = { startDate: "2099-07-06", endDate: "2099-07-11" };
const AUGUST = { startDate: "2099-08-03", endDate: "2099-08-08" };

const server = useSharedServer();

/** The organizer proposes July and August, and the member answers Yes to both. */
async function createPoll() {
  const crew = await createCrew(server);
  const optionsPath = `${crew.tripPath}/date-options`;
  const [julyId, augustId] = [randomUUID(), randomUUID()];
  for (const option of [
    { id: julyId, ...JULY },
    { id: augustId, ...AUGUST },
  ]) {
    await crew.organizer.post(optionsPath, option);
    await crew.member.put(`${optionsPath}/${option.id}/vote`, { answer: "yes" });
  }
  async function fetchRecords(kind: string) {
    const { events } = await fetchSnapshot(crew.organizer, crew.trip.id);
    return events.filter(({ type }) => type === `${kind}.changed`).map(({ record }) => record);
  }
  return {
    ...crew,
    optionsPath,
    julyId,
    augustId,
    julyPath: `${optionsPath}/${julyId}`,
    fetchRecords,
  };
}

test("a second answer replaces the first", async () => {
  const { member, julyId, julyPath, fetchRecords } = await createPoll();

  await member.put(`${julyPath}/vote`, { answer: "no" });

  const votes = (await fetchRecords("dateVote")).filter(vote => vote.optionId === julyId);
  expect(votes).toMatchObject([{ memberId: member.id, answer: "no" }]);
});

test("removing an option keeps the votes for the others", async () => {
  const { organizer, augustId, julyPath, fetchRecords } = await createPoll();

  await organizer.delete(julyPath);

  expect(await fetchRecords("dateOption")).toMatchObject([AUGUST]);
  expect(await fetchRecords("dateVote")).toMatchObject([{ optionId: augustId, answer: "yes" }]);
});

test("removing an option tells those who answered it", async () => {
  const { organizer, member, julyPath, fetchRecords } = await createPoll();

  await organizer.delete(julyPath);

  expect((await fetchRecords("activity")).at(-1).action.affectedIds).toContain(member.id);
});

test("changing an option's dates deletes the answers to its old dates", async () => {
  const { organizer, augustId, julyPath, fetchRecords } = await createPoll();

  await organizer.patch(julyPath, { endDate: "2099-07-20" });

  expect(await fetchRecords("dateVote")).toMatchObject([{ optionId: augustId }]);
});

test("an answer to a removed option is refused", async () => {
  const { organizer, member, julyPath } = await createPoll();
  await organizer.delete(julyPath);

  expect((await member.put(`${julyPath}/vote`, { answer: "yes" })).status).toBe(404);
});

test("a replayed proposal does not restore a removed option", async () => {
  const { organizer, optionsPath, julyId, julyPath, fetchRecords } = await createPoll();
  await organizer.delete(julyPath);

  await organizer.post(optionsPath, { id: julyId, ...JULY });

  expect(await fetchRecords("dateOption")).toMatchObject([AUGUST]);
});

test("another member's option id is a conflict", async () => {
  const { member, optionsPath, julyId } = await createPoll();

  const response = await member.post(optionsPath, { id: julyId, ...AUGUST });

  expect(response.body.code).toBe("id_conflict");
});

test("leaving deletes a member's answers", async () => {
  const { member, tripPath, fetchRecords } = await createPoll();

  await member.delete(`${tripPath}/members/${member.id}`);

  expect(await fetchRecords("dateVote")).toEqual([]);
});

test("an option that ends before it starts is refused", async () => {
  const { member, optionsPath } = await createPoll();

  expect((await member.post(optionsPath, { ...JULY, endDate: "2099-07-05" })).status).toBe(400);
});

test("an option past the limit is refused", async () => {
  const { member, tripPath } = await createCrew(server);
  for (let index = 0; index < COUNT_LIMITS.dateOptionsPerTrip; index++) {
    await member.post(`${tripPath}/date-options`, JULY);
  }

  expect((await member.post(`${tripPath}/date-options`, JULY)).status).toBe(413);
});
