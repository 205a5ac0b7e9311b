import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { useEngine } from "@/contexts/SessionContext";
import { useToast } from "./useToast";

const NOTICE_DURATION_MS = 8000;

const STORAGE_MESSAGES = {
  changeNotSaved: "Couldn't save that change on this device. Free up some space and try again.",
  changeUnreadable: "A waiting change was damaged on this device and couldn't be sent.",
  cacheNotSaved: "Storage is full, so some trips or permits may not open without signal.",
} as const;

/** Tells the user about refused changes and failed saves. */
export function useSyncToasts(): void {
  const [notice, setNotice] = useAtom(useEngine().notice);
  const showToast = useToast();
  const navigation = useNavigation();
  useEffect(() => {
    if (!notice) return;
    setNotice(null);
    const content =
      notice.kind === "refused"
        ? {
            message: notice.reason,
            action: { label: "View", onPress: () => navigation.navigate("Outbox") },
          }
        : { message: STORAGE_MESSAGES[notice.kind] };
    showToast({ ...content, durationMs: NOTICE_DURATION_MS });
  }, [notice, setNotice, showToast, navigation]);
}
