import type { DemoTrip } from "../demoTrip";

export const INVITE_STAGE_TRIP: DemoTrip = {
  outline: {
    name: "Deception Pass weekend",
    type: "camping",
    startsInDays: 55,
    dayCount: 3,
    locationText: "Cranberry Lake campground",
    organizer: "Maya",
  },
};

export const DATES_STAGE_TRIP: DemoTrip = {
  outline: {
    name: "Indian Creek long weekend",
    type: "climbing",
    startsInDays: 68,
    dayCount: 25,
    datesTentative: true,
    locationText: "Creek Pasture campground",
    organizer: "Priya",
    going: ["Maya", "Theo"],
    maybe: ["Jonas"],
  },
  dateOptions: [
    { firstDay: 1, lastDay: 4, answers: { Priya: "yes", Theo: "no", Jonas: "ifNeeded" } },
    { firstDay: 8, lastDay: 11, answers: { Priya: "yes", Theo: "yes", Jonas: "no" } },
    { firstDay: 22, lastDay: 25, answers: { Priya: "ifNeeded", Theo: "yes", Jonas: "yes" } },
  ],
};

export const LOTTERY_STAGE_TRIP: DemoTrip = {
  outline: {
    name: "Idaho river trip",
    type: "rafting",
    startsInDays: 157,
    dayCount: 62,
    datesTentative: true,
    organizer: "Jonas",
    going: ["Maya", "Priya", "Theo"],
  },
  guests: [["Jonas", "Ivy"]],
  dateOptions: [
    { firstDay: 12, lastDay: 17, answers: { Jonas: "yes", Priya: "ifNeeded", Theo: "yes" } },
    { firstDay: 22, lastDay: 27, answers: { Jonas: "yes", Priya: "yes", Theo: "yes" } },
  ],
  permits: [
    {
      permitId: "FAC-234623-234623",
      entries: [
        { applicant: "Jonas", status: "applied", requestedDays: [22, 12, 24] },
        { applicant: "Priya", status: "applied", requestedDays: [23, 25] },
        { applicant: "Theo", status: "applied", requestedDays: [13, 22] },
        { applicant: "Maya", status: "applied", requestedDays: [21, 14] },
      ],
    },
    {
      permitId: "FAC-234622-234622",
      entries: [
        { applicant: "Jonas", status: "applied", requestedDays: [22, 23] },
        { applicant: "Priya", status: "applied", requestedDays: [24, 26] },
        { applicant: "Theo", status: "applied", requestedDays: [12] },
      ],
    },
  ],
  messages: [[200, "Jonas", "Two days left for the Main Salmon. Maya, are you in?"]],
};

export const WIN_STAGE_TRIP: DemoTrip = {
  outline: {
    name: "The Wave",
    type: "other",
    startsInDays: 96,
    dayCount: 15,
    datesTentative: true,
    locationText: "Wire Pass trailhead",
    organizer: "Maya",
    going: ["Priya", "Theo"],
  },
  permits: [
    {
      permitId: "FAC-274309-274309",
      entries: [{ applicant: "Priya", status: "won", wonDay: 3, groupSize: 4, acceptInDays: 6 }],
    },
  ],
  messages: [[1300, "Priya", "Four years of trying, and we finally got it!"]],
};
