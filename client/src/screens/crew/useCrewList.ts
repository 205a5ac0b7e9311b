import { useMemo } from "react";
import { useNow } from "@/hooks/useNow";
import { useTripField } from "@/hooks/useTrips";
import { buildCrewList, type CrewRow } from "./crewList";

export function useCrewList(tripId: string): CrewRow[] {
  const members = useTripField(tripId, "members");
  const invites = useTripField(tripId, "invites");
  const nowMs = useNow();
  return useMemo(
    () => buildCrewList(members ?? [], invites ?? [], nowMs),
    [members, invites, nowMs],
  );
}
