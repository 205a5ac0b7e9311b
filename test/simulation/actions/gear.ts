import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { newGearItemSchema } from "@trailmuster/contract/gear";
import { pickItem, pickMemberId } from "../support/actionInput";

/** No action deletes a cooler or edits its quantity, so splits must conserve the total. */
export const COOLERS = { name: "Cooler", quantity: 4 };

function buildItem(fields: object) {
  return newGearItemSchema.parse({ id: randomUUID(), ...fields });
}

/** Returns an action on one of the displayed items that `isEligible` accepts. */
function defineItemAction(type, buildFields, isEligible = _item => true) {
  return {
    type,
    build(input) {
      const item = pickItem(input.view.gear.filter(isEligible), input.choice);
      return item && { itemId: item.id, ...buildFields(item, input) };
    },
  };
}

const splitClaimAction = defineItemAction(
  "gear.claim",
  (item, { now }) => ({
    claim: { claimedAt: now, split: { id: randomUUID(), quantity: item.quantity - 1 } },
  }),
  item => item.quantity > 1,
);

export const changeActions = [
  {
    type: "gear.add",
    build: ({ text, choice }) => ({
      items: [
        buildItem({ name: text, quantity: 1 + (choice % 4), everyoneBrings: choice % 3 === 0 }),
      ],
    }),
  },
  {
    type: "gear.add",
    build: ({ text }) => ({ items: [1, 2, 3].map(row => buildItem({ name: `${text}.${row}` })) }),
  },
  defineItemAction("gear.edit", (item, { text, choice }) => ({
    patch: { note: text, weightGrams: choice + 1, seen: { note: item.note } },
  })),
  defineItemAction("gear.edit", (item, { choice }) => ({
    patch: { packed: choice % 3 > 0, expectedAssigneeId: item.assigneeId },
  })),
  defineItemAction("gear.claim", (item, { now }) => ({
    claim: { claimedAt: now, expectedQuantity: item.quantity },
  })),
  splitClaimAction,
  splitClaimAction,
  defineItemAction("gear.claim", (_item, input) => ({
    claim: { claimedAt: input.now, assigneeId: pickMemberId(input) },
  })),
  defineItemAction(
    "gear.unclaim",
    item => ({ unclaim: { expectedAssigneeId: item.assigneeId } }),
    item => item.assigneeId !== null,
  ),
  {
    ...defineItemAction(
      "gear.delete",
      () => ({}),
      item => item.name !== COOLERS.name,
    ),
    hasUndo: true,
  },
  {
    type: "gear.add",
    build({ text, choice }) {
      const guest = { id: randomUUID(), displayName: `Guest ${choice}`, paysOwnWay: false };
      const items = [
        { ...buildItem({ name: text }), assigneeId: guest.id },
        buildItem({ name: "Listed" }),
      ];
      return { items, guests: [guest], rejectDuplicates: choice % 2 === 0 };
    },
  },
  {
    type: "gear.batchClaim",
    build(input) {
      const items = input.view.gear
        .filter(item => !item.everyoneBrings)
        .slice(-2)
        .map(item => ({
          id: item.id,
          expectedAssigneeId: item.assigneeId,
          expectedQuantity: item.quantity,
        }));
      return items.length > 0
        ? { items, claimedAt: input.now, assigneeId: pickMemberId(input) }
        : undefined;
    },
  },
  {
    type: "gear.batchDelete",
    build({ view }) {
      const items = view.gear
        .filter(item => item.name !== COOLERS.name)
        .slice(-2)
        .map(({ id, note }) => ({ id, seen: { note } }));
      return items.length > 0 ? { items } : undefined;
    },
    hasUndo: true,
  },
];

export function assertTripInvariants({ gear }, { isSharedTrip }) {
  if (!isSharedTrip) return;
  const coolers = gear.filter(({ name }) => name === COOLERS.name);
  assert.equal(
    coolers.reduce((sum, { quantity }) => sum + quantity, 0),
    COOLERS.quantity,
  );
}
