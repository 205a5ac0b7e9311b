import { ApiError } from "@trailmuster/contract/errors";
import { findActor } from "@/core/members";
import type { ChangeContext, OptimisticInputs } from "../changeDefinition";
import { getDefinition, type TripChange } from "../changes";
import { buildCreatedTrip } from "../kinds/trip";
import { isOptimistic, type Submission } from "../outbox/submission";
import type { TripSnapshot } from "../trips/snapshot";

function applyChange(
  snapshot: TripSnapshot | undefined,
  change: TripChange,
  context: ChangeContext,
): TripSnapshot | undefined {
  if (!snapshot)
    return change.type === "trip.create" ? buildCreatedTrip(change, context) : undefined;
  try {
    return getDefinition(change).apply(snapshot, change, context);
  } catch (error) {
    // A change that the rules refuse is not displayed. The server's reply will say why.
    if (error instanceof ApiError) return snapshot;
    throw error;
  }
}

/** Returns the trip as the user sees it: `confirmed` with the trip's `outbox` changes on top. */
export function applyOutbox(
  tripId: string,
  confirmed: TripSnapshot | undefined,
  outbox: readonly Submission[],
  inputs: OptimisticInputs,
): TripSnapshot | undefined {
  return outbox
    .filter(submission => isOptimistic(submission, confirmed?.stamp ?? 0))
    .reduce((snapshot, { change, createdAt, state }) => {
      if (!("tripId" in change) || change.tripId !== tripId) return snapshot;
      const changedAt = new Date(createdAt).toISOString();
      return applyChange(snapshot, change, {
        ...inputs,
        actor: findActor(snapshot?.members ?? [], inputs.profile.id),
        changedAt,
        isAccepted: state.status === "accepted",
      });
    }, confirmed);
}
