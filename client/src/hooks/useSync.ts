import { useAtomValue } from "jotai";
import { useEngine } from "@/contexts/SessionContext";
import type { SyncActions } from "@/sync/engine";
import type { Submission } from "@/sync/outbox/submission";
import type { UnreadableSubmission } from "@/sync/outbox/unreadable";
import type { UserStorage } from "@/sync/storage/userStorage";
import type { SyncStatus } from "@/sync/views";

/** The object and its functions keep their identity for the whole sign-in. */
export function useSync(): SyncActions {
  return useEngine();
}

export function useSyncStatus(): SyncStatus {
  return useAtomValue(useEngine().selectors.status);
}

export function useOutbox(): { waiting: Submission[]; refused: Submission[] } {
  const { waitingSubmissions, refusedSubmissions } = useEngine().selectors;
  return { waiting: useAtomValue(waitingSubmissions), refused: useAtomValue(refusedSubmissions) };
}

export function useUnreadableSubmissions(): readonly UnreadableSubmission[] {
  return useAtomValue(useEngine().selectors.unreadableSubmissions);
}

export function useUserStorage(): UserStorage {
  return useEngine().storage;
}
