import type { StarterList } from "./types";

export const BACKPACKING_LIST: StarterList = {
  title: "Backpacking",
  summary: "Shared gear to split up, and what goes in every pack",
  sections: [
    {
      category: "Permits and navigation",
      shared: [
        { name: "Wilderness permit", note: "The permit holder carries it, with photo ID" },
        "Paper map and compass",
      ],
      personal: ["Phone with offline maps"],
    },
    {
      category: "Shelter",
      shared: [{ name: "Tent", quantity: 2, note: "With poles, stakes and rainfly" }],
    },
    {
      category: "Sleep",
      personal: [
        { name: "Sleeping bag or quilt", note: "Rated for the coldest night in the forecast" },
        "Sleeping pad",
      ],
    },
    {
      category: "Kitchen",
      shared: [
        "Stove",
        { name: "Fuel canister", quantity: 2 },
        "Cook pot",
        { name: "Lighter", quantity: 2 },
        {
          name: "Bear canister",
          quantity: 2,
          note: "Check which food storage the permit requires",
        },
      ],
      personal: ["Mug, bowl and spoon"],
    },
    {
      category: "Food",
      shared: ["Breakfasts", "Dinners"],
      personal: [{ name: "Lunches and snacks", note: "Plus one spare day" }],
    },
    {
      category: "Water",
      shared: [
        "Water filter",
        { name: "Purification tablets", note: "In case the filter clogs or freezes" },
        "Water bag for camp",
      ],
      personal: ["Water bottles or bladder"],
    },
    {
      category: "Safety",
      shared: [
        "First aid and blister kit",
        "Satellite messenger",
        { name: "Repair kit", note: "Tape, pad patches, pole splint and cord" },
        "Knife or multi-tool",
        "Power bank and cables",
        "Insect repellent",
      ],
      personal: ["Headlamp", "Whistle"],
    },
    {
      category: "Hygiene",
      shared: ["Trowel", "Hand sanitizer"],
      personal: [
        { name: "Toilet paper and pack-out bags", note: "Some areas require waste bags" },
        "Toothbrush and medication",
      ],
    },
    {
      category: "Pack and clothing",
      personal: [
        "Backpack with liner",
        "Trail shoes or boots",
        "Rain jacket",
        "Insulated jacket",
        "Base layers for sleeping",
        { name: "Socks", quantity: 2 },
        "Warm hat and gloves",
        "Sun hat, sunglasses and sunscreen",
      ],
    },
  ],
};
