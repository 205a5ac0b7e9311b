import icon from "@iconify-icons/mdi/bag-personal-outline";
import {
  type GearItem,
  gearClaimSchema,
  gearFieldsSchema,
  gearPatchSchema,
  gearUnclaimSchema,
} from "@trailmuster/contract/gear";
import {
  applyGearClaim,
  applyGearDeletion,
  applyGearPatch,
  applyGearUnclaim,
  buildGearItem,
  type GearRuleContext,
} from "@trailmuster/contract/gearRules";
import * as z from "zod";
import { formatCount } from "@/core/pluralize";
import { type ChangeContext, type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";
import type { TripSnapshot } from "../trips/snapshot";

export const collection: Collection<"gear"> = {
  name: "gear",
  getKey: item => item.id,
  getSortKey: item => `${item.createdAt}/${item.id}`,
};

interface ItemChange {
  tripId: string;
  itemId: string;
}

const itemSubject = {
  icon,
  getSubjectIds: ({ itemId }) => [itemId],
  getSubjectName: ({ itemId }, { view }) => view?.gear.find(({ id }) => id === itemId)?.name,
} satisfies Partial<ChangeDefinition<ItemChange>>;

function getItemUrl({ tripId, itemId }: ItemChange): string {
  return `/trips/${tripId}/gear/${itemId}`;
}

function applyItemRule(
  snapshot: TripSnapshot,
  itemId: string,
  { actor }: ChangeContext,
  applyRule: (context: GearRuleContext) => GearItem[],
): TripSnapshot {
  const item = snapshot.gear.find(({ id }) => id === itemId);
  if (!item) return snapshot;
  const assigneeName =
    snapshot.members.find(({ id }) => id === item.assigneeId)?.displayName ?? null;
  return applyRule({ item, actor, assigneeName }).reduce(
    (result, changed) => putRecord(result, collection, changed),
    snapshot,
  );
}

export const changes = [
  defineTripChange({
    type: "gear.add",
    fields: { items: z.array(gearFieldsSchema.extend({ id: z.string() })) },
    icon,
    buildRequest: ({ tripId, items }) => ({
      method: "POST",
      url: `/trips/${tripId}/gear/batch`,
      data: { items },
    }),
    apply(snapshot, { tripId, items }, { actor }) {
      const existingIds = new Set(snapshot.gear.map(({ id }) => id));
      // The server will place the items last, whatever the device's clock says.
      const lastCreatedAtMs = Date.parse((snapshot.gear.at(-1) ?? snapshot.trip).createdAt);
      const added = items
        .filter(({ id }) => !existingIds.has(id))
        .map((fields, index) => {
          const createdAt = new Date(lastCreatedAtMs + index + 1).toISOString();
          return buildGearItem({ ...fields, tripId, createdBy: actor.memberId, createdAt });
        });
      return { ...snapshot, gear: [...snapshot.gear, ...added] };
    },
    getSubjectIds: ({ items }) => items.map(({ id }) => id),
    getCreatedIds: ({ items }) => items.map(({ id }) => id),
    describe: ({ items }) =>
      `Add ${items.length === 1 ? items[0]?.name : formatCount(items.length, "gear item")}`,
    listTypedText: ({ items }) => items.flatMap(item => [item.name, item.note]),
  }),

  defineTripChange({
    type: "gear.edit",
    fields: { itemId: z.string(), patch: gearPatchSchema },
    ...itemSubject,
    buildRequest: change => ({ method: "PATCH", url: getItemUrl(change), data: change.patch }),
    apply: (snapshot, { itemId, patch }, context) =>
      applyItemRule(snapshot, itemId, context, stored => [applyGearPatch(stored, patch)]),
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
    getCreatedIds: ({ claim }) => (claim.split ? [claim.split.id] : []),
    getRequiredIds: ({ itemId, claim }) => [itemId, claim.assigneeId],
    describe: ({ claim: { assigneeId, split } }, name) =>
      `${assigneeId ? "Assign" : "Claim"} ${name}${split ? ` × ${split.quantity}` : ""}`,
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
      applyItemRule(snapshot, itemId, context, stored => [applyGearUnclaim(stored, unclaim)]),
    describe: (_change, name) => `Unclaim ${name}`,
    listTypedText: () => [],
  }),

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
