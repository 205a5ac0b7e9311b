import { DELETED_ACCOUNT_NAME, getGoingMembers } from "@trailmuster/contract/members";
import type { TripPreview } from "@trailmuster/contract/tripPreview";
import type { Executor } from "../database/connection";
import { findCurrentMembers } from "../members/repository";
import { requireTrip } from "../tripCore/access";

/** The result is public: it goes to anyone with the group link. */
export async function loadTripPreview(executor: Executor, tripId: string): Promise<TripPreview> {
  const trip = await requireTrip(executor, tripId);
  const members = await findCurrentMembers(executor, tripId);
  const goingCount = getGoingMembers(members).length;
  const organizer = members.find(({ role }) => role === "organizer");
  return {
    tripName: trip.name,
    type: trip.type,
    startDate: trip.startDate,
    endDate: trip.endDate,
    datesTentative: trip.datesTentative,
    locationText: trip.locationText,
    organizerName: organizer?.displayName ?? DELETED_ACCOUNT_NAME,
    goingCount,
    maybeCount: members.filter(({ status }) => status === "joined").length - goingCount,
  };
}
