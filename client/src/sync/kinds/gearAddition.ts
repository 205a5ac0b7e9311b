import icon from "@iconify-icons/mdi/bag-personal-outline";
import {
  gearFieldsSchema,
  gearListOptions,
  getDuplicateKey,
  listedItemOptions,
} from "@trailmuster/contract/gear";
import { buildGearItem } from "@trailmuster/contract/gearRules";
import { buildGuest } from "@trailmuster/contract/memberRules";
import { formatCount } from "@trailmuster/contract/pluralize";
import * as z from "zod";
import { defineTripChange } from "../changeDefinition";
import { putRecord } from "../trips/collections";
import { listIds } from "./gearSubjects";
import { collection as memberCollection } from "./members";

export const gearAddition = defineTripChange({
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
});
