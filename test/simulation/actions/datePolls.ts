import { randomUUID } from "node:crypto";
import { DATE_ANSWERS } from "@trailmuster/contract/datePolls";
import { expect } from "vitest";
import { pickItem } from "../support/actionInput";

export const changeActions = [
  {
    type: "dateOption.add",
    build: ({ choice }) => ({
      optionId: randomUUID(),
      startDate: `2099-07-1${choice % 10}`,
      endDate: "2099-07-20",
    }),
  },
  {
    type: "dateOption.remove",
    hasUndo: true,
    build({ view, choice }) {
      const option = pickItem(view.dateOptions, choice);
      return option && { optionId: option.id };
    },
  },
  {
    type: "dateVote.save",
    build({ view, choice }) {
      const option = pickItem(view.dateOptions, choice);
      return option && { optionId: option.id, answer: pickItem(DATE_ANSWERS, choice) };
    },
  },
];

export function assertTripInvariants({ dateOptions, dateVotes, members }) {
  const optionIds = dateOptions.map(option => option.id);
  const joinedIds = members.filter(member => member.status === "joined").map(member => member.id);
  for (const { optionId, memberId } of dateVotes) {
    expect(optionIds).toContain(optionId);
    expect(joinedIds).toContain(memberId);
  }
}
