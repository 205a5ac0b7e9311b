import carabinerIcon from "@iconify-icons/mdi/carabiner";
import compassIcon from "@iconify-icons/mdi/compass-outline";
import hikingIcon from "@iconify-icons/mdi/hiking";
import kayakingIcon from "@iconify-icons/mdi/kayaking";
import tentIcon from "@iconify-icons/mdi/tent";
import type { TripType } from "@trailmuster/contract/trips";
import { type LandscapeName, TRIP_TYPE_STYLES } from "@trailmuster/contract/tripTypeStyles";
import type { TintName } from "./theme";

interface TripTypeDetails {
  label: string;
  icon: typeof tentIcon;
  tint: TintName;
  landscape: LandscapeName;
}

export const TRIP_TYPE_DETAILS: Record<TripType, TripTypeDetails> = {
  camping: { ...TRIP_TYPE_STYLES.camping, icon: tentIcon, tint: "green" },
  backpacking: { ...TRIP_TYPE_STYLES.backpacking, icon: hikingIcon, tint: "blue" },
  rafting: { ...TRIP_TYPE_STYLES.rafting, icon: kayakingIcon, tint: "cyan" },
  climbing: { ...TRIP_TYPE_STYLES.climbing, icon: carabinerIcon, tint: "amber" },
  other: { ...TRIP_TYPE_STYLES.other, icon: compassIcon, tint: "neutral" },
};
