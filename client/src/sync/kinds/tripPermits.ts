import icon from "@iconify-icons/mdi/ticket-outline";
import * as z from "zod";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";

export const collection: Collection<"permits"> = {
  name: "permits",
  getKey: link => link.permitId,
  getSortKey: link => `${link.permitName}/${link.permitId}`,
};

interface LinkChange {
  tripId: string;
  permitId: string;
}

export const linkSubject = {
  icon,
  getSubjectIds: ({ permitId }) => [permitId],
  getSubjectName: ({ permitId }, { view }) =>
    view?.permits.find(link => link.permitId === permitId)?.permitName ?? permitId,
} satisfies Partial<ChangeDefinition<LinkChange>>;

export function getLinkUrl({ tripId, permitId }: LinkChange): string {
  return `/trips/${tripId}/permits/${permitId}`;
}

export const changes = [
  defineTripChange({
    type: "permit.link",
    fields: { permitId: z.string(), permitName: z.string() },
    ...linkSubject,
    buildRequest: change => ({ method: "PUT", url: getLinkUrl(change) }),
    apply(snapshot, { tripId, permitId, permitName }, { actor }) {
      if (snapshot.permits.some(link => link.permitId === permitId)) return snapshot;
      const link = { tripId, permitId, permitName, addedBy: actor.memberId, deleted: false };
      return putRecord(snapshot, collection, link);
    },
    getCreatedIds: ({ permitId }) => [permitId],
    describe: ({ permitName }) => `Link ${permitName}`,
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "permit.unlink",
    fields: { permitId: z.string() },
    ...linkSubject,
    buildRequest: change => ({ method: "DELETE", url: getLinkUrl(change) }),
    apply: (snapshot, { permitId }) => ({
      ...snapshot,
      trip:
        snapshot.trip.chosenPermitId === permitId
          ? { ...snapshot.trip, chosenPermitId: null }
          : snapshot.trip,
      permits: snapshot.permits.filter(link => link.permitId !== permitId),
      entries: snapshot.entries.filter(entry => entry.permitId !== permitId),
    }),
    describe: (_change, name) => `Unlink ${name}`,
    listTypedText: () => [],
  }),
];
