import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { addSeenText } from "@trailmuster/contract/seenText";
import { TRIP_TEXT_LABELS, type Trip, type TripFields } from "@trailmuster/contract/trips";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TripGate } from "@/components/layout/TripGate";
import type { ScreenProps } from "@/core/routes";
import { useTripEdit } from "@/screens/plan/useTripEdit";
import { ExitTripDialog } from "./ExitTripDialog";
import { TripEditor } from "./editor/TripEditor";
import { buildTripPatch } from "./editor/tripForm";

const TITLE = "Edit trip";

interface ExistingTripEditorProps {
  trip: Trip;
  isDeleting: boolean;
  onDelete(): void;
  onSaved(): void;
}

function ExistingTripEditor({
  trip,
  onDelete,
  ...editorProps
}: ExistingTripEditorProps): ReactNode {
  const { editTrip, movePlanDialog } = useTripEdit(trip.id);
  // Comparing with the live trip would revert edits that arrive while the editor is open.
  const [original] = useState(trip);

  async function saveTrip(fields: TripFields): Promise<boolean> {
    const patch = addSeenText(TRIP_TEXT_LABELS, original, buildTripPatch(original, fields));
    if (Object.keys(patch).length === 0) return true;
    return editTrip(patch);
  }

  return (
    <TripEditor
      {...editorProps}
      title={TITLE}
      initialFields={original}
      onSave={saveTrip}
      headerAction={<IconButton icon={deleteIcon} label="Delete trip" onPress={onDelete} />}
    >
      {movePlanDialog}
    </TripEditor>
  );
}

function OrganizerOnlyScreen({ onOpenTrip }: { onOpenTrip(): void }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScrollContent>
        <EmptyState
          title="Only the organizer can edit"
          message="Suggest your change in the trip's chat."
        >
          <Button label="Open trip" onPress={onOpenTrip} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function EditTripScreen({ route, navigation }: ScreenProps<"EditTrip">): ReactNode {
  const { tripId } = route.params;
  const [tripToDelete, setTripToDelete] = useState<Trip | null>(null);
  const openTrip = (): void => navigation.popTo("Trip", { tripId, screen: "Overview" });
  return (
    <>
      <TripGate key={tripId} tripId={tripId} title={TITLE}>
        {({ trip, actor }) =>
          actor.role === "organizer" ? (
            <ExistingTripEditor
              trip={trip}
              isDeleting={tripToDelete !== null}
              onDelete={() => setTripToDelete(trip)}
              onSaved={openTrip}
            />
          ) : (
            <OrganizerOnlyScreen onOpenTrip={openTrip} />
          )
        }
      </TripGate>
      {tripToDelete && (
        <ExitTripDialog trip={tripToDelete} onDismiss={() => setTripToDelete(null)} />
      )}
    </>
  );
}
