import { expect, test } from "vitest";
import {
  buildItem,
  buildList,
  buildMessage,
  buildMessageChange,
  buildSession,
  buildTripSnapshot,
  launchWithTrips,
} from "../support/savedTrips";

const TICK = { type: "gear.edit", tripId: "trip", itemId: "item1", patch: { packed: true } };
const SPLIT_ID = "7f1f3f0e-5a0b-4f6e-9d53-0d6c2a1b9c11";
const CLAIM_ONE = {
  type: "gear.claim",
  tripId: "trip",
  itemId: "item1",
  claim: { claimedAt: "2027-01-02T00:00:00Z", split: { id: SPLIT_ID, quantity: 1 } },
};

async function openSavedTrip(fields: object) {
  const device = await launchWithTrips(buildTripSnapshot(fields));
  await device.openTrip("trip");
  return device;
}

test("a change is displayed before it is stored", async () => {
  const device = await openSavedTrip({ gear: [buildItem(1)] });

  device.engine.submit(TICK);

  expect(device.getView("trip").gear[0].packed).toBe(true);
});

test("a tick among 500 items changes the identity of one row", async () => {
  const device = await openSavedTrip({ gear: buildList(500, buildItem) });
  await device.engine.submit({ ...TICK, itemId: "item2" });
  const before = device.getView("trip");

  await device.engine.submit(TICK);

  const changed = device.getView("trip").gear.filter((item, index) => item !== before.gear[index]);
  expect(changed.map(({ id }) => id)).toEqual(["item1"]);
});

test("a tick keeps the identity of 5,000 messages with a queued one, and of the trip list", async () => {
  const device = await openSavedTrip({
    gear: [buildItem(1)],
    messages: buildList(5000, buildMessage),
  });
  await device.engine.submit(buildMessageChange("Queued"));
  const { messages } = device.getView("trip");
  const { tripList } = device;

  await device.engine.submit(TICK);

  expect(device.getView("trip").messages).toBe(messages);
  expect(device.tripList).toBe(tripList);
});

test("a split whose event arrived before its reply is not applied again", async () => {
  const gear = [buildItem(1, { id: SPLIT_ID, assigneeId: "maya" }), buildItem(1, { quantity: 3 })];
  const device = await openSavedTrip({ gear });

  await device.engine.submit(CLAIM_ONE);

  expect(device.getView("trip").gear).toEqual(gear);
});

test("a change that the gear rules refuse is not displayed", async () => {
  const gear = [buildItem(1, { quantity: 4, assigneeId: "jonas" })];
  const device = await openSavedTrip({ gear });

  await device.engine.submit(CLAIM_ONE);

  expect(device.getView("trip").gear).toEqual(gear);
});

test("offline, a change is marked as waiting at once", async () => {
  const device = await openSavedTrip({ gear: [buildItem(1)] });

  await device.engine.submit(TICK);

  expect(device.getView("trip").pendingIds).toEqual(new Set(["item1"]));
});

test("own, deleted and blocked users' messages are not unread", async () => {
  const device = await launchWithTrips(
    buildTripSnapshot({
      messages: [
        buildMessage(1),
        buildMessage(2, { senderId: "maya" }),
        buildMessage(3, { state: "deleted" }),
        buildMessage(4, { senderId: "theo" }),
      ],
    }),
  );

  await device.engine.saveProfile({
    ...buildSession().profile,
    blockedUsers: [{ id: "theo", displayName: "Theo" }],
  });

  expect(device.tripList[0].unreadCount).toBe(1);
});

test("messages stay read after a restart", async () => {
  const device = await openSavedTrip({ messages: [buildMessage(1)] });

  device.engine.markRead("trip", { stamp: Date.parse(buildMessage(1).sentAt) });
  await device.clock.advance(1000);
  await device.restart();

  expect(device.tripList[0].unreadCount).toBe(0);
});

test("offline, a trip that is not saved is unavailable", async () => {
  const device = await launchWithTrips();

  await device.openTrip("trip");

  expect(device.read(device.engine.selectors.getTripStatus("trip"))).toEqual({
    status: "unavailable",
    message: expect.stringContaining("isn't saved on this device"),
  });
});
