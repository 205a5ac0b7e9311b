import { DATE_ANSWERS } from "@trailmuster/contract/datePolls";
import * as z from "zod";
import { DATE_ANSWER_LABELS } from "@/core/datePoll";
import { defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";
import { getOptionUrl, optionSubject } from "./dateOptions";

export const collection: Collection<"dateVotes"> = {
  name: "dateVotes",
  getKey: vote => `${vote.optionId}/${vote.memberId}`,
  getSortKey: vote => `${vote.optionId}/${vote.memberId}`,
};

export const changes = [
  defineTripChange({
    type: "dateVote.save",
    fields: { optionId: z.string(), answer: z.enum(DATE_ANSWERS) },
    ...optionSubject,
    buildRequest: change => ({
      method: "PUT",
      url: `${getOptionUrl(change)}/vote`,
      data: { answer: change.answer },
    }),
    apply(snapshot, { tripId, optionId, answer }, { actor }) {
      if (!snapshot.dateOptions.some(({ id }) => id === optionId)) return snapshot;
      const vote = { tripId, optionId, memberId: actor.memberId, answer, deleted: false };
      return putRecord(snapshot, collection, vote);
    },
    describe: ({ answer }, name) => `Answer ${DATE_ANSWER_LABELS[answer]} for ${name}`,
    listTypedText: () => [],
  }),
];
