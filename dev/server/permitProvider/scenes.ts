import { LANDSCAPE_PALETTES } from "@trailmuster/contract/tripTypeStyles";

export const SCENE_NAMES = ["peaks", "lake", "forest", "river", "canyon", "desert"] as const;
type SceneName = (typeof SCENE_NAMES)[number];

export interface Palette {
  sky: readonly [top: string, horizon: string];
  /** From the farthest ridge to the nearest. */
  ridges: readonly [string, string, string, string];
  isNight?: boolean;
}

export interface Scene {
  ridgeShape: "jagged" | "rolling" | "mesa";
  water?: "lake" | "river";
  hasTrees?: boolean;
  hasSnow?: boolean;
  /** A permit's photos cycle through these. */
  palettes: Palette[];
}

const { alpine: ALPINE, forest: FOREST, canyon: SANDSTONE } = LANDSCAPE_PALETTES;
const GLACIER: Palette = {
  sky: ["#93CDEB", "#EAF7FA"],
  ridges: ["#8FB4C9", "#5589A3", "#2C5F7A", "#12384D"],
};
const DAWN: Palette = {
  sky: ["#B9B8E8", "#FFD3B6"],
  ridges: ["#C79AB5", "#936F9E", "#5B4A7D", "#2D2850"],
};
const AUTUMN: Palette = {
  sky: ["#C6E0E8", "#FDF0C8"],
  ridges: ["#A9B8A4", "#C2A24E", "#7C7638", "#37452B"],
};
const NOON: Palette = {
  sky: ["#8CC8EE", "#FCEFD9"],
  ridges: ["#E3BC9A", "#D4905F", "#AE5F38", "#6E3620"],
};
const SUNSET: Palette = {
  sky: ["#E9838A", "#FFD9A0"],
  ridges: ["#D4837B", "#A95763", "#73364F", "#3D1F38"],
};
export const NIGHT: Palette = {
  sky: ["#16244F", "#8496CC"],
  ridges: ["#3A4A7E", "#283763", "#1A2648", "#0C142B"],
  isNight: true,
};

export const SCENES: Record<SceneName, Scene> = {
  peaks: { ridgeShape: "jagged", hasSnow: true, palettes: [ALPINE, DAWN, GLACIER, SUNSET] },
  lake: {
    ridgeShape: "jagged",
    water: "lake",
    hasSnow: true,
    hasTrees: true,
    palettes: [GLACIER, ALPINE, AUTUMN, DAWN],
  },
  forest: { ridgeShape: "rolling", hasTrees: true, palettes: [FOREST, DAWN, GLACIER, AUTUMN] },
  river: {
    ridgeShape: "rolling",
    water: "river",
    hasTrees: true,
    palettes: [GLACIER, DAWN, AUTUMN, FOREST],
  },
  canyon: { ridgeShape: "mesa", water: "river", palettes: [SUNSET, NOON, SANDSTONE, DAWN] },
  desert: { ridgeShape: "mesa", palettes: [DAWN, SANDSTONE, NOON, SUNSET] },
};
