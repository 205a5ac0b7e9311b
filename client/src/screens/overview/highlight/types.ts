import type { HeldPermit } from "@trailmuster/contract/heldPermits";
import type { Highlight } from "@/components/layout/HighlightCard";
import type { Destination } from "../useOpenDestination";

export interface HighlightAction {
  label: string;
  destination: Destination;
}

interface HighlightContent extends Highlight {
  /** The main action is first. */
  actions: HighlightAction[];
}

export type TripHighlight = HighlightContent &
  (
    | {
        stage:
          | "invite"
          | "dates"
          | "lottery"
          | "results"
          | "countdown"
          | "today"
          | "checkOut"
          | "balance";
      }
    | { stage: "win"; win: HeldPermit }
  );

export type TripStage = TripHighlight["stage"];
