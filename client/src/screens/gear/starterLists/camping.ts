import type { StarterList } from "./types";

export const CAMPING_LIST: StarterList = {
  title: "Car camping",
  summary: "A comfortable camp, a full kitchen and a fire",
  sections: [
    {
      category: "Shelter",
      shared: [
        { name: "Tent", quantity: 2, note: "With poles, stakes and rainfly" },
        "Tarp and guylines",
        "Mallet",
      ],
    },
    { category: "Sleep", personal: ["Sleeping bag", "Sleeping pad or cot", "Pillow"] },
    {
      category: "Kitchen",
      shared: [
        "Two-burner stove",
        { name: "Propane", quantity: 2 },
        { name: "Lighter", quantity: 2 },
        "Pot and frying pan",
        "Knife and cutting board",
        "Spatula, tongs and can opener",
        "Coffee maker",
        { name: "Cooler with ice", quantity: 2 },
        { name: "Water jug", quantity: 2, note: "Check whether the campground has drinking water" },
        "Wash tub, soap and sponge",
        "Trash bags",
      ],
      personal: ["Plate, mug and cutlery"],
    },
    {
      category: "Food",
      shared: ["Breakfasts", "Lunches", "Dinners", "Coffee and tea", "Oil, salt and spices"],
    },
    {
      category: "Camp",
      shared: [
        { name: "Lantern", quantity: 2 },
        "Folding table",
        { name: "Firewood", note: "Buy it near the campground, and check for fire bans" },
        "Hatchet",
        { name: "Bucket and shovel", note: "To put the fire out cold" },
      ],
      personal: ["Camp chair"],
    },
    {
      category: "Safety",
      shared: [
        "First aid kit",
        "Sunscreen",
        "Insect repellent",
        "Multi-tool and duct tape",
        "Toilet paper and hand sanitizer",
      ],
    },
    {
      category: "Personal",
      personal: [
        "Headlamp",
        "Water bottle",
        "Rain jacket",
        "Warm layer and hat",
        "Toiletries and towel",
        "Personal medication",
      ],
    },
  ],
};
