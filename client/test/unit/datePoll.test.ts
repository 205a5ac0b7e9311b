import { expect, test } from "vitest";
import { findLeadingTally, summarizeDatePoll, tallyDateOptions } from "@/core/datePoll";
import { MEMBERS, TRIP } from "./permits/crewLottery";

const updatedAt = "2027-01-02T00:00:00.000Z";
const JULY = { id: "july", startDate: "2027-07-06", endDate: "2027-07-11", updatedAt };
const AUGUST = { id: "august", startDate: "2027-08-03", endDate: "2027-08-08", updatedAt };

/** `answers` holds each member's answers for July and August. */
function buildPoll(answers: Record<string, string[]>, trip = {}) {
  const dateOptions = [JULY, AUGUST];
  const dateVotes = Object.entries(answers).flatMap(([memberId, ownAnswers]) =>
    ownAnswers.map((answer, index) => ({ optionId: dateOptions[index].id, memberId, answer })),
  );
  return {
    trip: { ...TRIP, ...trip },
    actor: { memberId: "Maya" },
    members: MEMBERS,
    dateOptions,
    dateVotes,
  };
}

test("the poll waits on everyone with an account who has skipped an option", () => {
  const summary = summarizeDatePoll(
    buildPoll({ Maya: ["yes"], Jonas: ["no", "no"], Theo: ["yes", "no"] }),
  );

  expect(summary).toMatchObject({
    statusText: "2 of 4 have answered",
    awaitedMembers: [{ id: "Maya" }, { id: "Priya" }],
    needsOwnAnswer: true,
  });
});

test("the poll ends when an option becomes the trip's dates", () => {
  expect(summarizeDatePoll(buildPoll({}, { ...JULY, datesTentative: false }))).toBeNull();
});

const LONGER_TRIP = { startDate: "2027-07-06", endDate: "2027-07-12", datesTentative: false };

test("the poll stays ended when the organizer adds a day to the picked dates", () => {
  const trip = { ...LONGER_TRIP, updatedAt: "2027-01-03T00:00:00.000Z" };

  expect(summarizeDatePoll(buildPoll({}, trip))).toBeNull();
});

test("a proposal that overlaps dates set earlier opens the poll", () => {
  const trip = { ...LONGER_TRIP, updatedAt: "2027-01-01T00:00:00.000Z" };

  expect(summarizeDatePoll(buildPoll({}, trip))).toMatchObject({ needsOwnAnswer: true });
});

test.each([
  ["the one that more can make", { Maya: ["yes", "ifNeeded"], Theo: ["no", "ifNeeded"] }, AUGUST],
  ["then the one with more Yes", { Maya: ["yes", "ifNeeded"] }, JULY],
  ["neither in a tie", { Maya: ["yes", "yes"] }, undefined],
])("the leading option is %s", (_name, answers, expected) => {
  expect(findLeadingTally(tallyDateOptions(buildPoll(answers)))?.option).toBe(expected);
});
