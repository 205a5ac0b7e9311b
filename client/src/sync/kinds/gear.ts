import icon from "@iconify-icons/mdi/bag-personal-outline";
import {
  type GearItem,
  gearBatchClaimSchema,
  gearBatchDeletionSchema,
  gearClaimSchema,
  gearFieldsSchema,
  gearListOptions,
  gearPatchSchema,
  gearUnclaimSchema,
  getDuplicateKey,
  listedItemOptions,
} from "@trailmuster/contract/gear";
import {
  applyGearClaim,
  applyGearDeletion,
  applyGearPatch,
  applyGearReassignment,
  applyGearUnclaim,
  buildGearItem,
  type GearRuleContext,
  joinUnclaimedPart,
} from "@trailmuster/contract/gearRules";
import { buildGuest } from "@trailmuster/contract/memberRules";
import * as z from "zod";
import { formatCount } from "@/core/pluralize";
import { type ChangeContext, type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";
import type { TripSnapshot } from "../trips/snapshot";
import type { TripView } from "../views";
import { collection as memberCollection } from "./members";

export const collection: Collection<"gear"> = {
  name: "gear",
  getKey: item => item.id,
  getSortKey: item => `${item.createdAt}/${item.id}`,
};

interface ItemChange {
  tripId: string;
  itemId: string;
}

function listIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function getItemName(view: TripView | undefined, itemId: string | undefined): string {
  return view?.gear.find(({ id }) => id === itemId)?.name ?? "a deleted item";
}

/** Identifies the claim on an item, so that a tick or an unclaim can depend on it. */
function getClaimId(itemId: string): string {
  return `claim/${itemId}`;
}

const itemSubject = {
  icon,
  getSubjectIds: ({ itemId }) => [itemId],
  getSubjectName: ({ itemId }, { view }) => getItemName(view, itemId),
} satisfies Partial<ChangeDefinition<ItemChange>>;

const batchSubject = {
  icon,
  getSubjectIds: ({ items }) => listIds(items),
  getSubjectName: ({ items }, { view }) =>
    items.length === 1 ? getItemName(view, items[0]?.id) : formatCount(items.length, "gear item"),
} satisfies Partial<ChangeDefinition<{ items: { id: string }[] }>>;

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
  defineTripChange({
    type: "gear.add",
    fields: {
      items: z.array(gearFieldsSchema.extend({ id: z.string(), ...listedItemOptions })),
      ...gearListOptions,
    },
    icon,
    buildRequest: ({ tripId, items, guests, rejectDuplicates }) => ({
      method: "POST",
      url: `/trips/${tripId}/gear/batch`,
      data: { items, guests, rejectDuplicates },
    }),
    apply(snapshot, { tripId, items, guests = [] }, { actor, changedAt }) {
      const existingIds = new Set(listIds([...snapshot.gear, ...snapshot.members]));
      // The server will place the items last, whatever the device's clock says.
      const lastCreatedAtMs = Date.parse((snapshot.gear.at(-1) ?? snapshot.trip).createdAt);
      const added = items
        .filter(({ id }) => !existingIds.has(id))
        .map(({ isRepeat, ...fields }, index) => {
          const createdAt = new Date(lastCreatedAtMs + index + 1).toISOString();
          return buildGearItem({ ...fields, tripId, createdBy: actor.memberId, createdAt });
        });
      return guests
        .filter(({ id }) => !existingIds.has(id))
        .map(guest => buildGuest({ ...guest, tripId, hostId: actor.memberId, joinedAt: changedAt }))
        .reduce((result, guest) => putRecord(result, memberCollection, guest), {
          ...snapshot,
          gear: [...snapshot.gear, ...added],
        });
    },
    getSubjectIds: ({ items }) => listIds(items),
    getCreatedIds: ({ items, guests = [] }) => listIds([...items, ...guests]),
    getRequiredIds: ({ items }) => items.map(item => item.assigneeId),
    describe: ({ items }) =>
      `Add ${items.length === 1 ? items[0]?.name : formatCount(items.length, "gear item")}`,
    listTypedText: ({ items }) => items.flatMap(item => [item.name, item.note]),
    buildRetry(change, { gear }) {
      const existingKeys = new Set(gear.map(getDuplicateKey));
      const items = change.items.filter(
        item => item.isRepeat || !existingKeys.has(getDuplicateKey(item)),
      );
      if (!change.rejectDuplicates || items.length === 0) return undefined;
      const guests = change.guests?.filter(({ id }) => items.some(item => item.assigneeId === id));
      const label = `Add the ${formatCount(items.length, "missing item")}`;
      return { label, change: { ...change, items, guests } };
    },
  }),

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
