import leaveIcon from "@iconify-icons/mdi/logout";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Gallery } from "@/components/images/Gallery";
import { Card } from "@/components/layout/Card";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { LinkedText } from "@/components/text/LinkedText";
import { Text } from "@/components/text/Text";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useTripPermits } from "@/hooks/useTripPermits";
import { useActor, useTripField } from "@/hooks/useTrips";
import { OwnBalanceRow } from "@/screens/costs/OwnBalanceRow";
import { DatePollRow } from "@/screens/datePoll/DatePollRow";
import { LinkedPermitsSection } from "@/screens/lotteryEntries/LinkedPermitsSection";
import { CrewSection } from "./CrewSection";
import { PlanCard } from "./PlanCard";

function TripGallery({ tripId }: { tripId: string }): ReactNode {
  return <Gallery permits={useTripPermits(tripId)} />;
}

interface OverviewTabProps {
  tripId: string;
  onExit(trip: Trip): void;
}

export function OverviewTab({ tripId, onExit }: OverviewTabProps): ReactNode {
  const actor = useActor(tripId);
  const trip = useTripField(tripId, "trip");
  const refreshControl = useRefreshControl();
  if (!trip) return null;
  return (
    <ScrollContent hero={<TripGallery tripId={tripId} />} refreshControl={refreshControl}>
      <PlanCard trip={trip} />
      <DatePollRow trip={trip} />
      <OwnBalanceRow trip={trip} />
      <LinkedPermitsSection tripId={tripId} />
      <CrewSection trip={trip} />
      {trip.notes !== "" && (
        <Section title="Notes">
          <Card padded>
            <Text selectable>
              <LinkedText text={trip.notes} />
            </Text>
          </Card>
        </Section>
      )}
      {actor?.role === "member" && (
        <Button
          variant="outlined"
          icon={leaveIcon}
          label="Leave Trip"
          onPress={() => onExit(trip)}
        />
      )}
    </ScrollContent>
  );
}
