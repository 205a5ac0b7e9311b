import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import type { Actor } from "@trailmuster/contract/members";
import { atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/vanilla/utils";
import { useEffect, useMemo } from "react";
import { useEngine } from "@/contexts/SessionContext";
import type { TripListItem, TripStatus, TripView } from "@/sync/views";
import { useScreenAtomValue } from "./useScreenAtomValue";

/** The items are in no particular order. */
export function useTripList(): { items: TripListItem[]; isLoading: boolean } {
  return useScreenAtomValue(useEngine().selectors.tripList);
}

/** Loads the trip and keeps it live while the component is mounted. */
function useOpenTrip(tripId: string): void {
  const { openTrip } = useEngine();
  useEffect(() => openTrip(tripId), [openTrip, tripId]);
}

export function useTrip(tripId: string): TripStatus {
  useOpenTrip(tripId);
  return useAtomValue(useEngine().selectors.getTripStatus(tripId));
}

/** Renders again only when `field` changes. Returns undefined until the trip is ready. */
export function useTripField<Field extends keyof TripView>(
  tripId: string,
  field: Field,
): TripView[Field] | undefined {
  useOpenTrip(tripId);
  const viewAtom = useEngine().selectors.getTripView(tripId);
  return useScreenAtomValue(useMemo(() => atom(get => get(viewAtom)?.[field]), [viewAtom, field]));
}

/** Like `useTripField`, for several fields. `fields` must keep its identity between renders. */
export function useTripFields<Field extends keyof TripView>(
  tripId: string,
  fields: readonly Field[],
): Pick<TripView, Field> | undefined {
  useOpenTrip(tripId);
  const viewAtom = useEngine().selectors.getTripView(tripId);
  const fieldsAtom = useMemo(
    () =>
      selectAtom(
        viewAtom,
        view => view,
        (first, second) => fields.every(field => first?.[field] === second?.[field]),
      ),
    [viewAtom, fields],
  );
  return useScreenAtomValue(fieldsAtom);
}

export function useUnreadCount(tripId: string): number {
  return useAtomValue(useEngine().selectors.getUnreadCount(tripId));
}

/** Returns the user's lottery entries in all saved trips. */
export function useOwnEntries(): LotteryEntry[] {
  return useAtomValue(useEngine().selectors.ownEntries);
}

/** Returns the signed-in user as a member of the trip, or undefined until the trip is ready. */
export function useActor(tripId: string): Actor | undefined {
  return useTripField(tripId, "actor");
}
