import type { Ledger } from "@trailmuster/contract/ledger";
import type { CheckOutState } from "@/sync/optimistic/checkOut";
import type { SavedPermits } from "@/sync/permits/savedPermits";
import type { TripView } from "@/sync/views";

export const OVERVIEW_FIELDS = [
  "trip",
  "actor",
  "members",
  "permits",
  "entries",
  "dateOptions",
  "dateVotes",
  "gear",
  "planItems",
  "tasks",
  "vehicles",
  "expenses",
  "safety",
] as const;

/** All that the top card and the "For you" rows are derived from. */
export interface OverviewSources extends Pick<TripView, (typeof OVERVIEW_FIELDS)[number]> {
  savedPermits: SavedPermits;
  ledger: Ledger;
  checkOut: CheckOutState;
}
