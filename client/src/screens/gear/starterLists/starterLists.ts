import { type GearFields, newGearItemSchema } from "@trailmuster/contract/gear";
import type { TripType } from "@trailmuster/contract/trips";
import { BACKPACKING_LIST } from "./backpacking";
import { CAMPING_LIST } from "./camping";
import { CLIMBING_LIST } from "./climbing";
import { ESSENTIALS_LIST } from "./essentials";
import { RAFTING_LIST } from "./rafting";
import type { StarterItem, StarterList } from "./types";

export const STARTER_LISTS: Record<TripType, StarterList> = {
  camping: CAMPING_LIST,
  backpacking: BACKPACKING_LIST,
  rafting: RAFTING_LIST,
  climbing: CLIMBING_LIST,
  other: ESSENTIALS_LIST,
};

function buildFields(item: StarterItem, category: string, everyoneBrings: boolean): GearFields {
  const fields = typeof item === "string" ? { name: item } : item;
  return newGearItemSchema.parse({ ...fields, category, everyoneBrings });
}

export function buildStarterItems(tripType: TripType): GearFields[] {
  return STARTER_LISTS[tripType].sections.flatMap(({ category, shared = [], personal = [] }) => [
    ...shared.map(item => buildFields(item, category, false)),
    ...personal.map(item => buildFields(item, category, true)),
  ]);
}
