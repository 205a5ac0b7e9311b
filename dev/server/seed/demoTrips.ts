import type { GearFields } from "@trailmuster/contract/gear";
import type { TripFields } from "@trailmuster/contract/trips";
import type { DemoName } from "./demoUsers";

export interface DemoGearItem extends Partial<GearFields> {
  assignee?: DemoName;
  packedBy?: DemoName[];
}

export interface DemoTrip extends Partial<TripFields> {
  startsInDays: number;
  endsInDays: number;
  organizer: DemoName;
  members: DemoName[];
}

export const MAIN_TRIP: DemoTrip = {
  name: "Enchantments traverse",
  type: "backpacking",
  startsInDays: 34,
  endsInDays: 38,
  locationText: "Stuart Lake trailhead",
  lat: 47.5278,
  lon: -120.8207,
  notes:
    "Leave one car at Snow Lakes the night before. Up Aasgard Pass on day two, before it gets hot.",
  organizer: "Maya",
  members: ["Jonas", "Priya", "Theo"],
};

export const OTHER_TRIPS: DemoTrip[] = [
  {
    name: "Gates of Lodore",
    type: "rafting",
    startsInDays: 75,
    endsInDays: 79,
    organizer: "Jonas",
    members: ["Maya", "Priya", "Theo"],
  },
  {
    name: "Indian Creek weekend",
    type: "climbing",
    startsInDays: 110,
    endsInDays: 112,
    organizer: "Priya",
    members: ["Maya", "Theo"],
  },
  {
    name: "Olympic coast",
    type: "camping",
    startsInDays: -60,
    endsInDays: -57,
    organizer: "Maya",
    members: ["Jonas", "Priya"],
  },
];

export const MAIN_TRIP_GEAR: Record<string, DemoGearItem[]> = {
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
};

/** Oldest first. */
export const MAIN_TRIP_MESSAGES: [minutesAgo: number, sender: DemoName, text: string][] = [
  [2900, "Maya", "The lottery is open! I asked for the Core zone, with Colchuck as a fallback."],
  [2880, "Jonas", "Has anyone been up Aasgard this early in the season?"],
  [1500, "Priya", "Last year. Snow on the top third, so bring spikes."],
  [1495, "Maya", "Good to know. I can drive, room for four and packs."],
  [95, "Jonas", "Stove is packed. Can someone grab fuel in Leavenworth?"],
  [80, "Theo", "I can if nobody beats me to it. Meet at the trailhead at six?"],
];

export const MAIN_TRIP_PERMIT = "233273";
export const WATCHED_PERMITS = [MAIN_TRIP_PERMIT, "445860", "234652", "233261"];
