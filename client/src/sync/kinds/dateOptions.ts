import icon from "@iconify-icons/mdi/calendar-question";
import {
  assertBelowOptionLimit,
  assertCanChangeOption,
  type DateRange,
} from "@trailmuster/contract/datePolls";
import { formatDateRange } from "@trailmuster/contract/dates";
import * as z from "zod";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";

export const collection: Collection<"dateOptions"> = {
  name: "dateOptions",
  getKey: option => option.id,
  getSortKey: option => `${option.startDate}/${option.endDate}/${option.id}`,
};

interface OptionChange {
  tripId: string;
  optionId: string;
}

function formatOption({ startDate, endDate }: DateRange): string {
  return formatDateRange(startDate, endDate, Date.now());
}

export const optionSubject = {
  icon,
  getSubjectIds: ({ optionId }) => [optionId],
  getSubjectName({ optionId }, { view }) {
    const option = view?.dateOptions.find(({ id }) => id === optionId);
    return option ? formatOption(option) : "the dates";
  },
} satisfies Partial<ChangeDefinition<OptionChange>>;

export function getOptionUrl({ tripId, optionId }: OptionChange): string {
  return `/trips/${tripId}/date-options/${optionId}`;
}

export const changes = [
  defineTripChange({
    type: "dateOption.add",
    fields: { optionId: z.string(), startDate: z.string(), endDate: z.string() },
    ...optionSubject,
    buildRequest: ({ tripId, optionId, startDate, endDate }) => ({
      method: "POST",
      url: `/trips/${tripId}/date-options`,
      data: { id: optionId, startDate, endDate },
    }),
    apply(snapshot, { tripId, optionId: id, startDate, endDate }, { actor }) {
      if (snapshot.dateOptions.some(option => option.id === id)) return snapshot;
      assertBelowOptionLimit(snapshot.dateOptions.length);
      const option = { id, tripId, startDate, endDate, createdBy: actor.memberId, deleted: false };
      return putRecord(snapshot, collection, { ...option, updatedAt: null });
    },
    getCreatedIds: ({ optionId }) => [optionId],
    describe: change => `Propose ${formatOption(change)}`,
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "dateOption.remove",
    fields: { optionId: z.string() },
    ...optionSubject,
    buildRequest: change => ({ method: "DELETE", url: getOptionUrl(change) }),
    apply(snapshot, { optionId }, { actor }) {
      const option = snapshot.dateOptions.find(({ id }) => id === optionId);
      if (!option) return snapshot;
      assertCanChangeOption(actor, option);
      return {
        ...putRecord(snapshot, collection, { ...option, deleted: true }),
        dateVotes: snapshot.dateVotes.filter(vote => vote.optionId !== optionId),
      };
    },
    describe: (_change, name) => `Remove ${name} from the proposed dates`,
    listTypedText: () => [],
  }),
];
