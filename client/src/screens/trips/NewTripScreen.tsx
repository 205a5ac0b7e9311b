import { getLocalDate } from "@trailmuster/contract/dates";
import type { TripFields } from "@trailmuster/contract/trips";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/core/routes";
import { useSync } from "@/hooks/useSync";
import { TripEditor } from "./editor/TripEditor";

function buildBlankTrip(): TripFields {
  const today = getLocalDate(Date.now());
  return {
    name: "",
    type: "camping",
    startDate: today,
    endDate: today,
    datesTentative: false,
    locationText: "",
    lat: null,
    lon: null,
    notes: "",
  };
}

export function NewTripScreen({ navigation }: ScreenProps<"NewTrip">): ReactNode {
  const sync = useSync();
  // One id per editor, so that a repeated save cannot create a second trip.
  const [tripId] = useState(randomUUID);
  const [initialFields] = useState(buildBlankTrip);

  async function saveTrip(fields: TripFields): Promise<boolean> {
    return (await sync.submit({ type: "trip.create", tripId, fields })) !== null;
  }

  return (
    <TripEditor
      title="New trip"
      initialFields={initialFields}
      onSave={saveTrip}
      onSaved={() => navigation.replace("Trip", { tripId, screen: "Overview" })}
    />
  );
}
