import {
  type DateAnswer,
  type DateOption,
  type DateVote,
  isSameRange,
} from "@trailmuster/contract/datePolls";
import type { Actor, Member } from "@trailmuster/contract/members";
import type { Trip } from "@trailmuster/contract/trips";
import { getAccountMembers } from "./members";

export const DATE_ANSWER_LABELS: Record<DateAnswer, string> = {
  yes: "Yes",
  ifNeeded: "If need be",
  no: "No",
};

export interface DatePollSources {
  trip: Trip;
  actor: Pick<Actor, "memberId">;
  members: readonly Member[];
  dateOptions: readonly DateOption[];
  dateVotes: readonly DateVote[];
}

export interface OptionTally {
  option: DateOption;
  voters: Record<DateAnswer | "unanswered", Member[]>;
  ownAnswer: DateAnswer | undefined;
  /** True if these are the trip's set dates. */
  isChosen: boolean;
}

export function tallyDateOptions({
  trip,
  actor,
  members,
  dateOptions,
  dateVotes,
}: DatePollSources): OptionTally[] {
  const crew = getAccountMembers(members);
  const answers = new Map(
    dateVotes.map(vote => [`${vote.optionId}/${vote.memberId}`, vote.answer]),
  );
  return dateOptions.map(option => {
    const getAnswer = (memberId: string): DateAnswer | undefined =>
      answers.get(`${option.id}/${memberId}`);
    const voters: OptionTally["voters"] = { yes: [], ifNeeded: [], no: [], unanswered: [] };
    for (const member of crew) voters[getAnswer(member.id) ?? "unanswered"].push(member);
    const isChosen = !trip.datesTentative && isSameRange(option, trip);
    return { option, voters, ownAnswer: getAnswer(actor.memberId), isChosen };
  });
}

function compareSupport({ voters: a }: OptionTally, { voters: b }: OptionTally): number {
  const yesDifference = b.yes.length - a.yes.length;
  return yesDifference + b.ifNeeded.length - a.ifNeeded.length || yesDifference;
}

/** Returns the option that the most people can make, and then with the most Yes. A tie has none. */
export function findLeadingTally(tallies: readonly OptionTally[]): OptionTally | undefined {
  const [first, second] = [...tallies].sort(compareSupport);
  return first && second && compareSupport(first, second) !== 0 ? first : undefined;
}

export interface DatePollSummary {
  /** Those who have not answered for every option. */
  awaitedMembers: Member[];
  needsOwnAnswer: boolean;
  /** "6 of 9 have answered", or an invitation to propose dates. */
  statusText: string;
}

/** True if the trip overlaps an option, and the organizer edited it after the last proposal. */
function hasAdjustedPick({ trip, dateOptions }: DatePollSources): boolean {
  return (
    dateOptions.some(
      option => option.startDate <= trip.endDate && trip.startDate <= option.endDate,
    ) && dateOptions.every(({ updatedAt }) => updatedAt !== null && updatedAt < trip.updatedAt)
  );
}

/** Returns null if the trip has no dates left to choose. */
export function summarizeDatePoll(sources: DatePollSources): DatePollSummary | null {
  const { trip, members } = sources;
  const tallies = tallyDateOptions(sources);
  const isSettled =
    trip.chosenPermitId !== null ||
    tallies.some(tally => tally.isChosen) ||
    hasAdjustedPick(sources);
  if (!trip.datesTentative && (tallies.length === 0 || isSettled)) return null;

  const crew = getAccountMembers(members);
  const unanswered = new Set(tallies.flatMap(tally => tally.voters.unanswered));
  const answeredCount = crew.length - unanswered.size;
  return {
    awaitedMembers: crew.filter(member => unanswered.has(member)),
    needsOwnAnswer: tallies.some(tally => tally.ownAnswer === undefined),
    statusText:
      tallies.length === 0
        ? "Propose some, and the crew answers"
        : `${answeredCount} of ${crew.length} ${answeredCount === 1 ? "has" : "have"} answered`,
  };
}
