import bellIcon from "@iconify-icons/mdi/bell-outline";
import { useNavigation } from "@react-navigation/native";
import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { memo, type ReactNode, useEffect } from "react";
import { Banner } from "@/components/feedback/Banner";
import { describeActivity } from "@/core/activityText";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useNow } from "@/hooks/useNow";
import { useReadMarkField } from "@/hooks/useReadMark";
import { useSync } from "@/hooks/useSync";
import { useActor, useTripField } from "@/hooks/useTrips";
import { useUnseenActivity } from "./useUnseenActivity";

// A longer sentence would take the room of the tab under the banner.
const MAX_SENTENCE_LENGTH = 110;
const MAX_LARGE_SENTENCE_LENGTH = 72;

/** Shows, on every tab of a trip, that something of the user's changed, until they open Activity. */
export const ActivityBanner = memo(function ActivityBanner({
  tripId,
}: {
  tripId: string;
}): ReactNode {
  const navigation = useNavigation();
  const sync = useSync();
  const maxLength = useIsTextLarge() ? MAX_LARGE_SENTENCE_LENGTH : MAX_SENTENCE_LENGTH;
  const nowMs = useNow();
  const members = useTripField(tripId, "members");
  const memberId = useActor(tripId)?.memberId;
  const seenStamp = useReadMarkField(tripId, "activityStamp");
  const { addressedRows, laterRowCount, coveredStamp } = useUnseenActivity(tripId, seenStamp);
  const newestRow = addressedRows.at(-1);

  // Moving the mark past other people's rows spares the next device from loading them all.
  const canSkipRows = !newestRow && laterRowCount >= PAGE_SIZES.activity;
  useEffect(() => {
    if (canSkipRows) sync.markRead(tripId, { activityStamp: coveredStamp });
  }, [canSkipRows, coveredStamp, sync, tripId]);

  if (!newestRow || !members || !memberId) return null;
  return (
    <Banner
      fullWidth
      icon={bellIcon}
      tint="blue"
      message={describeActivity(newestRow, { members, memberId, nowMs }, maxLength)}
      action={{
        label: addressedRows.length > 1 ? `View all ${addressedRows.length}` : "View",
        onPress: () => navigation.navigate("Activity", { tripId }),
      }}
    />
  );
});
