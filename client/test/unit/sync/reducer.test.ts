import fc from "fast-check";
import { expect, test } from "vitest";
import { buildSnapshot, reduceChanges, reduceEvents } from "@/sync/trips/reducer";
import { buildItem, buildList, buildMessage, buildTripSnapshot } from "../support/savedTrips";

function buildMessageEvent(index: number, stamp: number, previous: number) {
  return { type: "message.new", message: buildMessage(index), stamp, previous };
}

test("an event at the saved stamp is ignored", () => {
  const saved = buildTripSnapshot({ stamp: 10 });

  expect(reduceEvents(saved, [buildMessageEvent(1, 10, 9)]).snapshot).toBe(saved);
});

test("an event after a gap is not applied and does not move the cursor", () => {
  const events = [buildMessageEvent(1, 11, 10), buildMessageEvent(3, 13, 12)];

  expect(reduceEvents(buildTripSnapshot({ stamp: 10 }), events)).toMatchObject({
    hasGap: true,
    snapshot: { stamp: 11, messages: [{ id: "m1" }] },
  });
});

test("a page that a live event overtook does not move the cursor back", () => {
  const saved = buildTripSnapshot({ stamp: 20 });

  expect(reduceChanges(saved, { events: [], stamp: 15, more: false }).stamp).toBe(20);
});

test("a gear tombstone removes the item", () => {
  const saved = buildTripSnapshot({ gear: [buildItem(1), buildItem(2)] });
  const event = {
    type: "gear.changed",
    item: buildItem(1, { deleted: true }),
    stamp: 11,
    previous: 10,
  };

  expect(reduceEvents(saved, [event]).snapshot.gear).toEqual([buildItem(2)]);
});

test("an event for a message older than the loaded ones does not insert it", () => {
  const saved = buildTripSnapshot({ messages: [buildMessage(50)], hasOlder: { messages: true } });

  expect(reduceEvents(saved, [buildMessageEvent(1, 11, 10)]).snapshot.messages).toEqual([
    buildMessage(50),
  ]);
});

test("the order of records does not depend on the order of their events", () => {
  const gear = buildList(5, buildItem);
  const messages = buildList(5, buildMessage);
  const events = [
    { type: "trip.changed", trip: buildTripSnapshot().trip },
    ...gear.map(item => ({ type: "gear.changed", item })),
    ...messages.map(message => ({ type: "message.new", message })),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(events, { minLength: events.length }), shuffled => {
      expect(buildSnapshot({ events: shuffled, stamp: 1, more: false })).toMatchObject({
        gear,
        messages,
      });
    }),
    { seed: 1 },
  );
});
