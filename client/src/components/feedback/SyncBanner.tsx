import alertIcon from "@iconify-icons/mdi/alert-circle-outline";
import offlineIcon from "@iconify-icons/mdi/cloud-off-outline";
import uploadIcon from "@iconify-icons/mdi/cloud-upload-outline";
import updateIcon from "@iconify-icons/mdi/update";
import { useNavigation } from "@react-navigation/native";
import { formatTimestamp } from "@trailmuster/contract/dates";
import { formatCount } from "@trailmuster/contract/pluralize";
import { memo, type ReactNode } from "react";
import { useNow } from "@/hooks/useNow";
import { useOutbox, useSyncStatus, useUnreadableSubmissions } from "@/hooks/useSync";
import { startAppUpdate } from "@/services/device/appUpdate";
import { getQueueId } from "@/sync/changes";
import type { Submission } from "@/sync/outbox/submission";
import { Banner } from "./Banner";

function countSubmissions(submissions: readonly Submission[], tripId: string | undefined): number {
  return submissions.filter(({ change }) => !tripId || getQueueId(change) === tripId).length;
}

/** Shows that the device is offline or has unsent changes: those of `tripId`, if it is given. */
export const SyncBanner = memo(function SyncBanner({ tripId }: { tripId?: string }): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNow();
  const { isOnline, isUpdateRequired, savedAt } = useSyncStatus();
  const { waiting, refused } = useOutbox();
  const waitingCount = countSubmissions(waiting, tripId) + useUnreadableSubmissions().length;
  const refusedCount = countSubmissions(refused, tripId);
  const onPress = (): void => navigation.navigate("Outbox");
  const waitingAction = { label: `${formatCount(waitingCount, "change")} waiting`, onPress };

  return (
    <>
      {isUpdateRequired && (
        <Banner
          fullWidth
          icon={updateIcon}
          tint="blue"
          message="This version is too old to sync. Your changes are kept."
          action={{ label: "Update", onPress: startAppUpdate }}
        />
      )}
      {!isOnline && !(isUpdateRequired && savedAt === null) && (
        <Banner
          fullWidth
          icon={offlineIcon}
          message={
            savedAt === null
              ? "No connection. Your trips will load when it's back."
              : `Showing saved data from ${formatTimestamp(savedAt, nowMs)}`
          }
          action={waitingCount > 0 ? waitingAction : undefined}
        />
      )}
      {isOnline && waitingCount > 0 && (
        <Banner fullWidth icon={uploadIcon} tint="blue" message="Syncing" action={waitingAction} />
      )}
      {refusedCount > 0 && (
        <Banner
          fullWidth
          icon={alertIcon}
          tint="red"
          message={`${formatCount(refusedCount, "change")} didn't go through`}
          action={{ label: "Review", onPress }}
        />
      )}
    </>
  );
});
