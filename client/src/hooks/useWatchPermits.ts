import type { Permit } from "@trailmuster/contract/permits";
import { useNotificationPermission } from "./useNotificationPermission";
import { useWatchlist } from "./useSavedPermits";
import { useSync } from "./useSync";

interface PermitWatches {
  isWatched(permitId: string): boolean;
  watchPermits(permits: readonly Permit[]): void;
}

export function useWatchPermits(): PermitWatches {
  const { items } = useWatchlist();
  const { submit, savePermit } = useSync();
  const permission = useNotificationPermission();
  return {
    isWatched: permitId => items.some(item => item.permitId === permitId),
    watchPermits(permits) {
      const watchedAt = new Date().toISOString();
      for (const permit of permits) {
        savePermit(permit);
        submit({ type: "watch.add", permitId: permit.id, watchedAt });
      }
      // Android reports "denied" before its first prompt, so the first watch always asks.
      if (permission.status === "undetermined" || items.length === 0) permission.request();
    },
  };
}
