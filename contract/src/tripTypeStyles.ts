// How a trip is named and illustrated, in the app and on the server's pages.
import type { TripType } from "./trips";

/** Sky gradient from the top, and ridge colors from the farthest. */
export const LANDSCAPE_PALETTES = {
  alpine: { sky: ["#BFDBFE", "#FDE9CC"], ridges: ["#93A8D0", "#607DB0", "#35517F", "#1B2E4F"] },
  forest: { sky: ["#CDE9E2", "#F7F2D8"], ridges: ["#8DB9A8", "#57917C", "#2F6753", "#173F33"] },
  canyon: { sky: ["#FED7AA", "#FFF1DC"], ridges: ["#E8A577", "#CC7248", "#9C4628", "#5C2718"] },
} as const;
export type LandscapeName = keyof typeof LANDSCAPE_PALETTES;

/** SVG path data in a 400 by 300 view box, from the farthest ridge. */
export const RIDGE_PATHS = [
  "M0 178 34 140 72 104 112 156 168 100 226 160 282 146 322 150 368 96 400 124V300H0Z",
  "M0 190 44 168 78 142 122 184 176 170 232 176 300 164 352 148 400 156V300H0Z",
  "M0 222 60 214 126 192 178 216 244 220 296 206 344 222 400 192V300H0Z",
  "M0 254 52 236 104 262 166 246 232 258 292 250 348 256 400 244V300H0Z",
];

export const TRIP_TYPE_STYLES: Record<TripType, { label: string; landscape: LandscapeName }> = {
  camping: { label: "Camping", landscape: "forest" },
  backpacking: { label: "Backpacking", landscape: "alpine" },
  rafting: { label: "Rafting", landscape: "canyon" },
  climbing: { label: "Climbing", landscape: "canyon" },
  other: { label: "Other", landscape: "alpine" },
};
