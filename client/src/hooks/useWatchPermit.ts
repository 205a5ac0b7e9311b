import type { Permit } from "@trailmuster/contract/permits";
import { useNotificationPermission } from "./useNotificationPermission";
import { useWatchlist } from "./useSavedPermits";
import { useSync } from "./useSync";

interface PermitWatch {
  isWatched: boolean;
  watch(): void;
  unwatch(): void;
}

export function useWatchPermit(permit: Permit): PermitWatch {
  const { items } = useWatchlist();
  const { submit, savePermit } = useSync();
  const permission = useNotificationPermission();
  return {
    isWatched: items.some(item => item.permitId === permit.id),
    watch() {
      savePermit(permit);
      submit({ type: "watch.add", permitId: permit.id, watchedAt: new Date().toISOString() });
      // Android reports "denied" before its first prompt, so the first watch always asks.
      if (permission.status === "undetermined" || items.length === 0) permission.request();
    },
    unwatch() {
      submit({ type: "watch.remove", permitId: permit.id });
    },
  };
}
