import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import { getPermitHeading } from "@trailmuster/contract/permitNames";
import type { Permit } from "@trailmuster/contract/permits";
import { truncateText } from "@trailmuster/contract/text";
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

/** A trip that depends on a lottery gets its dates from the win. */
function suggestFields({ name, windows }: Permit): TripFields {
  return {
    ...BLANK_TRIP,
    name: truncateText(getPermitHeading(name), TEXT_LIMITS.tripName),
    datesTentative: Boolean(windows?.length),
  };
}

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
      initialFields={permit ? suggestFields(permit) : BLANK_TRIP}
      onSave={saveTrip}
      onSaved={() => navigation.replace("Trip", { tripId, screen: "Overview" })}
    />
  );
}
