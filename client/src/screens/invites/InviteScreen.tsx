import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { TripGate } from "@/components/TripGate";
import type { ScreenProps } from "@/core/routes";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { NewInviteForm } from "./NewInviteForm";
import { OfflineNotice } from "./OfflineNotice";
import { PendingInvites } from "./PendingInvites";

export function InviteScreen({ route }: ScreenProps<"Invite">): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <TripGate tripId={route.params.tripId} title="Invite">
      {view => (
        <Screen>
          <ScreenHeader title="Invite" subtitle={view.trip.name} />
          <OfflineNotice />
          <ScrollContent refreshControl={refreshControl}>
            <NewInviteForm trip={view.trip} />
            <PendingInvites view={view} />
          </ScrollContent>
        </Screen>
      )}
    </TripGate>
  );
}
