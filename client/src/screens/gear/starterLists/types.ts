import type { GearFields } from "@trailmuster/contract/gear";

/** A name, or a name with a quantity or a note. */
export type StarterItem =
  string | (Pick<GearFields, "name"> & Partial<Pick<GearFields, "quantity" | "note">>);

export interface StarterList {
  title: string;
  summary: string;
  sections: {
    category: string;
    /** Gear that one person brings for the group. */
    shared?: StarterItem[];
    /** Gear that everyone brings. */
    personal?: StarterItem[];
  }[];
}
