import type { Trip, TripFields } from "@trailmuster/contract/trips";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { TripGate } from "@/components/TripGate";
import type { ScreenProps } from "@/core/routes";
import { useProfile } from "@/hooks/useSession";
import { useSync } from "@/hooks/useSync";
import { TripEditor } from "./editor/TripEditor";
import { buildTripPatch } from "./editor/tripForm";

const TITLE = "Edit trip";

function ExistingTripEditor({ trip, onSaved }: { trip: Trip; onSaved(): void }): ReactNode {
  const sync = useSync();
  // Comparing with the live trip would revert edits that arrive while the editor is open.
  const [original] = useState(trip);

  async function saveTrip(fields: TripFields): Promise<boolean> {
    const patch = buildTripPatch(original, fields);
    if (Object.keys(patch).length === 0) return true;
    return (await sync.submit({ type: "trip.edit", tripId: trip.id, patch })) !== null;
  }

  return <TripEditor title={TITLE} initialFields={original} onSave={saveTrip} onSaved={onSaved} />;
}

export function EditTripScreen({ route, navigation }: ScreenProps<"EditTrip">): ReactNode {
  const { tripId } = route.params;
  const profile = useProfile();
  const openTrip = (): void => navigation.popTo("Trip", { tripId, screen: "Overview" });
  return (
    <TripGate key={tripId} tripId={tripId} title={TITLE}>
      {({ trip }) =>
        trip.organizerId === profile.id ? (
          <ExistingTripEditor trip={trip} onSaved={openTrip} />
        ) : (
          <Screen>
            <ScreenHeader title={TITLE} />
            <ScrollContent>
              <EmptyState
                title="Only the organizer can edit"
                message="Suggest your change in the trip's chat."
              >
                <Button label="Open trip" onPress={openTrip} />
              </EmptyState>
            </ScrollContent>
          </Screen>
        )
      }
    </TripGate>
  );
}
