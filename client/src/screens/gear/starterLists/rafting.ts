import type { StarterList } from "./types";

export const RAFTING_LIST: StarterList = {
  title: "River trip",
  summary: "Boats, kitchen and camp, with what rangers commonly check",
  sections: [
    {
      category: "Ranger check",
      shared: [
        {
          name: "River permit",
          note: "The holder must be at the put-in. Rules differ by river, so check this section against your permit",
        },
        {
          name: "Toilet system",
          note: "Washable and leakproof, with capacity for every person and day",
        },
        {
          name: "Fire pan",
          note: "Metal, with raised sides. Often required even if you plan no fire",
        },
        { name: "Fire blanket", note: "Goes under the fire pan" },
        "Ash container",
        { name: "Dishwater strainer", note: "Fine mesh" },
        "Major first aid kit",
        { name: "Boat repair kit", note: "Patches, fresh glue, spare valves and frame tools" },
        { name: "Air pump", quantity: 2 },
        { name: "Spare life jacket", quantity: 3, note: "Commonly one per raft" },
        { name: "Spare oar or paddle", quantity: 3, note: "At least one per boat" },
        { name: "Throw bag", quantity: 3, note: "One per boat" },
        "Shovel and bucket",
      ],
      personal: [
        {
          name: "Life jacket",
          note: "Coast Guard approved for whitewater, with a legible label and no tears",
        },
        "Photo ID",
      ],
    },
    {
      category: "Boats",
      shared: [
        { name: "Raft with frame and oars", quantity: 3 },
        { name: "Cam straps", quantity: 30 },
        { name: "Bow line", quantity: 3 },
        { name: "Sand stake", quantity: 3 },
        { name: "Dry box", quantity: 3 },
        { name: "Cargo net", quantity: 3 },
      ],
    },
    {
      category: "Safety",
      shared: [
        { name: "Pin kit", note: "Static rope, pulleys, prusiks, webbing and locking carabiners" },
        "Satellite messenger",
        "River map and guidebook",
        { name: "Small first aid kit", quantity: 3, note: "One per boat" },
      ],
      personal: ["Helmet", "Whistle and river knife"],
    },
    {
      category: "Kitchen",
      shared: [
        { name: "Cooler", quantity: 4, note: "Chill them first, and use block ice" },
        "Stove",
        { name: "Propane tank", quantity: 2 },
        { name: "Kitchen box", note: "Pots, pans, knives, utensils and lighters" },
        { name: "Table", quantity: 2 },
        { name: "Water jug", quantity: 6, note: "Plan on a gallon per person per day" },
        "Water filter",
        { name: "Dish bucket", quantity: 4, note: "With soap and bleach" },
        {
          name: "Hand-wash station",
          quantity: 2,
          note: "One for the kitchen and one for the toilet",
        },
        "Trash containers",
      ],
      personal: ["Plate, mug and cutlery"],
    },
    {
      category: "Camp",
      shared: [
        "Shade tarp with poles",
        { name: "Lantern", quantity: 2 },
        "Toilet paper",
        { name: "Charcoal or firewood", note: "Check for fire bans" },
      ],
      personal: ["Tent or a place in one", "Sleeping bag and pad", "Camp chair"],
    },
    {
      category: "Personal",
      personal: [
        "Large dry bag",
        "Day dry bag",
        { name: "Drysuit or splash gear", note: "Dress for the water temperature" },
        "River shoes",
        "Warm layers for camp",
        "Sun hat, sunglasses and sunscreen",
        "Water bottle",
        "Headlamp",
        "Toiletries and medication",
      ],
    },
    {
      category: "Shuttle",
      shared: ["Spare vehicle keys", "Trailer with spare tire"],
    },
  ],
};
