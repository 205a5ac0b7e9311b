import { useAtomValue } from "jotai";
import { useEngine } from "@/contexts/SessionContext";
import type { SavedPermits } from "@/sync/permits/savedPermits";
import type { WatchlistItem } from "@/sync/views";

/** Returns the linked, watched, viewed and recently searched permits, by id. */
export function useSavedPermits(): SavedPermits {
  return useAtomValue(useEngine().selectors.permits);
}

/** Order the items with `sortWatchlist`. */
export function useWatchlist(): { items: WatchlistItem[]; isLoading: boolean } {
  return useAtomValue(useEngine().selectors.watchlist);
}
