import type { StarterList } from "./types";

export const CLIMBING_LIST: StarterList = {
  title: "Climbing",
  summary: "Ropes, rack and anchors for days at the crag",
  sections: [
    {
      category: "Ropes",
      shared: [
        {
          name: "Rope",
          quantity: 2,
          note: "Check its length against the longest pitch and rappel",
        },
        { name: "Rope bag or tarp", quantity: 2 },
        { name: "Tag line", note: "For rappels that need two ropes" },
      ],
    },
    {
      category: "Rack",
      shared: [
        { name: "Quickdraws", quantity: 14 },
        { name: "Alpine draws", quantity: 6 },
        { name: "Set of cams", quantity: 2, note: "See the guidebook for sizes" },
        "Set of nuts",
        "Nut tool",
        "Stick clip",
      ],
    },
    {
      category: "Anchors",
      shared: [
        { name: "Cordelette or quad", quantity: 2 },
        { name: "Double-length sling", quantity: 4 },
        { name: "Locking carabiner", quantity: 6 },
        { name: "Webbing and rappel rings", note: "To replace worn anchors" },
      ],
    },
    {
      category: "Personal climbing gear",
      personal: [
        "Harness",
        "Helmet",
        "Climbing shoes",
        "Belay device and locker",
        "Personal anchor and friction hitch",
        "Chalk bag",
        "Tape or crack gloves",
      ],
    },
    {
      category: "Safety",
      shared: ["Guidebook or saved topos", "First aid kit", "Satellite messenger", "Knife"],
      personal: ["Headlamp"],
    },
    {
      category: "Personal",
      personal: [
        "Crag pack",
        "Approach shoes",
        "Belay jacket",
        "Rain shell",
        "Water and food",
        "Sun hat and sunscreen",
        "Waste bag",
      ],
    },
  ],
};
