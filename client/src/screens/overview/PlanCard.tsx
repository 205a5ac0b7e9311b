import markerIcon from "@iconify-icons/mdi/map-marker";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { PendingMark } from "@/components/feedback/PendingMark";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { LocationDetails } from "@/components/map/LocationMap";
import { getCoordinates } from "@/core/coordinates";
import { formatCount } from "@/core/pluralize";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { useNow } from "@/hooks/useNow";
import { useTripField } from "@/hooks/useTrips";
import { countTripDays, formatWeekdayRange } from "../trips/tripDates";

// Separate from PlanCard, so that a pending gear change does not re-render the map.
function TripPendingMark({ tripId }: { tripId: string }): ReactNode {
  return useTripField(tripId, "pendingIds")?.has(tripId) ? <PendingMark /> : null;
}

/** The trip's type, dates and location. */
export function PlanCard({ trip }: { trip: Trip }): ReactNode {
  const nowMs = useNow();
  const { label, icon, tint } = TRIP_TYPE_DETAILS[trip.type];
  const pin = getCoordinates(trip);
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon={icon} tint={tint} />}
        title={
          trip.datesTentative ? label : `${label} · ${formatCount(countTripDays(trip), "day")}`
        }
        subtitle={formatWeekdayRange(trip, nowMs)}
      >
        <TripPendingMark tripId={trip.id} />
      </ListRow>
      {pin && <LocationDetails {...pin} label={trip.locationText || "Map pin"} />}
      {!pin && trip.locationText !== "" && (
        <ListRow leading={<IconTile icon={markerIcon} />} title={trip.locationText} />
      )}
    </CardList>
  );
}
