import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ApiError } from "../src/errors";
import type { GearItem } from "../src/gear";
import {
  applyGearClaim,
  applyGearDeletion,
  applyGearPatch,
  applyGearUnclaim,
  buildGearItem,
  joinUnclaimedPart,
} from "../src/gearRules";

const claimedAt = "2030-05-01T12:00:00.000Z";
const cooler = buildGearItem({
  id: "cooler",
  tripId: "trip",
  name: "Cooler",
  category: "Kitchen",
  quantity: 4,
  weightGrams: 9000,
  note: "With ice",
  everyoneBrings: false,
  createdBy: "creator",
  createdAt: claimedAt,
});

function buildContext(memberId: string, fields: Partial<GearItem> = {}) {
  const role = memberId === "organizer" ? "organizer" : "member";
  const actor = { memberId, role, guestIds: memberId === "host" ? ["guest"] : [] } as const;
  return { item: { ...cooler, ...fields }, actor, assigneeName: "Ana" };
}

describe("editing", () => {
  test.each(["creator", "organizer"])("the %s changes only the given fields", userId => {
    expect(applyGearPatch(buildContext(userId), { quantity: 2 })).toEqual({
      ...cooler,
      quantity: 2,
    });
  });

  test("another member cannot edit", () => {
    expect(() => applyGearPatch(buildContext("ben"), { name: "Box" })).toThrow(
      "Only the organizer",
    );
  });

  test("another member cannot delete", () => {
    expect(() => applyGearDeletion(buildContext("ben"))).toThrow("Only the organizer");
  });

  test("a tombstone keeps no content", () => {
    expect(applyGearDeletion(buildContext("creator"))).toMatchObject({
      deleted: true,
      name: "",
      category: "",
      note: "",
    });
  });

  test('switching to "everyone brings" clears the claim and the tick', () => {
    const context = buildContext("creator", { assigneeId: "ana", packed: true });
    expect(applyGearPatch(context, { everyoneBrings: true })).toMatchObject({
      assigneeId: null,
      packed: false,
    });
  });
});

describe("ticking", () => {
  test("any member ticks another member's item", () => {
    const context = buildContext("ben", { assigneeId: "ana" });
    expect(applyGearPatch(context, { packed: true, expectedAssigneeId: "ana" }).packed).toBe(true);
  });

  test.each([null, "ben"])(
    "a tick that expected assignee %s loses to another claim",
    expectedAssigneeId => {
      const context = buildContext("ben", { assigneeId: "ana" });
      expect(() => applyGearPatch(context, { packed: true, expectedAssigneeId })).toThrow(
        "Already claimed by Ana",
      );
    },
  );

  test.each([
    [["ana"], true, ["ana", "ben"]],
    [["ana", "ben"], true, ["ana", "ben"]],
    [["ana", "ben"], false, ["ana"]],
  ])("with ticks %j, Ben setting his own to %s gives %j", (packedBy, packed, expected) => {
    const context = buildContext("ben", { everyoneBrings: true, packedBy });
    expect(applyGearPatch(context, { packed }).packedBy).toEqual(expected);
  });
});

describe("claiming", () => {
  test("claiming one's own item again changes nothing", () => {
    const context = buildContext("ana", { assigneeId: "ana", packed: true });
    expect(applyGearClaim(context, { claimedAt })).toEqual({ claimed: context.item });
  });

  test("only the organizer assigns to someone else", () => {
    expect(() => applyGearClaim(buildContext("creator"), { claimedAt, assigneeId: "ana" })).toThrow(
      "Only the organizer",
    );
  });

  test('an "everyone brings" item cannot be claimed', () => {
    const context = buildContext("ben", { everyoneBrings: true });
    expect(() => applyGearClaim(context, { claimedAt })).toThrow("Everyone brings their own");
  });

  test("splits never change the total quantity", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 5 })), quantities => {
        let original = cooler;
        let claimedQuantity = 0;
        for (const quantity of quantities) {
          try {
            const claim = { claimedAt, split: { id: "split", quantity } };
            const { claimed, remainder } = applyGearClaim(buildContext("ben", original), claim);
            claimedQuantity += claimed.quantity;
            original = remainder ?? original;
          } catch (error) {
            expect(error).toBeInstanceOf(ApiError);
          }
        }
        expect(claimedQuantity + (original.deleted ? 0 : original.quantity)).toBe(4);
      }),
      { seed: 1 },
    );
  });
});

describe("unclaiming", () => {
  test.each(["ana", "organizer"])("%s clears the claim and the tick", userId => {
    const context = buildContext(userId, { assigneeId: "ana", packed: true });
    expect(applyGearUnclaim(context, {})).toEqual(cooler);
  });

  test("the creator cannot unclaim for someone else", () => {
    const context = buildContext("creator", { assigneeId: "ana" });
    expect(() => applyGearUnclaim(context, {})).toThrow("Only the organizer");
  });

  test("a late unclaim does not remove a newer claim", () => {
    const context = buildContext("organizer", { assigneeId: "ana" });
    expect(() => applyGearUnclaim(context, { expectedAssigneeId: "ben" })).toThrow(
      "Already claimed by Ana",
    );
  });
});

describe("the member who brings an item", () => {
  test.each([
    ["ana", "ana"],
    ["host", "guest"],
  ])("%s sets the weight and note of what %s brings", (memberId, assigneeId) => {
    const patch = { weightGrams: 5, note: "Blue" };
    expect(applyGearPatch(buildContext(memberId, { assigneeId }), patch)).toMatchObject(patch);
  });

  test("cannot rename it", () => {
    const context = buildContext("ana", { assigneeId: "ana" });
    expect(() => applyGearPatch(context, { note: "", name: "Box" })).toThrow("Only the organizer");
  });

  test("is the only other member who can weigh it", () => {
    const context = buildContext("ben", { assigneeId: "ana" });
    expect(() => applyGearPatch(context, { weightGrams: 5 })).toThrow("Only the organizer");
  });
});

describe("a tick stays true", () => {
  test.each([undefined, { id: "part", quantity: 1 }])("a claim with split %j clears it", split => {
    const { claimed } = applyGearClaim(buildContext("ben", { packed: true }), { split });
    expect(claimed.packed).toBe(false);
  });

  test.each([
    [5, false],
    [3, true],
  ])("changing 4 packed pieces to %i leaves it %s", (quantity, expected) => {
    expect(applyGearPatch(buildContext("creator", { packed: true }), { quantity }).packed).toBe(
      expected,
    );
  });

  test("raising the quantity clears everyone's", () => {
    const context = buildContext("creator", { everyoneBrings: true, packedBy: ["ana"] });
    expect(applyGearPatch(context, { quantity: 5 }).packedBy).toEqual([]);
  });

  test.each([
    [{ expectedQuantity: 1 }, "Cooler went from 1 to 4"],
    [{ expectedAssigneeId: "ben" }, "Who brings Cooler changed"],
    [{ packerId: "ben" }, "Who brings Cooler changed"],
  ])("a late one that relied on %j is refused", (expectation, message) => {
    expect(() => applyGearPatch(buildContext("ben"), { packed: true, ...expectation })).toThrow(
      message,
    );
  });
});

test('a late switch to "everyone brings" does not erase a claim that it had not seen', () => {
  const context = buildContext("creator", { assigneeId: "ana" });
  expect(() => applyGearPatch(context, { everyoneBrings: true, expectedAssigneeId: null })).toThrow(
    "Already claimed by Ana",
  );
});

describe("a host", () => {
  test("claims for a guest", () => {
    expect(applyGearClaim(buildContext("host"), { assigneeId: "guest" }).claimed.assigneeId).toBe(
      "guest",
    );
  });

  test("unclaims for a guest", () => {
    expect(applyGearUnclaim(buildContext("host", { assigneeId: "guest" }), {})).toEqual(cooler);
  });

  test("ticks for a guest", () => {
    const context = buildContext("host", { everyoneBrings: true });
    expect(applyGearPatch(context, { packed: true, packerId: "guest" }).packedBy).toEqual([
      "guest",
    ]);
  });

  test("cannot tick for another member", () => {
    const context = buildContext("host", { everyoneBrings: true });
    expect(() => applyGearPatch(context, { packed: true, packerId: "ana" })).toThrow(
      "yourself and your guests",
    );
  });
});

describe("joining an unclaimed part", () => {
  test.each([{ note: "Mine leaks" }, { createdAt: "another item's" }, { quantity: 96 }])(
    "a part with %j stays a row of its own",
    fields => {
      const part = { ...cooler, id: "part", ...fields };
      expect(joinUnclaimedPart(part, [cooler])).toEqual([part]);
    },
  );

  test("any splits, once all are unclaimed, are one row of the first quantity", () => {
    const quantities = fc.array(fc.integer({ min: 1, max: 4 }), { maxLength: 5 });
    fc.assert(
      fc.property(quantities, splitQuantities => {
        const gear = new Map([[cooler.id, { ...cooler, quantity: 20 }]]);
        const listItems = () => [...gear.values()].filter(item => !item.deleted);
        const saveItems = (items: GearItem[]) => items.map(item => gear.set(item.id, item));
        for (const [index, quantity] of splitQuantities.entries()) {
          const claim = { split: { id: `part ${index}`, quantity } };
          saveItems(Object.values(applyGearClaim(buildContext("ben", gear.get(cooler.id)), claim)));
        }
        for (const part of listItems().filter(item => item.assigneeId)) {
          saveItems(
            joinUnclaimedPart(applyGearUnclaim(buildContext("ben", part), {}), listItems()),
          );
        }
        expect(listItems()).toMatchObject([{ quantity: 20, assigneeId: null }]);
      }),
      { seed: 1, examples: [[[4, 4, 4, 4, 4]]] },
    );
  });
});
