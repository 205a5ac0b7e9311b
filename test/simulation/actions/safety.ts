import { expect } from "vitest";

function buildTimes(choice: number, now: string) {
  return {
    dueOutAt: `2099-08-04T1${choice % 10}:00:00.000Z`,
    callForHelpAt: "2099-08-05T18:00:00.000Z",
    timeZone: "America/Boise",
    editedAt: now,
  };
}

export const changeActions = [
  {
    type: "safety.save",
    build({ view, choice, text, now }) {
      const seen = { whoToCall: view.safety[0]?.whoToCall ?? "" };
      return { fields: choice % 3 === 0 ? { whoToCall: text, seen } : buildTimes(choice, now) };
    },
  },
  {
    type: "safety.checkOut",
    build: ({ view, now }) => ({
      checkOut: { checkedOutAt: now, expectedDueOutAt: view.safety[0]?.dueOutAt ?? null },
    }),
  },
  {
    type: "safety.withdrawCheckOut",
    build: ({ view }) => (view.safety[0]?.checkedOutAt ? {} : undefined),
  },
];

export function assertTripInvariants({ safety }) {
  for (const { checkedOutAt, checkedOutBy } of safety) {
    expect(checkedOutAt === null).toBe(checkedOutBy === null);
  }
}
