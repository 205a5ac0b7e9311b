import plusIcon from "@iconify-icons/mdi/plus";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { HeaderButton } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TabHeader } from "@/components/layout/TabHeader";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useTripList } from "@/hooks/useTrips";
import { AlertsButton } from "../alerts/AlertsButton";
import { InvitationCards } from "../invites/InvitationCards";
import { LostTripNotices } from "./list/LostTripNotices";
import { TripList } from "./list/TripList";

export function TripsScreen(): ReactNode {
  const navigation = useNavigation();
  const { items, isLoading } = useTripList();
  const refreshControl = useRefreshControl();
  const hasTrips = items.length > 0;
  const openNewTrip = (): void => navigation.navigate("NewTrip");
  const openCodeEntry = (): void => navigation.navigate("InviteAccept");
  return (
    <Screen isTab>
      <TabHeader title="Trips">
        {hasTrips && <HeaderButton label="Enter a code" onPress={openCodeEntry} />}
        <AlertsButton />
      </TabHeader>
      <SyncBanner />
      {hasTrips ? (
        <TripList items={items} />
      ) : (
        <ScrollContent refreshControl={refreshControl}>
          <LostTripNotices />
          <InvitationCards />
          {isLoading ? (
            <SkeletonList />
          ) : (
            <EmptyState
              title="No trips yet"
              message="Start one and invite your crew, or join with a code from a friend."
            >
              <Button variant="outlined" label="Enter a code" onPress={openCodeEntry} />
            </EmptyState>
          )}
        </ScrollContent>
      )}
      {(hasTrips || !isLoading) && (
        <ActionBar>
          <Button icon={plusIcon} label="Create" onPress={openNewTrip} />
        </ActionBar>
      )}
    </Screen>
  );
}
