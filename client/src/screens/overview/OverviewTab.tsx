import leaveIcon from "@iconify-icons/mdi/logout";
import type { Trip } from "@trailmuster/contract/trips";
import { type ReactNode, useDeferredValue } from "react";
import { Button } from "@/components/controls/Button";
import { Gallery } from "@/components/images/Gallery";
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

/** Most of these start below the screen's edge, so they mount after the first paint. */
function LowerSections({ trip, onExit }: { trip: Trip; onExit(trip: Trip): void }): ReactNode {
  const actor = useActor(trip.id);
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return null;
  return (
    <>
      <CrewSection trip={trip} />
      {trip.notes !== "" && <NotesSection notes={trip.notes} />}
      <AddToTripRow tripId={trip.id} />
      {actor?.role === "member" && (
        <Button variant="text" icon={leaveIcon} label="Leave Trip" onPress={() => onExit(trip)} />
      )}
    </>
  );
}

export function OverviewTab({ tripId, onExit }: OverviewTabProps): ReactNode {
  const trip = useTripField(tripId, "trip");
  const refreshControl = useRefreshControl();
  if (!trip) return null;
  return (
    <ScrollContent hero={<TripGallery tripId={tripId} />} refreshControl={refreshControl}>
      <CurrentStage tripId={tripId} />
      <DetailsCard trip={trip} />
      <LinkedPermitsSection tripId={tripId} />
      <LowerSections trip={trip} onExit={onExit} />
    </ScrollContent>
  );
}
