import { getGoingMembers } from "@trailmuster/contract/members";
import { useMemo } from "react";
import { listOwnIds } from "@/core/members";
import { useTripField } from "@/hooks/useTrips";
import type { TripView } from "@/sync/views";

/** What the rows of the Plan tab share. */
export interface PlanScope extends Pick<TripView, "trip" | "actor" | "members"> {
  /** The actor and the guests that they host. */
  ownIds: string[];
  goingIds: string[];
}

/** The result keeps its identity when the plan changes, so that memoized rows do not render again. */
export function usePlanScope(tripId: string): PlanScope | undefined {
  const trip = useTripField(tripId, "trip");
  const actor = useTripField(tripId, "actor");
  const members = useTripField(tripId, "members");
  return useMemo(() => {
    if (!trip || !actor || !members) return undefined;
    const ownIds = listOwnIds(members, actor.memberId);
    return { trip, actor, members, ownIds, goingIds: getGoingMembers(members).map(({ id }) => id) };
  }, [trip, actor, members]);
}
