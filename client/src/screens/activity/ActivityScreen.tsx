import type { ReactNode } from "react";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TripGate } from "@/components/layout/TripGate";
import type { ScreenProps } from "@/core/routes";
import { ActivityList } from "./ActivityList";

export function ActivityScreen({ route }: ScreenProps<"Activity">): ReactNode {
  const { tripId } = route.params;
  return (
    <TripGate key={tripId} tripId={tripId} title="Activity">
      {view => (
        <Screen>
          <ScreenHeader title="Activity" subtitle={view.trip.name} />
          <SyncBanner tripId={tripId} />
          <ActivityList view={view} />
        </Screen>
      )}
    </TripGate>
  );
}
