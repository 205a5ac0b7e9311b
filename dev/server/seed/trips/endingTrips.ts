import type { DemoTrip } from "../demoTrip";

/** Maya stayed a maybe, because she is in the Grand Canyon. */
export const CHECK_OUT_STAGE_TRIP: DemoTrip = {
  outline: {
    name: "Joshua Tree overnight",
    type: "climbing",
    startsInDays: -1,
    dayCount: 2,
    locationText: "Wonderland of Rocks",
    organizer: "Theo",
    maybe: ["Maya"],
  },
  guests: [["Theo", "Lena"]],
  plan: { items: [{ day: 1, kind: "camp", title: "West of the Boy Scout Trail" }] },
  safety: {
    contactName: "Marta",
    whoToCall: "Park dispatch, 760-555-0117",
    timeZone: "America/Los_Angeles",
    dueOut: { day: 2, time: "17:00" },
    callForHelp: { day: 3, time: "08:00" },
  },
};

export const BALANCE_STAGE_TRIP: DemoTrip = {
  outline: {
    name: "Olympic coast",
    type: "camping",
    startsInDays: -23,
    dayCount: 4,
    locationText: "Kalaloch campground",
    organizer: "Maya",
    going: ["Jonas", "Priya"],
  },
  costs: {
    shares: { Maya: 1, Jonas: 1, Priya: 1 },
    payTo: [["Jonas", "Venmo @jonas-outside"]],
    expenses: [
      { title: "Campsite", amount: 7200, payer: "Maya", day: 1 },
      { title: "Groceries", amount: 16350, payer: "Priya", day: 1 },
      { title: "Gas and ferry", amount: 13800, payer: "Jonas", day: 1 },
      { title: "Dinner at the lodge", amount: 11700, payer: "Jonas", day: 3 },
    ],
  },
};
