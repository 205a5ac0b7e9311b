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
  defineItemAction("gear.edit", (_item, { text, choice }) => ({
    patch: { note: text, weightGrams: choice + 1 },
  })),
  defineItemAction("gear.edit", (item, { choice }) => ({
    patch: { packed: choice % 3 > 0, expectedAssigneeId: item.assigneeId },
  })),
  defineItemAction("gear.claim", (_item, { now }) => ({ claim: { claimedAt: now } })),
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
];

export function assertTripInvariants({ gear }, { isSharedTrip }) {
  if (!isSharedTrip) return;
  const coolers = gear.filter(({ name }) => name === COOLERS.name);
  assert.equal(
    coolers.reduce((sum, { quantity }) => sum + quantity, 0),
    COOLERS.quantity,
  );
}
