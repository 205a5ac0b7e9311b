import { useTripField } from "@/hooks/useTrips";
import type { LotterySources } from "./crewLotteries";

/** Subscribes to these fields alone, so that chat and gear changes render nothing. */
export function useLotterySources(tripId: string): LotterySources | undefined {
  const trip = useTripField(tripId, "trip");
  const actor = useTripField(tripId, "actor");
  const members = useTripField(tripId, "members") ?? [];
  const permits = useTripField(tripId, "permits") ?? [];
  const entries = useTripField(tripId, "entries") ?? [];
  return trip && actor && { trip, actor, members, permits, entries };
}
