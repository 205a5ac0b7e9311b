import { randomUUID } from "node:crypto";
import { postOrFail } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { CLAIM, fetchItems, test } from "./support/fixtures";
import { waitForIdle } from "./support/simulatedDevice";

function submitGuest({ device, tripId }) {
  const guest = { id: randomUUID(), displayName: "Ollie", paysOwnWay: false };
  device.engine.submit({ type: "guest.add", tripId, guest });
  return guest.id;
}

function submitClaim({ device, tripId, itemId }, assigneeId: string) {
  return device.engine.submit({
    type: "gear.claim",
    tripId,
    itemId,
    claim: { ...CLAIM, assigneeId },
  });
}

test("a guest and their claim, both made offline, arrive in order", async ({ crew }) => {
  const { device, jonas, tripId, tripUrl } = crew;
  device.setConnected(false);
  const guestId = submitGuest(crew);
  await submitClaim(crew, guestId);
  expect((await device.openTrip(tripId)).gear).toMatchObject([{ assigneeId: guestId }]);

  device.setConnected(true);
  await waitForIdle(device);

  expect(await fetchItems(jonas, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: guestId }]);
});

test("a waiting claim for a guest who is taken over meanwhile is refused and listed", async ({
  cluster,
  crew,
}) => {
  const { device, jonas, tripId, tripUrl } = crew;
  const guestId = submitGuest(crew);
  await waitForIdle(device);
  device.setConnected(false);
  await submitClaim(crew, guestId);
  const { code } = await postOrFail(jonas, `${tripUrl}/invites`, { guestId });
  await postOrFail(await cluster.createUser("Oliver"), `/invites/${code}/accept`);

  device.setConnected(true);
  await waitForIdle(device);

  expect(await fetchItems(jonas, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: null }]);
  expect((await device.openTrip(tripId)).gear).toMatchObject([{ assigneeId: null }]);
  expect(device.read(device.engine.selectors.refusedSubmissions)).toMatchObject([
    { change: { type: "gear.claim" } },
  ]);
});
