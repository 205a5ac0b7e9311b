import type { TripType } from "@trailmuster/contract/trips";

const MAPS_TASK = { title: "Download offline maps", everyone: true };

export const STARTER_TASKS: Record<TripType, { title: string; everyone?: boolean }[]> = {
  camping: [
    { title: "Reserve the campsite, and save a copy for no signal" },
    { title: "Check for fire bans and drinking water" },
  ],
  backpacking: [
    { title: "Print or pick up the wilderness permit" },
    { title: "Buy the trailhead parking pass" },
    MAPS_TASK,
  ],
  rafting: [
    { title: "Book the shuttle" },
    { title: "Get each boat's invasive species permit or inspection" },
    { title: "Print the river permit" },
  ],
  climbing: [{ title: "Get the permit or parking pass" }, { title: "Check for seasonal closures" }],
  other: [{ title: "Get permits and passes" }, MAPS_TASK],
};
