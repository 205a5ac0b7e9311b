import pollIcon from "@iconify-icons/mdi/calendar-question";
import markerIcon from "@iconify-icons/mdi/map-marker-outline";
import notesIcon from "@iconify-icons/mdi/note-text-outline";
import filesIcon from "@iconify-icons/mdi/paperclip";
import plusIcon from "@iconify-icons/mdi/plus";
import safetyIcon from "@iconify-icons/mdi/shield-home-outline";
import ticketIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import { getLocalDate } from "@trailmuster/contract/dates";
import { type ReactNode, useState } from "react";
import { Dialog } from "@/components/dialogs/Dialog";
import { IconTile } from "@/components/images/IconTile";
import { Card } from "@/components/layout/Card";
import { ActionList } from "@/components/lists/ActionList";
import { ListRow } from "@/components/lists/ListRow";
import type { IconData } from "@/core/iconData";
import { useNow } from "@/hooks/useNow";
import { useTripFields } from "@/hooks/useTrips";
import { FEATURE_FIELDS, type Feature, listUnusedFeatures } from "./unusedFeatures";
import { type Destination, useOpenDestination } from "./useOpenDestination";

const MAX_NAME_COUNT = 3;

interface FeatureDetails {
  name: string;
  /** The label in the dialog. It defaults to `name`. */
  label?: string;
  icon: IconData;
  destination: Destination;
}

const FEATURE_DETAILS: Record<Feature, FeatureDetails> = {
  permit: {
    name: "Permit",
    label: "Link Permit",
    icon: ticketIcon,
    destination: { screen: "LinkPermit" },
  },
  files: { name: "Files", icon: filesIcon, destination: { screen: "Files" } },
  safety: {
    name: "Trip sheet",
    label: "Trip sheet for someone at home",
    icon: safetyIcon,
    destination: { screen: "TripSheet" },
  },
  datePoll: {
    name: "Dates",
    label: "Which dates work?",
    icon: pollIcon,
    destination: { screen: "DatePoll" },
  },
  location: { name: "Location", icon: markerIcon, destination: { screen: "EditTrip" } },
  notes: { name: "Notes", icon: notesIcon, destination: { screen: "EditTrip" } },
};

function summarizeFeatures(features: readonly FeatureDetails[]): string {
  const names = features.slice(0, MAX_NAME_COUNT).map(feature => feature.name);
  return (features.length > MAX_NAME_COUNT ? [...names, "More"] : names).join(" · ");
}

/** Stands for every section that the trip does not use. */
export function AddToTripRow({ tripId }: { tripId: string }): ReactNode {
  const view = useTripFields(tripId, FEATURE_FIELDS);
  const today = getLocalDate(useNow());
  const openDestination = useOpenDestination(tripId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const features = view ? listUnusedFeatures(view, today).map(key => FEATURE_DETAILS[key]) : [];
  if (features.length === 0) return null;

  const actions = features.map(({ name, label = name, icon, destination }) => ({
    label,
    icon,
    onPress(): void {
      closeDialog();
      openDestination(destination);
    },
  }));
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={plusIcon} tint="blue" />}
        title="Add to this trip"
        subtitle={summarizeFeatures(features)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title="Add to this trip" dismissLabel="Cancel" onDismiss={closeDialog}>
          <ActionList actions={actions} />
        </Dialog>
      )}
    </Card>
  );
}
