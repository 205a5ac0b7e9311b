import leaveIcon from "@iconify-icons/mdi/logout";
import type { Trip } from "@trailmuster/contract/trips";
import { type ReactNode, useMemo } from "react";
import { Button } from "@/components/controls/Button";
import { Gallery } from "@/components/images/Gallery";
import { Card } from "@/components/layout/Card";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { LinkedText } from "@/components/text/LinkedText";
import { Text } from "@/components/text/Text";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useActor, useTripField } from "@/hooks/useTrips";
import { LinkedPermitsSection } from "@/screens/lotteryEntries/LinkedPermitsSection";
import { CrewSection } from "./CrewSection";
import { PlanCard } from "./PlanCard";

function TripGallery({ tripId }: { tripId: string }): ReactNode {
  const links = useTripField(tripId, "permits");
  const savedPermits = useSavedPermits();
  const permits = useMemo(
    () => (links ?? []).flatMap(link => savedPermits.get(link.permitId) ?? []),
    [links, savedPermits],
  );
  return <Gallery permits={permits} />;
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
