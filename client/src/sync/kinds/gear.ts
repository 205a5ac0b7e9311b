import {
  type GearItem,
  gearBatchClaimSchema,
  gearBatchDeletionSchema,
  gearClaimSchema,
  gearPatchSchema,
  gearUnclaimSchema,
} from "@trailmuster/contract/gear";
import {
  applyGearClaim,
  applyGearDeletion,
  applyGearPatch,
  applyGearReassignment,
  applyGearUnclaim,
  type GearRuleContext,
  joinUnclaimedPart,
} from "@trailmuster/contract/gearRules";
import * as z from "zod";
import { type ChangeContext, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";
import type { TripSnapshot } from "../trips/snapshot";
import { gearAddition } from "./gearAddition";
import { batchSubject, getClaimId, type ItemChange, itemSubject, listIds } from "./gearSubjects";

export const collection: Collection<"gear"> = {
  name: "gear",
  getKey: item => item.id,
  getSortKey: item => `${item.createdAt}/${item.id}`,
};

function getItemUrl({ tripId, itemId }: ItemChange): string {
  return `/trips/${tripId}/gear/${itemId}`;
}

function buildRuleContext(
  { members }: TripSnapshot,
  item: GearItem,
  { actor }: ChangeContext,
): GearRuleContext {
  const assigneeName = members.find(({ id }) => id === item.assigneeId)?.displayName ?? null;
  return { item, actor, assigneeName };
}

function applyItemRule(
  snapshot: TripSnapshot,
  itemId: string,
  context: ChangeContext,
  applyRule: (stored: GearRuleContext) => GearItem[],
): TripSnapshot {
  const item = snapshot.gear.find(({ id }) => id === itemId);
  if (!item) return snapshot;
  return applyRule(buildRuleContext(snapshot, item, context)).reduce(
    (result, changed) => putRecord(result, collection, changed),
    snapshot,
  );
}

/** Passes over the list once, where `applyItemRule` would once for each item. */
function applyBatchRule<Reference extends { id: string }>(
  snapshot: TripSnapshot,
  references: readonly Reference[],
  context: ChangeContext,
  applyRule: (stored: GearRuleContext, reference: Reference) => GearItem,
): TripSnapshot {
  const referencesById = new Map(references.map(reference => [reference.id, reference]));
  const gear = snapshot.gear.map(item => {
    const reference = referencesById.get(item.id);
    return reference ? applyRule(buildRuleContext(snapshot, item, context), reference) : item;
  });
  return { ...snapshot, gear: gear.filter(item => !item.deleted) };
}

export const changes = [
  gearAddition,

  defineTripChange({
    type: "gear.edit",
    fields: { itemId: z.string(), patch: gearPatchSchema },
    ...itemSubject,
    buildRequest: change => ({ method: "PATCH", url: getItemUrl(change), data: change.patch }),
    apply: (snapshot, { itemId, patch }, context) =>
      applyItemRule(snapshot, itemId, context, stored => [applyGearPatch(stored, patch)]),
    getRequiredIds: ({ itemId, patch: { packed, expectedAssigneeId, packerId } }) => [
      packed !== undefined && expectedAssigneeId ? getClaimId(itemId) : packerId,
    ],
    describe: ({ patch: { packed } }, name) =>
      packed === undefined ? `Edit ${name}` : `Mark ${name} as ${packed ? "packed" : "not packed"}`,
    listTypedText: ({ patch }) => [patch.name, patch.category, patch.note],
  }),

  defineTripChange({
    type: "gear.claim",
    fields: { itemId: z.string(), claim: gearClaimSchema },
    ...itemSubject,
    buildRequest: change => ({
      method: "POST",
      url: `${getItemUrl(change)}/claim`,
      data: change.claim,
    }),
    apply(snapshot, { itemId, claim }, context) {
      const isSplitConfirmed = snapshot.gear.some(({ id }) => id === claim.split?.id);
      if (isSplitConfirmed) return snapshot;
      return applyItemRule(snapshot, itemId, context, stored =>
        Object.values(applyGearClaim(stored, claim)),
      );
    },
    getSubjectIds: ({ itemId, claim }) => [claim.split?.id ?? itemId],
    getCreatedIds: ({ itemId, claim }) => [claim.split?.id ?? getClaimId(itemId)],
    getRequiredIds: ({ itemId, claim }) => [itemId, claim.assigneeId],
    describe({ claim: { assigneeId, split, expectedQuantity = 1 } }, name) {
      const count =
        split || expectedQuantity > 1 ? ` × ${split?.quantity ?? expectedQuantity}` : "";
      return `${assigneeId ? "Assign" : "Claim"} ${name}${count}`;
    },
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "gear.batchClaim",
    fields: gearBatchClaimSchema.shape,
    ...batchSubject,
    buildRequest: ({ tripId, items, assigneeId, claimedAt }) => ({
      method: "POST",
      url: `/trips/${tripId}/gear/batch-claim`,
      data: { items, assigneeId, claimedAt },
    }),
    apply: (snapshot, { items, assigneeId }, context) =>
      applyBatchRule(snapshot, items, context, (stored, expectations) =>
        applyGearReassignment(stored, { ...expectations, assigneeId }),
      ),
    getCreatedIds: ({ items }) => listIds(items).map(getClaimId),
    getRequiredIds: ({ assigneeId }) => [assigneeId],
    describe: ({ assigneeId }, name) => `${assigneeId ? "Assign" : "Claim"} ${name}`,
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "gear.unclaim",
    fields: { itemId: z.string(), unclaim: gearUnclaimSchema },
    ...itemSubject,
    buildRequest: change => ({
      method: "DELETE",
      url: `${getItemUrl(change)}/claim`,
      params: change.unclaim,
    }),
    apply: (snapshot, { itemId, unclaim }, context) =>
      applyItemRule(snapshot, itemId, context, stored => {
        const unclaimed = applyGearUnclaim(stored, unclaim);
        return unclaimed === stored.item ? [] : joinUnclaimedPart(unclaimed, snapshot.gear);
      }),
    getRequiredIds: ({ itemId }) => [getClaimId(itemId)],
    describe: (_change, name) => `Unclaim ${name}`,
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "gear.batchDelete",
    fields: gearBatchDeletionSchema.shape,
    ...batchSubject,
    buildRequest: ({ tripId, items }) => ({
      method: "POST",
      url: `/trips/${tripId}/gear/batch-delete`,
      data: { items },
    }),
    apply: (snapshot, { items }, context) =>
      applyBatchRule(snapshot, items, context, applyGearDeletion),
    describe: (_change, name) => `Delete ${name}`,
    listTypedText: () => [],
  }),

  // Screens submit `gear.batchDelete`. A stored outbox can still hold this type.
  defineTripChange({
    type: "gear.delete",
    fields: { itemId: z.string() },
    ...itemSubject,
    buildRequest: change => ({ method: "DELETE", url: getItemUrl(change) }),
    apply: (snapshot, { itemId }, context) =>
      applyItemRule(snapshot, itemId, context, stored => [applyGearDeletion(stored)]),
    describe: (_change, name) => `Delete ${name}`,
    listTypedText: () => [],
  }),
];
