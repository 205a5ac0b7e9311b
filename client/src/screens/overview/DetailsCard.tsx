import { countTripDays, formatWeekdayRange } from "@trailmuster/contract/dates";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { PendingMark } from "@/components/feedback/PendingMark";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { LocationDetails } from "@/components/map/LocationMap";
import { Text } from "@/components/text/Text";
import { getCoordinates } from "@/core/coordinates";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { useNow } from "@/hooks/useNow";
import { useTripField } from "@/hooks/useTrips";
import { FilesRow } from "../files/FilesRow";
import { SafetyRow } from "../tripSheet/SafetyRow";

// Separate from DetailsCard, so that a pending gear change does not re-render the map.
function TripPendingMark({ tripId }: { tripId: string }): ReactNode {
  return useTripField(tripId, "pendingIds")?.has(tripId) ? <PendingMark /> : null;
}

/** The trip's type, dates and location, then its plan for home and its files if it has them. */
export function DetailsCard({ trip }: { trip: Trip }): ReactNode {
  const nowMs = useNow();
  const safety = useTripField(trip.id, "safety")?.[0];
  const fileCount = useTripField(trip.id, "files")?.length ?? 0;
  const { label: typeLabel, icon, tint } = TRIP_TYPE_DETAILS[trip.type];
  const label = trip.type === "other" ? "Trip" : typeLabel;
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
        {!pin && trip.locationText !== "" && (
          <Text variant="caption" color="quiet">
            {trip.locationText}
          </Text>
        )}
        <TripPendingMark tripId={trip.id} />
      </ListRow>
      {pin && <LocationDetails {...pin} label={trip.locationText || "Map pin"} />}
      {safety && <SafetyRow trip={trip} safety={safety} screen="TripSheet" />}
      {fileCount > 0 && <FilesRow tripId={trip.id} />}
    </CardList>
  );
}
