import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { OlderPageButton } from "@/components/lists/OlderPageButton";
import { VirtualList } from "@/components/lists/VirtualList";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useNow } from "@/hooks/useNow";
import { useReadMarkField } from "@/hooks/useReadMark";
import { useSync } from "@/hooks/useSync";
import type { TripView } from "@/sync/views";
import { ActivityRow } from "./ActivityRow";
import { type ActivityItem, getSectionTitle, orderActivity } from "./activitySections";
import { useUnseenActivity } from "./useUnseenActivity";

const getRowKey = (item: ActivityItem): string => item.activity.id;

/** Showing the list marks it as seen. Its new rows stay marked until the screen closes. */
export function ActivityList({ view }: { view: TripView }): ReactNode {
  const { trip, activity, members, actor } = view;
  const hasOlder = view.hasOlder.activity ?? false;
  const sync = useSync();
  const nowMs = useNow();
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const [initialSeenStamp] = useState(useReadMarkField(trip.id, "activityStamp"));
  const { addressedRows, coveredStamp } = useUnseenActivity(trip.id, initialSeenStamp);
  const items = useMemo(() => orderActivity(activity, addressedRows), [activity, addressedRows]);
  const pageRequest = useMutation({ mutationFn: () => sync.loadOlderPage(trip.id, "activity") });

  useEffect(() => {
    if (isActive) sync.markRead(trip.id, { activityStamp: coveredStamp });
  }, [isActive, coveredStamp, sync, trip.id]);

  function loadOlderActivity(): void {
    if (hasOlder && !pageRequest.isPending) pageRequest.mutate();
  }

  function renderRow(item: ActivityItem, index: number): ReactElement {
    const title = getSectionTitle(item, nowMs);
    return (
      <ActivityRow
        {...item}
        sectionTitle={title === getSectionTitle(items[index - 1], nowMs) ? undefined : title}
        endsSection={title !== getSectionTitle(items[index + 1], nowMs)}
        members={members}
        ownMemberId={actor.memberId}
        nowMs={nowMs}
      />
    );
  }

  if (items.length === 0 && !hasOlder) {
    return (
      <ScrollContent>
        <EmptyState
          title="Nothing has changed yet"
          message="When someone joins, moves the dates or hands out gear, you'll see who did it here."
        />
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      rows={items}
      getRowKey={getRowKey}
      renderRow={renderRow}
      // Most rows have no control, so the list itself takes the keyboard's focus.
      tabIndex={0}
      onEndReached={loadOlderActivity}
      ListFooterComponent={
        <OlderPageButton name="activity" hasOlder={hasOlder} request={pageRequest} />
      }
    />
  );
}
