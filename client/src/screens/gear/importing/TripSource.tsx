import { formatTripDates } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { useNow } from "@/hooks/useNow";
import { useTripList } from "@/hooks/useTrips";
import type { ChosenList } from "./importSources";

interface TripSourceProps {
  targetTripId: string;
  onChoose(list: ChosenList): void;
}

export function TripSource({ targetTripId, onChoose }: TripSourceProps): ReactNode {
  const nowMs = useNow();
  const { items, isLoading } = useTripList();
  if (isLoading) return <SkeletonList />;

  const trips = items
    .map(item => item.trip)
    .filter(trip => trip.id !== targetTripId)
    .sort((first, second) => second.startDate.localeCompare(first.startDate));
  if (trips.length === 0) {
    return (
      <EmptyState
        title="No other trips yet"
        message="Next time you can copy this trip's list. For now, try a starter list."
      />
    );
  }
  return (
    <>
      <Text variant="small" color="quiet">
        Items are copied without their claims and ticks.
      </Text>
      <CardList>
        {trips.map(trip => {
          const { icon, tint } = TRIP_TYPE_DETAILS[trip.type];
          return (
            <ListRow
              key={trip.id}
              title={trip.name}
              subtitle={formatTripDates(trip, nowMs)}
              leading={<IconTile icon={icon} tint={tint} />}
              onPress={() => onChoose({ source: "trip", title: trip.name, tripId: trip.id })}
            />
          );
        })}
      </CardList>
    </>
  );
}
