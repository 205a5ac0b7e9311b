import { describe, expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";
import { addCost, buildPayment, fetchBalances } from "./costs";

const server = useSharedServer();

/** Sam recorded that he paid Maya $30.00 on 2099-08-02. */
async function createCrewWithPayment() {
  const crew = await createCrew(server);
  const { organizer, member, tripPath } = crew;
  const buildSimilar = fields => buildPayment(member.id, organizer.id, fields);
  const paymentPath = await addCost(member, tripPath, buildSimilar());
  const recordSimilar = (user, fields) => user.post(`${tripPath}/payments`, buildSimilar(fields));
  return { ...crew, paymentPath, buildSimilar, recordSimilar };
}

describe("a payment that someone else recorded", () => {
  test.each(["2099-07-26", "2099-08-02", "2099-08-09"])("is refused when dated %s", async date => {
    const { organizer, recordSimilar } = await createCrewWithPayment();
    expect(await recordSimilar(organizer, { date })).toMatchObject({
      status: 409,
      body: { code: "possible_duplicate", message: expect.stringContaining("Sam already") },
    });
  });

  test.each([{ isRepeat: true }, { date: "2099-08-10" }, { amount: 3001 }])(
    "is a second payment with %j",
    async fields => {
      const { organizer, recordSimilar } = await createCrewWithPayment();
      expect((await recordSimilar(organizer, fields)).status).toBe(204);
    },
  );

  test("counts once when both records arrive together", async () => {
    const { organizer, member, tripPath } = await createCrew(server);

    await Promise.all(
      [organizer, member].map(user =>
        user.post(`${tripPath}/payments`, buildPayment(member.id, organizer.id)),
      ),
    );

    expect((await fetchBalances(member, tripPath))[member.id]).toBe(3000);
  });

  test("is refused when it names the payer's guest instead", async () => {
    const { organizer, member, trip, recordSimilar } = await createCrewWithPayment();
    const fromId = await addGuest(member, trip.id);
    expect((await recordSimilar(organizer, { fromId })).status).toBe(409);
  });

  test("is refused when an edit makes the two alike", async () => {
    const { organizer, tripPath, buildSimilar } = await createCrewWithPayment();
    const secondPath = await addCost(organizer, tripPath, buildSimilar({ amount: 300 }));
    expect((await organizer.patch(secondPath, { amount: 3000 })).status).toBe(409);
  });

  test("needs no second confirmation when a confirmed repeat is edited", async () => {
    const { organizer, tripPath, buildSimilar } = await createCrewWithPayment();
    const secondPath = await addCost(organizer, tripPath, buildSimilar({ isRepeat: true }));
    expect((await organizer.patch(secondPath, { note: "Cash" })).status).toBe(204);
  });

  test("can be recorded again once it is deleted", async () => {
    const { organizer, paymentPath, recordSimilar } = await createCrewWithPayment();
    await organizer.delete(paymentPath);
    expect((await recordSimilar(organizer)).status).toBe(204);
  });
});

test("one person can record two equal payments", async () => {
  const { member, recordSimilar } = await createCrewWithPayment();
  expect((await recordSimilar(member)).status).toBe(204);
});

test("a host records a payment for a guest who has left", async () => {
  const { organizer, member, trip, tripPath } = await createCrew(server);
  const guestId = await addGuest(member, trip.id, { paysOwnWay: true });
  await member.delete(`${tripPath}/guests/${guestId}`);

  await addCost(member, tripPath, buildPayment(guestId, organizer.id));

  expect((await fetchBalances(member, tripPath))[guestId]).toBe(3000);
});

test("a payment cannot be edited into one between other people", async () => {
  const { organizer, member, trip, paymentPath } = await createCrewWithPayment();
  const fromId = await addGuest(organizer, trip.id, { paysOwnWay: true });
  expect((await member.patch(paymentPath, { fromId })).status).toBe(403);
});

test("a payment to oneself is refused", async () => {
  const { member, recordSimilar } = await createCrewWithPayment();
  expect((await recordSimilar(member, { toId: member.id })).status).toBe(400);
});

test.each([0, -100, 0.5])("a payment of %d is refused", async amount => {
  const { member, recordSimilar } = await createCrewWithPayment();
  expect((await recordSimilar(member, { amount })).status).toBe(400);
});
