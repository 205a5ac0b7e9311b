import type { TripFields } from "@trailmuster/contract/trips";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/core/routes";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useSync } from "@/hooks/useSync";
import { useLinkPermits } from "../permits/useLinkPermits";
import { TripEditor } from "./editor/TripEditor";

const BLANK_TRIP: TripFields = {
  name: "",
  type: "camping",
  startDate: "",
  endDate: "",
  datesTentative: false,
  locationText: "",
  lat: null,
  lon: null,
  notes: "",
};

export function NewTripScreen({ navigation, route }: ScreenProps<"NewTrip">): ReactNode {
  const sync = useSync();
  // One id per editor, so that a repeated save cannot create a second trip.
  const [tripId] = useState(randomUUID);
  const linkPermits = useLinkPermits();
  const permit = useSavedPermits().get(route.params?.permitId ?? "");

  async function saveTrip(fields: TripFields): Promise<boolean> {
    if (!(await sync.submit({ type: "trip.create", tripId, fields }))) return false;
    if (permit) await linkPermits(tripId, [permit]);
    return true;
  }

  return (
    <TripEditor
      title="New trip"
      initialFields={BLANK_TRIP}
      onSave={saveTrip}
      onSaved={() => navigation.replace("Trip", { tripId, screen: "Overview" })}
    />
  );
}
