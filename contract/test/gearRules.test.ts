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

function buildContext(userId: string, fields: Partial<GearItem> = {}) {
  const role = userId === "organizer" ? "organizer" : "member";
  return {
    item: { ...cooler, ...fields },
    actor: { memberId: userId, role, guestIds: [] },
    assigneeName: "Ana",
  };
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
