import carabinerIcon from "@iconify-icons/mdi/carabiner";
import compassIcon from "@iconify-icons/mdi/compass-outline";
import hikingIcon from "@iconify-icons/mdi/hiking";
import kayakingIcon from "@iconify-icons/mdi/kayaking";
import tentIcon from "@iconify-icons/mdi/tent";
import type { TripType } from "@trailmuster/contract/trips";
import type { LandscapeName, TintName } from "./theme";

interface TripTypeDetails {
  label: string;
  icon: typeof tentIcon;
  tint: TintName;
  landscape: LandscapeName;
}

export const TRIP_TYPE_DETAILS: Record<TripType, TripTypeDetails> = {
  camping: { label: "Camping", icon: tentIcon, tint: "green", landscape: "forest" },
  backpacking: { label: "Backpacking", icon: hikingIcon, tint: "blue", landscape: "alpine" },
  rafting: { label: "Rafting", icon: kayakingIcon, tint: "cyan", landscape: "canyon" },
  climbing: { label: "Climbing", icon: carabinerIcon, tint: "amber", landscape: "canyon" },
  other: { label: "Other", icon: compassIcon, tint: "neutral", landscape: "alpine" },
};
