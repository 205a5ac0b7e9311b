import { randomUUID } from "node:crypto";
import type { GearItem } from "@trailmuster/contract/gear";
import { beforeEach, describe, expect, test } from "vitest";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createGearTrip, type GearTrip } from "./gearTrip";

const server = useSharedServer();
let trip: GearTrip;
let stove: GearItem;

beforeEach(async () => {
  trip = await createGearTrip(server);
  stove = await trip.addItem();
});

describe("a member's list", () => {
  const addList = (body: object) => trip.jonas.post(`${trip.gearPath}/batch`, body);
  const listMemberNames = async () =>
    (await trip.maya.get(`/trips/${trip.tripId}`)).body.members.map(member => member.displayName);

  test("adds a guest and assigns to them", async () => {
    const guest = { id: randomUUID(), displayName: "Ivy" };

    const { body } = await addList({
      items: [{ name: "Kite", assigneeId: guest.id }],
      guests: [guest],
    });

    expect(body.items).toMatchObject([{ assigneeId: guest.id }]);
    expect(await listMemberNames()).toContain("Ivy");
  });

  test("cannot assign to another member", async () => {
    expect((await addList({ items: [{ name: "Kite", assigneeId: trip.maya.id }] })).status).toBe(
      403,
    );
  });

  test("adds no guest and no item if one guest is refused", async () => {
    const guests = [randomUUID(), trip.maya.id].map(id => ({ id, displayName: "Ivy" }));

    const { status } = await addList({
      items: [{ name: "Kite", assigneeId: trip.maya.id }],
      guests,
    });

    expect(status).toBe(409);
    expect(await listMemberNames()).toEqual(["Maya", "Jonas"]);
    expect(await trip.listItems()).toEqual([stove]);
  });

  test("doubles nothing when two people add it at once", async () => {
    const list = { items: [{ name: "Tent" }, { name: "Pot" }], rejectDuplicates: true };

    const responses = await Promise.all([
      addList(list),
      trip.maya.post(`${trip.gearPath}/batch`, list),
    ]);

    expect(responses.map(({ body }) => body.message)).toContain(
      "Tent and 1 more were added to the trip in the meantime, so your list wasn't added.",
    );
    expect(await trip.listItems()).toHaveLength(3);
  });

  test("doubles an item that is marked as a repeat", async () => {
    await addList({ items: [{ name: "stove", isRepeat: true }], rejectDuplicates: true });

    expect(await trip.listItems()).toHaveLength(2);
  });
});

describe("assigning several items", () => {
  test("moves a claim that the organizer saw", async () => {
    await trip.addItem({ name: "Pot" });
    await trip.claimItem(trip.maya, stove.id);

    await trip.assignItems(trip.maya, await trip.listItems(), trip.jonas.id);

    expect((await trip.listItems()).map(item => item.assigneeId)).toEqual([
      trip.jonas.id,
      trip.jonas.id,
    ]);
  });

  test("assigns none if one was claimed meanwhile", async () => {
    const pot = await trip.addItem({ name: "Pot" });
    await trip.claimItem(trip.jonas, pot.id);

    const { body } = await trip.assignItems(trip.maya, [stove, pot], trip.maya.id);

    expect(body.message).toBe("Pot: Already claimed by Jonas");
    expect(await trip.listItems()).toContainEqual(stove);
  });

  test("does not let a member take another's claim", async () => {
    await trip.claimItem(trip.maya, stove.id);

    expect((await trip.assignItems(trip.jonas, await trip.listItems(), trip.jonas.id)).status).toBe(
      403,
    );
  });
});

describe("deleting several items", () => {
  test("ignores one that is not on the list", async () => {
    await trip.deleteItems(trip.maya, [stove, { id: randomUUID() }]);

    expect(await trip.listItems()).toEqual([]);
  });

  test("deletes none if one is another member's", async () => {
    const pot = await postOrFail(trip.jonas, trip.gearPath, { name: "Pot" });

    expect((await trip.deleteItems(trip.jonas, [pot, stove])).status).toBe(403);
    expect(await trip.listItems()).toHaveLength(2);
  });
});
