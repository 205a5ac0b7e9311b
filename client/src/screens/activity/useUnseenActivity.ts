import { type Activity, isAddressedTo } from "@trailmuster/contract/activity";
import { useMemo } from "react";
import { useOlderPages } from "@/hooks/useOlderPages";
import { useActor, useTripField } from "@/hooks/useTrips";

interface UnseenActivity {
  /** Oldest first. */
  addressedRows: Activity[];
  /** The count of all rows after `seenStamp`. */
  laterRowCount: number;
  /** The newest row's stamp, or 0 while some rows after `seenStamp` are not loaded. */
  coveredStamp: number;
}

/** Finds what was addressed to the user or their guests after `seenStamp`, on older pages too. */
export function useUnseenActivity(tripId: string, seenStamp: number): UnseenActivity {
  const activity = useTripField(tripId, "activity");
  const members = useTripField(tripId, "members");
  const hasOlder = useTripField(tripId, "hasOlder")?.activity ?? false;
  const ownMemberId = useActor(tripId)?.memberId;
  const unseen = useMemo(() => {
    const seenAt = new Date(seenStamp).toISOString();
    const laterRows = (activity ?? []).filter(row => row.createdAt > seenAt);
    // Includes the guests who have left, because their removal is addressed to their host.
    const memberIds = (members ?? [])
      .filter(({ id, hostId }) => id === ownMemberId || hostId === ownMemberId)
      .map(({ id }) => id);
    const isComplete = !hasOlder || laterRows.length !== activity?.length;
    const newestRow = activity?.at(-1);
    return {
      addressedRows: laterRows.filter(row => isAddressedTo(row, memberIds)),
      laterRowCount: laterRows.length,
      coveredStamp: isComplete && newestRow ? Date.parse(newestRow.createdAt) : 0,
    };
  }, [activity, members, hasOlder, ownMemberId, seenStamp]);
  useOlderPages(tripId, "activity", unseen.coveredStamp === 0);
  return unseen;
}
