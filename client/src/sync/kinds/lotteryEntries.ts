import { applyEntryFields, lotteryEntryFieldsSchema } from "@trailmuster/contract/lotteryEntries";
import * as z from "zod";
import { defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";
import { getLinkUrl, linkSubject } from "./tripPermits";

export const collection: Collection<"entries"> = {
  name: "entries",
  getKey: entry => `${entry.permitId}/${entry.userId}`,
  getSortKey: entry => `${entry.permitId}/${entry.userId}`,
};

export const changes = [
  defineTripChange({
    type: "entry.save",
    fields: { permitId: z.string(), fields: lotteryEntryFieldsSchema },
    ...linkSubject,
    buildRequest: change => ({
      method: "PUT",
      url: `${getLinkUrl(change)}/entry`,
      data: change.fields,
    }),
    apply(snapshot, { tripId, permitId, fields }, { actor, permits, changedAt }) {
      const previous = snapshot.entries.find(
        entry => entry.permitId === permitId && entry.userId === actor.memberId,
      );
      const windows = permits.get(permitId)?.windows ?? [];
      return putRecord(snapshot, collection, {
        ...applyEntryFields(previous, fields, windows, Date.parse(changedAt)),
        tripId,
        permitId,
        userId: actor.memberId,
        updatedAt: changedAt,
        deleted: false,
      });
    },
    describe: ({ fields }, name) => `Mark your ${name} entry as ${fields.status}`,
    listTypedText: ({ fields }) => [fields.note],
  }),

  defineTripChange({
    type: "entry.delete",
    fields: { permitId: z.string() },
    ...linkSubject,
    buildRequest: change => ({ method: "DELETE", url: `${getLinkUrl(change)}/entry` }),
    apply: (snapshot, { permitId }, { actor }) => ({
      ...snapshot,
      entries: snapshot.entries.filter(
        entry => entry.permitId !== permitId || entry.userId !== actor.memberId,
      ),
    }),
    describe: (_change, name) => `Remove your ${name} entry`,
    listTypedText: () => [],
  }),
];
