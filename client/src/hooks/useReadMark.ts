import { atom, useAtomValue } from "jotai";
import { useEffect, useMemo } from "react";
import { useEngine } from "@/contexts/SessionContext";
import type { DeviceReadMark } from "@/sync/trips/deviceReadMark";
import { useIsAppActive } from "./useIsAppActive";

/** Renders again only when `field` changes. */
export function useReadMarkField(tripId: string, field: keyof DeviceReadMark): number {
  const markAtom = useEngine().selectors.getReadMark(tripId);
  return useAtomValue(useMemo(() => atom(get => get(markAtom)[field]), [markAtom, field]));
}

/** Tells the server that the user has the trip open: on mount, and on each return to the app. */
export function useMarkOpened(tripId: string): void {
  const { markOpened } = useEngine();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) markOpened(tripId);
  }, [isAppActive, markOpened, tripId]);
}
