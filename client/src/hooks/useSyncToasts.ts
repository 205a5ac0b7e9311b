import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { useEngine } from "@/contexts/SessionContext";
import type { SyncNotice } from "@/sync/state";
import { useToast } from "./useToast";

const NOTICE_DURATION_MS = 8000;

const STORAGE_MESSAGES = {
  changeNotSaved: "Couldn't save that change on this device. Free up some space and try again.",
  changeTooLarge: "That's too much at once, so nothing was changed. Try again with fewer items.",
  changeNotDiscarded: "Couldn't discard that change, so it will still be sent.",
  changeUnreadable: "A waiting change was damaged on this device and couldn't be sent.",
  cacheNotSaved: "Storage is full, so some trips or permits may not open without signal.",
} as const;

function describeNotice(notice: SyncNotice): string {
  if (notice.kind === "refused") return notice.reason;
  if (notice.kind === "tripRestored") {
    return `“${notice.tripName}” was restored from a backup, so its latest changes are missing.`;
  }
  return STORAGE_MESSAGES[notice.kind];
}

/** Tells the user about refused changes and failed saves. */
export function useSyncToasts(): void {
  const [notice, setNotice] = useAtom(useEngine().notice);
  const showToast = useToast();
  const navigation = useNavigation();
  useEffect(() => {
    if (!notice) return;
    setNotice(null);
    const action = { label: "Review", onPress: () => navigation.navigate("Outbox") };
    showToast({
      message: describeNotice(notice),
      action: notice.kind === "refused" ? action : undefined,
      durationMs: NOTICE_DURATION_MS,
    });
  }, [notice, setNotice, showToast, navigation]);
}
