import icon from "@iconify-icons/mdi/calendar-text-outline";
import {
  applyPlanItemPatch,
  buildPlanItem,
  setPlanItemMember,
} from "@trailmuster/contract/planItemRules";
import {
  getPlanItemSortKey,
  newPlanItemSchema,
  planItemPatchSchema,
} from "@trailmuster/contract/planItems";
import * as z from "zod";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord, updateRecord } from "../trips/collections";
import { prepareCreation } from "./planChanges";

export const collection: Collection<"planItems"> = {
  name: "planItems",
  getKey: item => item.id,
  getSortKey: getPlanItemSortKey,
};

interface ItemChange {
  tripId: string;
  itemId: string;
}

const itemSubject = {
  icon,
  getSubjectIds: ({ itemId }) => [itemId],
  getSubjectName: ({ itemId }, { view }) =>
    view?.planItems.find(({ id }) => id === itemId)?.title ?? "a deleted plan item",
} satisfies Partial<ChangeDefinition<ItemChange>>;

function getItemUrl({ tripId, itemId }: ItemChange): string {
  return `/trips/${tripId}/plan-items/${itemId}`;
}

export const changes = [
  defineTripChange({
    type: "planItem.add",
    fields: { item: newPlanItemSchema },
    icon,
    buildRequest: ({ tripId, item }) => ({
      method: "POST",
      url: `/trips/${tripId}/plan-items`,
      data: item,
    }),
    apply(snapshot, { item }, context) {
      const record = prepareCreation(snapshot, "planItems", item.id, context);
      if (!record) return snapshot;
      return putRecord(snapshot, collection, buildPlanItem(snapshot.trip, record, item));
    },
    getSubjectIds: ({ item }) => [item.id],
    getCreatedIds: ({ item }) => [item.id],
    describe: ({ item }) => `Add ${item.title} to the plan`,
    listTypedText: ({ item }) => [item.title, item.note],
  }),

  defineTripChange({
    type: "planItem.edit",
    fields: { itemId: z.string(), patch: planItemPatchSchema },
    ...itemSubject,
    buildRequest: change => ({ method: "PATCH", url: getItemUrl(change), data: change.patch }),
    apply: (snapshot, { itemId, patch }) =>
      updateRecord(snapshot, collection, itemId, item =>
        applyPlanItemPatch(snapshot.trip, item, patch),
      ),
    describe: (_change, title) => `Edit ${title}`,
    listTypedText: ({ patch }) => [patch.title, patch.note],
  }),

  defineTripChange({
    type: "planItem.assign",
    fields: { itemId: z.string(), memberId: z.string(), isAssigned: z.boolean() },
    ...itemSubject,
    buildRequest: change => ({
      method: change.isAssigned ? "PUT" : "DELETE",
      url: `${getItemUrl(change)}/members/${change.memberId}`,
    }),
    apply: (snapshot, { itemId, memberId, isAssigned }) =>
      updateRecord(snapshot, collection, itemId, item =>
        setPlanItemMember(item, memberId, isAssigned),
      ),
    getRequiredIds: ({ memberId }) => [memberId],
    describe: ({ isAssigned }, title) => `${isAssigned ? "Sign up for" : "Withdraw from"} ${title}`,
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "planItem.delete",
    fields: { itemId: z.string() },
    ...itemSubject,
    buildRequest: change => ({ method: "DELETE", url: getItemUrl(change) }),
    apply: (snapshot, { itemId }) =>
      updateRecord(snapshot, collection, itemId, item => ({ ...item, deleted: true })),
    describe: (_change, title) => `Delete ${title}`,
    listTypedText: () => [],
  }),
];
