import type { StarterList } from "./types";

export const ESSENTIALS_LIST: StarterList = {
  title: "Outdoor essentials",
  summary: "The basics for any day outside",
  sections: [
    {
      category: "Navigation",
      shared: ["Paper map and compass", "Power bank and cables"],
      personal: ["Phone with offline maps"],
    },
    {
      category: "Safety",
      shared: [
        "First aid kit",
        "Emergency shelter",
        "Lighter and fire starter",
        "Knife and repair tape",
        "Satellite messenger",
      ],
      personal: ["Headlamp", "Whistle"],
    },
    {
      category: "Food and water",
      shared: ["Water filter or tablets", "Trash bag"],
      personal: ["Water", "Food, with some to spare"],
    },
    {
      category: "Personal",
      personal: [
        "Daypack",
        "Rain jacket",
        "Warm layer",
        "Sun hat, sunglasses and sunscreen",
        "Personal medication",
      ],
    },
  ],
};
