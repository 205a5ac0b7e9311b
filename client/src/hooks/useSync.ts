import { useAtomValue } from "jotai";
import { useEngine } from "@/contexts/SessionContext";
import type { SyncActions } from "@/sync/engine";
import type { OutboxEntry } from "@/sync/outbox/entry";
import type { SyncStatus } from "@/sync/views";

/** The object and its functions keep their identity for the whole sign-in. */
export function useSync(): SyncActions {
  return useEngine();
}

export function useSyncStatus(): SyncStatus {
  return useAtomValue(useEngine().selectors.status);
}

export function useOutbox(): { waiting: OutboxEntry[]; refused: OutboxEntry[] } {
  const { waitingEntries, refusedEntries } = useEngine().selectors;
  return { waiting: useAtomValue(waitingEntries), refused: useAtomValue(refusedEntries) };
}
