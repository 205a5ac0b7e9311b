import leaveIcon from "@iconify-icons/mdi/logout";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Gallery } from "@/components/images/Gallery";
import { AfterPaint } from "@/components/layout/AfterPaint";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useNow } from "@/hooks/useNow";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useActor, useTripField } from "@/hooks/useTrips";
import { LinkedPermitsSection } from "../lotteryEntries/LinkedPermitsSection";
import { AddToTripRow } from "./AddToTripRow";
import { CrewSection } from "./CrewSection";
import { DetailsCard } from "./DetailsCard";
import { pickHighlight } from "./highlight/pickHighlight";
import { NotesSection } from "./NotesSection";
import { ReminderSection } from "./ReminderSection";
import { listReminders } from "./reminders";
import { StageCard } from "./StageCard";
import { useGalleryPermits } from "./useGalleryPermits";
import { useOverviewSources } from "./useOverviewSources";

function TripGallery({ tripId }: { tripId: string }): ReactNode {
  return <Gallery permits={useGalleryPermits(tripId)} compact />;
}

// Separate from OverviewTab, so that a gear or plan change re-renders only these two.
function CurrentStage({ tripId }: { tripId: string }): ReactNode {
  const sources = useOverviewSources(tripId);
  const nowMs = useNow();
  if (!sources) return null;
  const highlight = pickHighlight(sources, nowMs);
  return (
    <>
      {highlight && <StageCard highlight={highlight} sources={sources} />}
      <ReminderSection
        tripId={tripId}
        reminders={listReminders(sources, highlight?.stage, nowMs)}
      />
    </>
  );
}

interface OverviewTabProps {
  tripId: string;
  onExit(trip: Trip): void;
}

export function OverviewTab({ tripId, onExit }: OverviewTabProps): ReactNode {
  const trip = useTripField(tripId, "trip");
  const actor = useActor(tripId);
  const refreshControl = useRefreshControl();
  if (!trip) return null;
  return (
    <ScrollContent hero={<TripGallery tripId={tripId} />} refreshControl={refreshControl}>
      <CurrentStage tripId={tripId} />
      <DetailsCard trip={trip} />
      <LinkedPermitsSection tripId={tripId} />
      <AfterPaint>
        <CrewSection trip={trip} />
        {trip.notes !== "" && <NotesSection notes={trip.notes} />}
        <AddToTripRow tripId={tripId} />
        {actor?.role === "member" && (
          <Button variant="text" icon={leaveIcon} label="Leave Trip" onPress={() => onExit(trip)} />
        )}
      </AfterPaint>
    </ScrollContent>
  );
}
