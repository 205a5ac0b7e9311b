import type { DemoTrip } from "../demoTrip";

/** The countdown, with something in every tab. */
export const ENCHANTMENTS_TRIP: DemoTrip = {
  outline: {
    name: "Enchantments traverse",
    type: "backpacking",
    startsInDays: 34,
    dayCount: 5,
    locationText: "Stuart Lake trailhead",
    lat: 47.5278,
    lon: -120.8207,
    notes: "Leave one car at Snow Lakes the night before. Up Aasgard Pass early on day two.",
    organizer: "Maya",
    going: ["Jonas", "Priya", "Theo"],
  },
  inviteLabels: ["Sam"],
  permits: [
    {
      permitId: "FAC-233273-233273",
      isChosen: true,
      entries: [
        {
          applicant: "Maya",
          status: "accepted",
          windowId: null,
          wonDay: 1,
          groupSize: 6,
          note: "Core zone, from a cancellation",
        },
      ],
    },
  ],
  gear: {
    Kitchen: [
      { name: "Stove", weightGrams: 74, assignee: "Jonas", packedBy: ["Jonas"] },
      { name: "Fuel canister", quantity: 2, weightGrams: 369 },
      { name: "Water filter", weightGrams: 326, assignee: "Maya" },
      { name: "Cook pot", weightGrams: 280, assignee: "Jonas", packedBy: ["Jonas"] },
      { name: "Bear canister", weightGrams: 1160, assignee: "Theo", packedBy: ["Theo"] },
    ],
    Shelter: [
      { name: "Two-person tent", weightGrams: 1418, assignee: "Priya", packedBy: ["Priya"] },
      { name: "Pyramid tarp", weightGrams: 850, assignee: "Maya", packedBy: ["Maya"] },
      { name: "Sleeping bag", everyoneBrings: true, packedBy: ["Jonas", "Priya"] },
    ],
    Safety: [
      { name: "First aid kit", weightGrams: 340, assignee: "Maya", packedBy: ["Maya"] },
      { name: "Satellite messenger", weightGrams: 100, assignee: "Theo", note: "Charge it first" },
      { name: "Map and compass", weightGrams: 120 },
    ],
  },
  plan: {
    foodNeeds: [
      ["Priya", "vegetarian"],
      ["Theo", "no peanuts"],
    ],
    items: [
      { day: 0, kind: "other", title: "Split the food at the cabin", time: "19:00" },
      { day: 1, kind: "other", title: "Shuttle to Stuart Lake Trailhead", time: "06:00" },
      { day: 1, kind: "dinner", title: "Coconut curry noodles", cooks: ["Jonas"] },
      { day: 1, kind: "camp", title: "Colchuck Lake", note: "South end, below the pass" },
      { day: 2, kind: "breakfast", title: "Oats and coffee", time: "05:30", cooks: ["Maya"] },
      { day: 2, kind: "other", title: "Climb Aasgard Pass", time: "06:30" },
      { day: 2, kind: "dinner", title: "Couscous and lentils", cooks: ["Priya", "Theo"] },
      { day: 2, kind: "camp", title: "Perfection Lake" },
      { day: 3, kind: "dinner", title: "Dinner" },
      { day: 3, kind: "camp", title: "Leprechaun Lake" },
      { day: 4, kind: "dinner", title: "Rice and beans", cooks: ["Maya"] },
      { day: 4, kind: "camp", title: "Upper Snow Lake" },
    ],
    tasks: [
      { title: "Book the shuttle", owner: "Maya", doneBy: ["Maya"] },
      { title: "Buy the trailhead parking pass", dueDay: -7 },
      { title: "Print the permit", owner: "Maya", dueDay: -2 },
      { title: "Download offline maps", everyone: true, dueDay: -1, doneBy: ["Jonas"] },
    ],
    vehicles: [
      {
        kind: "car",
        name: "Maya's green Outback",
        seats: 4,
        plate: "WA CBX4821",
        note: "Leaves Ballard at 2:00 PM, the day before",
        driver: "Maya",
        riders: ["Jonas", "Priya"],
      },
    ],
  },
  costs: {
    shares: { Maya: 1, Jonas: 1, Priya: 1, Theo: 1 },
    payTo: [["Priya", "Venmo @priya-hikes"]],
    expenses: [
      { title: "Cabin in Leavenworth", amount: 38600, payer: "Priya", day: -54 },
      { title: "Trailhead shuttle", amount: 12400, payer: "Maya", day: -42 },
      {
        title: "Trail food",
        amount: 21285,
        payer: "Jonas",
        day: -37,
        shares: { Maya: 1, Jonas: 1, Priya: 1, Theo: 1.5 },
      },
      {
        title: "Coffee",
        amount: 1999,
        payer: "Theo",
        day: -36,
        shares: { Maya: 1, Priya: 1, Theo: 1 },
      },
    ],
    payments: [{ from: "Theo", to: "Priya", amount: 10000, day: -53, note: "Deposit" }],
  },
  messages: [
    [2900, "Maya", "I caught a cancellation for the Core zone! Four nights, up to six people."],
    [2880, "Jonas", "Has anyone been up Aasgard this early in the season?"],
    [1500, "Priya", "Last year. Snow on the top third, so bring spikes."],
    [1495, "Maya", "Good to know. I can drive, room for four and packs."],
    [95, "Jonas", "Stove is packed. Can someone grab fuel in Leavenworth?"],
    [80, "Theo", "I can if nobody beats me to it. Meet at the trailhead at six?"],
  ],
};
