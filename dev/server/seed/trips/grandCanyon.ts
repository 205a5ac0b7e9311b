import type { DemoTrip } from "../demoTrip";

/** Day 3 of 6. */
export const GRAND_CANYON_TRIP: DemoTrip = {
  outline: {
    name: "Grand Canyon by the Tonto",
    type: "backpacking",
    startsInDays: -2,
    dayCount: 6,
    locationText: "Hermit's Rest to Bright Angel",
    organizer: "Maya",
    going: ["Jonas", "Priya"],
  },
  permits: [
    {
      permitId: "FAC-4675337-4675337",
      isChosen: true,
      entries: [
        { applicant: "Jonas", status: "accepted", wonDay: 1, groupSize: 4 },
        { applicant: "Maya", status: "lost" },
      ],
    },
  ],
  gear: {
    Kitchen: [
      { name: "Stove and pot", weightGrams: 354, assignee: "Jonas", packedBy: ["Jonas"] },
      { name: "Water filter", weightGrams: 326, assignee: "Maya", packedBy: ["Maya"] },
      { name: "Rodent-proof food bag", everyoneBrings: true, packedBy: ["Maya", "Jonas", "Priya"] },
    ],
    Shelter: [
      { name: "Three-person tent", weightGrams: 1860, assignee: "Priya", packedBy: ["Priya"] },
    ],
  },
  plan: {
    foodNeeds: [["Priya", "vegetarian"]],
    items: [
      { day: 1, kind: "dinner", title: "Pesto gnocchi", cooks: ["Maya"] },
      { day: 1, kind: "camp", title: "Hermit Creek" },
      { day: 2, kind: "dinner", title: "Bean chili", cooks: ["Jonas"] },
      { day: 2, kind: "camp", title: "Monument Creek" },
      { day: 3, kind: "other", title: "Down the wash to the river", time: "10:00" },
      { day: 3, kind: "dinner", title: "Green curry", cooks: ["Jonas", "Priya"] },
      { day: 3, kind: "camp", title: "Granite Rapids", note: "On the beach, above the rapid" },
      { day: 4, kind: "dinner", title: "Peanut noodles", cooks: ["Maya"] },
      { day: 4, kind: "camp", title: "Salt Creek", note: "Dry camp. Fill up at Monument." },
      { day: 5, kind: "dinner", title: "Couscous and lentils", cooks: ["Priya"] },
      { day: 5, kind: "camp", title: "Havasupai Gardens" },
      { day: 6, kind: "other", title: "Up Bright Angel", time: "07:00" },
    ],
    vehicles: [
      {
        kind: "car",
        name: "White rental RAV4",
        seats: 5,
        plate: "AZ CNP7316",
        note: "Parked at the Backcountry Information Center",
        driver: "Jonas",
        riders: ["Maya", "Priya"],
      },
    ],
  },
  permitFileLines: [
    "Grand Canyon backcountry permit",
    "Trip leader: Jonas",
    "Group size: 4",
    "Night 1: Hermit Creek",
    "Night 2: Monument Creek",
    "Night 3: Granite Rapids",
    "Night 4: Salt Creek",
    "Night 5: Havasupai Gardens",
  ],
  safety: {
    contactName: "Rosa",
    whoToCall: "Park dispatch, 928-555-0142",
    timeZone: "America/Phoenix",
    dueOut: { day: 6, time: "15:00" },
    callForHelp: { day: 7, time: "09:00" },
  },
  messages: [[4000, "Jonas", "The permit is printed and in my pack. See you at the shuttle stop."]],
};
