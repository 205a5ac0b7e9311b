import * as z from "zod";
import { formatDateRange, formatDay } from "../dates";
import { getShortPermitName } from "../permitNames";
import { defineAction } from "./definition";

const permitFields = { permitId: z.string(), permitName: z.string() };
const rangeFields = { startDate: z.string(), endDate: z.string() };

/** "Ben won the Middle Fork for Jul 6". */
export function describeWin(
  winnerName: string,
  { permitName, wonDate }: { permitName: string; wonDate: string | null },
  nowMs: number,
): string {
  const sentence = `${winnerName} won ${getShortPermitName(permitName)}`;
  return wonDate ? `${sentence} for ${formatDay(wonDate, nowMs)}` : sentence;
}

export const lotteryActions = [
  defineAction({
    type: "lottery.won",
    isQuietLine: true,
    fields: { ...permitFields, wonDate: z.string().nullable() },
    describe: (action, { actorName, nowMs }) => describeWin(actorName, action, nowMs),
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "lottery.winWithdrawn",
    isQuietLine: true,
    fields: permitFields,
    describe: ({ permitName }, { actorName }) =>
      `${actorName} withdrew the win for ${getShortPermitName(permitName)}`,
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "permit.chosen",
    isQuietLine: true,
    fields: permitFields,
    describe: ({ permitName }, { actorName }) =>
      `${actorName} chose ${getShortPermitName(permitName)} for the trip`,
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "permit.unlinked",
    fields: { ...permitFields, applicantIds: z.array(z.string()) },
    describe: ({ permitName }, { actorName }) =>
      `${actorName} unlinked ${getShortPermitName(permitName)} and its lottery entries`,
    listAffectedIds: ({ applicantIds }) => applicantIds,
  }),

  defineAction({
    type: "dateOption.proposed",
    isQuietLine: true,
    fields: rangeFields,
    describe: ({ startDate, endDate }, { actorName, nowMs }) =>
      `${actorName} asked whether ${formatDateRange(startDate, endDate, nowMs)} works`,
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "dateOption.removed",
    fields: { ...rangeFields, affectedIds: z.array(z.string()) },
    describe: ({ startDate, endDate }, { actorName, nowMs }) =>
      `${actorName} removed ${formatDateRange(startDate, endDate, nowMs)} from the proposed dates`,
    listAffectedIds: ({ affectedIds }) => affectedIds,
  }),
];
